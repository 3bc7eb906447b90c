import type { FileStore } from '../platform/types';
import { FLUSH_DELAY } from './library-files';

const RETAINED_GENERATION_COUNT = 3;

interface Generation {
  readonly path: string;
  /** Unix milliseconds, or 0 for a file from an earlier launch. */
  readonly writtenAt: number;
}

/** Successive versions of one file, as `<directory>/<number>.json`. No version is ever overwritten. */
export interface GenerationLog {
  /** Resolves to the first non-null result of `decode`, newest first. Skipped files are never pruned. */
  findNewest<Result>(decode: (bytes: Uint8Array | null) => Promise<Result | null>): Promise<Result | null>;
  append(bytes: Uint8Array): Promise<void>;
}

/**
 * A power failure can truncate every recent write. So besides the newest generations, this retains
 * the newest flushed one and its successor, which becomes the flushed one next.
 */
function selectRetained(newestFirst: readonly Generation[], time: number): Generation[] {
  const flushedIndex = newestFirst.findIndex(({ writtenAt }) => writtenAt < time - FLUSH_DELAY);
  const successorIndex = (flushedIndex === -1 ? newestFirst.length : flushedIndex) - 1;
  return newestFirst.filter(
    (_, index) => index < RETAINED_GENERATION_COUNT || index === flushedIndex || index === successorIndex,
  );
}

export async function openGenerationLog(
  files: FileStore,
  directory: string,
  getTime: () => number,
): Promise<GenerationLog> {
  const getPath = (generationNumber: number): string => `${directory}/${generationNumber}.json`;
  const generationNumbers = (await files.listDirectory(directory))
    .filter((name) => /^[1-9]\d*\.json$/.test(name))
    .map((name) => Number.parseInt(name, 10))
    .sort((first, second) => second - first);
  let newestNumber = generationNumbers[0] ?? 0;
  let generations: Generation[] = generationNumbers.map((number) => ({
    path: getPath(number),
    writtenAt: 0,
  }));

  return {
    async findNewest(decode) {
      for (; generations.length > 0; generations.shift()) {
        const result = await decode(await files.readFile(generations[0].path));
        if (result !== null) return result;
      }
      return null;
    },
    async append(bytes) {
      const path = getPath(newestNumber + 1);
      await files.writeFile(path, bytes);
      newestNumber += 1;
      const writtenAt = getTime();
      const candidates = [{ path, writtenAt }, ...generations];
      generations = selectRetained(candidates, writtenAt);
      // The new generation is written, so a failed deletion must not reject. A later launch repeats it.
      const prunedGenerations = candidates.filter((generation) => !generations.includes(generation));
      await Promise.allSettled(prunedGenerations.map((generation) => files.deleteEntry(generation.path)));
    },
  };
}
