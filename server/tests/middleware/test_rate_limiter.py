from creneau.middleware.rate_limiter import RateLimiter

ADDRESS = "192.0.2.1"


def build_limiter(*request_times):
    return RateLimiter(max_requests_per_minute=2, clock=iter(request_times).__next__)


def test_a_request_over_the_limit_waits_for_the_next_window():
    limiter = build_limiter(0, 10, 20)

    assert [limiter.count_request(ADDRESS) for _ in range(3)] == [None, None, 40]


def test_a_new_window_resets_the_count():
    limiter = build_limiter(0, 0, 0, 60)

    assert [limiter.count_request(ADDRESS) for _ in range(4)] == [None, None, 60, None]


def test_clients_are_counted_separately():
    limiter = build_limiter(0, 0, 0)
    limiter.count_request(ADDRESS)
    limiter.count_request(ADDRESS)

    assert limiter.count_request("192.0.2.2") is None


def test_the_address_is_not_kept():
    limiter = build_limiter(0)

    limiter.count_request(ADDRESS)

    assert ADDRESS not in repr(vars(limiter))
