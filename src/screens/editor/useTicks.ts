import { useCallback, useState } from 'react';

export function useTicks() {
  const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
  /** Ticks all of `ids`, or clears them if all are ticked already. */
  const toggle = useCallback((ids: readonly string[]) => {
    setTicked((before) => {
      if (!ids.every((id) => before.has(id))) return new Set([...before, ...ids]);
      const after = new Set(before);
      for (const id of ids) after.delete(id);
      return after;
    });
  }, []);
  return [ticked, toggle] as const;
}
