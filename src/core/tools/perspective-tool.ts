import { castDraft } from 'immer';

import { getShapeBounds } from '../design/masks';
import { type ContentRecipe, updateRegions } from '../design/regions';
import type { Region } from '../design/types';
import { getRegionPerspective, isValidQuadrilateral } from '../geometry/perspective';
import { clampToImage } from '../geometry/polyline';
import { getRectangleCorners } from '../geometry/rectangle';
import { createImagePoint, type ImagePoint, type Quadrilateral } from '../geometry/types';
import type { PointerInput } from './pointer';
import type { Tool, ToolGuide, ToolHost } from './types';
import { startVertexDrag, type VertexDrag } from './vertex-editor';

/** A region without a perspective starts from the bounds of its base shape. */
function getCorners(region: Region): Quadrilateral {
  return getRegionPerspective(region)?.corners ?? getRectangleCorners(getShapeBounds(region.mask.base));
}

function setCorners(regionId: string, corners: Quadrilateral): ContentRecipe {
  return updateRegions([regionId], (region) => {
    region.perspective = {
      corners: castDraft(corners),
      physicalSize: region.perspective?.physicalSize ?? null,
    };
  });
}

/** Drags the corners of the active region's perspective. The handle of a corner outside the image is on its border. */
export class PerspectiveTool implements Tool {
  private drag: VertexDrag | null = null;

  constructor(private readonly host: ToolHost) {}

  handlePointer(input: PointerInput): void {
    const { drag, host } = this;
    const region = host.getActiveRegion();
    if (!region) return;
    if (input.phase === 'down') {
      this.drag = startVertexDrag(this.getHandles(getCorners(region)), [], input, host.imageSize);
      return;
    }
    drag?.moveVertex(input);
    const corners = this.getDraggedCorners(region);
    const isValid = isValidQuadrilateral(corners);
    if (input.phase !== 'move') this.drag = null;
    if (!drag?.hasMoved) return;

    if (input.phase === 'move') {
      if (isValid) host.previewContent(setCorners(region.id, corners));
    } else if (input.phase === 'up' && isValid) {
      host.updateContent(setCorners(region.id, corners));
    } else {
      host.previewContent(null);
      if (input.phase === 'up')
        host.showNotice('The corners can’t cross or line up. Put one on each corner of the wall.');
    }
  }

  getGuide(): ToolGuide {
    const region = this.host.getActiveRegion();
    if (!region) return {};
    const points = this.getDraggedCorners(region);
    return {
      outline: { points, isClosed: true },
      handles: this.getHandles(points),
      magnifiedPoint: this.drag?.vertex,
    };
  }

  private getHandles(corners: Quadrilateral): ImagePoint[] {
    return corners.map((corner) => clampToImage(corner, this.host.imageSize));
  }

  private getDraggedCorners(region: Region): Quadrilateral {
    const corners = getCorners(region);
    const handles = this.getHandles(corners);
    const [topLeft, topRight, bottomRight, bottomLeft] = (this.drag?.points ?? handles).map(
      ({ x, y }, index) =>
        createImagePoint(corners[index].x + x - handles[index].x, corners[index].y + y - handles[index].y),
    );
    return [topLeft, topRight, bottomRight, bottomLeft];
  }
}
