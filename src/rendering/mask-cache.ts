import type { SkImage } from '@shopify/react-native-skia';
import { LRUCache } from 'lru-cache';

import type { MaskEdit, MaskShape, RasterShape, RegionMask } from '../core/design/types';
import { createRectangleAtOrigin, intersectRectangles } from '../core/geometry/rectangle';
import type { Size } from '../core/geometry/types';
import { getImageSize } from './image-sampling';
import type { RasterMask } from './raster-mask';
import { rasterizeMask } from './rasterize-mask';
import { growToSizeClass } from './size-class';

/** Limits the masks that nothing retains: undo history and decoded mask files. */
const MAX_CACHED_BYTES = 20 * 2 ** 20;
/** A rasterized mask is drawn, which adds a texture for compositing and one for the canvas. */
const RASTERIZED_BYTES_PER_PIXEL = 3;

/** A node of the prefix tree over a base shape and its edits, which are immutable and compared by identity. */
interface EditNode {
  readonly children: WeakMap<MaskShape | MaskEdit, EditNode>;
  childCount: number;
}

/** A rasterized prefix of edits, or the path of a mask file. */
type CacheKey = EditNode | string;

function getChildNode(parent: EditNode, step: MaskShape | MaskEdit): EditNode {
  let child = parent.children.get(step);
  if (!child) {
    child = { children: new WeakMap(), childCount: 0 };
    parent.children.set(step, child);
    parent.childCount++;
  }
  return child;
}

/** Owns the rasterized masks of one design. A mask stays valid until `evictUnused` finds it unused. */
export class MaskCache {
  private readonly root: EditNode = { children: new WeakMap(), childCount: 0 };
  private readonly maskByKey = new Map<CacheKey, RasterMask>();
  private readonly pinnedPaths = new Set<CacheKey>();
  private readonly recentKeys = new LRUCache<CacheKey, true>({ maxSize: MAX_CACHED_BYTES });

  constructor(
    private readonly photoSize: Size,
    private readonly readMask: (shape: RasterShape) => Promise<RasterMask>,
  ) {}

  /** Takes ownership of `mask` and keeps it until `unpinFile(maskPath)`. */
  pinFile(maskPath: string, mask: RasterMask): void {
    this.pinnedPaths.add(maskPath);
    this.storeMask(maskPath, mask);
  }

  unpinFile(maskPath: string): void {
    this.pinnedPaths.delete(maskPath);
  }

  /** Rasterizes only the edits that follow the longest cached prefix. Calls must not overlap. */
  async loadMask({ base, edits }: RegionMask): Promise<RasterMask | null> {
    const nodes = [getChildNode(this.root, base)];
    for (const edit of edits) nodes.push(getChildNode(nodes[nodes.length - 1], edit));
    let appliedCount = nodes.length;
    while (appliedCount > 0 && !this.maskByKey.has(nodes[appliedCount - 1])) appliedCount--;
    let mask =
      appliedCount > 0
        ? this.findMask(nodes[appliedCount - 1])
        : await this.loadUnchangedBase({ base, edits });
    if (mask) appliedCount ||= 1;

    // A drag replaces the last edit repeatedly, so a prefix with several children is cached too.
    const isLastEditReplaced = edits.length > 0 && nodes[nodes.length - 2].childCount > 1;
    const steps: MaskEdit[] = [{ operation: 'add', shape: base }, ...edits];
    for (const stepCount of isLastEditReplaced ? [steps.length - 1, steps.length] : [steps.length]) {
      if (stepCount <= appliedCount) continue;
      const pendingSteps = steps.slice(appliedCount, stepCount);
      mask = rasterizeMask(mask, pendingSteps, this.photoSize, await this.loadFiles(pendingSteps));
      if (mask) this.storeMask(nodes[stepCount - 1], mask);
      appliedCount = stepCount;
    }
    return mask && edits.length === 0 ? this.padToSizeClass(mask, nodes[0]) : mask;
  }

  /** Disposes every mask that is not recently used, pinned or in `retainedMasks`. */
  evictUnused(retainedMasks: ReadonlySet<RasterMask>): void {
    for (const [key, mask] of this.maskByKey) {
      if (this.recentKeys.has(key) || this.pinnedPaths.has(key) || retainedMasks.has(mask)) continue;
      mask.image.dispose();
      this.maskByKey.delete(key);
    }
  }

  dispose(): void {
    this.recentKeys.clear();
    this.pinnedPaths.clear();
    this.evictUnused(new Set());
  }

  /** The file of a raster shape that has not moved, where it can stand in for its rasterization. */
  private async loadUnchangedBase({ base, edits }: RegionMask): Promise<RasterMask | null> {
    if (base.kind !== 'raster') return null;
    const file = await this.loadFile(base);
    // Edits are applied to whole pixels, so they need a file that is not scaled.
    const pixelBounds = {
      x: Math.round(file.bounds.x),
      y: Math.round(file.bounds.y),
      ...getImageSize(file.image),
    };
    const visibleBounds = intersectRectangles(
      edits.length > 0 ? pixelBounds : file.bounds,
      createRectangleAtOrigin(this.photoSize),
    );
    const isUnchanged = (['x', 'y', 'width', 'height'] as const).every(
      (key) => base.bounds[key] === file.bounds[key] && base.bounds[key] === visibleBounds?.[key],
    );
    return isUnchanged ? file : null;
  }

  /** Only a file can lack its padding. A reduced preview is returned as it is. */
  private padToSizeClass(mask: RasterMask, key: CacheKey): RasterMask {
    const { image, bounds } = mask;
    const { width, height } = growToSizeClass(bounds, createRectangleAtOrigin(this.photoSize));
    const isPadded = width === bounds.width && height === bounds.height;
    if (isPadded || image.width() !== bounds.width || image.height() !== bounds.height) return mask;
    return this.storeMask(key, rasterizeMask(mask, [], this.photoSize, new Map())!);
  }

  private async loadFile(shape: RasterShape): Promise<RasterMask> {
    return this.findMask(shape.maskPath) ?? this.storeMask(shape.maskPath, await this.readMask(shape));
  }

  private async loadFiles(edits: readonly MaskEdit[]): Promise<Map<string, SkImage>> {
    const imageByPath = new Map<string, SkImage>();
    for (const { shape } of edits) {
      if (shape.kind === 'raster') imageByPath.set(shape.maskPath, (await this.loadFile(shape)).image);
    }
    return imageByPath;
  }

  private findMask(key: CacheKey): RasterMask | null {
    const mask = this.maskByKey.get(key);
    return mask ? this.storeMask(key, mask) : null;
  }

  private storeMask(key: CacheKey, mask: RasterMask): RasterMask {
    this.maskByKey.set(key, mask);
    const bytesPerPixel = typeof key === 'string' ? 1 : RASTERIZED_BYTES_PER_PIXEL;
    this.recentKeys.set(key, true, { size: bytesPerPixel * mask.image.width() * mask.image.height() });
    return mask;
  }
}
