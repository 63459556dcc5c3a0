// An instructor's own table has a row for each song, with all of its timed cues in one cell.
import { bestOf, groupsOf } from '../collections';
import { isTime, leadingTime } from './patterns';
import { rightEdge, rowOf, rowsOf } from './rows';
import { columnsOf } from './tableEntry';
import type { Cell, FlowRow, Row } from './types';
import { carriesOn, joinedText } from './wrapping';

const isCue = (cell: Cell) => isTime(cell) && /\p{L}/u.test(leadingTime(cell.text).rest);
const isNumber = ({ text }: Cell) => /^\d{1,2}[A-Za-z]?\.?$/.test(text);

/** The lines of the cues' column, parted where the times start again. */
function runsOf(lines: readonly Cell[]): Cell[][] {
  const columnEnd = Math.max(...lines.map(rightEdge));
  const runs: Cell[][] = [];
  let lastMs = Infinity;
  lines.forEach((line, index) => {
    const { ms } = isTime(line) ? leadingTime(line.text) : { ms: NaN };
    if (ms <= lastMs || runs.length === 0) runs.push([]);
    const run = runs[runs.length - 1];
    const wraps = /^\p{Ll}/u.test(line.text) && index > 0 && carriesOn(line, lines[index - 1], columnEnd);
    if (wraps) run.push({ ...run[run.length - 1], text: joinedText([...run.splice(-1), line]) });
    else run.push(line);
    if (isTime(line)) lastMs = ms;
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
export function readSongTable(rows: readonly Row[], page: number): FlowRow[] | null {
  const cells = rows.flatMap((row) => row.cells);
  const cues = cells.filter(isCue);
  if (cues.length === 0 || cues.some(({ x, size }) => Math.abs(x - cues[0].x) > size)) return null;
  const [{ x, y: top, size }] = cues;
  const inTable = cells.filter((cell) => cell.y > top - size);
  const beside = inTable.filter((cell) => rightEdge(cell) < x);
  const runs = runsOf(
    rowsOf(inTable.filter((cell) => Math.abs(cell.x - x) <= size)).map((row) => row.cells[0]),
  );

  // A song has one number and one length, however many lines its title takes.
  const columns = columnsOf(beside);
  const anchors =
    columns.find((column, at) => column.every(at === 0 ? isNumber : isTime)) ??
    runs.map((run) => ({ ...run[0], y: beside.find((cell) => cell.y > run[0].y - size)?.y ?? run[0].y }));
  const isBesideCues = beside.some(
    (cell) => /\p{L}/u.test(cell.text) && cell.y < (runs[0]?.at(-1)?.y ?? 0) + size,
  );
  if (!isBesideCues || anchors.length > 2 * runs.length) return null;

  const anchorOf = (cell: Cell) =>
    bestOf(anchors, ({ y }) => (y > cell.y + size ? -Infinity : y)) ?? anchors[0];
  const headings = groupsOf(beside, (cell) => `${anchorOf(cell).y}`).map((group) => {
    const { y } = anchorOf(group[0]);
    const [first] = runs.findLast(([line]) => line.y < y + size) ?? runs[0];
    // A title that is centred in its row stands lower than its first cues.
    const isFirstBeside = anchors.find((anchor) => anchor.y > first.y - size)?.y === y;
    return { ...headingOf(group), y: (isFirstBeside ? first.y : y) - size / 2 };
  });
  return [...headings, ...runs.flat()]
    .sort((a, b) => a.y - b.y)
    .map((cell) => ({ ...rowOf([cell]), page, apart: headings.includes(cell) }));
}
