import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { AddressSuggestion } from '@/api/types';
import { useApi } from '@/hooks/use-dependencies';
import { useIsOnline } from '@/hooks/use-device-state';

import { toAddressQuery } from '../lib/search';

/** Longer than the gap between two keystrokes, and short enough to feel immediate. */
export const DEBOUNCE_MS = 200;

export type SearchStatus = 'idle' | 'offline' | 'loading' | 'error' | 'success';

export interface AddressSearch {
  status: SearchStatus;
  /** While loading, the previous query's addresses, so that the list does not blink. */
  addresses: AddressSuggestion[];
  retry: () => void;
}

function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}

/** Geocodes `text` as the driver types. A new query aborts the request that it supersedes. */
export function useAddressSearch(text: string): AddressSearch {
  const api = useApi();
  const isOnline = useIsOnline();
  const query = toAddressQuery(text);
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_MS);

  const { data, isFetching, isError, refetch } = useQuery({
    queryKey: ['addresses', debouncedQuery],
    // An emptied field resolves to no addresses, so the next search starts from a blank list.
    queryFn: ({ signal }) =>
      debouncedQuery === null ? [] : api.searchAddresses(debouncedQuery, signal),
    enabled: isOnline,
    placeholderData: keepPreviousData,
  });

  function getStatus(): SearchStatus {
    if (!isOnline) return 'offline';
    if (query === null) return 'idle';
    if (query !== debouncedQuery || isFetching) return 'loading';
    return isError ? 'error' : 'success';
  }

  const status = getStatus();
  const hasAddresses = status === 'loading' || status === 'success';
  return { status, addresses: hasAddresses && data ? data : [], retry: () => void refetch() };
}
