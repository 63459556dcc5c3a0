import type { Playlist, PlaylistEntry, ResolvedEntry } from '../../types/playlist';
import type { Tables } from '../../types/records';
import type { Track } from '../../types/track';
import { findMatches } from '../share/match';

export type Music = Pick<Tables, 'playlists' | 'tracks' | 'releases'>;

/** A format's entry takes everything from its parent's, except a transition of its own. */
export function followParent(entry: PlaylistEntry, parentEntry: PlaylistEntry): PlaylistEntry {
  const { transition, breakOverrideSec } = entry.transition ? entry : parentEntry;
  return { ...parentEntry, id: entry.id, parentEntryId: parentEntry.id, transition, breakOverrideSec };
}

/** Another device may have had a release's music in other files. This device's copy of it then plays. */
function findReleaseCopies(entries: PlaylistEntry[], { tracks, releases }: Music): Map<PlaylistEntry, Track> {
  const absent = entries.filter(({ trackId }) => trackId !== null && !tracks.has(trackId));
  if (absent.length === 0) return new Map();
  const held = [...releases.values()].flatMap((release) => release.tracks);
  const foreign = absent.filter((entry) => !held.some(({ trackId }) => trackId === entry.trackId));
  const matches = findMatches(
    foreign,
    held.flatMap(({ trackId }) => tracks.get(trackId ?? '') ?? []),
  );
  // Without an artist, a title such as "Track 01" names no song.
  return new Map(
    foreign.flatMap((entry, at) =>
      entry.artist && matches[at].length === 1 ? [[entry, matches[at][0]]] : [],
    ),
  );
}

function withTrack(entry: PlaylistEntry, track: Track | undefined): ResolvedEntry {
  if (!track) return { ...entry, track: null, missing: 'not-imported' };
  const { id: trackId, title, artist, durationMs } = track;
  const named = { ...entry, trackId, title, artist, durationMs };
  return track.missing ? { ...named, track: null, missing: 'file-gone' } : { ...named, track, missing: null };
}

export function resolveEntries(
  playlist: Pick<Playlist, 'parentId' | 'entries'>,
  music: Music,
): ResolvedEntry[] {
  const parent = music.playlists.get(playlist.parentId ?? '');
  const parentEntries = new Map<string | null, PlaylistEntry>(
    parent?.entries.map((entry) => [entry.id, entry]),
  );
  const entries = playlist.entries.map((entry) => {
    const parentEntry = parentEntries.get(entry.parentEntryId);
    return parentEntry ? followParent(entry, parentEntry) : entry;
  });
  const copies = findReleaseCopies(entries, music);
  return entries.map((entry) =>
    entry.parentEntryId !== null && !parentEntries.has(entry.parentEntryId)
      ? { ...entry, track: null, missing: 'left-parent' }
      : withTrack(entry, music.tracks.get(entry.trackId ?? '') ?? copies.get(entry)),
  );
}
