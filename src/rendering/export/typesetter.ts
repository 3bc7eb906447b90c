import {
  Skia,
  type SkCanvas,
  type SkParagraph,
  type SkTextStyle,
  TextAlign,
  TextDirection,
} from '@shopify/react-native-skia';

import type { Point } from '../../core/geometry/types';
import type { SystemFonts } from '../../platform/types';
import type { TrackResource } from '../disposal-scope';
import type { PrintFamily } from './fonts';

const LINE_HEIGHT_RATIO = 1.32;
const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

export interface PrintStyle {
  readonly family: PrintFamily;
  readonly fontSize: number;
  readonly color: string;
  readonly letterSpacing?: number;
}

export interface TextSpan {
  readonly text: string;
  readonly style: PrintStyle;
}

interface ParagraphOptions {
  /** `natural` aligns Arabic and Hebrew text to the right. */
  readonly alignment?: 'left' | 'center' | 'natural';
  /** Further lines are replaced by an ellipsis. */
  readonly maxLines?: number;
}

/** Joins `spans`, at least one, with middle dots. */
export type Typesetter = (spans: readonly TextSpan[], options?: ParagraphOptions) => SkParagraph;

/** Wraps `text` in a bidirectional isolate, so that a right-to-left name does not reorder its neighbors. */
function isolateText(text: string): string {
  return `\u2068${text.replace(/[\s\0]+/g, ' ')}\u2069`;
}

/** `fonts` holds every `PrintFamily`. `track` receives each paragraph. */
export function createTypesetter(fonts: SystemFonts, track: TrackResource): Typesetter {
  function createTextStyle({ family, color, ...metrics }: PrintStyle): SkTextStyle {
    return {
      ...metrics,
      color: Skia.Color(color),
      fontFamilies: [family, ...fonts.familyNames],
      heightMultiplier: LINE_HEIGHT_RATIO,
      halfLeading: true,
    };
  }

  return (spans, { alignment = 'left', maxLines } = {}) => {
    const isRightToLeft = alignment === 'natural' && RIGHT_TO_LEFT_PATTERN.test(spans[0].text);
    // The builder is not tracked: its type declares dispose, but its native class does not install it.
    const builder = Skia.ParagraphBuilder.Make(
      {
        textStyle: createTextStyle(spans[0].style),
        textAlign: alignment === 'center' ? TextAlign.Center : TextAlign.Start,
        textDirection: isRightToLeft ? TextDirection.RTL : TextDirection.LTR,
        ...(maxLines && { maxLines, ellipsis: '…' }),
      },
      fonts.provider,
    );
    for (const [index, { text, style }] of spans.entries()) {
      builder
        .pushStyle(createTextStyle(style))
        .addText(`${index > 0 ? '\u00A0· ' : ''}${isolateText(text)}`)
        .pop();
    }
    return track(builder.build());
  };
}

export function createSpans(texts: readonly string[], style: PrintStyle): TextSpan[] {
  return texts.map((text) => ({ text, style }));
}

/** Returns the height of `paragraphs` stacked at `width`. */
export function measureParagraphs(paragraphs: readonly SkParagraph[], width: number): number {
  return paragraphs.reduce((height, paragraph) => {
    paragraph.layout(width);
    return height + paragraph.getHeight();
  }, 0);
}

export function drawParagraphs(
  canvas: SkCanvas,
  paragraphs: readonly SkParagraph[],
  { x, y, width }: Point & { width: number },
): void {
  let top = y;
  for (const paragraph of paragraphs) {
    paragraph.layout(width);
    paragraph.paint(canvas, x, top);
    top += paragraph.getHeight();
  }
}
