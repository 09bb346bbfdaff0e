"""One street's house numbers, and which of them lie inside coverage."""

from bisect import bisect_left
from collections.abc import Iterable, Iterator, Sequence
from copy import copy
from functools import cache
from itertools import compress
from operator import attrgetter

import numpy as np
import shapely

from creneau.address_records import SPELLED_SUFFIXES, AddressRecord, HouseNumber

# About 35 m east to west in Paris: more than half the width of a boulevard.
_BOUNDARY_MARGIN_DEGREES = 5e-4

# The plain number comes first, then "bis", "ter" and "quater", then the technical suffixes.
_SUFFIX_RANKS = {suffix: rank for rank, suffix in enumerate(("", *SPELLED_SUFFIXES.values()))}

# A city has only a few thousand distinct house numbers, so its streets share the instances.
_get_shared_house_number = cache(HouseNumber)
_get_number = attrgetter("number")


def _get_sort_key(address: AddressRecord) -> tuple[int, int, str]:
    return address.number, _SUFFIX_RANKS.get(address.suffix, len(_SUFFIX_RANKS)), address.suffix


class Street:
    """Keeps every house number, but the full address of covered ones only."""

    def __init__(
        self,
        addresses: Sequence[AddressRecord],
        covered_addresses: Sequence[AddressRecord],
        *,
        is_near_boundary: bool,
    ) -> None:
        self.name = addresses[0].street_name
        self.city = addresses[0].city
        self.house_numbers = tuple(
            _get_shared_house_number(address.number, address.suffix)
            for address in sorted(addresses, key=_get_sort_key)
        )
        self.covered_addresses = sorted(covered_addresses, key=_get_sort_key)
        self._is_near_boundary = is_near_boundary

    def find_house_number(self, house_number: HouseNumber) -> HouseNumber | None:
        """Return `house_number` if it exists, covered or not, else its number's first variant."""
        variants = _get_range(self.house_numbers, house_number.number)
        if house_number in variants:
            return house_number
        return variants[0] if variants else None

    def find_nearest_house_number(self, number: int) -> HouseNumber | None:
        """Return the nearest house number, covered or not, if `number` is in the covered range.

        It is on the side of `number`, since the two sides' numbering can be hundreds of metres
        apart. A side with no numbers borrows the other's, except near the boundary: that side may
        then be outside coverage, in a district that was not imported.
        """
        covered = self.covered_addresses
        if not covered or not covered[0].number <= number <= covered[-1].number:
            return None
        candidates = [other for other in self.house_numbers if other.number % 2 == number % 2]
        if not candidates and not self._is_near_boundary:
            candidates = list(self.house_numbers)
        return min(candidates, key=lambda other: abs(other.number - number), default=None)

    def get_covered_addresses(self, house_number: HouseNumber) -> list[AddressRecord]:
        addresses = _get_range(self.covered_addresses, house_number.number)
        return [address for address in addresses if address.suffix == house_number.suffix]


def build_streets(
    addresses_by_street: Iterable[Sequence[AddressRecord]], coverage: shapely.Geometry
) -> Iterator[Street]:
    # GEOS does not allow threads to share a prepared geometry, so prepare a private copy.
    coverage = copy(coverage)
    boundary = shapely.boundary(coverage)
    shapely.prepare([coverage, boundary])
    for addresses in addresses_by_street:
        coordinates = np.array([(address.lng, address.lat) for address in addresses])
        is_covered = shapely.intersects_xy(coverage, coordinates)
        covered_points = shapely.points(coordinates[is_covered])
        is_near = shapely.dwithin(boundary, covered_points, _BOUNDARY_MARGIN_DEGREES)
        covered_addresses = list(compress(addresses, is_covered))
        yield Street(addresses, covered_addresses, is_near_boundary=bool(is_near.any()))


def _get_range[Item: (AddressRecord, HouseNumber)](
    items: Sequence[Item], number: int
) -> Sequence[Item]:
    """Return those of `items`, which are sorted by number, that have `number`."""
    start_index = bisect_left(items, number, key=_get_number)
    return items[start_index : bisect_left(items, number + 1, lo=start_index, key=_get_number)]
