import type { Feed } from '@/features/feed/lib/feed';
import type { SpotFilter } from '@/features/spots/lib/eligibility';
import type { LatLng } from '@/lib/geometry';
import type { LocationAccess } from '@/services/types';

import { getNoCandidateReason, type NoCandidateReason, type Suggestion } from './suggestions';

export type LocationNotice = 'locationDenied' | 'locationApproximate' | 'locationServicesOff';

/** Why the sheet has no suggestion to show. */
export type SheetNotice =
  'offline' | 'feedError' | 'outsideCoverage' | LocationNotice | NoCandidateReason;

export function getLocationNotice(access: LocationAccess | undefined): LocationNotice | null {
  switch (access) {
    case undefined:
    case 'precise':
      return null;
    case 'approximate':
      return 'locationApproximate';
    case 'servicesOff':
      return 'locationServicesOff';
    case 'undetermined':
    case 'denied':
    case 'blocked':
      return 'locationDenied';
  }
}

interface NoticeInputs {
  feed: Feed | null;
  isOnline: boolean;
  isFeedFailing: boolean;
  access: LocationAccess | undefined;
  anchor: LatLng | null;
  isAnchorOutsideCoverage: boolean;
  suggestions: Suggestion[] | null;
}

/** Returns null when there are suggestions, or when they are still loading. */
export function getSheetNotice(inputs: NoticeInputs, filter: SpotFilter): SheetNotice | null {
  const { feed, anchor, suggestions } = inputs;
  if (!feed) {
    if (!inputs.isOnline) return 'offline';
    return inputs.isFeedFailing ? 'feedError' : null;
  }
  if (!anchor) return getLocationNotice(inputs.access);
  if (suggestions === null || suggestions.length > 0) return null;
  if (inputs.isAnchorOutsideCoverage) return 'outsideCoverage';
  return getNoCandidateReason(feed, anchor, filter);
}
