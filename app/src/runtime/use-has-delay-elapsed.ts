import { useEffect, useState } from 'react';

/** True from `delayMs` after the component mounts. With 0, it is true in the first render. */
export function useHasDelayElapsed(delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(delayMs === 0);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);
  return hasElapsed;
}
