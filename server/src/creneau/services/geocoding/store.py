"""A worker's geocoder, which follows the imported addresses and the feed's coverage."""

import asyncio

import structlog
from shapely import MultiPolygon
from sqlalchemy.ext.asyncio import AsyncEngine

from creneau.errors import ApiError
from creneau.repositories import addresses as address_repository
from creneau.services.feed.inventory import Inventory
from creneau.services.geocoding.geocoder import Geocoder

logger = structlog.get_logger()


class GeocoderStore:
    """Requests use the previous geocoder until its replacement is complete."""

    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine
        self._load_lock = asyncio.Lock()
        self._coverage: MultiPolygon | None = None
        self._import_version: int | None = None
        self._geocoder: Geocoder | None = None

    def get_geocoder(self) -> Geocoder:
        if self._coverage is None:
            raise ApiError(503, "feedUnavailable", "Coverage is unknown until the first ingest.")
        if self._geocoder is None:
            raise ApiError(503, "addressesUnavailable", "No addresses have been imported yet.")
        return self._geocoder

    async def apply_inventory(self, inventory: Inventory) -> None:
        async with self._load_lock:
            await self._load_geocoder(inventory.coverage)

    async def refresh_addresses(self) -> None:
        """Load the addresses if they were imported again."""
        async with self._load_lock:
            if self._coverage is not None:
                await self._load_geocoder(self._coverage)

    async def _load_geocoder(self, coverage: MultiPolygon) -> None:
        async with self._engine.connect() as connection:
            # Read first: an import that commits between the queries is loaded twice, not missed.
            import_version = await address_repository.get_import_version(connection)
            if (import_version, coverage) == (self._import_version, self._coverage):
                return
            addresses_by_street = await address_repository.fetch_addresses_by_street(connection)

        if import_version is None:
            self._geocoder = None
            logger.warning("addresses_missing", remedy="Run `creneau import-addresses FILE`.")
        else:
            self._geocoder = await asyncio.to_thread(Geocoder, addresses_by_street, coverage)
            logger.info("addresses_loaded", import_version=import_version)
        self._import_version, self._coverage = import_version, coverage
