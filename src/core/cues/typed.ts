import type { OwnCue } from '../../types/cues';
import { LIMITS } from '../../types/limits';
import { counted } from '../../utils/text';
import { lengthText, placeText } from '../../utils/time';
import { runSteps } from '../analysis/steps';
import { readTimedRows } from '../release/notes/text/readText';
import { mistypedRemark } from '../release/notes/times/timedRows';

/** What the Player calls a cue that has only a time. */
export const WORDLESS_CUE = 'Change';

interface ReadCues {
  /** In order, one for each time. */
  cues: OwnCue[];
  /** What must be put right before the cues can be saved. */
  problems: string[];
  /** What was made of lines that lack a time or words. */
  remarks: string[];
}

const quoted = (text: string) => `“${text.replace(/\t/g, ' ').slice(0, 30).trimEnd()}”`;
const toTenths = (ms: number) => Math.round(ms / 100) * 100;

const cueText = ({ startMs, endMs, words }: OwnCue) =>
  `${placeText(startMs)}${endMs ? `–${placeText(endMs)}` : ''} ${words}`;

export const cuesText = (cues: readonly OwnCue[]): string => cues.map(cueText).join('\n');

export const withCuesAdded = (text: string, cues: readonly OwnCue[]): string =>
  [text.trimEnd(), cuesText(cues)].filter(Boolean).join('\n');

const TOO_MANY = `A song can have ${LIMITS.cues} cues, in ${counted(LIMITS.cuesLength, 'character')}.`;
const TOO_LONG = `A cue can have ${counted(LIMITS.noteLength, 'character')}.`;

/** Reads one song's cues by the rules for typed notes. Two at one time become one. */
export function readCues(text: string, durationMs: number): ReadCues {
  if (text.length > LIMITS.cuesLength) return { cues: [], problems: [TOO_MANY], remarks: [] };
  const byTime = new Map<number, OwnCue>();
  const [problems, remarks]: string[][] = [[], []];
  let above: OwnCue | undefined;

  for (const row of runSteps(readTimedRows(text))) {
    const mistyped = mistypedRemark(row);
    if (mistyped) {
      problems.push(mistyped);
    } else if (row.timed && toTenths(row.timed.ms) >= durationMs) {
      problems.push(`${quoted(row.text)} is past the song’s end, at ${lengthText(durationMs)}.`);
    } else if (row.timed) {
      const { ms, endMs = 0, rest } = row.timed;
      const startMs = toTenths(ms);
      const words = new Set([byTime.get(startMs)?.words, rest.replace(/\t/g, ' / ').trim()]);
      above = { startMs, words: [...words].filter(Boolean).join(' + ') };
      if (endMs > ms) above.endMs = toTenths(Math.min(endMs, durationMs));
      byTime.set(startMs, above);
    } else if (!above || row.apart) {
      remarks.push(`${quoted(row.text)} has no time, so it is not a cue.`);
    } else {
      if (above.words) remarks.push(`${quoted(row.text)} has no time, so it is a note on the cue above.`);
      above.words = `${above.words}\n${row.text}`.trim();
    }
  }

  const cues = [...byTime.values()].sort((a, b) => a.startMs - b.startMs);
  if (cues.length === 0) return { cues, problems: [...problems, ...remarks], remarks: [] };
  if (cues.length > LIMITS.cues) problems.unshift(TOO_MANY);
  const texts = [...text.split('\n'), ...cues.map(({ words }) => words)];
  if (texts.some(({ length }) => length > LIMITS.noteLength)) problems.unshift(TOO_LONG);
  if (cues.some(({ words }) => !words)) remarks.push(`A time with no words shows as “${WORDLESS_CUE}”.`);
  return { cues, problems, remarks };
}

/** The cues that are new or reworded in `after`, and with null words those that it lacks. */
export function cueChanges(before: readonly OwnCue[], after: readonly OwnCue[]) {
  const unchanged = new Set(before.map(cueText));
  return [
    ...after.filter((cue) => !unchanged.has(cueText(cue))),
    ...atOtherTimes(before, after).map(({ startMs }) => ({ startMs, words: null })),
  ];
}

export function atOtherTimes(cues: readonly OwnCue[], others: readonly OwnCue[]): OwnCue[] {
  const taken = new Set(others.map(({ startMs }) => startMs));
  return cues.filter(({ startMs }) => !taken.has(startMs));
}
