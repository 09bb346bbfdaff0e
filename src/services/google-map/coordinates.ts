import type { LatLng as NativeLatLng } from 'react-native-maps';

import type { Coordinates, LatLng } from '@/lib/geometry';

export function toNativeLatLng({ lat, lng }: LatLng): NativeLatLng {
  return { latitude: lat, longitude: lng };
}

export function toNativePath(line: Coordinates[]): NativeLatLng[] {
  return line.map(([latitude, longitude]) => ({ latitude, longitude }));
}
