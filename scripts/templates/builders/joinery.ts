import type { Object3D } from 'three';

import { BRASS, createMatte } from '../materials/materials';
import { createBox, createFrame, createWall, type Opening } from '../modeling/boxes';
import { createGroup, createRange, getMidpoint, insetRange, splitRange } from '../modeling/part';
import { sampleNoise, sampleRange } from '../modeling/random';
import { createEllipsoid, createSurface } from '../modeling/surfaces';
import type { Material, Pair } from '../modeling/types';
import { createDoubleHungSashes } from './windows';

const GLASS: Material = { colorHex: '#DCE8F0', roughness: 0, metallic: 1, transparency: 0.72 };
const DIM_INTERIOR = createMatte('#4A443D');
const CURTAIN_LINING = createMatte('#DDD6C8');

/** A slightly warped pane at `z`, in front of open curtains and a dim room. */
export function createGlazing({ x, y }: Opening, z: number): Object3D {
  const [width, height] = [x[1] - x[0], y[1] - y[0]];
  const seed = sampleRange(0, 100);
  return createGroup(
    createSurface(GLASS, [10, 10], [1, 1], (u, v) => [
      x[0] + u * width,
      y[0] + v * height,
      z + 0.0012 * sampleNoise(u * 2, v * 3, seed),
    ]),
    [0, 1].map((side) =>
      createSurface(CURTAIN_LINING, [60, 6], [1, 1], (u, v) => [
        x[side] + (1 - 2 * side) * u * width * (0.2 + 0.06 * v ** 2),
        y[0] + v * height,
        z - 0.1 + 0.03 * Math.sin(u * width * 21),
      ]),
    ),
    createFrame(DIM_INTERIOR, insetRange(x, -0.03), insetRange(y, -0.03), [z - 0.7, z - 0.01], 0.034),
    createBox(DIM_INTERIOR, x, y, [z - 0.72, z - 0.7], 0),
  );
}

/** Flat boards around an opening in a wall at z = 0, with a molded head and a sill. */
export function createCasing(trim: Material, { x, y }: Opening): Object3D {
  return createGroup(
    createFrame(trim, insetRange(x, -0.11), insetRange(y, -0.11), [-0.08, 0.055], 0.115),
    createBox(trim, insetRange(x, -0.125), [y[1] + 0.02, y[1] + 0.17], [0, 0.065]),
    createBox(trim, insetRange(x, -0.17), [y[1] + 0.17, y[1] + 0.215], [0, 0.12], 0.008),
    createBox(trim, insetRange(x, -0.15), [y[0] - 0.05, y[0] + 0.008], [0, 0.11], 0.008),
  );
}

export function createCasedWindow(trim: Material, opening: Opening): Object3D {
  return createGroup(
    createCasing(trim, opening),
    createDoubleHungSashes(trim, opening, 0.01, [3, 2]),
    createGlazing(opening, -0.05),
  );
}

function createLouveredShutter(material: Material, x: Pair, y: Pair): Object3D {
  return createGroup(
    createBox(material, insetRange(x, 0.01), insetRange(y, 0.01), [0.02, 0.05], 0),
    createFrame(material, x, y, [0.04, 0.09], 0.06),
    createBox(material, insetRange(x, 0.06), createRange(getMidpoint(y), 0.08), [0.04, 0.089]),
    splitRange(insetRange(y, 0.06), 0.06).map((slatY) =>
      createBox(material, insetRange(x, 0.05), slatY, [0.06, 0.068], 0).rotateX(-0.55),
    ),
  );
}

export function createShutters(material: Material, { x, y }: Opening, width: number): Object3D {
  const [left, right] = insetRange(x, -0.125);
  return createGroup(
    createLouveredShutter(material, [left - width, left], y),
    createLouveredShutter(material, [right, right + width], y),
  );
}

/** A six-panel door with brass hardware and its face at `z`. */
export function createPanelDoor(material: Material, { x, y }: Opening, z: number): Object3D {
  const height = y[1] - y[0];
  const panels = splitRange(insetRange(x, 0.07), (x[1] - x[0]) / 2).flatMap((column) =>
    [
      [0.1, 0.38],
      [0.47, 0.77],
      [0.82, 0.94],
    ].map(([bottom, top]): Opening => ({
      x: insetRange(column, 0.055),
      y: [y[0] + bottom * height, y[0] + top * height],
    })),
  );
  const lockY = y[0] + 0.425 * height;
  return createGroup(
    createBox(material, x, y, [z - 0.05, z - 0.025], 0),
    createWall(material, x, y, [z - 0.025, z], panels),
    panels.map((panel) =>
      createBox(material, insetRange(panel.x, 0.04), insetRange(panel.y, 0.04), [z - 0.04, z - 0.004], 0.01),
    ),
    createEllipsoid(BRASS, [x[1] - 0.08, lockY + 0.04, z + 0.05], [0.035, 0.035, 0.03]),
    createBox(BRASS, createRange(x[1] - 0.08, 0.05), createRange(lockY + 0.07, 0.24), [z, z + 0.01]),
    createBox(BRASS, createRange(getMidpoint(x), 0.27), createRange(lockY, 0.07), [z, z + 0.01]),
  );
}
