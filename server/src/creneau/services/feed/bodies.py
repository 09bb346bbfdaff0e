"""Response bodies for /feed, encoded and compressed once per ingest rather than once per poll."""

import asyncio
import struct
import zlib
from datetime import datetime

import msgspec

from creneau.services.feed.inventory import Inventory, list_coverage_rings
from creneau.services.feed.state import FeedState

_GZIP_WBITS = 16 + zlib.MAX_WBITS
_FINAL_STORED_BLOCK = 1


class FeedBody:
    """A JSON object whose last member, `serverTime`, is appended for each request.

    Ages are computed from `serverTime`, so it cannot be cached with the rest.
    """

    def __init__(self, content: dict[str, object]) -> None:
        self._prefix = msgspec.json.encode(content).removesuffix(b"}")
        self._prefix_crc = zlib.crc32(self._prefix)
        compressor = zlib.compressobj(wbits=_GZIP_WBITS)
        # A sync flush ends on a byte boundary and leaves the stream open for another block.
        self._gzip_prefix = compressor.compress(self._prefix) + compressor.flush(zlib.Z_SYNC_FLUSH)

    def render_json(self, server_time: datetime) -> bytes:
        return self._prefix + _encode_suffix(server_time)

    def render_gzip(self, server_time: datetime) -> bytes:
        """Close the stream with an uncompressed block (RFC 1951, 3.2.4) and the gzip trailer."""
        suffix = _encode_suffix(server_time)
        block_header = struct.pack("<BHH", _FINAL_STORED_BLOCK, len(suffix), len(suffix) ^ 0xFFFF)
        crc = zlib.crc32(suffix, self._prefix_crc)
        trailer = struct.pack("<II", crc, len(self._prefix) + len(suffix))
        return b"".join((self._gzip_prefix, block_header, suffix, trailer))


def _encode_suffix(server_time: datetime) -> bytes:
    return b',"serverTime":%b}' % msgspec.json.encode(server_time)


class FeedBodyCache:
    """The bodies of one state: the full feed, and a delta for each cursor in its history."""

    def __init__(self, state: FeedState, inventory: Inventory) -> None:
        self._state = state
        self._inventory = inventory
        self._cursors = frozenset(state.cursors)
        # Tasks rather than bodies, so that concurrent polls share one build.
        self._builds: dict[datetime | None, asyncio.Task[FeedBody]] = {}

    async def get_body(self, since: datetime | None) -> FeedBody:
        """Return the delta from `since`, or the full feed if `since` is not in the history."""
        if since not in self._cursors:
            since = None
        if since not in self._builds:
            self._builds[since] = asyncio.create_task(asyncio.to_thread(self._build_body, since))
        # The shield keeps a cancelled request from cancelling a build that others wait for.
        return await asyncio.shield(self._builds[since])

    def _build_body(self, since: datetime | None) -> FeedBody:
        return FeedBody(self._describe_full() if since is None else self._describe_delta(since))

    def _describe_full(self) -> dict[str, object]:
        snapshot = self._state.snapshot
        return {
            "responseType": "full",
            "cursor": self._state.cursor,
            "coverage": list_coverage_rings(self._inventory.coverage),
            "zones": list(snapshot.zones.values()),
            "segments": list(snapshot.segments.values()),
            "spots": list(snapshot.spots.values()),
        }

    def _describe_delta(self, since: datetime) -> dict[str, object]:
        return {
            "responseType": "delta",
            "cursor": self._state.cursor,
            "zones": [
                {"id": zone.id, "freeCount": zone.free_count, "updatedAt": zone.updated_at}
                for zone in self._state.zones.list_changes(since)
            ],
            "segments": [
                {
                    "id": segment.id,
                    "freeCount": segment.free_count,
                    "probability": segment.probability,
                    "updatedAt": segment.updated_at,
                }
                for segment in self._state.segments.list_changes(since)
            ],
            "spots": self._state.spots.list_changes(since),
        }
