import { computeDistance } from '../geometry/polyline';
import type { ImagePoint } from '../geometry/types';
import { commitShape, getMarkingMode } from './marking';
import { HANDLE_HIT_RADIUS, type PointerInput } from './pointer';
import type { Tool, ToolGuide, ToolHost } from './types';
import {
  findPolygonError,
  getMidpoints,
  MIN_VERTEX_COUNT,
  snapToImage,
  startVertexDrag,
  VertexDrag,
} from './vertex-editor';

/** Viewport units. It is small so that a tap close to a vertex can still add another. */
const DRAFT_HIT_RADIUS = 12;

export class PolygonTool implements Tool {
  private points: readonly ImagePoint[] = [];
  private selectedIndex: number | null = null;
  private drag: VertexDrag | null = null;

  constructor(private readonly host: ToolHost) {}

  handlePointer(input: PointerInput): void {
    if (input.phase === 'down') this.drag = this.startDrag(input);
    const { drag } = this;
    if (!drag || input.phase === 'down') return;
    drag.moveVertex(input);
    if (input.phase === 'move') return;
    this.drag = null;
    if (input.phase === 'cancel') return;
    if (drag.index === 0 && !drag.hasMoved && this.points.length > 1) {
      this.closePolygon();
    } else {
      this.points = drag.points;
      this.selectedIndex = drag.index;
    }
  }

  closePolygon(): void {
    const { points } = this;
    this.points = [];
    this.selectedIndex = null;
    const error = findPolygonError(points);
    if (error) this.host.showNotice(error);
    else commitShape(this.host, { kind: 'polygon', points }, 'polygon', getMarkingMode(this.host));
  }

  deleteSelectedVertex(): void {
    this.points = this.points.filter((_, index) => index !== this.selectedIndex);
    this.selectedIndex = this.points.length > 0 ? this.points.length - 1 : null;
  }

  getGuide(): ToolGuide {
    const points = this.drag?.points ?? this.points;
    return {
      outline: { points, isClosed: false },
      handles: points,
      selectedHandleIndex: this.drag?.index ?? this.selectedIndex,
      midpoints: getMidpoints(points, false),
      magnifiedPoint: this.drag?.vertex,
    };
  }

  private startDrag(input: PointerInput): VertexDrag {
    const { points } = this;
    const { imageSize } = this.host;
    if (
      points.length >= MIN_VERTEX_COUNT &&
      computeDistance(points[0], input.point) * input.scale <= HANDLE_HIT_RADIUS
    ) {
      return new VertexDrag(points, 0, input, imageSize);
    }
    return (
      startVertexDrag(points, getMidpoints(points, false), input, imageSize, DRAFT_HIT_RADIUS) ??
      new VertexDrag(
        [...points, snapToImage(input.point, imageSize, input.scale)],
        points.length,
        input,
        imageSize,
      )
    );
  }
}
