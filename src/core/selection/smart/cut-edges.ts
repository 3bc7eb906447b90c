import { clampValue } from '../../clamp';
import type { Bridge } from './bridges';
import type { CutEdge } from './minimum-cut';
import type { Patch } from './patches';

// The penalty for one pixel of outline, in pixels of area. Measured with `npm run evaluate:selection`.
/** Where the photo shows no edge, so that an outline would be irregular. */
const INVISIBLE_PENALTY = 40;
const WEAK_BOUNDARY_PENALTY = 1;
/** For leaving out the smaller segment of a bridge. */
const BRIDGE_PENALTY = 15;

// An invisible vertical boundary also costs a multiple of the area behind it, which no score outweighs.
const MIN_INVISIBLE_FRACTION = 0.12;
const CONTINUITY_GAIN = 6;
/** Pixels. A short gap in an edge proves nothing, and a long one suffices however long the edge is. */
const [MIN_FRACTION_LENGTH, MAX_FRACTION_LENGTH] = [35, 90];

/** The penalties for selecting only one of two segments. */
export function createCutEdges(segments: readonly Patch[], bridges: readonly Bridge[]): CutEdge[] {
  const edges = bridges.map(({ larger, smaller, length }) => ({
    first: larger.index,
    second: smaller.index,
    capacity: BRIDGE_PENALTY * length,
    reverseCapacity: 0,
  }));
  for (const segment of segments) {
    for (const link of segment.links) {
      const { neighbor, cost, length, invisibleLength, invisibleVerticalLength, weakLength } = link;
      if (segment.index > neighbor.index || cost === Infinity) continue;
      const penalty = INVISIBLE_PENALTY * invisibleLength + WEAK_BOUNDARY_PENALTY * weakLength;
      const invisibleFraction =
        invisibleVerticalLength / clampValue(length, MIN_FRACTION_LENGTH, MAX_FRACTION_LENGTH);
      const continuity = CONTINUITY_GAIN * Math.max(0, invisibleFraction - MIN_INVISIBLE_FRACTION);
      edges.push({
        first: segment.index,
        second: neighbor.index,
        capacity: penalty + continuity * neighbor.area,
        reverseCapacity: penalty + continuity * segment.area,
      });
    }
  }
  return edges;
}
