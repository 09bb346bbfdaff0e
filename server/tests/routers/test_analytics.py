from datetime import date

import pytest

from creneau.database import begin_transaction
from creneau.repositories.analytics import list_event_counts
from creneau.schemas.analytics import MAX_EVENT_COUNT
from tests.support.database import refuse_connections


def post_events(client, *event_names):
    return client.post("/analytics", json={"events": [{"eventName": n} for n in event_names]})


def read_counts(database_url):
    with begin_transaction(database_url) as connection:
        return {name: count for _, name, count in list_event_counts(connection, date.min)}


def test_adds_each_batch_to_the_daily_counts(client, database_url):
    post_events(client, "appOpened", "guidanceStarted", "appOpened")
    post_events(client, "appOpened")

    assert read_counts(database_url) == {"appOpened": 3, "guidanceStarted": 1}


@pytest.mark.parametrize("event_count", [0, MAX_EVENT_COUNT])
def test_accepts_a_batch_within_the_limit(client, event_count):
    assert post_events(client, *["appOpened"] * event_count).status_code == 204


@pytest.mark.parametrize(
    ("body", "expected_parameter"),
    [
        ({"events": [{"eventName": "appOpened"}, {"eventName": "other"}]}, "events.1.eventName"),
        ({"events": [{"eventName": "appOpened\0"}]}, "events.0.eventName"),
        ({"events": [{"eventName": "appOpened", "lat": 48.88}]}, "events.0.lat"),
        ({"events": [{"eventName": "appOpened"}], "deviceId": "d-1"}, "deviceId"),
        ({"events": [{"eventName": "appOpened"}] * (MAX_EVENT_COUNT + 1)}, "events"),
    ],
)
def test_refuses_the_whole_of_an_invalid_batch(client, database_url, body, expected_parameter):
    response = client.post("/analytics", json=body)

    assert (response.status_code, response.json()["parameter"]) == (422, expected_parameter)
    assert read_counts(database_url) == {}


def test_is_unavailable_during_a_database_outage(client, database_url):
    with refuse_connections(database_url):
        response = post_events(client, "appOpened")

    assert (response.status_code, response.json()["code"]) == (503, "databaseUnavailable")
