from datetime import datetime
from typing import Literal

from pydantic import AwareDatetime, BaseModel, Field

from creneau.enums import NumberSide, RelativeSide, SpotStatus, SpotType, VehicleSize
from creneau.schemas.common import Position, ResponseSchema


class FeedQuery(BaseModel):
    since: AwareDatetime | None = Field(None, description="The cursor of the previous response.")


class ZoneUpdate(ResponseSchema):
    id: str
    free_count: int
    updated_at: datetime


class Zone(ZoneUpdate):
    name: str
    polygon: list[Position]


class SegmentUpdate(ResponseSchema):
    id: str
    free_count: int
    probability: float
    updated_at: datetime = Field(description="When the source last confirmed the segment's spots.")


class Segment(SegmentUpdate):
    zone_id: str
    street_name: str
    geometry: list[Position]
    even_number_side: RelativeSide


class Spot(ResponseSchema):
    id: str
    segment_id: str
    lat: float
    lng: float
    side: NumberSide
    type: SpotType
    max_vehicle_size: VehicleSize
    status: SpotStatus
    probability: float
    updated_at: datetime = Field(description="When the spot last changed.")


class ConfirmedSpot(Spot):
    confirmed_at: datetime = Field(description="The later of its own and its segment's updatedAt.")
    server_time: datetime


class FeedResponse(ResponseSchema):
    cursor: datetime = Field(description="Pass it unchanged as `since` in the next poll.")
    server_time: datetime


class FullFeed(FeedResponse):
    response_type: Literal["full"]
    coverage: list[list[list[Position]]] = Field(
        description="Polygons, each a list of closed rings with the outer ring first."
    )
    zones: list[Zone]
    segments: list[Segment]
    spots: list[Spot]


class FeedDelta(FeedResponse):
    response_type: Literal["delta"]
    zones: list[ZoneUpdate]
    segments: list[SegmentUpdate]
    spots: list[Spot]
