import type { SkImage } from '@shopify/react-native-skia';

import type { Matrix3 } from '../core/geometry/matrix3';
import type { Size } from '../core/geometry/types';
import type { Layer } from './finishes/draw-layer';

/** Everything that `drawDesign` needs. Its images belong to the `SceneLoader` that created it. */
export interface Scene extends Size {
  readonly photo: SkImage;
  /** In drawing order. */
  readonly layers: readonly Layer[];
  /** The light preview, in linear sRGB. Null shows the light as photographed. */
  readonly adaptation: Matrix3 | null;
}
