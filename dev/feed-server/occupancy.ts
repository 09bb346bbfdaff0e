import seedrandom, { type PRNG } from 'seedrandom';

import type { SpotStatus } from './snapshot';

/** Long-run share of free spots in a segment. Most streets are nearly full; the mean is 8%. */
const VACANCY_RATIOS = [0.02, 0.03, 0.04, 0.06, 0.25];

const PROBABILITY_RANGES: Record<SpotStatus, [min: number, max: number]> = {
  free: [0.55, 0.97],
  unknown: [0.25, 0.5],
  taken: [0.02, 0.1],
};

export function getVacancyRatio(segmentId: string): number {
  return VACANCY_RATIOS[Math.floor(seedrandom(segmentId)() * VACANCY_RATIOS.length)]!;
}

/** Draws the probability that a spot with `status` is free when the driver arrives. */
export function drawProbability(random: PRNG, status: SpotStatus): number {
  const [min, max] = PROBABILITY_RANGES[status];
  return Number((min + random() * (max - min)).toFixed(2));
}
