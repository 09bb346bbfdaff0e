"""The real addresses of Paris, divided by the real coverage."""

from dataclasses import dataclass
from pathlib import Path

import msgspec
import shapely

from creneau.address_records import AddressRecord
from creneau.records import ZoneRecord
from creneau.services.feed.inventory import build_coverage
from creneau.services.geocoding.address_file import read_address_file


@dataclass(frozen=True)
class ParisAddresses:
    path: Path
    coverage: shapely.MultiPolygon
    inside: list[AddressRecord]
    outside: list[AddressRecord]


def load_paris_addresses(data_directory: Path) -> ParisAddresses:
    snapshot = msgspec.json.decode((data_directory / "batignolles" / "feed.json").read_bytes())
    coverage = build_coverage(msgspec.convert(snapshot["zones"], list[ZoneRecord]))
    path = data_directory / "paris" / "addresses.csv.gz"
    with path.open("rb") as stream:
        addresses = read_address_file(stream).addresses

    inside, outside = [], []
    for address in addresses:
        is_covered = shapely.intersects_xy(coverage, address.lng, address.lat)
        (inside if is_covered else outside).append(address)
    return ParisAddresses(path, coverage, inside, outside)
