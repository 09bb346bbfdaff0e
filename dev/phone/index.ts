import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/app';
import { createDeviceServices } from '@/services';

import { resolveApiUrl } from './resolve-api-url';

const deviceServices = createDeviceServices();
const services = {
  ...deviceServices,
  apiUrl: resolveApiUrl(deviceServices.apiUrl, Constants.expoConfig?.hostUri),
};

registerRootComponent(() => createElement(App, { services }));
