import { type BufferGeometry, Group, MathUtils, Object3D } from 'three';

import type { Material, Pair, Triple } from './types';

/** A mesh. Its `uv` attribute is in meters; without one, textures are box-projected. */
export class Part extends Object3D {
  constructor(
    readonly geometry: BufferGeometry,
    readonly material: Material,
    /** Whether the renderer shares `geometry` between parts instead of merging a copy. */
    readonly isInstance = false,
  ) {
    super();
  }
}

export function createGroup(...children: (Object3D | Object3D[])[]): Object3D {
  const group = new Group();
  children.flat().forEach((child) => group.add(child));
  return group;
}

/** `rotation` is in degrees: a yaw, or angles about x, y and z that apply in the order z, x, y. */
export function setPose(
  object: Object3D,
  position: Triple,
  rotation: number | Triple = 0,
  scale = 1,
): Object3D {
  const [x, y, z] = (typeof rotation === 'number' ? [0, rotation, 0] : rotation).map(MathUtils.degToRad);
  const frame = createGroup(object);
  frame.position.set(...position);
  frame.rotation.set(x, y, z, 'YXZ');
  frame.scale.setScalar(scale);
  return frame;
}

/** A copy of `prototype` that shares its geometry. */
export function createInstance(prototype: Object3D): Object3D {
  const instance =
    prototype instanceof Part
      ? new Part(prototype.geometry, prototype.material, true)
      : createGroup(prototype.children.map(createInstance));
  return instance.copy(prototype, false);
}

export function createArray<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

/** Splits a range into equal intervals of about `intervalLength`. */
export function splitRange([start, end]: Pair, intervalLength: number): Pair[] {
  const count = Math.max(1, Math.round((end - start) / intervalLength));
  const step = (end - start) / count;
  return createArray(count, (index) => [start + index * step, start + (index + 1) * step]);
}

export function insetRange([start, end]: Pair, inset: number): Pair {
  return [start + inset, end - inset];
}

export function createRange(center: number, length: number): Pair {
  return [center - length / 2, center + length / 2];
}

export function getMidpoint([start, end]: Pair): number {
  return (start + end) / 2;
}
