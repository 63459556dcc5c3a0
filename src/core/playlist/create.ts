import type { Playlist, PlaylistEntry } from '../../types/playlist';
import type { Song } from '../../types/track';
import { newId } from '../../utils/ids';

export const newPlaylist = (fields: Partial<Playlist> = {}): Playlist => ({
  id: newId(),
  name: '',
  parentId: null,
  formatMinutes: null,
  follows: [],
  entries: [],
  betweenMode: 'continue',
  breakSec: 15,
  beeps: true,
  singlePlay: false,
  singlePlayContinue: false,
  favourite: false,
  archived: false,
  updatedAt: new Date(0).toISOString(),
  ...fields,
});

export const newEntry = (
  { title, artist, durationMs }: Song,
  fields: Partial<PlaylistEntry> = {},
): PlaylistEntry => ({
  id: newId(),
  trackId: null,
  parentEntryId: null,
  title,
  artist,
  durationMs,
  equipment: '',
  note: '',
  transition: null,
  breakOverrideSec: null,
  ...fields,
});

/** An entry for a format, which follows `parentEntry`. */
export const referenceTo = (parentEntry: PlaylistEntry, id = newId()): PlaylistEntry =>
  newEntry(parentEntry, { id, trackId: parentEntry.trackId, parentEntryId: parentEntry.id });
