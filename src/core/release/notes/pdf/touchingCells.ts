// Where a table's columns nearly touch, a PDF gives neighbouring cells as one. These cut them apart.
import { bestOf } from '../../../../utils/collections';
import { sumOf } from '../../../../utils/numbers';
import { rightEdge } from '../rows';
import type { Cell } from '../types';

const roughWidth = (text: string) =>
  sumOf([...text], (letter) => (/[ijlftrI.,:;'’()/ ]/.test(letter) ? 0.5 : /[mwA-Z]/.test(letter) ? 1.3 : 1));

const xOf = (cell: Cell, index: number) =>
  cell.x + (cell.width * roughWidth(cell.text.slice(0, index))) / roughWidth(cell.text);

const cut = (cell: Cell, index: number, x: number): Cell[] => [
  { ...cell, text: cell.text.slice(0, index).trim(), width: x - cell.x - cell.size / 2 },
  { ...cell, text: cell.text.slice(index), x, width: rightEdge(cell) - x },
];

export function cutAtMatch(cell: Cell, pattern: RegExp): Cell[] {
  const index = cell.text.search(pattern);
  return index > 0 ? cut(cell, index, xOf(cell, index)) : [cell];
}

export const spans = (cell: Cell, x: number): boolean => x > cell.x + 1 && x < rightEdge(cell);

/** Cuts a cell that runs over the start of a column, if one of its words begins about there. */
export function cutAtColumn(cell: Cell, x: number): Cell[] {
  if (!spans(cell, x)) return [cell];
  const wordStarts = [...cell.text.matchAll(/ /g)].map((space) => space.index + 1);
  const index = bestOf(wordStarts, (start) => -Math.abs(xOf(cell, start) - x));
  return index && Math.abs(xOf(cell, index) - x) < cell.size ? cut(cell, index, x) : [cell];
}
