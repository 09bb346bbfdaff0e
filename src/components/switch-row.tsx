import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { RADIUS, type Palette } from '@/constants/design';
import { useStyles } from '@/hooks/use-theme';
import { joinStyles } from '@/lib/join-styles';

import { PressableRow, type RowProps } from './row';

/** In points. */
const THUMB_DIAMETER = 24;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Omit<RowProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles(createStyles);
  const thumbOffsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, { duration: 200 }) }],
  }));

  return (
    <PressableRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={joinStyles(styles, 'track', { activeTrack: isOn })}>
          <Animated.View style={[styles.thumb, thumbOffsetStyle]} />
        </View>
      }
    />
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    track: {
      width: THUMB_DIAMETER + THUMB_TRAVEL + 2 * TRACK_PADDING,
      padding: TRACK_PADDING,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.neutral,
    },
    activeTrack: { backgroundColor: colors.accent },
    thumb: {
      width: THUMB_DIAMETER,
      height: THUMB_DIAMETER,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.onAccent,
    },
  });
