import random
from datetime import UTC, datetime
from itertools import chain

import pytest

from creneau.jobs import fetch_feed
from creneau.schemas.feed import FeedDelta, FullFeed
from tests.support.api import get_feed_content, run_app, run_refresh
from tests.support.builders import (
    build_segment,
    build_snapshot,
    build_spot,
    build_timestamp,
    build_zone,
)
from tests.support.simulation import advance_snapshot


def build_two_spots(first_status="free", second_status="free"):
    spots = [build_spot(id="s-1", status=first_status), build_spot(id="s-2", status=second_status)]
    return build_snapshot(spots=spots)


def poll_feed(client, cursor):
    return client.get("/feed", params={"since": cursor}).json()


@pytest.fixture
def cursor(client, ingest_snapshot):
    """The cursor of a first ingest with two free spots."""
    ingest_snapshot(build_two_spots())
    return get_feed_content(client)["cursor"]


def test_is_unavailable_before_the_first_ingest(client):
    response = client.get("/feed")

    assert (response.status_code, response.json()["code"]) == (503, "feedUnavailable")


def test_full_feed_holds_the_records_with_their_derived_fields(client, ingest_snapshot):
    ingest_snapshot(build_snapshot())

    feed = get_feed_content(client)

    assert feed["responseType"] == "full"
    assert feed["zones"] == [build_zone(freeCount=1)]
    assert feed["segments"] == [build_segment(freeCount=1, evenNumberSide="right")]
    assert feed["spots"] == [build_spot()]


def test_full_feed_has_exactly_the_declared_fields(client, cursor):
    feed = client.get("/feed").json()

    assert FullFeed.model_validate(feed).model_dump(mode="json") == feed


def test_delta_has_exactly_the_declared_fields(client, ingest_snapshot, cursor):
    ingest_snapshot(build_two_spots("taken"))

    delta = poll_feed(client, cursor)

    assert FeedDelta.model_validate(delta).model_dump(mode="json") == delta


def test_delta_holds_the_changed_spot_and_the_new_counts(client, ingest_snapshot, cursor):
    ingest_snapshot(build_two_spots("taken"))

    delta = poll_feed(client, cursor)

    assert delta["spots"] == [build_spot(id="s-1", status="taken")]
    assert [segment["freeCount"] for segment in delta["segments"]] == [1]
    assert [zone["freeCount"] for zone in delta["zones"]] == [1]


def test_delta_covers_every_ingest_since_the_cursor(client, ingest_snapshot, cursor):
    ingest_snapshot(build_two_spots("taken", "free"))
    ingest_snapshot(build_two_spots("taken", "unknown"))

    delta = poll_feed(client, cursor)

    assert [spot["status"] for spot in delta["spots"]] == ["taken", "unknown"]


def test_delta_confirms_a_quiet_street_without_its_spots(client, ingest_snapshot, cursor):
    ingest_snapshot(build_two_spots() | {"segments": [build_segment(updatedAt=build_timestamp(5))]})

    delta = poll_feed(client, cursor)

    assert [segment["updatedAt"] for segment in delta["segments"]] == [build_timestamp(5)]
    assert delta["spots"] == []


def test_delta_from_the_current_cursor_is_empty(client, cursor):
    delta = poll_feed(client, cursor)

    assert delta["responseType"] == "delta"
    assert (delta["zones"], delta["segments"], delta["spots"]) == ([], [], [])


def test_an_inventory_change_gives_the_full_feed(client, ingest_snapshot, cursor):
    ingest_snapshot(build_snapshot(spots=[build_spot(id="s-2")]))

    feed = poll_feed(client, cursor)

    assert feed["responseType"] == "full"
    assert [spot["id"] for spot in feed["spots"]] == ["s-2"]


@pytest.mark.parametrize("since", ["2001-01-01T00:00:00Z", "2999-01-01T00:00:00Z"])
def test_a_cursor_that_was_never_issued_gives_the_full_feed(client, cursor, since):
    assert poll_feed(client, since)["responseType"] == "full"


def test_a_cursor_older_than_the_history_gives_the_full_feed(
    client, ingest_snapshot, cursor, monkeypatch
):
    monkeypatch.setattr(fetch_feed, "HISTORY_LENGTH", 2)
    ingest_snapshot(build_two_spots())
    ingest_snapshot(build_two_spots())

    assert poll_feed(client, cursor)["responseType"] == "full"


@pytest.mark.parametrize("since", ["yesterday", "", "2025-01-10T09:30:00", "NaN", "\0"])
def test_a_malformed_cursor_gets_a_422_that_names_it(client, cursor, since):
    response = client.get("/feed", params={"since": since})

    assert (response.status_code, response.json()["parameter"]) == (422, "since")


@pytest.mark.parametrize(("accepted", "expected"), [("gzip, br", "gzip"), ("identity", None)])
def test_is_compressed_only_on_request(client, cursor, accepted, expected):
    response = client.get("/feed", headers={"accept-encoding": accepted})

    assert response.headers.get("content-encoding") == expected
    assert response.json()["cursor"] == cursor


def test_server_time_is_the_time_of_the_request_not_of_the_cached_body(client, cursor):
    client.get("/feed")
    before = datetime.now(UTC)

    server_time = datetime.fromisoformat(client.get("/feed").json()["serverTime"])

    assert before <= server_time <= datetime.now(UTC)


def test_another_worker_serves_the_same_feed(client, settings, ingest_snapshot, cursor):
    with run_app(settings) as follower:
        ingest_snapshot(build_two_spots("taken"))
        run_refresh(follower)

        assert get_feed_content(follower) == get_feed_content(client)


def test_a_new_worker_answers_an_earlier_cursor_with_a_delta(settings, ingest_snapshot, cursor):
    ingest_snapshot(build_two_spots("taken"))

    with run_app(settings) as new_worker:
        delta = poll_feed(new_worker, cursor)

    assert delta["responseType"] == "delta"
    assert [spot["id"] for spot in delta["spots"]] == ["s-1"]


def test_serves_every_record_of_the_real_snapshot(client, ingest_snapshot, real_snapshot):
    advance_snapshot(real_snapshot, random.Random(0), changed_fraction=1)
    ingest_snapshot(real_snapshot)

    feed = get_feed_content(client)

    assert [len(feed[kind]) for kind in ("zones", "segments", "spots")] == [16, 170, 1911]
    assert sum(segment["evenNumberSide"] == "right" for segment in feed["segments"]) == 79


def test_a_poll_with_one_percent_changed_is_at_most_3_kb(client, ingest_snapshot, real_snapshot):
    rng = random.Random(0)
    for record in chain(*real_snapshot.values()):
        record["updatedAt"] = build_timestamp()
    ingest_snapshot(real_snapshot)
    cursor = get_feed_content(client)["cursor"]
    advance_snapshot(real_snapshot, rng, changed_fraction=0.01)
    ingest_snapshot(real_snapshot)

    response = client.get("/feed", params={"since": cursor})

    header_size = sum(len(f"{name}: {value}\r\n") for name, value in response.headers.items())
    assert (len(response.json()["spots"]), len(response.json()["segments"])) == (19, 170)
    assert header_size + response.num_bytes_downloaded <= 3000
