import Constants from 'expo-constants';
import { notificationAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { speak, stop } from 'expo-speech';
import { Appearance, AppState } from 'react-native';

import { createDeviceServices } from '.';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('./google-map/google-map', () => ({}));
jest.mock('./notifier', () => ({ createNotifier: jest.fn() }));
jest.mock('./sqlite', () => ({}));

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig = { extra: { apiUrl: 'https://api.example.com' } };
});

describe('apiUrl', () => {
  it('comes from the app config', () => {
    expect(createDeviceServices().apiUrl).toBe('https://api.example.com');
  });

  it('is named in the error when it is missing', () => {
    Constants.expoConfig = { extra: {} };

    expect(createDeviceServices).toThrow('extra.apiUrl is missing');
  });
});

describe('speech', () => {
  it('speaks in the given language', () => {
    createDeviceServices().speech.speak('Tournez à droite', 'fr-FR');

    expect(speak).toHaveBeenCalledWith(
      'Tournez à droite',
      expect.objectContaining({ language: 'fr-FR' }),
    );
  });

  it("empties the library's queue first", () => {
    createDeviceServices().speech.speak('Turn right', 'en-GB');

    const [stopCallIndex] = jest.mocked(stop).mock.invocationCallOrder;
    const [speakCallIndex] = jest.mocked(speak).mock.invocationCallOrder;
    expect(stopCallIndex).toBeLessThan(speakCallIndex);
  });
});

describe('haptics', () => {
  it.each([
    ['playWarning', 'warning'],
    ['playSuccess', 'success'],
  ] as const)('%s plays the %s feedback', (method, expectedType) => {
    createDeviceServices().haptics[method]();

    expect(notificationAsync).toHaveBeenCalledWith(expectedType);
  });
});

describe('watchForeground', () => {
  it("ignores iOS's inactive state", () => {
    const listener = jest.fn();
    createDeviceServices().watchForeground(listener);
    const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall;

    for (const state of ['inactive', 'background', 'active'] as const) emitState(state);

    expect(listener.mock.calls).toEqual([[false], [true]]);
  });
});

describe('keepScreenAwake', () => {
  it('releases the tag that it acquired', () => {
    const releaseScreen = createDeviceServices().keepScreenAwake();
    expect(deactivateKeepAwake).not.toHaveBeenCalled();

    releaseScreen();

    const [tag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall;
    expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
  });
});

describe('setNativeAppearance', () => {
  it.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ] as const)('sets %s as the colour scheme %s', (appearance, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

    createDeviceServices().setNativeAppearance(appearance);

    expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
  });
});
