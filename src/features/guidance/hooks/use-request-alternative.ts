import type { Api } from '@/api/client';
import type { DistancesRequest } from '@/api/types';
import { useTrackEvent } from '@/features/analytics/hooks/use-track-event';
import { getServerNowMs } from '@/features/feed/lib/freshness';
import { useFeedStore } from '@/features/feed/store';
import { useLocationStore } from '@/features/location/store';
import { usePreferences } from '@/features/preferences/hooks/use-preferences';
import type { Preferences } from '@/features/preferences/lib/preferences';
import type { Measurement } from '@/features/spots/lib/ranking';
import { useApi } from '@/hooks/use-dependencies';

import { findAlternatives, selectAlternative } from '../lib/alternatives';
import type { GuidanceSession, GuidanceTarget } from '../lib/session';
import { dispatchSessionEvent, useGuidanceStore } from '../store';

/** A moving driver cannot wait for the usual timeout; the straight line ranks well enough. */
const DISTANCES_TIMEOUT_MS = 1_500;

async function measureLeg(api: Api, request: DistancesRequest): Promise<Measurement> {
  const signal = AbortSignal.timeout(DISTANCES_TIMEOUT_MS);
  // A spot without an entry is measured by the straight line.
  const distances = await api.fetchDistances(request, signal).catch(() => ({}));
  return { origin: request.origin, distances };
}

async function fetchAlternative(
  api: Api,
  session: GuidanceSession,
  preferences: Preferences,
): Promise<GuidanceTarget | null> {
  const { feed } = useFeedStore.getState();
  if (!feed) return null;
  const { destination, headingDegrees } = session;
  // Without a fix, the best estimate of the car's position is the spot it was heading for.
  const origin = useLocationStore.getState().fix ?? session.target.spot;

  const candidates = findAlternatives(feed, session, {
    anchor: destination ?? origin,
    filter: preferences,
    serverNowMs: getServerNowMs(feed, Date.now()),
  });
  if (candidates.length === 0) return null;

  const spotIds = candidates.map(({ spot }) => spot.id);
  const requests: DistancesRequest[] = [{ origin, travelMode: 'driving', spotIds, headingDegrees }];
  if (destination) requests.push({ origin: destination, travelMode: 'walking', spotIds });
  const legs = await Promise.all(requests.map((request) => measureLeg(api, request)));
  return selectAlternative(candidates, legs, preferences.strategy);
}

/** Returns the "Alternative" action, which rescores with the preferences of that moment. */
export function useRequestAlternative(): () => Promise<void> {
  const api = useApi();
  const preferences = usePreferences();
  const trackEvent = useTrackEvent();

  return async () => {
    const { session } = useGuidanceStore.getState();
    // A second tap during the search must not discard the spot that the first one finds.
    if (!session || session.alternativeSearch === 'pending') return;

    dispatchSessionEvent({ type: 'alternativeRequested' });
    trackEvent('alternativeRequested');
    const target = await fetchAlternative(api, session, preferences);
    dispatchSessionEvent({ type: 'alternativeResolved', target });
  };
}
