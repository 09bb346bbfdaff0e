"""Downloads the upstream snapshot, within a deadline and a size limit."""

import asyncio

import httpx

from creneau.config import ServerSettings


class UpstreamError(Exception):
    """Upstream gave no usable snapshot. The message is safe to log."""


def create_upstream_client(settings: ServerSettings) -> httpx.AsyncClient:
    headers = {"accept": "application/json", "accept-encoding": "gzip"}
    if settings.feed_token:
        headers["authorization"] = f"Bearer {settings.feed_token.get_secret_value()}"
    # httpx's own timeout applies to each read, so `download_snapshot` sets one overall deadline.
    return httpx.AsyncClient(headers=headers, timeout=None, follow_redirects=True)


async def download_snapshot(client: httpx.AsyncClient, settings: ServerSettings) -> bytearray:
    body = bytearray()
    try:
        async with (
            asyncio.timeout(settings.fetch_timeout_seconds),
            client.stream("GET", str(settings.feed_url)) as response,
        ):
            if response.status_code != httpx.codes.OK:
                raise UpstreamError(f"FEED_URL answered with status {response.status_code}")
            async for chunk in response.aiter_bytes():
                body += chunk
                if len(body) > settings.max_snapshot_bytes:
                    raise UpstreamError(
                        f"the snapshot exceeds MAX_SNAPSHOT_BYTES ({settings.max_snapshot_bytes})"
                    )
    except TimeoutError:
        raise UpstreamError(
            f"no complete response within FETCH_TIMEOUT_SECONDS ({settings.fetch_timeout_seconds})"
        ) from None
    except httpx.HTTPError as error:
        raise UpstreamError(f"the request to FEED_URL failed: {type(error).__name__}") from None
    return body
