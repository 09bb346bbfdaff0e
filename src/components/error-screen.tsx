import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

import { EmptyState } from './empty-state';
import { IconTile } from './icon-tile';

interface ErrorScreenProps {
  cause: 'renderError' | 'startupError';
  onRetry: () => void;
}

export function ErrorScreen({ cause, onRetry }: ErrorScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        illustration={<IconTile icon="construct-outline" size={72} />}
        title={t(`common.${cause}.title`)}
        message={t(`common.${cause}.message`)}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    screen: { backgroundColor: colors.background },
    content: { flexGrow: 1, justifyContent: 'center' },
  });
