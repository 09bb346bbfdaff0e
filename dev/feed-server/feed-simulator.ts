import seedrandom from 'seedrandom';

import { drawProbability, getVacancyRatio } from './occupancy';
import type { Snapshot, SpotRecord, SpotStatus } from './snapshot';

const SEED = 'arrivals-and-departures';
/** Short enough that a target is sometimes lost on the way, as it is in Paris. */
const MEAN_VACANCY_SECONDS = 240;

type SimulatedSpot = {
  record: SpotRecord & { updatedAt: string };
  vacancyRatio: number;
  /** Set by a control request; the simulation then leaves the status alone. */
  isPinned: boolean;
};

function countFreeSpots(spots: SpotRecord[]): number {
  return spots.filter((spot) => spot.status === 'free').length;
}

/** The state of one snapshot under seeded arrivals and departures. */
export class FeedSimulator {
  private readonly random = seedrandom(SEED);
  private readonly spots: Map<string, SimulatedSpot>;

  constructor(private readonly snapshot: Snapshot) {
    const updatedAt = new Date().toISOString();
    this.spots = new Map(
      snapshot.spots.map((spot) => [
        spot.id,
        {
          record: { ...spot, updatedAt },
          vacancyRatio: getVacancyRatio(spot.segmentId),
          isPinned: false,
        },
      ]),
    );
  }

  /** Sets a status that the simulation will not change. Returns false for an unknown `spotId`. */
  pinStatus(spotId: string, status: SpotStatus): boolean {
    const spot = this.spots.get(spotId);
    if (!spot) return false;
    spot.isPinned = true;
    this.setStatus(spot, status);
    return true;
  }

  advanceTime(elapsedSeconds: number): void {
    const arrivalChance = elapsedSeconds / MEAN_VACANCY_SECONDS;
    for (const spot of this.spots.values()) {
      if (spot.isPinned) continue;
      // Departures balance arrivals when the free share equals the segment's vacancy ratio.
      const departureChance = (arrivalChance * spot.vacancyRatio) / (1 - spot.vacancyRatio);
      const { status } = spot.record;
      if (status === 'free' && this.random() < arrivalChance) this.setStatus(spot, 'taken');
      if (status === 'taken' && this.random() < departureChance) this.setStatus(spot, 'free');
    }
  }

  /** Returns the upstream response, with every zone and segment confirmed now. */
  buildResponse() {
    const updatedAt = new Date().toISOString();
    const spots = [...this.spots.values()].map((spot) => spot.record);

    const spotsBySegmentId = new Map(
      this.snapshot.segments.map(({ id }) => [id, [] as SpotRecord[]]),
    );
    spots.forEach((spot) => spotsBySegmentId.get(spot.segmentId)?.push(spot));

    const segments = this.snapshot.segments.map((segment) => {
      const segmentSpots = spotsBySegmentId.get(segment.id) ?? [];
      const probability = Math.max(0, ...segmentSpots.map((spot) => spot.probability));
      return { ...segment, freeCount: countFreeSpots(segmentSpots), probability, updatedAt };
    });
    const zones = this.snapshot.zones.map((zone) => {
      const freeCount = segments
        .filter((segment) => segment.zoneId === zone.id)
        .reduce((total, segment) => total + segment.freeCount, 0);
      return { ...zone, freeCount, updatedAt };
    });
    return { zones, segments, spots };
  }

  private setStatus(spot: SimulatedSpot, status: SpotStatus): void {
    const probability = drawProbability(this.random, status);
    spot.record = { ...spot.record, status, probability, updatedAt: new Date().toISOString() };
  }
}
