import { LIMITS } from '../../../../types/limits';
import { UserError } from '../../../../utils/errors';
import { counted } from '../../../../utils/text';
import type { Steps } from '../../../analysis/steps';
import { plainText, rowOf } from '../rows';
import { withCues } from '../times/timedRows';
import { readTyped } from '../typed';
import type { FlowRow, Notes } from '../types';
import { rowEnd, tableHeadedBy, type RowReader } from './delimited';
import { fromLrc } from './lrc';
import { isMarkedAsHeading, withoutMarkup } from './markup';

// Plain text is laid out as a page of one column, so that it is read by the same rules as a PDF.
const TYPE_SIZE = 10;
const HEADING_SIZE = 12;

const LINE_BREAK = /\r\n|[\n\r\f\v\u2028\u2029]/;
const ONLY_RULES = /^[-=_*~:,;|"\s]*$/;
/** A spreadsheet's export has a time alone between two commas or semicolons. */
const DELIMITER = /(?:^|\D)([;,])"?\d{1,2}:\d\d"?\1/;

function cellsIn(line: string): string[] {
  if (ONLY_RULES.test(line)) return [];
  const cells = line.split(line.startsWith('|') ? '|' : (DELIMITER.exec(line)?.[1] ?? '\t'));
  return cells
    .map((cell) => plainText(cells.length > 1 ? cell.replace(/^"([^"]*)"?$/, '$1') : cell))
    .filter(Boolean);
}

function* flowOf(lines: readonly string[]): Steps<FlowRow[]> {
  const rows: FlowRow[] = [];
  let y = 0;
  function addRow(text: string, size: number, timed?: FlowRow['timed']) {
    y++;
    const cells = cellsIn(text).map((cell, x) => ({ text: cell, x, y, width: 1, size, font: '' }));
    const above = rows.at(-1);
    const endsSong = above?.y === y - 1 && /^MUSIC\b/.test(above.text) && /^(?!MUSIC).*\bmins?$/.test(text);
    if (endsSong) above.text = `${above.text} ${text}`.slice(0, LIMITS.noteLength);
    else if (cells.length > 0) rows.push({ ...rowOf(cells), page: 0, apart: true, timed });
  }

  let readRow: RowReader | null = null;
  for (let first = 0; first < lines.length; first++) {
    yield;
    const line = lines[first].trim().slice(0, LIMITS.noteLength);
    const plain = withoutMarkup(line);
    const last: number = readRow ? rowEnd(lines, first) : first;
    const [emptyCells = ''] = /^\t{1,50}/.exec(lines[first]) ?? [];
    const whole = [emptyCells + plain, ...lines.slice(first + 1, last + 1)].join('\n');
    const nextTable = tableHeadedBy(whole);
    const tableRow = nextTable || isMarkedAsHeading(line) ? null : readRow?.(whole);
    if (nextTable) {
      readRow = nextTable;
    } else if (tableRow) {
      for (const { text, isHeading, timed } of tableRow) {
        if (isHeading) addRow('', TYPE_SIZE);
        addRow(text, TYPE_SIZE, timed);
      }
      first = last;
    } else {
      addRow(plain, isMarkedAsHeading(line) ? HEADING_SIZE : TYPE_SIZE);
    }
  }

  const gaps = rows.map((row, index) => row.y - (rows[index - 1]?.y ?? -Infinity));
  const lineSpacing = gaps.includes(1) ? 1 : 2;
  rows.forEach((row, index) => (row.apart = gaps[index] > lineSpacing));
  return rows;
}

/** The rows of a text that is about one song, each with its time if it has one. */
export function* readTimedRows(source: string): Steps<FlowRow[]> {
  const { text, offsetMs } = fromLrc(source);
  const rows = yield* withCues(yield* flowOf(text.split(LINE_BREAK)));
  for (const { timed } of rows) if (timed) timed.ms = Math.max(0, timed.ms - offsetMs);
  return rows;
}

/** Reads plain text, Markdown or LRC. Throws a UserError if it is empty or past a limit. */
export function* readTextNotes(source: string): Steps<Notes> {
  const { text, offsetMs } = fromLrc(source);
  yield;
  const lines = text.split(LINE_BREAK);
  const rows = yield* flowOf(lines);
  if (rows.length === 0) throw new UserError('It has no text in it.');

  const notes = yield* readTyped(rows);
  for (const track of offsetMs ? notes.tracks : []) {
    for (const line of track.lines) line.printedMs = Math.max(0, line.printedMs - offsetMs);
  }
  const long = lines.findIndex((line) => line.trim().length > LIMITS.noteLength);
  if (long >= 0)
    notes.remarks.push(`Line ${long + 1} was cut to ${counted(LIMITS.noteLength, 'character')}.`);
  return notes;
}
