import type { MapStyleElement } from 'react-native-maps';

import type { Palette } from '@/constants/design';

const HIDDEN = [{ visibility: 'off' }];

/** A muted base map with street names only, so that colour means availability and nothing else. */
export function buildMapStyle(colors: Palette['map']): MapStyleElement[] {
  // A later rule overrides an earlier one.
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.labelHalo }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { featureType: 'administrative', elementType: 'geometry', stylers: HIDDEN },
    { featureType: 'administrative.land_parcel', stylers: HIDDEN },
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'transit', stylers: HIDDEN },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
    { featureType: 'road', elementType: 'geometry.fill', stylers: [{ color: colors.road }] },
    {
      featureType: 'road',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.roadCasing }],
    },
    ...['road.arterial', 'road.highway'].map((featureType) => ({
      featureType,
      elementType: 'geometry.fill',
      stylers: [{ color: colors.majorRoad }],
    })),
  ];
}
