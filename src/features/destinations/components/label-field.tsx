import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { RADIUS, SPACING, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';
import { joinStyles } from '@/lib/join-styles';

import { AppTextInput } from './app-text-input';
import { getLabelLength, MAX_LABEL_LENGTH } from '../lib/label';

interface LabelFieldProps {
  text: string;
  errorMessage: string | null;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

export function LabelField({ text, errorMessage, onChangeText, onSubmit }: LabelFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const length = getLabelLength(text);

  useEffect(() => {
    if (errorMessage !== null) AccessibilityInfo.announceForAccessibility(errorMessage);
  }, [errorMessage]);

  return (
    <View style={styles.field}>
      <View style={styles.header}>
        <AppText variant="sectionLabel" color="textSecondary">
          {t('destinations.label.field')}
        </AppText>
        <AppText
          variant="caption"
          color={length > MAX_LABEL_LENGTH ? 'danger' : 'textSecondary'}
          isTabular
        >
          {length}/{MAX_LABEL_LENGTH}
        </AppText>
      </View>
      {/* No maxLength: it would cut pasted text without saying so. */}
      <AppTextInput
        aria-label={t('destinations.label.field')}
        placeholder={t('destinations.label.placeholder')}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        submitBehavior="submit"
        enterKeyHint="done"
        autoFocus
        selectTextOnFocus
        style={joinStyles(styles, 'input', { invalidInput: errorMessage !== null })}
      />
      {errorMessage !== null && (
        <AppText role="alert" variant="captionStrong" color="danger">
          {errorMessage}
        </AppText>
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    field: { gap: SPACING.xs },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    input: {
      paddingHorizontal: SPACING.sm,
      borderWidth: 1.5,
      borderColor: colors.accent,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surfaceRaised,
    },
    invalidInput: { borderColor: colors.danger },
  });
