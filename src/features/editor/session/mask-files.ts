import { Mutex } from 'async-mutex';

import { encodeMask, type RasterMask } from '../../../rendering/raster-mask';
import type { SceneLoader } from '../../../rendering/scene-loader';

/** The canvas can lag this many previews behind a slider. */
const RETAINED_PREVIEW_COUNT = 4;

/** Holds new masks in memory until their files are written, so a tap neither waits for storage nor fails with it. */
export class MaskFiles {
  private readonly unwrittenMasks = new Map<string, RasterMask>();
  private readonly previewPaths: string[] = [];
  private readonly writeMutex = new Mutex();

  constructor(
    private readonly loader: SceneLoader,
    private readonly writeFile: (path: string, bytes: Uint8Array) => Promise<void>,
    private readonly createId: () => string,
  ) {}

  /** Takes ownership of `mask` and returns its path. A preview is never written. */
  addMask(mask: RasterMask, isPreview: boolean): string {
    const path = `mask-${this.createId()}.png`;
    this.loader.registerMask(path, mask);
    if (isPreview) this.previewPaths.unshift(path);
    else this.unwrittenMasks.set(path, mask);
    for (const expiredPath of this.previewPaths.splice(RETAINED_PREVIEW_COUNT))
      this.loader.releaseMask(expiredPath);
    return path;
  }

  /** After a rejection, the remaining masks stay in memory for the next call. */
  writePendingMasks(): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      for (const [path, mask] of this.unwrittenMasks) {
        await this.writeFile(path, encodeMask(mask));
        this.unwrittenMasks.delete(path);
        this.loader.releaseMask(path);
      }
    });
  }

  discardPendingMasks(): void {
    this.unwrittenMasks.clear();
  }
}
