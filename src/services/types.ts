import type { ComponentType } from 'react';

import type { Coordinates, Coverage, LatLng } from '@/lib/geometry';

export type Unsubscribe = () => void;

/** Everything the app needs from the device. An entry point creates it and passes it to `App`. */
export interface Services {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  openDatabase: () => Promise<SqlConnection>;
  MapView: ComponentType<MapViewProps>;
  location: LocationProvider;
  notifier: Notifier;
  speech: SpeechSynthesizer;
  haptics: Haptics;
  /** Calls `listener` with the current value, then on each change. */
  watchConnectivity: (listener: (isOnline: boolean) => void) => Unsubscribe;
  /** Calls `listener` when the app enters the foreground (true) or the background (false). */
  watchForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
  /** Prevents the screen from sleeping until the returned function is called. */
  keepScreenAwake: () => Unsubscribe;
  openSettings: (page: SettingsPage) => Promise<void>;
  /** Applies the appearance setting to native controls such as the keyboard and the picker. */
  setNativeAppearance: (appearance: 'system' | 'light' | 'dark') => void;
}

/** A page of the system settings. */
export type SettingsPage = 'app' | 'locationServices';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Executes one statement and returns each result row as an array of column values. */
  execute: (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>;
}

/**
 * `denied` can be requested again, `blocked` can only be changed in the system settings, and
 * `servicesOff` means that location is switched off for the whole device.
 */
export type LocationAccess =
  'undetermined' | 'precise' | 'approximate' | 'denied' | 'blocked' | 'servicesOff';

export interface PositionFix extends LatLng {
  /** Horizontal uncertainty radius; null when the device does not report one. */
  accuracyMeters: number | null;
  /** Direction of travel, clockwise from north; null when unknown. */
  headingDegrees: number | null;
  speedMetersPerSecond: number | null;
  timestampMs: number;
}

export interface LocationProvider {
  getAccess: () => Promise<LocationAccess>;
  /** Shows the system prompt for foreground location, if the system still allows it. */
  requestAccess: () => Promise<LocationAccess>;
  /** Reports about one fix a second. */
  watchPosition: (listener: (fix: PositionFix) => void) => Unsubscribe;
}

export interface NotificationText {
  title: string;
  body: string;
}

export interface Notifier {
  hasPermission: () => Promise<boolean>;
  /** Resolves to whether notifications are allowed after the system prompt. */
  requestPermission: () => Promise<boolean>;
  notify: (zoneId: string, text: NotificationText) => Promise<void>;
  watchTaps: (listener: (zoneId: string) => void) => Unsubscribe;
}

export interface SpeechSynthesizer {
  /** Interrupts the current utterance. `languageTag` is a BCP 47 tag such as `fr-FR`. */
  speak: (text: string, languageTag: string) => void;
  stop: () => void;
}

export interface Haptics {
  playWarning: () => void;
  playSuccess: () => void;
}

export type MapCamera =
  | { type: 'bounds'; positions: LatLng[]; isTight?: boolean }
  | { type: 'center'; center: LatLng; zoom: number; headingDegrees: number; pitchDegrees: number };

export interface MapSegment {
  id: string;
  geometry: Coordinates[];
  color: string;
  /** In points. */
  width: number;
  isHatched: boolean;
}

export type MapPinImage = 'rank1' | 'rank2' | 'rank3' | 'spot' | 'destination';

export interface MapPin {
  id: string;
  position: LatLng;
  image: MapPinImage;
  accessibilityLabel: string;
}

export interface MapViewProps {
  /**
   * Applied, with an animation, whenever the object or `padding` changes; null leaves the camera
   * where it is. `zoom` is on Google's scale (256-point tiles). `bounds` is north-up and flat,
   * keeps a margin for pins unless `isTight`, and does not zoom in beyond 18.
   */
  camera: MapCamera | null;
  /** Heights, in points, of the overlays that cover the map. The camera centres between them. */
  padding: { top: number; bottom: number };
  /** Outlined, with the outside dimmed. */
  coverage: Coverage | null;
  /** An element is a new object on each poll; only a changed field may redraw its line. */
  segments: MapSegment[];
  pins: MapPin[];
  route: Coordinates[] | null;
  /** Drawn as an arrow when `headingDegrees` is known, otherwise as a dot. */
  driver: Pick<PositionFix, 'lat' | 'lng' | 'accuracyMeters' | 'headingDegrees'> | null;
  onPinPress?: (pinId: string) => void;
  onSegmentPress?: (segmentId: string) => void;
  /** The user moved the camera with a gesture. */
  onCameraGesture?: () => void;
}
