import { useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import type { AddressSuggestion } from '@/api/types';
import { showToast } from '@/components/toast';
import { useTrackEvent } from '@/features/analytics/hooks/use-track-event';
import { useDatabase } from '@/hooks/use-dependencies';

import { findByAddress, type SavedDestination } from '../lib/saved-destination';
import { deleteDestination, loadSavedDestinations, upsertDestination } from '../repository';

const QUERY_KEY = ['savedDestinations'];

interface SavedDestinations {
  /** Undefined until loaded. */
  savedDestinations: SavedDestination[] | undefined;
  hasLoadFailed: boolean;
  reload: () => Promise<void>;
  /** Saves the address under its `label`, or renames it. Rejects if the write fails. */
  saveDestination: (destination: AddressSuggestion) => Promise<void>;
  /** Saves or unsaves the address. A failure shows a toast. */
  toggleDestination: (destination: AddressSuggestion) => Promise<void>;
  /** A failure shows a toast. */
  deleteWithUndo: (destination: SavedDestination) => Promise<void>;
}

export function useSavedDestinations(): SavedDestinations {
  const { t } = useTranslation();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const trackEvent = useTrackEvent();
  const { data: savedDestinations, isLoadingError } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => loadSavedDestinations(database),
  });

  const reload = () => queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  const reportFailure = () => showToast(t('common.saveFailed'), { tone: 'danger' });

  async function saveDestination(destination: AddressSuggestion) {
    const now = new Date();
    const row = { ...destination, id: randomUUID(), createdAt: now, updatedAt: now };
    await upsertDestination(database, row);
    if (!findByAddress(savedDestinations ?? [], destination)) trackEvent('destinationSaved');
    await reload();
  }

  function toggleDestination(destination: AddressSuggestion) {
    const saved = findByAddress(savedDestinations ?? [], destination);
    const write = saved
      ? deleteDestination(database, saved.id).then(reload)
      : saveDestination(destination);
    return write.catch(reportFailure);
  }

  function offerUndo(destination: SavedDestination) {
    showToast(t('destinations.saved.deleted', { label: destination.label }), {
      action: {
        label: t('destinations.saved.undo'),
        onPress: () => void upsertDestination(database, destination).then(reload, reportFailure),
      },
    });
  }

  function deleteWithUndo(destination: SavedDestination) {
    return deleteDestination(database, destination.id)
      .then(reload)
      .then(() => offerUndo(destination), reportFailure);
  }

  return {
    savedDestinations,
    hasLoadFailed: isLoadingError,
    reload,
    saveDestination,
    toggleDestination,
    deleteWithUndo,
  };
}
