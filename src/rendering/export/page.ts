import { Skia, type SkCanvas, type SkImage } from '@shopify/react-native-skia';

import type { Size } from '../../core/geometry/types';
import { runInDisposalScope } from '../disposal-scope';
import { encodeJpeg } from '../image-codec';
import { renderImage } from '../shared-surface';

const EXPORT_QUALITY = 90;

/** Exports are printed matter: they do not follow the dark theme. */
export const PRINT_COLORS = {
  paper: '#FFFFFF',
  text: '#1A1A1A',
  secondaryText: '#5E5E5E',
  hairline: '#D0D0D0',
  accent: '#7A2530',
} as const;

/** Runs `draw` on white paper. The caller disposes the result. */
export function renderPage(size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  return renderImage(size, (canvas) => {
    canvas.clear(Skia.Color(PRINT_COLORS.paper));
    draw(canvas);
  });
}

/** Returns a JPEG without metadata, and disposes `image`. */
export function encodeExport(image: SkImage): Uint8Array {
  return runInDisposalScope((track) => encodeJpeg(track(image), EXPORT_QUALITY));
}
