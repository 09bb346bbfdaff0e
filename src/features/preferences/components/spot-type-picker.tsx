import { useTranslation } from 'react-i18next';

import { PressableRow } from '@/components/row';
import { RowGroup } from '@/components/section';
import { SPOT_TYPE_ICONS } from '@/features/spots/components/spot-badges';
import { SPOT_TYPES } from '@/features/spots/lib/eligibility';

import { SelectionIndicator } from './selection-indicator';
import { usePreferences, useToggleSpotType } from '../hooks/use-preferences';

export function SpotTypePicker() {
  const { t } = useTranslation();
  const { spotTypes } = usePreferences();
  const toggleSpotType = useToggleSpotType();

  return (
    <RowGroup role="group" aria-label={t('preferences.spotTypes.title')}>
      {SPOT_TYPES.map((type) => {
        const isSelected = spotTypes.includes(type);
        return (
          <PressableRow
            key={type}
            role="checkbox"
            aria-checked={isSelected}
            icon={SPOT_TYPE_ICONS[type]}
            tone={isSelected ? 'accent' : 'neutral'}
            title={t(`spots.type.${type}`)}
            description={
              type === 'standard'
                ? t('preferences.spotTypes.standardDescription')
                : t(`spots.condition.${type}`)
            }
            trailing={<SelectionIndicator shape="checkbox" isSelected={isSelected} />}
            onPress={() => toggleSpotType(type)}
          />
        );
      })}
    </RowGroup>
  );
}
