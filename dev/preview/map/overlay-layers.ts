import { destination } from '@turf/destination';
import { featureCollection, lineString, polygon } from '@turf/helpers';
import type { Feature, FeatureCollection } from 'geojson';
import type { LayerSpecification } from 'maplibre-gl';

import { MAP_LINE_WIDTH, type Palette } from '@/constants/design';
import { toGeoJsonLine, toGeoJsonPosition } from '@/lib/geometry';
import type { MapViewProps } from '@/services/types';

export const OVERLAY_SOURCE_NAMES = ['coverage', 'segments', 'route', 'driver'] as const;
export const SEGMENT_LAYER_IDS = ['solid-segments', 'hatched-segments'];

export type OverlaySourceName = (typeof OVERLAY_SOURCE_NAMES)[number];

// prettier-ignore
const WORLD_RING = [[-180, -85], [180, -85], [180, 85], [-180, 85], [-180, -85]];
const CIRCLE_VERTEX_COUNT = 48;

const FEATURE_BUILDERS: Record<OverlaySourceName, (props: MapViewProps) => Feature[]> = {
  // The world with the coverage cut out; a hole in the coverage is a polygon of its own.
  coverage: ({ coverage }) =>
    coverage
      ? [
          polygon([
            WORLD_RING,
            ...coverage.flatMap((rings) => rings.slice(0, 1).map(toGeoJsonLine)),
          ]),
          ...coverage.flatMap((rings) =>
            rings.slice(1).map((ring) => polygon([toGeoJsonLine(ring)])),
          ),
        ]
      : [],
  segments: ({ segments }) =>
    segments.map(({ geometry, ...properties }) => lineString(toGeoJsonLine(geometry), properties)),
  route: ({ route }) => (route && route.length > 1 ? [lineString(toGeoJsonLine(route))] : []),
  driver({ driver }) {
    const radiusMeters = driver?.accuracyMeters;
    if (!radiusMeters) return [];
    const ring = Array.from({ length: CIRCLE_VERTEX_COUNT + 1 }, (_, index) => {
      const bearingDegrees = ((index % CIRCLE_VERTEX_COUNT) * 360) / CIRCLE_VERTEX_COUNT;
      const options = { units: 'meters' } as const;
      return destination(toGeoJsonPosition(driver), radiusMeters, bearingDegrees, options).geometry
        .coordinates;
    });
    return [polygon([ring])];
  },
};

export function buildOverlayData(name: OverlaySourceName, props: MapViewProps): FeatureCollection {
  return featureCollection(FEATURE_BUILDERS[name](props));
}

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

export function buildCoverageLayers({ map }: Palette): LayerSpecification[] {
  return [
    {
      id: 'outside-coverage',
      type: 'fill',
      source: 'coverage',
      paint: { 'fill-color': map.outsideCoverage },
    },
    {
      id: 'coverage-outline',
      type: 'line',
      source: 'coverage',
      layout: ROUND_LINE,
      paint: { 'line-color': map.coverageOutline, 'line-width': MAP_LINE_WIDTH.coverageOutline },
    },
  ];
}

export function buildSegmentLayers(): LayerSpecification[] {
  return [
    {
      id: 'solid-segments',
      type: 'line',
      source: 'segments',
      filter: ['!', ['get', 'isHatched']],
      layout: { ...ROUND_LINE, 'line-sort-key': ['get', 'width'] },
      paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
    },
    {
      id: 'hatched-segments',
      type: 'line',
      source: 'segments',
      filter: ['get', 'isHatched'],
      paint: {
        'line-color': ['get', 'color'],
        'line-width': ['get', 'width'],
        'line-dasharray': [1.2, 1],
      },
    },
  ];
}

export function buildRouteLayers({ map, accent }: Palette): LayerSpecification[] {
  return [
    { id: 'accuracy', type: 'fill', source: 'driver', paint: { 'fill-color': map.accuracyCircle } },
    {
      id: 'route-casing',
      type: 'line',
      source: 'route',
      layout: ROUND_LINE,
      paint: { 'line-color': map.routeCasing, 'line-width': MAP_LINE_WIDTH.routeCasing },
    },
    {
      id: 'route',
      type: 'line',
      source: 'route',
      layout: ROUND_LINE,
      paint: { 'line-color': accent, 'line-width': MAP_LINE_WIDTH.route },
    },
  ];
}
