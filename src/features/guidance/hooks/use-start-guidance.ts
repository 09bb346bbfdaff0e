import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';

import { useTrackEvent } from '@/features/analytics/hooks/use-track-event';
import { useFeedStore } from '@/features/feed/store';
import { useTripStore } from '@/features/map/store';

import { createSession, findTarget, type GuidanceSession } from '../lib/session';
import { useGuidanceStore } from '../store';

export function useOpenSession(): (session: GuidanceSession) => void {
  const navigation = useNavigation();
  return (session) => {
    useGuidanceStore.setState({ session });
    navigation.navigate('Guidance');
  };
}

/** Returns a function that starts a session to a spot of the feed and opens Guidance. */
export function useStartGuidance(): (spotId: string) => void {
  const openSession = useOpenSession();
  const trackEvent = useTrackEvent();

  return (spotId) => {
    const target = findTarget(useFeedStore.getState().feed, spotId);
    if (!target) return;

    const { destination } = useTripStore.getState();
    const fields = {
      id: randomUUID(),
      destination: destination && { lat: destination.lat, lng: destination.lng },
      excludedSpotIds: [],
      startedAt: new Date(),
    };
    openSession(createSession(fields, target));
    trackEvent('guidanceStarted');
  };
}
