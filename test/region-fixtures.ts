import type { PaintColor } from '../src/core/color/types';
import { createRegion } from '../src/core/design/defaults';
import type { Region } from '../src/core/design/types';
import { getRectangleCorners } from '../src/core/geometry/rectangle';
import type { Rectangle } from '../src/core/geometry/types';

/** A rectangular region, named after its id, with a color or the texture of the given id. */
export function createFinishedRegion(
  id: string,
  material: PaintColor | string,
  bounds: Rectangle = { x: 0, y: 0, width: 10, height: 10 },
): Region {
  const points = getRectangleCorners(bounds);
  return {
    ...createRegion(id, id, 'polygon', { kind: 'polygon', points }),
    finish:
      typeof material === 'string'
        ? { type: 'texture', textureId: material, scale: 100, rotation: 0, opacity: 100 }
        : { type: 'color', color: material, opacity: 100 },
  };
}
