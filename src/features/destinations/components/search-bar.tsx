import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { getCardStyle } from '@/components/surfaces';
import { RADIUS, SPACING, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

import { AppTextInput } from './app-text-input';
import { MAX_QUERY_LENGTH } from '../lib/search';

interface SearchBarProps {
  text: string;
  placeholder: string;
  onChangeText: (text: string) => void;
  onBack: () => void;
}

/** Has the position and shape of the map's search pill, which appears to turn into it. */
export function SearchBar({ text, placeholder, onChangeText, onBack }: SearchBarProps) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const inputRef = useRef<TextInput>(null);

  function clearText() {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.bar}>
      <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />
      <AppTextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('destinations.search.field')}
        placeholder={placeholder}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={1.5}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('destinations.search.clear')}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    bar: {
      ...getCardStyle(colors),
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: SPACING.md,
      marginVertical: SPACING.xs,
      borderRadius: RADIUS.pill,
      borderColor: colors.accent,
    },
    input: { flex: 1, minWidth: 0, paddingHorizontal: 0 },
  });
