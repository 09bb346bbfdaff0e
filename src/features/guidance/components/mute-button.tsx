import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/icon-button';
import { usePreferences, useUpdatePreferences } from '@/features/preferences/hooks/use-preferences';

export function MuteButton() {
  const { t } = useTranslation();
  const { voiceOn } = usePreferences();
  const updatePreferences = useUpdatePreferences();

  return (
    <IconButton
      icon={voiceOn ? 'volume-high' : 'volume-mute'}
      label={t(voiceOn ? 'guidance.mute' : 'guidance.unmute')}
      color={voiceOn ? 'textPrimary' : 'danger'}
      variant="raised"
      size="driving"
      onPress={() => updatePreferences({ voiceOn: !voiceOn })}
    />
  );
}
