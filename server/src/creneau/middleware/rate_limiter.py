import math
import time
from collections import Counter
from collections.abc import Callable

_WINDOW_SECONDS = 60


class RateLimiter:
    """Counts requests per client in fixed one-minute windows, in this worker's memory."""

    def __init__(
        self, max_requests_per_minute: int, clock: Callable[[], float] = time.monotonic
    ) -> None:
        self._max_request_count = max_requests_per_minute
        self._clock = clock
        self._window_end = -math.inf
        self._request_counts: Counter[int] = Counter()

    def count_request(self, client_address: str) -> int | None:
        """Return None if the request is within the limit, otherwise the seconds to wait."""
        now = self._clock()
        if now >= self._window_end:
            self._request_counts.clear()
            self._window_end = now + _WINDOW_SECONDS
        # The address itself is not kept. Python salts string hashes anew in each process.
        client_key = hash(client_address)
        self._request_counts[client_key] += 1
        if self._request_counts[client_key] <= self._max_request_count:
            return None
        return math.ceil(self._window_end - now)
