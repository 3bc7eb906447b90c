import type { SkImage } from '@shopify/react-native-skia';

import type { ColorFinish, LightingCalibration, Region, TextureFinish } from '../core/design/types';
import type { Matrix3 } from '../core/geometry/matrix3';
import { getRegionPerspective } from '../core/geometry/perspective';
import { convertHexToAlbedo, type WhiteSample } from '../core/paint/albedo';
import { computeAdaptationMatrix, type LightPreview } from '../core/paint/light-preview';
import { computeLightUniforms, convertOpacityToWeight } from '../core/paint/light-uniforms';
import { createColor } from '../core/paint/linear-color';
import { createTileMapping, createWallProjection } from '../core/paint/texture-mapping';
import type { Layer } from './finishes/draw-layer';
import { MAX_NEIGHBOR_COUNT, type NeighborMask } from './finishes/layer-shader';
import { createLightMap, type LightMap } from './finishes/light-map';
import { createPaintShader, type PaintShading } from './finishes/paint-shader';
import { createSmoothedPhoto } from './finishes/smoothed-photo';
import type { TextureAtlas } from './finishes/texture-atlas';
import { createTextureShader, type TextureShading } from './finishes/texture-shader';
import { getImageSize } from './image-sampling';
import { countSharedCells } from './mask-mesh';
import type { RasterMask } from './raster-mask';
import type { Scene } from './scene';
import { SceneMemo } from './scene-memo';
import { WallAnalyzer, type AnalyzedWall, type SampledMask } from './wall-analyzer';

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

/** The other masks that share the most edge cells with `masks[maskIndex]`. */
function findNeighbors(masks: readonly SampledMask[], maskIndex: number): NeighborMask[] {
  return masks
    .map(({ mask, mesh }, index) => ({
      mask,
      isAbove: index > maskIndex,
      sharedCellCount: index === maskIndex ? 0 : countSharedCells(masks[maskIndex].mesh, mesh),
    }))
    .filter(({ sharedCellCount }) => sharedCellCount > 0)
    .sort((first, second) => second.sharedCellCount - first.sharedCellCount)
    .slice(0, MAX_NEIGHBOR_COUNT);
}

/** Turns loaded regions into shader inputs. It owns the images that it derives from the photo. */
export class SceneBuilder {
  private readonly analyzer: WallAnalyzer;
  private readonly smoothedPhoto: SkImage;
  private readonly whiteSamples = new SceneMemo<WhiteSample>();
  private readonly neighborLists = new SceneMemo<NeighborMask[][]>();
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
    const masks = regions.map(({ mask }) => analyzer.sampleMask(mask));
    const neighborLists = this.neighborLists.getOrCreate(masks.map(({ id }) => id).join(), () =>
      masks.map((_, index) => findNeighbors(masks, index)),
    );
    const layers = regions.map(({ region, mask, finish }, index): Layer => {
      const wallMasks = masks.filter((_, otherIndex) => wallKeys[otherIndex] === wallKeys[index]);
      const wall = analyzer.analyzeWall(wallMasks, region.albedoHex, whiteSample);
      return {
        mask,
        mesh: masks[index].mesh,
        neighbors: neighborLists[index],
        weight: convertOpacityToWeight(finish.opacity),
        createShader: this.prepareFinish(wall, regions[index], brightness),
      };
    });
    const adaptation =
      lightPreview === 'photographed'
        ? null
        : this.adaptations.getOrCreate(lightPreview + whiteKey, () =>
            computeAdaptationMatrix(lightPreview, analyzer.analysis.grid, whiteSample),
          );
    for (const memo of [analyzer, this.neighborLists, this.whiteSamples, this.adaptations, this.lightMaps])
      memo.evictUnused();
    return { ...getImageSize(photo), photo, layers, adaptation };
  }

  dispose(): void {
    for (const resource of [this.analyzer, this.lightMaps, this.smoothedPhoto]) resource.dispose();
  }

  private prepareFinish(
    wall: AnalyzedWall,
    { region, finish }: LoadedRegion,
    brightness: number,
  ): Layer['createShader'] {
    if (finish.type === 'color') {
      const shading = this.createPaintShading(wall, finish.color.hex, brightness);
      return (geometry) => createPaintShader(geometry, shading);
    }
    const shading = this.createTextureShading(wall, region, finish, brightness);
    return (geometry) => createTextureShader(geometry, shading);
  }

  private createPaintShading(
    { model, paintMaps }: AnalyzedWall,
    hex: string,
    brightness: number,
  ): PaintShading {
    const albedo = convertHexToAlbedo(hex);
    const light = computeLightUniforms(model, albedo, brightness);
    return { albedo, light, smoothedPhoto: this.smoothedPhoto, paintMaps };
  }

  private createTextureShading(
    wall: AnalyzedWall,
    region: Region,
    finish: Extract<LoadedRegion['finish'], TextureFinish>,
    brightness: number,
  ): TextureShading {
    const { atlas } = finish;
    const meanShading = this.createPaintShading(wall, atlas.meanHex, 0);
    const { referenceLights, lightGain } = meanShading.light;
    const { outdoorLikelihood } = this.analyzer.analysis;
    const projection = createWallProjection(
      getRegionPerspective(region),
      getImageSize(this.photo),
      outdoorLikelihood,
    );
    return {
      atlas,
      tileMapping: createTileMapping(projection, atlas.physicalSize, finish),
      lightMap: this.lightMaps.getOrCreate(wall.key + atlas.meanHex, () =>
        createLightMap(this.photo, wall.masks, meanShading, wall.model.isRough),
      ),
      defaultLight: createColor((channel) => referenceLights[0][channel] * lightGain[channel]),
      exposure: 2 ** brightness,
    };
  }
}
