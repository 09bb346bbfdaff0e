import pytest
from sqlalchemy import text

from creneau.database import begin_transaction
from tests.support.api import get_feed_content, run_app, run_fetch
from tests.support.builders import build_snapshot, build_spot
from tests.support.database import count_advisory_locks, count_blocked_sessions
from tests.support.process import run_server, wait_until
from tests.support.upstream import UpstreamResponse


@pytest.mark.parametrize(
    "next_spot", [build_spot(status="taken"), build_spot(id="s-2")], ids=["status", "inventory"]
)
def test_an_ingest_that_is_killed_leaves_the_previous_one_intact(
    environment, settings, upstream, database_url, next_spot
):
    next_snapshot = build_snapshot(spots=[next_spot])
    with run_server(environment) as server, begin_transaction(database_url) as connection:
        expected_feed = server.get("/feed").json()
        # An ingest writes to other tables before it reaches this row, and then waits for it.
        connection.execute(text("SELECT FROM spots WHERE id = 's-1' FOR UPDATE"))
        upstream.set_snapshot(next_snapshot)
        wait_until(lambda: count_blocked_sessions(database_url))
        server.process.kill()
        server.process.wait()
    wait_until(lambda: count_advisory_locks(database_url) == 0)
    upstream.response = UpstreamResponse(status_code=500)

    with run_app(settings) as client:
        restored_feed = get_feed_content(client)
        upstream.set_snapshot(next_snapshot)
        run_fetch(client)
        next_feed = get_feed_content(client)

    for kind in ("zones", "segments", "spots"):
        assert restored_feed[kind] == expected_feed[kind]
    assert next_feed["spots"] == [next_spot]
