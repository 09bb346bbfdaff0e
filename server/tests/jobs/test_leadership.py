import pytest
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from creneau.database import create_server_engine
from creneau.jobs.leadership import Leadership
from tests.support.database import count_advisory_locks, refuse_connections
from tests.support.process import wait_until

pytestmark = pytest.mark.anyio


@pytest.fixture
async def create_candidate(database_url):
    engine = create_server_engine(database_url)
    candidates = []

    def create(idle_timeout_seconds=3600):
        candidates.append(Leadership(engine, idle_timeout_seconds))
        return candidates[-1]

    yield create
    for candidate in candidates:
        await candidate.release_lock()
    await engine.dispose()


async def test_only_the_first_candidate_leads(create_candidate):
    first, second = create_candidate(), create_candidate()

    connections = [await candidate.acquire_connection() for candidate in (first, second, first)]

    assert [connection is not None for connection in connections] == [True, False, True]


async def test_another_candidate_takes_over_after_a_release(create_candidate, database_url):
    first, second = create_candidate(), create_candidate()
    await first.acquire_connection()

    await first.release_lock()
    wait_until(lambda: count_advisory_locks(database_url) == 0)

    assert await second.acquire_connection() is not None


async def test_a_silent_leader_loses_the_lock(create_candidate, database_url):
    first, second = create_candidate(idle_timeout_seconds=1), create_candidate()
    await first.acquire_connection()

    wait_until(lambda: count_advisory_locks(database_url) == 0)

    assert await second.acquire_connection() is not None
    assert await first.acquire_connection() is None


async def test_a_leader_that_failed_in_mid_query_does_not_assume_the_lock(
    create_candidate, database_url
):
    first, second = create_candidate(), create_candidate()
    connection = await first.acquire_connection()
    with refuse_connections(database_url), pytest.raises(OperationalError):
        async with connection.begin():
            await connection.execute(select(1))

    await second.acquire_connection()

    assert await first.acquire_connection() is None
