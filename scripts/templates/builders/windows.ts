import type { Object3D } from 'three';

import { createBox, createFrame, type Opening } from '../modeling/boxes';
import { createGroup, createRange, getMidpoint, insetRange, splitRange } from '../modeling/part';
import type { Material, Pair } from '../modeling/types';

/** A sash with glazing bars that divide it into `paneCounts` columns and rows. */
export function createSash(material: Material, { x, y }: Opening, z: Pair, paneCounts: Pair): Object3D {
  const [columnBars, rowBars] = [x, y].map((range, axis) =>
    splitRange(insetRange(range, 0.035), (range[1] - range[0] - 0.07) / paneCounts[axis])
      .slice(1)
      .map(([start]) => createRange(start, 0.022)),
  );
  return createGroup(
    createFrame(material, x, y, z, 0.048),
    columnBars.map((bar) => createBox(material, bar, y, insetRange(z, 0.006))),
    rowBars.map((bar) => createBox(material, x, bar, insetRange(z, 0.007))),
  );
}

/** Two overlapping sashes, the lower one with its face at `faceZ`. */
export function createDoubleHungSashes(
  material: Material,
  { x, y }: Opening,
  faceZ: number,
  paneCounts: Pair,
): Object3D {
  const meetingY = getMidpoint(y);
  return createGroup(
    createSash(material, { x, y: [y[0], meetingY + 0.024] }, [faceZ - 0.03, faceZ], paneCounts),
    createSash(material, { x, y: [meetingY - 0.024, y[1]] }, [faceZ - 0.06, faceZ - 0.03], paneCounts),
  );
}

/** The inside of a window in a wall at z = 0: casing, sill and sashes. */
export function createInteriorWindow(trim: Material, opening: Opening): Object3D {
  const { x, y } = opening;
  return createGroup(
    createFrame(trim, insetRange(x, -0.01), insetRange(y, -0.01), [-0.14, 0.004], 0.022),
    createFrame(trim, insetRange(x, -0.09), insetRange(y, -0.09), [0, 0.018], 0.092),
    createFrame(trim, insetRange(x, -0.105), insetRange(y, -0.105), [0, 0.03], 0.022),
    createBox(trim, insetRange(x, -0.13), [y[0] - 0.015, y[0] + 0.018], [-0.06, 0.06], 0.01),
    splitRange(x, 0.9).map((unit) => createDoubleHungSashes(trim, { x: unit, y }, -0.05, [2, 2])),
  );
}
