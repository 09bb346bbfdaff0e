from pydantic import Field

from creneau.enums import AnalyticsEventName
from creneau.schemas.common import RequestSchema

# A whole trip produces about ten events.
MAX_EVENT_COUNT = 100


class AnalyticsEvent(RequestSchema):
    event_name: AnalyticsEventName


class AnalyticsBatch(RequestSchema):
    events: list[AnalyticsEvent] = Field(max_length=MAX_EVENT_COUNT)
