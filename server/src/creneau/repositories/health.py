from sqlalchemy import exc, select
from sqlalchemy.ext.asyncio import AsyncEngine


async def ping_database(engine: AsyncEngine) -> bool:
    try:
        async with engine.connect() as connection:
            await connection.execute(select(1))
    except (exc.OperationalError, exc.TimeoutError):
        return False
    return True
