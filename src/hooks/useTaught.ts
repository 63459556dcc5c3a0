import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { lastClasses, lastTaughtAt, taughtText } from '../core/playlist/taught';
import { findReleaseTrack, slotText } from '../core/release/lookup';
import { dayOf } from '../utils/time';
import { useTables } from './useServices';

function onAppState(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

const useToday = () => useSyncExternalStore(onAppState, () => dayOf(Date.now()));

/** Such as "taught 6 days ago", or empty. */
export function usePlaylistTaught(playlistId: string): string {
  const last = lastClasses(useTables('taughtClasses', 'forwards')).byPlaylist.get(playlistId);
  return taughtText(last ? Date.parse(last.startedAt) : 0, useToday());
}

export const useTaught = () =>
  useTables('taughtClasses', 'taughtSongs', 'forwards', 'tracks', 'songChoices', 'songNames', 'releases');

/** Gives a track's line for a row, such as "Squats · 103 · taught 6 days ago". Either half can be absent. */
export function useSlotLine() {
  const tables = useTaught();
  const today = useToday();
  return (trackId: string, source = findReleaseTrack(tables.releases, trackId)) =>
    [slotText(source), taughtText(lastTaughtAt(trackId, tables), today)].filter(Boolean).join(' · ');
}
