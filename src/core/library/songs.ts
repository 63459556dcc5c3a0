import type { Tables } from '../../types/records';
import type { Song, SongBpm, Track } from '../../types/track';
import { newestOf, recordsByTrack, type Library } from './match';

export type Songs = Library & Pick<Tables, 'songBpms'>;

/** The title and artist to show: as the user corrected them, or else from the tags. */
export function namesOf(track: Track, library: Library): Pick<Song, 'title' | 'artist'> {
  const { title, artist } =
    newestOf(recordsByTrack(library.songNames, library).get(track.id))?.names ?? track;
  return { title, artist };
}

/** The BPM that the user gave, or else the one that was found. Null while there is neither. */
export function bpmOf(track: Track, songs: Songs): SongBpm | null {
  const given = newestOf(recordsByTrack(songs.songBpms, songs).get(track.id))?.bpm;
  if (given) return { value: given, isSure: true, isGiven: true };
  return track.bpm === null ? null : { value: track.bpm, isSure: !!track.beatIsSure, isGiven: false };
}
