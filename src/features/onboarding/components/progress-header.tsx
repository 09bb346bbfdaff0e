import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { RADIUS, SPACING, TOUCH_TARGET, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';
import { joinStyles } from '@/lib/join-styles';

interface ProgressHeaderProps {
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
  onBack: () => void;
}

export function ProgressHeader({ stepNumber, stepCount, onBack }: ProgressHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.stepProgress', { stepNumber, stepCount })}
        aria-valuemin={0}
        aria-valuemax={stepCount}
        aria-valuenow={stepNumber}
        style={styles.progress}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={joinStyles(styles, 'bar', { filled: index < stepNumber })} />
        ))}
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.xxs },
    progress: {
      flex: 1,
      flexDirection: 'row',
      gap: SPACING.xxs,
      marginRight: TOUCH_TARGET.regular + SPACING.md,
    },
    bar: { flex: 1, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.borderStrong },
    filled: { backgroundColor: colors.accent },
  });
