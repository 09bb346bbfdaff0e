import type { AddressSuggestion } from '@/api/types';

import { findByAddress, type SavedDestination } from './saved-destination';

/** The API's limit for `q`, in characters. */
export const MAX_QUERY_LENGTH = 200;

/** Fewer letters name no street yet, and would report "no address" at every house number. */
const MIN_LETTER_COUNT = 2;

export interface SearchSection {
  name: 'saved' | 'addresses';
  destinations: AddressSuggestion[];
}

/** Returns the text to geocode, without the control characters that the API refuses, or null. */
export function toAddressQuery(text: string): string | null {
  const letterCount = text.match(/\p{L}/gu)?.length ?? 0;
  return letterCount < MIN_LETTER_COUNT ? null : text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Splits into lower-case words without accents. */
function splitWords(text: string): string[] {
  const unaccentedText = text.normalize('NFD').replace(/\p{M}/gu, '');
  return unaccentedText.toLowerCase().match(/[^\s\p{P}]+/gu) ?? [];
}

function matchesText({ label, address }: AddressSuggestion, text: string): boolean {
  const words = splitWords(`${label} ${address}`);
  return splitWords(text).every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/**
 * Lists the saved destinations that match `text` or that the geocoder found, then the other
 * addresses. Empty sections are left out.
 */
export function buildSearchSections(
  text: string,
  savedDestinations: SavedDestination[],
  addresses: AddressSuggestion[],
): SearchSection[] {
  const savedMatches = savedDestinations.filter(
    (saved) => matchesText(saved, text) || findByAddress(addresses, saved),
  );
  const otherAddresses = addresses.filter((address) => !findByAddress(savedMatches, address));

  const sections: SearchSection[] = [
    { name: 'saved', destinations: savedMatches },
    { name: 'addresses', destinations: otherAddresses },
  ];
  return sections.filter(({ destinations }) => destinations.length > 0);
}

/** Returns the address without the part that the label already shows: "75017 Paris". */
export function getAddressDetail({ label, address }: AddressSuggestion): string {
  const prefix = `${label}, `;
  return address.startsWith(prefix) ? address.slice(prefix.length) : address;
}
