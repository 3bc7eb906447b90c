import { useRef, useState } from 'react';

import { showErrorNotice } from './notices';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Resolves to whether the action ran without an error. It never rejects. */
  run: (...actionArguments: Arguments) => Promise<boolean>;
  isRunning: boolean;
}

/** Ignores calls while `action` is running, so a double tap does the work once, and reports a failure. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  failureMessage: string,
): AsyncAction<Arguments> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...actionArguments: Arguments): Promise<boolean> {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...actionArguments);
      return true;
    } catch (error) {
      showErrorNotice(error, failureMessage);
      return false;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: runAction, isRunning };
}
