import { movePosition, toLatLng, type Coverage, type LatLng } from '@/lib/geometry';
import type { MapCamera } from '@/services/types';

/** From the anchor to a corner of the smallest frame, which still shows the streets around it. */
const MIN_FRAME_RADIUS_METERS = 120;
const SPOT_ZOOM = 17.5;

function getFrameCorners(anchor: LatLng): LatLng[] {
  return [45, 225].map((bearingDegrees) =>
    movePosition(anchor, MIN_FRAME_RADIUS_METERS, bearingDegrees),
  );
}

interface CameraSubjects {
  selectedSpot: LatLng | undefined;
  /** Null when there is none inside coverage. */
  anchor: LatLng | null;
  suggestedSpots: LatLng[];
  coverage: Coverage | undefined;
}

export function getMapCamera({
  selectedSpot,
  anchor,
  suggestedSpots,
  coverage,
}: CameraSubjects): MapCamera | null {
  const pickPosition = ({ lat, lng }: LatLng) => ({ lat, lng });

  if (selectedSpot) {
    const center = pickPosition(selectedSpot);
    return { type: 'center', center, zoom: SPOT_ZOOM, headingDegrees: 0, pitchDegrees: 0 };
  }
  if (anchor) {
    const positions = [...getFrameCorners(anchor), ...suggestedSpots.map(pickPosition)];
    return { type: 'bounds', positions };
  }
  if (!coverage) return null;
  const positions = coverage.flatMap(([outerRing = []]) => outerRing.map(toLatLng));
  return { type: 'bounds', positions, isTight: true };
}
