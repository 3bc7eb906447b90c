import { createCourseLayout, createGridCourses, drawLengths } from '../layouts';
import { computeFalloff, euclideanModulo, smoothstep } from '../math';
import { createNoise } from '../noise';
import { createStrokes } from '../strokes';
import { type Material, parseColors, type TexelShader } from '../texel';
import { createVoronoiLayout, scatterSites } from '../voronoi-layout';
import { createMortar } from './mortar';
import { createWoodGrain } from './wood-grain';

/** Cast cement: cloudy curing marks, faint runs, sand and clusters of air holes. */
function createCement(tileSize: number): TexelShader {
  const palette = parseColors('#8e8d89', '#aeada8', '#c9c7c1');
  const sampleClouds = createNoise(tileSize, 300, { persistence: 0.84 });
  const sampleRuns = createNoise(tileSize, 50, { aspectRatio: 1 / 9, persistence: 0.7 });
  const sampleSand = createNoise(tileSize, 4, { persistence: 1.2 });
  const sampleHoles = createNoise(tileSize, 8, { octaveCount: 2, persistence: 0.4 });
  const sampleClusters = createNoise(tileSize, 170, { octaveCount: 2 });
  const samplePatches = createStrokes(tileSize, {
    strokeCount: 700,
    length: 380,
    width: 230,
    softness: 0.2,
    streakStrength: 0.2,
  });
  return (texel, x, y) => {
    const clouds = sampleClouds(x, y);
    const patches = samplePatches(x, y);
    const sand = sampleSand(x, y);
    const hole = smoothstep(sampleHoles(x, y) + 0.3 * sampleClusters(x, y), 2.7, 3.2);
    texel.pickColor(palette, 0.55 + 0.085 * clouds + 0.06 * patches + 0.035 * sampleRuns(x, y) + 0.04 * sand);
    texel.adjustBrightness(-0.5 * hole);
    texel.height = 0.05 * sand + 0.07 * patches + 0.1 * clouds - 2 * hole;
  };
}

export const SMOOTH_CONCRETE: Material = createCement;

export const CONCRETE_PANELS: Material = (tileSize) => {
  const applyCement = createCement(tileSize);
  const locatePanel = createCourseLayout(tileSize, createGridCourses(2, 4));
  const sampleBleed = createNoise(tileSize, 90, { persistence: 0.7 });
  return (texel, x, y) => {
    const { piece, localX, localY, width, height, edgeDistance } = locatePanel(x, y);
    applyCement(texel, localX + piece.offsetX, localY + piece.offsetY);
    const tieDeltaX = euclideanModulo(localX + width / 2, width / 3) - width / 6;
    const tieDeltaY = euclideanModulo(localY + height / 2, height / 2) - height / 4;
    const tieDistance = Math.sqrt(tieDeltaX * tieDeltaX + tieDeltaY * tieDeltaY);
    const tieHole = 1 - smoothstep(tieDistance, 11, 16);
    const bleed = sampleBleed(x, y);
    const seam = computeFalloff(edgeDistance, 2.4 + 0.4 * bleed);
    const stain =
      (0.07 + 0.05 * bleed) * (computeFalloff(edgeDistance, 26) + computeFalloff(tieDistance, 34));
    texel.adjustBrightness(0.08 + 0.035 * piece.brightness - stain - 0.25 * seam - 0.22 * tieHole);
    texel.height -= 2.4 * seam + 11 * tieHole;
  };
};

export const BOARD_FORMED_CONCRETE: Material = (tileSize) => {
  const applyCement = createCement(tileSize);
  const locateBoard = createCourseLayout(tileSize, {
    courseHeights: drawLengths(15),
    getPieceLengths: () => [1],
  });
  const sampleGrain = createWoodGrain(tileSize, 6, 0.5);
  const sampleFins = createNoise(tileSize, 60, { persistence: 0.75 });
  return (texel, x, y) => {
    const position = locateBoard(x, y);
    const { figure, streak, knot } = sampleGrain(position);
    const fin = computeFalloff(position.edgeDistance, 3) * (0.7 + 0.7 * sampleFins(x, y));
    applyCement(texel, x, y);
    texel.adjustBrightness(
      0.05 * position.piece.brightness - 0.09 * figure + 0.035 * streak - 0.2 * knot - 0.14 * fin,
    );
    texel.height += 1.1 * position.piece.protrusion + 0.012 * position.localY - 0.45 * figure + 1.6 * fin;
  };
};

export const CONCRETE_BLOCKS: Material = (tileSize) => {
  const applyCement = createCement(tileSize);
  const locateBlock = createCourseLayout(tileSize, { ...createGridCourses(5, 10, 0.5), cornerRadius: 7 });
  const sampleAggregate = createNoise(tileSize, 5, { persistence: 1 });
  const sampleOutline = createNoise(tileSize, 25, { persistence: 0.7 });
  const applyMortar = createMortar(tileSize, { hex: '#b3b0a9', depth: 3.6, roughness: 0.6 });
  return (texel, x, y) => {
    const { piece, localX, localY, edgeDistance } = locateBlock(x, y);
    const aggregate = sampleAggregate(x, y);
    const inset = edgeDistance - 5 + 0.6 * sampleOutline(x, y);
    applyCement(texel, localX + piece.offsetX, localY + piece.offsetY);
    texel.adjustBrightness(0.045 * piece.brightness + 0.055 * aggregate - 0.06);
    texel.height =
      0.4 * texel.height +
      0.3 * Math.min(aggregate, 0.6) +
      0.4 * piece.protrusion -
      9 * (1 - smoothstep(inset, -3, 2.5));
    if (inset < 4) applyMortar(texel, x, y);
  };
};

export const TERRAZZO: Material = (tileSize) => {
  const [binderColor, ...chipColors] = parseColors(
    '#e6e1d7',
    '#f4f1ea',
    '#cbc3b5',
    '#d8c3a6',
    '#c99b80',
    '#a9a8a2',
    '#8b9688',
    '#dcd5c8',
    '#82837f',
    '#d9b49c',
    '#bdb7ac',
  );
  const sampleOutline = createNoise(tileSize, 14, { persistence: 0.45 });
  const sampleMottle = createNoise(tileSize, 12, { persistence: 0.8 });
  const sampleSand = createNoise(tileSize, 2.2);
  const locateChip = createVoronoiLayout(tileSize, scatterSites(tileSize, 15, 30), { rounding: 3 });
  // One layout serves every size of chip: an integer magnification keeps the period.
  const chipLayers = [
    { frequency: 5, probability: 0.5 },
    { frequency: 2, probability: 0.45 },
    { frequency: 1, probability: 0.33 },
  ];
  return (texel, x, y) => {
    const sand = sampleSand(x, y);
    const outline = sampleOutline(x, y);
    texel.color.copy(binderColor);
    texel.adjustBrightness(0.015 * sand - 0.35 * smoothstep(sand, 1.8, 2.8));
    for (const { frequency, probability } of chipLayers) {
      const { piece, localX, localY, edgeDistance } = locateChip(x * frequency, (y + 100) * frequency);
      if (piece.wear > probability) continue;
      const cutDistance = 7 + localX * Math.cos(piece.angle) + localY * Math.sin(piece.angle);
      const inset = Math.min(edgeDistance - 2.5, cutDistance) / frequency + 0.45 * outline;
      const coverage = smoothstep(inset, -0.7, 0.7);
      texel.mixColor(chipColors[Math.floor(piece.tone * chipColors.length)], coverage);
      texel.adjustBrightness(0.05 * coverage * sampleMottle(x + piece.offsetX, y + piece.offsetY));
    }
  };
};
