import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { musicOf, resolveEntries, type Music } from '../core/playlist/resolve';
import type { Playlist, ResolvedEntry } from '../types/playlist';
import { useServices } from './useServices';

export const useMusic = (): Music => useStore(useServices().db.tables, useShallow(musicOf));

export function useEntries({ parentId, entries }: Playlist): ResolvedEntry[] {
  const music = useMusic();
  return useMemo(() => resolveEntries({ parentId, entries }, music), [parentId, entries, music]);
}
