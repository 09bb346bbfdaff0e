import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { RADIUS } from '@/constants/design';

/** Above this text scale, the label would wrap the page's title on a small phone. */
const MAX_FONT_SCALE_WITH_LABEL = 1.2;

export function AddButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const buttonProps = { icon: 'add', label: t('destinations.saved.add'), onPress } as const;

  return fontScale > MAX_FONT_SCALE_WITH_LABEL ? (
    <IconButton {...buttonProps} variant="raised" color="accentText" />
  ) : (
    <Button {...buttonProps} style={styles.pill} />
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.pill },
});
