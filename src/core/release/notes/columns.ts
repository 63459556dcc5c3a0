import { bestOf, groupsOf } from '../collections';
import { readHeading, readSong } from './headings';
import { clockMs, LEADING_CLOCK, LEADING_COUNTS } from './patterns';
import { rightEdge, rowsOf } from './rows';
import type { Cell, FlowRow, Row } from './types';

/** As a share of the page's width. */
const NARROWEST_COLUMN = 0.2;

// In multiples of the type size.
const PARAGRAPH_GAP = 2.6;
const RAGGED_COLUMN_END = 14;

/** Where each column after the first begins, given cells that are known to begin a line. */
export function guttersAt(starts: readonly Cell[], rows: readonly Row[], pageWidth: number): number[] {
  let columnStart = rows.reduce((left, row) => Math.min(left, row.cells[0].x), Infinity);
  return [...starts]
    .sort((a, b) => a.x - b.x)
    .flatMap((cell) => {
      if (cell.x - columnStart < NARROWEST_COLUMN * pageWidth) return [];
      columnStart = cell.x;
      return [cell.x - cell.size];
    });
}

export function inColumns(cells: readonly Cell[], gutters: readonly number[]): Row[][] {
  const edges = [-Infinity, ...gutters, Infinity];
  return edges.slice(1).map((edge, index) => rowsOf(cells.filter(({ x }) => x >= edges[index] && x < edge)));
}

/** A second column with no time in it shows as sentences or moves that line up near the middle. */
function untimedColumnStart(rows: readonly Row[], pageWidth: number): Cell[] {
  const cells = rows.flatMap((row) => row.cells);
  const nearMiddle = cells.filter(
    ({ x, text }) =>
      Math.abs(x / pageWidth - 0.53) < 0.1 && (LEADING_COUNTS.test(text) || /^\D*\p{L}{3}/u.test(text)),
  );
  const aligned = groupsOf(nearMiddle, (cell) => `${Math.round(cell.x)}`);
  const [start] = bestOf(aligned, (group) => group.length) ?? [];
  if (!start) return [];
  const crossing = cells.filter((cell) => cell.x < start.x - cell.size && rightEdge(cell) > start.x);
  return crossing.length * 4 < rows.length ? [start] : [];
}

/** Cuts the page at each track heading that runs across both columns: the second stops just above it. */
function bandsOf(rows: readonly Row[], gutter: number): Row[][] {
  const right = rows.filter((row) => row.cells.some((cell) => cell.x >= gutter));
  const bands: Row[][] = [[]];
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

/** How many rows at the top hold the heading and the song, which may be set across the gutter. */
function headerLength(rows: readonly Row[]): number {
  const song = rows.findIndex((row, index) => readSong(row, rows[index + 1]));
  const length = song < 0 || readSong(rows[song]) ? song + 1 : song + 2;
  const hasMoves = ({ cells }: Row) =>
    cells.some(({ text }) => LEADING_COUNTS.test(text) || /^\d+:\d\d (?!min)/i.test(text));
  return rows.slice(0, length).some(hasMoves) ? 0 : length;
}

function flowRow(row: Row, above: Row | undefined, page: number): FlowRow {
  const apart = above !== undefined && row.y - above.y > PARAGRAPH_GAP * Math.min(row.size, above.size);
  const [lead, clock] = LEADING_CLOCK.exec(row.text) ?? [];
  const timed = lead ? { ms: clockMs(clock), rest: row.text.slice(lead.length).trim() } : undefined;
  return { ...row, page, apart, timed };
}

export const asFlow = (rows: readonly Row[], page: number): FlowRow[] =>
  rows.map((row, index) => flowRow(row, rows[index - 1], page));

/** Reads a page of running text column by column. */
export function readColumns(rows: readonly Row[], pageWidth: number, page: number): FlowRow[] {
  const header = rows.slice(0, headerLength(rows));
  const body = rows.slice(header.length);
  const cellsIn = (band: Row[]) => band.flatMap((row) => row.cells);
  const timed = guttersAt(
    cellsIn(body).filter((cell) => LEADING_CLOCK.test(cell.text)),
    rows,
    pageWidth,
  );
  const gutters = timed.length > 0 ? timed : guttersAt(untimedColumnStart(body, pageWidth), rows, pageWidth);
  const columns = bandsOf(body, gutters[0] ?? Infinity).flatMap((band) => inColumns(cellsIn(band), gutters));
  return [header, ...columns].flatMap((column) => asFlow(column, page));
}
