import type { Playlist, ResolvedEntry } from '../../types/playlist';
import { newEntry, newPlaylist } from '../playlist/create';
import { BUNDLE_VERSION, readBundle, type ShareBundle } from './bundle';

export function toBundle(playlist: Playlist, entries: readonly ResolvedEntry[], nowMs: number): ShareBundle {
  const { name, betweenMode, breakSec, beeps, singlePlay, singlePlayContinue } = playlist;
  const bundle: ShareBundle = {
    version: BUNDLE_VERSION,
    playlist: {
      name,
      entries: entries.map((entry) => ({
        title: entry.title,
        artist: entry.artist,
        durationMs: Math.round(entry.durationMs),
        equipment: entry.equipment || undefined,
        transition: entry.transition ?? undefined,
        breakOverrideSec: entry.breakOverrideSec ?? undefined,
      })),
      betweenMode,
      breakSec,
      beeps,
      singlePlay,
      singlePlayContinue,
      formatMinutes: playlist.formatMinutes ?? undefined,
    },
    createdAt: new Date(nowMs).toISOString(),
  };
  return readBundle(JSON.stringify(bundle));
}

/** `trackIds` holds the library's track for each entry, or null where it has none. */
export const toPlaylist = ({ playlist }: ShareBundle, trackIds: readonly (string | null)[]): Playlist =>
  newPlaylist({
    ...playlist,
    entries: playlist.entries.map((entry, index) => newEntry(entry, { ...entry, trackId: trackIds[index] })),
  });
