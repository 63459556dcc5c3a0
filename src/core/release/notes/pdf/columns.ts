import { bestOf, groupsOf } from '../../../../utils/collections';
import { BREATH, isCounts, isTime, leadingTime, SENTENCE } from '../patterns';
import { rightEdge, rowsOf } from '../rows';
import { readHeading, readSong } from '../tracks/headings';
import type { Cell, FlowRow, PrintedRow } from '../types';
import { carriesOn, hadRoom } from './wrapping';

/** As a share of the page's width. */
const NARROWEST_COLUMN = 0.2;

// In multiples of the type size.
const PARAGRAPH_GAP = 2.6;
const RAGGED_COLUMN_END = 14;

const leftMargin = (rows: readonly PrintedRow[]) =>
  rows.reduce((left, row) => Math.min(left, row.cells[0].x), Infinity);

/** Where each column after the first begins, given cells that are known to begin a line. */
export function guttersAt(starts: readonly Cell[], rows: readonly PrintedRow[], pageWidth: number): number[] {
  let columnStart = leftMargin(rows);
  return [...starts]
    .sort((a, b) => a.x - b.x)
    .flatMap((cell) => {
      if (cell.x - columnStart < NARROWEST_COLUMN * pageWidth) return [];
      columnStart = cell.x;
      return [cell.x - cell.size];
    });
}

export function inColumns(cells: readonly Cell[], gutters: readonly number[]): PrintedRow[][] {
  const edges = [-Infinity, ...gutters, Infinity];
  return edges.slice(1).map((edge, index) => rowsOf(cells.filter(({ x }) => x >= edges[index] && x < edge)));
}

/** A second column with no time in it shows as sentences or moves that line up near the middle. */
function untimedColumnStart(rows: readonly PrintedRow[], pageWidth: number): Cell[] {
  const cells = rows.flatMap((row) => row.cells);
  const nearMiddle = cells.filter(
    ({ x, text }) =>
      Math.abs(x / pageWidth - 0.53) < 0.1 && (isCounts({ text }) || /^\D*\p{L}{3}/u.test(text)),
  );
  const aligned = groupsOf(nearMiddle, (cell) => `${Math.round(cell.x)}`);
  const [start] = bestOf(aligned, (group) => group.length) ?? [];
  if (!start) return [];
  const crossing = cells.filter((cell) => cell.x < start.x - cell.size && rightEdge(cell) > start.x);
  return crossing.length * 4 < rows.length ? [start] : [];
}

/** Cuts the page at each track heading that runs across both columns: the second stops just above it. */
function bandsOf(rows: readonly PrintedRow[], gutter: number): PrintedRow[][] {
  const right = rows.filter((row) => row.cells.some((cell) => cell.x >= gutter));
  const bands: PrintedRow[][] = [[]];
  for (const row of rows) {
    const spans =
      row.size > right[0]?.size &&
      readHeading(row).code !== '' &&
      right.some(({ y, size }) => y < row.y && row.y - y < RAGGED_COLUMN_END * size) &&
      right.every(({ y }) => Math.abs(y - row.y) > row.size);
    if (spans) bands.push([]);
    bands[bands.length - 1].push(row);
  }
  return bands;
}

/** How many rows at the top hold the heading and a song that is set beside it, past the gutter. */
function headerLength(rows: readonly PrintedRow[], gutter: number): number {
  const length = rows.findIndex((row) => readSong(row)) + 1;
  const cells = rows.slice(0, length).flatMap((row) => row.cells);
  const hasMoves = cells.some(({ text }) => isCounts({ text }) || /^\d+:\d\d (?!min)/i.test(text));
  return hasMoves || inColumns(cells, [gutter])[0].some((row) => readSong(row)) ? 0 : length;
}

/** A move with its reps first has nothing to mark its end, so only its width shows that it wraps. */
function withMovesUnwrapped(column: readonly FlowRow[], columnWidth: number): FlowRow[] {
  const lastCell = ({ cells }: PrintedRow) => cells[cells.length - 1];
  const entries = column.slice(Math.max(0, column.findIndex(isTime)));
  const widest = Math.max(...entries.map((row) => rightEdge(lastCell(row))));
  const rows: FlowRow[] = [];
  column.forEach((row, index) => {
    const move = rows.at(-1);
    if (!move) return rows.push(row);
    const [[first], above] = [row.cells, lastCell(column[index - 1])];
    const isOpen = isCounts(move) && !/[\d½] ?(x|cts?|reps?)$/i.test(move.text);
    const isOther =
      row.apart || isTime(row) || isCounts(row) || SENTENCE.test(row.text) || BREATH.test(row.text);
    if (isOpen && !isOther && carriesOn(first, above, first.x + columnWidth)) {
      rows[rows.length - 1] = { ...move, text: `${move.text} ${row.text}` };
    } else {
      rows.push({ ...row, afresh: /^\p{Lu}/u.test(row.text) && hadRoom(first, above, widest) });
    }
  });
  return rows;
}

function flowRow(row: PrintedRow, above: PrintedRow | undefined, page: number): FlowRow {
  const apart = above !== undefined && row.y - above.y > PARAGRAPH_GAP * Math.min(row.size, above.size);
  return { ...row, page, apart, timed: isTime(row) ? leadingTime(row.text) : undefined };
}

export const asFlow = (rows: readonly PrintedRow[], page: number): FlowRow[] =>
  rows.map((row, index) => flowRow(row, rows[index - 1], page));

export const withoutTimes = (flow: readonly FlowRow[]): FlowRow[] =>
  flow.map((row) => ({ ...row, timed: undefined }));

/** Reads a page of running text column by column. */
export function readColumns(rows: readonly PrintedRow[], pageWidth: number, page: number): FlowRow[] {
  const cellsIn = (band: readonly PrintedRow[]) => band.flatMap((row) => row.cells);
  const lengths = rows
    .filter((row) => readSong(row))
    .map((row) => row.cells.find(({ text }) => /:\d\d/.test(text)));
  const times = cellsIn(rows).filter((cell) => isTime(cell) && !lengths.includes(cell));
  const timed = guttersAt(times, rows, pageWidth);
  const gutters = timed.length > 0 ? timed : guttersAt(untimedColumnStart(rows, pageWidth), rows, pageWidth);
  const [gutter = Infinity] = gutters;
  const header = rows.slice(0, headerLength(rows, gutter));
  const columns = bandsOf(rows.slice(header.length), gutter).flatMap((band) =>
    inColumns(cellsIn(band), gutters),
  );
  const columnWidth = pageWidth / Math.max(2, gutters.length + 1) - leftMargin(rows);
  return [header, ...columns].flatMap((column) => withMovesUnwrapped(asFlow(column, page), columnWidth));
}
