import { lineString } from '@turf/helpers';
import { nearestPointOnLine } from '@turf/nearest-point-on-line';

import {
  getBearingDegrees,
  getDistanceMeters,
  toGeoJsonLine,
  toGeoJsonPosition,
  type Coordinates,
  type LatLng,
} from '@/lib/geometry';

import { buildStationaryCar, deviceStore } from './device-store';
import { getPositionAlong, getVertexOffsetsMeters } from './polyline';
import type { Car, DriveOptions } from './types';

/** About 30 km/h, the limit in Paris. */
const DEFAULT_SPEED_METERS_PER_SECOND = 8;
/** The heading is that of the last meter driven. */
const HEADING_BASELINE_METERS = 1;
/** A car this close to where it last was on the route has not been moved by hand. */
const SAME_POSITION_METERS = 3;
/** Absorbs rounding in the remaining distance. */
const MIN_STEP_METERS = 0.1;

/** Places the simulated car, or drives it along the route that `getRoute` returns at each step. */
export function createCarControl(getRoute: () => Coordinates[] | null) {
  let alongMeters = 0;
  let activeDrive: AbortController | undefined;

  function locateCar(route: Coordinates[], car: LatLng): number {
    // A route can use a street twice, so a known offset is preferred to the nearest point: the
    // last one, or 0 once the app has dropped the part already driven.
    const getGapMeters = (meters: number) =>
      getDistanceMeters(getPositionAlong(route, meters), car);
    const knownMeters = getGapMeters(alongMeters) < getGapMeters(0) ? alongMeters : 0;
    if (getGapMeters(knownMeters) < SAME_POSITION_METERS) return knownMeters;
    const line = lineString(toGeoJsonLine(route));
    return nearestPointOnLine(line, toGeoJsonPosition(car), { units: 'meters' }).properties
      .totalDistance;
  }

  /** Returns the distance driven, which is 0 once the car has arrived or has no route. */
  function advanceCar(maxStepMeters: number, stopBeforeEndMeters: number): number {
    const route = getRoute();
    const { car } = deviceStore.getState();
    if (!car || !route || route.length < 2) return 0;

    const startMeters = locateCar(route, car);
    const remainingMeters =
      getVertexOffsetsMeters(route).at(-1)! - stopBeforeEndMeters - startMeters;
    const stepMeters = Math.min(maxStepMeters, remainingMeters);
    if (stepMeters < MIN_STEP_METERS) return 0;

    alongMeters = startMeters + stepMeters;
    const position = getPositionAlong(route, alongMeters);
    const previous = getPositionAlong(route, Math.max(0, alongMeters - HEADING_BASELINE_METERS));
    const headingDegrees = getBearingDegrees(previous, position);
    deviceStore.setState({
      car: { ...car, ...position, headingDegrees, speedMetersPerSecond: maxStepMeters },
    });
    return stepMeters;
  }

  function moveCar(position: LatLng & Partial<Car>): void {
    activeDrive?.abort();
    deviceStore.setState({ car: buildStationaryCar(position) });
  }

  function stopDriving(): void {
    const { car } = deviceStore.getState();
    if (car) moveCar({ ...car, speedMetersPerSecond: 0 });
  }

  async function driveRoute({
    stopBeforeEndMeters = 0,
    maxDistanceMeters = Infinity,
    speedMetersPerSecond = DEFAULT_SPEED_METERS_PER_SECOND,
    fixIntervalMs = 1000,
  }: DriveOptions = {}): Promise<void> {
    if (!getRoute()) throw new Error('driveRoute requires a map that shows a route.');
    activeDrive?.abort();
    activeDrive = new AbortController();
    const { signal } = activeDrive;

    let drivenMeters = 0;
    while (!signal.aborted) {
      const maxStepMeters = Math.min(speedMetersPerSecond, maxDistanceMeters - drivenMeters);
      const stepMeters = advanceCar(maxStepMeters, stopBeforeEndMeters);
      if (stepMeters === 0) return stopDriving();
      drivenMeters += stepMeters;
      await new Promise((resolve) => setTimeout(resolve, fixIntervalMs));
    }
  }

  return { moveCar, driveRoute, stopDriving };
}
