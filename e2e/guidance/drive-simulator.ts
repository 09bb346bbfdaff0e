import seedrandom from 'seedrandom';

import type { Route } from '@/api/types';
import { getBearingDegrees, movePosition, type LatLng } from '@/lib/geometry';
import type { PositionFix } from '@/services/types';

import { getPositionAlong, getVertexOffsetsMeters } from '../../dev/preview/device/polyline';

/** Standard deviations. The position's applies to each axis. */
const POSITION_NOISE_METERS = 8;
const HEADING_NOISE_DEGREES = 10;
const SPEED_NOISE_METERS_PER_SECOND = 0.3;
/** Phones report the radius that holds 68% of fixes, which is 1.5 standard deviations. */
const REPORTED_ACCURACY_METERS = 1.5 * POSITION_NOISE_METERS;

const ACCELERATION_METERS_PER_SECOND_SQUARED = 1.5;
const TURN_SPEED_METERS_PER_SECOND = 3.5;
const PARKING_SPEED_METERS_PER_SECOND = 1.2;
const STOP_PROBABILITY = 0.5;
const OVERSHOOT_METERS = 10;

export type Random = ReturnType<typeof createRandom>;

export function createRandom(seed: string) {
  const getUniform = seedrandom(seed);
  return {
    getBetween: (minimum: number, maximum: number) => minimum + getUniform() * (maximum - minimum),
    getGaussian: () =>
      Math.sqrt(-2 * Math.log(1 - getUniform())) * Math.cos(2 * Math.PI * getUniform()),
    pickItem: <Item>(items: Item[]) => items[Math.floor(getUniform() * items.length)]!,
  };
}

/** The car's true state at one second of a drive. */
export interface CarState extends LatLng {
  offsetMeters: number;
  headingDegrees: number;
  speedMetersPerSecond: number;
}

/** Drives `route` at 20 to 30 km/h, slowing for each maneuver and stopping before half of them. */
export function simulateDrive({ polyline, maneuvers }: Route, random: Random): CarState[] {
  const getPosition = (meters: number) => getPositionAlong(polyline, meters);
  const vertexOffsets = getVertexOffsetsMeters(polyline);
  const lengthMeters = vertexOffsets.at(-1)!;
  const junctionOffsets = maneuvers.slice(1, -1).map((item) => vertexOffsets[item.polylineIndex]!);
  const stopOffsets = junctionOffsets
    .filter(() => random.getBetween(0, 1) < STOP_PROBABILITY)
    .map((offset) => Math.max(0, offset - random.getBetween(5, 15)))
    .sort((first, second) => first - second);
  const cruiseSpeed = random.getBetween(5.5, 8.3);

  const states: CarState[] = [];
  let offsetMeters = 0;
  let speed = 0;
  const recordState = () => {
    const [behind, ahead] = [getPosition(offsetMeters - 1), getPosition(offsetMeters + 1)];
    const headingDegrees = getBearingDegrees(behind, ahead);
    states.push({
      ...getPosition(offsetMeters),
      offsetMeters,
      headingDegrees,
      speedMetersPerSecond: speed,
    });
  };
  /** The highest speed from which the car can slow to `finalSpeed` by `targetMeters`. */
  const getSpeedLimit = (targetMeters: number, finalSpeed: number) =>
    Math.sqrt(
      finalSpeed ** 2 +
        2 * ACCELERATION_METERS_PER_SECOND_SQUARED * Math.abs(targetMeters - offsetMeters),
    );

  for (const stopMeters of [...stopOffsets, lengthMeters]) {
    while (offsetMeters < stopMeters) {
      speed = Math.min(
        cruiseSpeed,
        speed + ACCELERATION_METERS_PER_SECOND_SQUARED,
        getSpeedLimit(stopMeters, 0),
        ...junctionOffsets.map((offset) => getSpeedLimit(offset, TURN_SPEED_METERS_PER_SECOND)),
      );
      offsetMeters = Math.min(stopMeters, offsetMeters + speed);
      recordState();
    }
    speed = 0;
    const waitSeconds = stopMeters === lengthMeters ? 1 : random.getBetween(5, 45);
    for (let second = 0; second < waitSeconds; second += 1) recordState();
  }
  return states;
}

/** From `car`, level with the spot: pulls past it, waits, reverses in and stays there. */
export function simulateParking(car: CarState): CarState[] {
  const stepCount = Math.ceil(OVERSHOOT_METERS / PARKING_SPEED_METERS_PER_SECOND);
  const buildState = (step: number, speed: number, turnDegrees = 0): CarState => {
    const meters = (OVERSHOOT_METERS * step) / stepCount;
    return {
      ...movePosition(car, meters, car.headingDegrees),
      offsetMeters: car.offsetMeters + meters,
      headingDegrees: (car.headingDegrees + turnDegrees) % 360,
      speedMetersPerSecond: speed,
    };
  };
  const steps = Array.from({ length: stepCount }, (_, index) => index + 1);
  return [
    ...steps.map((step) => buildState(step, PARKING_SPEED_METERS_PER_SECOND)),
    ...steps.map(() => buildState(stepCount, 0)),
    ...steps.map((step) => buildState(stepCount - step, PARKING_SPEED_METERS_PER_SECOND, 180)),
    ...steps.map(() => buildState(0, 0)),
  ];
}

/**
 * Returns a receiver that turns each second's true state into a noisy fix. `correlation` is the
 * share of the position error that carries over to the next second: 0 jumps, 0.9 drifts.
 */
export function createReceiver(random: Random, correlation: number) {
  const getNextError = (previousMeters: number) =>
    correlation * previousMeters +
    Math.sqrt(1 - correlation ** 2) * POSITION_NOISE_METERS * random.getGaussian();
  let northMeters = POSITION_NOISE_METERS * random.getGaussian();
  let eastMeters = POSITION_NOISE_METERS * random.getGaussian();
  let timestampMs = 0;

  return (car: CarState): PositionFix => {
    northMeters = getNextError(northMeters);
    eastMeters = getNextError(eastMeters);
    timestampMs += 1000;
    const headingErrorDegrees =
      car.speedMetersPerSecond === 0
        ? random.getBetween(0, 360)
        : HEADING_NOISE_DEGREES * random.getGaussian();
    return {
      ...movePosition(movePosition(car, northMeters, 0), eastMeters, 90),
      accuracyMeters: REPORTED_ACCURACY_METERS,
      headingDegrees: (car.headingDegrees + headingErrorDegrees + 360) % 360,
      speedMetersPerSecond: Math.abs(
        car.speedMetersPerSecond + SPEED_NOISE_METERS_PER_SECOND * random.getGaussian(),
      ),
      timestampMs,
    };
  };
}
