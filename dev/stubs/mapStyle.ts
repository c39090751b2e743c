import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
  VectorSourceSpecification,
} from 'maplibre-gl';

import {colors, fonts} from '@/theme/tokens';

interface RoadClass {
  id: string;
  filter: ExpressionSpecification;
  color: string;
  casingColor: string;
  /** Width in pixels at zoom 18. */
  width: number;
}

const WORLD = {source: 'basemap', 'source-layer': 'world'};
const STREETS = {source: 'basemap', 'source-layer': 'streets'};
const WATER_COLOR = '#BFDDF2';

function matchProperty(key: string, values: string): ExpressionSpecification {
  return ['in', ['get', key], ['literal', values.split(' ')]];
}

const IS_COUNTRY = matchProperty('kind', 'countries');
const IS_PARK = matchProperty('leisure', 'park garden pitch playground');
const IS_MAIN_ROAD = matchProperty(
  'highway',
  'motorway trunk primary secondary',
);
const IS_STREET = matchProperty(
  'highway',
  'tertiary residential unclassified living_street motorway_link trunk_link secondary_link tertiary_link',
);

const ROAD_CLASSES: RoadClass[] = [
  {
    id: 'lanes',
    filter: matchProperty('highway', 'service pedestrian'),
    color: colors.surface,
    casingColor: colors.mapBuilding,
    width: 7,
  },
  {
    id: 'streets',
    filter: IS_STREET,
    color: colors.surface,
    casingColor: '#DDD9CF',
    width: 21,
  },
  {
    id: 'main-roads',
    filter: IS_MAIN_ROAD,
    color: colors.mapMainRoad,
    casingColor: '#E8DAAB',
    width: 30,
  },
];

function createArea(
  id: string,
  source: typeof WORLD,
  filter: ExpressionSpecification,
  color: string,
): LayerSpecification {
  return {id, type: 'fill', ...source, filter, paint: {'fill-color': color}};
}

function createRoad(road: RoadClass, isCasing: boolean): LayerSpecification {
  const margin = isCasing ? 1.4 : 0;
  return {
    id: isCasing ? `${road.id}-casing` : road.id,
    type: 'line',
    ...STREETS,
    filter: road.filter,
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {
      'line-color': isCasing ? road.casingColor : road.color,
      'line-width': [
        'interpolate',
        ['exponential', 1.7],
        ['zoom'],
        12,
        road.width / 24 + margin / 3,
        18,
        road.width + margin,
      ],
    },
  };
}

function createLabel(
  layer: Omit<SymbolLayerSpecification, 'type' | 'paint'>,
  color: string,
): LayerSpecification {
  return {
    ...layer,
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [fonts.medium],
      'text-size': 11.5,
      'text-max-width': 7,
      ...layer.layout,
    },
    paint: {
      'text-color': color,
      'text-halo-color': colors.surface,
      'text-halo-width': 1.2,
    },
  };
}

const LAYERS: LayerSpecification[] = [
  {id: 'sea', type: 'background', paint: {'background-color': WATER_COLOR}},
  createArea('land', WORLD, IS_COUNTRY, colors.mapLand),
  createArea('lakes', WORLD, matchProperty('kind', 'lakes'), WATER_COLOR),
  {
    id: 'borders',
    type: 'line',
    ...WORLD,
    maxzoom: 12,
    filter: IS_COUNTRY,
    paint: {'line-color': '#CDC7BB', 'line-width': 0.8},
  },
  createArea(
    'parks',
    STREETS,
    [
      'any',
      IS_PARK,
      matchProperty('landuse', 'grass'),
      matchProperty('natural', 'wood'),
    ],
    colors.mapPark,
  ),
  createArea('ponds', STREETS, matchProperty('natural', 'water'), WATER_COLOR),
  {
    id: 'buildings',
    type: 'fill',
    ...STREETS,
    filter: ['has', 'building'],
    paint: {
      'fill-color': colors.mapBuilding,
      'fill-outline-color': '#D6D1C6',
      'fill-opacity': ['interpolate', ['linear'], ['zoom'], 14, 0.4, 17, 0.9],
    },
  },
  ...ROAD_CLASSES.map(road => createRoad(road, true)),
  ...ROAD_CLASSES.map(road => createRoad(road, false)),
  createLabel(
    {
      id: 'building-names',
      ...STREETS,
      minzoom: 16.5,
      filter: ['has', 'building'],
      layout: {'text-padding': 28, 'text-size': 10.5},
    },
    '#958E82',
  ),
  createLabel(
    {
      id: 'road-names',
      ...STREETS,
      minzoom: 14,
      filter: ['any', IS_MAIN_ROAD, IS_STREET],
      layout: {
        'symbol-placement': 'line',
        'symbol-spacing': 360,
        'text-padding': 12,
        'text-size': ['interpolate', ['linear'], ['zoom'], 14, 10, 17, 12],
      },
    },
    '#74777D',
  ),
  createLabel(
    {id: 'park-names', ...STREETS, minzoom: 14, filter: IS_PARK},
    '#55824A',
  ),
  createLabel(
    {
      id: 'city-names',
      ...WORLD,
      minzoom: 3,
      filter: matchProperty('kind', 'cities'),
      layout: {
        'symbol-sort-key': ['-', ['get', 'population']],
        'text-padding': 16,
      },
    },
    colors.textStrong,
  ),
];

export function createMapStyle(
  baseUrl: string,
  source: Pick<VectorSourceSpecification, 'attribution' | 'maxzoom'>,
): StyleSpecification {
  return {
    version: 8,
    'font-faces': {[fonts.medium]: `${baseUrl}/font.otf`},
    sources: {
      basemap: {type: 'vector', tiles: [`${baseUrl}/{z}/{x}/{y}`], ...source},
    },
    layers: LAYERS,
  };
}
