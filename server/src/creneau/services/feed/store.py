"""A worker's in-memory copy of the feed, which follows the database."""

import asyncio
from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncEngine

from creneau.errors import ApiError
from creneau.records import SegmentRecord, SpotRecord, ZoneRecord
from creneau.repositories import feed as feed_repository
from creneau.services.feed.bodies import FeedBodyCache
from creneau.services.feed.inventory import Inventory, build_inventory
from creneau.services.feed.state import EMPTY_STATE, FeedState

InventoryListener = Callable[[Inventory], Awaitable[None]]


@dataclass(frozen=True)
class Feed:
    state: FeedState
    inventory: Inventory
    bodies: FeedBodyCache


class FeedStore:
    def __init__(self, engine: AsyncEngine) -> None:
        # All the queries of one refresh must see the same ingest.
        self._engine = engine.execution_options(isolation_level="REPEATABLE READ")
        self._refresh_lock = asyncio.Lock()
        self._inventory_listeners: list[InventoryListener] = []
        self.feed: Feed | None = None

    def get_feed(self) -> Feed:
        if self.feed is None:
            raise ApiError(503, "feedUnavailable", "No upstream snapshot has been ingested yet.")
        return self.feed

    def get_inventory(self) -> Inventory:
        return self.get_feed().inventory

    def add_inventory_listener(self, listener: InventoryListener) -> None:
        """Have `listener` awaited with each new inventory before any request can see it."""
        self._inventory_listeners.append(listener)

    async def refresh_feed(self) -> None:
        """Load what was ingested since the last refresh, by this worker or another."""
        async with self._refresh_lock:
            self.feed = await self._load_feed(self.feed)

    async def _load_feed(self, current: Feed | None) -> Feed | None:
        async with self._engine.connect() as connection:
            cursors = await feed_repository.list_cursors(connection)
            if not cursors:
                return None
            if current is not None and current.state.cursor == cursors[-1]:
                return current
            # A worker follows the rule of its clients: outside the history, it reloads everything.
            base = current if current is not None and current.state.cursor in cursors else None
            since = base.state.cursor if base else None
            zone_rows = await feed_repository.list_records(connection, ZoneRecord, since)
            segment_rows = await feed_repository.list_records(connection, SegmentRecord, since)
            spot_rows = await feed_repository.list_records(connection, SpotRecord, since)

        base_state = base.state if base else EMPTY_STATE
        state = FeedState(
            cursors,
            base_state.zones.apply_rows(zone_rows, cursors[0]),
            base_state.segments.apply_rows(segment_rows, cursors[0]),
            base_state.spots.apply_rows(spot_rows, cursors[0]),
        )
        inventory = base.inventory if base else await self._prepare_inventory(state)
        return Feed(state, inventory, FeedBodyCache(state, inventory))

    async def _prepare_inventory(self, state: FeedState) -> Inventory:
        inventory = await asyncio.to_thread(build_inventory, state.snapshot)
        for listener in self._inventory_listeners:
            await listener(inventory)
        return inventory
