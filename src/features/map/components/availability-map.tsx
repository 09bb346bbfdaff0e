import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toast';
import { getReliableHeadingDegrees } from '@/features/location/lib/position-fix';
import { useLocationStore } from '@/features/location/store';
import { usePreferences } from '@/features/preferences/hooks/use-preferences';
import { findBestSpot } from '@/features/spots/lib/free-spots';
import type { ResolvedSpot } from '@/features/spots/lib/resolve-spot';
import { useServices } from '@/hooks/use-dependencies';
import { useTheme } from '@/hooks/use-theme';
import type { MapPin, MapViewProps } from '@/services/types';

import type { MapState } from '../hooks/use-map-state';
import { buildSegmentLines } from '../lib/segment-lines';

const RANK_IMAGES = ['rank1', 'rank2', 'rank3'] as const;
const DESTINATION_PIN_ID = 'destination';

interface AvailabilityMapProps extends Pick<
  MapViewProps,
  'camera' | 'padding' | 'onCameraGesture'
> {
  state: MapState;
  selection: ResolvedSpot | null;
  onSelectSpot: (spotId: string) => void;
}

function usePins({ suggestions, destination }: MapState, selection: ResolvedSpot | null): MapPin[] {
  const { t } = useTranslation();

  const spotPins = (selection ? [selection] : (suggestions ?? [])).map(
    ({ spot, segment }, index): MapPin => ({
      id: spot.id,
      position: spot,
      image: selection ? 'spot' : (RANK_IMAGES[index] ?? 'spot'),
      accessibilityLabel: t('map.spotPin', { street: segment.streetName }),
    }),
  );
  if (!destination) return spotPins;

  const destinationPin: MapPin = {
    id: DESTINATION_PIN_ID,
    position: destination,
    image: 'destination',
    accessibilityLabel: t('map.destinationPin', { label: destination.label }),
  };
  return [...spotPins, destinationPin];
}

export function AvailabilityMap({
  state,
  selection,
  onSelectSpot,
  ...cameraProps
}: AvailabilityMapProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const filter = usePreferences();
  const pins = usePins(state, selection);
  const { feed, serverNowMs } = state;

  function handleSegmentPress(segmentId: string) {
    const segment = feed?.segments.get(segmentId);
    if (!feed || !segment) return;
    const spot = findBestSpot(feed, filter, ({ id }) => id === segmentId);
    if (spot) onSelectSpot(spot.id);
    else showToast(t('map.noSpotOnSegment', { street: segment.streetName }));
  }

  return (
    <MapWithDriver
      {...cameraProps}
      coverage={feed?.coverage ?? null}
      segments={feed ? buildSegmentLines(feed, { filter, colors, serverNowMs }) : []}
      pins={pins}
      route={null}
      onPinPress={(pinId) => pinId !== DESTINATION_PIN_ID && onSelectSpot(pinId)}
      onSegmentPress={handleSegmentPress}
    />
  );
}

/** The only part of the page that renders for every fix. */
function MapWithDriver(mapProps: Omit<MapViewProps, 'driver'>) {
  const { MapView } = useServices();
  const fix = useLocationStore((state) => state.fix);
  return (
    <MapView
      {...mapProps}
      driver={fix && { ...fix, headingDegrees: getReliableHeadingDegrees(fix) }}
    />
  );
}
