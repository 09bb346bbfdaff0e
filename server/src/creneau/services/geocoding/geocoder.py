"""Answers address queries from memory, inside coverage only."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import islice, product

import shapely

from creneau.address_records import AddressRecord, HouseNumber
from creneau.schemas.geocoding import AddressSuggestion
from creneau.services.geocoding.query_parser import QueryParser, Reading
from creneau.services.geocoding.street import Street, build_streets
from creneau.services.geocoding.street_name_index import (
    MIN_NAME_LETTERS_BY_TYPO_COUNT,
    NameMatch,
    StreetNameIndex,
)

# As many rows as a phone shows once its keyboard is dismissed.
MAX_SUGGESTION_COUNT = 10


class Geocoder:
    """An immutable search index over every imported street.

    A query is matched against all streets and only then filtered by coverage. Otherwise an address
    outside coverage would pass for a typo of one inside.
    """

    def __init__(
        self, addresses_by_street: Iterable[Sequence[AddressRecord]], coverage: shapely.Geometry
    ) -> None:
        """Index the addresses, one sequence a street. `coverage` has longitude as x."""
        # Between equal matches the street with more covered addresses is the likelier one. The
        # order also puts covered streets first, so both indexes number them alike.
        self._streets = sorted(
            build_streets(addresses_by_street, coverage),
            key=lambda street: (-len(street.covered_addresses), street.name, street.city),
        )
        self._all_names = StreetNameIndex(street.name for street in self._streets)
        self._covered_names = StreetNameIndex(
            street.name for street in self._streets if street.covered_addresses
        )
        self._query_parser = QueryParser(
            cities={street.city for street in self._streets},
            suffixes={number.suffix for street in self._streets for number in street.house_numbers},
        )

    def search_addresses(self, query: str) -> list[AddressSuggestion]:
        """Return the covered addresses that `query` can mean, the most likely first."""
        for reading, matches in self._match_readings(query):
            if matches and (streets := self._get_streets(reading, matches)):
                return list(islice(_build_suggestions(reading, streets), MAX_SUGGESTION_COUNT))
        return []

    def _match_readings(self, query: str) -> Iterator[tuple[Reading, list[NameMatch]]]:
        """Yield each reading with its matches: whole names first, then prefixes, then typos."""
        readings = []
        for reading in self._query_parser.parse_query(query):
            readings.append(reading)
            yield reading, self._all_names.find_exact(reading.street_words)

        # The few covered names are much faster to search. The others matter only when none of
        # those matches: a match outside ends the search before a looser match inside is tried.
        indexes = (self._covered_names, self._all_names)
        for reading, names in product(readings, indexes):
            words, is_complete = reading.street_words, reading.is_street_complete
            yield reading, names.find_by_prefix(words, is_last_word_complete=is_complete)
        for typo_count, reading, names in product(
            MIN_NAME_LETTERS_BY_TYPO_COUNT, readings, indexes
        ):
            yield reading, names.find_similar(reading.street_words, typo_count)

    def _get_streets(self, reading: Reading, matches: list[NameMatch]) -> list[Street]:
        cities = reading.locality.cities
        streets = dict.fromkeys(self._streets[match.name_index] for match in matches)
        return [street for street in streets if cities is None or street.city in cities]


def _build_suggestions(reading: Reading, streets: list[Street]) -> Iterator[AddressSuggestion]:
    suffix = reading.locality.postcode_suffix
    if reading.house_number is None:
        for street in streets:
            if addresses := _filter_by_postcode(street.covered_addresses, suffix):
                yield _build_suggestion(street.name, addresses[len(addresses) // 2])
        return

    for street, house_number in _resolve_house_number(reading.house_number, streets):
        for address in _filter_by_postcode(street.get_covered_addresses(house_number), suffix):
            yield _build_suggestion(f"{house_number.label} {street.name}", address)


def _resolve_house_number(
    typed_number: HouseNumber, streets: list[Street]
) -> list[tuple[Street, HouseNumber]]:
    """Find `typed_number` on each street; approximate it only if it exists on none of them."""
    existing_numbers = [
        (street, house_number)
        for street in streets
        if (house_number := street.find_house_number(typed_number))
    ]
    if existing_numbers:
        return sorted(existing_numbers, key=lambda pair: pair[1] != typed_number)
    return [
        (street, house_number)
        for street in streets
        if (house_number := street.find_nearest_house_number(typed_number.number))
    ]


def _filter_by_postcode(
    addresses: list[AddressRecord], postcode_suffix: str
) -> list[AddressRecord]:
    return [address for address in addresses if address.postcode.endswith(postcode_suffix)]


def _build_suggestion(label: str, address: AddressRecord) -> AddressSuggestion:
    return AddressSuggestion(
        label=label,
        address=f"{label}, {address.postcode} {address.city}",
        lat=address.lat,
        lng=address.lng,
    )
