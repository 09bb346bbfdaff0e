import pytest

from tests.support.builders import build_segment, build_snapshot, build_spot, build_timestamp


def test_returns_the_latest_status(client, ingest_snapshot):
    ingest_snapshot(build_snapshot())
    ingest_snapshot(build_snapshot(spots=[build_spot(status="taken")]))

    spot = client.get("/spots/s-1").json()

    assert build_spot(status="taken").items() <= spot.items()


@pytest.mark.parametrize(("spot_seconds", "segment_seconds"), [(0, 30), (30, 0)])
def test_is_confirmed_by_the_later_of_spot_and_segment(
    client, ingest_snapshot, spot_seconds, segment_seconds
):
    segment = build_segment(updatedAt=build_timestamp(segment_seconds))
    spot = build_spot(updatedAt=build_timestamp(spot_seconds))
    ingest_snapshot(build_snapshot(segments=[segment], spots=[spot]))

    assert client.get("/spots/s-1").json()["confirmedAt"] == build_timestamp(30)


def test_a_spot_that_left_the_inventory_is_not_found(client, ingest_snapshot):
    ingest_snapshot(build_snapshot())
    ingest_snapshot(build_snapshot(spots=[build_spot(id="s-2")]))

    response = client.get("/spots/s-1")

    assert (response.status_code, response.json()["code"]) == (404, "spotNotFound")


def test_is_unavailable_rather_than_not_found_before_the_first_ingest(client):
    assert client.get("/spots/s-1").status_code == 503


def test_an_id_may_contain_a_slash(client, ingest_snapshot):
    ingest_snapshot(build_snapshot(spots=[build_spot(id="way/12")]))

    assert client.get("/spots/way%2F12").json()["id"] == "way/12"


@pytest.mark.parametrize("spot_id", ["s%00", "s" * 101])
def test_an_invalid_id_gets_a_422_that_names_it(client, spot_id):
    response = client.get(f"/spots/{spot_id}")

    assert (response.status_code, response.json()["parameter"]) == (422, "id")
