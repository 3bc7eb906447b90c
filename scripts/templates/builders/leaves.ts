import { BufferGeometry, Color, Float32BufferAttribute, Vector3 } from 'three';

import { Part } from '../modeling/part';
import { sampleDirection, sampleRange } from '../modeling/random';
import type { Material } from '../modeling/types';

const FOLIAGE: Material = { colorHex: '#FFFFFF', roughness: 0.38, specular: 0.45, translucency: 0.3 };

export interface LeafStyle {
  readonly length: number;
  readonly width: number;
  /** Each leaf gets a random mix of the two. */
  readonly colorHexes: readonly [string, string];
  /** Segments along the midrib. Without it, a leaf is two triangles. */
  readonly segmentCount?: number;
  /** How far the tip sags, as a fraction of the length. */
  readonly droop?: number;
}

export interface Leaf {
  readonly base: Vector3;
  readonly direction: Vector3;
  /** The approximate normal. By default, up with a random tilt. */
  readonly facing?: Vector3;
}

export function getUpVector(length = 1): Vector3 {
  return new Vector3(0, length, 0);
}

/** One mesh of leaves, petals or grass blades. */
export function createLeaves(style: LeafStyle, leaves: readonly Leaf[]): Part {
  const [positions, colors, indices]: number[][] = [[], [], []];
  const [darkColor, lightColor] = style.colorHexes.map((hex) => new Color(hex));
  const { segmentCount, droop = 0 } = style;
  for (const { base, direction, facing = sampleDirection().add(getUpVector(1.1)) } of leaves) {
    const axis = direction.clone().normalize();
    const side = axis.clone().cross(facing).normalize();
    const normal = side.clone().cross(axis);
    const scale = sampleRange(0.7, 1.15);
    const color = darkColor.clone().lerp(lightColor, sampleRange(0, 1));
    const addVertex = (along: number, across: number): number => {
      const halfWidth = (style.width * scale) / 2;
      const point = base
        .clone()
        .addScaledVector(axis, along * style.length * scale)
        .addScaledVector(side, across * halfWidth)
        .addScaledVector(
          normal,
          Math.abs(across) * halfWidth * (0.3 + 0.12 * Math.sin(along * 13 + across + scale * 40)),
        );
      colors.push(color.r, color.g, color.b);
      return positions.push(point.x, point.y - droop * style.length * scale * along ** 2.5, point.z) / 3 - 1;
    };
    if (segmentCount === undefined) {
      const [stem, right, tip, left] = [
        addVertex(0, 0),
        addVertex(0.45, 1),
        addVertex(1, 0),
        addVertex(0.45, -1),
      ];
      indices.push(stem, right, tip, stem, tip, left);
      continue;
    }
    for (let row = 0; row <= segmentCount; row++) {
      const along = (1 - Math.cos((Math.PI * row) / segmentCount)) / 2;
      const breadth = 0.03 + Math.abs(Math.sin(Math.PI * along)) ** 0.8;
      const [left, middle] = [-breadth, 0, breadth].map((across) => addVertex(along, across));
      if (row === 0) continue;
      for (const vertex of [left, middle])
        indices.push(vertex - 3, vertex - 2, vertex + 1, vertex - 3, vertex + 1, vertex);
    }
  }
  const geometry = new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('color', new Float32BufferAttribute(colors, 3))
    .setIndex(indices);
  return new Part(geometry, FOLIAGE);
}
