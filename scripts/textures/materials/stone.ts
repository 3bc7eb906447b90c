import type { Sampler } from '../field';
import { createCourseLayout, drawLengths, type Layout } from '../layouts';
import { computeFalloff, drawUniform, smoothstep } from '../math';
import { createNoise } from '../noise';
import { type Material, parseColors } from '../texel';
import { createVoronoiLayout, scatterSites } from '../voronoi-layout';
import { createMortar, type MortarOptions } from './mortar';

interface StoneworkOptions {
  readonly createLayout: (tileSize: number) => Layout;
  readonly palette: readonly string[];
  /** The color of mineral stains. */
  readonly stainHex: string;
  readonly mortar: MortarOptions;
  readonly jointHalfWidth: number;
  /** Width of the slope from a face down to its joint. */
  readonly shoulderWidth: number;
  /** Deviation of a stone's outline from its cell. */
  readonly outlineDeviation: number;
  /** Scales the relief of the split faces. */
  readonly relief: number;
  /** Scales the color variation. */
  readonly variation: number;
  /** Radians. Deviation of the strata from the horizontal. */
  readonly beddingDeviation: number;
}

/** The height of a split face: tilted facets, and steps where layers have flaked off. */
function createSplitFace(tileSize: number, facetScale: number): Sampler {
  const locateFacet = createVoronoiLayout(tileSize, scatterSites(tileSize, 42, 110, 1.8), {
    aspectRatio: 1.8,
  });
  const sampleBumps = createNoise(tileSize, 45, { persistence: 0.64 });
  const sampleLayers = createNoise(tileSize, 70, { aspectRatio: 2.4, persistence: 0.56 });
  return (x, y) => {
    const bumps = sampleBumps(x, y);
    const { piece, localX, localY, edgeDistance } = locateFacet(x + 7 * bumps, y + 5 * sampleBumps(y, x));
    const tilt = 0.05 * piece.tiltX * localX + 0.09 * piece.tiltY * localY;
    const facet =
      tilt * smoothstep(edgeDistance, -1, 7 + 30 * piece.wear) -
      0.2 * edgeDistance * (1 - edgeDistance / 110);
    const layer = 1.3 * sampleLayers(x, y);
    const layerIndex = Math.floor(layer);
    return (
      facetScale * (facet + 2) + 1.3 * (layerIndex + smoothstep(layer - layerIndex, 0.7, 1)) + 1.1 * bumps
    );
  };
}

function defineStonework({ relief, variation, shoulderWidth, ...options }: StoneworkOptions): Material {
  return (tileSize) => {
    const locatePiece = options.createLayout(tileSize);
    const palette = parseColors(...options.palette);
    const [stainColor, bloomColor] = parseColors(options.stainHex, '#d8d4ca');
    const sampleFace = createSplitFace(tileSize, relief);
    const sampleOutline = createNoise(tileSize, 90, { persistence: 0.53 });
    const sampleMottle = createNoise(tileSize, 70, { aspectRatio: 1.5, persistence: 0.8 });
    const sampleStains = createNoise(tileSize, 110, { aspectRatio: 2, persistence: 0.66 });
    const sampleStrata = createNoise(tileSize, 22, { aspectRatio: 9, persistence: 0.8 });
    const sampleGrit = createNoise(tileSize, 5, { persistence: 1.1 });
    const applyMortar = createMortar(tileSize, options.mortar);
    return (texel, x, y) => {
      const { piece, localX, localY, edgeDistance } = locatePiece(
        x + options.outlineDeviation * sampleOutline(x, y),
        y + options.outlineDeviation * sampleOutline(y + tileSize / 3, x),
      );
      const beddingSlope = options.beddingDeviation * piece.tiltX;
      const noiseX = localX - beddingSlope * localY + piece.offsetX;
      const noiseY = localY + beddingSlope * localX + piece.offsetY;
      const face = sampleFace(noiseX, noiseY);
      const mottle = sampleMottle(noiseX, noiseY);
      const stains = sampleStains(noiseX, noiseY);
      const grit = sampleGrit(x, y);
      const pit = smoothstep(sampleGrit(noiseX * 0.5, noiseY * 0.8) - 0.5 * mottle, 2.1, 3);
      const inset =
        edgeDistance -
        options.jointHalfWidth +
        options.outlineDeviation * (0.3 * sampleOutline(noiseX, noiseY) + 0.12 * face);
      const shoulder = Math.max(0, 1 - inset / shoulderWidth);
      const tilt = 0.02 * piece.tiltX * localX + 0.05 * piece.tiltY * localY;
      const faceHeight = relief * (face * (0.6 + 0.7 * piece.wear) + 3 * piece.protrusion + tilt + 3);
      texel.height =
        faceHeight * smoothstep(inset, -1, shoulderWidth * 0.6) -
        options.mortar.depth * shoulder ** 2.5 +
        0.16 * grit -
        pit;

      texel.pickColor(palette, piece.tone + 0.035 * stains);
      texel.mixColor(stainColor, 0.6 * smoothstep(stains + 0.7 * piece.warmth + 0.3 * mottle, 0.2, 2.8));
      texel.mixColor(
        bloomColor,
        texel.color.g * smoothstep(sampleMottle(noiseY, noiseX) + 0.3 * grit, 0.8, 2.2),
      );
      const strata = sampleStrata(noiseX, noiseY + 4 * stains) * (1 - piece.wear);
      texel.adjustBrightness(
        variation *
          (0.13 * piece.brightness + 0.13 * mottle + 0.11 * strata + 0.08 * grit + 0.02 * face - 0.6 * pit),
      );
      texel.adjustBrightness(-0.12 * variation * computeFalloff(inset, shoulderWidth / 2));
      if (inset < shoulderWidth / 2) applyMortar(texel, x, y);
    };
  };
}

