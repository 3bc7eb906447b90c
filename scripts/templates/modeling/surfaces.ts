import {
  BufferGeometry,
  CatmullRomCurve3,
  CylinderGeometry,
  ExtrudeGeometry,
  Float32BufferAttribute,
  LatheGeometry,
  MathUtils,
  type Object3D,
  Shape,
  SphereGeometry,
  Vector2,
  Vector3,
} from 'three';

import { Part, setPose } from './part';
import type { Material, Pair, Triple } from './types';

/** Tessellates `getPoint` over the unit square. `uvSize` is the unfolded size in meters. */
export function createSurface(
  material: Material,
  [columnCount, rowCount]: Pair,
  uvSize: Pair,
  getPoint: (u: number, v: number) => Triple,
): Part {
  const [positions, uvs, indices]: number[][] = [[], [], []];
  for (let row = 0; row <= rowCount; row++) {
    for (let column = 0; column <= columnCount; column++) {
      const [u, v] = [column / columnCount, row / rowCount];
      positions.push(...getPoint(u, v));
      uvs.push(u * uvSize[0], v * uvSize[1]);
      const vertex = row * (columnCount + 1) + column;
      const above = vertex + columnCount + 1;
      if (row < rowCount && column < columnCount)
        indices.push(vertex, vertex + 1, above + 1, vertex, above + 1, above);
    }
  }
  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('uv', new Float32BufferAttribute(uvs, 2))
    .setIndex(indices);
  return new Part(geometry, material);
}

export function createSpline(points: readonly Triple[]): CatmullRomCurve3 {
  return new CatmullRomCurve3(points.map((point) => new Vector3(...point)));
}

/** An open-ended tube along the spline through `points`. */
export function createTube(
  material: Material,
  points: readonly Triple[],
  startRadius: number,
  endRadius = startRadius,
): Part {
  const spline = createSpline(points);
  const segmentCount = points.length * 3;
  spline.arcLengthDivisions = segmentCount * 2;
  const { normals, binormals } = spline.computeFrenetFrames(segmentCount);
  return createSurface(material, [8, segmentCount], [startRadius * 6, spline.getLength()], (u, v) => {
    const ring = Math.round(v * segmentCount);
    const radius = MathUtils.lerp(startRadius, endRadius, v);
    return spline
      .getPointAt(v)
      .addScaledVector(normals[ring], radius * Math.cos(u * 2 * Math.PI))
      .addScaledVector(binormals[ring], radius * Math.sin(u * 2 * Math.PI))
      .toArray();
  });
}

export function createRod(
  material: Material,
  start: Triple,
  end: Triple,
  startRadius: number,
  endRadius = startRadius,
): Part {
  const axis = new Vector3(...end).sub(new Vector3(...start));
  const geometry = new CylinderGeometry(endRadius, startRadius, axis.length(), 16).deleteAttribute('uv');
  const rod = new Part(geometry, material);
  rod.position.set(...start).addScaledVector(axis, 0.5);
  rod.quaternion.setFromUnitVectors(new Vector3(0, 1, 0), axis.normalize());
  return rod;
}

/** Revolves the spline through `profile`, a list of [radius, y], about the y axis. */
export function createLathe(material: Material, profile: readonly Pair[]): Part {
  const points = createSpline(profile.map(([radius, y]) => [radius, y, 0]))
    .getPoints(profile.length * 6)
    .map((point) => new Vector2(Math.max(0, point.x), point.y));
  const geometry = new LatheGeometry(points, 48).deleteAttribute('uv');
  geometry.normalizeNormals();
  return new Part(geometry, material);
}

/** A cylinder about the y axis with eased edges. */
export function createDisc(material: Material, radius: number, [bottom, top]: Pair): Part {
  const bevel = Math.min(0.006, (top - bottom) / 4, radius / 4);
  const halfProfile = [
    [0, 0],
    [radius - 2 * bevel, 0],
    [radius - bevel, 0],
    [radius, bevel],
    [radius, 1.9 * bevel],
  ];
  const points = [
    ...halfProfile.map(([x, y]) => new Vector2(x, bottom + y)),
    ...halfProfile.map(([x, y]) => new Vector2(x, top - y)).reverse(),
  ];
  const geometry = new LatheGeometry(points, 72).deleteAttribute('uv');
  geometry.normalizeNormals();
  return new Part(geometry, material);
}

export function createEllipsoid(material: Material, center: Triple, radii: Triple): Part {
  const ellipsoid = new Part(new SphereGeometry(1, 32, 20).deleteAttribute('uv').scale(...radii), material);
  ellipsoid.position.set(...center);
  return ellipsoid;
}

/** Extrudes `outline`, a list of [x, y], over the range `z`. */
export function createPrism(
  material: Material,
  outline: readonly Pair[],
  z: Pair,
  holes: readonly (readonly Pair[])[] = [],
): Part {
  const [shape, ...holeShapes] = [outline, ...holes].map(
    (points) => new Shape(points.map((point) => new Vector2(...point))),
  );
  shape.holes.push(...holeShapes);
  const geometry = new ExtrudeGeometry(shape, { depth: z[1] - z[0], bevelEnabled: false });
  return new Part(geometry.deleteAttribute('uv').translate(0, 0, z[0]), material);
}

/** Extrudes `profile`, a list of [z, y], over the range `x`. */
export function createMolding(material: Material, profile: readonly Pair[], x: Pair): Object3D {
  return setPose(createPrism(material, profile, [-x[1], -x[0]]), [0, 0, 0], -90);
}
