import { useEffect, useState } from 'react';

/**
 * False until just after mounting, for content that should not delay the first paint.
 * Not useDeferredValue: every layout event would restart that render from the beginning.
 */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);
  useEffect(() => {
    // The stack starts a screen's slide on the second frame, and an earlier render would delay it.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => setHasPainted(true));
    });
    return () => cancelAnimationFrame(frameId);
  }, []);
  return hasPainted;
}
