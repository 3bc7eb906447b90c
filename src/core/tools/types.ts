import type { ContentRecipe } from '../design/regions';
import type {
  DesignContent,
  MaskOperation,
  RasterShape,
  Region,
  SelectionBarrier,
  SelectionRequest,
  StrokeShape,
} from '../design/types';
import type { ImagePoint, Size } from '../geometry/types';
import type { PointerInput } from './pointer';

/** Whether a mark creates a region, or edits the active one. */
export type MarkingMode = 'new' | MaskOperation;

export interface ToolOptions {
  /** The user's choice, or null to derive the mode from the active region. */
  readonly markingMode: MarkingMode | null;
  readonly tolerance: number;
  readonly selectionThreshold: number;
  readonly brushOperation: MaskOperation;
  /** The brush diameter in viewport units, so that zooming in gives a finer stroke. */
  readonly brushSize: number;
  readonly staysInsideEdges: boolean;
}

/** What the canvas draws over the design for the active tool. */
export interface ToolGuide {
  readonly outline?: { readonly points: readonly ImagePoint[]; readonly isClosed: boolean };
  readonly stroke?: StrokeShape;
  /** Makes the canvas show the active region with `stroke` applied. */
  readonly strokeOperation?: MaskOperation;
  readonly handles?: readonly ImagePoint[];
  readonly selectedHandleIndex?: number | null;
  /** Handles that insert a vertex. */
  readonly midpoints?: readonly ImagePoint[];
  /** Replaces the design's barriers. */
  readonly barriers?: readonly SelectionBarrier[];
  readonly magnifiedPoint?: ImagePoint | null;
}

export interface RasterSelection {
  readonly shape: RasterShape;
  /** The selected fraction of the image, 0 to 1. */
  readonly coverageRatio: number;
}

/** The editor as tools see it. */
export interface ToolHost {
  readonly imageSize: Size;
  getContent(): DesignContent;
  getActiveRegion(): Region | null;
  getOptions(): ToolOptions;
  /** Resolves to the visible regions that cover `point`, topmost first. */
  findRegionsAt(point: ImagePoint): Promise<readonly Region[]>;
  computeSelection(
    request: SelectionRequest,
    barriers: readonly SelectionBarrier[],
    isPreview: boolean,
  ): Promise<RasterSelection | null>;
  computeInsideEdges(stroke: StrokeShape): Promise<RasterSelection | null>;
  previewContent(recipe: ContentRecipe | null): void;
  updateContent(recipe: ContentRecipe): void;
  selectRegions(regionIds: readonly string[]): void;
  showNotice(message: string): void;
  createId(): string;
}

/** A state machine over pointer input. Each gesture starts with `down`, and no call overlaps another. */
export interface Tool {
  handlePointer(input: PointerInput): void | Promise<void>;
  getGuide(): ToolGuide;
}
