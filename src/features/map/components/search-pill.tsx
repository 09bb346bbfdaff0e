import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { PressableScale } from '@/components/pressable-scale';
import { getFloatingStyle } from '@/components/surfaces';
import { RADIUS, SPACING, TOUCH_TARGET, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

import { useTripStore } from '../store';
import { OverlayText } from './overlay-text';

export function SearchPill() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const destination = useTripStore((state) => state.destination);

  return (
    <View style={styles.pill}>
      <PressableScale
        aria-label={
          destination ? t('map.changeDestination', { label: destination.label }) : t('map.search')
        }
        onPress={() => navigation.navigate('Search', { purpose: 'trip' })}
        style={styles.field}
      >
        <Icon name={destination ? 'flag' : 'search'} color="accentText" />
        <OverlayText
          variant={destination ? 'bodyStrong' : 'body'}
          color={destination ? 'textPrimary' : 'textSecondary'}
          numberOfLines={1}
          style={styles.label}
        >
          {destination?.label ?? t('map.search')}
        </OverlayText>
      </PressableScale>
      {destination && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('map.clearDestination')}
          onPress={() => useTripStore.setState({ destination: null })}
        />
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    pill: {
      ...getFloatingStyle(colors),
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: SPACING.md,
      borderRadius: RADIUS.pill,
    },
    field: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      minHeight: TOUCH_TARGET.regular,
      paddingLeft: SPACING.md,
    },
    label: { flex: 1 },
  });
