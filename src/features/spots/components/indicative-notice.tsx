import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { SPACING } from '@/constants/design';

/** Any larger, and the notice would crowd out the spot that it qualifies. */
const MAX_FONT_SCALE = 1.4;

export function IndicativeNotice() {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <Icon name="information-circle-outline" size={18} color="textSecondary" />
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.text}
      >
        {t('spots.indicativeNotice')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.xs },
  text: { flex: 1 },
});
