import type { Maneuver, ManeuverModifier, RelativeSide } from '@/api/types';

/** What a maneuver asks of the driver. Each action has one sentence and one arrow. */
export type ManeuverAction =
  | 'depart'
  | 'arrive'
  | 'straight'
  | 'slightTurn'
  | 'turn'
  | 'sharpTurn'
  | 'uTurn'
  | 'endOfRoad'
  | 'fork'
  | 'merge'
  | 'onRamp'
  | 'offRamp'
  | 'roundabout'
  | 'exitRoundabout';

export interface ManeuverDescription {
  action: ManeuverAction;
  side: RelativeSide | null;
}

const TURNS: Record<ManeuverModifier, ManeuverDescription> = {
  // In right-hand traffic a U-turn is always to the left.
  uturn: { action: 'uTurn', side: 'left' },
  'sharp right': { action: 'sharpTurn', side: 'right' },
  right: { action: 'turn', side: 'right' },
  'slight right': { action: 'slightTurn', side: 'right' },
  straight: { action: 'straight', side: null },
  'slight left': { action: 'slightTurn', side: 'left' },
  left: { action: 'turn', side: 'left' },
  'sharp left': { action: 'sharpTurn', side: 'left' },
};

export function describeManeuver({
  type,
  modifier,
}: Pick<Maneuver, 'type' | 'modifier'>): ManeuverDescription {
  const turn = TURNS[modifier ?? 'straight'];
  const describeSidedAction = (action: ManeuverAction) =>
    turn.side === null || turn.action === 'uTurn' ? turn : { action, side: turn.side };

  switch (type) {
    case 'depart':
    case 'arrive':
      return { action: type, side: null };
    case 'turn':
    case 'continue':
    case 'new name':
    case 'notification':
    case 'use lane':
      return turn;
    case 'end of road':
      return describeSidedAction('endOfRoad');
    case 'fork':
    case 'merge':
      return describeSidedAction(type);
    case 'on ramp':
      return describeSidedAction('onRamp');
    case 'off ramp':
      return describeSidedAction('offRamp');
    // On a roundabout, OSRM's modifier is the direction of entry, which the driver does not need.
    case 'roundabout':
    case 'rotary':
    case 'roundabout turn':
      return { action: 'roundabout', side: null };
    case 'exit roundabout':
    case 'exit rotary':
      return { action: 'exitRoundabout', side: null };
  }
}
