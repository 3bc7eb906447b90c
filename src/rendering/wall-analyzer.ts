import { TileMode, type SkImage } from '@shopify/react-native-skia';

import { clampValue } from '../core/clamp';
import { createRectangleAtOrigin } from '../core/geometry/rectangle';
import type { ImagePoint, Size } from '../core/geometry/types';
import type { WhiteSample } from '../core/paint/albedo';
import { ANALYSIS_EDGE, CELL_EDGE, getPixelColor } from '../core/paint/cell-grid';
import { getMedianColor } from '../core/paint/linear-color';
import { findMaskedCells, type MaskedCell } from '../core/paint/old-paints';
import { analyzePhoto, type PhotoAnalysis } from '../core/paint/photo-analysis';
import { createWallModel, type WallModel } from '../core/paint/wall-model';
import type { PaintMapImages } from './finishes/paint-shader';
import { createImageFromRgba } from './image-codec';
import { createImageShader, readRgbaImage } from './image-sampling';
import { createMaskMesh, disposeMaskMesh, type MaskMesh } from './mask-mesh';
import { renderCoverage, type RasterMask } from './raster-mask';
import { fillWithShader } from './runtime-effect';
import { SceneMemo } from './scene-memo';
import { renderRgbaImage } from './shared-surface';

/** Image pixels. Small enough to fit on a window frame. */
const WHITE_PATCH_EDGE = 5;

/** A mask at the resolution of the analysis. */
export interface SampledMask {
  readonly id: number;
  readonly mask: RasterMask;
  readonly cells: readonly MaskedCell[];
  readonly mesh: MaskMesh;
}

export interface AnalyzedWall {
  /** Equal for equal inputs. */
  readonly key: string;
  readonly masks: readonly SampledMask[];
  readonly model: WallModel;
  readonly paintMaps: PaintMapImages | null;
}

/** Feeds a photo and its masks to the paint model, and caches the results between scenes. */
export class WallAnalyzer {
  readonly analysis: PhotoAnalysis;
  /** Image pixels. */
  private readonly cellSize: Size;
  private readonly sampledMasks = new SceneMemo<SampledMask, RasterMask>(({ mesh }) => disposeMaskMesh(mesh));
  private sampleCount = 0;
  readonly walls = new SceneMemo<AnalyzedWall>(({ paintMaps }) => {
    paintMaps?.presence.dispose();
    paintMaps?.illumination.dispose();
  });

  constructor(private readonly photo: SkImage) {
    this.analysis = analyzePhoto(readRgbaImage(photo, ANALYSIS_EDGE));
    const { width, height } = this.analysis.grid.image;
    this.cellSize = {
      width: (CELL_EDGE * photo.width()) / width,
      height: (CELL_EDGE * photo.height()) / height,
    };
  }

  sampleWhite(whitePoint: ImagePoint): WhiteSample {
    const { photo, cellSize } = this;
    const getPatchStart = (center: number, length: number): number =>
      clampValue(Math.round(center - WHITE_PATCH_EDGE / 2), 0, Math.max(0, length - WHITE_PATCH_EDGE));
    const patch = renderRgbaImage({ width: WHITE_PATCH_EDGE, height: WHITE_PATCH_EDGE }, (canvas) =>
      canvas.drawImage(
        photo,
        -getPatchStart(whitePoint.x, photo.width()),
        -getPatchStart(whitePoint.y, photo.height()),
      ),
    );

    return {
      position: { x: whitePoint.x / cellSize.width, y: whitePoint.y / cellSize.height },
      color: getMedianColor(
        Array.from({ length: WHITE_PATCH_EDGE ** 2 }, (_, index) => getPixelColor(patch, index)),
      ),
    };
  }

  /** Models the wall under all of `masks` together. */
  analyzeWall(
    masks: readonly SampledMask[],
    albedoHex: string | null,
    whiteSample: WhiteSample | null,
  ): AnalyzedWall {
    const key = JSON.stringify([masks.map(({ id }) => id), albedoHex, whiteSample]);
    return this.walls.getOrCreate(key, () => {
      const { grid } = this.analysis;
      const model = createWallModel(
        this.analysis,
        masks.flatMap(({ cells }) => cells),
        albedoHex,
        whiteSample,
      );
      const paintMaps = model.paintMaps && {
        presence: createImageFromRgba(model.paintMaps.presence),
        illumination: createImageFromRgba(model.paintMaps.illumination),
        bounds: createRectangleAtOrigin({
          width: grid.width * this.cellSize.width,
          height: grid.height * this.cellSize.height,
        }),
      };
      return { key, masks, model, paintMaps };
    });
  }

  sampleMask(mask: RasterMask): SampledMask {
    return this.sampledMasks.getOrCreate(mask, () => {
      const { grid } = this.analysis;
      const [scaleX, scaleY] = [CELL_EDGE / this.cellSize.width, CELL_EDGE / this.cellSize.height];
      const coverage = renderCoverage(grid.image, (canvas) => {
        canvas.scale(scaleX, scaleY);
        // Unlike drawing into the bounds, a shader does not drop a mask that lies between pixel centers.
        const shader = createImageShader(mask.image, mask.bounds, TileMode.Decal, true);
        fillWithShader(canvas, shader);
        shader.dispose();
      });
      // A mask smaller than a pixel of the analyzed copy still needs one cell.
      const { x, y, width, height } = mask.contentBounds ?? mask.bounds;
      coverage[
        Math.floor((y + height / 2) * scaleY) * grid.image.width + Math.floor((x + width / 2) * scaleX)
      ] ||= 1;
      const cells = findMaskedCells(grid, coverage);
      return { id: this.sampleCount++, mask, cells, mesh: createMaskMesh(grid, cells, this.cellSize) };
    });
  }

  /** Call it once after each scene. */
  evictUnused(): void {
    this.sampledMasks.evictUnused();
    this.walls.evictUnused();
  }

  dispose(): void {
    this.sampledMasks.dispose();
    this.walls.dispose();
  }
}
