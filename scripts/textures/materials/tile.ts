import { createCourseLayout, createHerringboneLayout, createGridCourses, type Layout } from '../layouts';
import { computeFalloff, smoothstep } from '../math';
import { createNoise } from '../noise';
import { type Material, parseColors } from '../texel';
import { createVoronoiLayout } from '../voronoi-layout';
import { createMarble } from './marble';
import { createMortar } from './mortar';

interface CeramicOptions {
  readonly createLayout: (tileSize: number) => Layout;
  readonly palette: readonly string[];
  /** The color that shows at edges and pinholes, where the glaze is thin. */
  readonly bodyHex: string;
  readonly groutHex: string;
  readonly jointHalfWidth: number;
  /** Near 0 for a pressed tile, 1 for a hand-cut one. */
  readonly irregularity: number;
  /** Deviation of the logarithm of brightness within a tile. */
  readonly mottle: number;
  readonly gloss: number;
}

function defineCeramic({ irregularity, gloss, ...options }: CeramicOptions): Material {
  return (tileSize) => {
    const locateTile = options.createLayout(tileSize);
    const palette = parseColors(...options.palette);
    const [bodyColor] = parseColors(options.bodyHex);
    const sampleWaves = createNoise(tileSize, 26, { aspectRatio: 1.3, octaveCount: 3, persistence: 0.36 });
    const sampleOutline = createNoise(tileSize, 45, { persistence: 0.55 });
    const sampleGlaze = createNoise(tileSize, 60, { aspectRatio: 1.6, persistence: 0.58 });
    const sampleMottle = createNoise(tileSize, 28, { persistence: 0.85 });
    const sampleSpecks = createNoise(tileSize, 3.5, { persistence: 0.6 });
    const applyGrout = createMortar(tileSize, { hex: options.groutHex, depth: 1.6, roughness: 0.2 });
    return (texel, x, y) => {
      const { piece, localX, localY, edgeDistance } = locateTile(x, y);
      const noiseX = localX + piece.offsetX;
      const noiseY = localY + piece.offsetY;
      const inset =
        edgeDistance - options.jointHalfWidth + 0.55 * irregularity * (sampleOutline(noiseX, noiseY) - 0.5);
      const glaze = sampleGlaze(noiseX, noiseY);
      const mottle = sampleMottle(noiseX, noiseY);
      const specks = sampleSpecks(x, y);
      const pinhole = irregularity * smoothstep(specks + 0.4 * mottle, 2.7, 3.4);
      const tilt = (0.008 + 0.018 * irregularity) * (piece.tiltX * localX * 0.7 + piece.tiltY * localY);
      const waves =
        (0.12 + 0.3 * irregularity) * sampleWaves(noiseX, noiseY) + (1 - gloss) * 0.08 * (specks + mottle);
      texel.height =
        (tilt + waves) * smoothstep(inset, -2, 6) - 1.6 * Math.max(0, 1 - inset / 4.5) ** 2.2 - 0.4 * pinhole;
      texel.gloss = gloss;
      texel.pickColor(palette, 0.1 + 0.8 * piece.tone + 0.11 * glaze);
      texel.adjustBrightness(options.mottle * mottle - 0.5 * pinhole);
      texel.mixColor(bodyColor, computeFalloff(inset, 2.2) * (0.3 + 0.15 * mottle));
      texel.mixColor(
        bodyColor,
        (1 - gloss) * 0.4 * smoothstep(0.5 * mottle + sampleGlaze(noiseY, noiseX), 0, 3),
      );
      if (inset < 2.5) applyGrout(texel, x, y);
    };
  };
}

export const WHITE_SUBWAY_TILE = defineCeramic({
  createLayout: (tileSize) =>
    createCourseLayout(tileSize, { ...createGridCourses(8, 16, 0.5), cornerRadius: 3.5 }),
  palette: ['#e7e7e3', '#eeeeeb'],
  bodyHex: '#efede8',
  groutHex: '#bdbbb6',
  jointHalfWidth: 1.4,
  irregularity: 0.2,
  mottle: 0.002,
  gloss: 1,
});

export const GREEN_ZELLIGE = defineCeramic({
  createLayout: (tileSize) => createCourseLayout(tileSize, { ...createGridCourses(14, 14), cornerRadius: 4 }),
  palette: ['#2b4d40', '#3a5f4e', '#476c59', '#567964', '#718e78'],
  bodyHex: '#a9ab93',
  groutHex: '#b9b7a8',
  jointHalfWidth: 0.7,
  irregularity: 1,
  mottle: 0.06,
  gloss: 1,
});

export const BLUE_HERRINGBONE = defineCeramic({
  createLayout: (tileSize) => createHerringboneLayout(tileSize, 4, 4),
  palette: ['#27415a', '#31516d', '#3c607d', '#4f748e'],
  bodyHex: '#8199a8',
  groutHex: '#d8d6d0',
  jointHalfWidth: 1.3,
  irregularity: 0.55,
  mottle: 0.04,
  gloss: 0.9,
});

export const TERRACOTTA = defineCeramic({
  createLayout: (tileSize) => createCourseLayout(tileSize, { ...createGridCourses(10, 10), cornerRadius: 9 }),
  palette: ['#a36548', '#b17251', '#ba7f5c', '#c4906c'],
  bodyHex: '#d6b294',
  groutHex: '#cbbfad',
  jointHalfWidth: 3,
  irregularity: 1.2,
  mottle: 0.06,
  gloss: 0.15,
});

/** Within 1 % of regular hexagons. The row count must be even for the stagger to repeat. */
const HEXAGON_COLUMN_COUNT = 14;
const HEXAGON_ROW_COUNT = 16;

export const MARBLE_HEXAGONS: Material = (tileSize) => {
  const sites = Array.from({ length: HEXAGON_COLUMN_COUNT * HEXAGON_ROW_COUNT }, (_, index) => {
    const row = Math.floor(index / HEXAGON_COLUMN_COUNT);
    const column = (index % HEXAGON_COLUMN_COUNT) + (row % 2) / 2;
    return {
      x: (column * tileSize) / HEXAGON_COLUMN_COUNT,
      y: (row * tileSize) / HEXAGON_ROW_COUNT,
      radius: 0,
    };
  });
  const locateTile = createVoronoiLayout(tileSize, sites, { rounding: 1.5 });
  const applyMarble = createMarble(tileSize, 260);
  const applyGrout = createMortar(tileSize, { hex: '#bfbdb8', depth: 0.9, roughness: 0.15 });
  return (texel, x, y) => {
    const { piece, localX, localY, edgeDistance } = locateTile(x, y);
    const cosine = Math.cos(piece.angle) * 1.3;
    const sine = Math.sin(piece.angle) * 1.3;
    applyMarble(
      texel,
      localX * cosine - localY * sine + piece.offsetX,
      localX * sine + localY * cosine + piece.offsetY,
    );
    texel.adjustBrightness(-0.2 * piece.tone ** 3);
    texel.adjustWarmth(0.006 * piece.warmth);
    texel.height = -2 * (1 - smoothstep(edgeDistance, -0.5, 3));
    texel.gloss = 0.5;
    applyGrout(texel, x, y);
  };
};
