"""The address value types that the import and the search share."""

from typing import NamedTuple

# Paris publishes "b", "t" and "q" where other communes, and drivers, spell the word out.
SPELLED_SUFFIXES = {"b": "bis", "t": "ter", "q": "quater"}


class HouseNumber(NamedTuple):
    number: int
    suffix: str = ""
    """Empty, "bis", "ter", "quater", or a technical value such as "p3"."""

    @property
    def label(self) -> str:
        if self.suffix in SPELLED_SUFFIXES.values():
            return f"{self.number} {self.suffix}"
        return f"{self.number}{self.suffix.upper()}"


class AddressRecord(NamedTuple):
    number: int
    suffix: str
    street_name: str
    postcode: str
    city: str
    lat: float
    lng: float

    @property
    def house_number(self) -> HouseNumber:
        return HouseNumber(self.number, self.suffix)


def normalize_suffix(suffix: str) -> str:
    lower_suffix = suffix.lower()
    return SPELLED_SUFFIXES.get(lower_suffix, lower_suffix)
