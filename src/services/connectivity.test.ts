import * as Network from 'expo-network';

import { watchConnectivity } from './connectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })),
  getNetworkStateAsync: jest.fn(),
}));

const library = jest.mocked(Network);
const ONLINE = { isConnected: true, isInternetReachable: true };
const OFFLINE = { isConnected: false, isInternetReachable: false };

beforeEach(() => {
  jest.useFakeTimers();
  library.getNetworkStateAsync.mockResolvedValue(ONLINE);
});

it.each([
  [ONLINE, true],
  [OFFLINE, false],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{}, true],
])('reports the initial state %j as isOnline: %s', async (state, expectedIsOnline) => {
  library.getNetworkStateAsync.mockResolvedValue(state);
  const listener = jest.fn();

  watchConnectivity(listener);
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
});

it('drops an initial state that arrives after a change', async () => {
  const listener = jest.fn();
  watchConnectivity(listener);
  const [emitState] = library.addNetworkStateListener.mock.lastCall;

  emitState(OFFLINE);
  await jest.runAllTimersAsync();

  expect(listener.mock.calls).toEqual([[false]]);
});

it('reports nothing after it was unsubscribed', async () => {
  const listener = jest.fn();
  const unsubscribe = watchConnectivity(listener);

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(listener).not.toHaveBeenCalled();
  expect(library.addNetworkStateListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
