import { MAX_IMAGE_EDGE } from '../design/defaults';
import type { Rectangle, Size } from '../geometry/types';

/** Pixels between the two pictures. */
const GUTTER_WIDTH = 8;

interface SideBySideLayout extends Size {
  readonly before: Rectangle;
  readonly after: Rectangle;
}

/** `MAX_IMAGE_EDGE` limits the whole image, and a small photo is not upscaled. */
export function layOutSideBySide(photo: Size): SideBySideLayout {
  const scale = Math.min(1, (MAX_IMAGE_EDGE - GUTTER_WIDTH) / 2 / photo.width, MAX_IMAGE_EDGE / photo.height);
  const width = Math.max(1, Math.round(photo.width * scale));
  const height = Math.max(1, Math.round(photo.height * scale));
  return {
    width: 2 * width + GUTTER_WIDTH,
    height,
    before: { x: 0, y: 0, width, height },
    after: { x: width + GUTTER_WIDTH, y: 0, width, height },
  };
}