/** Courses in which some of the stones are split into two thinner ones. */
function createLedgeLayout(tileSize: number, courseCount: number, stonesPerCourse: number): Layout {
  const courseHeights = drawLengths(courseCount, 0.3);
  const locateBlock = createCourseLayout(tileSize, {
    courseHeights,
    getPieceLengths: () => drawLengths(stonesPerCourse, 0.55),
    cornerRadius: 7,
  });
  const locateStrip = createCourseLayout(tileSize, {
    courseHeights: courseHeights.flatMap((height) => {
      const upperHeight = height * drawUniform(0.33, 0.67);
      return [upperHeight, height - upperHeight];
    }),
    getPieceLengths: () => drawLengths(2, 0.5),
    cornerRadius: 5,
  });
  return (x, y) => {
    const block = locateBlock(x, y);
    if (block.piece.angle < 2.4) return block;
    const strip = locateStrip(x, y);
    const piece = {
      ...strip.piece,
      tone: (strip.piece.tone + block.piece.tone) % 1,
      protrusion:
        strip.piece.protrusion * Math.cos(block.piece.offsetX) +
        strip.piece.tiltX * Math.sin(block.piece.offsetX),
      offsetX: strip.piece.offsetX + block.piece.offsetX,
    };
    return {
      ...strip,
      piece,
      localX: block.localX,
      edgeDistance: Math.min(block.edgeDistance, strip.edgeDistance),
    };
  };
}

export const FIELDSTONE = defineStonework({
  createLayout: (tileSize) =>
    createVoronoiLayout(tileSize, scatterSites(tileSize, 58, 200, 1.65), { aspectRatio: 1.65, rounding: 15 }),
  palette: ['#85817a', '#938e84', '#a39a8a', '#b3a48b', '#9c8870', '#bdb3a0', '#8b8b88'],
  stainHex: '#9d7f5c',
  mortar: { hex: '#c2baab', depth: 11, roughness: 1.4 },
  jointHalfWidth: 6,
  shoulderWidth: 15,
  outlineDeviation: 5.5,
  relief: 1.1,
  variation: 1,
  beddingDeviation: 0.3,
});

export const LEDGESTONE = defineStonework({
  createLayout: (tileSize) => createLedgeLayout(tileSize, 18, 5),
  palette: ['#9f9688', '#bfb29c', '#d2c6b0', '#c5ad8b', '#dbd3c3', '#aeaaa2'],
  stainHex: '#b39a78',
  mortar: { hex: '#8a8070', depth: 6, roughness: 0.5 },
  jointHalfWidth: -0.2,
  shoulderWidth: 4,
  outlineDeviation: 1.7,
  relief: 1.1,
  variation: 0.75,
  beddingDeviation: 0.08,
});

export const SLATE = defineStonework({
  createLayout: (tileSize) => createLedgeLayout(tileSize, 24, 4),
  palette: ['#45484b', '#54585b', '#626567', '#5b5f5d', '#727475'],
  stainHex: '#72685b',
  mortar: { hex: '#29292a', depth: 7, roughness: 0.4 },
  jointHalfWidth: 0.3,
  shoulderWidth: 3,
  outlineDeviation: 0.6,
  relief: 1.15,
  variation: 0.85,
  beddingDeviation: 0.15,
});

export const LIMESTONE = defineStonework({
  createLayout: (tileSize) =>
    createCourseLayout(tileSize, {
      courseHeights: [3, 2, 2.5, 1.5, 3, 2, 1.5, 2.5, 3, 1.5, 2],
      getPieceLengths: () => drawLengths(5, 0.42),
      cornerRadius: 10,
    }),
  palette: ['#cdc0a6', '#d9ceb7', '#e1d8c5', '#d4ccbc'],
  stainHex: '#c8b48f',
  mortar: { hex: '#d2cbbd', depth: 3.5, roughness: 0.7 },
  jointHalfWidth: 4,
  shoulderWidth: 8,
  outlineDeviation: 1.4,
  relief: 0.45,
  variation: 0.44,
  beddingDeviation: 0.06,
});
