import { Asset } from 'expo-asset';
import { Marker, type MarkerOptions } from 'maplibre-gl';

import { MARKER_Z_INDEX } from '@/services/google-map/z-index';
import { DRIVER_IMAGES, PIN_IMAGES, type MapImage } from '@/services/map-images';
import type { MapPin } from '@/services/types';

function createImageMarker(image: MapImage, element: HTMLElement, options?: MarkerOptions): Marker {
  const { source, width, height, anchor } = image;
  // On the web Metro resolves an asset to its 1x file, and serves the sharper ones beside it.
  const uri = Asset.fromModule(source).uri.replace('.png', '@3x.png');
  Object.assign(element.style, {
    width: `${width}px`,
    height: `${height}px`,
    padding: '0',
    border: 'none',
    background: `url("${uri}") center / contain no-repeat`,
  });
  const offset: [number, number] = [(0.5 - anchor.x) * width, (0.5 - anchor.y) * height];
  return new Marker({ element, offset, ...options });
}

export function createPinMarker(pin: MapPin, onPress: () => void): Marker {
  const button = document.createElement('button');
  button.ariaLabel = pin.accessibilityLabel;
  button.style.zIndex = String(MARKER_Z_INDEX[pin.image]);
  button.addEventListener('click', (event) => {
    // The segment under the pin must not be pressed too.
    event.stopPropagation();
    onPress();
  });
  return createImageMarker(PIN_IMAGES[pin.image], button).setLngLat(pin.position);
}

export function createDriverMarker(shape: keyof typeof DRIVER_IMAGES): Marker {
  const element = document.createElement('div');
  element.ariaHidden = 'true';
  element.style.pointerEvents = 'none';
  element.style.zIndex = String(MARKER_Z_INDEX.driver);
  const alignment = { rotationAlignment: 'map', pitchAlignment: 'map' } as const;
  return createImageMarker(DRIVER_IMAGES[shape], element, alignment);
}
