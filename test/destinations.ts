import { fireEvent, screen } from '@testing-library/react-native';

import type { AddressSuggestion } from '@/api/types';
import { DEBOUNCE_MS } from '@/features/destinations/hooks/use-address-search';
import type { SavedDestination } from '@/features/destinations/lib/saved-destination';
import { upsertDestination } from '@/features/destinations/repository';

import { advanceTime, applyChange, createDevice, launchApp } from './render-app';

/** Launches the app with `savedDestinations` stored, and a geocoder that returns `addresses`. */
export async function renderWithDestinations({
  savedDestinations = [],
  addresses = [],
  ...deviceOptions
}: {
  savedDestinations?: SavedDestination[];
  addresses?: AddressSuggestion[];
} & Parameters<typeof createDevice>[0] = {}) {
  const device = await createDevice(deviceOptions);
  device.server.addresses = addresses;
  for (const destination of savedDestinations)
    await upsertDestination(device.database, destination);
  await launchApp(device);
  return device;
}

export async function typeText(fieldLabel: string, text: string) {
  await applyChange(() => fireEvent.changeText(screen.getByLabelText(fieldLabel), text));
}

export async function searchAddress(text: string) {
  await typeText('Address', text);
  await advanceTime(DEBOUNCE_MS);
}
