import type { Bridge } from './bridges';
import type { CutEdge } from './minimum-cut';
import type { Patch } from './patches';

// The penalty for one pixel of outline, in pixels of area. Measured with `npm run evaluate:selection`.
/** Where the photo shows no edge: an outline there looks torn. */
const INVISIBLE_PENALTY = 30;
const WEAK_BOUNDARY_PENALTY = 1;
const BRIDGE_PENALTY = 12;

/** The penalties for selecting only one of two segments. */
export function createCutEdges(segments: readonly Patch[], bridges: readonly Bridge[]): CutEdge[] {
  const edges = bridges.map(({ first, second, length }) => ({
    first,
    second,
    capacity: BRIDGE_PENALTY * length,
  }));
  for (const { index, links } of segments) {
    for (const { neighbor, cost, invisibleLength, weakLength } of links) {
      const capacity = INVISIBLE_PENALTY * invisibleLength + WEAK_BOUNDARY_PENALTY * weakLength;
      if (index < neighbor.index && cost < Infinity && capacity >= 1)
        edges.push({ first: index, second: neighbor.index, capacity });
    }
  }
  return edges;
}
