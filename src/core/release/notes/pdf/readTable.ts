import { bestOf } from '../../../../utils/collections';
import { isCounts, isTime, leadingTime } from '../patterns';
import { rightEdge } from '../rows';
import { isTableHead, readHeading, readSong } from '../tracks/headings';
import { startsWithLabel } from '../tracks/paragraphs';
import type { Cell, FlowRow, PrintedRow } from '../types';
import { asFlow, withoutTimes } from './columns';
import type { Table } from './findTable';
import { tableEntry } from './tableEntry';

/** The rows of a table, and which of them have a time. */
interface Grid {
  rows: PrintedRow[];
  times: { index: number; cell: Cell }[];
}

// In multiples of the type size.
const ROW_GAP = 3;

function endsTable([above, row, below]: PrintedRow[], time: Cell): boolean {
  const headsNextTable = below !== undefined && isTableHead(below);
  const nextTime = below?.cells.find(isTime);
  const headsNextSong = nextTime !== undefined && leadingTime(nextTime.text).ms < leadingTime(time.text).ms;
  const isHeading =
    row.cells[0].x < time.x + time.size &&
    (headsNextTable ||
      headsNextSong ||
      row.size > 1.1 * time.size ||
      (row.size >= time.size && readHeading(row).marked));
  const isFar = row.y - above.y > ROW_GAP * time.size && !row.cells.some(isCounts);
  const isLabel = startsWithLabel(row) && (row.cells.length === 1 || row.cells[0].x < time.x);
  return isFar || isHeading || isLabel || isTableHead(row) || readSong(row) !== null;
}

/** A centred time has as much of its entry below it as above. Null where the rows do not bear that out. */
function startsByMirroring({ rows, times }: Grid): number[] | null {
  const starts: number[] = [];
  let start = rows.findLastIndex((row, index) => index < times[0].index && isTableHead(row)) + 1;
  for (const { index, cell } of times) {
    if (start === 0 || start > index) return null;
    starts.push(start);
    const lastY = 2 * cell.y - rows[start].y;
    start = rows.findIndex(({ y }) => Math.abs(y - lastY) < cell.size / 3) + 1;
  }
  return start === 0 ? null : starts;
}

/** Where each entry starts. Cells set in the middle of a tall row start above their time. */
function entryStarts(table: Grid): number[] {
  const { rows, times } = table;
  const gapAbove = (index: number) => rows[index].y - (rows[index - 1]?.y ?? -Infinity);
  const afterWidestGap = times.map(({ index, cell }, order) => {
    const candidates = [index];
    for (let above = index - 1; above > (times[order - 1]?.index ?? -1); above--) {
      if (isTableHead(rows[above]) || rows[above].cells.every((other) => other.x < rightEdge(cell))) break;
      candidates.push(above);
    }
    return bestOf(candidates, (candidate) => Math.round(gapAbove(candidate))) ?? index;
  });
  const halfLineAbove = times.some(({ index, cell }) => gapAbove(index) < 0.8 * cell.size);
  const inMiddle = times.some(({ index, cell }, order) => {
    const start = afterWidestGap[order];
    const below = rows.slice(index + 1, afterWidestGap[order + 1]);
    const isMirrored = below.some(({ y }) => Math.abs(y + rows[start].y - 2 * cell.y) < cell.size / 3);
    return gapAbove(start) > 1.2 * gapAbove(index) && isMirrored;
  });
  const centred = halfLineAbove || inMiddle || afterWidestGap[0] < times[0].index;
  return centred ? (startsByMirroring(table) ?? afterWidestGap) : times.map(({ index }) => index);
}

/** A page whose rows around the table stay as they are. `readEntry` is given the cells that go with each time. */
export function aroundEntries(
  table: Grid,
  page: number,
  readEntry: (cells: Cell[], order: number) => FlowRow[],
): FlowRow[] {
  const { rows, times } = table;
  const starts = entryStarts(table);
  const untimed = (from: number, to?: number) => withoutTimes(asFlow(rows.slice(from, to), page));

  const body = times.flatMap(({ index, cell }, order) => {
    const next = starts[order + 1] ?? rows.length;
    let end = index + 1;
    while (end < next && !endsTable(rows.slice(end - 1, end + 2), cell)) end++;
    const cells = rows.slice(starts[order], end).flatMap((row) => row.cells);
    return [...readEntry(cells, order), ...untimed(end, next)];
  });
  return [...untimed(0, starts[0]), ...body];
}

/** Reads a booklet's ruled page, with one timed row for each entry. */
export const readTable = (table: Table, page: number): FlowRow[] =>
  aroundEntries(table, page, (cells, order) => {
    const time = table.times[order];
    const timed = { ...leadingTime(time.cell.text), entry: tableEntry(cells, time) };
    return [{ ...table.rows[time.index], page, apart: false, timed }];
  });
