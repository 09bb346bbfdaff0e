import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { SPACING } from '@/constants/design';

export function IndicativeNotice() {
  const { t } = useTranslation();
  return (
    <View style={styles.notice}>
      <Icon name="information-circle-outline" size={18} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t('spots.indicativeNotice')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: SPACING.xs },
  text: { flex: 1 },
});
