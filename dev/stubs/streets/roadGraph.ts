import type {Feature} from 'geojson';

import type {Coordinates} from '@/domain/coordinates';
import {computeDistanceM} from '@/domain/distance';

export interface RoadNode extends Coordinates {
  neighbors: RoadNode[];
}

const DRIVABLE_HIGHWAY =
  /^(trunk|primary|secondary|tertiary|residential|unclassified)(_link)?$/;

/** Roads are connected where they share a position. One-way tags are ignored. */
export function buildRoadGraph(features: Feature[]): RoadNode[] {
  const nodesByPosition = new Map<string, RoadNode>();
  for (const {properties, geometry} of features) {
    if (
      geometry.type !== 'LineString' ||
      !DRIVABLE_HIGHWAY.test(properties?.highway)
    ) {
      continue;
    }
    let previous: RoadNode | undefined;
    for (const [lng = 0, lat = 0] of geometry.coordinates) {
      const key = `${lng},${lat}`;
      const node = nodesByPosition.get(key) ?? {lat, lng, neighbors: []};
      nodesByPosition.set(key, node);
      if (previous) {
        previous.neighbors.push(node);
        node.neighbors.push(previous);
      }
      previous = node;
    }
  }
  return [...nodesByPosition.values()];
}

function findMinimum<Item>(
  items: Iterable<Item>,
  getCost: (item: Item) => number,
): Item | undefined {
  let best: {item?: Item; cost: number} = {cost: Infinity};
  for (const item of items) {
    const cost = getCost(item);
    if (cost < best.cost) {
      best = {item, cost};
    }
  }
  return best.item;
}

export function findNearestNode(
  nodes: RoadNode[],
  position: Coordinates,
): RoadNode | undefined {
  return findMinimum(nodes, node => computeDistanceM(node, position));
}

/** A* search. Returns null when no road connects `origin` to `destination`. */
export function findShortestPath(
  origin: RoadNode,
  destination: RoadNode,
): {nodes: RoadNode[]; distanceM: number} | null {
  interface Visit {
    node: RoadNode;
    previous?: Visit;
    distanceM: number;
    estimatedTotalM: number;
  }
  const frontier = new Set<Visit>([
    {node: origin, distanceM: 0, estimatedTotalM: 0},
  ]);
  const shortestDistancesM = new Map([[origin, 0]]);

  for (;;) {
    const visit = findMinimum(frontier, item => item.estimatedTotalM);
    if (!visit) {
      return null;
    }
    if (visit.node === destination) {
      const nodes: RoadNode[] = [];
      for (let step: Visit | undefined = visit; step; step = step.previous) {
        nodes.unshift(step.node);
      }
      return {nodes, distanceM: visit.distanceM};
    }
    frontier.delete(visit);
    for (const node of visit.node.neighbors) {
      const distanceM = visit.distanceM + computeDistanceM(visit.node, node);
      if (distanceM < (shortestDistancesM.get(node) ?? Infinity)) {
        shortestDistancesM.set(node, distanceM);
        const estimatedTotalM = distanceM + computeDistanceM(node, destination);
        frontier.add({node, previous: visit, distanceM, estimatedTotalM});
      }
    }
  }
}
