import type { Object3D } from 'three';

import { createBox, type Opening } from '../modeling/boxes';
import { createGroup, createRange, getMidpoint, insetRange, splitRange } from '../modeling/part';
import { createPrism } from '../modeling/surfaces';
import type { Material, Pair } from '../modeling/types';
import type { LeafStyle } from './leaves';
import { createGarland } from './shrubs';

const TREAD_DEPTH = 0.3;

/** A square column with a base and a capital, standing on the origin. */
export function createColumn(material: Material, width: number, height: number): Object3D {
  const createSection = (flare: number, y: Pair): Object3D =>
    createBox(material, createRange(0, width + flare), y, createRange(0, width + flare), 0.008);
  return createGroup(
    createSection(0, [0, height - 0.01]),
    createSection(0.06, [0, 0.2]),
    createSection(0.03, [height - 0.24, height - 0.21]),
    createSection(0.05, [height - 0.1, height - 0.04]),
    createSection(0.1, [height - 0.04, height]),
  );
}

/** A balustrade along the x axis. */
export function createRailing(material: Material, x: Pair): Object3D {
  return createGroup(
    createBox(material, x, [0.78, 0.83], [-0.045, 0.045], 0.01),
    createBox(material, x, [0.08, 0.14], [-0.025, 0.025]),
    splitRange(x, 0.135).map((bay) =>
      createBox(material, createRange(getMidpoint(bay), 0.036), [0.1, 0.8], [-0.018, 0.018]),
    ),
  );
}

/** Steps that descend toward +z from a landing of `height` that ends at z = 0. */
export function createSteps(tread: Material, riser: Material, x: Pair, height: number): Object3D {
  return createGroup(
    splitRange([0, height], 0.18)
      .slice(0, -1)
      .reverse()
      .flatMap(([, top], index) => {
        const z: Pair = [index * TREAD_DEPTH, (index + 1) * TREAD_DEPTH];
        return [
          createBox(riser, x, [0, top - 0.045], z, 0),
          createBox(tread, insetRange(x, -0.03), [top - 0.045, top], [z[0], z[1] + 0.035], 0.012),
        ];
      }),
  );
}

/** A fence along the x axis with a post at each end. */
export function createPicketFence(material: Material, x: Pair): Object3D {
  return createGroup(
    [0.22, 0.62].map((y) => createBox(material, x, createRange(y, 0.07), [-0.04, 0])),
    x.flatMap((postX) => [
      createBox(material, createRange(postX, 0.11), [0, 0.98], [-0.075, 0.035], 0.006),
      createBox(material, createRange(postX, 0.16), [0.98, 1.02], [-0.1, 0.06], 0.012),
    ]),
    splitRange(x, 0.135).map((bay) => {
      const [left, right] = createRange(getMidpoint(bay), 0.07);
      return createPrism(
        material,
        [
          [left, 0.05],
          [right, 0.05],
          [right, 0.8],
          [getMidpoint(bay), 0.86],
          [left, 0.8],
        ],
        [0, 0.02],
      );
    }),
  );
}

/** A flower box under the sill of `opening`. */
export function createWindowBox(
  material: Material,
  { x, y: [sillY] }: Opening,
  flowerHexes: LeafStyle['colorHexes'],
): Object3D {
  return createGroup(
    createBox(material, insetRange(x, -0.08), [sillY - 0.32, sillY - 0.1], [0.04, 0.3], 0.008),
    createGarland(
      x.map((endX) => [endX, sillY - 0.02, 0.24]),
      0.17,
      flowerHexes,
    ),
  );
}
