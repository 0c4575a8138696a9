import { useSearchParams } from 'react-router';
import type { z } from 'zod';

type Filters<Shape extends Record<string, z.ZodType>> = {
  [Key in keyof Shape]?: z.output<Shape[Key]>;
};

/** A list's filters, kept in the URL's query. A value that fails its schema in `shape` is ignored. */
export function useFilters<Shape extends Record<string, z.ZodType>>(
  shape: Shape,
) {
  const [searchParams, setSearchParams] = useSearchParams();
  const entries = Object.entries(shape).flatMap(([key, schema]) => {
    const result = schema.safeParse(searchParams.get(key));
    return searchParams.has(key) && result.success ? [[key, result.data]] : [];
  });

  /** An empty or null value removes its filter. */
  function setFilters(
    changes: Partial<Record<keyof Shape, string | null>>,
  ): void {
    // From the location rather than `searchParams`, which is stale in a debounced callback.
    const nextParams = new URLSearchParams(window.location.search);
    for (const [key, value] of Object.entries(changes)) {
      if (value) {
        nextParams.set(key, value);
      } else {
        nextParams.delete(key);
      }
    }
    setSearchParams(nextParams, {
      replace: true,
      preventScrollReset: true,
      flushSync: true,
    });
  }

  return {
    filters: Object.fromEntries(entries) as Filters<Shape>,
    setFilters,
    /** Undefined while no filter is set. */
    clearFilters:
      entries.length > 0
        ? () => setSearchParams({}, { replace: true })
        : undefined,
  };
}
