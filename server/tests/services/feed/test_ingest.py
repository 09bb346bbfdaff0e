import json
from datetime import datetime

import pytest

from creneau.records import EMPTY_SNAPSHOT
from creneau.services.feed.ingest import plan_ingest
from creneau.services.geometry import Bounds
from tests.support.builders import (
    build_rectangle,
    build_segment,
    build_snapshot,
    build_spot,
    build_timestamp,
    build_zone,
)

NOW_SECONDS = 1000
NOW = datetime.fromisoformat(build_timestamp(NOW_SECONDS))
BOUNDS = Bounds(41, -6, 52, 10)
VALID_SPOTS = [build_spot(id="s-8"), build_spot(id="s-9")]

# Each is what is wrong with one spot, and the reason that it is counted under.
SPOT_FAULTS = [
    ({"status": "reserved"}, "invalid"),
    ({"type": "motorcycle"}, "invalid"),
    ({"maxVehicleSize": "truck"}, "invalid"),
    ({"side": None}, "invalid"),
    ({"probability": 1.5}, "invalid"),
    ({"lat": 91}, "invalid"),
    ({"lat": "48.885"}, "invalid"),
    ({"updatedAt": "2025-01-10T09:30:00"}, "invalid"),
    ({"updatedAt": build_timestamp(NOW_SECONDS + 61)}, "timestamp_out_of_range"),
    ({"updatedAt": "0001-01-01T00:00:00+02:00"}, "timestamp_out_of_range"),
    ({"segmentId": "seg-missing"}, "orphan"),
    ({"lat": 2.320055, "lng": 48.885}, "misplaced"),
    ({"lat": 0, "lng": 0}, "misplaced"),
]


def plan_snapshot(snapshot, after=None):
    """Plan the ingest of `snapshot`, as the first one or following the snapshot `after`."""
    previous = plan_snapshot(after).changes if after else EMPTY_SNAPSHOT
    return plan_ingest(json.dumps(snapshot).encode(), previous, BOUNDS, NOW)


def test_free_counts_come_from_the_spots_not_from_upstream():
    snapshot = build_snapshot(
        zones=[build_zone(freeCount=99)],
        segments=[build_segment(freeCount=99), build_segment(id="seg-2")],
        spots=[
            build_spot(id="s-1", status="free"),
            build_spot(id="s-2", status="taken"),
            build_spot(id="s-3", status="unknown"),
            build_spot(id="s-4", status="free", segmentId="seg-2"),
        ],
    )

    changes = plan_snapshot(snapshot).changes

    assert changes.segments["seg-1"].free_count == 1
    assert changes.zones["zone-1"].free_count == 2


def test_only_changed_records_are_written():
    before = build_snapshot(spots=[build_spot(), *VALID_SPOTS])
    snapshot = build_snapshot(spots=[build_spot(probability=0.1), *VALID_SPOTS])

    plan = plan_snapshot(snapshot, after=before)

    assert not plan.is_inventory_changed
    assert [*plan.changes.zones, *plan.changes.segments, *plan.changes.spots] == ["s-1"]


def test_an_availability_change_keeps_the_even_number_side():
    before = build_snapshot(spots=[build_spot(side="odd")])

    plan = plan_snapshot(build_snapshot(spots=[build_spot(side="odd", status="taken")]), before)

    assert plan.changes.segments["seg-1"].even_number_side == "left"


@pytest.mark.parametrize(
    "overrides",
    [
        {"spots": [build_spot(), *VALID_SPOTS]},
        {"spots": [build_spot(id="s-2")]},
        {"spots": [build_spot(lat=48.8851)]},
        {"spots": [build_spot(type="delivery")]},
        {"segments": [build_segment(streetName="Rue Truffaut")]},
        {"zones": [build_zone(polygon=build_rectangle(48.88, 2.31, 48.9, 2.33))]},
    ],
)
def test_a_change_to_a_static_field_is_an_inventory_change(overrides):
    assert plan_snapshot(build_snapshot(**overrides), after=build_snapshot()).is_inventory_changed


def test_unknown_fields_are_ignored():
    assert plan_snapshot(build_snapshot(spots=[build_spot(sensorId=7)])).skip_counts == {}


@pytest.mark.parametrize(("fault", "reason"), SPOT_FAULTS)
def test_a_faulty_new_spot_is_skipped_and_counted(fault, reason):
    plan = plan_snapshot(build_snapshot(spots=[build_spot(**fault), *VALID_SPOTS]))

    assert list(plan.changes.spots) == ["s-8", "s-9"]
    assert plan.skip_counts == {f"spots.{reason}": 1}


@pytest.mark.parametrize("fault", [fault for fault, _ in SPOT_FAULTS])
def test_a_faulty_known_spot_keeps_its_last_good_version(fault):
    before = build_snapshot(spots=[build_spot(), *VALID_SPOTS])
    faulty_spot = build_spot(status="taken") | fault

    plan = plan_snapshot(build_snapshot(spots=[faulty_spot, *VALID_SPOTS]), after=before)

    assert not plan.is_inventory_changed
    assert plan.changes.spots == {}


