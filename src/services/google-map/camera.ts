import type { Camera } from 'react-native-maps';

import type { LatLng } from '@/lib/geometry';

import { PIN_LAYOUT } from '../map-image-layouts';
import type { MapCamera } from '../types';
import { toNativeLatLng } from './coordinates';

/** The part of the map that no overlay covers, in points. */
export interface Viewport {
  width: number;
  height: number;
}

/** The width of the world in points at zoom 0. */
const TILE_SIZE = 256;

/** About two blocks across; a single position would otherwise fit at any zoom. */
const MAX_BOUNDS_ZOOM = 18;

/** In points on each side, so that a pin on the edge of the bounds is fully visible. */
const PIN_MARGIN = PIN_LAYOUT.height;
const TIGHT_MARGIN = 12;

/** The margin never takes more than this fraction of a viewport that overlays have made small. */
const MAX_MARGIN_RATIO = 0.5;

/** Returns the Web Mercator ordinate as a fraction of the world's height. */
function projectLatitude(lat: number): number {
  return Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
}

function getFittingZoom(worldFraction: number, viewportLength: number, margin: number): number {
  const totalMargin = Math.min(2 * margin, viewportLength * MAX_MARGIN_RATIO);
  return Math.log2((viewportLength - totalMargin) / (TILE_SIZE * worldFraction));
}

/** `fitToCoordinates` is not used: it has no zoom limit, and on Android it alters the padding. */
function fitBounds(positions: LatLng[], viewport: Viewport, margin: number): Camera | null {
  if (positions.length === 0 || viewport.width <= 0 || viewport.height <= 0) return null;

  const latitudes = positions.map(({ lat }) => lat);
  const longitudes = positions.map(({ lng }) => lng);
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  const [west, east] = [Math.min(...longitudes), Math.max(...longitudes)];
  return {
    center: { latitude: (south + north) / 2, longitude: (west + east) / 2 },
    zoom: Math.min(
      MAX_BOUNDS_ZOOM,
      getFittingZoom((east - west) / 360, viewport.width, margin),
      getFittingZoom(projectLatitude(north) - projectLatitude(south), viewport.height, margin),
    ),
    heading: 0,
    pitch: 0,
  };
}

/** Returns null for bounds that are empty or have no viewport to fit in. */
export function toNativeCamera(camera: MapCamera, viewport: Viewport): Camera | null {
  if (camera.type === 'bounds') {
    return fitBounds(camera.positions, viewport, camera.isTight ? TIGHT_MARGIN : PIN_MARGIN);
  }
  return {
    center: toNativeLatLng(camera.center),
    zoom: camera.zoom,
    heading: camera.headingDegrees,
    pitch: camera.pitchDegrees,
  };
}
