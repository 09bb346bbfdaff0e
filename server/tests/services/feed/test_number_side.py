import msgspec
import pytest

from creneau.records import SpotRecord
from creneau.services.feed.number_side import find_even_number_side
from creneau.services.geometry import CenterLine
from tests.support.builders import build_spot

NORTHBOUND = [(48.884, 2.32), (48.886, 2.32)]
SOUTHBOUND = NORTHBOUND[::-1]
# North, east, then back south 70 m to the east.
U_SHAPED = [*NORTHBOUND, (48.886, 2.321), (48.884, 2.321)]
EAST_LNG, WEST_LNG = 2.320055, 2.319945


def build_record(side, lng):
    return msgspec.convert(build_spot(side=side, lng=lng), SpotRecord)


@pytest.mark.parametrize(
    ("geometry", "lng", "expected_meters"),
    [
        (NORTHBOUND, EAST_LNG, 4),
        (NORTHBOUND, WEST_LNG, -4),
        (SOUTHBOUND, EAST_LNG, -4),
        (U_SHAPED, 2.321055, -4),
        ([NORTHBOUND[0]] * 2, EAST_LNG, 0),
        ([NORTHBOUND[0], *NORTHBOUND], EAST_LNG, 4),
    ],
)
def test_offset_is_positive_to_the_right_of_the_nearest_edge(geometry, lng, expected_meters):
    offsets = CenterLine(geometry).measure_lateral_offsets([(48.885, lng)])

    assert offsets == pytest.approx([expected_meters], abs=0.1)


@pytest.mark.parametrize(
    ("geometry", "side", "lng", "expected"),
    [
        (NORTHBOUND, "even", EAST_LNG, "right"),
        (NORTHBOUND, "even", WEST_LNG, "left"),
        (NORTHBOUND, "odd", EAST_LNG, "left"),
        (SOUTHBOUND, "even", EAST_LNG, "left"),
    ],
)
def test_even_number_side_follows_the_spots(geometry, side, lng, expected):
    assert find_even_number_side(geometry, [build_record(side, lng)]) == expected


def test_the_majority_outweighs_a_mislabelled_spot():
    spots = [build_record("even", lng) for lng in (EAST_LNG, WEST_LNG, WEST_LNG)]

    assert find_even_number_side(NORTHBOUND, spots) == "left"


@pytest.mark.parametrize("side", ["odd", "even"])
def test_spots_on_the_centre_line_give_the_paris_convention(side):
    assert find_even_number_side(NORTHBOUND, [build_record(side, 2.320001)]) == "right"
