import asyncio

import pytest
from structlog.testing import capture_logs

from creneau.jobs.scheduler import JobScheduler

pytestmark = pytest.mark.anyio

SHORT_INTERVAL_SECONDS = 0.01


async def test_jobs_run_once_in_order_before_the_block_starts():
    runs = asyncio.Queue()
    scheduler = JobScheduler()
    scheduler.add_job("b", lambda: runs.put("b"), 3600)
    scheduler.add_job("a", lambda: runs.put("a"), 3600)

    async with scheduler.run_jobs():
        assert [runs.get_nowait(), runs.get_nowait()] == ["b", "a"]


async def test_a_series_of_failures_is_logged_at_its_start_and_end():
    errors = [OSError(), OSError(), OSError()]
    has_succeeded = asyncio.Event()

    async def fail_three_times():
        if errors:
            raise errors.pop()
        has_succeeded.set()

    scheduler = JobScheduler()
    scheduler.add_job("job", fail_three_times, SHORT_INTERVAL_SECONDS)

    with capture_logs() as events:
        async with scheduler.run_jobs(), asyncio.timeout(60):
            await has_succeeded.wait()

    assert [event["event"] for event in events] == ["job_failed", "job_recovered"]


async def test_shutdown_lets_a_running_job_finish():
    started_runs, finished_runs = asyncio.Queue(), asyncio.Queue()

    async def run_in_steps():
        await started_runs.put(None)
        for _ in range(100):
            await asyncio.sleep(0)
        await finished_runs.put(None)

    scheduler = JobScheduler()
    scheduler.add_job("job", run_in_steps, SHORT_INTERVAL_SECONDS)

    async with scheduler.run_jobs(), asyncio.timeout(60):
        await started_runs.get()
        await started_runs.get()

    assert finished_runs.qsize() == 2
