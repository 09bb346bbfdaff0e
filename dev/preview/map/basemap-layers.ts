import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';

import { FONT_FAMILY, type Palette } from '@/constants/design';

const IS_ROAD: ExpressionSpecification = ['has', 'highway'];
const IS_PARK: ExpressionSpecification = ['==', ['get', 'leisure'], 'park'];
const IS_RAILWAY: ExpressionSpecification = ['==', ['get', 'landuse'], 'railway'];

/** Picks a value by the road's class. */
function matchRoadClass<Value extends string | number>(
  primary: Value,
  secondary: Value,
  local: Value,
  service: Value,
): ExpressionSpecification {
  return [
    'match',
    ['get', 'highway'],
    ['motorway', 'trunk', 'primary'],
    primary,
    ['secondary', 'tertiary'],
    secondary,
    ['residential', 'unclassified', 'living_street'],
    local,
    service,
  ];
}

/** Pixels by zoom and class. `marginRatio` adds that many widths of a local street. */
function getRoadWidth(casingPixels: number, marginRatio = 0): ExpressionSpecification {
  const getStop = (localPixels: number) =>
    matchRoadClass(
      localPixels * (1.8 + marginRatio) + casingPixels,
      localPixels * (1.35 + marginRatio) + casingPixels,
      localPixels * (1 + marginRatio) + casingPixels,
      localPixels * (0.4 + marginRatio) + casingPixels,
    );
  return [
    'interpolate',
    ['exponential', 1.6],
    ['zoom'],
    12,
    getStop(0.8),
    15,
    getStop(7),
    19,
    getStop(70),
  ];
}

export function buildGroundLayers({ map, borderStrong }: Palette): LayerSpecification[] {
  const roadLayer = {
    type: 'line',
    source: 'basemap',
    filter: IS_ROAD,
    layout: {
      'line-cap': 'round',
      'line-join': 'round',
      'line-sort-key': matchRoadClass(3, 2, 1, 0),
    },
  } as const;
  const frontageColor: ExpressionSpecification = [
    'interpolate',
    ['linear'],
    0.25,
    0,
    map.land,
    1,
    borderStrong,
  ];

  return [
    { id: 'land', type: 'background', paint: { 'background-color': map.land } },
    // The data has no buildings. A band behind each pavement suggests the Paris perimeter block.
    {
      ...roadLayer,
      id: 'frontages',
      minzoom: 15.5,
      paint: {
        'line-color': ['interpolate', ['linear'], ['zoom'], 15.5, map.land, 16.5, frontageColor],
        'line-width': getRoadWidth(0, 3.4),
      },
    },
    {
      ...roadLayer,
      id: 'pavements',
      minzoom: 15.5,
      paint: { 'line-color': map.land, 'line-width': getRoadWidth(0, 0.6) },
    },
    {
      id: 'parks',
      type: 'fill',
      source: 'basemap',
      filter: IS_PARK,
      paint: { 'fill-color': map.park },
    },
    {
      id: 'railways',
      type: 'fill',
      source: 'basemap',
      filter: IS_RAILWAY,
      paint: { 'fill-color': map.roadCasing, 'fill-opacity': 0.55 },
    },
    {
      ...roadLayer,
      id: 'road-casings',
      paint: { 'line-color': map.roadCasing, 'line-width': getRoadWidth(2) },
    },
    {
      ...roadLayer,
      id: 'roads',
      paint: {
        'line-color': matchRoadClass(map.majorRoad, map.majorRoad, map.road, map.road),
        'line-width': getRoadWidth(0),
      },
    },
  ];
}

export function buildLabelLayers({ map, success }: Palette): LayerSpecification[] {
  const haloPaint = { 'text-halo-color': map.labelHalo, 'text-halo-width': 1.6 };

  return [
    {
      id: 'one-way-arrows',
      type: 'symbol',
      source: 'basemap',
      filter: ['match', ['get', 'oneway'], ['yes', '-1'], true, false],
      minzoom: 16,
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 140,
        'text-field': ['match', ['get', 'oneway'], 'yes', '→', '←'],
        'text-font': [FONT_FAMILY.medium],
        'text-size': 13,
        'text-keep-upright': false,
      },
      paint: { 'text-color': map.label, 'text-opacity': 0.4 },
    },
    {
      id: 'park-labels',
      type: 'symbol',
      source: 'basemap',
      filter: IS_PARK,
      minzoom: 13.5,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [FONT_FAMILY.medium],
        'text-size': 10.5,
        'text-max-width': 6,
      },
      paint: { ...haloPaint, 'text-color': success, 'text-opacity': 0.8 },
    },
    {
      id: 'road-labels',
      type: 'symbol',
      source: 'basemap',
      // Zoomed out, the names of minor streets would hide the availability lines.
      filter: ['all', IS_ROAD, ['>=', ['zoom'], matchRoadClass(12, 13, 14, 16)]],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 200,
        'text-pitch-alignment': 'viewport',
        // A lower key wins a collision.
        'symbol-sort-key': matchRoadClass(0, 1, 2, 3),
        'text-field': ['get', 'name'],
        'text-font': [FONT_FAMILY.medium],
        'text-size': [
          'interpolate',
          ['linear'],
          ['zoom'],
          14,
          matchRoadClass(10.5, 10, 9.5, 9),
          18,
          14,
        ],
        'text-letter-spacing': 0.01,
        // Beside the centre line, which the availability and route lines cover.
        'text-offset': [0, -1.05],
        'text-padding': 4,
      },
      paint: { ...haloPaint, 'text-color': map.label },
    },
  ];
}
