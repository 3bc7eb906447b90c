import { runInDisposalScope } from './disposal-scope';
import { renderDesign } from './draw-design';
import { encodeJpeg } from './image-codec';
import type { Scene } from './scene';

/** Pixels. Fills a Home tile on a 3x phone. */
const THUMBNAIL_EDGE = 720;
const THUMBNAIL_QUALITY = 80;

export function encodeThumbnail(scene: Scene): Uint8Array {
  return runInDisposalScope((track) =>
    encodeJpeg(track(renderDesign(scene, THUMBNAIL_EDGE)), THUMBNAIL_QUALITY),
  );
}
