import type { SkImage } from '@shopify/react-native-skia';

import type { Matrix3 } from '../core/geometry/matrix3';
import type { Size } from '../core/geometry/types';
import type { PaintShading } from './finishes/paint-shader';
import type { TextureShading } from './finishes/texture-shader';
import type { RasterMask } from './raster-mask';

export interface SceneLayer {
  readonly mask: RasterMask;
  readonly shading: PaintShading | TextureShading;
  /** The finish's share of the result, from 0 to 1. */
  readonly weight: number;
}

/** Everything that `drawDesign` needs. Its images belong to the `SceneLoader` that created it. */
export interface Scene extends Size {
  readonly photo: SkImage;
  /** In drawing order. */
  readonly layers: readonly SceneLayer[];
  /** The light preview, in linear sRGB. Null shows the light as photographed. */
  readonly adaptation: Matrix3 | null;
}
