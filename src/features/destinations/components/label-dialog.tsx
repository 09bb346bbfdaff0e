import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AddressSuggestion } from '@/api/types';
import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { SPACING } from '@/constants/design';

import { LabelField } from './label-field';
import { useSavedDestinations } from '../hooks/use-saved-destinations';
import { createValidLabel, getLabelError, MAX_LABEL_LENGTH } from '../lib/label';
import { findByAddress, listOtherLabels } from '../lib/saved-destination';

interface LabelDialogProps {
  destination: AddressSuggestion;
  onSaved: () => void;
  onCancel: () => void;
  /** Adds a Delete button, for a driver who cannot swipe. */
  onDelete?: () => void;
}

/** Saves `destination` under a label that the driver chooses, or renames it if it is saved. */
export function LabelDialog({ destination, onSaved, onCancel, onDelete }: LabelDialogProps) {
  const { t } = useTranslation();
  const { savedDestinations = [], saveDestination } = useSavedDestinations();
  const otherLabels = listOtherLabels(savedDestinations, destination);
  const [saved] = useState(() => findByAddress(savedDestinations, destination));
  const [text, setText] = useState(
    () => saved?.label ?? createValidLabel(destination.label, otherLabels),
  );
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const save = useMutation({ mutationFn: saveDestination, onSuccess: onSaved });
  const labelError = getLabelError(text, otherLabels);

  function submitLabel() {
    setWasSubmitted(true);
    if (!labelError && !save.isPending) save.mutate({ ...destination, label: text });
  }

  function getErrorMessage(): string | null {
    // On the way to a valid label the text can be empty or a duplicate, so those wait for Save.
    if (labelError && (wasSubmitted || labelError === 'tooLong')) {
      return t(`destinations.label.error.${labelError}`, { maxLength: MAX_LABEL_LENGTH });
    }
    return save.isError ? t('common.saveFailed') : null;
  }

  return (
    <Dialog
      title={t(`destinations.label.${saved ? 'renameTitle' : 'addTitle'}`)}
      message={destination.address}
      onDismiss={onCancel}
    >
      <LabelField
        text={text}
        errorMessage={getErrorMessage()}
        onChangeText={setText}
        onSubmit={submitLabel}
      />
      <View style={styles.buttons}>
        <Button
          label={t('common.cancel')}
          variant="secondary"
          onPress={onCancel}
          style={styles.button}
        />
        <Button label={t('destinations.label.save')} onPress={submitLabel} style={styles.button} />
        {onDelete && (
          <Button
            label={t('destinations.saved.delete')}
            icon="trash-outline"
            variant="destructive"
            onPress={onDelete}
            style={styles.deleteButton}
          />
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  button: { flexGrow: 1 },
  deleteButton: { width: '100%' },
});
