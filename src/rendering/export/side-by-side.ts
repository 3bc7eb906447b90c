import type { SkImage } from '@shopify/react-native-skia';

import { layOutSideBySide } from '../../core/handover/side-by-side-layout';
import { drawScaledImage } from '../image-sampling';
import type { Scene } from '../scene';
import { drawDesignInFrame, renderPage } from './page';

/** Renders the original photo to the left of the design. The caller disposes the result. */
export function renderSideBySide(scene: Scene): SkImage {
  const layout = layOutSideBySide(scene);
  return renderPage(layout, (canvas) => {
    drawScaledImage(canvas, scene.photo, layout.before);
    drawDesignInFrame(canvas, scene, layout.after);
  });
}
