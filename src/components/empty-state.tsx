import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';

import { AppText } from './app-text';
import { Button } from './button';
import { FadeIn } from './fade-in';
import type { IconName } from './icon';

interface EmptyStateProps {
  /** A drawing or an `IconTile`. */
  illustration: ReactNode;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  return (
    <FadeIn style={styles.container}>
      {illustration}
      <View style={styles.texts}>
        <AppText variant="cardTitle" role="heading" style={styles.centered}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" style={styles.centered}>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  texts: { gap: SPACING.xs, maxWidth: 340 },
  centered: { textAlign: 'center' },
  action: { marginTop: SPACING.xs, paddingHorizontal: SPACING.lg },
});
