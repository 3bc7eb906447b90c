import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '../core/geometry/types';
import type { RasterMask } from './raster-mask';

export interface SceneLayer {
  readonly mask: RasterMask;
  readonly color: readonly number[];
  readonly weight: number;
}

/** Everything that `drawDesign` needs. Its images belong to the `SceneLoader` that created it. */
export interface Scene extends Size {
  readonly photo: SkImage;
  readonly layers: readonly SceneLayer[];
}