def test_only_the_segment_of_a_faulty_spot_goes_unconfirmed():
    def build_two_streets(seconds, status):
        return build_snapshot(
            segments=[
                build_segment(id=segment_id, updatedAt=build_timestamp(seconds))
                for segment_id in ("seg-1", "seg-2")
            ],
            spots=[build_spot(status=status), build_spot(id="s-2", segmentId="seg-2")],
        )

    plan = plan_snapshot(build_two_streets(5, "reserved"), after=build_two_streets(0, "free"))

    assert list(plan.changes.segments) == ["seg-2"]


@pytest.mark.parametrize(
    "record", [None, 7, [], {}, build_spot(id="s\0"), build_spot(id="s\n"), build_spot(id="")]
)
def test_a_record_without_a_usable_id_is_skipped(record):
    plan = plan_snapshot(build_snapshot(spots=[record, *VALID_SPOTS]))

    assert plan.skip_counts == {"spots.invalid": 1}


def test_the_first_of_two_records_with_one_id_is_kept():
    plan = plan_snapshot(build_snapshot(spots=[build_spot(), build_spot(status="taken")]))

    assert plan.changes.spots["s-1"].status == "free"
    assert plan.skip_counts == {"spots.duplicate": 1}


@pytest.mark.parametrize(
    ("fault", "reason"),
    [
        ({"zoneId": "zone-missing"}, "orphan"),
        ({"geometry": [[2.32, 48.884], [2.32, 48.886]]}, "misplaced"),
        ({"geometry": [[48.884, 2.32], [2.32, 48.886]]}, "misplaced"),
        ({"geometry": [[48.884, 2.32]]}, "invalid"),
        ({"streetName": "Rue\0"}, "invalid"),
    ],
)
def test_a_faulty_new_segment_is_skipped_with_its_spots(fault, reason):
    snapshot = build_snapshot(
        segments=[build_segment(), build_segment(id="seg-2", **fault)],
        spots=[build_spot(segmentId="seg-2"), *VALID_SPOTS],
    )

    assert plan_snapshot(snapshot).skip_counts == {f"segments.{reason}": 1, "spots.orphan": 1}


def test_a_zone_with_one_swapped_vertex_keeps_its_last_good_polygon():
    polygon = build_zone()["polygon"]
    polygon[2].reverse()

    plan = plan_snapshot(build_snapshot(zones=[build_zone(polygon=polygon)]), build_snapshot())

    assert not plan.is_inventory_changed
    assert plan.skip_counts == {"zones.misplaced": 1}


@pytest.mark.parametrize("vertex", [[2.33, 48.89], [0, 0]])
def test_a_new_zone_with_a_misplaced_vertex_is_skipped(vertex):
    new_zone = build_zone(id="zone-2", polygon=[[48.88, 2.31], [48.88, 2.33], vertex])

    plan = plan_snapshot(build_snapshot(zones=[build_zone(), new_zone]), after=build_snapshot())

    assert not plan.is_inventory_changed
    assert plan.skip_counts == {"zones.misplaced": 1}


def test_upstream_values_for_derived_fields_are_not_validated():
    snapshot = build_snapshot(
        zones=[build_zone(freeCount=None)],
        segments=[build_segment(freeCount="many", evenNumberSide="east")],
    )

    assert plan_snapshot(snapshot).skip_counts == {}


def test_a_faulty_spot_leaves_with_its_segment():
    before = build_snapshot(
        segments=[build_segment(), build_segment(id="seg-2")],
        spots=[build_spot(segmentId="seg-2"), *VALID_SPOTS],
    )

    plan = plan_snapshot(before | {"segments": [build_segment()]}, after=before)

    assert list(plan.changes.spots) == ["s-8", "s-9"]


def test_a_spot_whose_timestamp_goes_back_is_skipped():
    before = build_snapshot(spots=[build_spot(), *VALID_SPOTS])
    older_spot = build_spot(status="taken", updatedAt=build_timestamp(-5))

    plan = plan_snapshot(build_snapshot(spots=[older_spot, *VALID_SPOTS]), after=before)

    assert (plan.changes.spots, plan.skip_counts) == ({}, {"spots.outdated": 1})


def test_an_older_spot_is_accepted_if_its_segment_confirmed_it_since():
    snapshot = build_snapshot(
        segments=[build_segment(updatedAt=build_timestamp(5))],
        spots=[build_spot(status="taken", updatedAt=build_timestamp(-5))],
    )

    assert plan_snapshot(snapshot, after=build_snapshot()).changes.spots["s-1"].status == "taken"


def test_a_timestamp_slightly_in_the_future_becomes_the_present():
    snapshot = build_snapshot(spots=[build_spot(updatedAt=build_timestamp(NOW_SECONDS + 60))])

    assert plan_snapshot(snapshot).changes.spots["s-1"].updated_at == NOW


def test_the_same_instant_at_another_offset_is_not_a_change():
    snapshot = build_snapshot(spots=[build_spot(updatedAt="2025-01-10T10:30:00+01:00")])

    plan = plan_snapshot(snapshot, after=build_snapshot())

    assert (plan.changes.spots, plan.skip_counts) == ({}, {})
