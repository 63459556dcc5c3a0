import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { findPlaylists, indexPlaylists, type PlaylistMatch } from '../core/playlist/search';
import { shelvesOf } from '../core/playlist/shelves';
import { useMusic } from './useEntries';
import { useTables } from './useServices';

const BURST_MS = 30;

export function usePlaylistSearch(typed: string, archived: boolean): PlaylistMatch[] {
  const music = useMusic();
  const shelving = useTables('playlists', 'playlistBases', 'releases');
  // A key press answers at once. Only a burst, such as a held backspace, is merged.
  const [query] = useDebounce(typed, BURST_MS, { leading: true });
  const index = useMemo(() => indexPlaylists(shelvesOf(shelving), music), [shelving, music]);
  return useMemo(() => findPlaylists(index, query, archived), [index, query, archived]);
}
