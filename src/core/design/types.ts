import type { PaintColor } from '../color/types';
import type { ImagePoint, Quadrilateral, Rectangle, Size } from '../geometry/types';

/** A closed path, filled by the even-odd rule. */
export interface PolygonShape {
  readonly kind: 'polygon';
  readonly points: readonly ImagePoint[];
}

/** A polyline with round caps and joins. One point gives a disc. */
export interface StrokeShape {
  readonly kind: 'stroke';
  readonly points: readonly ImagePoint[];
  /** Image pixels. */
  readonly radius: number;
}

/** One Smart select input: a tap (one point) or a scribble. */
export interface SelectionSeed {
  readonly operation: MaskOperation;
  readonly points: readonly ImagePoint[];
}

/** The input of a selection tool, kept so that its slider can recompute the raster. */
export type SelectionRequest =
  | { readonly tool: 'quick'; readonly seed: ImagePoint; readonly tolerance: number }
  | { readonly tool: 'smart'; readonly seeds: readonly SelectionSeed[]; readonly selectionThreshold: number };

/** An immutable PNG of 8-bit coverage, drawn into `bounds`. */
export interface RasterShape {
  readonly kind: 'raster';
  /** Relative to the design's directory. */
  readonly maskPath: string;
  /** Image pixels. */
  readonly bounds: Rectangle;
  readonly request: SelectionRequest | null;
}

export type MaskShape = PolygonShape | StrokeShape | RasterShape;

export type MaskOperation = 'add' | 'subtract';

export interface MaskEdit {
  readonly operation: MaskOperation;
  readonly shape: MaskShape;
}

export interface RegionMask {
  readonly base: MaskShape;
  readonly edits: readonly MaskEdit[];
}

export interface ColorFinish {
  readonly type: 'color';
  readonly color: PaintColor;
  /** Percent, 0 to 100. */
  readonly opacity: number;
}

export interface TextureFinish {
  readonly type: 'texture';
  readonly textureId: string;
  /** Percent, 25 to 400. */
  readonly scale: number;
  /** Degrees, clockwise in the wall's plane. */
  readonly rotation: number;
  /** Percent, 0 to 100. */
  readonly opacity: number;
}

export type Finish = { readonly type: 'none' } | ColorFinish | TextureFinish;

/** The projection of a rectangle that lies on the wall. */
export interface WallPerspective {
  readonly corners: Quadrilateral;
  /** The rectangle's size in meters. When null, the renderer estimates it from `corners`. */
  readonly physicalSize: Size | null;
}

export interface WallMeasurement {
  readonly widthMeters: number;
  readonly heightMeters: number;
  readonly doorCount: number;
  readonly windowCount: number;
}

export type SelectionMode = 'smart' | 'polygon' | 'lasso' | 'quick' | 'brush' | 'template';

export interface Region {
  readonly id: string;
  readonly name: string;
  readonly visible: boolean;
  /** The tool that created `mask.base`. */
  readonly selectionMode: SelectionMode;
  readonly mask: RegionMask;
  readonly finish: Finish;
  /** When null, a four-point polygon base supplies the perspective and any other mask is tiled flat. */
  readonly perspective: WallPerspective | null;
  /** The surface's true color as `#RRGGBB`. Only templates know it. */
  readonly albedoHex: string | null;
  readonly measurement: WallMeasurement | null;
}

/** A line segment that neither Smart select nor Quick select crosses. */
export interface SelectionBarrier {
  readonly start: ImagePoint;
  readonly end: ImagePoint;
}

/** A named set of finishes over the design's regions. A region without an entry has no finish. */
export interface FinishVariant {
  readonly id: string;
  readonly name: string;
  readonly finishByRegionId: Readonly<Record<string, Finish>>;
}

export interface LightingCalibration {
  /** A position on a white object, or null to estimate the illumination from the photo. */
  readonly whitePoint: ImagePoint | null;
  /** Exposure offset of the finishes in stops, -1 to 1. */
  readonly brightness: number;
}

export type Sheen = 'flat' | 'matte' | 'eggshell' | 'satin' | 'semi-gloss' | 'gloss';

export interface PaintSpecification {
  readonly sheen: Sheen | null;
  readonly coatCount: number;
}

export interface PainterBrief {
  readonly note: string;
  readonly location: 'interior' | 'exterior';
  /** When null, the locale decides. */
  readonly unitSystem: 'metric' | 'us' | null;
  /** When null, `location` decides. */
  readonly coverageSquareMetersPerLiter: number | null;
  readonly doorSquareMeters: number;
  readonly windowSquareMeters: number;
  /** Keys come from `getPaintKey`. */
  readonly specificationByPaintKey: Readonly<Record<string, PaintSpecification>>;
}

/** The editable part of a design. One value is one undo snapshot. */
export interface DesignContent {
  /** In drawing order: a later region overlays an earlier one. */
  readonly regions: readonly Region[];
  readonly barriers: readonly SelectionBarrier[];
  readonly variants: readonly FinishVariant[];
  readonly lighting: LightingCalibration;
  readonly painterBrief: PainterBrief;
}

export interface DesignMetadata extends Size {
  readonly id: string;
  readonly name: string;
  readonly sourceType: 'photo' | 'template';
  readonly templateId: string | null;
  /** Relative to the design's directory. */
  readonly baseImagePath: string;
  /** ISO 8601. */
  readonly createdAt: string;
  /** ISO 8601. */
  readonly updatedAt: string;
}

export interface Design extends DesignMetadata {
  readonly content: DesignContent;
}
