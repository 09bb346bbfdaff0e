import { openDatabase } from '@/services/sqlite';
import type { Services } from '@/services/types';

import { createCarControl } from './car-control';
import { createPreviewServices, tapNotification } from './create-services';
import { buildStationaryCar, deviceStore } from './device-store';
import { installTextScale } from './text-scale';
import type { MapContent, PreviewControl, PreviewOptions } from './types';
import type { PreviewArea } from '../../feed-server/preview-area';
import { getTopmostMap, listVisibleMaps } from '../map/map-registry';
import { PreviewMapView } from '../map/preview-map-view';

async function readOptions(): Promise<PreviewOptions> {
  if (window.getPreviewOptions) return window.getPreviewOptions();
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const feedServerUrl = process.env.EXPO_PUBLIC_FEED_SERVER_URL;
  if (!apiUrl || !feedServerUrl) throw new Error('Start the preview with "npm run dev".');
  return { apiUrl, feedServerUrl };
}

function getMapContent(): MapContent | null {
  const props = getTopmostMap()?.props;
  if (!props) return null;
  const { camera, padding, coverage, segments, pins, route, driver } = props;
  return { camera, padding, coverage, segments, pins, route, driver };
}

function createControl(feedServerUrl: string): PreviewControl {
  return {
    ...createCarControl(() => getMapContent()?.route ?? null),
    feedServerUrl,
    device: deviceStore,
    getMapContent,
    tapNotification,
    openDatabase,
    isMapIdle: () => listVisibleMaps().every((map) => map.isIdle()),
    getMapCenter: () => getTopmostMap()?.getCenter() ?? null,
  };
}

/** Starts the simulated phone, exposes it as `window.preview`, and returns the app's services. */
export async function startDevice(): Promise<Services> {
  const { apiUrl, feedServerUrl, settings } = await readOptions();
  const response = await fetch(`${feedServerUrl}/preview-area`);
  const { basemap, carStart } = (await response.json()) as PreviewArea;

  deviceStore.setState({ car: buildStationaryCar(carStart), ...settings });
  installTextScale();
  window.preview = createControl(feedServerUrl);

  return createPreviewServices(apiUrl, (props) => (
    <PreviewMapView {...props} basemap={basemap} initialCenter={carStart} />
  ));
}
