import type { Playlist, PlaylistEntry, ResolvedEntry } from '../../types/playlist';
import { playedPart } from '../class/songTime';
import { isNameless, SAME_LENGTH_MS } from '../library/match';
import { newEntry, newPlaylist } from '../playlist/create';
import { trimOf } from '../playlist/trim';
import { BUNDLE_VERSION, readBundle, type ShareBundle } from './bundle';

/** A corrected song goes under its tags, which the receiver's file has too, unless they name no song. */
function namesToSend(entry: ResolvedEntry) {
  const { title, artist } = entry.track && !isNameless(entry.track) ? entry.track : entry;
  return { title, artist };
}

/** The trim as it plays in a file of this length. */
function fittedTrim({ trim, durationMs }: Pick<PlaylistEntry, 'trim' | 'durationMs'>) {
  const { fromMs, toMs } = playedPart({ trim, durationMs, bpm: null, bpmIsSure: false }, {});
  return trimOf(Math.round(fromMs), toMs < durationMs ? Math.round(toMs) : null);
}

/** The receiver lacks a BPM that was typed here, so the class tempo would give them another speed. */
function tempoToSend(entry: ResolvedEntry, playlist: Playlist) {
  const { rate } = playedPart(entry, playlist);
  const asFound = { ...entry, bpm: entry.track?.bpm ?? null, bpmIsSure: !!entry.track?.beatIsSure };
  return rate === playedPart(asFound, playlist).rate
    ? entry.tempoPercent
    : Math.round((rate - 1) * 10_000) / 100;
}

export const isSent = ({ missing }: ResolvedEntry): boolean => missing !== 'left-parent';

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
        trim: fittedTrim(entry) ?? undefined,
        tempoPercent: tempoToSend(entry, playlist) ?? undefined,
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

/** A received song that matched nothing, replaced by one of its length, is taken to be that song under other tags. */
export function receivedShape(entry: PlaylistEntry, { durationMs }: PlaylistEntry): Partial<PlaylistEntry> {
  const { trackId, trim, tempoPercent, intervals } = entry;
  if (trackId !== null || Math.abs(entry.durationMs - durationMs) > SAME_LENGTH_MS) return {};
  return { trim: fittedTrim({ trim, durationMs }), tempoPercent, intervals };
}
