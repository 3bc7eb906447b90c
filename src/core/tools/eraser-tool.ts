import type { StrokeShape } from '../design/types';
import { commitShape } from './marking';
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
    if (input.phase === 'cancel') return;

    if (!host.getActiveRegion()) {
      const [touchedRegion] = await host.findRegionsAt(input.point);
      if (touchedRegion) host.selectRegions([touchedRegion.id]);
    }
    if (path.isPressed) return;
    if (!host.getActiveRegion() && brushOperation === 'subtract') {
      host.showNotice('There is nothing to erase here. Mark a wall first.');
    } else {
      const shape = staysInsideEdges ? (await host.computeInsideEdges(stroke))?.shape : stroke;
      if (shape) commitShape(host, shape, 'brush', brushOperation);
    }
  }

  getGuide(): ToolGuide {
    const { brushOperation, staysInsideEdges } = this.host.getOptions();
    // Waiting for a drag keeps the first finger of a pinch from changing the picture.
    const showsResult = this.path.isDrag && !staysInsideEdges;
    return { stroke: this.stroke, strokeOperation: showsResult ? brushOperation : undefined };
  }
}
