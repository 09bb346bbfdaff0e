import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { SPACING } from '@/constants/design';

import { useResumableSession } from '../hooks/use-resumable-session';

/** Offers to resume a session that a restart interrupted. */
export function ResumePrompt() {
  const { t } = useTranslation();
  const session = useResumableSession();
  if (!session) return null;

  return (
    <Dialog
      title={t('guidance.resume.title')}
      message={t('guidance.resume.message', { street: session.streetName })}
      onDismiss={session.discard}
    >
      <View style={styles.actions}>
        <Button
          label={t('guidance.resume.accept')}
          icon="navigate"
          size="driving"
          onPress={session.resume}
        />
        <Button
          label={t('guidance.resume.decline')}
          variant="secondary"
          size="driving"
          onPress={session.discard}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.xs },
});
