import type { Playlist, PlaylistEntry, ResolvedEntry } from '../../types/playlist';
import type { Tables } from '../../types/records';

/** A format's entry takes everything from its parent's, except a transition of its own. */
export function followParent(entry: PlaylistEntry, parentEntry: PlaylistEntry): PlaylistEntry {
  const { transition, breakOverrideSec } = entry.transition ? entry : parentEntry;
  return { ...parentEntry, id: entry.id, parentEntryId: parentEntry.id, transition, breakOverrideSec };
}

function findTrack(entry: PlaylistEntry, tracks: Tables['tracks']): ResolvedEntry {
  const track = entry.trackId === null ? undefined : tracks.get(entry.trackId);
  if (!track) return { ...entry, track: null, missing: 'not-imported' };
  const named = { ...entry, title: track.title, artist: track.artist, durationMs: track.durationMs };
  return track.missing ? { ...named, track: null, missing: 'file-gone' } : { ...named, track, missing: null };
}

export function resolveEntries(
  playlist: Pick<Playlist, 'parentId' | 'entries'>,
  { playlists, tracks }: Pick<Tables, 'playlists' | 'tracks'>,
): ResolvedEntry[] {
  const parent = playlist.parentId === null ? undefined : playlists.get(playlist.parentId);
  const parentEntries = new Map(parent?.entries.map((entry) => [entry.id, entry]));
  return playlist.entries.map((entry) => {
    if (entry.parentEntryId === null) return findTrack(entry, tracks);
    const parentEntry = parentEntries.get(entry.parentEntryId);
    if (!parentEntry) return { ...entry, track: null, missing: 'left-parent' };
    return findTrack(followParent(entry, parentEntry), tracks);
  });
}
