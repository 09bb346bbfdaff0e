import { useTranslation } from 'react-i18next';

import type { AddressSuggestion } from '@/api/types';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';

import { getAddressDetail } from '../lib/search';

interface RejectionDialogProps {
  destination: AddressSuggestion;
  onDismiss: () => void;
}

/** Explains that `destination` is outside coverage. */
export function RejectionDialog({ destination, onDismiss }: RejectionDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('common.outsideCoverage')}
      message={t('common.coverageStatement')}
      onDismiss={onDismiss}
    >
      <Banner icon="location" title={destination.label} message={getAddressDetail(destination)} />
      <Button label={t('destinations.dismiss')} onPress={onDismiss} />
    </Dialog>
  );
}
