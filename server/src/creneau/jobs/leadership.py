"""Elects the one worker, among all replicas, that fetches the upstream feed."""

import structlog
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from creneau.repositories.health import ping_connection
from creneau.repositories.locks import try_fetch_lock

logger = structlog.get_logger()


class Leadership:
    def __init__(self, engine: AsyncEngine, idle_timeout_seconds: float) -> None:
        self._engine = engine
        self._idle_timeout_seconds = idle_timeout_seconds
        self._connection: AsyncConnection | None = None

    async def acquire_connection(self) -> AsyncConnection | None:
        """Return the connection that holds the lock, or None if another worker holds it.

        Write through this connection: a worker that has lost the lock then cannot commit.
        """
        if self._connection is not None and not await ping_connection(self._connection):
            logger.warning("leadership_lost")
            await self.release_lock()
        if self._connection is None:
            await self._try_lock()
        return self._connection

    async def release_lock(self) -> None:
        connection, self._connection = self._connection, None
        if connection is not None:
            # Ends the session. Returned to the pool, the connection would keep the lock.
            await connection.invalidate()
            await connection.close()

    async def _try_lock(self) -> None:
        self._connection = connection = await self._engine.connect()
        try:
            async with connection.begin():
                is_leader = await try_fetch_lock(connection, self._idle_timeout_seconds)
        except BaseException:
            await self.release_lock()
            raise
        if is_leader:
            logger.info("leadership_acquired")
        else:
            self._connection = None
            await connection.close()
