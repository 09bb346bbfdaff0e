import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { FadeIn } from '@/components/fade-in';
import { Logo } from '@/components/logo';
import { getCardStyle } from '@/components/surfaces';
import { SPACING, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

export function AppIdentity() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const version = Constants.expoConfig?.version;

  return (
    <FadeIn style={styles.card}>
      <Logo size={64} />
      <View style={styles.texts}>
        <AppText variant="cardTitle">{t('about.appName')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('about.tagline')}
        </AppText>
        {version && (
          <AppText variant="caption" color="textSecondary" isTabular>
            {t('about.version', { version })}
          </AppText>
        )}
      </View>
    </FadeIn>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: {
      ...getCardStyle(colors),
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      padding: SPACING.md,
    },
    texts: { flex: 1, gap: 2 },
  });
