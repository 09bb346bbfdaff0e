import type { AddressSuggestion } from '@/api/types';
import type { SavedDestination } from '@/features/destinations/lib/saved-destination';

import { buildPosition, NOW } from './builders';

export function buildAddress(label = '12 Rue Nollet'): AddressSuggestion {
  return { label, address: `${label}, 75017 Paris`, ...buildPosition(500) };
}

export function buildSavedDestination(overrides: Partial<SavedDestination> = {}): SavedDestination {
  return {
    ...buildAddress('8 Rue Truffaut'),
    id: 'work',
    label: 'Work',
    createdAt: new Date(NOW),
    updatedAt: new Date(NOW),
    ...overrides,
  };
}
