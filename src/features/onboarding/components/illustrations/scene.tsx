import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { RADIUS, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';

/** The origin is the centre. A short frame crops the top and bottom, down to about ±90 units. */
const VIEW_BOX = '-180 -250 360 500';

/** A decorative drawing that fills the free height of its page. */
export function Scene({ children }: { children: ReactNode }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.frame}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMid slice">
          {children}
        </Svg>
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    frame: {
      flexGrow: 1,
      minHeight: 180,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.borderStrong,
      borderRadius: RADIUS.sheet,
    },
  });
