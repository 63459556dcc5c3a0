import { useMemo } from 'react';
import { resolveEntries } from '../core/playlist/resolve';
import type { Playlist, ResolvedEntry } from '../types/playlist';
import { useTable } from './useServices';

export function useEntries({ parentId, entries }: Playlist): ResolvedEntry[] {
  const playlists = useTable('playlists');
  const tracks = useTable('tracks');
  return useMemo(
    () => resolveEntries({ parentId, entries }, { playlists, tracks }),
    [parentId, entries, playlists, tracks],
  );
}
