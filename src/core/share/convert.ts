import type { Playlist, ResolvedEntry } from '../../types/playlist';
import { playedPart } from '../class/songTime';
import { isNameless } from '../library/match';
import { newEntry, newPlaylist } from '../playlist/create';
import { trimOf } from '../playlist/trim';
import { BUNDLE_VERSION, readBundle, type ShareBundle } from './bundle';

/** A corrected song goes under its tags, which the receiver's file has too, unless they name no song. */
function namesToSend(entry: ResolvedEntry) {
  const { title, artist } = entry.track && !isNameless(entry.track) ? entry.track : entry;
  return { title, artist };
}

/** As it plays here, so that it fits the length that is sent with it. */
function trimToSend(entry: ResolvedEntry) {
  const { fromMs, toMs } = playedPart(entry, {});
  return trimOf(Math.round(fromMs), toMs < entry.durationMs ? Math.round(toMs) : null) ?? undefined;
}

export function toBundle(playlist: Playlist, entries: readonly ResolvedEntry[], nowMs: number): ShareBundle {
  const { name, betweenMode, breakSec, beeps, singlePlay, singlePlayContinue } = playlist;
  const bundle: ShareBundle = {
    version: BUNDLE_VERSION,
    playlist: {
      name,
      entries: entries.map((entry) => ({
        ...namesToSend(entry),
        durationMs: Math.round(entry.durationMs),
        equipment: entry.equipment || undefined,
        transition: entry.transition ?? undefined,
        breakOverrideSec: entry.breakOverrideSec ?? undefined,
        trim: trimToSend(entry),
        tempoPercent: entry.tempoPercent ?? undefined,
        intervals: entry.intervals ?? undefined,
      })),
      betweenMode,
      breakSec,
      beeps,
      singlePlay,
      singlePlayContinue,
      formatMinutes: playlist.formatMinutes ?? undefined,
      classBpm: playlist.classBpm ?? undefined,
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
