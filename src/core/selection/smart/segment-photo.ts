import type { RgbaImage } from '../../geometry/types';
import { measureInvisibleLengths, scoreBoundary } from './boundary-model';
import { findBridges } from './bridges';
import { findCornerCandidates, type CornerCandidate } from './corners';
import { createCutEdges } from './cut-edges';
import { detectLines } from './detect-lines';
import { measureLayouts, type SegmentLayout } from './layout';
import { rasterizeLines, type Line, type LineMap } from './lines';
import { convertToLogColor } from './log-color-image';
import { measureRegions } from './measure-regions';
import { mergeRegions } from './merge-regions';
import { createCutSolver, type CutSolver } from './minimum-cut';
import { createPatches, type Patch } from './patches';
import { findRoot, type Boundary } from './region-graph';
import { removeStripes } from './stripes';
import { computeSuperpixels, type Superpixels } from './superpixels';
import { processInChunks, type SlicedTask } from './time-slicing';
import fittedWeights from './weights.json';

// Measured with `npm run evaluate:selection`.
/** Pixels on the long edge of the working copy. Every length in this directory is in its pixels. */
export const WORKING_MAX_EDGE = 384;
const FIRST_PASS_LOG_ODDS = -4.25;
/** Boundaries with lower log odds lie inside a segment. */
const SEGMENT_LOG_ODDS = -1.5;
/** Boundaries with lower log odds lie inside a surface. */
const SURFACE_LOG_ODDS = 0.25;

/** Three nested partitions of the working copy: superpixels, segments and surfaces, from fine to coarse. */
export interface Segmentation extends Superpixels, LineMap {
  /** Indexed by label. */
  readonly superpixels: readonly Patch[];
  readonly segments: readonly Patch[];
  readonly segmentByLabel: readonly Patch[];
  readonly superpixelsBySegment: readonly (readonly Patch[])[];
  /** For each segment. */
  readonly surfaceIds: readonly number[];
  /** For each segment. */
  readonly layouts: readonly SegmentLayout[];
  /** Its nodes are the segments. */
  readonly findMinimumCut: CutSolver;
  readonly cornerCandidates: readonly CornerCandidate[];
}

export function* segmentPhoto(
  workingCopy: RgbaImage,
  barriers: readonly Line[],
  score = (boundary: Boundary): number => scoreBoundary(boundary, fittedWeights.boundary),
): SlicedTask<Segmentation> {
  const image = yield* convertToLogColor(workingCopy);
  const stripeFlags = yield* removeStripes(image);
  const detectedLines = yield* detectLines(image);
  const cornerCandidates = findCornerCandidates(image, detectedLines);
  yield;
  const lineMap = rasterizeLines([...detectedLines, ...barriers], image);
  const labelMap = yield* computeSuperpixels(image, lineMap);
  const graph = yield* measureRegions({ ...image, ...lineMap, ...labelMap, stripeFlags });
  yield* processInChunks(graph.boundaries.length, 4, (start, end) => {
    for (const boundary of graph.boundaries.slice(start, end)) {
      measureInvisibleLengths(boundary);
      boundary.logOdds = score(boundary);
    }
  });
  const superpixels = createPatches(graph);
  yield;

  const segmentGraph = yield* mergeRegions(graph, FIRST_PASS_LOG_ODDS, SEGMENT_LOG_ODDS, score);
  const segments = createPatches(segmentGraph);
  const segmentByRegion = new Map(segmentGraph.regions.map((region, index) => [region, segments[index]]));
  const segmentByLabel = graph.regions.map((region) => segmentByRegion.get(findRoot(region))!);
  const superpixelsBySegment = segments.map((): Patch[] => []);
  for (const superpixel of superpixels)
    superpixelsBySegment[segmentByLabel[superpixel.index].index].push(superpixel);

  const bridges = yield* findBridges(labelMap, lineMap, superpixels, segmentByLabel);
  // Both read the boundaries between segments, which the merge into surfaces changes.
  const layouts = measureLayouts(labelMap, segments, segmentByLabel, segmentGraph.boundaries);
  const cutEdges = createCutEdges(segmentGraph.boundaries, segmentByLabel, bridges);
  yield* mergeRegions(segmentGraph, SEGMENT_LOG_ODDS, SURFACE_LOG_ODDS, score);
  return {
    ...labelMap,
    ...lineMap,
    superpixels,
    segments,
    segmentByLabel,
    superpixelsBySegment,
    surfaceIds: segmentGraph.regions.map((region) => findRoot(region).label),
    layouts,
    findMinimumCut: createCutSolver(segments.length, cutEdges),
    cornerCandidates,
  };
}
