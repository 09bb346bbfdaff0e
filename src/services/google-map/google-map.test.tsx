import { fireEvent, render, screen } from '@testing-library/react-native';
import { PixelRatio, Platform } from 'react-native';

import { PALETTES } from '@/constants/design';
import { usePreferencesStore } from '@/features/preferences/store';
import { buildCoordinates, buildPreferences, buildSquare, ORIGIN } from '@test/builders';
import { mapCommands, Polyline } from '@test/fakes/react-native-maps';

import { PIN_IMAGES } from '../map-images';
import type { MapCamera, MapPin, MapSegment, MapViewProps } from '../types';
import { GoogleMap } from './google-map';

jest.mock('react-native-maps', () => jest.requireActual('@test/fakes/react-native-maps'));

const DEFAULT_PROPS: MapViewProps = {
  camera: null,
  padding: { top: 100, bottom: 300 },
  coverage: null,
  segments: [],
  pins: [],
  route: null,
  driver: null,
};
const GEOMETRY = [buildCoordinates(0, 0), buildCoordinates(100, 0)];
const PIN: MapPin = { id: 'spot-1', position: ORIGIN, image: 'rank1', accessibilityLabel: 'Spot' };
const DRIVER = { ...ORIGIN, accuracyMeters: 5, headingDegrees: 30 };

function buildMapSegment(overrides: Partial<MapSegment> = {}): MapSegment {
  return {
    id: 'segment-0',
    geometry: GEOMETRY,
    color: 'green',
    width: 6,
    isHatched: false,
    ...overrides,
  };
}

function buildCamera(headingDegrees = 0): MapCamera {
  return { type: 'center', center: ORIGIN, zoom: 17, headingDegrees, pitchDegrees: 45 };
}

function renderMap(props: Partial<MapViewProps> = {}) {
  render(<GoogleMap {...DEFAULT_PROPS} {...props} />);
}

function updateMap(props: Partial<MapViewProps>) {
  screen.rerender(<GoogleMap {...DEFAULT_PROPS} {...props} />);
}

function emitMapEvent(eventName: string, ...eventArguments: unknown[]) {
  fireEvent(screen.getByTestId('native-map'), eventName, ...eventArguments);
}

