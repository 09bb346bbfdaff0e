import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FadeIn } from '@/components/fade-in';
import { IconTile } from '@/components/icon-tile';
import { SPACING } from '@/constants/design';

import type { NoticeContent } from '../hooks/use-notice-content';

export function NoticePanel({ icon, title, message }: NoticeContent) {
  return (
    <FadeIn style={styles.panel}>
      <IconTile icon={icon} size={44} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {message}
        </AppText>
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', gap: SPACING.sm, paddingBottom: SPACING.xxs },
  texts: { flex: 1, gap: 2 },
});
