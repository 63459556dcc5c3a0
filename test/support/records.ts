import { newEntry, newPlaylist } from '../../src/core/playlist/create';
import { COLLECTIONS, SYNCED_COLLECTIONS } from '../../src/types/records';
import { byId } from '../../src/utils/ids';

export const aTrack = (title, fields = {}) => ({
  id: `track-${title}`.slice(0, 100),
  title,
  artist: '',
  album: '',
  trackNumber: null,
  durationMs: 240_000,
  fileUri: `tracks/${title}.wav`,
  coverUri: null,
  fileName: `${title}.wav`,
  source: 'local',
  bpm: null,
  missing: false,
  ...fields,
});

export const aPlaylist = (name, tracks, fields = {}) =>
  newPlaylist({ name, entries: tracks.map((track) => newEntry(track, { trackId: track.id })), ...fields });

export const aRelease = (program, fields = {}) => ({
  id: `release-${program}`,
  program,
  number: '1',
  videoUri: null,
  mixUris: [],
  musicOnlyStream: null,
  prepared: true,
  tracks: [],
  formats: [],
  missingItems: [],
  importedAt: '2027-01-01T00:00:00.000Z',
  ...fields,
});

/** Every table, empty unless its records are given. */
export const tablesWith = (lists = {}) =>
  Object.fromEntries([...COLLECTIONS, 'playlists'].map((name) => [name, byId(lists[name] ?? [])]));

/** Stores a record of any collection, as the user's own if it syncs. */
export const storeRecord = (batch, collection, record) =>
  batch[SYNCED_COLLECTIONS.includes(collection) ? 'author' : 'keep'](collection, record);
