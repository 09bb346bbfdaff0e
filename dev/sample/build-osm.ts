import { XMLBuilder } from 'fast-xml-parser';
import type { Position } from 'geojson';

import { listStreets, parseRing } from './geometry';
import { AREA_TABLE, type Traffic } from './neighborhood';

const ONEWAY_TAGS: Record<Traffic, string> = { both: 'no', forward: 'yes', backward: '-1' };
/** The default limit in Paris. */
const SPEED_LIMIT_KMH = '30';

/** Returns the sample's streets and areas as OpenStreetMap XML. */
export function buildOsm(): string {
  const ways = [
    ...listStreets().map(({ name, highway, traffic, path }) => ({
      tags: { name, highway, oneway: ONEWAY_TAGS[traffic], maxspeed: SPEED_LIMIT_KMH },
      path,
    })),
    ...AREA_TABLE.map(([tags, outline]) => ({ tags, path: parseRing(outline) })),
  ];

  // Equal positions share one node, which is what connects two ways.
  const nodes = new Map<string, { $id: number; $lat?: number; $lon?: number }>();
  function getNodeId(position: Position): number {
    const key = position.join();
    const node = nodes.get(key) ?? { $id: nodes.size + 1, $lat: position[1], $lon: position[0] };
    nodes.set(key, node);
    return node.$id;
  }

  const wayElements = ways.map(({ tags, path }, index) => ({
    $id: index + 1,
    nd: path.map((position) => ({ $ref: getNodeId(position) })),
    tag: Object.entries(tags).map(([key, value]) => ({ $k: key, $v: value })),
  }));

  return new XMLBuilder({
    attributeNamePrefix: '$',
    ignoreAttributes: false,
    suppressEmptyNode: true,
    format: true,
  }).build({ osm: { $version: '0.6', node: [...nodes.values()], way: wayElements } });
}
