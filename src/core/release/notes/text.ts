import { UserError } from '../../../utils/errors';
import { isNumbered, readReleaseName } from '../releaseName';
import { isFormatHeading, readFormats } from './formats';
import { startsWithLabel } from './paragraphs';
import { clockMs } from './patterns';
import { plainText, rowOf } from './rows';
import { readTracks } from './tracks';
import type { FlowRow, Notes } from './types';

const TIME = String.raw`((?:\d{1,2}:)?\d{1,2}[:.'’][0-5]\d)(?:[.,](\d{1,3})(?![\dxX×/]))?`;
const TIMED = new RegExp(
  String.raw`^(?:[-*•–] ?|\d{1,3}[.)] )?["[(]?${TIME}(?: ?(?:[-–—]|to) ?${TIME})?(?!\d| ?(?:mins?|kg|lbs?)\b)["\])]?(?:\s?[-–—:;,|.](?!\.))?\s?`,
);
const WRAPPED_SONG = /^(MUSIC\b.*)\r?\n(?!MUSIC)(.*\bmins?)$/gm;
const NEARLY_TIMED = /^[[(]?\d{1,3}[:;]\d/;

// Plain text is laid out as a page of one column, so that it is read by the same rules as a PDF.
const TYPE_SIZE = 10;

function timeOf(text: string): FlowRow['timed'] {
  const [lead, clock, fraction = '0'] =
    TIMED.exec(text.replace(/[０-９：]/g, (wide) => wide.normalize('NFKC'))) ?? [];
  if (!lead) return undefined;
  const rest = text.slice(lead.length).replace(/^"(.*)"$/, '$1');
  return { ms: clockMs(clock) + Math.round(Number(`0.${fraction}`) * 1000), rest };
}

function flowOf(text: string): FlowRow[] {
  const lines = text.replace(WRAPPED_SONG, '$1 $2\n').split(/\r\n|[\n\r\f\u2028\u2029]/);
  const rows = lines.flatMap((line, index) => {
    const fields = line.split('\t').map(plainText).filter(Boolean);
    if (!fields.some((field) => /[^-=_*~ ]/.test(field))) return [];
    return rowOf(
      fields.map((field, x) => ({ text: field, x, y: index + 1, width: 1, size: TYPE_SIZE, font: '' })),
    );
  });
  const gaps = rows.map((row, index) => row.y - (rows[index - 1]?.y ?? -Infinity));
  const lineSpacing = gaps.includes(1) ? 1 : 2;
  return rows.map((row, index) => ({
    ...row,
    page: 0,
    apart: gaps[index] > lineSpacing,
    timed: timeOf(row.text),
  }));
}

/** Each format's heading, with its list as far as the next blank line. */
function formatBlocks(rows: readonly FlowRow[]): FlowRow[][] {
  const blocks: FlowRow[][] = [];
  let block: FlowRow[] | undefined;
  for (const row of rows) {
    if (!row.timed && isFormatHeading(row.text)) blocks.push((block = [row]));
    else if (row.timed || (row.apart && block?.length !== 1)) block = undefined;
    else block?.push(row);
  }
  return blocks;
}

/** Reads notes that have a time at the start of each line. Throws a UserError if no line has. */
export function readTextNotes(text: string): Notes {
  const rows = flowOf(text);
  const firstTimed = rows.findIndex((row) => row.timed);
  if (firstTimed < 0) throw new UserError('No line in it starts with a time, such as “0:16 Squat”.');

  // The last line before the first time is that track's heading, so it cannot be the release's name.
  const preamble = rows.slice(0, firstTimed);
  const label = preamble.findIndex(startsWithLabel);
  const [name = null] = preamble
    .slice(0, Math.max(0, (label < 0 ? firstTimed : label) - 1))
    .map((row) => (row.text.includes(':') ? null : readReleaseName(row.text)))
    .filter(isNumbered);

  const { tracks, remarks } = readTracks(rows);
  for (const row of rows.filter((other) => !other.timed && NEARLY_TIMED.test(other.text)).slice(0, 5)) {
    remarks.push(`Line ${row.y} starts with “${row.text.split(/\s/)[0]}”, which is not a time such as 1:05.`);
  }
  if (text.includes('\ufffd'))
    remarks.push('Some letters could not be read. Save the file as UTF-8 and add it again.');
  return { name, tracks, formats: readFormats(formatBlocks(rows)), remarks };
}
