import type { AddressSuggestion } from '@/api/types';

export interface SavedDestination extends AddressSuggestion {
  id: string;
  createdAt: Date;
  updatedAt: Date;
}

/** An address is saved at most once, so it identifies a destination across searches. */
export function findByAddress<Destination extends AddressSuggestion>(
  destinations: Destination[],
  { address }: AddressSuggestion,
): Destination | undefined {
  return destinations.find((destination) => destination.address === address);
}

/** Returns the labels that `destination` cannot take. */
export function listOtherLabels(
  savedDestinations: SavedDestination[],
  destination: AddressSuggestion,
): string[] {
  return savedDestinations
    .filter(({ address }) => address !== destination.address)
    .map(({ label }) => label);
}
