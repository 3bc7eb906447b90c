import { getLastEdit } from '../design/masks';
import type { SelectionRequest } from '../design/types';
import { isInsideImage } from '../geometry/polyline';
import type { ImagePoint } from '../geometry/types';
import { commitShape, getMarkingMode } from './marking';
import { type PointerInput, PointerPath } from './pointer';
import { computeSelectionShape, getActiveRequest, recomputeSelection } from './selection-adjustment';
import type { MarkingMode, Tool, ToolGuide, ToolHost } from './types';

/** Smart select and Quick select: a tap, or with Smart select a scribble, seeds a raster selection. */
export class SelectionTool implements Tool {
  private readonly path = new PointerPath();

  constructor(
    private readonly host: ToolHost,
    private readonly tool: SelectionRequest['tool'],
  ) {}

  private get isScribble(): boolean {
    return this.tool === 'smart' && this.path.isDrag;
  }

  async handlePointer(input: PointerInput): Promise<void> {
    const { host } = this;
    this.path.recordInput(input);
    if (input.phase !== 'up') return;
    const points = (this.isScribble ? this.path.points : [input.point]).filter((point) =>
      isInsideImage(point, host.imageSize),
    );
    if (points.length === 0) return;

    const mode = getMarkingMode(host);
    if (mode === 'new' && host.getOptions().markingMode !== 'new' && !this.isScribble) {
      const [tappedRegion] = await host.findRegionsAt(points[0]);
      if (tappedRegion) {
        host.selectRegions([tappedRegion.id]);
        return;
      }
    }

    const extendedRequest = this.extendActiveRequest(points, mode);
    if (extendedRequest) {
      const recipe = await recomputeSelection(host, extendedRequest);
      if (recipe) host.updateContent(recipe);
      else host.showNotice('That would remove the whole selection. Try Masking tape or the Eraser.');
    } else {
      const shape = await computeSelectionShape(host, this.createRequest(points));
      if (shape) commitShape(host, shape, this.tool, mode);
      else host.showNotice('Nothing was selected. Tap the middle of the wall.');
    }
  }

  /** Recomputes this tool's last selection with a new tolerance or threshold. */
  async adjustSelection(value: number, isPreview: boolean): Promise<void> {
    const { host } = this;
    const request = getActiveRequest(host);
    if (request?.tool !== this.tool) return;
    const adjustedRequest =
      request.tool === 'quick' ? { ...request, tolerance: value } : { ...request, selectionThreshold: value };
    const recipe =
      value === getRequestStrength(request)
        ? null
        : await recomputeSelection(host, adjustedRequest, { isPreview });
    if (recipe && !isPreview) host.updateContent(recipe);
    else host.previewContent(recipe);
  }

  getGuide(): ToolGuide {
    const { points, isPressed, isDrag } = this.path;
    // On a painted region, barriers would hide the edge that they made.
    const isFinished = getMarkingMode(this.host) === 'new' && this.host.getActiveRegion() !== null;
    const barriers = isFinished ? [] : this.host.getContent().barriers;
    if (!isPressed || !isDrag) return { barriers };
    return this.isScribble
      ? { barriers, outline: { points, isClosed: false } }
      : { barriers, magnifiedPoint: points[points.length - 1] };
  }

  private createRequest(points: readonly ImagePoint[]): SelectionRequest {
    const { tolerance, selectionThreshold } = this.host.getOptions();
    return this.tool === 'quick'
      ? { tool: 'quick', seed: points[0], tolerance }
      : { tool: 'smart', seeds: [{ operation: 'add', points }], selectionThreshold };
  }

  /** Consecutive Smart select seeds form one request, so that they compete and the slider adjusts them all. */
  private extendActiveRequest(points: readonly ImagePoint[], mode: MarkingMode): SelectionRequest | null {
    const mask = this.host.getActiveRegion()?.mask;
    const request = getActiveRequest(this.host);
    if (this.tool !== 'smart' || mode === 'new' || !mask || request?.tool !== 'smart') return null;
    const isWholeMask = mask.edits.length === 0;
    // A seed that opposes the last edit must also reach the shapes under it, which takes a new edit.
    if (!isWholeMask && getLastEdit(mask).operation !== mode) return null;
    return { ...request, seeds: [...request.seeds, { operation: isWholeMask ? mode : 'add', points }] };
  }
}

/** Returns the value of the slider that belongs to `request`, 0 to 100. */
export function getRequestStrength(request: SelectionRequest): number {
  return request.tool === 'quick' ? request.tolerance : request.selectionThreshold;
}
