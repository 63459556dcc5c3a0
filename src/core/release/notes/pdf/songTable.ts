// An instructor's own table has a row for each song, with all of its timed cues in one cell.
import { groupsOf } from '../../../../utils/collections';
import { isTime } from '../patterns';
import { rightEdge, rowOf, rowsOf } from '../rows';
import { readTypedLine } from '../times/typedLine';
import type { Cell, FlowRow, PrintedRow } from '../types';
import { asFlow, withoutTimes } from './columns';
import { carriesOn, joinedText } from './wrapping';
import { columnsOf } from './tableEntry';

const isNumber = ({ text }: Cell) => /^\d{1,2}[A-Za-z]?\.?$/.test(text);

/** The times of a cell that starts with a cue. */
function timesIn({ text }: Cell): number[] {
  const typed = readTypedLine(text);
  return typed?.form === 'timeFirst' && !typed.opening && /\p{L}/u.test(typed.cues[0].rest)
    ? typed.cues.map(({ ms }) => ms)
    : [];
}

/** The lines of the cues' column, parted where the times start again. */
function cuesBySong(lines: readonly Cell[]): Cell[][] {
  const columnEnd = Math.max(...lines.map(rightEdge));
  const runs: Cell[][] = [[]];
  let lastMs = -1;
  lines.forEach((line, index) => {
    const times = timesIn(line);
    if (times[0] <= lastMs) runs.push([]);
    const run = runs[runs.length - 1];
    const wraps =
      /^\p{Ll}/u.test(line.text) &&
      times.length === 0 &&
      index > 0 &&
      carriesOn(line, lines[index - 1], columnEnd);
    run.push(wraps ? { ...run[run.length - 1], text: joinedText([...run.splice(-1), line]) } : line);
    lastMs = times.at(-1) ?? lastMs;
  });
  return runs;
}

/** As it would be typed: "2. Title - Artist (3:10) 65". */
function headingOf(cells: readonly Cell[]): Cell {
  const columns = columnsOf(cells).map((column) => ({ ...column[0], text: joinedText(column) }));
  const number = isNumber(columns[0]) ? columns.shift()?.text.replace(/\.?$/, '. ') : '';
  const length = columns.find(isTime);
  const names = columns.filter(({ text }) => /\p{L}/u.test(text));
  const others = columns.filter((column) => column !== length && !names.includes(column));
  const name = names.map(({ text }) => text).join(' - ');
  return {
    ...cells[0],
    text: `${number}${name}${length ? ` (${length.text}) ${joinedText(others)}` : ''}`.trim(),
  };
}

/** Each song's heading and then its cues. Null for any other page. */
export function readSongTable(rows: readonly PrintedRow[], page: number): FlowRow[] | null {
  const cues = rows.flatMap((row) => row.cells).filter((cell) => timesIn(cell).length > 0);
  if (cues.length === 0 || cues.some(({ x, size }) => Math.abs(x - cues[0].x) > size)) return null;
  const [{ x, size }] = cues;
  const isLeft = (cell: Cell) => rightEdge(cell) < x;
  const isInColumn = (cell: Cell) => Math.abs(cell.x - x) <= size;
  const first = rows.findIndex(
    ({ cells }) =>
      cells.includes(cues[0]) || cells.some((cell) => isLeft(cell) && (isNumber(cell) || isTime(cell))),
  );
  const cells = rows.slice(first).flatMap((row) => row.cells);
  const runs = cuesBySong(cells.filter(isInColumn));
  const beside = cells.filter((cell) => !isInColumn(cell));

  // A song has one number and one length, however many lines its title takes.
  const anchors =
    columnsOf(beside.filter(isLeft))
      .find((column, at) => column.every(at === 0 ? isNumber : isTime))
      ?.map(({ y }) => y) ?? runs.map(([line]) => (beside.find((cell) => cell.y > line.y - size) ?? line).y);
  // Headings that stand above their cues make no table.
  const isBesideCues = runs.some((run) =>
    beside.some(
      (cell) =>
        isLeft(cell) &&
        /\p{L}{2}/u.test(cell.text) &&
        cell.y > run[0].y - size / 2 &&
        cell.y < (run.findLast((line) => cues.includes(line))?.y ?? 0) + size / 2,
    ),
  );
  if (!isBesideCues || anchors.length > 2 * runs.length) return null;

  const anchorOf = (cell: Cell) => anchors.findLast((y) => y <= cell.y + size) ?? anchors[0];
  const isCentred = anchors[0] > runs[0][0].y + size / 4;
  const headings = groupsOf(beside, (cell) => `${anchorOf(cell)}`).map((group) => {
    const y = anchorOf(group[0]);
    const [{ y: runY }] = runs.findLast(([line]) => line.y < y + size) ?? runs[0];
    // A title that is centred in its row stands lower than its first cues.
    const isRaised =
      (isCentred || runs[0].length === 1) && anchors.find((other) => other > runY - size) === y;
    return { ...headingOf(group), y: (isRaised ? runY : y) - size / 2 };
  });
  const table = [...headings, ...runs.flat()].sort((a, b) => a.y - b.y);
  // The row above the table names its columns.
  const above = rowsOf(rows.slice(0, first).flatMap((row) => (row.cells.some(isInColumn) ? [] : row.cells)));
  return [
    ...withoutTimes(asFlow(above, page)),
    ...table.map((cell) => ({ ...rowOf([cell]), page, apart: headings.includes(cell) })),
  ];
}
