import { ClipOp, Skia, type SkCanvas, type SkImage, type SkPaint } from '@shopify/react-native-skia';

import type { Point, Rectangle } from '../../core/geometry/types';
import type { SheetEntry, SheetPage } from '../../core/handover/sheet-pages';
import { runInDisposalScope } from '../disposal-scope';
import { drawScaledImage } from '../image-sampling';
import { PRINT_COLORS } from './page';
import {
  createSpans,
  drawParagraphs,
  measureParagraphs,
  type PrintStyle,
  type Typesetter,
} from './typesetter';

// Lengths are the page units of `layOutSheet`.
export const MARKER_RADIUS = 25;
const MARKER_BORDER_WIDTH = 3;
const RULE_WIDTH = 1.5;
const BLOCK_PADDING = 20;
const SWATCH_SIZE = 120;
const SWATCH_GAP = 26;
/** A swatch shows a corner of the tile, so that its pattern can be recognized. */
const TILE_MAGNIFICATION = 2;

const STYLES = {
  label: { family: 'Print Sans SemiBold', fontSize: 22, letterSpacing: 2.5, color: PRINT_COLORS.accent },
  title: { family: 'Print Serif', fontSize: 64, color: PRINT_COLORS.text },
  name: { family: 'Print Serif', fontSize: 40, color: PRINT_COLORS.text },
  body: { family: 'Print Sans', fontSize: 28, color: PRINT_COLORS.text },
  strong: { family: 'Print Sans SemiBold', fontSize: 28, color: PRINT_COLORS.text },
  secondary: { family: 'Print Sans', fontSize: 28, color: PRINT_COLORS.secondaryText },
  footnote: { family: 'Print Sans', fontSize: 23, color: PRINT_COLORS.secondaryText },
  marker: { family: 'Print Sans SemiBold', fontSize: 26, color: PRINT_COLORS.paper },
} as const satisfies Record<string, PrintStyle>;

interface SheetBlock {
  readonly measureHeight: (width: number) => number;
  readonly drawBlock: (canvas: SkCanvas, frame: Rectangle) => void;
}

function drawInColor(color: string, draw: (paint: SkPaint) => void): void {
  runInDisposalScope((track) => {
    const paint = track(Skia.Paint());
    paint.setAntiAlias(true);
    paint.setColor(Skia.Color(color));
    draw(paint);
  });
}

function drawRule(canvas: SkCanvas, frame: Rectangle): void {
  drawInColor(PRINT_COLORS.hairline, (paint) => canvas.drawRect({ ...frame, height: RULE_WIDTH }, paint));
}

/** A dark disc with a white border shows on any paint. */
export function drawMarker(canvas: SkCanvas, typeset: Typesetter, number: number, { x, y }: Point): void {
  drawInColor(PRINT_COLORS.paper, (paint) => canvas.drawCircle(x, y, MARKER_RADIUS, paint));
  drawInColor(PRINT_COLORS.text, (paint) =>
    canvas.drawCircle(x, y, MARKER_RADIUS - MARKER_BORDER_WIDTH, paint),
  );
  const paragraphs = [typeset([{ text: String(number), style: STYLES.marker }], { alignment: 'center' })];
  const width = 4 * MARKER_RADIUS;
  drawParagraphs(canvas, paragraphs, {
    x: x - width / 2,
    y: y - measureParagraphs(paragraphs, width) / 2,
    width,
  });
}

export function createHeaderBlock(typeset: Typesetter, { subtitle, title }: SheetPage): SheetBlock {
  const label = [typeset([{ text: subtitle.toUpperCase(), style: STYLES.label }])];
  const heading = [typeset([{ text: title, style: STYLES.title }])];
  // Newsreader sits high in its line box.
  const headingOffset = 16;
  return {
    measureHeight: (width) => measureParagraphs([...label, ...heading], width),
    drawBlock(canvas, frame) {
      drawParagraphs(canvas, label, frame);
      drawParagraphs(canvas, heading, {
        ...frame,
        y: frame.y + measureParagraphs(label, frame.width) + headingOffset,
      });
    },
  };
}

