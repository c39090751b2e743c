/** A map that needs no network: a style, and vector tiles with the layers `world` and `streets`. */
import {serveStatic} from '@hono/node-server/serve-static';
import {geoJSONToTile, type GeoJSONVTTile} from '@maplibre/geojson-vt';
import {fromGeojsonVt} from '@maplibre/vt-pbf';
import {Hono} from 'hono';

import {createMapStyle} from './mapStyle';
import {getStreets, streetsAttribution} from './streets';
import {isNearLand, worldIndex} from './streets/world';

const MIN_STREET_ZOOM = 12;
const MIN_BUILDING_ZOOM = 14;
const MAX_ZOOM = 15;
const TILE_EXTENT = 4096;

const EMPTY_LAYER: GeoJSONVTTile = {features: []};

/** The coastlines are too coarse for street level, where a tile is all land or all sea. */
const LAND_LAYER: GeoJSONVTTile = {
  features: [
    {
      type: 3,
      tags: {kind: 'countries'},
      geometry: [
        [
          [-1, -1],
          [TILE_EXTENT + 1, -1],
          [TILE_EXTENT + 1, TILE_EXTENT + 1],
          [-1, TILE_EXTENT + 1],
          [-1, -1],
        ],
      ],
    },
  ],
};

function createLayers(
  zoom: number,
  x: number,
  y: number,
): Record<string, GeoJSONVTTile> {
  if (zoom < MIN_STREET_ZOOM) {
    return {world: worldIndex.getTile(zoom, x, y) ?? EMPTY_LAYER};
  }
  const scale = 2 ** zoom;
  const bounds = {
    min: {x: x / scale, y: y / scale},
    max: {x: (x + 1) / scale, y: (y + 1) / scale},
  };
  const features = getStreets(bounds, {
    hasBuildings: zoom >= MIN_BUILDING_ZOOM,
  });
  return {
    world: isNearLand(bounds.min) ? LAND_LAYER : EMPTY_LAYER,
    streets: geoJSONToTile({type: 'FeatureCollection', features}, zoom, x, y, {
      maxZoom: MAX_ZOOM,
      clip: true,
    }),
  };
}

export const mapRoutes = new Hono();

mapRoutes.get('/style.json', context =>
  context.json(
    createMapStyle(`${new URL(context.req.url).origin}/map`, {
      attribution: streetsAttribution,
      maxzoom: MAX_ZOOM,
    }),
  ),
);

mapRoutes.get(
  '/font.otf',
  serveStatic({path: 'assets/fonts/PretendardStd-Medium.otf'}),
);

mapRoutes.get('/:zoom/:x/:y', context => {
  const {zoom, x, y} = context.req.param();
  const layers = createLayers(Number(zoom), Number(x), Number(y));
  const tile = fromGeojsonVt(layers, {version: 2, extent: TILE_EXTENT});
  return context.body(new Uint8Array(tile), 200, {
    'Content-Type': 'application/vnd.mapbox-vector-tile',
    'Cache-Control': 'max-age=600',
  });
});
