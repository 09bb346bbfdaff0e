import { bearing } from '@turf/bearing';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import { polygon } from '@turf/helpers';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';

export interface LatLng {
  lat: number;
  lng: number;
}

/** `[lat, lng]`, the API's order. GeoJSON and Turf use the reverse. */
export type Coordinates = [lat: number, lng: number];

/** The outer ring, then the holes. */
export type PolygonRings = Coordinates[][];

export type Coverage = PolygonRings[];

export function toLatLng([lat, lng]: Coordinates): LatLng {
  return { lat, lng };
}

export function toGeoJsonPosition({ lat, lng }: LatLng): [lng: number, lat: number] {
  return [lng, lat];
}

export function toGeoJsonLine(line: Coordinates[]): [lng: number, lat: number][] {
  return line.map(([lat, lng]) => [lng, lat]);
}

export function getDistanceMeters(from: LatLng, to: LatLng): number {
  return distance(toGeoJsonPosition(from), toGeoJsonPosition(to), { units: 'meters' });
}

/** Returns a bearing in [0, 360), clockwise from north. */
export function getBearingDegrees(from: LatLng, to: LatLng): number {
  return (bearing(toGeoJsonPosition(from), toGeoJsonPosition(to)) + 360) % 360;
}

export function movePosition(position: LatLng, meters: number, bearingDegrees: number): LatLng {
  const point = destination(toGeoJsonPosition(position), meters, bearingDegrees, {
    units: 'meters',
  });
  const [lng, lat] = point.geometry.coordinates as [number, number];
  return { lat, lng };
}

/** Returns the smaller angle between two bearings, in [0, 180]. */
export function getAngleDifferenceDegrees(firstDegrees: number, secondDegrees: number): number {
  const difference = Math.abs(firstDegrees - secondDegrees) % 360;
  return Math.min(difference, 360 - difference);
}

/** Turf requires closed rings; a zone's polygon does not have to repeat its first vertex. */
function toGeoJsonPolygon(rings: PolygonRings) {
  return polygon(rings.map((ring) => toGeoJsonLine([...ring, ...ring.slice(0, 1)])));
}

export function isInsideCoverage(position: LatLng, coverage: Coverage): boolean {
  const point = toGeoJsonPosition(position);
  return coverage.some((rings) => booleanPointInPolygon(point, toGeoJsonPolygon(rings)));
}

/** Returns 0 for a position inside the polygon. */
export function getPolygonDistanceMeters(position: LatLng, rings: PolygonRings): number {
  const signedDistanceMeters = pointToPolygonDistance(
    toGeoJsonPosition(position),
    toGeoJsonPolygon(rings),
    { units: 'meters' },
  );
  return Math.max(0, signedDistanceMeters);
}

/** Coverage ends on street centre lines, so a car on a boundary street can be just outside it. */
const COVERAGE_MARGIN_METERS = 50;

export function isNearCoverage(position: LatLng, coverage: Coverage): boolean {
  return coverage.some(
    (rings) => getPolygonDistanceMeters(position, rings) <= COVERAGE_MARGIN_METERS,
  );
}
