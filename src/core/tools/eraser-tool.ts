import type { StrokeShape } from '../design/types';
import { appendMaskEdit, commitShape } from './marking';
import { type PointerInput, PointerPath } from './pointer';
import type { Tool, ToolGuide, ToolHost } from './types';

/** Subtracts strokes from the active region or, as the Brush, adds them. */
export class EraserTool implements Tool {
  private readonly path = new PointerPath();
  private stroke: StrokeShape | undefined;

  constructor(private readonly host: ToolHost) {}

  async handlePointer(input: PointerInput): Promise<void> {
    const { host, path } = this;
    const { brushOperation, brushSize, staysInsideEdges } = host.getOptions();
    path.recordInput(input);
    const stroke: StrokeShape = { kind: 'stroke', points: path.points, radius: brushSize / 2 / input.scale };
    this.stroke = path.isPressed ? stroke : undefined;
    if (input.phase === 'cancel') {
      host.previewContent(null);
      return;
    }

    if (!host.getActiveRegion()) {
      const [touchedRegion] = await host.findRegionsAt(input.point);
      if (touchedRegion) host.selectRegions([touchedRegion.id]);
    }
    const region = host.getActiveRegion();
    if (path.isPressed) {
      // Waiting for a drag keeps the first finger of a pinch from changing the picture.
      if (region && path.isDrag && !staysInsideEdges)
        host.previewContent(appendMaskEdit(region, { operation: brushOperation, shape: stroke }));
    } else if (!region && brushOperation === 'subtract') {
      host.showNotice('There is nothing to erase here. Mark a wall first.');
    } else {
      const shape = staysInsideEdges ? (await host.computeInsideEdges(stroke))?.shape : stroke;
      if (shape) commitShape(host, shape, 'brush', brushOperation);
    }
  }

  getGuide(): ToolGuide {
    return { stroke: this.stroke };
  }
}
