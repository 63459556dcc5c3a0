import { groupsOf, mostCommon } from '../collections';
import { cutAtColumn, cutAtMatch, spans } from './cutting';
import { isTableHead, readSong } from './headings';
import { CLOCK, EIGHTS_ANYWHERE, LEADING_CLOCK, LEADING_COUNTS } from './patterns';
import { rowOf } from './rows';
import type { Cell, Row } from './types';

const CLOCK_AFTER_BLOCK = new RegExp(String.raw`(?<=^[\p{L}\d ]{1,10} )${CLOCK}`, 'u');

export interface Table {
  rows: Row[];
  /** The rows that have a time, by index. */
  times: { index: number; cell: Cell }[];
  /** Where the columns about the song end, and those about the move begin. */
  actionX: number;
  /** Where the heading of the exercise column begins, if there is one. */
  exerciseX: number | null;
}

const isTime = (cell: Cell) => LEADING_CLOCK.test(cell.text);
const isCounts = (cell: Cell) => LEADING_COUNTS.test(cell.text);
const inLine = (a: Cell, b: Cell) => Math.abs(a.x - b.x) < 4 * a.size;

function cutByContent(row: Row): Row {
  if (isTableHead(row)) return rowOf(row.cells.flatMap((cell) => cutAtMatch(cell, /(?<= )(exercise|move)/i)));
  if (!EIGHTS_ANYWHERE.test(row.text)) return row;
  const [first, ...rest] = row.cells;
  return rowOf(
    [...cutAtMatch(first, CLOCK_AFTER_BLOCK), ...rest].flatMap((cell) => cutAtMatch(cell, EIGHTS_ANYWHERE)),
  );
}

function withCellsParted(pageRows: readonly Row[]): Row[] {
  const isTimed = (row: Row) => row.cells.some(isTime) && !readSong(row);
  const timed = pageRows.filter(isTimed);
  const columns = groupsOf(
    timed.flatMap((row) => row.cells),
    (cell) => `${Math.round(cell.x)}`,
  )
    .filter((cells) => cells.length > timed.length / 6)
    .map(([cell]) => cell.x)
    // Centred text starts anywhere, and other rows' words then run straight across its start.
    .filter((x) =>
      timed.every((row) => row.cells.every((cell) => !spans(cell, x) || cutAtColumn(cell, x).length > 1)),
    );
  const cutByColumn = (row: Row) =>
    rowOf(columns.reduce((cells, x) => cells.flatMap((cell) => cutAtColumn(cell, x)), row.cells));
  return pageRows.map((row) => cutByContent(isTimed(row) ? cutByColumn(row) : row));
}

/** Tells a table, where counts stand beside their time, from running text, where they stand under it. */
export function findTable(pageRows: readonly Row[]): Table | null {
  const rows = withCellsParted(pageRows);
  const allTimes = rows.flatMap((row, index) =>
    readSong(row) ? [] : row.cells.filter(isTime).map((cell) => ({ index, cell })),
  );
  const usual = mostCommon(allTimes, ({ cell }) => `${Math.round(cell.x / 20)}`);
  if (!usual) return null;
  const times = allTimes.filter(
    ({ cell, index }) => rows[index].cells.find(isTime) === cell && inLine(cell, usual.cell),
  );

  const stacked = allTimes.filter(({ cell, index }) => {
    const under = rows.slice(index + 1, index + 5).flatMap((row) => row.cells.filter((c) => inLine(c, cell)));
    const next = under.find((other) => isTime(other) || isCounts(other));
    return /^\S+ ?\//.test(cell.text) || (next && isCounts(next));
  });
  const counts = times.flatMap(
    ({ cell, index }) => rows[index].cells.find((c) => c.x > cell.x && isCounts(c)) ?? [],
  );
  const wide = times.filter(({ index }) => pageRows[index].cells.length >= 3);
  if (stacked.length * 2 > allTimes.length || wide.length * 2 <= allTimes.length) return null;

  const exerciseX = rows.find(isTableHead)?.cells.find((cell) => /exercise|move/i.test(cell.text))?.x ?? null;
  const countsX = mostCommon(counts, (cell) => `${Math.round(cell.x)}`)?.x;
  return { rows, times, exerciseX, actionX: Math.min(countsX ?? Infinity, exerciseX ?? Infinity) };
}
