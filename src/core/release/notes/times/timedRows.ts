// Not every time in typed notes is a cue. The rows around it tell a cue from a song's length or a passing mention.
import type { Steps } from '../../../analysis/steps';
import { isPart } from '../lines/parts';
import { rowOf } from '../rows';
import { readHeading, readSong } from '../tracks/headings';
import { startsWithLabel } from '../tracks/paragraphs';
import type { FlowRow } from '../types';
import { isMoveOf } from './loneTimes';
import { readTypedLine, type TypedLine } from './typedLine';

/** Word writes its bullets as letters of a symbol font, and its second level as an "o". */
const BULLET = /^(?:(?:[-*+=–—>·§\p{So}\p{Co}•・◦‣⁃▪→↳⇒\ufe0f]|\[[ xX]?\]) ?){1,4}(?![½¼¾])|^[oØü]$/u;

const SHORTEST_SONG_MS = 90_000;

const NEARLY_TIMED = /^[[(]?\d{1,3}[:;]\d/;
const A_LENGTH = /^(?:total|length|duration|dauer|länge|durée|duración)\b/i;
/** "Start - March" and "0 - 1:10 March". */
const SONG_START = /^(?:start|beginning)(?= [-–—]|:)/i;
const BARE_ZERO = /^0(?= ?[-–—] ?\d?\d?:\d\d)/;
const SECONDS_ALONE = /^([0-5]?\d)s\b/;
const MINUTES_AND_SECONDS = /^\d+m\d\ds\b/;

interface Line {
  row: FlowRow;
  typed: TypedLine | null;
}

function withoutBullet(row: FlowRow): FlowRow {
  const [first, ...others] = row.cells;
  const text = first.text.replace(BULLET, '');
  const cells = text ? [{ ...first, text }, ...others] : others;
  return text === first.text || cells.length === 0 ? row : { ...row, ...rowOf(cells), bulleted: true };
}

const mayHoldCues = (row: FlowRow) => !startsWithLabel(row) && !readSong(row) && !A_LENGTH.test(row.text);

/** "30s" is how long a move lasts, unless the notes give their other times as "1m30s". */
function withClock(text: string, countsInSeconds: boolean): string {
  const timed = text.replace(BARE_ZERO, '0:00');
  return countsInSeconds
    ? timed.replace(SECONDS_ALONE, (_, seconds) => `0:${seconds.padStart(2, '0')}`)
    : timed;
}

const startOf = (line?: Line) => line?.typed?.cues[0].ms ?? NaN;

/** Detail such as "Listen for the drop at 1:45" stands right under a cue, and its time is out of turn. */
function onlyMentionsTime(line: Line, before?: Line, after?: Line): boolean {
  const [lastMs, ms, nextMs] = [before, line, after].map(startOf);
  const isOutOfTurn = ms < lastMs || (lastMs < nextMs && nextMs <= ms);
  return before?.typed?.form === 'timeFirst' && !line.row.apart && isOutOfTurn;
}

/** Tells the heading "Tailwind (3:30)" from the cue "Sprint (0:30)" by the lines with a time before and after it. */
function givesSongLength(
  { row }: Line,
  { cues, opening }: TypedLine,
  [before, after]: Line[],
  below?: FlowRow,
) {
  const [{ ms, endMs, rest }] = cues;
  const nextMs = startOf(after);
  // A song's span in the class takes in the times under it.
  if (endMs) return nextMs >= ms && nextMs < endMs && (row.apart || readHeading(row).marked);
  // A table's row has words on both sides of its time.
  if (opening) return nextMs <= ms && !after.typed?.opening;
  if (ms === 0 || (rest.includes('\t') && isPart(rest.split('\t')[0]) && !row.apart)) return false;
  const forms = [before, after].flatMap((line) => line?.typed?.form ?? []);
  if (forms.includes('timeFirst') || forms[0] === 'song') return true;
  const isRightAboveCue = below?.apart === false && below === after?.row;
  const isPlacedLikeHeading = isRightAboveCue || (row.apart && !row.bulleted);
  return isPlacedLikeHeading && !(nextMs > ms);
}

function isCue(line: Line, around: Line[], below?: FlowRow): boolean {
  if (line.typed?.form === 'unsure') return !givesSongLength(line, line.typed, around, below);
  const isLoneMention = line.typed?.form === 'wordsFirst' && line.typed.cues.length === 1;
  return !(isLoneMention && onlyMentionsTime(line, ...around));
}

/** The lines that list the songs before any cue: each is numbered, and has a length after its title. */
function contentsAmong(withTimes: readonly Line[]): Line[] {
  const isListed = (line: Line) =>
    line.typed?.form === 'unsure' && startOf(line) >= SHORTEST_SONG_MS && readHeading(line.row).marked;
  return withTimes.slice(
    0,
    Math.max(
      0,
      withTimes.findIndex((line) => !isListed(line)),
    ),
  );
}

function* linesOf(rows: readonly FlowRow[]): Steps<Line[]> {
  const countsInSeconds = rows.some(({ text }) => MINUTES_AND_SECONDS.test(text));
  const lines: Line[] = [];
  let lastMs = Infinity;
  for (const printed of rows) {
    const row = withoutBullet(printed);
    const line: Line = {
      row,
      typed: row.timed ? { opening: '', cues: [row.timed], form: 'timeFirst' } : null,
    };
    if (mayHoldCues(row)) line.typed ??= readTypedLine(withClock(row.text, countsInSeconds));
    if (line.typed) {
      const [above, ms] = [lines.at(-1), startOf(line)];
      // Within a song, "Start: feet wide" is detail.
      if (above && ms > 0 && ms <= lastMs && SONG_START.test(above.row.text))
        above.typed ??= readTypedLine(above.row.text.replace(SONG_START, '0:00'));
      lastMs = ms;
    }
    lines.push(line);
    yield;
  }
  for (const listed of contentsAmong(lines.filter(({ typed }) => typed))) listed.typed = null;
  return lines;
}

/** Gives each cue a row of its own. */
export function* withCues(rows: readonly FlowRow[]): Steps<FlowRow[]> {
  const lines = yield* linesOf(rows);
  const withTimes = lines.filter(({ typed }) => typed);
  const flow: FlowRow[] = [];
  let [order, lastOpening] = [0, ''];
  for (const [index, line] of lines.entries()) {
    const { row, typed } = line;
    if (typed && isCue(line, [withTimes[order - 1], withTimes[order + 1]], lines[index + 1]?.row)) {
      const { opening, cues } = typed;
      // A spreadsheet may name the song on every row.
      const opens = opening !== '' && opening !== lastOpening;
      if (opens) flow.push({ ...row, text: (lastOpening = opening), apart: true });
      flow.push(...cues.map((timed, at) => ({ ...row, timed, apart: row.apart && !opens && at === 0 })));
    } else if (isMoveOf(flow.at(-1), row)) {
      flow.push({ ...row, apart: false });
    } else {
      flow.push(row);
    }
    if (typed) order++;
    yield;
  }
  return flow;
}

export const mistypedRemark = ({ timed, text }: FlowRow): string | null =>
  !timed && NEARLY_TIMED.test(text)
    ? `“${text.slice(0, 30)}” does not start with a time such as 1:05.`
    : null;
