import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { VehicleSize } from '@/api/types';
import { FadeIn } from '@/components/fade-in';
import { getCardStyle } from '@/components/surfaces';
import { SPACING, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

import { VehicleDrawing } from './vehicle-drawing';
import { VehiclePicker } from './vehicle-picker';

/** Holds the largest vehicle and its bay. */
const VIEW_BOX = '-160 -110 320 126';

interface VehicleCardProps {
  size: VehicleSize;
  onSelect: (size: VehicleSize) => void;
}

export function VehicleCard({ size, onSelect }: VehicleCardProps) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.card}>
      <FadeIn key={size} aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
          <VehicleDrawing size={size} />
        </Svg>
      </FadeIn>
      <VehiclePicker size={size} onSelect={onSelect} />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: { ...getCardStyle(colors), gap: SPACING.md, padding: SPACING.md },
    drawing: { height: 112 },
  });
