"""Assembles the application: routes, middleware, and the resources that live as long as it does."""

import gc
import sys
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel

from creneau.config import ServerSettings, load_settings
from creneau.database import create_server_engine
from creneau.errors import declare_errors, register_error_handlers
from creneau.jobs.fetch_feed import open_feed_fetcher
from creneau.jobs.scheduler import JobScheduler
from creneau.logs import configure_logging
from creneau.middleware.limits import LimitsMiddleware
from creneau.middleware.no_store import NoStoreMiddleware
from creneau.routers import analytics, feed, geocoding, health, routing, spots
from creneau.services.feed.store import FeedStore
from creneau.services.geocoding.store import GeocoderStore
from creneau.services.routing.service import RoutingService

# How soon a worker serves another worker's ingest. A check with no news is one small query.
FEED_REFRESH_INTERVAL_SECONDS = 0.2
# How soon a worker starts to load a new address import. This check is one small query too.
ADDRESS_REFRESH_INTERVAL_SECONDS = 2
# While an ingest runs in a thread, a request waits this long each time it needs the GIL back.
# Python's default is 5 ms.
_THREAD_SWITCH_INTERVAL_SECONDS = 0.001


@asynccontextmanager
async def open_resources(app: FastAPI) -> AsyncIterator[None]:
    settings: ServerSettings = app.state.settings
    app.state.routing_service = RoutingService(settings.graph_directory)
    scheduler = JobScheduler()
    async with AsyncExitStack() as stack:
        engine = app.state.engine = create_server_engine(settings.database_url)
        stack.push_async_callback(engine.dispose)

        feed_store = app.state.feed_store = FeedStore(engine)
        scheduler.add_job("refresh_feed", feed_store.refresh_feed, FEED_REFRESH_INTERVAL_SECONDS)

        geocoder_store = app.state.geocoder_store = GeocoderStore(engine)
        feed_store.add_inventory_listener(geocoder_store.apply_inventory)
        scheduler.add_job(
            "refresh_addresses", geocoder_store.refresh_addresses, ADDRESS_REFRESH_INTERVAL_SECONDS
        )

        feed_fetcher = app.state.feed_fetcher = await stack.enter_async_context(
            open_feed_fetcher(settings, engine, feed_store)
        )
        scheduler.add_job("fetch_feed", feed_fetcher.fetch_feed, settings.fetch_interval_seconds)

        await stack.enter_async_context(scheduler.run_jobs())
        yield


def create_api() -> FastAPI:
    """Create the routes alone, which is enough to generate the OpenAPI document."""
    app = FastAPI(
        title="Créneau API",
        version=version("creneau"),
        lifespan=open_resources,
        responses=declare_errors(400, 413, 414, 422, 429, 500),
        generate_unique_id_function=lambda route: to_camel(route.name),
        # Spans record the query string, and log records the rejected input.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        # The interactive pages load their scripts from a third party.
        docs=None,
    )
    register_error_handlers(app)
    app.include_router(feed.router)
    app.include_router(geocoding.router)
    app.include_router(routing.router)
    app.include_router(spots.router)
    app.include_router(analytics.router)
    app.include_router(health.router)
    return app


def create_app(settings: ServerSettings) -> FastAPI:
    app = create_api()
    app.state.settings = settings
    # The last middleware added is the outermost.
    app.add_middleware(LimitsMiddleware, settings=settings)
    app.add_middleware(NoStoreMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware, allow_origins=settings.cors_origins, allow_methods=["GET", "POST"]
        )
    return app


def create_worker_app() -> FastAPI:
    """The factory that uvicorn calls in each worker process."""
    settings = load_settings(ServerSettings)
    configure_logging(settings.log_level)
    sys.setswitchinterval(_THREAD_SWITCH_INTERVAL_SECONDS)
    # Imported modules are permanent. Traversing them would add 80 ms to every full collection.
    gc.freeze()
    return create_app(settings)
