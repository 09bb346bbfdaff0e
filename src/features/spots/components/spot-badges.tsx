import { useTranslation } from 'react-i18next';

import type { SpotStatus, SpotType } from '@/api/types';
import { Badge } from '@/components/badge';
import type { IconName } from '@/components/icon';
import type { Tone } from '@/components/tones';

export const SPOT_TYPE_ICONS: Record<SpotType, IconName> = {
  standard: 'car-outline',
  delivery: 'cube-outline',
  disabled: 'accessibility-outline',
  carpool: 'people-outline',
  evCharging: 'flash-outline',
  shortStop: 'timer-outline',
};

const STATUS_STYLES: Record<SpotStatus, { tone: Tone; icon: IconName }> = {
  free: { tone: 'success', icon: 'checkmark-circle' },
  taken: { tone: 'danger', icon: 'close-circle' },
  unknown: { tone: 'neutral', icon: 'help-circle' },
};

export function SpotStatusBadge({ status }: { status: SpotStatus }) {
  const { t } = useTranslation();
  return <Badge label={t(`spots.status.${status}`)} {...STATUS_STYLES[status]} />;
}

/** The condition for using a reserved spot. Renders nothing for a standard one. */
export function SpotConditionBadge({ type }: { type: SpotType }) {
  const { t } = useTranslation();
  if (type === 'standard') return null;
  return <Badge label={t(`spots.condition.${type}`)} tone="warning" icon="alert-circle" />;
}
