import Constants from 'expo-constants';

/** Returns the address that `app.config.ts` validated and embedded at build time. */
export function getApiUrl(): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') {
    throw new Error('extra.apiUrl is missing from the Expo app config.');
  }
  return apiUrl;
}
