import type { Object3D } from 'three';

import { createMatte } from '../materials/materials';
import { createBox, createFrame } from '../modeling/boxes';
import { createArray, createGroup, createRange, setPose } from '../modeling/part';
import { sampleJitter, sampleNoise } from '../modeling/random';
import { createEllipsoid, createLathe, createSurface } from '../modeling/surfaces';
import type { Material, Pair, Texture } from '../modeling/types';

const PAPER = createMatte('#EBE7DE');

/** Profiles of [radius, y], both relative to the vessel's height. */
const VESSEL_PROFILES = {
  jar: [
    [0.16, 0],
    [0.24, 0.03],
    [0.4, 0.4],
    [0.38, 0.68],
    [0.2, 0.87],
    [0.2, 0.98],
    [0.18, 1],
    [0.16, 0.85],
  ],
  bottle: [
    [0.12, 0],
    [0.18, 0.02],
    [0.2, 0.25],
    [0.18, 0.55],
    [0.07, 0.72],
    [0.06, 0.97],
    [0.05, 1],
    [0.04, 0.9],
  ],
  crock: [
    [0.3, 0],
    [0.38, 0.03],
    [0.4, 0.2],
    [0.4, 0.85],
    [0.4, 0.98],
    [0.37, 0.99],
    [0.36, 0.8],
    [0.34, 0.15],
    [0, 0.1],
  ],
  bowl: [
    [0.4, 0],
    [0.55, 0.04],
    [1.1, 0.4],
    [1.38, 0.95],
    [1.34, 1],
    [1.02, 0.46],
    [0.5, 0.18],
    [0, 0.14],
  ],
  plate: [
    [2, 0],
    [3.6, 0.05],
    [4.8, 0.7],
    [5, 0.95],
    [4.8, 1],
    [3.5, 0.4],
    [0, 0.3],
  ],
} satisfies Record<string, Pair[]>;

export function createVessel(
  material: Material,
  shape: keyof typeof VESSEL_PROFILES,
  height: number,
): Object3D {
  return createLathe(
    material,
    VESSEL_PROFILES[shape].map(([radius, y]) => [radius * height, y * height]),
  );
}

export function createFruitBowl(material: Material, fruitColorHex: string): Object3D {
  const peel: Material = { colorHex: fruitColorHex, roughness: 0.38, shadeVariation: 0.2 };
  return createGroup(
    createVessel(material, 'bowl', 0.1),
    createArray(9, (index) => {
      const fruit = createEllipsoid(
        peel,
        index < 6 ? [0, 0.075, 0.068] : [0, 0.122, 0.036],
        [0.04, 0.031, 0.031],
      );
      return setPose(
        fruit,
        [0, 0, 0],
        [0, index * (index < 6 ? 60 : 120) + sampleJitter(12), sampleJitter(6)],
      );
    }),
  );
}

export const BOOK_THICKNESS = 0.028;

export function createBookStack(coverHexes: readonly string[]): Object3D {
  return createGroup(
    coverHexes.map((coverHex, index) => {
      const cover = createMatte(coverHex);
      const [x, z] = [createRange(0, 0.29 - index * 0.025), createRange(0, 0.22 - index * 0.018)];
      const book = createGroup(
        createBox(
          PAPER,
          [x[0] + 0.004, x[1] - 0.004],
          [0.002, BOOK_THICKNESS - 0.002],
          [z[0] + 0.004, z[1] - 0.002],
          0,
        ),
        [0, BOOK_THICKNESS - 0.003].map((y) => createBox(cover, x, [y, y + 0.003], z)),
        createBox(cover, x, [0, BOOK_THICKNESS], createRange(z[1], 0.004)),
      );
      return setPose(book, [0, index * BOOK_THICKNESS, 0], sampleJitter(7));
    }),
  );
}

/** Centered on the origin of a wall at z = 0. */
export function createFramedArt(
  artwork: Texture,
  frame: Material,
  [width, height]: Pair,
  matWidth: number,
): Object3D {
  const [x, y] = [createRange(0, width), createRange(0, height)];
  const margin = 2 * (matWidth + 0.018);
  return createGroup(
    createFrame(frame, x, y, [0.002, 0.038], 0.018),
    createBox(PAPER, createRange(0, width - 0.01), createRange(0, height - 0.01), [0.004, 0.022], 0),
    createSurface({ ...createMatte('#FFFFFF'), texture: artwork }, [1, 1], [1, 1], (u, v) => [
      (u - 0.5) * (width - margin),
      (v - 0.5) * (height - margin),
      0.023,
    ]),
  );
}

/** Centered on the origin. */
export function createRug(material: Material, [width, length]: Pair): Object3D {
  return createSurface(material, [160, 160], [width, length], (u, v) => {
    const [x, z] = [(u - 0.5) * width, (0.5 - v) * length];
    const isEdge = Math.min(u, v, 1 - u, 1 - v) === 0;
    const pile = 0.015 + 0.003 * sampleNoise(x * 23, z * 23, 0.5) + 0.004 * sampleNoise(x * 3, z * 3, 0.5);
    return [
      x + 0.008 * sampleNoise(x, z * 4, 2.5),
      isEdge ? 0 : pile,
      z + 0.008 * sampleNoise(x * 4, z, 5.5),
    ];
  });
}
