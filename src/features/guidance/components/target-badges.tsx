import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SpotStatus, SpotType } from '@/api/types';
import { Badge } from '@/components/badge';
import { SPACING } from '@/constants/design';
import {
  SPOT_TYPE_ICONS,
  SpotConditionBadge,
  SpotStatusBadge,
} from '@/features/spots/components/spot-badges';

export function TargetBadges({ type, status }: { type: SpotType; status: SpotStatus }) {
  const { t } = useTranslation();
  return (
    <View style={styles.badges}>
      <SpotStatusBadge status={status} />
      <Badge label={t(`spots.type.${type}`)} icon={SPOT_TYPE_ICONS[type]} />
      <SpotConditionBadge type={type} />
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