function getProps(testId: string) {
  return screen.getByTestId(testId).props;
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

describe('segments', () => {
  /** As after a poll: every element and the callback are new objects. */
  function buildPollProps(amberIndexes: number[]) {
    const segments = Array.from({ length: 170 }, (_, index) =>
      buildMapSegment({
        id: `segment-${index}`,
        color: amberIndexes.includes(index) ? 'amber' : 'green',
      }),
    );
    return { segments, onSegmentPress: jest.fn() };
  }

  it('re-render after a poll only where their style changed', () => {
    renderMap(buildPollProps([]));
    Polyline.mockClear();

    updateMap(buildPollProps([3, 90]));

    expect(Polyline.mock.calls.map(([props]) => props.strokeColor)).toEqual(['amber', 'amber']);
  });

  it('do not re-render when the driver moves', () => {
    renderMap(buildPollProps([]));
    Polyline.mockClear();

    updateMap({ ...buildPollProps([]), driver: DRIVER });

    expect(Polyline).not.toHaveBeenCalled();
  });

  it('report a press to the latest callback', () => {
    renderMap({ segments: [buildMapSegment()], onSegmentPress: jest.fn() });
    const onSegmentPress = jest.fn();
    updateMap({ segments: [buildMapSegment()], onSegmentPress });

    fireEvent.press(screen.getByTestId('polyline'));

    expect(onSegmentPress).toHaveBeenCalledWith('segment-0');
  });

  it('remount to lose their dashes', () => {
    renderMap({ segments: [buildMapSegment({ isHatched: true })] });
    const hatchedLine = screen.getByTestId('polyline');

    updateMap({ segments: [buildMapSegment({ isHatched: false })] });

    expect(hatchedLine).not.toBeOnTheScreen();
    expect(getProps('polyline').lineDashPattern).toBeUndefined();
  });

  it.each([
    ['ios', 8],
    ['android', 5 * PixelRatio.get()],
  ] as const)("are dashed in %s's own unit, with butt caps", (platform, expectedLength) => {
    jest.replaceProperty(Platform, 'OS', platform);

    renderMap({ segments: [buildMapSegment({ isHatched: true })] });

    expect(getProps('polyline')).toMatchObject({
      lineDashPattern: [expectedLength, expectedLength],
      lineCap: 'butt',
    });
  });
});

describe('the camera', () => {
  it('and the padding are withheld until the map is ready', () => {
    renderMap({ camera: buildCamera() });

    expect(getProps('native-map').mapPadding).toBeUndefined();
    expect(mapCommands.setCamera).not.toHaveBeenCalled();
  });

  it('is first applied without an animation, inside the padding', () => {
    renderMap({ camera: buildCamera(90) });

    emitMapEvent('mapReady');

    expect(getProps('native-map').mapPadding).toMatchObject({ top: 100, bottom: 300 });
    expect(mapCommands.setCamera).toHaveBeenCalledWith({
      center: { latitude: ORIGIN.lat, longitude: ORIGIN.lng },
      zoom: 17,
      heading: 90,
      pitch: 45,
    });
  });

  it('animates to a later value', () => {
    renderMap({ camera: buildCamera(0) });
    emitMapEvent('mapReady');

    updateMap({ camera: buildCamera(180) });

    expect(mapCommands.animateCamera.mock.calls).toMatchObject([[{ heading: 180 }, {}]]);
  });

  it('does not move for an equal padding object', () => {
    const camera = buildCamera();
    renderMap({ camera });
    emitMapEvent('mapReady');

    updateMap({ camera, padding: { ...DEFAULT_PROPS.padding } });

    expect(mapCommands.animateCamera).not.toHaveBeenCalled();
  });

  it('fits bounds once the map has a size', () => {
    renderMap({ camera: { type: 'bounds', positions: [ORIGIN] } });
    emitMapEvent('mapReady');

    emitMapEvent('layout', { nativeEvent: { layout: { width: 390, height: 844 } } });

    expect(mapCommands.setCamera.mock.calls).toMatchObject([[{ zoom: 18 }]]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with isGesture: %s calls onCameraGesture %i times', (isGesture, expectedCallCount) => {
    const onCameraGesture = jest.fn();
    renderMap({ onCameraGesture });

    emitMapEvent('regionChangeStart', {}, { isGesture });

    expect(onCameraGesture).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('markers', () => {
  it.each([
    ['ios', 'icon'],
    ['android', 'image'],
  ] as const)('take their image on %s through the %s prop', (platform, propName) => {
    jest.replaceProperty(Platform, 'OS', platform);

    renderMap({ pins: [PIN] });

    expect(getProps('marker')[propName]).toBe(PIN_IMAGES.rank1.source);
  });

  it("report a press with the pin's id", () => {
    const onPinPress = jest.fn();
    renderMap({ pins: [PIN], onPinPress });

    fireEvent.press(screen.getByLabelText('Spot'));

    expect(onPinPress).toHaveBeenCalledWith('spot-1');
  });

  it("rotate the driver's arrow relative to the map's heading", () => {
    renderMap({ driver: DRIVER, camera: buildCamera(90) });

    expect(getProps('marker').rotation).toBe(300);
  });

  it('keep that rotation when the camera is released', () => {
    renderMap({ driver: DRIVER, camera: buildCamera(90) });

    updateMap({ driver: DRIVER, camera: null });

    expect(getProps('marker').rotation).toBe(300);
  });

  it('show the uncertainty of an approximate position', () => {
    renderMap({ driver: { ...DRIVER, accuracyMeters: 1500 } });

    expect(getProps('circle').radius).toBe(1500);
  });
});

it('dims everything but the coverage', () => {
  const ring = buildSquare(500);

  renderMap({ coverage: [[ring]] });

  expect(getProps('polygon').holes).toEqual([
    ring.map(([latitude, longitude]) => ({ latitude, longitude })),
  ]);
});

it("styles Google's map from the current palette, without business labels", () => {
  usePreferencesStore.setState({ preferences: buildPreferences({ appearance: 'dark' }) });

  renderMap();

  expect(getProps('native-map')).toMatchObject({
    provider: 'google',
    customMapStyle: expect.arrayContaining([
      { elementType: 'geometry', stylers: [{ color: PALETTES.dark.map.land }] },
      { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
    ]),
  });
});

it('gives iOS a maximum zoom above the minimum', () => {
  renderMap();

  const { minZoomLevel, maxZoomLevel } = getProps('native-map');
  expect(maxZoomLevel).toBeGreaterThan(minZoomLevel);
});
