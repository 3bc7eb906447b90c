import { FilterMode, ImageShader, MipmapMode, Rect, type SkImage } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

import { createRectangleAtOrigin } from '../core/geometry/rectangle';
import type { Size } from '../core/geometry/types';

export const MIPMAP_SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };

/**
 * A Skia node that stretches `image` to `size`, and does not alias when reduced.
 * Skia's Image node draws with a strict source constraint, which disables mipmaps.
 */
export function ScaledImage({
  image,
  size,
}: {
  image: SkImage | null | undefined;
  size: Size;
}): ReactElement | null {
  if (!image) return null;
  const rectangle = createRectangleAtOrigin(size);
  return (
    <Rect rect={rectangle}>
      <ImageShader
        image={image}
        rect={rectangle}
        fit="fill"
        tx="clamp"
        ty="clamp"
        sampling={MIPMAP_SAMPLING}
      />
    </Rect>
  );
}
