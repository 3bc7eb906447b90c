import { castDraft } from 'immer';

import { setMask, translateMask } from '../design/masks';
import { type ContentRecipe, updateRegions } from '../design/regions';
import type { Region } from '../design/types';
import { clampToImage } from '../geometry/polyline';
import type { ImagePoint, Point } from '../geometry/types';
import { type PointerInput, PointerPath } from './pointer';
import type { Tool, ToolGuide, ToolHost } from './types';
import { findPolygonError, getMidpoints, startVertexDrag, type VertexDrag } from './vertex-editor';

function getEditableVertices(region: Region | null): readonly ImagePoint[] {
  const isPolygon = region?.visible && region.selectionMode === 'polygon';
  return isPolygon && region.mask.base.kind === 'polygon' ? region.mask.base.points : [];
}

function setVertices({ id, mask }: Region, points: readonly ImagePoint[]): ContentRecipe {
  return setMask(id, { ...mask, base: { kind: 'polygon', points } });
}

function translateRegion({ id, mask }: Region, offset: Point): ContentRecipe {
  return updateRegions([id], (region) => {
    region.mask = castDraft(translateMask(mask, offset));
    for (const corner of region.perspective?.corners ?? []) {
      corner.x += offset.x;
      corner.y += offset.y;
    }
  });
}

/** A tap selects the topmost region. A drag moves the active region or one of its vertices. */
export class MoveTool implements Tool {
  private readonly path = new PointerPath();
  private vertexDrag: VertexDrag | null = null;
  private touchedRegions: readonly Region[] = [];
  private selectedVertex: ImagePoint | null = null;

  constructor(private readonly host: ToolHost) {}

  async handlePointer(input: PointerInput): Promise<void> {
    const { host, path, vertexDrag } = this;
    const region = host.getActiveRegion();
    path.recordInput(input);
    if (!path.isPressed) this.vertexDrag = null;

    if (input.phase === 'down') {
      const vertices = getEditableVertices(region);
      this.vertexDrag = startVertexDrag(vertices, getMidpoints(vertices, true), input, host.imageSize);
      this.selectedVertex = null;
      this.touchedRegions = this.vertexDrag ? [] : await host.findRegionsAt(input.point);
    } else if (input.phase === 'cancel') {
      host.previewContent(null);
    } else if (vertexDrag && region) {
      vertexDrag.moveVertex(input);
      this.selectedVertex = vertexDrag.vertex;
      if (path.isPressed) host.previewContent(setVertices(region, vertexDrag.points));
      else this.commitVertices(region, vertexDrag.points);
    } else if (path.isDrag && region && this.canMoveRegion(region)) {
      // Whole pixels keep rasters sharp, and the clamp keeps the touched part inside the image.
      const { x, y } = clampToImage(input.point, host.imageSize);
      const recipe = translateRegion(region, {
        x: Math.round(x - path.points[0].x),
        y: Math.round(y - path.points[0].y),
      });
      if (path.isPressed) host.previewContent(recipe);
      else host.updateContent(recipe);
    } else if (input.phase === 'up') {
      host.selectRegions(this.touchedRegions.slice(0, 1).map(({ id }) => id));
    }
  }

  deleteSelectedVertex(): void {
    const region = this.host.getActiveRegion();
    const vertices = getEditableVertices(region);
    const remainingVertices = vertices.filter((vertex) => vertex !== this.selectedVertex);
    if (region && remainingVertices.length < vertices.length) this.commitVertices(region, remainingVertices);
  }

  getGuide(): ToolGuide {
    const points = this.vertexDrag?.points ?? getEditableVertices(this.host.getActiveRegion());
    const selectedIndex =
      this.vertexDrag?.index ?? points.findIndex((point) => point === this.selectedVertex);
    return {
      outline: { points, isClosed: true },
      handles: points,
      selectedHandleIndex: selectedIndex < 0 ? null : selectedIndex,
      midpoints: getMidpoints(points, true),
      magnifiedPoint: this.vertexDrag?.vertex,
    };
  }

  /** A template's masks fit its picture exactly, so a drag there is an imprecise tap. */
  private canMoveRegion(region: Region): boolean {
    return region.selectionMode !== 'template' && this.touchedRegions.some(({ id }) => id === region.id);
  }

  private commitVertices(region: Region, points: readonly ImagePoint[]): void {
    const error = findPolygonError(points);
    if (error) this.host.showNotice(error);
    if (error || points === getEditableVertices(region)) this.host.previewContent(null);
    else this.host.updateContent(setVertices(region, points));
  }
}
