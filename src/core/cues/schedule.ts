import type { Cue, CueMoment } from '../../types/cues';
import type { WorkedLine } from '../../types/release';
import { runsOf } from '../../utils/collections';
import { searchKey } from '../../utils/text';
import { roomMsAt } from '../class/songTime';
import { joinedLines } from '../release/notes/rows';
import type { BeatCounter } from './beats';
import { intervalBoundaries, type IntervalBoundary, type IntervalTrack } from './intervals';
import { isGuessed } from './lines';

/** About as long as eight beats. */
const COUNTED_SECONDS = [5, 4, 3, 2, 1];
/** A first beat this soon is the track's start, so its cue shows before Play. */
const OPENING_MS = 500;
/** The player starts up to this long after Play, and the position then slips back to where it really is. */
const SLIP_MS = 300;

const BLANK = { reps: '', counts: '', note: '', repeat: '' };

const bySeconds = (atMs: number) => ({
  atMs,
  countInMs: COUNTED_SECONDS.map((seconds) => atMs - seconds * 1000),
  countsBeats: false,
});

function cueOf(line: WorkedLine, track: IntervalTrack, countBeats: BeatCounter): Cue {
  const { text, reps, counts, userNote, startMs } = line;
  const inRoom = (songMs: number) => roomMsAt(track, songMs);
  const beats = countBeats(startMs);
  const timing = beats
    ? { atMs: inRoom(beats.beatMs), countInMs: beats.countInMs.map(inRoom), countsBeats: true }
    : bySeconds(inRoom(startMs));
  return { text, reps, counts, note: userNote, repeat: '', ...timing };
}

/** Of two cues on one beat, the first would never be seen. */
function joinSimultaneous(cues: readonly Cue[]): Cue[] {
  const byTime = new Map<number, Cue>();
  for (const cue of cues) {
    const first = byTime.get(cue.atMs);
    const both = (field: 'text' | 'reps') => [first?.[field], cue[field]].filter(Boolean).join(' + ');
    const note = joinedLines(first?.note, cue.note);
    byTime.set(cue.atMs, { ...cue, text: both('text'), reps: both('reps'), note });
  }
  return [...byTime.values()].sort((a, b) => a.atMs - b.atMs);
}

const intervalText = ({ begins, round }: IntervalBoundary, rounds: number) =>
  ({ work: `Work ${round} of ${rounds}`, rest: 'Rest', end: 'Rounds done' })[begins];

/** Intervals hide the song's cues while they run. The cue that the song has reached by then follows them. */
function withIntervals(cues: Cue[], track: IntervalTrack): Cue[] {
  const boundaries = intervalBoundaries(track);
  const last = boundaries.at(-1);
  if (!last || !track.intervals) return cues;
  const { rounds } = track.intervals;
  const [fromMs, toMs] = [boundaries[0].atMs, last.begins === 'end' ? last.atMs : Infinity];
  const reached = cues.findLast(({ atMs }) => atMs >= fromMs && atMs <= toMs);
  return [
    ...cues.filter(({ atMs }) => atMs < fromMs),
    ...boundaries.map((boundary) => ({
      ...BLANK,
      text: intervalText(boundary, rounds),
      ...(boundary.begins === 'end' && reached),
      ...bySeconds(boundary.atMs),
    })),
    ...cues.filter(({ atMs }) => atMs > toMs),
  ];
}

function withRepeats(cues: readonly Cue[]): Cue[] {
  const runs = runsOf(cues, ({ text }, [first]) => searchKey(text) === searchKey(first.text));
  return runs.flatMap((run) =>
    run.length === 1 ? run : run.map((cue, index) => ({ ...cue, repeat: `${index + 1} of ${run.length}` })),
  );
}

/** The cues of the part that plays, in order. A trimmed song opens with the cue that it has reached. */
export function scheduleCues(
  track: IntervalTrack,
  lines: readonly WorkedLine[],
  countBeats: BeatCounter,
): Cue[] {
  const ofSong = lines.filter((line) => !isGuessed(line)).map((line) => cueOf(line, track, countBeats));
  const cues = withIntervals(joinSimultaneous(ofSong), track).filter(({ atMs }) => atMs <= track.durationMs);
  const opening = cues.findLastIndex(({ atMs }) => atMs < OPENING_MS);
  return withRepeats(opening < 0 ? cues : [{ ...cues[opening], atMs: 0 }, ...cues.slice(opening + 1)]);
}

export function momentAt(cues: readonly Cue[], positionMs: number): CueMoment {
  const index = cues.findLastIndex(({ atMs }) => atMs <= positionMs);
  if (index === cues.length - 1) return { index, left: 0, isCounting: false, untilMs: Infinity };
  const { atMs, countInMs } = cues[index + 1];
  const toCome = countInMs.filter((ms) => ms > positionMs);
  if (toCome.length < countInMs.length) {
    return { index, left: toCome.length + 1, isCounting: true, untilMs: toCome[0] ?? atMs };
  }
  const left = Math.ceil((atMs - positionMs) / 1000);
  return { index, left, isCounting: false, untilMs: Math.min(toCome[0], atMs - (left - 1) * 1000) };
}

/** Like `momentAt`, but gives the same object while it holds, and does not take back a count for a slip. */
export function createCueFollower(cues: readonly Cue[]): (positionMs: number) => CueMoment {
  let shown = { sinceMs: 0, moment: momentAt(cues, 0) };
  return (positionMs) => {
    if (positionMs >= shown.moment.untilMs || positionMs < shown.sinceMs - SLIP_MS) {
      shown = { sinceMs: positionMs, moment: momentAt(cues, positionMs) };
    }
    return shown.moment;
  };
}
