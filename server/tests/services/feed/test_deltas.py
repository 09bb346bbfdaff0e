"""Whatever happens upstream or to the workers, applying deltas equals fetching the full feed."""

from collections import Counter
from contextlib import ExitStack

import hypothesis
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test

from creneau import main
from creneau.jobs import fetch_feed
from tests.support.api import get_feed_content, run_app, run_fetch, run_refresh
from tests.support.builders import build_segment, build_snapshot, build_spot, build_timestamp
from tests.support.database import clear_database
from tests.support.upstream import UpstreamResponse

SEGMENT_IDS = ("seg-0", "seg-1")
# Short, so that missed polls often exhaust it.
HISTORY_LENGTH = 4
# One client for each recent cursor: some have missed no poll, and some more than the history.
CLIENT_COUNT = HISTORY_LENGTH + 1

spot_indexes = st.integers(0, 3)
worker_indexes = st.integers(0, 1)
statuses = st.sampled_from(["taken", "free", "unknown", "invalid"])


def apply_response(cached_feed, response):
    """Merge as the app does, into {"cursor": …, kind: {id: record}}."""
    feed = {"cursor": response["cursor"]}
    for kind in ("zones", "segments", "spots"):
        records = dict(cached_feed[kind]) if response["responseType"] == "delta" else {}
        for record in response[kind]:
            records[record["id"]] = records.get(record["id"], {}) | record
        feed[kind] = records
    return feed


class FeedMachine(RuleBasedStateMachine):
    """Two workers, either of which may lag or restart, and clients that poll either."""

    def __init__(self, settings, upstream, response_counts):
        super().__init__()
        clear_database(settings.database_url)
        self.settings, self.upstream, self.response_counts = settings, upstream, response_counts
        self.elapsed_seconds = 0
        self.segments = {id_: build_segment(id=id_) for id_ in SEGMENT_IDS}
        self.spots = {index: self.build_indexed_spot(index) for index in range(4)}
        self.spots["permanent"] = build_spot(id="permanent", segmentId=SEGMENT_IDS[0])
        self.publish_snapshot()
        self.stacks = [ExitStack(), ExitStack()]
        self.workers = [stack.enter_context(run_app(settings)) for stack in self.stacks]
        # What a client would hold, by the cursor of its last poll.
        self.cached_feeds = {}

    def build_indexed_spot(self, index, **overrides):
        timestamp = build_timestamp(self.elapsed_seconds)
        segment_id = SEGMENT_IDS[index % len(SEGMENT_IDS)]
        return build_spot(id=f"s-{index}", segmentId=segment_id, updatedAt=timestamp, **overrides)

    def publish_snapshot(self):
        self.upstream.set_snapshot(
            build_snapshot(segments=list(self.segments.values()), spots=list(self.spots.values()))
        )

    def run_fetch_interval(self):
        self.elapsed_seconds += 5
        for worker in self.workers:
            run_fetch(worker)

    @rule(
        steps=st.lists(st.dictionaries(spot_indexes, statuses, min_size=1), min_size=1, max_size=3)
    )
    def change_statuses(self, steps):
        for changes in steps:
            for index in changes.keys() & self.spots.keys():
                self.spots[index] = self.build_indexed_spot(index, status=changes[index])
            self.publish_snapshot()
            self.run_fetch_interval()

    @rule(segment_id=st.sampled_from(SEGMENT_IDS), probability=st.floats(0, 1))
    def confirm_segment(self, segment_id, probability):
        timestamp = build_timestamp(self.elapsed_seconds)
        self.segments[segment_id] |= {"probability": probability, "updatedAt": timestamp}
        self.publish_snapshot()
        self.run_fetch_interval()

    @rule(index=spot_indexes)
    def add_or_remove_spot(self, index):
        if self.spots.pop(index, None) is None:
            self.spots[index] = self.build_indexed_spot(index)
        self.publish_snapshot()
        self.run_fetch_interval()

    @rule()
    def fail_upstream(self):
        self.upstream.response = UpstreamResponse(status_code=500)
        self.run_fetch_interval()

    @rule(index=worker_indexes)
    def restart_worker(self, index):
        self.stacks[index].close()
        self.workers[index] = self.stacks[index].enter_context(run_app(self.settings))

    @rule()
    def refresh_workers(self):
        for worker in self.workers:
            run_refresh(worker)

        assert get_feed_content(self.workers[0]) == get_feed_content(self.workers[1])

    @invariant()
    def check_every_client(self):
        for worker in self.workers:
            expected = apply_response(None, get_feed_content(worker))
            self.cached_feeds[expected["cursor"]] = expected
            for cursor in sorted(self.cached_feeds)[-CLIENT_COUNT:]:
                response = worker.get("/feed", params={"since": cursor}).json()
                self.response_counts[response["responseType"], bool(response["spots"])] += 1

                assert apply_response(self.cached_feeds[cursor], response) == expected

    def teardown(self):
        for stack in self.stacks:
            stack.close()


def test_a_client_that_applies_deltas_holds_the_full_feed(settings, upstream, monkeypatch):
    monkeypatch.setattr(fetch_feed, "HISTORY_LENGTH", HISTORY_LENGTH)
    monkeypatch.setattr(main, "FEED_REFRESH_INTERVAL_SECONDS", 3600)
    response_counts = Counter()

    run_state_machine_as_test(
        lambda: FeedMachine(settings, upstream, response_counts),
        settings=hypothesis.settings(
            max_examples=12,
            stateful_step_count=15,
            derandomize=True,
            deadline=None,
            suppress_health_check=[hypothesis.HealthCheck.too_slow],
        ),
    )

    assert response_counts["delta", True] > 0
    assert response_counts["full", True] > 0
