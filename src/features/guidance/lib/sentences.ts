import type { TFunction } from 'i18next';

import type { Maneuver, RelativeSide, Spot } from '@/api/types';

import { describeManeuver } from './maneuver-actions';

/** Returns the instruction without its street, such as "Turn left". */
export function formatAction(t: TFunction, maneuver: Maneuver): string {
  const { action, side } = describeManeuver(maneuver);
  if (action === 'roundabout' && maneuver.exitNumber !== null) {
    return t('guidance.roundaboutExit', { count: maneuver.exitNumber, ordinal: true });
  }
  return t(`guidance.action.${action}`, { direction: t(`guidance.direction.${side ?? 'right'}`) });
}

/** Returns the whole instruction, such as "Turn left onto Rue Nollet". */
export function formatInstruction(t: TFunction, maneuver: Maneuver): string {
  const action = formatAction(t, maneuver);
  const hasStreet = maneuver.streetName !== '' && maneuver.type !== 'arrive';
  return hasStreet ? t('guidance.onto', { action, street: maneuver.streetName }) : action;
}

/** Returns "Spot on your RIGHT side", or the side by house numbers if `side` is unknown. */
export function formatArrivalTitle(t: TFunction, spot: Spot, side: RelativeSide | null): string {
  return t(`guidance.arrival.${side ?? spot.side}`);
}

/** Like the title, in lower case because a synthesizer can spell out capitals, with the condition. */
export function formatSpokenArrival(t: TFunction, spot: Spot, side: RelativeSide | null): string {
  const sentence = t(`guidance.voice.arrival.${side ?? spot.side}`);
  return spot.type === 'standard' ? sentence : `${sentence}. ${t(`spots.condition.${spot.type}`)}`;
}

/** Makes a sentence fit after a comma. */
export function toClause(sentence: string): string {
  return sentence.charAt(0).toLowerCase() + sentence.slice(1);
}
