import type { SkImage } from '@shopify/react-native-skia';
import { Mutex } from 'async-mutex';

import type { DesignContent, DesignMetadata, RegionMask } from '../core/design/types';
import type { ImagePoint } from '../core/geometry/types';
import { inspectImage } from '../core/image-format/inspect-image';
import type { LightPreview } from '../core/paint/light-preview';
import { createTextureAtlas, getMaxTileEdge, type TextureAtlas } from './finishes/texture-atlas';
import { decodeImage, ImageDecodeError } from './image-codec';
import { getImageSize } from './image-sampling';
import { MaskCache } from './mask-cache';
import { decodeMask, sampleCoverage, type RasterMask } from './raster-mask';
import type { Scene } from './scene';
import { SceneBuilder, type LoadedRegion } from './scene-builder';
import { SceneMemo } from './scene-memo';
import { recycleTextures } from './shared-surface';

/** The next call can start before the previous caller has used its result. */
const RETAINED_MASK_COUNT = 2;

export interface SceneSource {
  readDesignFile(designId: string, path: string): Promise<Uint8Array>;
  readTexture(
    textureId: string,
  ): Promise<{ readonly bytes: Uint8Array; readonly widthMeters: number } | null>;
  /** When given, a mask with a missing or corrupt file is empty and is reported once, instead of rejecting. */
  onDamagedMask?(regionMask: RegionMask): void;
}

/** The design's base image or one of its mask files is missing or corrupt. */
export class DesignFileError extends Error {
  override readonly name = 'DesignFileError';
}

/** The loader was disposed before the call finished. */
export class SceneLoaderDisposedError extends Error {
  override readonly name = 'SceneLoaderDisposedError';
}

/** Owns the Skia objects of one design. Asynchronous calls run one at a time, in call order. */
export interface SceneLoader {
  /** A non-texture image, valid until `dispose`. */
  readonly photo: SkImage;
  /** The scene is valid until the next `loadScene` call resolves, so render it directly after `await`. */
  loadScene(content: DesignContent, options?: { readonly lightPreview?: LightPreview }): Promise<Scene>;
  /** Takes ownership of `mask`, whose file is not written yet, and pins it until `releaseMask(maskPath)`. */
  registerMask(maskPath: string, mask: RasterMask): void;
  releaseMask(maskPath: string): void;
  /** Null for a mask outside the photo. A result is valid until two other masks have been returned. */
  getMask(regionMask: RegionMask): Promise<RasterMask | null>;
  /** Coverage from 0 to 1. */
  getCoverage(regionMask: RegionMask, point: ImagePoint): Promise<number>;
  /** Pending and later calls reject with `SceneLoaderDisposedError`. */
  dispose(): void;
}

export async function createSceneLoader(
  source: SceneSource,
  design: Pick<DesignMetadata, 'id' | 'baseImagePath'>,
): Promise<SceneLoader> {
  async function decodeDesignFile<Result>(
    path: string,
    decode: (bytes: Uint8Array) => Result,
  ): Promise<Result> {
    try {
      const bytes = await source.readDesignFile(design.id, path);
      // Skia decodes a truncated file without an error, so the file's structure is checked first.
      inspectImage(bytes);
      return decode(bytes);
    } catch (cause) {
      throw new DesignFileError(`Cannot load file ${path} of design ${design.id}`, { cause });
    }
  }

  const photo = await decodeDesignFile(design.baseImagePath, decodeImage);
  recycleTextures();
  const maskCache = new MaskCache(getImageSize(photo), ({ maskPath, bounds }) =>
    decodeDesignFile(maskPath, (bytes) => decodeMask(bytes, bounds)),
  );
  const sceneBuilder = new SceneBuilder(photo);
  const atlases = new SceneMemo<TextureAtlas | null>((atlas) => atlas?.image.dispose());
  const damagedMasks = new WeakSet<RegionMask>();
  const mutex = new Mutex();
  let sceneMasks: RasterMask[] = [];
  let returnedMasks: RasterMask[] = [];
  let isDisposed = false;

  function assertNotDisposed(): void {
    if (isDisposed) throw new SceneLoaderDisposedError(`The loader of design ${design.id} is disposed`);
  }

  function runExclusive<Result>(operation: () => Promise<Result>): Promise<Result> {
    return mutex.runExclusive(async () => {
      assertNotDisposed();
      maskCache.evictUnused(new Set([...sceneMasks, ...returnedMasks]));
      const result = await operation();
      assertNotDisposed();
      return result;
    });
  }

  async function loadMask(regionMask: RegionMask): Promise<RasterMask | null> {
    if (damagedMasks.has(regionMask)) return null;
    try {
      return await maskCache.loadMask(regionMask);
    } catch (error) {
      if (!(error instanceof DesignFileError) || !source.onDamagedMask) throw error;
      damagedMasks.add(regionMask);
      source.onDamagedMask(regionMask);
      return null;
    }
  }

  async function loadAtlas(textureId: string, maxTileEdge: number): Promise<TextureAtlas | null> {
    const key = `${maxTileEdge}:${textureId}`;
    const texture = atlases.has(key) ? null : await source.readTexture(textureId);
    return atlases.getOrCreate(key, () => {
      try {
        return texture && createTextureAtlas(texture.bytes, texture.widthMeters, maxTileEdge);
      } catch (error) {
        // A corrupt texture renders as no finish, as a missing one does.
        if (error instanceof ImageDecodeError) return null;
        throw error;
      }
    });
  }

  async function loadRegions({ regions }: DesignContent): Promise<LoadedRegion[]> {
    const textureIds = new Set(
      regions.flatMap(({ finish }) => (finish.type === 'texture' ? finish.textureId : [])),
    );
    const loadedRegions: LoadedRegion[] = [];
    for (const region of regions) {
      const { finish } = region;
      if (!region.visible || finish.type === 'none') continue;
      const mask = await loadMask(region.mask);
      if (!mask) continue;
      if (finish.type === 'color') {
        loadedRegions.push({ region, mask, finish });
      } else {
        const atlas = await loadAtlas(finish.textureId, getMaxTileEdge(textureIds.size));
        if (atlas) loadedRegions.push({ region, mask, finish: { ...finish, atlas } });
      }
    }
    return loadedRegions;
  }

  return {
    photo,
    loadScene: (content, { lightPreview = 'photographed' } = {}) =>
      runExclusive(async () => {
        const regions = await loadRegions(content);
        const scene = sceneBuilder.buildScene(regions, content.lighting, lightPreview);
        sceneMasks = regions.map(({ mask }) => mask);
        atlases.evictUnused();
        return scene;
      }),
    registerMask: (maskPath, mask) => (isDisposed ? mask.image.dispose() : maskCache.pinFile(maskPath, mask)),
    releaseMask: (maskPath) => maskCache.unpinFile(maskPath),
    getMask: (regionMask) =>
      runExclusive(async () => {
        const mask = await loadMask(regionMask);
        if (mask) returnedMasks = [...new Set([mask, ...returnedMasks])].slice(0, RETAINED_MASK_COUNT);
        return mask;
      }),
    getCoverage: (regionMask, point) =>
      runExclusive(async () => {
        const mask = await loadMask(regionMask);
        return mask ? sampleCoverage(mask, point) : 0;
      }),
    dispose: () => {
      if (isDisposed) return;
      isDisposed = true;
      void mutex.runExclusive(() => {
        for (const resource of [maskCache, atlases, sceneBuilder, photo]) resource.dispose();
      });
    },
  };
}
