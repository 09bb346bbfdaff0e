import type { SpotType, VehicleSize } from '@/api/types';
import { SPOT_TYPES } from '@/features/spots/lib/eligibility';

export const STRATEGIES = ['closest', 'balanced', 'maxChances'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_SETTINGS = ['system', 'en', 'fr'] as const;

export type Strategy = (typeof STRATEGIES)[number];
export type Appearance = (typeof APPEARANCES)[number];
export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

export interface Preferences {
  vehicleSize: VehicleSize;
  spotTypes: SpotType[];
  strategy: Strategy;
  notificationsOn: boolean;
  analyticsOn: boolean;
  voiceOn: boolean;
  units: 'metric';
  appearance: Appearance;
  language: LanguageSetting;
  onboardedAt: Date;
}

export const DEFAULT_PREFERENCES: Omit<Preferences, 'vehicleSize' | 'onboardedAt'> = {
  // Nobody is sent to a reserved bay without asking for it.
  spotTypes: ['standard'],
  strategy: 'balanced',
  notificationsOn: false,
  analyticsOn: false,
  voiceOn: true,
  units: 'metric',
  appearance: 'system',
  language: 'system',
};

/** Adds or removes `toggledType`. Returns null if that would empty the selection. */
export function toggleSpotType(spotTypes: SpotType[], toggledType: SpotType): SpotType[] | null {
  const nextTypes = SPOT_TYPES.filter(
    (type) => spotTypes.includes(type) !== (type === toggledType),
  );
  return nextTypes.length > 0 ? nextTypes : null;
}
