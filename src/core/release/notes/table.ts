import { bestOf, groupsOf } from '../collections';
import { asFlow } from './columns';
import { isTableHead, readHeading, readSong } from './headings';
import { startsWithLabel } from './paragraphs';
import { clockMs, LEADING_CLOCK, LEADING_COUNTS } from './patterns';
import { rightEdge, rowsOf } from './rows';
import type { Table } from './tableShape';
import type { Cell, Entry, FlowRow, Row } from './types';

// In multiples of the type size.
const ROW_GAP = 3;
const INDENT = 3;

const isWords = ({ text }: Cell) =>
  /\p{L}{2}/u.test(text.replace(LEADING_COUNTS, '').replace(/\d ?(cts?|reps?)$/i, ''));
const inActions = (cell: Cell, table: Table) => rightEdge(cell) > table.actionX + cell.size / 2;

function endsTable(row: Row, above: Row, time: Cell): boolean {
  const isHeading = row.cells[0].x < time.x + time.size && row.size >= time.size && readHeading(row).marked;
  const isFar = row.y - above.y > ROW_GAP * time.size && !row.cells.some((c) => LEADING_COUNTS.test(c.text));
  const isLabel = row.cells.length === 1 && startsWithLabel(row);
  return isFar || isHeading || isLabel || isTableHead(row) || readSong(row) !== null;
}

/** Where each entry starts. Cells set in the middle of a tall row start above their time. */
function entryStarts(table: Table): number[] {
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
  const centred = halfLineAbove || afterWidestGap[0] < times[0].index;
  return centred ? afterWidestGap : times.map(({ index }) => index);
}

/** Joins a move that was too long for its column with the line under it. */
function unwrapped(column: Cell[], columnEnd: number, counts: Cell[]): Cell[] {
  const joined: Cell[] = [];
  column.forEach((cell, index) => {
    const above = column[index - 1];
    const firstWord = (cell.width * (cell.text.split(' ')[0].length + 1)) / cell.text.length;
    const startsMove = counts.slice(1).some((other) => Math.abs(other.y - cell.y) < cell.size / 2);
    const wraps = above?.font === cell.font && rightEdge(above) + firstWord > columnEnd - cell.size;
    if (wraps && above.size === cell.size && !startsMove) joined[joined.length - 1].text += ` ${cell.text}`;
    else joined.push({ ...cell });
  });
  return joined;
}

function readActions(cells: Cell[], table: Table): string[] {
  const words = cells.filter(isWords);
  const underHeading = words.filter((cell) => Math.abs(cell.x - (table.exerciseX ?? Infinity)) < cell.size);
  const move = underHeading[0] ?? bestOf(words, (cell) => -cell.x);
  if (!move) return rowsOf(cells).map((row) => row.text);

  const column = words.filter((cell) => cell.x > move.x - cell.size && cell.x < move.x + INDENT * cell.size);
  const others = cells.filter((cell) => !column.includes(cell));
  const counts = others.filter((cell) => LEADING_COUNTS.test(cell.text));
  const figures = others.filter(
    (cell) => cell.x > move.x && /^[x×]?[\d½¼¾.]+ ?(x|×|cts?|reps?)?$/i.test(cell.text),
  );
  const isLetter = (cell: Cell) => cell.x < move.x && /^[A-Z][\d¹²³]?$/.test(cell.text);
  const letterX = others.find(isLetter)?.x ?? NaN;
  // Coaching, pace and resistance.
  const asides = others.filter(
    (cell) =>
      !counts.includes(cell) && !figures.includes(cell) && !(isLetter(cell) && cell.x < letterX + cell.size),
  );
  const columnEnd = others.reduce((end, cell) => (cell.x > move.x ? Math.min(end, cell.x) : end), Infinity);
  const countsFirst = counts.map((cell) => ({ ...cell, x: 0 }));
  return [
    ...rowsOf([...countsFirst, ...unwrapped(column, columnEnd, counts), ...figures]).map((row) => row.text),
    ...columnTexts(asides),
  ];
}

const columnTexts = (cells: Cell[]) =>
  groupsOf(cells, (cell) => `${Math.round(cell.x / 4)}`)
    .sort((a, b) => a[0].x - b[0].x)
    .map((column) => column.map((cell) => cell.text).join(' '));

function readCells(cells: Cell[], time: Cell, table: Table): Entry {
  const afterTime = cells.filter((cell) => cell.x >= rightEdge(time));
  const music = columnTexts(afterTime.filter((cell) => !inActions(cell, table)));
  return {
    music: [time.text.replace(LEADING_CLOCK, ''), ...music].join('\t'),
    actions: readActions(
      afterTime.filter((cell) => inActions(cell, table)),
      table,
    ),
  };
}

/** Reads a ruled page: one timed row for each entry, and the rows around the table as they are. */
export function readTable(table: Table, page: number): FlowRow[] {
  const { rows, times } = table;
  const starts = entryStarts(table);
  const untimed = (from: number, to?: number) =>
    asFlow(rows.slice(from, to), page).map((row) => ({ ...row, timed: undefined }));

  const body = times.flatMap(({ index, cell }, order): FlowRow[] => {
    const next = starts[order + 1] ?? rows.length;
    let end = index + 1;
    while (end < next && !endsTable(rows[end], rows[end - 1], cell)) end++;
    const cells = rows.slice(starts[order], end).flatMap((row) => row.cells);
    const [, clock = ''] = LEADING_CLOCK.exec(cell.text) ?? [];
    const timed = { ms: clockMs(clock), rest: '', entry: readCells(cells, cell, table) };
    return [{ ...rows[index], page, apart: false, timed }, ...untimed(end, next)];
  });
  return [...untimed(0, starts[0]), ...body];
}
