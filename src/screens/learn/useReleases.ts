import { useMemo } from 'react';
import { useTable } from '../../hooks/useServices';
import type { Release } from '../../types/release';

/** Most recently opened or imported first. */
export function useReleases(): Release[] {
  const releases = useTable('releases');
  const progress = useTable('progress');
  return useMemo(() => {
    const usedAt = ({ id, importedAt }: Release) =>
      Math.max(Date.parse(importedAt), Date.parse(progress.get(id)?.lastOpened ?? importedAt));
    return [...releases.values()].sort((a, b) => usedAt(b) - usedAt(a));
  }, [releases, progress]);
}
