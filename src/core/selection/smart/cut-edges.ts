import { clampValue } from '../../clamp';
import type { Bridge } from './bridges';
import type { CutEdge } from './minimum-cut';
import type { Patch } from './patches';
import { getMergeProbability, type Boundary } from './region-graph';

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
export function createCutEdges(
  boundaries: readonly Boundary[],
  segmentByLabel: readonly Patch[],
  bridges: readonly Bridge[],
): CutEdge[] {
  const edges = bridges.map(({ larger, smaller, length }) => ({
    first: larger.index,
    second: smaller.index,
    capacity: BRIDGE_PENALTY * length,
    reverseCapacity: 0,
  }));
  for (const boundary of boundaries) {
    const { length, barrierLength, invisibleLength, invisibleVerticalLength } = boundary;
    if (barrierLength > 0) continue;
    const first = segmentByLabel[boundary.first.label];
    const second = segmentByLabel[boundary.second.label];
    const penalty =
      INVISIBLE_PENALTY * invisibleLength + WEAK_BOUNDARY_PENALTY * length * getMergeProbability(boundary);
    const invisibleFraction =
      invisibleVerticalLength / clampValue(length, MIN_FRACTION_LENGTH, MAX_FRACTION_LENGTH);
    const continuity = CONTINUITY_GAIN * Math.max(0, invisibleFraction - MIN_INVISIBLE_FRACTION);
    edges.push({
      first: first.index,
      second: second.index,
      capacity: penalty + continuity * second.area,
      reverseCapacity: penalty + continuity * first.area,
    });
  }
  return edges;
}
