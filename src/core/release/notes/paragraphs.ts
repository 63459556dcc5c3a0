import { LIMITS } from '../../../types/limits';
import { isTableHead, readSong } from './headings';
import { rightEdge } from './rows';
import type { Cell, FlowRow, Row } from './types';

const LABELS = {
  weight: /^(?:weight ?selection\b:?|(?:weights?|equipment)(?: ?[:=]|$)) ?/i,
  focus: /^(?:track ?focus\b:?|focus(?: ?:|$)) ?/i,
};
const OTHER_LABEL = /^(?:COACHING|TECHNIQUE|TIPS|NOTES|(?:BLOCK|SET|LAYER) \d)[^a-z]*$/;
const MOST_ROWS = 8;

const isLabel = ({ text }: Cell) =>
  LABELS.weight.test(text) || LABELS.focus.test(text) || OTHER_LABEL.test(text);

export const startsWithLabel = (row: Row): boolean => isLabel(row.cells[0]);

/** The lines beside and under a label. Another labelled paragraph may stand next to it. */
function linesUnder(label: RegExp, rows: readonly FlowRow[]): string[] {
  const start = rows.findIndex(
    (row) => !row.timed && !isTableHead(row) && row.cells.some((c) => label.test(c.text)),
  );
  const labelCell = rows[start]?.cells.find((cell) => label.test(cell.text));
  if (!labelCell) return [];
  const neighbour = rows
    .slice(Math.max(0, start - MOST_ROWS), start + MOST_ROWS)
    .flatMap((row) => row.cells)
    .find((cell) => cell.x >= rightEdge(labelCell) && isLabel(cell));
  const within = (row: Row) =>
    row.cells.filter(({ x, size }) => x > labelCell.x - size && x < (neighbour?.x ?? Infinity) - size);
  const textOf = (cells: Cell[]) => cells.map((cell) => cell.text).join(' ');

  const lines = [textOf(within(rows[start])).replace(label, '')].filter(Boolean);
  for (const row of rows.slice(start + 1, start + 1 + MOST_ROWS)) {
    const cells = within(row);
    const ended = row.page !== rows[start].page || (row.apart && lines.length > 0);
    if (ended || row.timed || cells.some(isLabel) || isTableHead(row) || readSong(row)) break;
    if (cells.length > 0) lines.push(textOf(cells));
  }
  return lines;
}

/** A line that starts with a capital is taken for a choice of its own, such as the newcomers' load. */
export const readWeight = (rows: readonly FlowRow[]): string =>
  linesUnder(LABELS.weight, rows)
    .map((line) => line.replace(/^[•*-] ?/, ''))
    .reduce(
      (text, line) => `${text}${/^\p{Lu}/u.test(line) && /[^:,;.]$/.test(text) ? '; ' : ' '}${line}`,
      '',
    )
    .trim()
    .slice(0, LIMITS.noteLength);

export const readFocus = (rows: readonly FlowRow[]): string =>
  linesUnder(LABELS.focus, rows).join(' ').slice(0, LIMITS.noteLength);
