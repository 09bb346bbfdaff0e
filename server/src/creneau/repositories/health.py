from sqlalchemy import select
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection


async def ping_connection(connection: AsyncConnection) -> bool:
    """Return whether the connection's session is still open."""
    # Using an invalidated connection would silently open a new session.
    if connection.invalidated:
        return False
    try:
        async with connection.begin():
            await connection.execute(select(1))
    except DBAPIError:
        return False
    return True
