"""Periodic jobs on a worker's event loop."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

logger = structlog.get_logger()

Job = Callable[[], Awaitable[None]]


class JobScheduler:
    def __init__(self) -> None:
        self._scheduler = AsyncIOScheduler(
            timezone=UTC,
            job_defaults={"coalesce": True, "max_instances": 1, "misfire_grace_time": None},
        )
        self._failing_jobs: set[str] = set()
        self._running_tasks: set[asyncio.Future[None]] = set()

    def add_job(self, name: str, job: Job, interval_seconds: float) -> None:
        """Run `job` at start-up, in the order added, and then every `interval_seconds`."""
        self._scheduler.add_job(
            self._run_job, "interval", (name, job), seconds=interval_seconds, name=name
        )

    @asynccontextmanager
    async def run_jobs(self) -> AsyncIterator[None]:
        # The first runs finish before the worker accepts requests, so it starts with its data.
        for scheduled_job in self._scheduler.get_jobs():
            await self._run_job(*scheduled_job.args)
        self._scheduler.start()
        try:
            yield
        finally:
            # APScheduler would cancel running jobs without waiting for them to release connections.
            self._scheduler.pause()
            await asyncio.sleep(0)
            await asyncio.gather(*self._running_tasks, return_exceptions=True)
            self._scheduler.shutdown()

    async def _run_job(self, name: str, job: Job) -> None:
        """Log the start and the end of a series of failures, not each one."""
        task = asyncio.ensure_future(job())
        self._running_tasks.add(task)
        try:
            await task
        except Exception as error:
            if name not in self._failing_jobs:
                self._failing_jobs.add(name)
                # A job handles no client input, so its error message is safe to log.
                logger.error("job_failed", job=name, reason=str(error), exc_info=error)
        else:
            if name in self._failing_jobs:
                self._failing_jobs.remove(name)
                logger.info("job_recovered", job=name)
        finally:
            self._running_tasks.remove(task)
