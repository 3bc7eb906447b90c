import { BoxGeometry, type BufferGeometry, MathUtils, type Object3D, Vector3 } from 'three';

import { createGroup, getMidpoint, insetRange, Part } from './part';
import type { Material, Pair, Triple } from './types';

/**
 * A box centered on the origin. Each face has `flatSegments` across its flat area and `arcSegments`
 * in its half of each rounded edge.
 */
export function createRoundedBoxGeometry(
  size: Triple,
  edgeRadius: number,
  arcSegments: number,
  flatSegments: number,
): BufferGeometry {
  const radius = Math.min(edgeRadius, Math.min(...size) * 0.499);
  const segmentCount = flatSegments + 2 * arcSegments;
  const geometry = new BoxGeometry(1, 1, 1, segmentCount, segmentCount, segmentCount).deleteAttribute('uv');
  const { position, normal } = geometry.attributes;
  const [core, direction] = [new Vector3(), new Vector3()];
  for (let vertex = 0; vertex < position.count; vertex++) {
    size.forEach((length, axis) => {
      const step = Math.round((position.getComponent(vertex, axis) + 0.5) * segmentCount) - arcSegments;
      const flatStep = MathUtils.clamp(step, 0, flatSegments);
      core.setComponent(axis, (flatStep / flatSegments - 0.5) * (length - 2 * radius));
      direction.setComponent(axis, Math.tan((((step - flatStep) / arcSegments) * Math.PI) / 4));
    });
    core.addScaledVector(direction.normalize(), radius);
    position.setXYZ(vertex, core.x, core.y, core.z);
    normal.setXYZ(vertex, direction.x, direction.y, direction.z);
  }
  return geometry;
}

/** An axis-aligned box that spans the ranges `x`, `y` and `z`. */
export function createBox(material: Material, x: Pair, y: Pair, z: Pair, edgeRadius = 0.002): Part {
  const size: Triple = [Math.abs(x[1] - x[0]), Math.abs(y[1] - y[0]), Math.abs(z[1] - z[0])];
  const geometry =
    edgeRadius === 0
      ? new BoxGeometry(...size).deleteAttribute('uv')
      : createRoundedBoxGeometry(size, edgeRadius, edgeRadius > 0.012 ? 4 : 1, 1);
  const box = new Part(geometry, material);
  box.position.set(getMidpoint(x), getMidpoint(y), getMidpoint(z));
  return box;
}

/** Two stiles and two rails inside the rectangle `x` by `y`. */
export function createFrame(material: Material, x: Pair, y: Pair, z: Pair, barWidth: number): Object3D {
  const [innerX, innerY] = [insetRange(x, barWidth), insetRange(y, barWidth)];
  return createGroup(
    [0, 1].map((side) => createBox(material, [x[side], innerX[side]], y, z)),
    [0, 1].map((side) => createBox(material, innerX, [y[side], innerY[side]], z)),
  );
}

/** A rectangular hole in a wall. */
export interface Opening {
  readonly x: Pair;
  readonly y: Pair;
}

/** The intervals of `x` that no opening covers at height `y`. */
export function getSolidSpans(x: Pair, y: number, openings: readonly Opening[]): Pair[] {
  return openings
    .filter((opening) => opening.y[0] < y && y < opening.y[1])
    .reduce(
      (spans, opening) =>
        spans.flatMap(([start, end]): Pair[] => [
          [start, Math.min(end, opening.x[0])],
          [Math.max(start, opening.x[1]), end],
        ]),
      [x],
    )
    .filter(([start, end]) => end > start);
}

export function createWall(
  material: Material,
  x: Pair,
  y: Pair,
  z: Pair,
  openings: readonly Opening[] = [],
): Object3D {
  const levels = [...new Set([...y, ...openings.flatMap((opening) => opening.y)])]
    .filter((level) => level >= y[0] && level <= y[1])
    .sort((first, second) => first - second);
  return createGroup(
    ...levels.slice(1).map((top, index) => {
      const band: Pair = [levels[index], top];
      return getSolidSpans(x, getMidpoint(band), openings).map((span) =>
        createBox(material, span, band, z, 0),
      );
    }),
  );
}
