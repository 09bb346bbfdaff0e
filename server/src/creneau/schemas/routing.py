from enum import StrEnum
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, WithJsonSchema

from creneau.schemas.common import (
    Latitude,
    Longitude,
    Position,
    RequestSchema,
    ResponseSchema,
    SpotId,
)

# Every spot of a neighbourhood. The app asks only for its candidates, a few hundred at most.
MAX_SPOT_ID_COUNT = 2000

HeadingDegrees = Annotated[float, Field(ge=0, le=360, allow_inf_nan=False)]
_HEADING_DESCRIPTION = "The car's direction of travel, clockwise from north. Omit it if unknown."

QueryPosition = Annotated[
    tuple[Latitude, Longitude],
    BeforeValidator(lambda text: text.split(",")),
    WithJsonSchema(
        {"type": "string", "description": "lat,lng in degrees.", "examples": ["48.8848,2.3185"]}
    ),
]


class TravelMode(StrEnum):
    DRIVING = "driving"
    WALKING = "walking"


class ManeuverType(StrEnum):
    """OSRM's maneuver types."""

    DEPART = "depart"
    ARRIVE = "arrive"
    TURN = "turn"
    CONTINUE = "continue"
    NEW_NAME = "new name"
    MERGE = "merge"
    ON_RAMP = "on ramp"
    OFF_RAMP = "off ramp"
    FORK = "fork"
    END_OF_ROAD = "end of road"
    USE_LANE = "use lane"
    NOTIFICATION = "notification"
    ROUNDABOUT = "roundabout"
    ROTARY = "rotary"
    ROUNDABOUT_TURN = "roundabout turn"
    EXIT_ROUNDABOUT = "exit roundabout"
    EXIT_ROTARY = "exit rotary"


class ManeuverModifier(StrEnum):
    """OSRM's changes of direction."""

    U_TURN = "uturn"
    SHARP_RIGHT = "sharp right"
    RIGHT = "right"
    SLIGHT_RIGHT = "slight right"
    STRAIGHT = "straight"
    SLIGHT_LEFT = "slight left"
    LEFT = "left"
    SHARP_LEFT = "sharp left"


class RouteQuery(BaseModel):
    origin: QueryPosition = Field(alias="from")
    destination: QueryPosition = Field(alias="to")
    spot_id: SpotId | None = Field(
        default=None, alias="spotId", description="The target spot. It overrides `to`."
    )
    heading_degrees: HeadingDegrees | None = Field(
        default=None, alias="headingDegrees", description=_HEADING_DESCRIPTION
    )


class Maneuver(ResponseSchema):
    type: ManeuverType
    modifier: ManeuverModifier | None
    exit_number: int | None = Field(description="The exit to take from a roundabout or rotary.")
    street_name: str = Field(description="The street after the maneuver, empty if it is unnamed.")
    position: Position
    polyline_index: int = Field(description="The vertex of the polyline at which it happens.")


class Route(ResponseSchema):
    polyline: list[Position] = Field(
        description="Its last segment is at least 1 m long, so that its bearing is reliable. "
        "An origin already at the destination gives two equal vertices, which have no bearing."
    )
    maneuvers: list[Maneuver] = Field(description="The first is depart and the last is arrive.")
    distance_meters: float
    duration_seconds: float


class Coordinates(RequestSchema):
    model_config = ConfigDict(strict=True)

    lat: Latitude
    lng: Longitude


class DistancesRequest(RequestSchema):
    origin: Coordinates
    travel_mode: TravelMode
    spot_ids: list[SpotId] = Field(max_length=MAX_SPOT_ID_COUNT)
    heading_degrees: Annotated[HeadingDegrees, Field(strict=True)] | None = Field(
        default=None, description=f"{_HEADING_DESCRIPTION} It has no effect on walking."
    )


class DistancesResponse(ResponseSchema):
    distances_meters: dict[str, float | None] = Field(
        description="By spot id, to the nearest meter. Null for an unknown or unreachable spot."
    )
