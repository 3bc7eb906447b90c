/** Pixel sums of a connected region. Dividing a sum by `area` gives the mean. */
export interface ImageRegion {
  /** The label of one of its superpixels. */
  readonly label: number;
  /** The row-major index of that superpixel's first pixel. */
  readonly firstPixel: number;
  /** The region that absorbed this one. */
  parent: ImageRegion | null;
  boundaries: Boundary[];
  area: number;
  xSum: number;
  ySum: number;
  luminanceSum: number;
  redBlueSum: number;
  greenMagentaSum: number;
  /** Absolute luminance differences between horizontally adjacent pixels. */
  xTextureSum: number;
  yTextureSum: number;
  stripeSum: number;
}

/** Sums over the cracks between two regions. A signed sum is `first` minus `second`, so that noise cancels. */
export interface Boundary {
  first: ImageRegion;
  second: ImageRegion;
  /** Cracks. 0 once the boundary has been merged away. */
  length: number;
  horizontalLength: number;
  /** Cracks on straight lines, weighted by the length of the line. */
  lineLength: number;
  horizontalLineLength: number;
  barrierLength: number;
  /** Cracks at which the photo shows no edge. */
  invisibleLength: number;
  invisibleVerticalLength: number;
  logStepSum: number;
  /** Luminance variation in excess of the net step, which responds to thin gaps and moldings. */
  ridgeSum: number;
  signedLuminanceSum: number;
  /** The part of `signedLuminanceSum` that the shading gradients on both sides predict. */
  signedShadingSum: number;
  signedRedBlueSum: number;
  signedGreenMagentaSum: number;
  signedNormalXSum: number;
  signedNormalYSum: number;
  /** The log odds that the two regions are different surfaces. Infinite from a merge until it is scored again. */
  logOdds: number;
}

export interface RegionGraph {
  readonly regions: ImageRegion[];
  readonly boundaries: Boundary[];
}

export function createImageRegion(label: number, firstPixel: number): ImageRegion {
  return {
    label,
    firstPixel,
    parent: null,
    boundaries: [],
    area: 0,
    xSum: 0,
    ySum: 0,
    luminanceSum: 0,
    redBlueSum: 0,
    greenMagentaSum: 0,
    xTextureSum: 0,
    yTextureSum: 0,
    stripeSum: 0,
  };
}

export function findBoundary(first: ImageRegion, second: ImageRegion): Boundary | null {
  const isFirstShorter = first.boundaries.length < second.boundaries.length;
  const { boundaries } = isFirstShorter ? first : second;
  const other = isFirstShorter ? second : first;
  for (let index = boundaries.length - 1; index >= 0; index--) {
    const boundary = boundaries[index];
    if ((boundary.first === other || boundary.second === other) && boundary.length > 0) return boundary;
  }
  return null;
}

export function addBoundary(graph: RegionGraph, first: ImageRegion, second: ImageRegion): Boundary {
  const boundary = {
    first,
    second,
    length: 0,
    horizontalLength: 0,
    lineLength: 0,
    horizontalLineLength: 0,
    barrierLength: 0,
    invisibleLength: 0,
    invisibleVerticalLength: 0,
    logStepSum: 0,
    ridgeSum: 0,
    signedLuminanceSum: 0,
    signedShadingSum: 0,
    signedRedBlueSum: 0,
    signedGreenMagentaSum: 0,
    signedNormalXSum: 0,
    signedNormalYSum: 0,
    logOdds: 0,
  };
  first.boundaries.push(boundary);
  second.boundaries.push(boundary);
  graph.boundaries.push(boundary);
  return boundary;
}

/** The probability that the two regions of `boundary` are one surface. 0 across a barrier. */
export function getMergeProbability({ barrierLength, logOdds }: Boundary): number {
  return barrierLength > 0 ? 0 : 1 / (1 + Math.exp(logOdds));
}

function absorbBoundary(target: Boundary, source: Boundary, sign: number): void {
  target.length += source.length;
  target.horizontalLength += source.horizontalLength;
  target.lineLength += source.lineLength;
  target.horizontalLineLength += source.horizontalLineLength;
  target.barrierLength += source.barrierLength;
  target.invisibleLength += source.invisibleLength;
  target.invisibleVerticalLength += source.invisibleVerticalLength;
  target.logStepSum += source.logStepSum;
  target.ridgeSum += source.ridgeSum;
  target.signedLuminanceSum += sign * source.signedLuminanceSum;
  target.signedShadingSum += sign * source.signedShadingSum;
  target.signedRedBlueSum += sign * source.signedRedBlueSum;
  target.signedGreenMagentaSum += sign * source.signedGreenMagentaSum;
  target.signedNormalXSum += sign * source.signedNormalXSum;
  target.signedNormalYSum += sign * source.signedNormalYSum;
  source.length = 0;
}

/** Adds the pixels and the boundaries of `source` to its neighbor `target`. */
export function absorbRegion(target: ImageRegion, source: ImageRegion): void {
  source.parent = target;
  target.area += source.area;
  target.xSum += source.xSum;
  target.ySum += source.ySum;
  target.luminanceSum += source.luminanceSum;
  target.redBlueSum += source.redBlueSum;
  target.greenMagentaSum += source.greenMagentaSum;
  target.xTextureSum += source.xTextureSum;
  target.yTextureSum += source.yTextureSum;
  target.stripeSum += source.stripeSum;
  for (const boundary of source.boundaries) {
    const isSourceFirst = boundary.first === source;
    const neighbor = isSourceFirst ? boundary.second : boundary.first;
    if (neighbor === target) boundary.length = 0;
    if (boundary.length === 0) continue;
    const existing = findBoundary(target, neighbor);
    (existing ?? boundary).logOdds = Infinity;
    if (existing) {
      absorbBoundary(existing, boundary, (existing.first === target) === isSourceFirst ? 1 : -1);
    } else {
      if (isSourceFirst) boundary.first = target;
      else boundary.second = target;
      target.boundaries.push(boundary);
    }
  }
}

export function findRoot(region: ImageRegion): ImageRegion {
  let root = region;
  while (root.parent) root = root.parent;
  return root;
}
