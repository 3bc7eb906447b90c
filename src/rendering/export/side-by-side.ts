import type { SkImage } from '@shopify/react-native-skia';

import { layOutSideBySide } from '../../core/handover/side-by-side-layout';
import { drawDesign } from '../draw-design';
import { drawScaledImage } from '../image-sampling';
import type { Scene } from '../scene';
import { renderPage } from './page';

/** Renders the original photo to the left of the design. The caller disposes the result. */
export function renderSideBySide(scene: Scene): SkImage {
  const layout = layOutSideBySide(scene);
  return renderPage(layout, (canvas) => {
    drawScaledImage(canvas, scene.photo, layout.before);
    canvas.translate(layout.after.x, layout.after.y);
    canvas.scale(layout.after.width / scene.width, layout.after.height / scene.height);
    drawDesign(canvas, scene);
  });
}
