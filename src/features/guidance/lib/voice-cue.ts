import type { TFunction } from 'i18next';

import { roundDistanceMeters } from '@/lib/format';

import { getTargetSide, type Directions, type RouteDirections } from './directions';
import type { RouteStep } from './measured-route';
import { formatInstruction, formatSpokenArrival, toClause } from './sentences';
import type { GuidanceSession } from './session';

/** A step is announced ahead from this distance, about half a minute in town. */
const PREPARE_METERS = 250;

/** It is announced again at this distance, about six seconds before the junction. */
const ACT_METERS = 50;

export interface VoiceCue {
  /** Identifies the moment of the trip. A cue is spoken when the key changes. */
  key: string;
  text: string;
}

function formatSpokenDistance(t: TFunction, meters: number): string {
  return meters < 950
    ? t('guidance.voice.meters', { value: roundDistanceMeters(meters) })
    : t('guidance.voice.kilometers', { count: Math.round(meters / 100) / 10 });
}

function getStepCue(t: TFunction, session: GuidanceSession, directions: RouteDirections): VoiceCue {
  const { nextStep, nextStepMeters, followingStep, arrivalSide } = directions;
  const formatStep = (step: RouteStep) =>
    step.type === 'arrive'
      ? formatSpokenArrival(t, session.target.spot, arrivalSide)
      : formatInstruction(t, step);
  const stepKey = `${session.routeRequestId}/${nextStep.polylineIndex}/${nextStep.type}`;
  const distance = formatSpokenDistance(t, nextStepMeters);

  if (nextStepMeters > PREPARE_METERS) {
    return { key: `${stepKey}/continue`, text: t('guidance.voice.continueFor', { distance }) };
  }
  const instruction = formatStep(nextStep);
  if (nextStepMeters > ACT_METERS) {
    const text = t('guidance.voice.inDistance', { distance, instruction: toClause(instruction) });
    return { key: `${stepKey}/prepare`, text };
  }
  const text = followingStep
    ? t('guidance.voice.then', { instruction, following: toClause(formatStep(followingStep)) })
    : instruction;
  return { key: `${stepKey}/act`, text };
}

/** Returns what to say about the route at this moment, or null for silence. */
export function getVoiceCue(
  t: TFunction,
  session: GuidanceSession,
  directions: Directions,
): VoiceCue | null {
  if (session.takenPrompt === 'open') {
    // Turns still matter, but a word about the spot would contradict the prompt and cut it off.
    if (directions.type !== 'route' || directions.nextStep.type === 'arrive') return null;
    const isSpotNext = directions.followingStep?.type === 'arrive';
    return getStepCue(t, session, isSpotNext ? { ...directions, followingStep: null } : directions);
  }
  if (directions.type === 'route') return getStepCue(t, session, directions);
  if (directions.type !== 'straightLine') return null;

  if (session.state === 'arrived') {
    const text = formatSpokenArrival(t, session.target.spot, getTargetSide(session));
    return { key: `${session.routeRequestId}/arrived`, text };
  }
  return { key: `${session.routeRequestId}/straightLine`, text: t('guidance.voice.straightLine') };
}
