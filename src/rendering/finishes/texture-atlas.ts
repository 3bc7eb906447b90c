import { Skia, TileMode, type SkImage } from '@shopify/react-native-skia';

import { averageImageColor } from '../../core/capture/patch-color';
import type { Size } from '../../core/geometry/types';
import { runInDisposalScope } from '../disposal-scope';
import { decodeImage } from '../image-codec';
import { createImageShader, readRgbaImage } from '../image-sampling';
import { recycleTextures, renderImage } from '../shared-surface';

/**
 * Every mipmap level of a tile in one image, each inside a wrapped border of 1 pixel. Skia's CPU
 * backend ignores mipmaps at computed coordinates and its GPU backend blurs oblique walls, so
 * `TEXTURE_ATLAS_SKSL` selects the level.
 */
export interface TextureAtlas {
  readonly image: SkImage;
  /** The width and height of level 0 in pixels, a power of two. */
  readonly tileEdge: number;
  /** Meters. */
  readonly physicalSize: Size;
  readonly meanHex: string;
}

/** Level 0 is on the left of the atlas, and the smaller levels form a column on its right. */
export const TEXTURE_ATLAS_SKSL = `
uniform shader atlas;
uniform float tileEdge;

// Returns the level's x, y and edge in the atlas.
float3 getLevelBounds(float level) {
  float edge = tileEdge / exp2(level);
  return level < 0.5 ? float3(1.0, 1.0, edge) : float3(tileEdge + 3.0, tileEdge - 2.0 * (edge - level) - 1.0, edge);
}

float3 sampleLevel(float3 levelBounds, float2 tilePosition) {
  return atlas.eval(levelBounds.xy + levelBounds.z * fract(tilePosition)).rgb;
}`;

/** The tile edge in pixels at which `textureCount` atlases take at most 26 MB together. */
export function getMaxTileEdge(textureCount: number): number {
  return Math.min(1024, 2048 / 2 ** Math.ceil(Math.log2(textureCount) / 2));
}

/** The caller disposes the result's `image`. */
export function createTextureAtlas(
  bytes: Uint8Array,
  widthMeters: number,
  maxTileEdge: number,
): TextureAtlas {
  recycleTextures();
  return runInDisposalScope((track) => {
    const tile = track(decodeImage(bytes));
    const lastLevel = Math.ceil(Math.log2(Math.min(maxTileEdge, Math.max(tile.width(), tile.height(), 2))));
    const tileEdge = 2 ** lastLevel;
    const paint = track(Skia.Paint());
    const meanHex = averageImageColor(readRgbaImage(tile, 16));
    const image = renderImage({ width: 1.5 * tileEdge + 4, height: tileEdge + 2 * lastLevel }, (canvas) => {
      for (let level = 0; level <= lastLevel; level++) {
        const edge = tileEdge / 2 ** level;
        const [x, y] = level === 0 ? [1, 1] : [tileEdge + 3, tileEdge - 2 * (edge - level) - 1];
        paint.setShader(
          track(createImageShader(tile, { x, y, width: edge, height: edge }, TileMode.Repeat, true)),
        );
        canvas.drawRect({ x: x - 1, y: y - 1, width: edge + 2, height: edge + 2 }, paint);
      }
    });
    const physicalSize = { width: widthMeters, height: (widthMeters * tile.height()) / tile.width() };
    return { image, tileEdge, physicalSize, meanHex };
  });
}
