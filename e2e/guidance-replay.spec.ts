import { getTargetSide } from '@/features/guidance/lib/directions';

import { createRandom } from './guidance/drive-simulator';
import { planRandomTrip, planWrongTurn, replayTrip, replayWrongTurn } from './guidance/replay';
import { createTripPlanner, getTrueSide, startSession } from './guidance/trips';
import { expect, test } from './support/fixtures';

const SEED = process.env.REPLAY_SEED ?? 'batignolles';
const DRIVE_COUNT = 200;
const ORIGINS_PER_SPOT = 3;
const REROUTE_DISTANCE_METERS = 60;

/** A receiver's error drifts over about ten seconds; errors that jump are the other extreme. */
const NOISE_MODELS = [
  { noiseName: 'drifting', correlation: 0.9 },
  { noiseName: 'independent', correlation: 0 },
];

test.describe('guidance on routes from the API', { tag: '@real-data' }, () => {
  test('the announced side is where the spot lies', async ({ stack }) => {
    test.slow();
    const planner = await createTripPlanner(stack.api.url);
    const random = createRandom(SEED);
    const routeCount = planner.targets.length * ORIGINS_PER_SPOT;

    let agreementCount = 0;
    for (const target of planner.targets) {
      const origins = planner.targets.filter(({ segment }) => segment !== target.segment);
      for (let index = 0; index < ORIGINS_PER_SPOT; index += 1) {
        const trip = await planner.planTrip(random.pickItem(origins).spot, target);
        if (getTargetSide(startSession(trip)) === getTrueSide(trip)) agreementCount += 1;
      }
    }

    console.log(`Seed ${SEED}: the side agrees on ${agreementCount} of ${routeCount} routes`);
    expect(agreementCount / routeCount).toBeGreaterThanOrEqual(0.999);
  });

  for (const { noiseName, correlation } of NOISE_MODELS) {
    test(`drives with ${noiseName} GPS noise arrive without a reroute`, async ({ stack }) => {
      const planner = await createTripPlanner(stack.api.url);
      const random = createRandom(SEED);

      const results = [];
      for (let index = 0; index < DRIVE_COUNT; index += 1) {
        results.push(replayTrip(await planRandomTrip(planner, random), random, correlation));
      }

      const correctCount = results.filter((result) => result.isCorrect).length;
      const rerouteCount = results.filter((result) => result.hasFalseReroute).length;
      const keptCardCount = results.filter((result) => result.keepsArrivalCard).length;
      console.log(
        `Seed ${SEED}, ${noiseName} noise, ${DRIVE_COUNT} drives: ${correctCount} correct, ` +
          `${rerouteCount} false reroutes, ${keptCardCount} keep the card while reversing in`,
      );
      expect(correctCount / DRIVE_COUNT).toBeGreaterThanOrEqual(0.99);
      expect(rerouteCount / DRIVE_COUNT).toBeLessThanOrEqual(0.01);
      expect(keptCardCount).toBe(DRIVE_COUNT);
    });

    test(`wrong turns with ${noiseName} GPS noise reroute`, async ({ stack }) => {
      const planner = await createTripPlanner(stack.api.url);
      const random = createRandom(SEED);

      const distancesMeters = [];
      for (let index = 0; index < DRIVE_COUNT; index += 1) {
        const wrongTurn = await planWrongTurn(planner, random);
        distancesMeters.push(replayWrongTurn(wrongTurn, random, correlation));
      }

      distancesMeters.sort((first, second) => first - second);
      const maxMeters = distancesMeters.at(-1)!;
      const withinDistanceCount = distancesMeters.filter(
        (meters) => meters >= 0 && meters <= REROUTE_DISTANCE_METERS,
      ).length;
      console.log(
        `Seed ${SEED}, ${noiseName} noise, ${DRIVE_COUNT} wrong turns: ${withinDistanceCount} reroute ` +
          `within ${REROUTE_DISTANCE_METERS} m, median ` +
          `${distancesMeters[DRIVE_COUNT / 2]!.toFixed(0)} m, maximum ${maxMeters.toFixed(0)} m`,
      );
      expect(maxMeters).toBeLessThan(Infinity);
      expect(withinDistanceCount / DRIVE_COUNT).toBeGreaterThanOrEqual(0.95);
    });
  }
});
