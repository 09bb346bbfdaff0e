import pytest

from creneau.database import begin_transaction, upgrade_schema
from tests.support.builders import build_snapshot, build_spot
from tests.support.cluster import find_binary_directory, run_cluster
from tests.support.process import run_server, wait_until


@pytest.fixture
def cluster():
    binary_directory = find_binary_directory()
    if binary_directory is None:
        pytest.skip("PostgreSQL's server programs are not installed (pg_config, initdb)")
    with run_cluster(binary_directory) as running_cluster:
        with begin_transaction(running_cluster.database_url) as connection:
            upgrade_schema(connection)
        yield running_cluster


@pytest.fixture
def server(environment, cluster):
    with run_server(environment | {"DATABASE_URL": cluster.database_url}) as running_server:
        yield running_server


def test_serves_from_memory_while_postgresql_is_down(server, cluster):
    cluster.stop_server()
    wait_until(lambda: server.list_log_events("job_failed"))

    responses = [
        server.get("/feed"),
        server.get("/spots/s-1"),
        server.get("/route", **{"from": "48.884,2.32", "to": "48.885,2.32", "spotId": "s-1"}),
    ]

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert server.get("/health").json()["isDatabaseReachable"] is False


def test_resumes_deltas_after_postgresql_restarts(server, cluster, upstream):
    cluster.stop_server()
    wait_until(lambda: server.list_log_events("job_failed"))
    cursor = server.get("/feed").json()["cursor"]
    upstream.set_snapshot(build_snapshot(spots=[build_spot(status="taken")]))

    cluster.start_server()
    wait_until(lambda: server.get("/spots/s-1").json()["status"] == "taken")

    assert server.get("/feed", since=cursor).json()["responseType"] == "delta"
    assert server.get("/health").json()["isDatabaseReachable"] is True
