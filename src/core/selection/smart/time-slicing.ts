/** A computation that yields wherever it can be suspended, at least every few milliseconds under Hermes. */
export type SlicedTask<Result> = Generator<void, Result, void>;

/** Milliseconds of work after which a task lets input events run. */
const SLICE_DURATION = 12;
/** Pixels, or operations of similar cost, between two yields. */
const CHUNK_COST = 4096;

/**
 * Calls `processRange` on consecutive ranges of `itemCount` items that cost `itemCost` pixels each.
 * Hot loops belong in ordinary functions: Hermes keeps the variables of a generator on the heap.
 */
export function* processInChunks(
  itemCount: number,
  itemCost: number,
  processRange: (start: number, end: number) => void,
): SlicedTask<void> {
  const chunkSize = Math.ceil(CHUNK_COST / itemCost);
  for (let start = 0; start < itemCount; start += chunkSize) {
    processRange(start, Math.min(itemCount, start + chunkSize));
    yield;
  }
}

export function runSlice<Result>(task: SlicedTask<Result>): IteratorResult<void, Result> {
  const deadline = Date.now() + SLICE_DURATION;
  let step = task.next();
  while (!step.done && Date.now() < deadline) step = task.next();
  return step;
}

/** Runs one slice of `task` per turn of the event loop. Resolves to null once `isCanceled` returns true. */
export async function runInSlices<Result>(
  task: SlicedTask<Result>,
  isCanceled: () => boolean,
): Promise<Result | null> {
  while (!isCanceled()) {
    const step = runSlice(task);
    if (step.done) return step.value;
    await new Promise((resolve) => setTimeout(resolve, 0));
  }
  return null;
}

export function runToCompletion<Result>(task: SlicedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
