import { runsOf } from '../../../../utils/collections';
import { rightEdge, rowsOf } from '../rows';
import { isTableHead } from '../tracks/headings';
import { startsWithLabel } from '../tracks/paragraphs';
import type { Cell, PrintedRow } from '../types';

// In multiples of the type size.
const REACH = 10;
const PADDING = 0.15;

const MOST_LABELS_ON_A_PAGE = 40;

/** Where the paragraph begins that `label` stands in the middle of, or else where the label is. */
function paragraphTop(label: Cell, cells: readonly Cell[]): number {
  const near = cells.filter(({ x, y }) => x > rightEdge(label) && Math.abs(y - label.y) < REACH * label.size);
  const beside = near.find(({ y }) => Math.abs(y - label.y) < label.size);
  const lines = near.filter(({ x }) => Math.abs(x - (beside?.x ?? NaN)) < 1).map(({ y }) => y);
  const lineGap = Math.min(...lines.slice(1).map((y, index) => y - lines[index]));
  const paragraphs = runsOf(lines, (y, run) => y - run[run.length - 1] < lineGap + PADDING * label.size);
  const own = paragraphs.find(
    (run) => Math.abs((run[0] + run[run.length - 1]) / 2 - label.y) < label.size / 3,
  );
  const isShared = (top: number, bottom: number) =>
    cells.some(
      (cell) => cell !== label && Math.abs(cell.x - label.x) < 1 && cell.y > top - 1 && cell.y < bottom + 1,
    );
  return own && !isShared(own[0], own[own.length - 1]) ? own[0] : label.y;
}

/** Moves each label that is centred beside its paragraph up to the paragraph's first line. */
export function withLabelsRaised(rows: readonly PrintedRow[]): PrintedRow[] {
  const cells = rows.flatMap((row) => row.cells);
  const labels = rows
    .filter((row) => startsWithLabel(row) && !isTableHead(row))
    .slice(0, MOST_LABELS_ON_A_PAGE)
    .map((row) => row.cells[0]);
  return rowsOf(
    cells.map((cell) => (labels.includes(cell) ? { ...cell, y: paragraphTop(cell, cells) } : cell)),
  );
}
