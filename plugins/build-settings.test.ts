import { readBuildSettings } from './build-settings';

const RELEASE_ENVIRONMENT = {
  APP_VARIANT: 'release',
  API_URL: 'https://api.example.com',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
};

describe('readBuildSettings', () => {
  it('defaults to a development build with the local API', () => {
    expect(readBuildSettings({})).toMatchObject({
      isRelease: false,
      apiUrl: 'http://localhost:8000',
    });
  });

  it('removes a trailing slash from API_URL', () => {
    const settings = readBuildSettings({ API_URL: 'http://192.168.1.20:8000/' });

    expect(settings.apiUrl).toBe('http://192.168.1.20:8000');
  });

  it('rejects an API_URL without a scheme', () => {
    expect(() => readBuildSettings({ API_URL: 'localhost:8000' })).toThrow(
      'API_URL must be an http:// or https:// URL',
    );
  });

  it('rejects an unknown APP_VARIANT', () => {
    expect(() => readBuildSettings({ APP_VARIANT: 'prod' })).toThrow(
      'APP_VARIANT must be "development" or "release"',
    );
  });

  it('rejects plain HTTP in a release', () => {
    const environment = { ...RELEASE_ENVIRONMENT, API_URL: 'http://api.example.com' };

    expect(() => readBuildSettings(environment)).toThrow('API_URL must be an https:// URL');
  });

  it('rejects a blank map key in a release', () => {
    const environment = { ...RELEASE_ENVIRONMENT, GOOGLE_MAPS_IOS_API_KEY: ' ' };

    expect(() => readBuildSettings(environment)).toThrow('GOOGLE_MAPS_IOS_API_KEY is required');
  });

  it('names every missing variable of a release in one error', () => {
    expect(() => readBuildSettings({ APP_VARIANT: 'release' })).toThrow(
      /API_URL.*\n.*GOOGLE_MAPS_IOS_API_KEY.*\n.*GOOGLE_MAPS_ANDROID_API_KEY/,
    );
  });
});
