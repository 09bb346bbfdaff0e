from typing import Annotated

from pydantic import BaseModel, Field, StringConstraints

from creneau.schemas.common import PRINTABLE_PATTERN, ResponseSchema

# Twice the longest address of Paris, with its postcode and city.
MAX_SEARCH_TEXT_LENGTH = 200

SearchText = Annotated[
    str, StringConstraints(max_length=MAX_SEARCH_TEXT_LENGTH, pattern=PRINTABLE_PATTERN)
]


class GeocodeQuery(BaseModel):
    q: SearchText = Field(description="An address or a street, whole or partly typed.")


class AddressSuggestion(ResponseSchema):
    label: str = Field(examples=["12 bis Rue Nollet"])
    address: str = Field(examples=["12 bis Rue Nollet, 75017 Paris"])
    lat: float
    lng: float
