import { along } from '@turf/along';
import { lineString } from '@turf/helpers';

import {
  getDistanceMeters,
  toGeoJsonLine,
  toLatLng,
  type Coordinates,
  type LatLng,
} from '@/lib/geometry';

/** Returns each vertex's distance along `polyline`; the last is its length. */
export function getVertexOffsetsMeters(polyline: Coordinates[]): number[] {
  let offsetMeters = 0;
  return polyline.map((vertex, index) => {
    offsetMeters += getDistanceMeters(toLatLng(polyline[index - 1] ?? vertex), toLatLng(vertex));
    return offsetMeters;
  });
}

export function getPositionAlong(polyline: Coordinates[], offsetMeters: number): LatLng {
  const line = lineString(toGeoJsonLine(polyline));
  const point = along(line, Math.max(0, offsetMeters), { units: 'meters' });
  const [lng, lat] = point.geometry.coordinates as [number, number];
  return { lat, lng };
}
