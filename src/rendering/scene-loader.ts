import type { SkImage } from '@shopify/react-native-skia';
import { Mutex } from 'async-mutex';

import { convertHexToRgb } from '../core/color/hex';
import type { DesignContent, DesignMetadata, RegionMask } from '../core/design/types';
import type { ImagePoint } from '../core/geometry/types';
import type { LightPreview } from '../core/paint/light-preview';
import { decodeImage } from './image-codec';
import { MaskCache } from './mask-cache';
import { decodeMask, sampleCoverage, type RasterMask } from './raster-mask';
import type { Scene, SceneLayer } from './scene';

/** A React tree can still show a mask after newer ones have been requested. */
const RETAINED_MASK_COUNT = 4;

export interface SceneSource {
  readDesignFile(designId: string, path: string): Promise<Uint8Array>;
  readTexture(
    textureId: string,
  ): Promise<{ readonly bytes: Uint8Array; readonly widthMeters: number } | null>;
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
  /** Null for a mask outside the photo. A result is valid until four other masks have been returned. */
  getMask(regionMask: RegionMask): Promise<RasterMask | null>;
  /** Coverage from 0 to 1. */
  getCoverage(regionMask: RegionMask, point: ImagePoint): Promise<number>;
  /** Pending and later calls reject with `SceneLoaderDisposedError`. */
  dispose(): void;
}

export async function createSceneLoader(source: SceneSource, design: DesignMetadata): Promise<SceneLoader> {
  async function decodeDesignFile<Result>(
    path: string,
    decode: (bytes: Uint8Array) => Result,
  ): Promise<Result> {
    try {
      return decode(await source.readDesignFile(design.id, path));
    } catch (cause) {
      throw new DesignFileError(`Cannot load file ${path} of design ${design.id}`, { cause });
    }
  }

  const photo = await decodeDesignFile(design.baseImagePath, decodeImage);
  const maskCache = new MaskCache(design, ({ maskPath, bounds }) =>
    decodeDesignFile(maskPath, (bytes) => decodeMask(bytes, bounds)),
  );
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
      maskCache.collect(new Set([...sceneMasks, ...returnedMasks]));
      const result = await operation();
      assertNotDisposed();
      return result;
    });
  }

  return {
    photo,
    loadScene: (content) =>
      runExclusive(async () => {
        const layers: SceneLayer[] = [];
        for (const { visible, finish, mask: regionMask } of content.regions) {
          if (!visible || finish.type !== 'color') continue;
          const mask = await maskCache.loadMask(regionMask);
          const weight = 1 - (1 - finish.opacity / 100) ** 2;
          if (mask) layers.push({ mask, color: convertHexToRgb(finish.color.hex), weight });
        }
        sceneMasks = layers.map(({ mask }) => mask);
        return { width: design.width, height: design.height, photo, layers };
      }),
    registerMask: (maskPath, mask) => (isDisposed ? mask.image.dispose() : maskCache.pinFile(maskPath, mask)),
    releaseMask: (maskPath) => maskCache.unpinFile(maskPath),
    getMask: (regionMask) =>
      runExclusive(async () => {
        const mask = await maskCache.loadMask(regionMask);
        if (mask) returnedMasks = [...new Set([mask, ...returnedMasks])].slice(0, RETAINED_MASK_COUNT);
        return mask;
      }),
    getCoverage: (regionMask, point) =>
      runExclusive(async () => {
        const mask = await maskCache.loadMask(regionMask);
        return mask ? sampleCoverage(mask, point) : 0;
      }),
    dispose: () => {
      if (isDisposed) return;
      isDisposed = true;
      void mutex.runExclusive(() => {
        maskCache.dispose();
        photo.dispose();
      });
    },
  };
}
