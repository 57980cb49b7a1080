import { useEffect, useState } from 'react';

/** Becomes true `durationMs` after the component mounts, or after `startedAt` if that is earlier. */
export function useHasElapsed(durationMs, startedAt) {
  const [remainingMs] = useState(() =>
    startedAt ? durationMs - Math.max(0, Date.now() - new Date(startedAt)) : durationMs,
  );
  const [hasElapsed, setHasElapsed] = useState(remainingMs <= 0);

  useEffect(() => {
    const timeoutId = setTimeout(() => setHasElapsed(true), Math.max(0, remainingMs));
    return () => clearTimeout(timeoutId);
  }, [remainingMs]);

  return hasElapsed;
}
