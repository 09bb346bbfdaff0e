import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import { useTrackEvent } from '@/features/analytics/hooks/use-track-event';
import { useFeedStore } from '@/features/feed/store';
import { useLocationStore } from '@/features/location/store';
import { useDatabase, useServices } from '@/hooks/use-dependencies';
import type { RootStackParamList } from '@/navigation/types';

import { isActiveState } from '../lib/session';
import { canPark } from '../lib/session-reducer';
import { buildSummary } from '../lib/summary';
import { deleteSession } from '../repository';
import { dispatchSessionEvent, useGuidanceStore } from '../store';

/** Returns "I parked" and "Cancel". Each reads the store, so that a double tap acts once. */
export function useEndSession(): { parkSession: () => void; cancelSession: () => void } {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const database = useDatabase();
  const { haptics } = useServices();
  const trackEvent = useTrackEvent();

  function endSession(type: 'parked' | 'cancelled') {
    dispatchSessionEvent({ type });
    // A row that survives a failed delete is offered for resumption once, then expires.
    deleteSession(database).catch(() => undefined);
  }

  function parkSession() {
    const { session } = useGuidanceStore.getState();
    if (!session || !canPark(session)) return;

    const summary = buildSummary(session, {
      feed: useFeedStore.getState().feed,
      position: useLocationStore.getState().fix,
      nowMs: Date.now(),
    });
    useGuidanceStore.setState({ summary });
    endSession('parked');
    haptics.playSuccess();
    trackEvent('guidanceParked');
    navigation.replace('Summary');
  }

  function cancelSession() {
    const { session } = useGuidanceStore.getState();
    if (!session || !isActiveState(session.state)) return;

    endSession('cancelled');
    trackEvent('guidanceCancelled');
    navigation.popToTop();
  }

  return { parkSession, cancelSession };
}
