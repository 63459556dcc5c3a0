import type { Playlist, PlaylistEntry } from '../../types/playlist';
import type { Track } from '../../types/track';
import { newEntry, referenceTo } from './create';

/** The equipment that a track's release prints for it, if any. */
export type WeightOf = (trackId: string | null) => string;

/** In a format, a track that the parent has is added by reference. */
export function withTracks(
  entries: readonly PlaylistEntry[],
  tracks: readonly Track[],
  weightOf: WeightOf,
  parent?: Playlist,
): PlaylistEntry[] {
  const unused = parent?.entries.filter(({ id }) => !entries.some((entry) => entry.parentEntryId === id));
  const added = tracks.map((track) => {
    const parentEntry = unused?.find((entry) => entry.trackId === track.id);
    return parentEntry
      ? referenceTo(parentEntry)
      : newEntry(track, { trackId: track.id, equipment: weightOf(track.id) });
  });
  return [...entries, ...added];
}

/** Keeps the entry's id, so that formats follow, and whatever the user typed. */
export function replaceTrack(entry: PlaylistEntry, track: Track, weightOf: WeightOf): PlaylistEntry {
  const { id, note, transition, breakOverrideSec } = entry;
  const typed = entry.equipment === weightOf(entry.trackId) ? '' : entry.equipment;
  const equipment = typed || weightOf(track.id);
  return newEntry(track, { id, trackId: track.id, equipment, note, transition, breakOverrideSec });
}

export function moved<T>(items: readonly T[], from: number, to: number): T[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}
