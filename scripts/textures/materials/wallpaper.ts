import { SRGBColorSpace } from 'three';
import { getWrappedIndex, RESOLUTION, type Sampler } from '../field';
import { createCourseLayout, drawLengths } from '../layouts';
import { computeFalloff, euclideanModulo, smoothstep } from '../math';
import { createNoise } from '../noise';
import { type Material, parseColors } from '../texel';
import { renderBotanicalPrint } from './botanical-print';

/** The uneven threads of a linen weave, standard normal. */
function createWeave(tileSize: number): Sampler {
  const sampleWeft = createNoise(tileSize, 2, { aspectRatio: 14, persistence: 1 });
  const sampleWarp = createNoise(tileSize, 2, { aspectRatio: 1 / 14, persistence: 1 });
  return (x, y) => (sampleWeft(x, y) + sampleWarp(x, y)) * Math.SQRT1_2;
}

/** Anti-aliased coverage of a printed line at `distance` from its center. */
function computeLineCoverage(distance: number, halfWidth: number): number {
  return 1 - smoothstep(Math.abs(distance), halfWidth - 0.7, halfWidth + 0.7);
}

export const BOTANICAL_WALLPAPER: Material = async (tileSize) => {
  const print = await renderBotanicalPrint(tileSize);
  const sampleWeave = createWeave(tileSize);
  const sampleWash = createNoise(tileSize, 16, { persistence: 0.7 });
  const pixelSize = tileSize / RESOLUTION;
  return (texel, x, y) => {
    const offset = 3 * getWrappedIndex(Math.round(x / pixelSize), Math.round(y / pixelSize));
    texel.color.setRGB(print[offset] / 255, print[offset + 1] / 255, print[offset + 2] / 255, SRGBColorSpace);
    const inkDensity = 1 - smoothstep(texel.color.r, 0.2, 0.85);
    const weave = sampleWeave(x, y);
    texel.adjustBrightness(inkDensity * (0.12 * sampleWash(x, y) + 0.03 * weave) + 0.008 * weave);
    texel.height = 0.025 * weave;
  };
};

export const GRASSCLOTH: Material = (tileSize) => {
  const locateReed = createCourseLayout(tileSize, {
    courseHeights: drawLengths(300, 0.5),
    getPieceLengths: () => drawLengths(3, 0.6),
  });
  const sampleSag = createNoise(tileSize, 22, { aspectRatio: 4, octaveCount: 3 });
  const sampleDye = createNoise(tileSize, 12, { aspectRatio: 14, persistence: 1 });
  const palette = parseColors('#95805c', '#bba782', '#c9b793', '#d3c3a2', '#e0d4b8');
  const [threadColor] = parseColors('#dbd0b9');
  const threadSpacing = tileSize / 120;
  return (texel, x, y) => {
    const { piece, localX, localY, width, height } = locateReed(x, y + 0.7 * sampleSag(x, y));
    const taper = smoothstep(width / 2 - Math.abs(localX), 0, 40);
    const threadDistance = euclideanModulo(x + 0.5 * sampleSag(y, x), threadSpacing) - threadSpacing / 2;
    const thread = computeFalloff(threadDistance, 0.7);
    texel.pickColor(palette, 0.52 + 0.17 * piece.brightness * taper + 0.12 * sampleDye(x, y));
    texel.mixColor(threadColor, thread * 0.5 * piece.wear);
    texel.height =
      (0.35 + 0.12 * piece.protrusion * taper) * Math.cos((Math.PI * localY) / height) + 0.15 * thread;
  };
};

export const LINEN_STRIPE: Material = (tileSize) => {
  const sampleWeave = createWeave(tileSize);
  const sampleWander = createNoise(tileSize, 40, { persistence: 0.7 });
  const [linenColor, inkColor] = parseColors('#ebe6da', '#7f95a6');
  const period = tileSize / 7;
  return (texel, x, y) => {
    const weave = sampleWeave(x, y);
    const wander = sampleWander(x, y);
    const distance = Math.abs(euclideanModulo(x + 0.25 * wander, period) - period / 2);
    const ink =
      computeLineCoverage(distance, 15) +
      computeLineCoverage(distance - 22, 1.8) +
      0.6 * computeLineCoverage(distance - period / 2, 1);
    texel.color.copy(linenColor);
    texel.mixColor(inkColor, ink * (0.88 - 0.055 * weave + 0.015 * wander));
    texel.adjustBrightness(0.028 * weave);
    texel.height = 0.04 * weave;
  };
};

const FAN_RIB_COUNT = 8;

export const DECO_FANS: Material = (tileSize) => {
  const sampleWeave = createWeave(tileSize);
  const sampleSheen = createNoise(tileSize, 150, { persistence: 0.72 });
  const [groundColor, goldColor] = parseColors('#24434a', '#c2a76e');
  const radius = tileSize / 10;
  return (texel, x, y) => {
    // Each row of discs covers the lower half of the row above, which leaves fans that narrow to a point.
    let row = Math.floor(y / radius) + 1;
    let localX = euclideanModulo(x + row * radius, 2 * radius) - radius;
    if (localX ** 2 + (y - row * radius) ** 2 > radius ** 2) {
      row--;
      localX = euclideanModulo(x + row * radius, 2 * radius) - radius;
    }
    const localY = y - row * radius;
    const rimDistance = radius - Math.sqrt(localX ** 2 + localY ** 2);
    const rise = radius - localY;
    // The ribs are circles tangent to the fan's axis at its point. Their curvature runs from -1 to 1 per radius.
    const squaredDistance = localX ** 2 + rise ** 2 + 1e-6;
    const ribPosition = ((2 * radius * localX) / squaredDistance) * (FAN_RIB_COUNT / 2);
    const ribSpacing = squaredDistance / (radius * FAN_RIB_COUNT);
    const ribDistance = (ribPosition - Math.round(ribPosition)) * ribSpacing;
    const ribs =
      computeLineCoverage(ribDistance, Math.min(0.7, 0.2 * ribSpacing)) * smoothstep(rimDistance, 8, 9);
    const ink = Math.max(
      computeLineCoverage(rimDistance - 1.7, 1.2),
      computeLineCoverage(rimDistance - 8.5, 0.6),
      ribs,
    );
    const weave = sampleWeave(x, y);
    texel.color.copy(groundColor);
    texel.mixColor(goldColor, ink * (0.85 + 0.08 * weave));
    texel.adjustBrightness(0.06 * weave + (0.025 + 0.2 * ink) * sampleSheen(x, y));
    texel.height = 0.03 * weave + 0.15 * ink;
  };
};
