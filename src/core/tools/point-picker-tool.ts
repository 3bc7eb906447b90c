import { isInsideImage } from '../geometry/polyline';
import type { ImagePoint, Size } from '../geometry/types';
import type { PointerInput } from './pointer';
import type { Tool, ToolGuide } from './types';

/** Magnifies the image under the finger, and reports where the finger is lifted. */
export class PointPickerTool implements Tool {
  private magnifiedPoint: ImagePoint | null = null;

  constructor(
    private readonly imageSize: Size,
    private readonly onPick: (point: ImagePoint) => void,
  ) {}

  handlePointer({ phase, point }: PointerInput): void {
    const isInside = isInsideImage(point, this.imageSize);
    this.magnifiedPoint = isInside && (phase === 'down' || phase === 'move') ? point : null;
    if (isInside && phase === 'up') this.onPick(point);
  }

  getGuide(): ToolGuide {
    return { magnifiedPoint: this.magnifiedPoint };
  }
}
