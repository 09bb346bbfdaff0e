"""The feed's zones, segments and spots as every worker holds them in memory.

These are msgspec structs rather than Pydantic models because a city has tens of thousands of them:
they compare and encode in C, and the garbage collector does not traverse them. They encode to the
JSON that `schemas.feed` declares.
"""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from msgspec import Meta, Struct

from creneau.enums import NumberSide, RelativeSide, SpotStatus, SpotType, VehicleSize
from creneau.schemas.common import MAX_ID_LENGTH

# As in `schemas.common`, but for Python's `re`, whose `$` would admit a trailing newline.
_PRINTABLE_PATTERN = r"\A[^\x00-\x1f]*\Z"

# The constraints apply when an upstream snapshot is decoded.
RecordId = Annotated[str, Meta(min_length=1, max_length=MAX_ID_LENGTH, pattern=_PRINTABLE_PATTERN)]
Name = Annotated[str, Meta(max_length=200, pattern=_PRINTABLE_PATTERN)]
Latitude = Annotated[float, Meta(ge=-90, le=90)]
Longitude = Annotated[float, Meta(ge=-180, le=180)]
Probability = Annotated[float, Meta(ge=0, le=1)]
Timestamp = Annotated[datetime, Meta(tz=True)]
LatLng = tuple[Latitude, Longitude]


class Record(Struct, frozen=True, gc=False, rename="camel"):
    id: RecordId
    updated_at: Timestamp


class UpstreamZone(Record, frozen=True):
    name: Name
    polygon: Annotated[tuple[LatLng, ...], Meta(min_length=3)]


class ZoneRecord(UpstreamZone, frozen=True):
    # Derived from the spots at ingest.
    free_count: int = 0


class UpstreamSegment(Record, frozen=True):
    zone_id: str
    street_name: Name
    geometry: Annotated[tuple[LatLng, ...], Meta(min_length=2)]
    probability: Probability


class SegmentRecord(UpstreamSegment, frozen=True):
    # Derived from the spots at ingest.
    free_count: int = 0
    even_number_side: RelativeSide = RelativeSide.RIGHT


class SpotRecord(Record, frozen=True):
    segment_id: str
    lat: Latitude
    lng: Longitude
    side: NumberSide
    type: SpotType
    max_vehicle_size: VehicleSize
    status: SpotStatus
    probability: Probability


@dataclass(frozen=True)
class Snapshot:
    """Records by id."""

    zones: Mapping[str, ZoneRecord]
    segments: Mapping[str, SegmentRecord]
    spots: Mapping[str, SpotRecord]


EMPTY_SNAPSHOT = Snapshot({}, {}, {})
