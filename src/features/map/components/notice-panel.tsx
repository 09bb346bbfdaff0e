import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FadeIn } from '@/components/fade-in';
import { IconTile } from '@/components/icon-tile';
import { SPACING } from '@/constants/design';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import type { NoticeContent } from '../hooks/use-notice-content';
import { MAX_SHEET_FONT_SCALE } from '../lib/sheet-layout';

export function NoticePanel({ icon, title, message }: NoticeContent) {
  const isLargeText = useIsLargeText();
  return (
    <FadeIn style={styles.panel}>
      {!isLargeText && <IconTile icon={icon} size={44} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong" role="heading" maxFontSizeMultiplier={MAX_SHEET_FONT_SCALE}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_SHEET_FONT_SCALE}
        >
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
