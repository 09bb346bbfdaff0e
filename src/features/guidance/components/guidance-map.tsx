import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/use-dependencies';
import type { MapPin, MapSegment, MapViewProps, PositionFix } from '@/services/types';

import { getMapScene } from '../lib/map-scene';
import type { GuidanceSession } from '../lib/session';

/** Availability colours would compete with the route for the driver's one glance. */
const NO_SEGMENTS: MapSegment[] = [];

interface GuidanceMapProps extends Pick<MapViewProps, 'padding' | 'onCameraGesture'> {
  session: GuidanceSession;
  fix: PositionFix | null;
  isFollowingCar: boolean;
}

export function GuidanceMap({ session, fix, isFollowingCar, ...mapProps }: GuidanceMapProps) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { camera, route, driver } = getMapScene(session, fix);
  const { target, destination } = session;

  const pins: MapPin[] = [
    {
      id: target.spot.id,
      position: target.spot,
      image: 'spot',
      accessibilityLabel: t('guidance.targetPin', { street: target.segment.streetName }),
    },
  ];
  if (destination) {
    pins.push({
      id: 'destination',
      position: destination,
      image: 'destination',
      accessibilityLabel: t('guidance.destinationPin'),
    });
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <MapView
        camera={isFollowingCar ? camera : null}
        coverage={null}
        segments={NO_SEGMENTS}
        pins={pins}
        route={route}
        driver={driver}
        {...mapProps}
      />
    </View>
  );
}
