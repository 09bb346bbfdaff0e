"""Builders for addresses, address files and geocoders."""

from collections import defaultdict
from collections.abc import Iterable
from itertools import chain

import shapely

from creneau.address_records import AddressRecord
from creneau.database import begin_transaction
from creneau.repositories.addresses import replace_addresses
from creneau.services.geocoding.geocoder import Geocoder

COVERAGE = shapely.box(2.31, 48.88, 2.33, 48.89)
INSIDE = {"lat": 48.885, "lng": 2.32}
OUTSIDE = {"lat": 48.86, "lng": 2.35}

CSV_HEADER = "id;numero;rep;nom_voie;code_postal;nom_commune;lon;lat;source"


def build_address(**overrides) -> AddressRecord:
    address = AddressRecord(12, "", "Rue Nollet", "75017", "Paris", **INSIDE)
    return address._replace(**overrides)


def build_street(street_name: str, numbers: Iterable[int], **overrides) -> list[AddressRecord]:
    return [build_address(street_name=street_name, number=n, **overrides) for n in numbers]


def build_geocoder(*address_lists: Iterable[AddressRecord], coverage=COVERAGE) -> Geocoder:
    addresses_by_street = defaultdict(list)
    for address in chain(*address_lists):
        addresses_by_street[address.street_name, address.city].append(address)
    return Geocoder(addresses_by_street.values(), coverage)


def search_labels(geocoder: Geocoder, query: str) -> list[str]:
    return [suggestion.label for suggestion in geocoder.search_addresses(query)]


def store_addresses(database_url: str, addresses: Iterable[AddressRecord]) -> None:
    with begin_transaction(database_url) as connection:
        replace_addresses(connection, addresses)


def build_csv_row(**overrides) -> str:
    """Build the row that is read as `build_address()`."""
    fields = {
        "id": "a1",
        "numero": 12,
        "rep": "",
        "nom_voie": "Rue Nollet",
        "code_postal": "75017",
        "nom_commune": "Paris 17e Arrondissement",
        "lon": INSIDE["lng"],
        "lat": INSIDE["lat"],
        "source": "commune",
    }
    return ";".join(map(str, (fields | overrides).values()))


def build_csv(*rows: str, header: str = CSV_HEADER) -> str:
    return "".join(f"{line}\n" for line in (header, *rows))
