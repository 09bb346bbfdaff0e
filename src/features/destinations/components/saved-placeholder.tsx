import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { IconTile } from '@/components/icon-tile';

import { DestinationIllustration } from './destination-illustration';

/** Of the window's height. On a small phone the action still fits without scrolling. */
const ILLUSTRATION_HEIGHT_RATIO = 0.24;

export function SavedEmptyState({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration={<DestinationIllustration height={height * ILLUSTRATION_HEIGHT_RATIO} />}
        title={t('destinations.saved.empty.title')}
        message={t('destinations.saved.empty.message')}
        action={{ label: t('destinations.saved.empty.action'), icon: 'add', onPress: onAdd }}
      />
    </ScrollView>
  );
}

export function SavedLoadError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        illustration={<IconTile icon="alert-circle-outline" tone="warning" size={72} />}
        title={t('destinations.saved.loadError.title')}
        message={t('destinations.saved.loadError.message')}
        action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
