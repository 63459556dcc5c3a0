import { useCallback, useState } from 'react';

/** `selected` is null until selecting starts. */
export function useSelection() {
  const [selected, select] = useState<ReadonlySet<string> | null>(null);
  const toggle = useCallback(
    (id: string) =>
      select((before) => {
        const after = new Set(before);
        return after.delete(id) ? after : after.add(id);
      }),
    [],
  );
  return { selected, select, toggle };
}
