import type { Object3D } from 'three';

import { BRASS } from '../materials/materials';
import { getAppTexture } from '../materials/textures';
import { createBox, createFrame } from '../modeling/boxes';
import { createGroup, createRange, getMidpoint, insetRange, splitRange } from '../modeling/part';
import { createEllipsoid, createRod } from '../modeling/surfaces';
import type { Material, Pair } from '../modeling/types';

export const MARBLE: Material = {
  colorHex: '#E4E1DB',
  roughness: 0.2,
  texture: getAppTexture('stone-marble'),
};
export const BASE_CABINET_DEPTH = 0.58;
export const BASE_CABINET_Y: Pair = [0.1, 0.88];
const FRONT_THICKNESS = 0.022;

/** A frame-and-panel front on a carcass whose face is at `z`. */
export function createShakerFront(paint: Material, x: Pair, y: Pair, z: number): Object3D {
  const [frontX, frontY] = [insetRange(x, 0.002), insetRange(y, 0.002)];
  return createGroup(
    createBox(paint, insetRange(frontX, 0.01), insetRange(frontY, 0.01), [z, z + 0.008], 0),
    createFrame(paint, frontX, frontY, [z, z + FRONT_THICKNESS], Math.min(0.06, (y[1] - y[0]) / 4.5)),
  );
}

export function createBarHandle(x: Pair, y: number, z: number): Object3D {
  return createGroup(
    createRod(BRASS, [x[0], y, z + 0.045], [x[1], y, z + 0.045], 0.007),
    insetRange(x, 0.02).map((postX) => createRod(BRASS, [postX, y, z], [postX, y, z + 0.045], 0.005)),
  );
}

export function createDoorPair(paint: Material, x: Pair, y: Pair, depth: number, knobY: number): Object3D {
  return createGroup(
    createBox(paint, x, y, [0, depth]),
    splitRange(x, (x[1] - x[0]) / 2).map((door) => createShakerFront(paint, door, y, depth)),
    createRange(getMidpoint(x), 0.066).map((knobX) =>
      createEllipsoid(BRASS, [knobX, knobY, depth + 0.036], [0.014, 0.014, 0.016]),
    ),
  );
}

export function createDrawerStack(paint: Material, x: Pair): Object3D {
  const drawers: Pair[] = [
    [BASE_CABINET_Y[0], 0.41],
    [0.41, 0.71],
    [0.71, BASE_CABINET_Y[1]],
  ];
  return createGroup(
    createBox(paint, x, BASE_CABINET_Y, [0, BASE_CABINET_DEPTH]),
    drawers.map((y) => createShakerFront(paint, x, y, BASE_CABINET_DEPTH)),
    drawers.map((y) =>
      createBarHandle(createRange(getMidpoint(x), 0.15), getMidpoint(y), BASE_CABINET_DEPTH),
    ),
  );
}

/** The plinth below and the marble top above a run of base cabinets. */
export function createCounter(paint: Material, x: Pair): Object3D {
  return createGroup(
    createBox(paint, x, [0, BASE_CABINET_Y[0]], [0, BASE_CABINET_DEPTH - 0.05]),
    createBox(
      MARBLE,
      x,
      [BASE_CABINET_Y[1], BASE_CABINET_Y[1] + 0.035],
      [0, BASE_CABINET_DEPTH + 0.045],
      0.004,
    ),
  );
}
