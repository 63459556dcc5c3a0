import { LIMITS } from '../../../../types/limits';
import { UserError } from '../../../../utils/errors';
import { counted } from '../../../../utils/text';
import type { Steps } from '../../../analysis/steps';
import { plainText, rowOf } from '../rows';
import { withCues } from '../times/timedRows';
import { readTyped } from '../typed';
import type { FlowRow, Notes } from '../types';
import { rowRewriter } from './spreadsheet';

// Plain text is laid out as a page of one column, so that it is read by the same rules as a PDF.
const TYPE_SIZE = 10;
const HEADING_SIZE = 12;

const LINE_BREAK = /\r\n|[\n\r\f\v\u2028\u2029]/;
const MARKDOWN_HEADING = /^#{1,6} |^(\*\*|__)[^*_]+\1:?$/;
const MARKDOWN =
  /^#{1,6} |\*\*\*?|(?<![\p{L}\d])__(?=[\p{L}\d])|(?<=\S)__(?![\p{L}\d_])|`|\\(?=[-.*_[\]()])/gu;
const ITALICS = /(?<![^\s(])([*_])(?=\S)([^*_]{1,200})(?<=\S)\1(?![\p{L}\d])/gu;

const LRC_TAG = /^\[(ti|ar|al|au|by|offset|length|re|tool|ve|la|id|#):(.{0,200})\][ \t]*$/gim;
const LRC_WORD_TIME = /<\d\d:\d\d\.\d\d\d?>/g;
const THREE_PARTS = /\[(\d\d:\d\d):(\d\d)\]/g;

/** LRC, the format of timed lyrics, is typed notes with a few tags. Its offset makes every line earlier. */
function fromLrc(text: string): { text: string; offsetMs: number } {
  const tags = new Map([...text.matchAll(LRC_TAG)].map(([, name, value]) => [name.toLowerCase(), value]));
  const lastParts = [...text.matchAll(THREE_PARTS)].map(([, , part]) => Number(part));
  const inHundredths = tags.size > 0 || lastParts.some((part) => part >= 60);
  return {
    text: (inHundredths ? text.replace(THREE_PARTS, '[$1.$2]') : text)
      .replace(LRC_TAG, (_, name: string, value: string) => (/ti/i.test(name) ? `# ${value}` : ''))
      .replace(LRC_WORD_TIME, ''),
    offsetMs: Number(tags.get('offset')) || 0,
  };
}

/** A spreadsheet's export has a time alone between two commas or semicolons. */
const DELIMITER = /(?:^|\D)([;,])"?\d{1,2}:\d\d"?\1/;

function cellsIn(line: string): string[] {
  const plain = line
    .replace(MARKDOWN, '')
    .replace(ITALICS, '$2')
    .replace(/[０-９：]/g, (wide) => wide.normalize('NFKC'));
  if (!/[^-=_*~:,;|"\s]/.test(plain)) return [];
  const cells = plain.split(plain.startsWith('|') ? '|' : (DELIMITER.exec(plain)?.[1] ?? '\t'));
  return cells
    .map((cell) => plainText(cells.length > 1 ? cell.replace(/^"([^"]*)"?$/, '$1') : cell))
    .filter(Boolean);
}

function* flowOf(lines: readonly string[]): Steps<FlowRow[]> {
  const rows: FlowRow[] = [];
  let isDoubleSpaced = true;
  const rewrite = rowRewriter(lines[0].slice(0, LIMITS.noteLength));
  for (const [y, whole] of lines.slice(rewrite ? 1 : 0).entries()) {
    const line = (rewrite?.(whole.slice(0, LIMITS.noteLength)) ?? whole).trim().slice(0, LIMITS.noteLength);
    const size = MARKDOWN_HEADING.test(line) ? HEADING_SIZE : TYPE_SIZE;
    const cells = cellsIn(line).map((text, x) => ({ text, x, y, width: 1, size, font: '' }));
    yield;
    if (cells.length === 0) continue;
    const above = rows.at(-1);
    const isTight = above?.y === y - 1;
    isDoubleSpaced &&= !isTight;
    const endsSong = isTight && /^MUSIC\b/.test(above.text) && /^(?!MUSIC).*\bmins?$/.test(line);
    if (endsSong) above.text = `${above.text} ${line}`.slice(0, LIMITS.noteLength);
    else rows.push({ ...rowOf(cells), page: 0, apart: true });
  }
  rows.forEach((row, index) => (row.apart = !(row.y - rows[index - 1]?.y <= (isDoubleSpaced ? 2 : 1))));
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
