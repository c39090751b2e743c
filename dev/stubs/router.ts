/** OSRM's route service, over the streets that the preview's map shows. */
import polyline from '@mapbox/polyline';
import {Hono} from 'hono';

import type {Coordinates} from '@/domain/coordinates';
import {computeDistanceM} from '@/domain/distance';

import {getStreets} from './streets';
import {computeBounds, projectPosition} from './streets/mercator';
import {
  buildRoadGraph,
  findNearestNode,
  findShortestPath,
} from './streets/roadGraph';

const SPEED_M_PER_S = 6;
/** The road graph is built for each request, which limits the length of a route. */
const MAX_DISTANCE_M = 30_000;

const INVALID_QUERY = {code: 'InvalidQuery', message: 'Query string malformed'};
const NO_ROUTE = {code: 'NoRoute', message: 'Impossible route between points'};
const NO_SEGMENT = {
  code: 'NoSegment',
  message: 'Could not find a matching segment',
};

function parsePosition(text: string): Coordinates {
  const [lng = NaN, lat = NaN] = text.split(',').map(Number);
  return {lat, lng};
}

export const routerRoutes = new Hono();

routerRoutes.get('/route/v1/:profile/:positions', context => {
  const positions = context.req.param('positions').split(';');
  const [origin, destination] = positions.map(parsePosition);
  if (!origin || !destination) {
    return context.json(INVALID_QUERY, 400);
  }
  if (computeDistanceM(origin, destination) > MAX_DISTANCE_M) {
    return context.json(NO_ROUTE, 400);
  }

  const bounds = computeBounds(
    [origin, destination].map(({lat, lng}) => projectPosition([lng, lat])),
  );
  const graph = buildRoadGraph(getStreets(bounds, {hasBuildings: false}));
  const radiusesM = context.req.query('radiuses')?.split(';').map(Number);
  const [start, end] = [origin, destination].map((position, index) => {
    const node = findNearestNode(graph, position);
    const gapM = node ? computeDistanceM(node, position) : Infinity;
    return node && gapM <= (radiusesM?.[index] ?? Infinity)
      ? {node, gapM}
      : null;
  });
  if (!start || !end) {
    return context.json(NO_SEGMENT, 400);
  }

  const path = findShortestPath(start.node, end.node);
  if (!path) {
    return context.json(NO_ROUTE, 400);
  }
  // OSRM's line has two points even when both ends are the same node.
  const line = path.nodes.length > 1 ? path.nodes : [start.node, end.node];
  return context.json({
    code: 'Ok',
    routes: [
      {
        distance: path.distanceM,
        duration: path.distanceM / SPEED_M_PER_S,
        geometry: polyline.encode(
          line.map(({lat, lng}) => [lat, lng]),
          context.req.query('geometries') === 'polyline6' ? 6 : 5,
        ),
      },
    ],
    waypoints: [start, end].map(({node, gapM}) => ({
      name: '',
      location: [node.lng, node.lat],
      distance: gapM,
    })),
  });
});
