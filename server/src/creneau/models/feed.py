from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from creneau.enums import NumberSide, RelativeSide, SpotStatus, SpotType, VehicleSize
from creneau.models.base import Base


class Ingest(Base):
    """A recent ingest since the inventory last changed. Its cursor can be answered with a delta."""

    __tablename__ = "ingests"

    cursor: Mapped[datetime] = mapped_column(primary_key=True)


class FeedRow(Base):
    __abstract__ = True

    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    updated_at: Mapped[datetime]
    # The ingest that last wrote the row. Workers load the rows that are newer than their own state.
    cursor: Mapped[datetime] = mapped_column(index=True)


class Zone(FeedRow):
    __tablename__ = "zones"

    name: Mapped[str]
    polygon: Mapped[list[list[float]]] = mapped_column(JSONB)
    free_count: Mapped[int]


class Segment(FeedRow):
    __tablename__ = "segments"

    zone_id: Mapped[str] = mapped_column(ForeignKey("zones.id"), index=True)
    street_name: Mapped[str]
    geometry: Mapped[list[list[float]]] = mapped_column(JSONB)
    even_number_side: Mapped[RelativeSide]
    free_count: Mapped[int]
    probability: Mapped[float]


class Spot(FeedRow):
    __tablename__ = "spots"

    segment_id: Mapped[str] = mapped_column(ForeignKey("segments.id"), index=True)
    lat: Mapped[float]
    lng: Mapped[float]
    side: Mapped[NumberSide]
    type: Mapped[SpotType]
    max_vehicle_size: Mapped[VehicleSize]
    status: Mapped[SpotStatus]
    probability: Mapped[float]
