import type { Playlist, PlaylistEntry } from '../../types/playlist';
import type { Tables } from '../../types/records';
import type { Track } from '../../types/track';
import { sourceOf } from '../release/lookup';
import { receivedShape } from '../share/convert';
import { newEntry, referenceTo } from './create';
import { resolveEntries, type Music } from './resolve';

/** The equipment that a track's release prints for it, if any. */
type WeightOf = (trackId: string) => string;

export const weightsIn =
  (playlist: Playlist, releases: Tables['releases']): WeightOf =>
  (trackId) =>
    sourceOf({ trackId }, playlist, releases)?.track.weight ?? '';

export const entryFor = (track: Track, weightOf: WeightOf): PlaylistEntry =>
  newEntry(track, { trackId: track.id, equipment: weightOf(track.id) });

/** In a format, a track that the parent has is added by reference, where the parent's order puts it. */
export function withTracks(
  entries: readonly PlaylistEntry[],
  tracks: readonly Track[],
  weightOf: WeightOf,
  parentEntries: readonly PlaylistEntry[] = [],
): PlaylistEntry[] {
  const places = new Map<string | null, number>(parentEntries.map(({ id }, index) => [id, index]));
  const result = [...entries];
  for (const track of tracks) {
    const place = parentEntries.findIndex(
      ({ id, trackId }) => trackId === track.id && !result.some((entry) => entry.parentEntryId === id),
    );
    if (place < 0) {
      result.push(entryFor(track, weightOf));
      continue;
    }
    const earlier = result.findLastIndex(({ parentEntryId }) => (places.get(parentEntryId) ?? place) < place);
    const first = result.findIndex(({ parentEntryId }) => places.has(parentEntryId));
    result.splice(
      first < 0 ? result.length : Math.max(first, earlier + 1),
      0,
      referenceTo(parentEntries[place]),
    );
  }
  return result;
}

export function addTracks(
  playlist: Playlist,
  tracks: readonly Track[],
  tables: Music & Pick<Tables, 'releases'>,
): Playlist {
  const parent = tables.playlists.get(playlist.parentId ?? '');
  const weightOf = weightsIn(playlist, tables.releases);
  return {
    ...playlist,
    entries: withTracks(playlist.entries, tracks, weightOf, parent && resolveEntries(parent, tables)),
  };
}

/** Keeps the entry's id, so that formats follow, and whatever the user typed. `weight` came with its old track. */
export function replaceTrack(entry: PlaylistEntry, incoming: PlaylistEntry, weight: string): PlaylistEntry {
  const { id, note, transition, breakOverrideSec, intervals } = entry;
  const typed = entry.equipment === weight ? '' : entry.equipment;
  return {
    ...incoming,
    ...(intervals && { intervals: { ...intervals, startMs: 0 } }),
    ...receivedShape(entry, incoming),
    id,
    equipment: typed || incoming.equipment,
    note,
    transition,
    breakOverrideSec,
  };
}

export function moved<T>(items: readonly T[], from: number, to: number): T[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}
