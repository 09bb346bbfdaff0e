import type { Maneuver, Route } from '@/api/types';
import { getDirections, getTargetSide } from '@/features/guidance/lib/directions';
import type { GuidanceSession } from '@/features/guidance/lib/session';
import { reduceSession } from '@/features/guidance/lib/session-reducer';

import {
  createReceiver,
  simulateDrive,
  simulateParking,
  type CarState,
  type Random,
} from './drive-simulator';
import { getTrueSide, startSession, type Trip, type TripPlanner } from './trips';
import { getVertexOffsetsMeters } from '../../dev/preview/device/polyline';

/** Shorter trips start on the arrival card and have no maneuver to skip. */
const MIN_TRIP_METERS = 200;
/** A wrong turn comes after the car has set off, and both roads go on after it. */
const MIN_METERS_BEFORE_WRONG_TURN = 50;
const MIN_METERS_AFTER_WRONG_TURN = 150;
/** The simulated car stops at least this far before a junction. */
const STOP_LINE_METERS = 5;

interface Frame {
  car: CarState;
  session: GuidanceSession;
  /** The polyline indices of the maneuvers in the banner. */
  shownIndices: number[];
}

function getShownIndices(session: GuidanceSession): number[] {
  const directions = getDirections(session, session.tracking?.origin ?? null);
  if (directions.type !== 'route') return [];
  return [directions.nextStep, directions.followingStep].flatMap((step) =>
    step ? [step.polylineIndex] : [],
  );
}

function replayStates(trip: Trip, cars: CarState[], random: Random, correlation: number): Frame[] {
  const receiveFix = createReceiver(random, correlation);
  let session = startSession(trip);
  const firstFrame = { car: { ...cars[0]!, offsetMeters: 0 }, session };
  const frames = cars.map((car) => {
    session = reduceSession(session, { type: 'positionChanged', fix: receiveFix(car) });
    return { car, session };
  });
  return [firstFrame, ...frames].map((frame) => ({
    ...frame,
    shownIndices: getShownIndices(frame.session),
  }));
}

/** Skipped: never shown before the car reached it or, for a turn, gone before the stop line. */
function isSkipped(maneuver: Maneuver, offsetMeters: number, frames: Frame[]): boolean {
  const isShown = (frame: Frame) => frame.shownIndices.includes(maneuver.polylineIndex);
  if (!frames.some((frame) => isShown(frame) && frame.car.offsetMeters <= offsetMeters))
    return true;

  const isTurn = /^(sharp )?(left|right)$|^uturn$/.test(maneuver.modifier ?? '');
  const nextFrame = frames[frames.findLastIndex(isShown) + 1];
  return isTurn && !!nextFrame && nextFrame.car.offsetMeters <= offsetMeters - STOP_LINE_METERS;
}

function hasRerouted({ session }: Frame): boolean {
  return session.routeRequestId > 1;
}

export async function planRandomTrip(planner: TripPlanner, random: Random): Promise<Trip> {
  for (;;) {
    const origin = random.pickItem(planner.targets).spot;
    const trip = await planner.planTrip(origin, random.pickItem(planner.targets));
    if (trip.route.distanceMeters >= MIN_TRIP_METERS) return trip;
  }
}

/** Drives `trip` as planned, then pulls past the spot and reverses in. */
export function replayTrip(trip: Trip, random: Random, correlation: number) {
  const driveCars = simulateDrive(trip.route, random);
  const parkingCars = simulateParking(driveCars.at(-1)!);
  const frames = replayStates(trip, [...driveCars, ...parkingCars], random, correlation);
  const showsArrival = ({ session }: Frame) =>
    session.state === 'arrived' && getTargetSide(session) === getTrueSide(trip);

  const vertexOffsets = getVertexOffsetsMeters(trip.route.polyline);
  const hasSkippedManeuver = trip.route.maneuvers
    .slice(1, -1)
    .some((maneuver) => isSkipped(maneuver, vertexOffsets[maneuver.polylineIndex]!, frames));

  return {
    isCorrect: showsArrival(frames[driveCars.length]!) && !hasSkippedManeuver,
    hasFalseReroute: frames.some(hasRerouted),
    keepsArrivalCard: frames.slice(-parkingCars.length).every(showsArrival),
  };
}

export interface WrongTurn {
  trip: Trip;
  /** A real route from the same origin to another spot, which the car follows instead. */
  drivenRoute: Route;
  divergenceMeters: number;
}

export async function planWrongTurn(planner: TripPlanner, random: Random): Promise<WrongTurn> {
  for (;;) {
    const trip = await planRandomTrip(planner, random);
    const { route } = await planner.planTrip(trip.origin, random.pickItem(planner.targets));
    const divergenceIndex = route.polyline.findIndex(
      (vertex, index) => String(vertex) !== String(trip.route.polyline[index]),
    );
    const divergenceMeters = getVertexOffsetsMeters(route.polyline)[divergenceIndex - 1] ?? 0;
    const isUsable =
      divergenceMeters >= MIN_METERS_BEFORE_WRONG_TURN &&
      Math.min(route.distanceMeters, trip.route.distanceMeters) - divergenceMeters >=
        MIN_METERS_AFTER_WRONG_TURN &&
      // A route that ends on the shared road differs by its last vertex only.
      divergenceIndex < Math.min(route.polyline.length, trip.route.polyline.length) - 1;
    if (isUsable) return { trip, drivenRoute: route, divergenceMeters };
  }
}

/** Returns how far past the wrong turn the session asked for a new route; Infinity if never. */
export function replayWrongTurn(wrongTurn: WrongTurn, random: Random, correlation: number): number {
  const { trip, drivenRoute, divergenceMeters } = wrongTurn;
  const frames = replayStates(trip, simulateDrive(drivenRoute, random), random, correlation);
  return (frames.find(hasRerouted)?.car.offsetMeters ?? Infinity) - divergenceMeters;
}