function drawSwatch(
  canvas: SkCanvas,
  { material }: SheetEntry,
  tile: SkImage | undefined,
  { x, y }: Point,
): void {
  const outline = { x, y, width: SWATCH_SIZE, height: SWATCH_SIZE };
  const innerSize = SWATCH_SIZE - 2 * RULE_WIDTH;
  drawInColor(PRINT_COLORS.hairline, (paint) => canvas.drawRect(outline, paint));
  canvas.save();
  canvas.clipRect(
    { x: x + RULE_WIDTH, y: y + RULE_WIDTH, width: innerSize, height: innerSize },
    ClipOp.Intersect,
    true,
  );
  if (material.type === 'color') drawInColor(material.color.hex, (paint) => canvas.drawPaint(paint));
  const tileSize = SWATCH_SIZE * TILE_MAGNIFICATION;
  if (tile) drawScaledImage(canvas, tile, { x, y, width: tileSize, height: tileSize });
  canvas.restore();
}

export function createEntryBlock(
  typeset: Typesetter,
  entry: SheetEntry,
  tileByTextureId: ReadonlyMap<string, SkImage>,
): SheetBlock {
  const { number, material, title, identifiers, application, regions, quantity } = entry;
  const tile = material.type === 'texture' ? tileByTextureId.get(material.textureId) : undefined;
  const regionNames = regions.map(({ name }) => name);
  const paragraphs = [
    typeset([{ text: title, style: STYLES.name }]),
    typeset(createSpans(identifiers, STYLES.strong)),
    typeset([...createSpans(application, STYLES.body), ...createSpans(regionNames, STYLES.secondary)]),
  ];
  if (quantity) {
    paragraphs.push(
      typeset([
        { text: quantity.purchase, style: STYLES.body },
        { text: quantity.basis, style: STYLES.secondary },
      ]),
    );
  }
  const indent = SWATCH_SIZE + SWATCH_GAP;
  return {
    measureHeight: (width) =>
      2 * BLOCK_PADDING + Math.max(SWATCH_SIZE, measureParagraphs(paragraphs, width - indent)),
    drawBlock(canvas, frame) {
      const { x, width } = frame;
      const y = frame.y + BLOCK_PADDING;
      const markerInset = MARKER_RADIUS + 2 * MARKER_BORDER_WIDTH;
      drawRule(canvas, frame);
      drawSwatch(canvas, entry, tile, { x, y });
      drawMarker(canvas, typeset, number, { x: x + markerInset, y: y + markerInset });
      drawParagraphs(canvas, paragraphs, { x: x + indent, y, width: width - indent });
    },
  };
}

/** The user's note, if any, and the footnotes, each under a rule. */
export function createFooterBlock(typeset: Typesetter, { noteLines, footnotes }: SheetPage): SheetBlock {
  const sections = [[typeset([{ text: footnotes.join(' '), style: STYLES.footnote }])]];
  if (noteLines.length > 0) {
    sections.unshift([
      typeset([{ text: 'NOTE', style: STYLES.label }]),
      ...noteLines.map((text) => typeset([{ text, style: STYLES.body }], { alignment: 'natural' })),
    ]);
  }
  return {
    measureHeight: (width) =>
      measureParagraphs(sections.flat(), width) + (2 * sections.length - 1) * BLOCK_PADDING,
    drawBlock(canvas, frame) {
      let { y } = frame;
      for (const paragraphs of sections) {
        drawRule(canvas, { ...frame, y });
        drawParagraphs(canvas, paragraphs, { ...frame, y: y + BLOCK_PADDING });
        y += measureParagraphs(paragraphs, frame.width) + 2 * BLOCK_PADDING;
      }
    },
  };
}
