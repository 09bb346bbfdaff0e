import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '@/components/toast';
import { useTrackEvent } from '@/features/analytics/hooks/use-track-event';
import { usePreferences } from '@/features/preferences/hooks/use-preferences';
import { useServices } from '@/hooks/use-dependencies';
import { useIsForeground } from '@/hooks/use-device-state';

import { getTargetSide, type Directions } from '../lib/directions';
import { formatSpokenArrival } from '../lib/sentences';
import { isActiveState, type GuidanceSession } from '../lib/session';
import { getVoiceCue } from '../lib/voice-cue';

/** Calls `announce` each time `key` changes to a value other than null. */
function useAnnouncement(key: string | null, announce: () => void): void {
  const announceLatest = useEffectEvent(announce);
  useEffect(() => {
    if (key !== null) announceLatest();
  }, [key]);
}

/** Tells a driver who is watching the road what the screen shows: by voice, haptics and toast. */
export function useAnnouncements(session: GuidanceSession, directions: Directions): void {
  const { t } = useTranslation();
  const { speech, haptics } = useServices();
  const { voiceOn } = usePreferences();
  const trackEvent = useTrackEvent();
  const isAudible = useIsForeground() && voiceOn && isActiveState(session.state);

  function speakText(text: string) {
    if (isAudible) speech.speak(text, t('guidance.voice.languageTag'));
  }

  useEffect(() => (isAudible ? () => speech.stop() : undefined), [isAudible, speech]);

  // Unmuting or returning to the app changes the key from null, which repeats the instruction.
  const cue = isAudible ? getVoiceCue(t, session, directions) : null;
  useAnnouncement(cue?.key ?? null, () => cue && speakText(cue.text));

  const side = getTargetSide(session);
  useAnnouncement(session.state === 'arrived' ? `${session.targetSpotId}/${side}` : null, () => {
    AccessibilityInfo.announceForAccessibility(formatSpokenArrival(t, session.target.spot, side));
  });

  useAnnouncement(session.takenPrompt === 'open' ? session.targetSpotId : null, () => {
    // At the top, the toast would cover the next maneuver.
    showToast(t('guidance.taken.toast'), { tone: 'danger', position: 'center' });
    haptics.playWarning();
    speakText(t('guidance.taken.title'));
    trackEvent('targetTaken');
  });

  useAnnouncement(session.alternativeSearch === 'empty' ? session.targetSpotId : null, () => {
    AccessibilityInfo.announceForAccessibility(t('spots.noCandidate'));
    speakText(t('spots.noCandidate'));
  });
}
