import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Dialog } from '@/components/dialog';
import { SPACING } from '@/constants/design';
import { useBackHandler } from '@/hooks/use-back-handler';

import { useEndSession } from '../hooks/use-end-session';

/** Asks before Android's back action ends guidance: an edge swipe is easy to make by accident. */
export function ExitDialog() {
  const { t } = useTranslation();
  const { cancelSession } = useEndSession();
  const [isVisible, setIsVisible] = useState(false);
  useBackHandler(() => setIsVisible(true));

  if (!isVisible) return null;
  const hideDialog = () => setIsVisible(false);

  function confirmExit() {
    hideDialog();
    cancelSession();
  }

  return (
    <Dialog title={t('guidance.exit.title')} onDismiss={hideDialog}>
      <View style={styles.actions}>
        <Button label={t('guidance.keepGoing')} size="driving" onPress={hideDialog} />
        <Button
          label={t('guidance.exit.confirm')}
          variant="destructive"
          size="driving"
          onPress={confirmExit}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.xs },
});
