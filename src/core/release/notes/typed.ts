// Notes as instructors write them, whether they were saved as text or as a PDF.
import type { ReleaseName } from '../../../types/release';
import type { Steps } from '../../analysis/steps';
import { isNumbered, readReleaseName } from '../releaseName';
import { NOTES_LIMITS } from '../screening';
import { readTypedLine, type TypedLine } from './cues';
import { isFormatHeading, readFormats } from './formats';
import { isPrintedSong, readHeading, readSong } from './headings';
import { isMoveOf, withMovesAbove } from './loneTimes';
import { startsWithLabel } from './paragraphs';
import { rowOf } from './rows';
import { splitBooklet } from './bookletTracks';
import { readTracks } from './tracks';
import { splitTyped } from './typedTracks';
import type { FlowRow, Notes } from './types';

/** Word writes its bullets as letters of a symbol font, and its second level as an "o". */
const BULLET = /^(?:(?:[-*+=–—>·§\p{So}\p{Co}•◦‣⁃▪→↳⇒\ufe0f]|\[[ xX]?\]) ?){1,4}(?![½¼¾])|^[oØü]$/u;
const NEARLY_TIMED = /^[[(]?\d{1,3}[:;]\d/;
const A_LENGTH = /^(?:total|length|duration|dauer|länge|durée|duración)\b/i;
const ROWS_ABOVE_THE_TRACKS = 30;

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

const mayHoldCues = (row: FlowRow) =>
  !row.timed && !startsWithLabel(row) && !readSong(row) && !A_LENGTH.test(row.text);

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
  const [{ ms, endMs }] = cues;
  const nextMs = startOf(after);
  // A song's span in the class takes in the times under it.
  if (endMs) return nextMs >= ms && nextMs < endMs && (row.apart || readHeading(row).marked);
  // A table's row has words on both sides of its time.
  if (opening) return nextMs <= ms && !after.typed?.opening;
  const forms = [before, after].flatMap((line) => line?.typed?.form ?? []);
  if (forms.includes('timeFirst') || forms[0] === 'song') return true;
  const isRightAboveCue = below?.apart === false && below === after?.row;
  const isPlacedLikeHeading = isRightAboveCue || (row.apart && !row.bulleted);
  return isPlacedLikeHeading && ms > 0 && !(nextMs > ms);
}

function isCue(line: Line, around: Line[], below?: FlowRow): boolean {
  if (line.typed?.form === 'unsure') return !givesSongLength(line, line.typed, around, below);
  const isLoneMention = line.typed?.form === 'wordsFirst' && line.typed.cues.length === 1;
  return !(isLoneMention && onlyMentionsTime(line, ...around));
}

/** Gives each cue a row of its own. */
export function* withCues(rows: readonly FlowRow[]): Steps<FlowRow[]> {
  const lines: Line[] = [];
  for (const printed of rows) {
    const row = withoutBullet(printed);
    lines.push({ row, typed: mayHoldCues(row) ? readTypedLine(row.text) : null });
    yield;
  }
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

/** Each format's heading, with its list as far as the next blank line. A list with timed lines right under it is a track's heading instead. */
function* formatBlocks(rows: readonly FlowRow[]): Steps<FlowRow[][]> {
  const blocks: FlowRow[][] = [];
  let block: FlowRow[] | undefined;
  for (const row of rows) {
    if (row.timed) block?.splice(1);
    if (!row.timed && isFormatHeading(row.text)) blocks.push((block = [row]));
    else if (row.timed || (row.apart && block?.length !== 1)) block = undefined;
    else block?.push(row);
    yield;
  }
  return blocks;
}

/** The last line before the first time is that track's heading, so it cannot be the release's name. */
function nameAbove(flow: readonly FlowRow[]): ReleaseName | null {
  const rows = flow.slice(0, ROWS_ABOVE_THE_TRACKS);
  const body = rows.findIndex(
    (row, index) => row.timed || startsWithLabel(row) || (index > 0 && readHeading(rows[index - 1]).marked),
  );
  const [name = null] = rows
    .slice(0, Math.max(0, body - 1))
    .map((row) => (/:|[br]pm\b/i.test(row.text) || row.bulleted ? null : readReleaseName(row.text)))
    .filter(isNumbered);
  return name;
}

export const mistypedRemark = ({ timed, text }: FlowRow): string | null =>
  !timed && NEARLY_TIMED.test(text)
    ? `“${text.slice(0, 30)}” does not start with a time such as 1:05.`
    : null;

export function* readTyped(rows: readonly FlowRow[]): Steps<Notes> {
  const asTyped = yield* withCues(rows);
  const flow = (yield* withMovesAbove(asTyped)) ?? asTyped;
  const blocks = yield* formatBlocks(flow);
  const inFormats = new Set(blocks.flat());
  const body: FlowRow[] = [];
  const mistyped: string[] = [];
  let isPasted = false;
  for (const row of flow) {
    if (!inFormats.has(row)) body.push(row);
    const remark = mistypedRemark(row);
    if (remark && mistyped.length < NOTES_LIMITS.remarks) mistyped.push(remark);
    isPasted ||= isPrintedSong(row);
    yield;
  }
  const { tracks, remarks } = yield* readTracks(yield* (isPasted ? splitBooklet : splitTyped)(body));
  const formats = yield* readFormats(blocks, remarks);
  if (flow !== asTyped) remarks.push('Each time that stands alone was given to the move above it.');
  return { name: nameAbove(flow), tracks, formats, remarks: [...remarks, ...mistyped] };
}
