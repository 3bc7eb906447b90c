import { type CourseOptions, createCourseLayout, drawLengths } from '../layouts';
import { computeFalloff, drawUniform, smoothstep } from '../math';
import { createNoise } from '../noise';
import { type Material, parseColors } from '../texel';
import { createMortar, type MortarOptions } from './mortar';

interface BrickOptions {
  readonly bond: CourseOptions;
  readonly palette: readonly string[];
  readonly mortar: MortarOptions;
  /** Scales chips, pits and creases. */
  readonly roughness: number;
  /** Scales the color variation within and between bricks. Paint hides most of it. */
  readonly variation: number;
  /** Opacity of the dark marks that a kiln leaves. */
  readonly scorch: number;
  /** Opacity of the remains of lime on the faces. */
  readonly lime: number;
}

const JOINT_HALF_WIDTH = 4.6;

function createRunningBond(brickCount: number, courseCount: number): CourseOptions {
  return {
    courseHeights: new Array<number>(courseCount).fill(1),
    getPieceLengths: () => drawLengths(brickCount, 0.015),
    getShift: (courseIndex) => ((courseIndex % 2) / 2 + drawUniform(-0.025, 0.025)) / brickCount,
  };
}

const FLEMISH_BOND: CourseOptions = {
  courseHeights: new Array<number>(24).fill(1),
  getPieceLengths: () => drawLengths(10, 0.025).map((length, index) => length * (index % 2 ? 1 : 2)),
  getShift: (courseIndex) => (courseIndex % 2) / 10 + drawUniform(-0.003, 0.003),
};

function defineBrickwork({ bond, roughness, variation, ...options }: BrickOptions): Material {
  return (tileSize) => {
    const locatePiece = createCourseLayout(tileSize, { ...bond, cornerRadius: 7 + 2 * roughness });
    const palette = parseColors(...options.palette);
    const [scorchColor, limeColor] = parseColors('#43383a', '#d9d0c2');
    const sampleOutline = createNoise(tileSize, 36, { persistence: 0.62 });
    const sampleChips = createNoise(tileSize, 20, { persistence: 0.5 });
    const sampleClouds = createNoise(tileSize, 55, { aspectRatio: 1.8, persistence: 0.62 });
    const sampleCreases = createNoise(tileSize, 14, { aspectRatio: 3.5, persistence: 0.5 });
    const sampleLime = createNoise(tileSize, 45, { aspectRatio: 1.5, persistence: 0.82 });
    const sampleGrit = createNoise(tileSize, 4.5, { persistence: 1 });
    const applyMortar = createMortar(tileSize, options.mortar);
    return (texel, x, y) => {
      const { piece, localX, localY, edgeDistance } = locatePiece(x, y);
      const noiseX = localX + piece.offsetX;
      const noiseY = localY + piece.offsetY;
      const clouds = sampleClouds(noiseX, noiseY);
      const grit = sampleGrit(x, y);
      const misalignment = Math.sign(localY) * (0.45 * piece.tiltY + 0.005 * piece.tiltX * localX);
      const inset =
        edgeDistance - JOINT_HALF_WIDTH + roughness * (0.7 * sampleOutline(noiseX, noiseY) + misalignment);
      const chipWidth = roughness * (0.5 + piece.wear) * 5 * (sampleChips(noiseX, noiseY) - 0.7);
      const chip = smoothstep(chipWidth - inset, -1, 4);
      const crease =
        computeFalloff(sampleCreases(noiseX, noiseY), 0.16) *
        smoothstep(sampleClouds(noiseY, noiseX), 0.3, 1.3);
      const pit = smoothstep(sampleGrit(noiseX * 0.6, noiseY * 0.8) + 0.3 * clouds, 1.9, 2.7);
      const relief = 0.7 * piece.protrusion + 0.012 * piece.tiltY * localY + 0.006 * piece.tiltX * localX;
      const lime = sampleLime(noiseX, noiseY);
      texel.height =
        roughness * (relief * 0.7 + 0.3 * lime + 0.1 * grit - 0.6 * crease - 0.9 * pit) -
        2.6 * chip -
        10 * (1 - smoothstep(inset, -3.5, 2.8));

      texel.pickColor(palette, piece.tone + 0.07 * clouds);
      texel.adjustWarmth(0.03 * variation * piece.warmth);
      const scorch = 0.6 * clouds + 0.008 * piece.tiltX * localX + 0.9 * piece.warmth + 0.2 * grit;
      texel.mixColor(scorchColor, options.scorch * smoothstep(scorch, 0, 2.6));
      const limeAmount = lime + 2.2 * piece.wear ** 3 + 0.8 * computeFalloff(inset, 7) + 0.25 * grit;
      texel.mixColor(limeColor, options.lime * smoothstep(limeAmount, 0.4, 3.6));
      texel.adjustBrightness(
        variation *
          (0.09 * piece.brightness +
            0.1 * grit +
            0.08 * sampleLime(noiseY, noiseX) -
            0.5 * pit -
            0.15 * crease),
      );
      if (inset < 8) applyMortar(texel, x, y);
    };
  };
}

export const RED_BRICK = defineBrickwork({
  bond: createRunningBond(8, 24),
  palette: ['#744436', '#894c39', '#95553f', '#9e5e45', '#a86d51'],
  mortar: { hex: '#bfb5a6', depth: 3.2, roughness: 0.9 },
  roughness: 0.95,
  variation: 1,
  scorch: 0.65,
  lime: 0.17,
});

export const RECLAIMED_BRICK = defineBrickwork({
  bond: {
    courseHeights: new Array<number>(24).fill(1),
    getPieceLengths: (courseIndex) => drawLengths(courseIndex % 6 === 3 ? 16 : 8, 0.05),
    getShift: (courseIndex) =>
      ((courseIndex % 2) / (courseIndex % 6 === 3 ? 4 : 2) + drawUniform(-0.08, 0.08)) / 8,
  },
  palette: ['#6f4a3e', '#94573f', '#a9694b', '#b47a59', '#bd9170'],
  mortar: { hex: '#c4bbab', depth: 3.6, roughness: 1.3 },
  roughness: 1.6,
  variation: 1.15,
  scorch: 0.8,
  lime: 0.75,
});

export const WHITE_BRICK = defineBrickwork({
  bond: createRunningBond(8, 24),
  palette: ['#e8e5df', '#efede8'],
  mortar: { hex: '#e9e6e0', depth: 3, roughness: 0.55 },
  roughness: 1.25,
  variation: 0.1,
  scorch: 0,
  lime: 0.2,
});

export const BUFF_BRICK = defineBrickwork({
  bond: FLEMISH_BOND,
  palette: ['#ab8f68', '#c2a87d', '#cdb68d', '#d6c39f', '#c9a67e'],
  mortar: { hex: '#d3cdc0', depth: 3.8, roughness: 0.9 },
  roughness: 1.15,
  variation: 0.75,
  scorch: 0.45,
  lime: 0.4,
});

export const CHARCOAL_BRICK = defineBrickwork({
  bond: {
    courseHeights: new Array<number>(30).fill(1),
    getPieceLengths: () => drawLengths(5, 0.03),
    getShift: (courseIndex) => ((courseIndex % 2) / 2 + drawUniform(-0.18, 0.18)) / 5,
  },
  palette: ['#38383a', '#464546', '#52504f', '#5f5b58'],
  mortar: { hex: '#85827d', depth: 4, roughness: 0.8 },
  roughness: 1.1,
  variation: 1.1,
  scorch: 0.4,
  lime: 0.1,
});
