import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { toast } from 'sonner-native';

import { resetStores } from './stores';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
  };
});
// Jest performs no layout, and the map's sheet waits for a height.
jest.mock('@/hooks/use-layout-height', () => ({ useLayoutHeight: () => [300, () => undefined] }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  const { registerStore } = jest.requireActual('./stores');
  return { ...zustand, create: (initializer) => registerStore(zustand.create(initializer)) };
});

setUpTests();

// Node's own implementation ignores fake timers. This is what Expo installs on a phone.
const { timeout: createNodeTimeoutSignal } = AbortSignal;
AbortSignal.timeout = (delayMs) => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), delayMs).unref?.();
  return controller.signal;
};

// Every test file in a Jest worker shares the AbortSignal class.
afterAll(() => {
  AbortSignal.timeout = createNodeTimeoutSignal;
});

afterEach(async () => {
  cleanup();
  toast.dismiss();
  resetStores();
  await AsyncStorage.clear();
});
