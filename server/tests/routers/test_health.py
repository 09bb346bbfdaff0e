from datetime import UTC, datetime, timedelta

from sqlalchemy import update

from creneau.database import begin_transaction
from creneau.models.feed import Ingest
from tests.support.api import run_refresh
from tests.support.builders import build_segment, build_snapshot
from tests.support.database import refuse_connections


def build_confirmed_snapshot(age_seconds=0):
    confirmed_at = datetime.now(UTC) - timedelta(seconds=age_seconds)
    return build_snapshot(segments=[build_segment(updatedAt=confirmed_at.isoformat())])


def test_is_ok_after_an_ingest(client, ingest_snapshot):
    ingest_snapshot(build_confirmed_snapshot())

    assert client.get("/health").json()["status"] == "ok"


def test_is_degraded_before_the_first_ingest(client):
    expected = {
        "status": "degraded",
        "isDatabaseReachable": True,
        "feedAgeSeconds": None,
        "confirmationAgeSeconds": None,
    }

    assert client.get("/health").json() == expected


def test_is_degraded_when_the_last_good_fetch_is_stale(client, ingest_snapshot, database_url):
    ingest_snapshot(build_confirmed_snapshot())
    with begin_transaction(database_url) as connection:
        connection.execute(update(Ingest).values(cursor=Ingest.cursor - timedelta(seconds=121)))
    run_refresh(client)

    health = client.get("/health").json()

    assert health["status"] == "degraded"
    assert health["feedAgeSeconds"] >= 121


def test_is_degraded_when_the_source_answers_with_frozen_data(client, ingest_snapshot):
    ingest_snapshot(build_confirmed_snapshot(age_seconds=121))

    health = client.get("/health").json()

    assert health["status"] == "degraded"
    assert health["confirmationAgeSeconds"] >= 121


def test_reports_a_database_outage_with_status_200(client, ingest_snapshot, database_url):
    ingest_snapshot(build_confirmed_snapshot())

    with refuse_connections(database_url):
        response = client.get("/health")

    assert response.status_code == 200
    assert response.json().items() >= {"status": "degraded", "isDatabaseReachable": False}.items()
