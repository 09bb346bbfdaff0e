import type { ExpoConfig } from 'expo/config';

import { version } from '../../package.json';

const config: ExpoConfig = {
  name: 'Créneau Dev',
  slug: 'creneau',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  experiments: { reactCompiler: true },
  // dev/start.ts sets API_URL; index.ts replaces its loopback host.
  extra: { apiUrl: process.env.API_URL },
};

export default config;
