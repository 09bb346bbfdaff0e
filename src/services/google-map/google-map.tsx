import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '@/hooks/use-theme';

import type { MapCamera, MapViewProps } from '../types';
import { toNativeCamera } from './camera';
import { CoverageOverlay } from './coverage-overlay';
import { buildMapStyle } from './map-style';
import { DriverMarker, PinMarker } from './markers';
import { RouteLine } from './route-line';
import { SegmentLines } from './segment-lines';

/** Paris, shown until the first `camera` arrives. */
const INITIAL_CAMERA: Camera = {
  center: { latitude: 48.8566, longitude: 2.3522 },
  zoom: 11,
  heading: 0,
  pitch: 0,
};

/** Shows all of France. */
const MIN_ZOOM = 5;
/** Required with a minimum: iOS's native default is 0, not the documented 20. */
const MAX_ZOOM = 20;

/** Just under the interval between fixes, so that following the car looks continuous. Android only. */
const CAMERA_ANIMATION_MS = 900;

/** Rotation gestures are disabled, so the map's heading is that of the last camera. */
function useMapHeadingDegrees(camera: MapCamera | null): number {
  const [lastHeadingDegrees, setLastHeadingDegrees] = useState(0);
  if (!camera) return lastHeadingDegrees;
  const headingDegrees = camera.type === 'center' ? camera.headingDegrees : 0;
  if (headingDegrees !== lastHeadingDegrees) setLastHeadingDegrees(headingDegrees);
  return headingDegrees;
}

export function GoogleMap({
  camera,
  padding: { top, bottom },
  coverage,
  segments,
  pins,
  route,
  driver,
  onPinPress,
  onSegmentPress,
  onCameraGesture,
}: MapViewProps) {
  const { scheme, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const hasAppliedCameraRef = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const mapHeadingDegrees = useMapHeadingDegrees(camera);

  useEffect(() => {
    if (!isReady || !camera) return;
    const viewport = { width: size.width, height: size.height - top - bottom };
    const nativeCamera = toNativeCamera(camera, viewport);
    if (!nativeCamera) return;

    if (hasAppliedCameraRef.current && !isMotionReduced) {
      mapRef.current?.animateCamera(nativeCamera, { duration: CAMERA_ANIMATION_MS });
    } else {
      mapRef.current?.setCamera(nativeCamera);
    }
    hasAppliedCameraRef.current = true;
  }, [isReady, camera, size.width, size.height, top, bottom, isMotionReduced]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={buildMapStyle(colors.map)}
      userInterfaceStyle={scheme}
      initialCamera={INITIAL_CAMERA}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      // Android can crash if the padding is set before the map is ready.
      mapPadding={isReady ? { top, bottom, left: 0, right: 0 } : undefined}
      // `padding` already includes the safe area.
      paddingAdjustmentBehavior="never"
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsBuildings={false}
      showsCompass={false}
      showsIndoors={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onMapReady={() => setIsReady(true)}
      onRegionChangeStart={(_region, { isGesture }) => {
        if (isGesture) onCameraGesture?.();
      }}
    >
      {coverage && <CoverageOverlay coverage={coverage} />}
      <SegmentLines segments={segments} onPress={onSegmentPress} />
      {route && <RouteLine route={route} />}
      {pins.map((pin) => (
        // Android reads a marker's zIndex only when it is created, and zIndex follows the image.
        <PinMarker key={`${pin.id}:${pin.image}`} pin={pin} onPress={onPinPress} />
      ))}
      {driver && <DriverMarker driver={driver} mapHeadingDegrees={mapHeadingDegrees} />}
    </MapView>
  );
}
