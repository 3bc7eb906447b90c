import type { Object3D } from 'three';

import { createMatte, WHITE_PAINT } from '../materials/materials';
import { createBox, createWall, type Opening } from '../modeling/boxes';
import { createArray, createGroup, insetRange, setPose } from '../modeling/part';
import { createMolding } from '../modeling/surfaces';
import type { Material, Pair } from '../modeling/types';
import { createHedgerow } from './shrubs';
import { createGrove } from './trees';
import { createInteriorWindow } from './windows';

const WALL_THICKNESS = 0.13;
/** Veiling glare, which makes the view read as brighter than the room. */
const WINDOW_GLARE: Material = {
  colorHex: '#303030',
  roughness: 1,
  specular: 0,
  emission: 45,
  transparency: 0.96,
};
const BASEBOARD_PROFILE: Pair[] = [
  [0, 0],
  [0.02, 0],
  [0.02, 0.115],
  [0.013, 0.122],
  [0.014, 0.136],
  [0.007, 0.15],
  [0.006, 0.16],
  [0, 0.16],
];
const CROWN_PROFILE: Pair[] = [
  [0, -0.125],
  [0.012, -0.125],
  [0.014, -0.1],
  ...createArray(9, (index): Pair => [
    0.095 - 0.072 * Math.cos((index * Math.PI) / 16),
    -0.097 + 0.072 * Math.sin((index * Math.PI) / 16),
  ]),
  [0.097, -0.013],
  [0.115, -0.012],
  [0.115, 0],
  [0, 0],
];

interface RoomWall {
  readonly material: Material;
  /** In the wall's own coordinates, in which x = 0 is the visible corner. */
  readonly windows: readonly Opening[];
}

interface Room {
  /** Where the side wall is. It meets the back wall (z = 0) at the origin. */
  readonly side: 'left' | 'right';
  readonly width: number;
  readonly depth: number;
  readonly height: number;
  readonly backWall: RoomWall;
  readonly sideWall: RoomWall;
  /** Windows outside the picture that admit sunlight. Their x is the distance from the back wall. */
  readonly oppositeWindows?: readonly Opening[];
  readonly ceiling: Material;
  readonly trim: Material;
}

/** Turns objects that are modeled against a wall at z = 0 onto the side wall at x = 0. */
export function mountOnSideWall(side: Room['side'], ...objects: Object3D[]): Object3D {
  return setPose(createGroup(objects), [0, 0, 0], side === 'left' ? 90 : -90);
}

function createTrimmedWall({ material, windows }: RoomWall, x: Pair, { height, trim }: Room): Object3D {
  return createGroup(
    createWall(material, insetRange(x, -0.1), [-0.1, height], [-WALL_THICKNESS, 0], windows),
    createMolding(trim, BASEBOARD_PROFILE, x),
    setPose(createMolding(trim, CROWN_PROFILE, x), [0, height, 0]),
    windows.map((opening) => createInteriorWindow(trim, opening)),
    windows.map((opening) => createBox(WINDOW_GLARE, opening.x, opening.y, [-0.16, -0.15], 0)),
  );
}

/** A closed room without a floor covering. */
export function createRoom(room: Room): Object3D {
  const { side, width, depth, height } = room;
  const isLeft = side === 'left';
  const x: Pair = isLeft ? [0, width] : [-width, 0];
  const z: Pair = [-0.1, depth + 0.1];
  const sideWall = createTrimmedWall(room.sideWall, isLeft ? [-depth, 0] : [0, depth], room);
  const oppositeWall = createTrimmedWall(
    { material: WHITE_PAINT, windows: room.oppositeWindows ?? [] },
    [0, depth],
    room,
  );
  return createGroup(
    createTrimmedWall(room.backWall, x, room),
    // The offset keeps the two walls' moldings from being coplanar where they cross.
    mountOnSideWall(side, setPose(sideWall, [0, 0.0004, 0])),
    createBox(room.ceiling, insetRange(x, -0.1), [height, height + 0.1], z, 0),
    createBox(createMatte('#4A3B2C'), insetRange(x, -0.1), [-0.12, -0.015], z, 0),
    setPose(oppositeWall, [isLeft ? width : -width, 0, 0], -90),
    createBox(WHITE_PAINT, x, [-0.1, height], [depth, depth + 0.1], 0),
  );
}

/** A lawn, a hedge and trees behind a wall at z = 0. */
export function createGardenView(): Object3D {
  const garden = createGroup(
    createBox(createMatte('#7C9452'), [-40, 40], [-0.1, 0], [-40, -3], 0),
    createHedgerow([-9, -14], [9, -14]),
    createGrove([
      [-2.2, -11, 0.72],
      [3.4, -17, 0.95],
      [-7, -18, 1],
      [7, -12, 0.7],
    ]),
  );
  return setPose(garden, [0, -1.2, 0]);
}
