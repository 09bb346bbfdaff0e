from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_ID_LENGTH = 100
# PostgreSQL cannot store NUL, and no other control character belongs in an id, name or query.
PRINTABLE_PATTERN = r"^[^\x00-\x1f]*$"

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
Position = Annotated[tuple[float, float], Field(description="[lat, lng]")]
SpotId = Annotated[
    str, StringConstraints(min_length=1, max_length=MAX_ID_LENGTH, pattern=PRINTABLE_PATTERN)
]


class ResponseSchema(BaseModel):
    """Built with snake_case names, serialised in camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )


class RequestSchema(BaseModel):
    """Read in camelCase. An unknown field is refused."""

    model_config = ConfigDict(alias_generator=to_camel, extra="forbid")


class ErrorResponse(ResponseSchema):
    code: str = Field(description="Stable identifier of the error, such as invalidParameter.")
    message: str = Field(description="Explanation for a developer, in English.")
    parameter: str | None = Field(description="The offending parameter, if there is one.")
