"""One street's house numbers, and which of them lie inside coverage."""

from bisect import bisect_left
from collections.abc import Sequence
from functools import cache
from operator import attrgetter

from creneau.address_records import SPELLED_SUFFIXES, AddressRecord, HouseNumber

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
        self, addresses: Sequence[AddressRecord], covered_addresses: Sequence[AddressRecord]
    ) -> None:
        self.name = addresses[0].street_name
        self.city = addresses[0].city
        self.house_numbers = tuple(
            _get_shared_house_number(address.number, address.suffix)
            for address in sorted(addresses, key=_get_sort_key)
        )
        self.covered_addresses = sorted(covered_addresses, key=_get_sort_key)

    def find_house_number(self, house_number: HouseNumber) -> HouseNumber | None:
        """Return `house_number` if it exists, covered or not, else its number's first variant."""
        variants = _get_range(self.house_numbers, house_number.number)
        if house_number in variants:
            return house_number
        return variants[0] if variants else None

    def find_nearest_house_number(self, number: int) -> HouseNumber | None:
        """Return the nearest house number on the side of `number`, within the covered range.

        The opposite side is no substitute: its numbering can be hundreds of metres ahead, and a
        boundary often runs along the centre line.
        """
        covered = self.covered_addresses
        if not covered or not covered[0].number <= number <= covered[-1].number:
            return None
        same_side = (other for other in self.house_numbers if other.number % 2 == number % 2)
        return min(same_side, key=lambda other: abs(other.number - number), default=None)

    def get_covered_addresses(self, house_number: HouseNumber) -> list[AddressRecord]:
        addresses = _get_range(self.covered_addresses, house_number.number)
        return [address for address in addresses if address.suffix == house_number.suffix]


def _get_range[Item: (AddressRecord, HouseNumber)](
    items: Sequence[Item], number: int
) -> Sequence[Item]:
    """Return those of `items`, which are sorted by number, that have `number`."""
    start_index = bisect_left(items, number, key=_get_number)
    return items[start_index : bisect_left(items, number + 1, lo=start_index, key=_get_number)]
