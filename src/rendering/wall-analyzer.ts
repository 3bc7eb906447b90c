import type { SkImage } from '@shopify/react-native-skia';

import { clampValue } from '../core/clamp';
import { createRectangleAtOrigin } from '../core/geometry/rectangle';
import type { ImagePoint } from '../core/geometry/types';
import type { WhiteSample } from '../core/paint/albedo';
import { ANALYSIS_EDGE, CELL_EDGE, getPixelColor } from '../core/paint/cell-grid';
import { getMedianColor } from '../core/paint/linear-color';
import { findMaskedCells, type MaskedCell } from '../core/paint/old-paints';
import { analyzePhoto, type PhotoAnalysis } from '../core/paint/photo-analysis';
import { createWallModel, type WallModel } from '../core/paint/wall-model';
import type { PaintMapImages } from './finishes/paint-shader';
import { createImageFromRgba } from './image-codec';
import { drawScaledImage, readRgbaImage } from './image-sampling';
import { renderCoverage, type RasterMask } from './raster-mask';
import { SceneMemo } from './scene-memo';
import { renderRgbaImage } from './shared-surface';

/** Image pixels. Small enough to fit on a window frame. */
const WHITE_PATCH_EDGE = 5;

export interface AnalyzedWall {
  /** Equal for equal inputs. */
  readonly key: string;
  readonly masks: readonly RasterMask[];
  readonly model: WallModel;
  readonly paintMaps: PaintMapImages | null;
}

/** Feeds a photo and its masks to the paint model, and caches the results between scenes. */
export class WallAnalyzer {
  readonly analysis: PhotoAnalysis;
  private readonly sampleByMask = new WeakMap<RasterMask, { id: number; cells: MaskedCell[] }>();
  private sampleCount = 0;
  readonly walls = new SceneMemo<AnalyzedWall>(({ paintMaps }) => {
    paintMaps?.presence.dispose();
    paintMaps?.illumination.dispose();
  });

  constructor(private readonly photo: SkImage) {
    this.analysis = analyzePhoto(readRgbaImage(photo, ANALYSIS_EDGE));
  }

  sampleWhite(whitePoint: ImagePoint): WhiteSample {
    const { photo, analysis } = this;
    const getPatchStart = (center: number, length: number): number =>
      clampValue(Math.round(center - WHITE_PATCH_EDGE / 2), 0, Math.max(0, length - WHITE_PATCH_EDGE));
    const patch = renderRgbaImage({ width: WHITE_PATCH_EDGE, height: WHITE_PATCH_EDGE }, (canvas) =>
      canvas.drawImage(
        photo,
        -getPatchStart(whitePoint.x, photo.width()),
        -getPatchStart(whitePoint.y, photo.height()),
      ),
    );
    const cellsPerPixel = analysis.grid.image.width / photo.width() / CELL_EDGE;
    return {
      position: { x: whitePoint.x * cellsPerPixel, y: whitePoint.y * cellsPerPixel },
      color: getMedianColor(
        Array.from({ length: WHITE_PATCH_EDGE ** 2 }, (_, index) => getPixelColor(patch, index)),
      ),
    };
  }

  /** Models the wall under all of `masks` together. */
  analyzeWall(
    masks: readonly RasterMask[],
    albedoHex: string | null,
    whiteSample: WhiteSample | null,
  ): AnalyzedWall {
    const samples = masks.map((mask) => this.sampleMask(mask));
    const key = JSON.stringify([samples.map(({ id }) => id), albedoHex, whiteSample]);
    return this.walls.getOrCreate(key, () => {
      const { grid } = this.analysis;
      const model = createWallModel(
        this.analysis,
        samples.flatMap(({ cells }) => cells),
        albedoHex,
        whiteSample,
      );
      const paintMaps = model.paintMaps && {
        presence: createImageFromRgba(model.paintMaps.presence),
        illumination: createImageFromRgba(model.paintMaps.illumination),
        bounds: createRectangleAtOrigin({
          width: (grid.width * CELL_EDGE * this.photo.width()) / grid.image.width,
          height: (grid.height * CELL_EDGE * this.photo.height()) / grid.image.height,
        }),
      };
      return { key, masks, model, paintMaps };
    });
  }

  private sampleMask(mask: RasterMask): { id: number; cells: MaskedCell[] } {
    if (!this.sampleByMask.has(mask)) {
      const { grid } = this.analysis;
      const [scaleX, scaleY] = [
        grid.image.width / this.photo.width(),
        grid.image.height / this.photo.height(),
      ];
      const { x, y, width, height } = mask.bounds;
      const destination = { x: x * scaleX, y: y * scaleY, width: width * scaleX, height: height * scaleY };
      const coverage = renderCoverage(grid.image, (canvas) =>
        drawScaledImage(canvas, mask.image, destination),
      );
      // A mask smaller than a pixel of the analyzed copy still needs one sample.
      const centerIndex =
        Math.floor((y + height / 2) * scaleY) * grid.image.width + Math.floor((x + width / 2) * scaleX);
      coverage[centerIndex] ||= 1;
      this.sampleByMask.set(mask, { id: this.sampleCount++, cells: findMaskedCells(grid, coverage) });
    }
    return this.sampleByMask.get(mask)!;
  }
}
