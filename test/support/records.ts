import { newEntry, newPlaylist } from '../../src/core/playlist/create';

export const aTrack = (title, fields = {}) => ({
  id: `track-${title}`,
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
