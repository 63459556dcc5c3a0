// Notes as instructors write them, whether they were saved as text or as a PDF.
import type { ReleaseName } from '../../../types/release';
import type { Steps } from '../../analysis/steps';
import { isNumbered, readReleaseName } from '../releaseName';
import { NOTES_LIMITS } from '../screening';
import { readTypedLine, type TypedLine } from './cues';
import { isFormatHeading, readFormats } from './formats';
import { isPrintedSong, readHeading, readSong } from './headings';
import { startsWithLabel } from './paragraphs';
import { rowOf } from './rows';
import { splitIntoSections } from './sections';
import { readTracks } from './tracks';
import { splitTyped, waitsForMove } from './typedSections';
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

/** Tells the cue "Sprint (0:30)" from the heading "Tailwind (3:30)" by the lines with a time around it. */
function isCue({ row, typed }: Line, before: Line | undefined, after: Line | undefined, below?: FlowRow) {
  if (!typed) return false;
  const [{ ms, endMs, shared }] = typed.cues;
  const [lastMs, nextMs] = [before, after].map((line) => line?.typed?.cues[0].ms ?? NaN);
  // A line's detail may mention a time that belongs elsewhere in the song.
  const isDetail =
    before?.typed?.form === 'timeFirst' && !row.apart && (ms < lastMs || (nextMs > lastMs && ms >= nextMs));
  if (typed.form !== 'unsure') return typed.form !== 'wordsFirst' || shared || !isDetail;
  if (endMs) return !(nextMs >= ms && nextMs < endMs && (row.apart || readHeading(row).marked));
  // In a spreadsheet, a song's name may stand on each of its rows or only on the first.
  if (typed.opening && (nextMs > ms || after?.typed?.opening || before?.typed?.opening === typed.opening))
    return true;
  const forms = [before, after].flatMap((line) => line?.typed?.form ?? []);
  if (forms.includes('timeFirst') || forms[0] === 'song') return false;
  if (below && below === after?.row && !below.apart) return nextMs > ms;
  return ms === 0 || (row.apart ? Boolean(row.bulleted) || nextMs > ms : true);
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
    if (typed && isCue(line, withTimes[order - 1], withTimes[order + 1], lines[index + 1]?.row)) {
      const { opening, cues } = typed;
      // A spreadsheet may name the song on every row.
      const opens = opening !== '' && opening !== lastOpening;
      if (opens) flow.push({ ...row, text: (lastOpening = opening), apart: true });
      flow.push(...cues.map((timed, at) => ({ ...row, timed, apart: row.apart && !opens && at === 0 })));
    } else if (waitsForMove(flow.at(-1)?.timed, row)) {
      flow.push({ ...row, apart: false });
    } else {
      flow.push(row);
    }
    if (typed) order++;
    yield;
  }
  return flow;
}

/** Each format's heading, with its list as far as the next blank line. A list that times follow is a track. */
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
  const flow = yield* withCues(rows);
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
  const { tracks, remarks } = yield* readTracks(yield* (isPasted ? splitIntoSections : splitTyped)(body));
  const formats = yield* readFormats(blocks, remarks);
  return { name: nameAbove(flow), tracks, formats, remarks: [...remarks, ...mistyped] };
}
