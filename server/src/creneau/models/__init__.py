"""Importing this package registers every table in Base.metadata."""

from creneau.models import address, analytics, feed
from creneau.models.base import Base

__all__ = ["Base", "address", "analytics", "feed"]
