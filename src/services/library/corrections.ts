import { newestOf, recordsByTrack, songOf } from '../../core/library/match';
import { namesOf } from '../../core/library/songs';
import type { Batch } from '../../database/batch';
import type { Tables } from '../../types/records';
import type { NamedSong, Names, Track } from '../../types/track';
import { isSameValue } from '../../utils/json';
import type { CommonNeeds } from '../needs';

/** The record that speaks for this track now, which another device may have made, or else a new one. */
const recordFor = (
  track: Track,
  table: ReadonlyMap<string, NamedSong & { id: string; updatedAt: string }>,
  tables: Tables,
) => newestOf(recordsByTrack(table, tables).get(track.id)) ?? { id: track.id, ...songOf(track) };

/** Playlists and cues name a song by its first file. This lets them find its new one, wherever that is imported. */
export function recordRelink(batch: Batch, tables: Tables, track: Track, relinkedTo: NamedSong | undefined) {
  const own = tables.songNames.get(track.id);
  if (relinkedTo?.trackId === own?.relinkedTo?.trackId) return;
  const names = newestOf(recordsByTrack(tables.songNames, tables).get(track.id))?.names ?? null;
  batch.author('songNames', { ...(own ?? { id: track.id, ...songOf(track) }), names, relinkedTo });
}

/** What the user says about a song. The track keeps its tags and findings, so null goes back to them. */
export const createCorrections = ({ db }: Pick<CommonNeeds, 'db'>) => ({
  correctBpm: (track: Track, bpm: number | null) =>
    db.write((batch, tables) =>
      batch.author('songBpms', { ...recordFor(track, tables.songBpms, tables), bpm }),
    ),

  correctNames: (track: Track, { title, artist }: Names) =>
    db.write((batch, tables) => {
      if (isSameValue({ title, artist }, namesOf(track, tables))) return;
      const names = title === track.title && artist === track.artist ? null : { title, artist };
      batch.author('songNames', { ...recordFor(track, tables.songNames, tables), names });
    }),
});
