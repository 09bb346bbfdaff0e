from typing import Literal

from pydantic import Field

from creneau.schemas.common import ResponseSchema


class Health(ResponseSchema):
    status: Literal["ok", "degraded"]
    is_database_reachable: bool
    feed_age_seconds: float | None = Field(
        description="Time since the last good upstream fetch; null before the first."
    )
    confirmation_age_seconds: float | None = Field(
        description="Time since the source last confirmed any segment; null before the first fetch."
    )
