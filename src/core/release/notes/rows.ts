import type { TextRun } from '../../../types/documents';
import { LIMITS } from '../../../types/limits';
import { runsOf } from '../../../utils/collections';
import type { Cell, PrintedRow } from './types';

// In multiples of the type size.
const SAME_BASELINE = 0.4;
const WORD_GAP = 0.12;
const CELL_GAP = 0.37;

export const rightEdge = (cell: Cell): number => cell.x + cell.width;

const WORD = /(?<![\p{L}\d])(?!cts?\b|reps?\b)\p{L}{2}/iu;

/** The font that a row's words end in, whatever its counts and reps are set in. */
export function fontOfWords(cells: readonly Cell[]): string {
  const cell = cells.findLast(({ text }) => WORD.test(text)) ?? cells[0];
  return cell.endFont ?? cell.font;
}

export const joinedLines = (...texts: (string | undefined)[]): string =>
  texts.filter(Boolean).join('\n').replace(/\t/g, ' ').slice(0, LIMITS.noteLength);

export const rowOf = (cells: Cell[]): PrintedRow => ({
  cells,
  text: cells
    .map((cell) => cell.text)
    .join('\t')
    .slice(0, LIMITS.noteLength),
  y: cells[0].y,
  size: cells.reduce((largest, cell) => Math.max(largest, cell.size), 0),
});

/** Top to bottom, each from left to right. */
export const rowsOf = (cells: readonly Cell[]): PrintedRow[] =>
  runsOf(
    [...cells].sort((a, b) => a.y - b.y),
    (cell, [first]) => cell.y - first.y <= SAME_BASELINE * Math.max(cell.size, first.size),
  ).map((row) => rowOf(row.sort((a, b) => a.x - b.x)));

/** A heading in widely spaced capitals arrives as "S Q U AT S". */
function closedUp(text: string): string {
  const pieces = text.trim().split(' ');
  const isSpaced =
    pieces.length >= 5 && text.length < 2.5 * pieces.length && /[A-Z]/.test(text) && !/[a-z]/.test(text);
  return isSpaced ? pieces.join('') : text;
}

/** In a typewriter face a space is as wide as a letter, which is wider than many a gap between cells. */
function isTypewriterSpace(left: Cell, right: TextRun): boolean {
  const gap = right.x - rightEdge(left);
  return [left, right].every(({ width, text }) => Math.abs(width / text.length - gap) < 0.06 * gap);
}

/** A PDF breaks its text wherever the typeface changes, or at every word. This joins it up again. */
export function cellsOf(runs: readonly TextRun[]): Cell[] {
  const printed = runs
    .filter((run) => run.text.trim() !== '')
    .map((run) => ({ ...run, text: closedUp(run.text) }));
  return rowsOf(printed).flatMap((row) => {
    const cells: Cell[] = [];
    for (const run of row.cells) {
      const last = cells.at(-1);
      const gap = last ? (run.x - rightEdge(last)) / Math.max(last.size, run.size) : Infinity;
      if (!last || (gap > CELL_GAP && !isTypewriterSpace(last, run))) cells.push(run);
      // Bold is sometimes faked by printing the same text twice.
      else if (gap > -WORD_GAP || !last.text.endsWith(run.text)) {
        last.text += (gap > WORD_GAP ? ' ' : '') + run.text;
        last.width = rightEdge(run) - last.x;
        if (WORD.test(run.text)) last.endFont = run.font;
      }
    }
    return cells.map((cell) => ({ ...cell, text: plainText(cell.text) }));
  });
}

export const plainText = (text: string): string =>
  text
    .slice(0, LIMITS.noteLength)
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
