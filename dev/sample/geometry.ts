import { bearing } from '@turf/bearing';
import { destination } from '@turf/destination';
import { distance } from '@turf/distance';
import type { Position } from 'geojson';

import { STREET_TABLE, type Highway, type Traffic } from './neighborhood';

/** Rome metro station, as [lng, lat]. */
const GRID_ORIGIN: Position = [2.3206, 48.8822];
/** Direction of the railway, which the street grid follows. */
const GRID_BEARING_DEGREES = -42;
/** Six decimals are about 0.1 m, the precision of the real files. */
const COORDINATE_DECIMALS = 6;

export type Street = {
  name: string;
  postcode: string;
  highway: Highway;
  traffic: Traffic;
  path: Position[];
};

/** The straight part of a street between two consecutive points of its path. */
export type Block = { start: Position; end: Position; lengthMeters: number };

function movePosition(origin: Position, distanceMeters: number, bearingDegrees: number): Position {
  const point = destination(origin, distanceMeters, bearingDegrees, { units: 'meters' });
  return point.geometry.coordinates.map((value) => Number(value.toFixed(COORDINATE_DECIMALS)));
}

function offsetPosition(
  origin: Position,
  bearingDegrees: number,
  forwardMeters: number,
  rightMeters: number,
): Position {
  const projection = movePosition(origin, forwardMeters, bearingDegrees);
  return movePosition(projection, rightMeters, bearingDegrees + 90);
}

/** Converts a table path such as "0,0 168,0" to [lng, lat] positions. */
function parsePath(path: string): Position[] {
  return path.split(' ').map((point) => {
    const [northWestMeters, northEastMeters] = point.split(',').map(Number) as [number, number];
    return offsetPosition(GRID_ORIGIN, GRID_BEARING_DEGREES, northWestMeters, northEastMeters);
  });
}

export function parseRing(outline: string): Position[] {
  const positions = parsePath(outline);
  return [...positions, ...positions.slice(0, 1)];
}

export function listStreets(): Street[] {
  return STREET_TABLE.map(([name, postcode, highway, traffic, path]) => ({
    name,
    postcode,
    highway,
    traffic,
    path: parsePath(path),
  }));
}

export function listBlocks({ path }: Street): Block[] {
  return path.slice(1).map((end, index) => {
    const start = path[index]!;
    return { start, end, lengthMeters: distance(start, end, { units: 'meters' }) };
  });
}

/** Returns the position `alongMeters` into the block and `lateralMeters` towards `side`. */
export function getRoadsidePosition(
  block: Block,
  side: 'odd' | 'even',
  alongMeters: number,
  lateralMeters: number,
): Position {
  const rightMeters = side === 'even' ? lateralMeters : -lateralMeters;
  return offsetPosition(block.start, bearing(block.start, block.end), alongMeters, rightMeters);
}
