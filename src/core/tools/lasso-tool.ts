import { clampToImage, estimateFilledArea } from '../geometry/polyline';
import { commitShape, getMarkingMode } from './marking';
import { type PointerInput, PointerPath } from './pointer';
import type { Tool, ToolGuide, ToolHost } from './types';

const MIN_AREA_RATIO = 0.001;

export class LassoTool implements Tool {
  private readonly path = new PointerPath();

  constructor(private readonly host: ToolHost) {}

  handlePointer(input: PointerInput): void {
    const { imageSize } = this.host;
    this.path.recordInput({ ...input, point: clampToImage(input.point, imageSize) });
    if (input.phase !== 'up') return;
    const { points } = this.path;
    if (estimateFilledArea(points) < MIN_AREA_RATIO * imageSize.width * imageSize.height) {
      this.host.showNotice('That area is too small. Draw a larger loop.');
    } else {
      commitShape(this.host, { kind: 'polygon', points }, 'lasso', getMarkingMode(this.host));
    }
  }

  getGuide(): ToolGuide {
    return this.path.isPressed ? { outline: { points: this.path.points, isClosed: false } } : {};
  }
}
