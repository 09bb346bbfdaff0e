import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's height in points, 0 before its first layout, and its `onLayout` handler. */
export function useLayoutHeight(): [number, (event: LayoutChangeEvent) => void] {
  const [height, setHeight] = useState(0);
  return [height, (event) => setHeight(Math.round(event.nativeEvent.layout.height))];
}
