import type { StoreApi } from 'zustand';

import type { LatLng } from '@/lib/geometry';
import type {
  LocationAccess,
  MapViewProps,
  NotificationText,
  PositionFix,
  Services,
} from '@/services/types';

export type Car = Omit<PositionFix, 'timestampMs'>;

/** The inputs of the simulated phone. */
export interface DeviceSettings {
  /** Null while the receiver has no fix. */
  car: Car | null;
  locationAccess: LocationAccess;
  /** What `locationAccess` becomes when the app shows the system prompt. */
  locationPromptAnswer: LocationAccess;
  notificationPermission: 'undetermined' | 'granted' | 'denied';
  notificationPromptAnswer: 'granted' | 'denied';
  isOnline: boolean;
  isForeground: boolean;
  /** The system's text size; 2 is 200%. */
  textScale: number;
}

export type MapContent = Pick<
  MapViewProps,
  'camera' | 'padding' | 'coverage' | 'segments' | 'pins' | 'route' | 'driver'
>;

/** What the app has asked of the simulated phone. */
export interface DeviceRecords {
  notifications: (NotificationText & { zoneId: string })[];
  utterances: { text: string; languageTag: string }[];
  haptics: ('warning' | 'success')[];
  settingsOpenCount: number;
  positionWatcherCount: number;
  keepAwakeCount: number;
  appearance: 'system' | 'light' | 'dark';
}

export type DeviceState = DeviceSettings & DeviceRecords;

export interface DriveOptions {
  /** Stops this far before the end of the route. The default is 0. */
  stopBeforeEndMeters?: number;
  /** Stops after this distance, if that comes first. */
  maxDistanceMeters?: number;
  /** Each fix is one simulated second further along the route. */
  speedMetersPerSecond?: number;
  /** Real time between two fixes; 1000 is real time. */
  fixIntervalMs?: number;
}

/** `window.preview`, through which the panel and the end-to-end tests operate the phone. */
export interface PreviewControl {
  feedServerUrl: string;
  device: StoreApi<DeviceState>;
  /** The props of the topmost map, or null if none is on screen. */
  getMapContent(): MapContent | null;
  /** Whether every map on screen has finished moving and drawing. */
  isMapIdle(): boolean;
  getMapCenter(): LatLng | null;
  /** Ends any drive. By default the car is stationary, with no heading. */
  moveCar(position: LatLng & Partial<Car>): void;
  /** Drives along the topmost map's route, following a reroute, and resolves when the car stops. */
  driveRoute(options?: DriveOptions): Promise<void>;
  stopDriving(): void;
  tapNotification(zoneId: string): void;
  /** Connects to the app's SQLite database. */
  openDatabase: Services['openDatabase'];
}

export interface PreviewOptions {
  apiUrl: string;
  feedServerUrl: string;
  settings?: Partial<DeviceSettings>;
}

declare global {
  interface Window {
    /** Defined once the preview has started. */
    preview: PreviewControl;
    /** Defined by a test before the page loads; replaces the dev script's settings. */
    getPreviewOptions?: () => Promise<PreviewOptions>;
  }
}
