import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { polygon } from '@turf/helpers';

import { SPOT_TYPES } from '@/features/spots/lib/eligibility';

import { buildAddresses } from './build-addresses';
import { buildSnapshot } from './build-snapshot';
import { listBlocks, listStreets, parseRing } from './geometry';
import { ZONE_TABLE } from './neighborhood';
import { snapshotSchema } from '../feed-server/snapshot';

type Edge = [from: string, to: string];

function listDrivableEdges(): Edge[] {
  return listStreets().flatMap((street) =>
    listBlocks(street).flatMap(({ start, end }) => {
      const forward: Edge = [start.join(), end.join()];
      const backward: Edge = [end.join(), start.join()];
      return { both: [forward, backward], forward: [forward], backward: [backward] }[
        street.traffic
      ];
    }),
  );
}

function findReachableNodes(edges: Edge[], origin: string): Set<string> {
  const reachableNodes = new Set([origin]);
  for (const node of reachableNodes) {
    edges.filter(([from]) => from === node).forEach(([, to]) => reachableNodes.add(to));
  }
  return reachableNodes;
}

function isAddressCovered(houseNumber: number, streetName: string): boolean {
  const address = buildAddresses().find(
    (row) => row.numero === houseNumber && row.nom_voie === streetName,
  )!;
  return ZONE_TABLE.some(([, outline]) =>
    booleanPointInPolygon([address.lon, address.lat], polygon([parseRing(outline)])),
  );
}

describe('sample', () => {
  it('lets a car drive from any junction to any other', () => {
    const edges = listDrivableEdges();
    const nodes = new Set(edges.flat());

    const trappingNodes = [...nodes].filter(
      (node) => findReachableNodes(edges, node).size < nodes.size,
    );

    expect(trappingNodes).toEqual([]);
  });

  it('is a valid snapshot of at least 600 spots', () => {
    expect(snapshotSchema.parse(buildSnapshot()).spots.length).toBeGreaterThanOrEqual(600);
  });

  it('is the same on every run', () => {
    expect(buildSnapshot()).toEqual(buildSnapshot());
  });

  it.each(SPOT_TYPES)('starts with a free %s spot', (type) => {
    expect(buildSnapshot().spots).toContainEqual(expect.objectContaining({ type, status: 'free' }));
  });

  it.each([
    [12, 'Rue Nollet', true],
    [41, 'Avenue de Clichy', true],
    [42, 'Avenue de Clichy', false],
    [20, 'Rue de Rome', false],
    [130, 'Rue Legendre', false],
  ])('has %d %s with isCovered = %s', (houseNumber, streetName, expected) => {
    expect(isAddressCovered(houseNumber, streetName)).toBe(expected);
  });
});
