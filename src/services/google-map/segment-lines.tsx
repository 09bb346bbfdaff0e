import { memo, useEffect, useRef } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import type { MapSegment } from '../types';
import { toNativePath } from './coordinates';
import { SHAPE_Z_INDEX } from './z-index';

const DASH_LENGTH_POINTS = 5;

/** About 5 points at zoom 16 in Paris. */
const DASH_LENGTH_METERS = 8;

/** react-native-maps reads a dash length in metres on iOS and in physical pixels on Android. */
function getDashPattern(): number[] {
  const length =
    Platform.OS === 'ios'
      ? DASH_LENGTH_METERS
      : PixelRatio.getPixelSizeForLayoutSize(DASH_LENGTH_POINTS);
  return [length, length];
}

interface SegmentLineProps extends MapSegment {
  onPress: (segmentId: string) => void;
}

// React Compiler memoises a list as a whole. `memo` skips each element whose fields are equal.
const SegmentLine = memo(function SegmentLine({
  id,
  geometry,
  color,
  width,
  isHatched,
  onPress,
}: SegmentLineProps) {
  return (
    <Polyline
      coordinates={toNativePath(geometry)}
      strokeColor={color}
      strokeWidth={width}
      // Android draws dots instead of dashes with a round cap.
      lineCap={isHatched ? 'butt' : 'round'}
      lineDashPattern={isHatched ? getDashPattern() : undefined}
      zIndex={SHAPE_Z_INDEX.segment}
      tappable
      onPress={() => onPress(id)}
    />
  );
});

interface SegmentLinesProps {
  segments: MapSegment[];
  onPress?: (segmentId: string) => void;
}

export function SegmentLines({ segments, onPress }: SegmentLinesProps) {
  // `onPress` usually closes over the feed and so changes on each poll. The lines get a stable
  // function instead, or every one of them would re-render.
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  }, [onPress]);
  const handlePress = (segmentId: string) => onPressRef.current?.(segmentId);

  // The native polyline ignores the removal of a dash pattern, so that change must remount it.
  return segments.map((segment) => (
    <SegmentLine key={`${segment.id}:${segment.isHatched}`} {...segment} onPress={handlePress} />
  ));
}
