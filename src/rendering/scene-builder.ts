import type { SkImage } from '@shopify/react-native-skia';

import type { ColorFinish, LightingCalibration, Region, TextureFinish } from '../core/design/types';
import { getRegionPerspective } from '../core/geometry/perspective';
import { convertHexToAlbedo, type WhiteSample } from '../core/paint/albedo';
import { computeAdaptationMatrix, type LightPreview } from '../core/paint/light-preview';
import { computeLightUniforms, convertOpacityToWeight } from '../core/paint/light-uniforms';
import { createColor } from '../core/paint/linear-color';
import { createTileMapping, createWallProjection } from '../core/paint/texture-mapping';
import { createLightMap, type LightMap } from './finishes/light-map';
import type { PaintShading } from './finishes/paint-shader';
import { createSmoothedPhoto } from './finishes/smoothed-photo';
import type { TextureAtlas } from './finishes/texture-atlas';
import type { TextureShading } from './finishes/texture-shader';
import { getImageSize } from './image-sampling';
import type { RasterMask } from './raster-mask';
import type { Scene } from './scene';
import { SceneMemo } from './scene-memo';
import { WallAnalyzer, type AnalyzedWall } from './wall-analyzer';
import type { Matrix3 } from '../core/geometry/matrix3';

/** A visible region whose files are loaded. */
export interface LoadedRegion {
  readonly region: Region;
  readonly mask: RasterMask;
  readonly finish: ColorFinish | (TextureFinish & { readonly atlas: TextureAtlas });
}

/** Regions with equal keys are modeled as one wall, so that no seam shows between them. */
function getWallKey({ region, finish }: LoadedRegion): string {
  return JSON.stringify([region.albedoHex, finish.type === 'color' ? finish.color.hex : finish.textureId]);
}

/** Turns loaded regions into shader inputs. It owns the images that it derives from the photo. */
export class SceneBuilder {
  private readonly analyzer: WallAnalyzer;
  private readonly smoothedPhoto: SkImage;
  private readonly whiteSamples = new SceneMemo<WhiteSample>();
  private readonly adaptations = new SceneMemo<Matrix3>();
  private readonly lightMaps = new SceneMemo<LightMap>(({ image }) => image.dispose());

  constructor(private readonly photo: SkImage) {
    this.analyzer = new WallAnalyzer(photo);
    this.smoothedPhoto = createSmoothedPhoto(photo);
  }

  /** Invalidates the previous scene. */
  buildScene(
    regions: readonly LoadedRegion[],
    { whitePoint, brightness }: LightingCalibration,
    lightPreview: LightPreview,
  ): Scene {
    const { photo, analyzer } = this;
    const whiteKey = JSON.stringify(whitePoint);
    const whiteSample =
      whitePoint && this.whiteSamples.getOrCreate(whiteKey, () => analyzer.sampleWhite(whitePoint));
    const wallKeys = regions.map(getWallKey);
    const layers = regions.map(({ region, mask, finish }, index) => {
      const wallMasks = regions
        .filter((_, otherIndex) => wallKeys[otherIndex] === wallKeys[index])
        .map((other) => other.mask);
      const wall = analyzer.analyzeWall(wallMasks, region.albedoHex, whiteSample);
      const shading =
        finish.type === 'color'
          ? this.createPaintShading(wall, finish.color.hex, brightness)
          : this.createTextureShading(wall, region, finish, brightness);
      return { mask, shading, weight: convertOpacityToWeight(finish.opacity) };
    });
    const adaptation =
      lightPreview === 'photographed'
        ? null
        : this.adaptations.getOrCreate(lightPreview + whiteKey, () =>
            computeAdaptationMatrix(lightPreview, analyzer.analysis.grid, whiteSample),
          );
    for (const memo of [analyzer.walls, this.whiteSamples, this.adaptations, this.lightMaps])
      memo.evictUnused();
    return { ...getImageSize(photo), photo, layers, adaptation };
  }

  dispose(): void {
    for (const resource of [this.analyzer.walls, this.lightMaps, this.smoothedPhoto]) resource.dispose();
  }

  private createPaintShading(
    { model, paintMaps }: AnalyzedWall,
    hex: string,
    brightness: number,
  ): PaintShading {
    const albedo = convertHexToAlbedo(hex);
    const light = computeLightUniforms(model, albedo, brightness);
    return { type: 'paint', albedo, light, smoothedPhoto: this.smoothedPhoto, paintMaps };
  }

  private createTextureShading(
    wall: AnalyzedWall,
    region: Region,
    finish: Extract<LoadedRegion['finish'], TextureFinish>,
    brightness: number,
  ): TextureShading {
    const { atlas } = finish;
    const meanShading = this.createPaintShading(wall, atlas.meanHex, 0);
    const { referenceLights, bounceGain } = meanShading.light;
    const { outdoorLikelihood } = this.analyzer.analysis;
    const projection = createWallProjection(
      getRegionPerspective(region),
      getImageSize(this.photo),
      outdoorLikelihood,
    );
    return {
      type: 'texture',
      atlas,
      tileMapping: createTileMapping(projection, atlas.physicalSize, finish),
      lightMap: this.lightMaps.getOrCreate(wall.key + atlas.meanHex, () =>
        createLightMap(this.photo, wall.masks, meanShading, wall.model.isRough),
      ),
      defaultLight: createColor((channel) => referenceLights[0][channel] * bounceGain[channel]),
      exposure: 2 ** brightness,
    };
  }
}
