import { absorbRegion, type Boundary, type RegionGraph } from './region-graph';
import { processInChunks, type SlicedTask } from './time-slicing';

/** Log odds between two passes. */
const MERGE_LIMIT_STEP = 0.25;
/**
 * Log odds times cracks. A few cracks are weak evidence: the mixed pixels along an edge often touch both
 * surfaces. Measured with `npm run evaluate:selection`.
 */
const SHORT_BOUNDARY_PENALTY = 8;

/**
 * Merges regions in place across their weakest boundaries, in passes with a limit that rises to
 * `maxLogOdds`, and returns what remains. Each pass scores the longer boundaries of the merged regions
 * again, so a faint but long edge outweighs a gap in it.
 */
export function* mergeRegions(
  graph: RegionGraph,
  minLogOdds: number,
  maxLogOdds: number,
  score: (boundary: Boundary) => number,
): SlicedTask<RegionGraph> {
  let { boundaries } = graph;
  const changedFlags = new Uint8Array(graph.regions[graph.regions.length - 1].label + 1);

  function mergeAcross({ first, second, length, barrierLength, logOdds }: Boundary): void {
    const smaller = first.area < second.area ? first : second;
    if (length === 0 || logOdds === Infinity || barrierLength > 0 || changedFlags[smaller.label]) return;
    changedFlags[first.label] = changedFlags[second.label] = 1;
    absorbRegion(smaller === first ? second : first, smaller);
  }

  function updateScores(start: number, end: number): void {
    for (let index = start; index < end; index++) {
      const boundary = boundaries[index];
      if (changedFlags[boundary.first.label] || changedFlags[boundary.second.label])
        boundary.logOdds = score(boundary);
    }
  }

  function* runPass(limit: number): SlicedTask<void> {
    const weakBoundaries = boundaries
      .filter(({ logOdds, length }) => logOdds + SHORT_BOUNDARY_PENALTY / length < limit)
      .sort((first, second) => first.logOdds - second.logOdds);
    yield;
    changedFlags.fill(0);
    yield* processInChunks(weakBoundaries.length, 10, (start, end) =>
      weakBoundaries.slice(start, end).forEach(mergeAcross),
    );
    boundaries = boundaries.filter(({ length }) => length > 0);
    yield* processInChunks(boundaries.length, 4, updateScores);
  }

  for (let limit = minLogOdds; limit <= maxLogOdds; limit += MERGE_LIMIT_STEP) yield* runPass(limit);
  return { regions: graph.regions.filter(({ parent }) => !parent), boundaries };
}
