import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SelectionRequest } from '../../../core/design/types';
import type { ImagePoint } from '../../../core/geometry/types';
import { DEFAULT_TOLERANCE } from '../../../core/selection/quick/quick-selector';
import { DEFAULT_SELECTION_THRESHOLD } from '../../../core/selection/smart/threshold';
import { BarrierTool } from '../../../core/tools/barrier-tool';
import { EraserTool } from '../../../core/tools/eraser-tool';
import { LassoTool } from '../../../core/tools/lasso-tool';
import { MoveTool } from '../../../core/tools/move-tool';
import { PerspectiveTool } from '../../../core/tools/perspective-tool';
import { PointPickerTool } from '../../../core/tools/point-picker-tool';
import type { PointerInput } from '../../../core/tools/pointer';
import { PolygonTool } from '../../../core/tools/polygon-tool';
import { SelectionTool } from '../../../core/tools/selection-tool';
import type { Tool, ToolGuide, ToolHost, ToolOptions } from '../../../core/tools/types';
import { type EditorStore, getActiveRegion } from '../editor-store';

export type ToolId = 'smart' | 'polygon' | 'lasso' | 'quick' | 'eraser' | 'move';
/** Takes the canvas over from the tool bar's tool while an option or a panel needs it. */
export type AuxiliaryToolId = 'barrier' | 'perspective' | 'eyedropper' | 'whitePoint';

export interface ToolState {
  readonly toolId: ToolId;
  readonly auxiliaryToolId: AuxiliaryToolId | null;
  readonly options: ToolOptions;
  readonly guide: ToolGuide;
  readonly isBusy: boolean;
}

interface ToolControllerDependencies {
  editor: EditorStore;
  host: Omit<ToolHost, 'getOptions'>;
  sampleColor: (point: ImagePoint) => string;
  onError: (error: unknown) => void;
}

type Tools = Record<ToolId | AuxiliaryToolId, Tool> &
  Record<SelectionRequest['tool'], SelectionTool> & { polygon: PolygonTool; move: MoveTool };

const DEFAULT_OPTIONS: ToolOptions = {
  markingMode: null,
  tolerance: DEFAULT_TOLERANCE,
  selectionThreshold: DEFAULT_SELECTION_THRESHOLD,
  brushOperation: 'subtract',
  brushSize: 28,
  staysInsideEdges: false,
};

/** Sends input to the active tool in order, so a tap made during a selection's preparation is queued. */
export class ToolController {
  readonly state: StoreApi<ToolState>;
  private readonly tools: Tools;
  private readonly mutex = new Mutex();
  private gestureTool: Tool | null = null;
  private adjustmentCount = 0;

  constructor(private readonly dependencies: ToolControllerDependencies) {
    const { editor, sampleColor } = dependencies;
    const host: ToolHost = { ...dependencies.host, getOptions: () => this.state.getState().options };
    this.state = createStore<ToolState>(() => ({
      toolId: editor.state.getState().design?.sourceType === 'template' ? 'move' : 'smart',
      auxiliaryToolId: null,
      options: DEFAULT_OPTIONS,
      guide: {},
      isBusy: false,
    }));
    this.tools = {
      smart: new SelectionTool(host, 'smart'),
      quick: new SelectionTool(host, 'quick'),
      polygon: new PolygonTool(host),
      lasso: new LassoTool(host),
      eraser: new EraserTool(host),
      move: new MoveTool(host),
      barrier: new BarrierTool(host),
      perspective: new PerspectiveTool(host),
      eyedropper: new PointPickerTool(host.imageSize, (point) => {
        editor.applyColor({ hex: sampleColor(point) });
        this.setAuxiliaryTool(null);
      }),
      whitePoint: new PointPickerTool(host.imageSize, (point) => {
        editor.updateContent(({ lighting }) => {
          lighting.whitePoint = point;
        });
        this.setAuxiliaryTool(null);
      }),
    };
  }

  /** Keeps the guide and the marking mode current. Returns the function that stops it. */
  subscribeToEditor(): () => void {
    return this.dependencies.editor.state.subscribe((state, previousState) => {
      const region = getActiveRegion(state);
      const previousRegion = getActiveRegion(previousState);
      if (region?.id !== previousRegion?.id || region?.finish !== previousRegion?.finish)
        this.setOptions({ markingMode: null });
      if (!this.mutex.isLocked()) this.publishGuide();
    });
  }

  setTool(toolId: ToolId): void {
    this.state.setState({ toolId });
    this.setOptions({ markingMode: null });
    this.setAuxiliaryTool(null);
  }

  setAuxiliaryTool(auxiliaryToolId: AuxiliaryToolId | null): void {
    this.state.setState({ auxiliaryToolId });
    this.publishGuide();
  }

  setOptions(changes: Partial<ToolOptions>): void {
    this.state.setState(({ options }) => ({ options: { ...options, ...changes } }));
  }

  handlePointer(input: PointerInput): Promise<void> {
    if (input.phase === 'down') this.gestureTool = this.getActiveTool();
    const tool = this.gestureTool;
    return this.enqueueTask(() => tool?.handlePointer(input), input.phase === 'up');
  }

  adjustSelection(tool: SelectionRequest['tool'], value: number, isPreview: boolean): Promise<void> {
    if (!isPreview) this.setOptions(tool === 'quick' ? { tolerance: value } : { selectionThreshold: value });
    const adjustmentNumber = ++this.adjustmentCount;
    return this.enqueueTask(async () => {
      // Yielding lets newer slider events supersede this one.
      if (isPreview && adjustmentNumber === this.adjustmentCount)
        await new Promise((resolve) => setTimeout(resolve));
      if (!isPreview || adjustmentNumber === this.adjustmentCount)
        await this.tools[tool].adjustSelection(value, isPreview);
    }, !isPreview);
  }

  closePolygon(): Promise<void> {
    return this.enqueueTask(() => this.tools.polygon.closePolygon());
  }

  deleteSelectedVertex(toolId: 'polygon' | 'move'): Promise<void> {
    return this.enqueueTask(() => this.tools[toolId].deleteSelectedVertex());
  }

  /** While a polygon is open, Undo removes a vertex. */
  undoEdit(): Promise<void> {
    if (hasOpenPolygon(this.state.getState())) return this.deleteSelectedVertex('polygon');
    return this.enqueueTask(() => this.dependencies.editor.undoEdit());
  }

  redoEdit(): Promise<void> {
    return this.enqueueTask(() => this.dependencies.editor.redoEdit());
  }

  waitUntilIdle(): Promise<void> {
    return this.mutex.waitForUnlock();
  }

  private getActiveTool(): Tool {
    const { auxiliaryToolId, toolId } = this.state.getState();
    return this.tools[auxiliaryToolId ?? toolId];
  }

  private publishGuide(): void {
    this.state.setState({ guide: this.getActiveTool().getGuide() });
  }

  private enqueueTask(runTask: () => void | Promise<void>, showsProgress = false): Promise<void> {
    return this.mutex.runExclusive(async () => {
      if (showsProgress) this.state.setState({ isBusy: true });
      try {
        await runTask();
      } catch (error) {
        this.dependencies.editor.previewContent(null);
        this.dependencies.onError(error);
      }
      this.state.setState({ isBusy: false, guide: this.getActiveTool().getGuide() });
    });
  }
}

export function hasOpenPolygon({ toolId, auxiliaryToolId, guide }: ToolState): boolean {
  return toolId === 'polygon' && auxiliaryToolId === null && Boolean(guide.handles?.length);
}
