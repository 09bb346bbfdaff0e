"""Faults of the upstream feed, from the socket to the API."""

import gzip
import json
from datetime import UTC, datetime, timedelta

import pytest
from pydantic import HttpUrl, SecretStr
from sqlalchemy import update
from structlog.testing import capture_logs

from creneau.database import begin_transaction
from creneau.models.feed import Ingest
from tests.support.api import get_feed_content, run_app, run_fetch
from tests.support.builders import (
    build_segment,
    build_snapshot,
    build_spot,
    build_timestamp,
    build_zone,
)
from tests.support.process import find_free_port
from tests.support.upstream import UpstreamResponse

MAX_SNAPSHOT_BYTES = 10_000


def build_next_snapshot(updated_at=None, **spot_overrides):
    """Build a snapshot that differs from the default one in every timestamp and in the status."""
    updated_at = updated_at or build_timestamp(5)
    return build_snapshot(
        zones=[build_zone(updatedAt=updated_at)],
        segments=[build_segment(updatedAt=updated_at)],
        spots=[build_spot(status="taken", updatedAt=updated_at) | spot_overrides],
    )


def build_swapped_snapshot():
    snapshot = build_next_snapshot(lat=2.320055, lng=48.885)
    for point in snapshot["zones"][0]["polygon"] + snapshot["segments"][0]["geometry"]:
        point.reverse()
    return snapshot


def build_response(content):
    return UpstreamResponse(json.dumps(content).encode())


NEXT_BODY = json.dumps(build_next_snapshot()).encode()
OVERSIZED_BODY = NEXT_BODY + b" " * MAX_SNAPSHOT_BYTES
GZIP_HEADERS = {"content-encoding": "gzip"}

# Each name maps to a response and a part of the reason that is logged for it.
FAULTS = {
    "status 500": (UpstreamResponse(NEXT_BODY, status_code=500), "status 500"),
    "HTML": (UpstreamResponse(b"<html>Maintenance</html>"), "malformed"),
    "no body": (UpstreamResponse(b""), "malformed"),
    "truncated JSON": (UpstreamResponse(NEXT_BODY[:-20]), "malformed"),
    "connection cut": (
        UpstreamResponse(NEXT_BODY, headers={"content-length": str(len(NEXT_BODY) + 1)}),
        "RemoteProtocolError",
    ),
    "corrupt gzip": (UpstreamResponse(NEXT_BODY, headers=GZIP_HEADERS), "DecodingError"),
    "another JSON shape": (build_response({"error": "quota"}), "malformed"),
    "empty": (build_response({"zones": [], "segments": [], "spots": []}), "no spots"),
    "no spots": (build_response(build_next_snapshot() | {"spots": []}), "no spots"),
    "oversized": (UpstreamResponse(OVERSIZED_BODY), "MAX_SNAPSHOT_BYTES"),
    "oversized once decompressed": (
        UpstreamResponse(gzip.compress(OVERSIZED_BODY), headers=GZIP_HEADERS),
        "MAX_SNAPSHOT_BYTES",
    ),
    "duplicate ids": (
        build_response(build_next_snapshot() | {"spots": [build_spot(status="taken")] * 3}),
        "duplicate",
    ),
    "orphan spots": (build_response(build_next_snapshot(segmentId="seg-missing")), "orphan"),
    "swapped coordinates": (build_response(build_swapped_snapshot()), "misplaced"),
    "unknown enum value": (build_response(build_next_snapshot(status="reserved")), "invalid"),
    "timestamps go back": (build_response(build_next_snapshot(build_timestamp(-5))), "outdated"),
    "timestamps in the future": (
        build_response(build_next_snapshot("2999-01-01T00:00:00Z")),
        "timestamp_out_of_range",
    ),
    "hang": (UpstreamResponse(NEXT_BODY, header_delay_seconds=3600), "FETCH_TIMEOUT_SECONDS"),
    # Each byte arrives well within the timeout, but the whole body does not.
    "slow body": (UpstreamResponse(NEXT_BODY, byte_delay_seconds=0.1), "FETCH_TIMEOUT_SECONDS"),
}
each_fault = pytest.mark.parametrize(("response", "reason"), FAULTS.values(), ids=FAULTS)


