"""The scheduled fetch: download the upstream snapshot and write what changed."""

import asyncio
import time
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

import httpx
import structlog
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from creneau.config import ServerSettings
from creneau.jobs.leadership import Leadership
from creneau.records import EMPTY_SNAPSHOT
from creneau.repositories import feed as feed_repository
from creneau.services.feed.ingest import plan_ingest
from creneau.services.feed.store import FeedStore
from creneau.services.feed.upstream import UpstreamError, create_upstream_client, download_snapshot
from creneau.services.geometry import Bounds

logger = structlog.get_logger()

# Ingests that a delta can start from: three minutes at the default interval, which outlasts the
# app's retries. It also bounds the number of bodies that a worker caches.
HISTORY_LENGTH = 36
# How long past its interval and timeout the leader may be silent before it loses the lock.
_LEADER_GRACE_SECONDS = 20


class FeedFetcher:
    def __init__(
        self,
        settings: ServerSettings,
        client: httpx.AsyncClient,
        leadership: Leadership,
        feed_store: FeedStore,
    ) -> None:
        self._settings = settings
        self._client = client
        self._leadership = leadership
        self._feed_store = feed_store

    async def fetch_feed(self) -> None:
        """Fetch and ingest one snapshot if this worker is the leader."""
        connection = await self._leadership.acquire_connection()
        if connection is None:
            return
        try:
            body = await download_snapshot(self._client, self._settings)
            await self._ingest_snapshot(connection, body)
        except UpstreamError as error:
            logger.warning("snapshot_refused", reason=str(error))

    async def _ingest_snapshot(self, connection: AsyncConnection, body: bytearray) -> None:
        start_time = time.perf_counter()
        # The changes are computed against memory, which lags if another worker was the leader.
        await self._feed_store.refresh_feed()
        feed = self._feed_store.feed
        now = datetime.now(UTC)
        previous = feed.state.snapshot if feed else EMPTY_SNAPSHOT
        bounds = Bounds(*self._settings.feed_bounds)
        plan = await asyncio.to_thread(plan_ingest, body, previous, bounds, now)

        # Cursors must increase even if this host's clock is behind the previous leader's.
        cursor = max(now, feed.state.cursor + timedelta(microseconds=1)) if feed else now
        async with connection.begin():
            if plan.is_inventory_changed:
                await feed_repository.delete_feed(connection)
            await feed_repository.save_ingest(connection, cursor, plan.changes, HISTORY_LENGTH)
        await self._feed_store.refresh_feed()

        log_event = logger.warning if plan.skip_counts else logger.info
        log_event(
            "snapshot_ingested",
            is_inventory_changed=plan.is_inventory_changed,
            changed_spot_count=len(plan.changes.spots),
            skip_counts=plan.skip_counts,
            duration_ms=round((time.perf_counter() - start_time) * 1000),
        )


@asynccontextmanager
async def open_feed_fetcher(
    settings: ServerSettings, engine: AsyncEngine, feed_store: FeedStore
) -> AsyncIterator[FeedFetcher]:
    leadership = Leadership(
        engine,
        settings.fetch_interval_seconds + settings.fetch_timeout_seconds + _LEADER_GRACE_SECONDS,
    )
    try:
        async with create_upstream_client(settings) as client:
            yield FeedFetcher(settings, client, leadership, feed_store)
    finally:
        await leadership.release_lock()
