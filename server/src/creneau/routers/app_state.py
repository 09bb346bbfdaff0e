"""Typed access to what `main` opens at start-up.

Routes call these functions directly: resolving a `Depends` costs as much as serving a cached poll.
"""

from typing import cast

from fastapi import Request
from sqlalchemy.ext.asyncio import AsyncEngine

from creneau.services.feed.store import FeedStore
from creneau.services.geocoding.store import GeocoderStore
from creneau.services.routing.service import RoutingService


def get_engine(request: Request) -> AsyncEngine:
    return cast(AsyncEngine, request.app.state.engine)


def get_feed_store(request: Request) -> FeedStore:
    return cast(FeedStore, request.app.state.feed_store)


def get_routing_service(request: Request) -> RoutingService:
    return cast(RoutingService, request.app.state.routing_service)


def get_geocoder_store(request: Request) -> GeocoderStore:
    return cast(GeocoderStore, request.app.state.geocoder_store)
