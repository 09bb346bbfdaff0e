from collections.abc import Sequence

from creneau.enums import NumberSide, RelativeSide
from creneau.records import LatLng, SpotRecord
from creneau.services.geometry import CenterLine

# A spot this close to the centre line says nothing about its side.
_CENTER_LINE_TOLERANCE_METERS = 0.5


def find_even_number_side(geometry: Sequence[LatLng], spots: Sequence[SpotRecord]) -> RelativeSide:
    """Take the majority of the spots. Without one, even numbers are on the right, as in Paris."""
    offsets = CenterLine(geometry).measure_lateral_offsets([(spot.lat, spot.lng) for spot in spots])
    right_majority = sum(
        1 if (offset_meters > 0) == (spot.side is NumberSide.EVEN) else -1
        for spot, offset_meters in zip(spots, offsets, strict=True)
        if abs(offset_meters) > _CENTER_LINE_TOLERANCE_METERS
    )
    return RelativeSide.RIGHT if right_majority >= 0 else RelativeSide.LEFT
