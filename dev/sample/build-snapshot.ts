import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { polygon } from '@turf/helpers';
import type { Position } from 'geojson';
import seedrandom, { type PRNG } from 'seedrandom';

import { getRoadsidePosition, listBlocks, listStreets, parseRing, type Block } from './geometry';
import { ZONE_TABLE } from './neighborhood';
import { drawProbability, getVacancyRatio } from '../feed-server/occupancy';
import type { SpotRecord, SpotStatus, Snapshot } from '../feed-server/snapshot';

const SEED = 'batignolles';
const SPOT_LENGTH_METERS = 5.5;
/** From the centre line to the middle of a bay. */
const KERB_OFFSET_METERS = 4;
/** Kept free at both ends of a block, so that a spot is nearest to its own street. */
const JUNCTION_CLEARANCE_METERS = 14;
const SPOTS_PER_BAY = { min: 3, max: 7 };
/** Doorways, crossings and terraces between two bays. */
const BAY_GAP_METERS = { min: 20, max: 60 };
/** Share of spots whose sensor reports nothing. */
const UNKNOWN_RATIO = 0.01;

const TYPE_WEIGHTS = {
  standard: 74,
  delivery: 9,
  disabled: 5,
  evCharging: 5,
  shortStop: 4,
  carpool: 3,
};
const SIZE_WEIGHTS = { cityCar: 6, compact: 14, sedan: 25, suv: 30, van: 25 };

type Bay = Pick<SpotRecord, 'side' | 'type'> & { positions: Position[] };

function drawInteger(random: PRNG, { min, max }: { min: number; max: number }): number {
  return min + Math.floor(random() * (max - min + 1));
}

function drawWeighted<Key extends string>(random: PRNG, weights: Record<Key, number>): Key {
  const keys = (Object.keys(weights) as Key[]).flatMap((key) => Array<Key>(weights[key]).fill(key));
  return keys[Math.floor(random() * keys.length)]!;
}

function drawStatus(random: PRNG, segmentId: string): SpotStatus {
  if (random() < UNKNOWN_RATIO) return 'unknown';
  return random() < getVacancyRatio(segmentId) ? 'free' : 'taken';
}

function drawBays(random: PRNG, block: Block, side: SpotRecord['side']): Bay[] {
  const bays: Bay[] = [];
  const endMeters = block.lengthMeters - JUNCTION_CLEARANCE_METERS;
  let startMeters = JUNCTION_CLEARANCE_METERS;
  while (startMeters < endMeters) {
    const spotCount = drawInteger(random, SPOTS_PER_BAY);
    const positions = Array.from({ length: spotCount }, (_, index) => index * SPOT_LENGTH_METERS)
      .map((offsetMeters) => startMeters + offsetMeters)
      .filter((alongMeters) => alongMeters < endMeters)
      .map((alongMeters) => getRoadsidePosition(block, side, alongMeters, KERB_OFFSET_METERS));
    bays.push({ side, type: drawWeighted(random, TYPE_WEIGHTS), positions });
    startMeters += spotCount * SPOT_LENGTH_METERS + drawInteger(random, BAY_GAP_METERS);
  }
  return bays;
}

function convertToLatLng([lng, lat]: Position): [number, number] {
  return [lat!, lng!];
}

/** Returns the sample's inventory and initial statuses; every call returns the same data. */
export function buildSnapshot(): Snapshot {
  const random = seedrandom(SEED);
  const zones = ZONE_TABLE.map(([name, outline], index) => ({
    id: `zone-${index + 1}`,
    name,
    ring: parseRing(outline),
  }));
  const findZone = (position: Position) =>
    zones.find((zone) => booleanPointInPolygon(position, polygon([zone.ring])));

  const segments: Snapshot['segments'] = [];
  const spots: Snapshot['spots'] = [];
  for (const street of listStreets()) {
    for (const block of listBlocks(street)) {
      const coveredSpots = [...drawBays(random, block, 'odd'), ...drawBays(random, block, 'even')]
        .flatMap(({ positions, ...bay }) => positions.map((position) => ({ ...bay, position })))
        .filter(({ position }) => findZone(position));
      const zone = coveredSpots[0] && findZone(coveredSpots[0].position);
      if (!zone) continue;

      const segmentId = `seg-${segments.length + 1}`;
      const geometry = [block.start, block.end].map(convertToLatLng);
      // Geometry follows the traffic, so even numbers are on its left in some segments.
      if (street.traffic === 'backward') geometry.reverse();
      segments.push({ id: segmentId, zoneId: zone.id, streetName: street.name, geometry });

      for (const { position, side, type } of coveredSpots) {
        const [lat, lng] = convertToLatLng(position);
        const status = drawStatus(random, segmentId);
        spots.push({
          id: `s-${spots.length + 1}`,
          segmentId,
          lat,
          lng,
          side,
          type,
          maxVehicleSize: drawWeighted(random, SIZE_WEIGHTS),
          status,
          probability: drawProbability(random, status),
        });
      }
    }
  }

  return {
    zones: zones.map(({ id, name, ring }) => ({ id, name, polygon: ring.map(convertToLatLng) })),
    segments,
    spots,
  };
}
