import { useState } from 'react';

import type { Spot } from '@/api/types';
import { useStableValue } from '@/hooks/use-stable-value';

import type { MapState } from './use-map-state';
import { getMapCamera } from '../lib/camera';

/** Frames the current subject, until the driver moves the map, and again for a new subject. */
export function useMapCamera(state: MapState, selectedSpot: Spot | undefined) {
  const subjectKey = selectedSpot?.id ?? state.destination?.address ?? 'driver';
  const [releasedSubjectKey, setReleasedSubjectKey] = useState<string | null>(null);
  const isFollowing = releasedSubjectKey !== subjectKey;
  // Returning to an earlier subject frames it again too.
  if (isFollowing && releasedSubjectKey !== null) setReleasedSubjectKey(null);

  const camera = useStableValue(
    getMapCamera({
      selectedSpot,
      anchor: state.isAnchorOutsideCoverage ? null : state.anchor,
      suggestedSpots: state.suggestions?.map(({ spot }) => spot) ?? [],
      coverage: state.feed?.coverage,
    }),
  );

  return {
    camera: isFollowing ? camera : null,
    releaseCamera: () => setReleasedSubjectKey(subjectKey),
    recenterCamera: () => setReleasedSubjectKey(null),
  };
}
