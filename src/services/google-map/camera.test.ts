import { buildPosition, ORIGIN } from '@test/builders';

import { toNativeCamera } from './camera';

const VIEWPORT = { width: 390, height: 420 };
const EARTH_CIRCUMFERENCE_METERS = 40_030_000;

function toPoints(meters: number, zoom: number): number {
  const parallelLengthMeters = EARTH_CIRCUMFERENCE_METERS * Math.cos((ORIGIN.lat * Math.PI) / 180);
  return (meters / parallelLengthMeters) * 256 * 2 ** zoom;
}

it.each([
  ['width', buildPosition(100, 1000), 390 - 120],
  ['height', buildPosition(1000, 100), 420 - 120],
])("fits 1,000 m to the viewport's %s, less a margin for pins", (_axis, corner, expectedPoints) => {
  const camera = toNativeCamera({ type: 'bounds', positions: [ORIGIN, corner] }, VIEWPORT);

  expect(toPoints(1000, camera.zoom)).toBeCloseTo(expectedPoints, 0);
});

it('leaves no room for pins around tight bounds', () => {
  const positions = [ORIGIN, buildPosition(100, 1000)];

  const camera = toNativeCamera({ type: 'bounds', positions, isTight: true }, VIEWPORT);

  expect(toPoints(1000, camera.zoom)).toBeCloseTo(390 - 24, 0);
});

it('centres a single position at zoom 18, north-up and flat', () => {
  const camera = toNativeCamera({ type: 'bounds', positions: [ORIGIN] }, VIEWPORT);

  expect(camera).toEqual({
    center: { latitude: ORIGIN.lat, longitude: ORIGIN.lng },
    zoom: 18,
    heading: 0,
    pitch: 0,
  });
});

it('shrinks the margin in a viewport that is smaller than it', () => {
  const positions = [ORIGIN, buildPosition(1000, 0)];

  const camera = toNativeCamera({ type: 'bounds', positions }, { width: 320, height: 100 });

  expect(toPoints(1000, camera.zoom)).toBeCloseTo(50, 0);
});

it('returns null for empty bounds', () => {
  expect(toNativeCamera({ type: 'bounds', positions: [] }, VIEWPORT)).toBeNull();
});

it('returns null when overlays cover the whole map', () => {
  const viewport = { width: 320, height: -10 };

  expect(toNativeCamera({ type: 'bounds', positions: [ORIGIN] }, viewport)).toBeNull();
});
