import type { OwnCue, SongCue } from '../../types/cues';
import type { Tables } from '../../types/records';
import type { WorkedLine } from '../../types/release';
import { newestOf, recordsByTrack, type Library } from '../library/match';
import { joinedLines } from '../release/notes/rows';
import { timedLine } from '../release/notes/lines/readLine';
import { WORDLESS_CUE } from './typed';

type CueTables = Library & Pick<Tables, 'songCues'>;

/** Notes print whole seconds, so an own cue this near a release's line is meant for that line. */
const SAME_LINE_MS = 1000;

/** The record that holds at each time, deleted or not. Devices with different files of a song each make their own. */
export function cueRecordsOf(trackId: string, tables: CueTables): Map<number, SongCue> {
  const byTime = new Map<number, SongCue>();
  for (const record of recordsByTrack(tables.songCues, tables).get(trackId) ?? []) {
    byTime.set(record.startMs, newestOf([byTime.get(record.startMs) ?? record, record])!);
  }
  return byTime;
}

export const ownCuesOf = (trackId: string, tables: CueTables): OwnCue[] =>
  [...cueRecordsOf(trackId, tables).values()]
    .flatMap(({ startMs, endMs, words }) => (words === null ? [] : { startMs, endMs, words }))
    .sort((a, b) => a.startMs - b.startMs);

function lineOf({ startMs, endMs, words }: OwnCue): WorkedLine {
  const [rest, ...note] = words.split('\n');
  const line = timedLine({ ms: startMs, endMs, rest }, []);
  return {
    ...line,
    id: `own ${startMs}`,
    text: line.text || WORDLESS_CUE,
    detail: '',
    userNote: joinedLines(line.detail, ...note),
    startMs,
    foundMs: startMs,
    resyncMs: null,
    learned: false,
  };
}

/** Its time is only its share of the song, and the user has not set a better one. */
export const isGuessed = ({ untimed, startMs, foundMs }: WorkedLine): boolean =>
  !!untimed && startMs === foundMs;

/** A release's lines and the song's own cues as one list, in order of time. */
export function withOwnCues(releaseLines: readonly WorkedLine[], ownCues: readonly OwnCue[]): WorkedLine[] {
  const lines = [...releaseLines];
  for (const cue of ownCues) {
    const index = releaseLines.findIndex(
      (line) => !isGuessed(line) && Math.abs(line.startMs - cue.startMs) < SAME_LINE_MS,
    );
    if (index < 0) lines.push(lineOf(cue));
    else lines[index] = { ...lines[index], userNote: joinedLines(lines[index].userNote, cue.words) };
  }
  return lines.sort((a, b) => a.startMs - b.startMs);
}
