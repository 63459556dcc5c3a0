import { LIMITS } from '../../types/limits';
import { COLLECTIONS, type Tables } from '../../types/records';
import type { Findings, Names, SongBpm, Track } from '../../types/track';
import { isSameValue } from '../../utils/json';
import { newestOf, recordsByTrack, type Library } from './match';

export type Songs = Library & Pick<Tables, 'songBpms'>;

export const NOT_ANALYSED = {
  beatIsSure: undefined,
  loudness: undefined,
  damaged: undefined,
  failedAnalyses: undefined,
} satisfies Omit<Findings, 'bpm'>;

export const DAMAGE_TEXT =
  'This track’s file is damaged, and may cut out in class. Relink it to a good copy in the Library.';

/** The title and artist to show: as the user corrected them, or else from the tags. */
export function namesOf(track: Track, library: Library): Names {
  const { title, artist } =
    newestOf(recordsByTrack(library.songNames, library).get(track.id))?.names ?? track;
  return { title, artist };
}

const tidyName = (text: string) =>
  text
    .replace(/[\s\u200b\u2060]+/g, ' ')
    .trim()
    .normalize();

export const tidyNames = ({ title, artist }: Names): Names => ({
  title: tidyName(title),
  artist: tidyName(artist),
});

const lengthProblem = (text: string) =>
  [...text].length > LIMITS.tagLength ? `Use at most ${LIMITS.tagLength} characters.` : null;

export const namesProblems = ({ title, artist }: Names) => ({
  title: title === '' ? 'Enter a title.' : lengthProblem(title),
  artist: lengthProblem(artist),
});

/** The BPM that the user gave, or else the one that was found. Null while there is neither. */
export function bpmOf(track: Track, songs: Songs): SongBpm | null {
  const given = newestOf(recordsByTrack(songs.songBpms, songs).get(track.id))?.bpm;
  if (given) return { value: given, isSure: true, isGiven: true };
  return track.bpm === null ? null : { value: track.bpm, isSure: !!track.beatIsSure, isGiven: false };
}

const withoutFindings = (track?: Track) => ({ ...track, ...NOT_ANALYSED, bpm: null });

/** Whether a write did no more than record what analysis found. */
export const differOnlyInFindings = (tables: Tables, before: Tables): boolean =>
  COLLECTIONS.every((name) => name === 'tracks' || tables[name] === before[name]) &&
  tables.tracks.size === before.tracks.size &&
  [...tables.tracks.values()].every((track) => {
    const was = before.tracks.get(track.id);
    return track === was || isSameValue(withoutFindings(track), withoutFindings(was));
  });
