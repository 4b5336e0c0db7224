import { useEffect, useState } from 'react';

import { useDependencies } from '../dependencies/dependencies-context';
import { useIsScreenActive } from '../dependencies/use-is-screen-active';

/** Keeps the screen on for `timeoutMs`. The returned function restarts that timeout. */
export function useWakeLock(timeoutMs: number): () => void {
  const { keepAwake } = useDependencies();
  const isScreenActive = useIsScreenActive();
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (!isScreenActive) return;
    const releaseWakeLock = keepAwake.acquireWakeLock();
    const timer = setTimeout(releaseWakeLock, timeoutMs);
    return () => {
      clearTimeout(timer);
      releaseWakeLock();
    };
  }, [isScreenActive, keepAwake, restartCount, timeoutMs]);

  return () => setRestartCount(restartCount + 1);
}
