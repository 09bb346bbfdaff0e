from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncConnection

# Arbitrary. Advisory locks are scoped to the database.
_FETCH_LOCK_KEY = 75017


async def try_fetch_lock(connection: AsyncConnection, idle_timeout_seconds: float) -> bool:
    """Try to take the lock, which lasts until the session ends or idles for this long."""
    if not await connection.scalar(select(func.pg_try_advisory_lock(_FETCH_LOCK_KEY))):
        return False
    # A holder that is frozen or cut off never closes its session, so PostgreSQL has to.
    timeout = f"{round(idle_timeout_seconds * 1000)}ms"
    for setting in ("idle_session_timeout", "idle_in_transaction_session_timeout"):
        await connection.execute(select(func.set_config(setting, timeout, False)))
    return True
