import asyncio


async def yield_to_requests() -> None:
    """Let a request that arrived during the last OSRM call be answered before the next one.

    That takes two iterations of the event loop: one reads the socket, and one runs the handler.
    """
    await asyncio.sleep(0)
    await asyncio.sleep(0)
