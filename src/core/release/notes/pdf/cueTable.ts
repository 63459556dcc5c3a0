// An instructor's own table with a row for each cue, whose cells are sorted under the names of its columns.
import { bestOf, groupsOf, runsOf } from '../../../../utils/collections';
import { tableNamed, type NamedTable, type TableLine } from '../namedTable';
import { isTime, leadingTime } from '../patterns';
import { rightEdge, rowOf, rowsOf } from '../rows';
import type { Cell, FlowRow, PrintedRow } from '../types';
import { asFlow, withoutTimes } from './columns';
import { aroundEntries } from './readTable';
import { joinedText } from './wrapping';

/** In multiples of the type size: how far a song's name may run on below the table's last time. */
const LAST_ROW = 2;

interface Head {
  names: Cell[];
  table: NamedTable;
}

export function headOf({ cells: names }: PrintedRow): Head | null {
  const table = tableNamed(names.map(({ text }) => text));
  return table && table.columns.time >= 0 ? { names, table } : null;
}

/** A short cell may not reach a name that is centred, but the longest that starts in the same place does. */
function columnIndexes(cells: readonly Cell[], names: readonly Cell[]): Map<Cell, number> {
  return new Map(
    groupsOf(cells, ({ x }) => `${Math.round(x)}`).flatMap((aligned) => {
      const [left, right] = [aligned[0].x, Math.max(...aligned.map(rightEdge))];
      const overlapWith = (name: Cell) => Math.min(right, rightEdge(name)) - Math.max(left, name.x);
      const name = names.find((each) => overlapWith(each) > 0) ?? bestOf(names, overlapWith) ?? names[0];
      return aligned.map((cell) => [cell, names.indexOf(name)]);
    }),
  );
}

/** A song's cells may be merged over all its rows. They go with the time at which the song begins. */
function songCellsByTime(cells: readonly Cell[], times: readonly Cell[]): Map<Cell, Cell[]> {
  const msOf = ({ text }: Cell) => leadingTime(text).ms;
  const songs = runsOf(times, (time, run) => msOf(time) > msOf(run[run.length - 1]));
  const isBesideFirstTime = cells.some(({ y, size }) => Math.abs(y - times[0].y) < size / 2);
  // Times that run on through the class never start again.
  const starts = songs.length === 1 && isBesideFirstTime ? times : songs.map(([first]) => first);
  return new Map(
    starts.map((start, order) => {
      const [top, bottom] = [start.y, starts[order + 1]?.y ?? Infinity].map((y) => y - start.size);
      const own = cells.filter(({ y }) => y > top && y <= bottom);
      return [start, groupsOf(own, ({ text }) => text).map(([cell]) => cell)];
    }),
  );
}

function readUnder({ names, table }: Head, printed: readonly PrintedRow[], page: number): FlowRow[] {
  const cells = printed.flatMap((row) => row.cells);
  const columnOf = columnIndexes(cells, names);
  const { time, number, song, artist, length } = table.columns;
  const times = cells.filter((cell) => columnOf.get(cell) === time && isTime(cell));
  const last = times.at(-1);
  if (!last) return withoutTimes(asFlow(printed, page));

  const isOfSong = (cell: Cell) =>
    [number, song, artist, length].includes(columnOf.get(cell) ?? NaN) &&
    cell.y < last.y + LAST_ROW * last.size;
  const songCells = songCellsByTime(cells.filter(isOfSong), times);
  const rows = rowsOf(cells.filter((cell) => !isOfSong(cell)));
  const placed = times.map((cell) => ({ cell, index: rows.findIndex((row) => row.cells.includes(cell)) }));

  return aroundEntries({ rows, times: placed }, page, (own, order) => {
    const nextHeading = own.filter((cell) => columnOf.get(cell) === time && !isTime(cell));
    const all = [
      ...(songCells.get(times[order]) ?? []),
      ...own.filter((cell) => !nextHeading.includes(cell)),
    ];
    const fields = names.map((_, at) => joinedText(all.filter((cell) => columnOf.get(cell) === at)));
    const lines = [
      ...table.read(fields),
      ...nextHeading.map(({ text }): TableLine => ({ text, isHeading: true })),
    ];
    return lines.map(({ text, isHeading = false, timed }) => ({
      ...rowOf([{ ...times[order], text }]),
      page,
      apart: isHeading,
      timed,
    }));
  });
}

/** Gives a reader for the pages in order, since a table may run on with no names above it. Null for a page with none. */
export function cueTableReader() {
  let head: Head | null = null;
  return (rows: readonly PrintedRow[], page: number): FlowRow[] | null => {
    if (!rows.some(headOf) && !(head && rows.some(({ cells }) => cells.length > 1 && cells.some(isTime))))
      return null;
    return runsOf(rows, (row) => !headOf(row)).flatMap((run) => {
      const own = headOf(run[0]);
      head = own ?? head;
      return head ? readUnder(head, run.slice(own ? 1 : 0), page) : withoutTimes(asFlow(run, page));
    });
  };
}
