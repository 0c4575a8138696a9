import { startTransition, useEffect, useState } from 'react';

/** False in the first frame, then true in a render that input can interrupt. */
export function useHasPainted(): boolean {
  const [hasPainted, setHasPainted] = useState(false);

  useEffect(() => {
    const frameId = requestAnimationFrame(() =>
      startTransition(() => setHasPainted(true)),
    );
    return () => cancelAnimationFrame(frameId);
  }, []);

  return hasPainted;
}
