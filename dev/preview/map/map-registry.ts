import type { MapController } from './map-controller';

/** In mounting order. A screen stays mounted, though hidden, under the screen pushed over it. */
export const mountedMaps = new Set<MapController>();

export function listVisibleMaps(): MapController[] {
  return [...mountedMaps].filter((map) => map.isVisible());
}

export function getTopmostMap(): MapController | undefined {
  return listVisibleMaps().at(-1);
}
