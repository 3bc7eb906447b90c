import type { SkImage } from '@shopify/react-native-skia';

import { MAX_IMAGE_EDGE } from '../../core/design/defaults';
import type { Candidate } from '../../core/handover/comparison';
import { layOutPictureGrid } from '../../core/handover/picture-grid';
import type { SystemFonts } from '../../platform/types';
import { runInDisposalScope } from '../disposal-scope';
import { renderDesign } from '../draw-design';
import { drawScaledImage, getImageSize } from '../image-sampling';
import type { SceneLoader } from '../scene-loader';
import { PRINT_COLORS, renderPage } from './page';
import {
  createSpans,
  createTypesetter,
  drawParagraphs,
  measureParagraphs,
  type PrintStyle,
  type Typesetter,
} from './typesetter';

// Lengths are pixels.
const MARGIN = 48;
const GAP = 28;
const CAPTION_GAP = 18;
const MAX_CONTENT_EDGE = MAX_IMAGE_EDGE - 2 * MARGIN;

const STYLES = {
  title: { family: 'Print Serif', fontSize: 68, color: PRINT_COLORS.text },
  letter: { family: 'Print Serif', fontSize: 52, color: PRINT_COLORS.accent },
  name: { family: 'Print Serif', fontSize: 52, color: PRINT_COLORS.text },
  details: { family: 'Print Sans', fontSize: 32, color: PRINT_COLORS.secondaryText },
} as const satisfies Record<string, PrintStyle>;

interface Comparison {
  readonly title: string;
  readonly candidates: readonly (Candidate & { readonly details: readonly string[] })[];
}

function composePage(
  typeset: Typesetter,
  { title, candidates }: Comparison,
  pictures: readonly SkImage[],
): SkImage {
  const heading = [typeset([{ text: title, style: STYLES.title }], { maxLines: 2 })];
  const captions = candidates.map(({ name, details }, index) => {
    // A letter gives the recipient a short way to answer.
    const letter = { text: String.fromCharCode('A'.charCodeAt(0) + index), style: STYLES.letter };
    return [
      typeset([letter, { text: name, style: STYLES.name }], { maxLines: 2 }),
      ...(details.length > 0 ? [typeset(createSpans(details, STYLES.details), { maxLines: 3 })] : []),
    ];
  });

  // Text height depends on the pictures' width, and the reverse. The reserved heights only grow, and maxLines bounds them.
  let [headingHeight, captionHeight] = [0, 0];
  for (;;) {
    const bounds = { width: MAX_CONTENT_EDGE, height: MAX_CONTENT_EDGE - headingHeight };
    const grid = layOutPictureGrid(pictures.length, getImageSize(pictures[0]), bounds, {
      gap: GAP,
      captionHeight,
    });
    const textHeights = captions.map((caption) => measureParagraphs(caption, grid.frames[0].width));
    const requiredCaptionHeight = Math.ceil(CAPTION_GAP + Math.max(...textHeights));
    const requiredHeadingHeight = Math.ceil(CAPTION_GAP + measureParagraphs(heading, grid.width));
    if (requiredCaptionHeight > captionHeight || requiredHeadingHeight > headingHeight) {
      captionHeight = Math.max(captionHeight, requiredCaptionHeight);
      headingHeight = Math.max(headingHeight, requiredHeadingHeight);
      continue;
    }
    return renderPage(
      { width: grid.width + 2 * MARGIN, height: headingHeight + grid.height + 2 * MARGIN },
      (canvas) => {
        drawParagraphs(canvas, heading, { x: MARGIN, y: MARGIN, width: grid.width });
        canvas.translate(MARGIN, MARGIN + headingHeight);
        for (const [index, frame] of grid.frames.entries()) {
          drawScaledImage(canvas, pictures[index], frame);
          drawParagraphs(canvas, captions[index], { ...frame, y: frame.y + frame.height + CAPTION_GAP });
        }
      },
    );
  }
}

/** Renders the candidates in a grid, each over its caption. The caller disposes the result. */
export async function renderComparison(
  loader: SceneLoader,
  fonts: SystemFonts,
  comparison: Comparison,
): Promise<SkImage> {
  const { candidates } = comparison;
  const bounds = { width: MAX_CONTENT_EDGE, height: MAX_CONTENT_EDGE };
  const [maxFrame] = layOutPictureGrid(candidates.length, getImageSize(loader.photo), bounds, {
    gap: GAP,
    captionHeight: 0,
  }).frames;
  // A loader keeps one scene at a time, so each picture is rendered before the page.
  const pictures: SkImage[] = [];
  try {
    for (const { content } of candidates) {
      pictures.push(renderDesign(await loader.loadScene(content), Math.max(maxFrame.width, maxFrame.height)));
    }
    return runInDisposalScope((track) => composePage(createTypesetter(fonts, track), comparison, pictures));
  } finally {
    for (const picture of pictures) picture.dispose();
  }
}