@pytest.fixture
def settings(settings):
    overrides = {"max_snapshot_bytes": MAX_SNAPSHOT_BYTES, "fetch_timeout_seconds": 2}
    return settings.model_copy(update=overrides)


@each_fault
def test_a_fault_is_logged_and_leaves_the_feed_and_its_timestamps_unchanged(
    client, upstream, ingest_snapshot, response, reason
):
    ingest_snapshot(build_snapshot())
    expected = get_feed_content(client)
    upstream.response = response

    with capture_logs() as events:
        run_fetch(client)

    assert get_feed_content(client) == expected
    assert [event["event"] for event in events] == ["snapshot_refused"]
    assert reason in events[0]["reason"]


@each_fault
def test_the_next_good_snapshot_is_served_after_a_fault(
    client, upstream, ingest_snapshot, response, reason
):
    ingest_snapshot(build_snapshot())
    upstream.response = response
    run_fetch(client)

    ingest_snapshot(build_next_snapshot())

    assert get_feed_content(client)["spots"] == build_next_snapshot()["spots"]


def test_starts_with_the_stored_feed_while_upstream_is_unreachable(settings, upstream):
    upstream.set_snapshot(build_snapshot())
    with run_app(settings) as client:
        expected = get_feed_content(client)
    closed_url = HttpUrl(f"http://127.0.0.1:{find_free_port()}/feed")

    with run_app(settings, feed_url=closed_url) as restarted_client:
        assert get_feed_content(restarted_client) == expected


def test_a_swapped_first_snapshot_is_refused_and_its_correction_served(client, ingest_snapshot):
    ingest_snapshot(build_swapped_snapshot())
    first_status_code = client.get("/feed").status_code

    ingest_snapshot(build_snapshot())

    assert first_status_code == 503
    assert get_feed_content(client)["spots"] == [build_spot()]


def test_feed_bounds_can_admit_another_part_of_the_world(settings, upstream):
    upstream.set_snapshot(build_swapped_snapshot())

    with run_app(settings, feed_bounds=(0, 40, 10, 50)) as client:
        assert get_feed_content(client)["spots"][0]["lng"] == 48.885


def test_a_frozen_source_does_not_refresh_the_timestamps(client, ingest_snapshot):
    ingest_snapshot(build_snapshot())

    ingest_snapshot(build_snapshot())

    assert client.get("/spots/s-1").json()["confirmedAt"] == build_timestamp()


def test_a_timestamp_at_another_offset_is_served_in_utc(client, ingest_snapshot):
    ingest_snapshot(build_next_snapshot("2025-01-10T11:30:05+02:00"))

    assert get_feed_content(client)["spots"][0]["updatedAt"] == "2025-01-10T09:30:05Z"


def test_skipped_records_are_counted_in_a_warning(ingest_snapshot):
    spots = [build_spot(), build_spot(id="s-2", segmentId="seg-missing")]

    with capture_logs() as events:
        ingest_snapshot(build_snapshot(spots=spots))

    assert (events[-1]["log_level"], events[-1]["skip_counts"]) == ("warning", {"spots.orphan": 1})


def test_the_cursor_advances_although_the_last_leader_had_a_faster_clock(
    client, ingest_snapshot, database_url
):
    ingest_snapshot(build_snapshot())
    future_cursor = datetime.now(UTC) + timedelta(hours=1)
    with begin_transaction(database_url) as connection:
        connection.execute(update(Ingest).values(cursor=future_cursor))

    ingest_snapshot(build_next_snapshot())

    assert datetime.fromisoformat(get_feed_content(client)["cursor"]) > future_cursor


@pytest.mark.parametrize(("token", "expected"), [(SecretStr("t-1"), "Bearer t-1"), (None, None)])
def test_sends_the_token_if_there_is_one(settings, upstream, token, expected):
    with run_app(settings, feed_token=token):
        assert [headers["authorization"] for headers in upstream.requests] == [expected]
