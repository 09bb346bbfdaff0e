import type { MapViewProps, PositionFix } from '@/services/types';

import { getRemainingPath } from './measured-route';
import { getFollowedTracking, type GuidanceSession } from './session';

/** The camera shows the next two junctions, then closes in on the bay. */
const ZOOM = { driving: 17.3, arrived: 18.4 };
const PITCH_DEGREES = 45;

type MapScene = Pick<MapViewProps, 'camera' | 'route' | 'driver'>;

/** Returns what the map shows: the car on its route, heading up, and the route that remains. */
export function getMapScene(session: GuidanceSession, fix: PositionFix | null): MapScene {
  const { tracking, target } = session;
  const path = tracking && getRemainingPath(tracking.route, tracking.progress.offsetMeters);
  const route = path?.polyline ?? null;
  if (!fix) return { camera: { type: 'bounds', positions: [target.spot] }, route, driver: null };

  const isOnPath = path && getFollowedTracking(session)?.offRouteFixCount === 0;
  const { lat, lng } = isOnPath ? path.position : fix;
  const headingDegrees = isOnPath ? path.bearingDegrees : session.headingDegrees;
  return {
    camera: {
      type: 'center',
      center: { lat, lng },
      zoom: session.state === 'arrived' ? ZOOM.arrived : ZOOM.driving,
      headingDegrees: headingDegrees ?? 0,
      pitchDegrees: PITCH_DEGREES,
    },
    route,
    driver: { lat, lng, headingDegrees, accuracyMeters: fix.accuracyMeters },
  };
}
