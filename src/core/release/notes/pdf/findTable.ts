import { groupsOf, mostCommon, runsOf } from '../../../../utils/collections';
import { CLOCK, EIGHTS_ANYWHERE, isCounts, isTime, leadingTime } from '../patterns';
import { rightEdge, rowOf } from '../rows';
import { isTableHead, readSong } from '../tracks/headings';
import type { Cell, PrintedRow } from '../types';
import { cutAtColumn, cutAtMatch, spans } from './touchingCells';

const CLOCK_AFTER_BLOCK = new RegExp(String.raw`(?<=^[\p{L}\d ]{1,10} )${CLOCK}`, 'u');

/** A row that has a time, with where the columns of its table stand. A page may hold several tables. */
export interface TimedRow {
  index: number;
  cell: Cell;
  /** Where the column of counts begins; infinite if there is none. */
  countsX: number;
  exerciseHeading: Cell | undefined;
  /** Where the heading after it begins; infinite if there is none. */
  exerciseEndX: number;
}

export interface Table {
  rows: PrintedRow[];
  times: TimedRow[];
}

const inLine = (a: Cell, b: Cell) => Math.abs(a.x - b.x) < 4 * a.size;

function cutByContent(row: PrintedRow): PrintedRow {
  if (isTableHead(row)) return rowOf(row.cells.flatMap((cell) => cutAtMatch(cell, /(?<= )(exercise|move)/i)));
  if (!EIGHTS_ANYWHERE.test(row.text)) return row;
  const [first, ...rest] = row.cells;
  return rowOf(
    [...cutAtMatch(first, CLOCK_AFTER_BLOCK), ...rest].flatMap((cell) => cutAtMatch(cell, EIGHTS_ANYWHERE)),
  );
}

function withCellsParted(pageRows: readonly PrintedRow[]): PrintedRow[] {
  const isTimed = (row: PrintedRow) => row.cells.some(isTime) && !readSong(row);
  const timed = pageRows.filter(isTimed);
  const columns = groupsOf(
    timed.flatMap((row) => row.cells),
    (cell) => `${Math.round(cell.x)}`,
  )
    .filter((cells) => cells.length > Math.max(1, timed.length / 6))
    .map(([cell]) => cell.x)
    // Centred text starts anywhere, and other rows' words then run straight across its start.
    .filter((x) =>
      timed.every((row) => row.cells.every((cell) => !spans(cell, x) || cutAtColumn(cell, x).length > 1)),
    );
  const cutByColumn = (row: PrintedRow) =>
    rowOf(columns.reduce((cells, x) => cells.flatMap((cell) => cutAtColumn(cell, x)), row.cells));
  return pageRows.map((row) => cutByContent(isTimed(row) ? cutByColumn(row) : row));
}

/** A block's name is merged over several rows, so it lands anywhere among their lines. */
function withoutBlockNames(rows: readonly PrintedRow[], times: readonly Cell[]): PrintedRow[] {
  const isBlockName = (cell: Cell) => {
    if (rightEdge(cell) > times[0].x || times.includes(cell)) return false;
    const [above, below] = [times.findLast(({ y }) => y < cell.y), times.find(({ y }) => y >= cell.y)];
    const isBeside = [above, below].some((time) => time && Math.abs(time.y - cell.y) < 1.5 * time.size);
    return isBeside || (above && below && leadingTime(above.text).ms < leadingTime(below.text).ms);
  };
  return rows.flatMap((row) => {
    const cells = isTableHead(row) ? row.cells : row.cells.filter((cell) => !isBlockName(cell));
    return cells.length > 0 ? rowOf(cells) : [];
  });
}

function timedRows(
  times: readonly Cell[],
  head: PrintedRow | undefined,
  rows: readonly PrintedRow[],
): TimedRow[] {
  const placed = times.map((cell) => ({ cell, index: rows.findIndex((row) => row.cells.includes(cell)) }));
  const counts = placed.flatMap(
    ({ cell, index }) => rows[index].cells.find((other) => other.x > cell.x && isCounts(other)) ?? [],
  );
  const headings = head?.cells ?? [];
  const exercise = headings.findIndex((cell) => /exercise|move/i.test(cell.text));
  const columns = {
    countsX: mostCommon(counts, (cell) => `${Math.round(cell.x)}`)?.x ?? Infinity,
    exerciseHeading: headings[exercise],
    exerciseEndX: (exercise >= 0 && headings[exercise + 1]?.x) || Infinity,
  };
  return placed.map((row) => ({ ...row, ...columns }));
}

/** Tells a table, where counts stand beside their time, from running text, where they stand under it. */
export function findTable(pageRows: readonly PrintedRow[]): Table | null {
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
  const wide = times.filter(({ index }) => pageRows[index].cells.length >= 3);
  if (stacked.length * 2 > allTimes.length || wide.length * 2 <= allTimes.length) return null;

  const timeCells = times.map(({ cell }) => cell);
  const body = withoutBlockNames(rows, timeCells);
  const heads = body.filter(isTableHead);
  const headOf = (cell: Cell) => heads.findLast(({ y }) => y < cell.y) ?? heads.at(0);
  const tables = runsOf(timeCells, (cell, [first]) => headOf(cell) === headOf(first));
  return { rows: body, times: tables.flatMap((cells) => timedRows(cells, headOf(cells[0]), body)) };
}
