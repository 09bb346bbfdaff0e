import os
import signal
import time

from tests.support.api import run_fetch
from tests.support.builders import build_snapshot, build_spot
from tests.support.process import run_server, wait_until


def list_process_ids(server, event_name):
    return [event["process"] for event in server.list_log_events(event_name)]


def test_four_workers_fetch_once_an_interval(environment, upstream):
    interval_seconds = float(environment["FETCH_INTERVAL_SECONDS"])
    with run_server(environment, worker_count=4) as server:
        start_time = time.monotonic()
        upstream.requests.clear()
        wait_until(lambda: len(upstream.requests) >= 8)
        interval_count = (time.monotonic() - start_time) / interval_seconds
        fetching_process_ids = set(list_process_ids(server, "snapshot_ingested"))

    # A slow machine only raises interval_count. With four fetchers it would be about 2.
    assert interval_count >= 6
    assert len(fetching_process_ids) == 1


def test_another_worker_fetches_after_the_leader_is_killed(environment, upstream):
    with run_server(environment, worker_count=2) as server:
        [leader_process_id] = list_process_ids(server, "leadership_acquired")

        os.kill(leader_process_id, signal.SIGKILL)
        upstream.set_snapshot(build_snapshot(spots=[build_spot(status="taken")]))
        wait_until(lambda: server.get("/spots/s-1").json().get("status") == "taken")

        assert len(set(list_process_ids(server, "leadership_acquired"))) == 2


def test_a_replica_that_does_not_fetch_follows_the_leader(client, environment, upstream):
    with run_server(environment) as replica:
        upstream.set_snapshot(build_snapshot(spots=[build_spot(status="taken")]))
        run_fetch(client)

        wait_until(lambda: replica.get("/spots/s-1").json().get("status") == "taken")

        assert replica.list_log_events("snapshot_ingested") == []


def test_sigterm_stops_the_server_without_an_error(environment):
    with run_server(environment) as server:
        server.process.terminate()
        server.process.wait(timeout=60)

        assert server.list_log_events("Application shutdown complete.")
        assert '"level": "error"' not in server.read_log()
