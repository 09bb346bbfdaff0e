import { useTranslation } from 'react-i18next';

import { useEndSession } from '../hooks/use-end-session';
import { useRequestAlternative } from '../hooks/use-request-alternative';
import { useGuidanceStore } from '../store';
import { PanelButton } from './panel';

interface SessionButtonProps {
  variant: 'primary' | 'secondary';
}

export function AlternativeButton({ label, ...props }: SessionButtonProps & { label?: string }) {
  const { t } = useTranslation();
  const requestAlternative = useRequestAlternative();
  const isSearching = useGuidanceStore((state) => state.session?.alternativeSearch === 'pending');
  return (
    <PanelButton
      label={label ?? t('guidance.alternative')}
      icon={isSearching ? 'hourglass-outline' : 'swap-horizontal'}
      aria-busy={isSearching}
      onPress={() => void requestAlternative()}
      {...props}
    />
  );
}

export function ParkedButton(props: SessionButtonProps) {
  const { t } = useTranslation();
  const { parkSession } = useEndSession();
  return (
    <PanelButton label={t('guidance.parked')} icon="checkmark" onPress={parkSession} {...props} />
  );
}

export function CancelButton({ label }: { label?: string }) {
  const { t } = useTranslation();
  const { cancelSession } = useEndSession();
  return (
    <PanelButton
      label={label ?? t('common.cancel')}
      variant="destructive"
      onPress={cancelSession}
    />
  );
}
