import { DRIVER_LAYOUT, PIN_LAYOUT, type MapImageLayout } from './map-image-layouts';
import type { MapPinImage } from './types';

export interface MapImage extends MapImageLayout {
  /** A Metro asset with 1x, 2x and 3x files, rendered by `dev/artwork/render.ts`. */
  source: number;
}

export const PIN_IMAGES: Record<MapPinImage, MapImage> = {
  rank1: { ...PIN_LAYOUT, source: require('@assets/map/pin-rank-1.png') },
  rank2: { ...PIN_LAYOUT, source: require('@assets/map/pin-rank-2.png') },
  rank3: { ...PIN_LAYOUT, source: require('@assets/map/pin-rank-3.png') },
  spot: { ...PIN_LAYOUT, source: require('@assets/map/pin-spot.png') },
  destination: { ...PIN_LAYOUT, source: require('@assets/map/pin-destination.png') },
};

/** `arrow` points up at a rotation of 0. */
export const DRIVER_IMAGES: Record<'dot' | 'arrow', MapImage> = {
  dot: { ...DRIVER_LAYOUT, source: require('@assets/map/driver-dot.png') },
  arrow: { ...DRIVER_LAYOUT, source: require('@assets/map/driver-arrow.png') },
};
