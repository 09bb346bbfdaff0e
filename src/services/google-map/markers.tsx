import { Platform } from 'react-native';
import { Circle, Marker } from 'react-native-maps';

import { useTheme } from '@/hooks/use-theme';

import { DRIVER_IMAGES, PIN_IMAGES, type MapImage } from '../map-images';
import type { MapPin, MapViewProps } from '../types';
import { toNativeLatLng } from './coordinates';
import { MARKER_Z_INDEX, SHAPE_Z_INDEX } from './z-index';

/** A smaller circle would be hidden under the driver's image at street zoom. */
const MIN_ACCURACY_CIRCLE_METERS = 25;

/** Android supports only `image`. On iOS `image` is snapshotted from a view, and `icon` is not. */
function getImageProps({ source, anchor }: MapImage) {
  const sourceProp = Platform.OS === 'ios' ? { icon: source } : { image: source };
  return { ...sourceProp, anchor, tracksViewChanges: false };
}

interface PinMarkerProps {
  pin: MapPin;
  onPress?: (pinId: string) => void;
}

export function PinMarker({ pin, onPress }: PinMarkerProps) {
  return (
    <Marker
      coordinate={toNativeLatLng(pin.position)}
      {...getImageProps(PIN_IMAGES[pin.image])}
      zIndex={MARKER_Z_INDEX[pin.image]}
      accessibilityLabel={pin.accessibilityLabel}
      onPress={() => onPress?.(pin.id)}
    />
  );
}

interface DriverMarkerProps {
  driver: NonNullable<MapViewProps['driver']>;
  mapHeadingDegrees: number;
}

export function DriverMarker({ driver, mapHeadingDegrees }: DriverMarkerProps) {
  const { colors } = useTheme();
  const { accuracyMeters, headingDegrees } = driver;
  const coordinate = toNativeLatLng(driver);
  return (
    <>
      {accuracyMeters !== null && accuracyMeters >= MIN_ACCURACY_CIRCLE_METERS && (
        <Circle
          center={coordinate}
          radius={accuracyMeters}
          fillColor={colors.map.accuracyCircle}
          strokeColor="transparent"
          zIndex={SHAPE_Z_INDEX.accuracyCircle}
        />
      )}
      <Marker
        coordinate={coordinate}
        {...getImageProps(headingDegrees === null ? DRIVER_IMAGES.dot : DRIVER_IMAGES.arrow)}
        // A marker that is not `flat` rotates relative to the screen, not to north.
        rotation={headingDegrees === null ? 0 : (headingDegrees - mapHeadingDegrees + 360) % 360}
        zIndex={MARKER_Z_INDEX.driver}
        tappable={false}
      />
    </>
  );
}
