import { Pressable, View } from 'react-native';

import type { MapViewProps, Services, SqlConnection } from '@/services/types';

import { Emitter } from './emitter';
import { FakeLocation } from './fake-location';
import { FakeNotifier } from './fake-notifier';
import { FakeServer } from './fake-server';

/** Exposes its props through the `map` test id, and its pins as buttons. */
function FakeMapView(mapProps: MapViewProps) {
  return (
    <View testID="map" {...{ mapProps }}>
      {mapProps.pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.accessibilityLabel}
          onPress={() => mapProps.onPinPress?.(pin.id)}
        />
      ))}
    </View>
  );
}

export class FakeDevice {
  readonly server = new FakeServer();
  readonly location = new FakeLocation();
  readonly notifier = new FakeNotifier();
  readonly services: Services;
  isScreenAwake = false;

  private readonly connectivity = new Emitter<boolean>();
  private readonly foreground = new Emitter<boolean>();

  constructor(readonly connection: SqlConnection) {
    this.services = {
      apiUrl: 'http://api.test',
      fetch: this.server.fetch,
      openDatabase: jest.fn(async () => connection),
      MapView: FakeMapView,
      location: this.location,
      notifier: this.notifier,
      speech: { speak: jest.fn(), stop: jest.fn() },
      haptics: { playWarning: jest.fn(), playSuccess: jest.fn() },
      watchConnectivity: (listener) => {
        listener(this.server.isReachable);
        return this.connectivity.subscribe(listener);
      },
      watchForeground: (listener) => {
        listener(true);
        return this.foreground.subscribe(listener);
      },
      keepScreenAwake: () => {
        this.isScreenAwake = true;
        return () => void (this.isScreenAwake = false);
      },
      openSettings: jest.fn(async () => undefined),
      setNativeAppearance: jest.fn(),
    };
  }

  setOnline(isOnline: boolean) {
    this.server.isReachable = isOnline;
    this.connectivity.emit(isOnline);
  }

  setForeground(isForeground: boolean) {
    this.foreground.emit(isForeground);
  }
}
