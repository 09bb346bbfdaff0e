from datetime import date

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from creneau.enums import AnalyticsEventName
from creneau.models.base import Base


class DailyEventCount(Base):
    __tablename__ = "daily_event_counts"

    day: Mapped[date] = mapped_column(primary_key=True)
    event_name: Mapped[AnalyticsEventName] = mapped_column(primary_key=True)
    event_count: Mapped[int] = mapped_column(BigInteger)
