/** The area and bounds of a set of spans, in pixels. `right` and `bottom` are exclusive. */
export interface SpanExtent {
  readonly filledCount: number;
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

/** `spans` holds the start index and exclusive end index of each span, in an image `width` pixels wide. */
export function addSpansToExtent(extent: SpanExtent, spans: Int32Array, width: number): SpanExtent {
  let { filledCount, left, top, right, bottom } = extent;
  for (let offset = spans.length - 2; offset >= 0; offset -= 2) {
    const start = spans[offset];
    const length = spans[offset + 1] - start;
    const row = (start / width) | 0;
    const column = start - row * width;
    filledCount += length;
    if (column < left) left = column;
    if (column + length > right) right = column + length;
    if (row < top) top = row;
    if (row >= bottom) bottom = row + 1;
  }
  return { filledCount, left, top, right, bottom };
}
