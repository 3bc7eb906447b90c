export const MAX_UNDO_STEPS = 50;

export interface History<Snapshot> {
  readonly past: readonly Snapshot[];
  readonly present: Snapshot;
  readonly future: readonly Snapshot[];
}

export function createHistory<Snapshot>(present: Snapshot): History<Snapshot> {
  return { past: [], present, future: [] };
}

/** Adds one undo step, unless `present` is the current snapshot. */
export function recordStep<Snapshot>(history: History<Snapshot>, present: Snapshot): History<Snapshot> {
  if (present === history.present) return history;
  return { past: [...history.past, history.present].slice(-MAX_UNDO_STEPS), present, future: [] };
}

export function undoStep<Snapshot>(history: History<Snapshot>): History<Snapshot> {
  const { past, present, future } = history;
  if (past.length === 0) return history;
  return { past: past.slice(0, -1), present: past[past.length - 1], future: [present, ...future] };
}

export function redoStep<Snapshot>(history: History<Snapshot>): History<Snapshot> {
  const { past, present, future } = history;
  if (future.length === 0) return history;
  return { past: [...past, present], present: future[0], future: future.slice(1) };
}
