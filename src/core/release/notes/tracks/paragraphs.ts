import { fontOfWords, joinedLines, rightEdge } from '../rows';
import type { Cell, FlowRow, PrintedRow } from '../types';
import { isTableHead, readSong } from './headings';

const WEIGHT_LABELS = [
  String.raw`weight ?selection\b:?`,
  '(?:weights?|equipment(?: needed)?)(?: ?[:=]|$)',
  '(?:weights|equipment) [-–—] ',
  '(?:kit|props?|gewichte?|material|matériel|poids|pesos?) ?:',
];
const LABELS = {
  weight: new RegExp(`^(?:${WEIGHT_LABELS.join('|')}) ?`, 'i'),
  focus: /^(?:track ?focus\b:?|focus(?: ?:|$)) ?/i,
};
const OTHER_LABEL = /^(?:COACHING|TECHNIQUE|TIPS|NOTES|(?:BLOCK|SET|LAYER) \d)[^a-z]*$/;
const MOST_ROWS = 8;

const isLabel = ({ text }: Cell) =>
  LABELS.weight.test(text) || LABELS.focus.test(text) || OTHER_LABEL.test(text);

export const startsWithLabel = (row: PrintedRow): boolean => isLabel(row.cells[0]);

const CAPITALS_FIRST = /^\p{Lu}{3,}(?!\p{Ll})/u;
const COLON_FIRST = /^\p{L}[\p{L} ]{1,20}:/u;

const sameType = (a: Cell, b: Cell) => a.font === b.font && a.size === b.size;

/** An unknown label shares the type, the capitals or the colon that set `label` off from `first`, its text. */
function isLikeLabel(cell: Cell, label: Cell, first: Cell): boolean {
  const sharesOnly = (form: RegExp) =>
    form.test(cell.text) && form.test(label.text) && !form.test(first.text);
  const sameCase = CAPITALS_FIRST.test(cell.text) === CAPITALS_FIRST.test(label.text);
  return (
    sameType(cell, label) &&
    sameCase &&
    (!sameType(first, label) || sharesOnly(CAPITALS_FIRST) || sharesOnly(COLON_FIRST))
  );
}

/** The lines beside and under a label, whose rows are added to `used`. Another paragraph may stand next to it. */
function linesUnder(label: RegExp, rows: readonly FlowRow[], mostRows: number, used: Set<FlowRow>): string[] {
  const start = rows.findIndex(
    (row) => !row.timed && row.cells.some((c) => label.test(c.text)) && !isTableHead(row),
  );
  const labelCell = rows[start]?.cells.find((cell) => label.test(cell.text));
  if (!labelCell) return [];
  const isTwin = (cell: Cell) =>
    cell.y === labelCell.y &&
    cell.font !== '' &&
    sameType(cell, labelCell) &&
    /^[\p{Lu} ]+$/u.test(cell.text);
  const neighbour = rows
    .slice(Math.max(0, start - MOST_ROWS), start + MOST_ROWS)
    .flatMap((row) => row.cells)
    .find((cell) => cell.x >= rightEdge(labelCell) && (isLabel(cell) || isTwin(cell)));
  const within = (row: PrintedRow) =>
    row.cells.filter(({ x, size }) => x > labelCell.x - size && x < (neighbour?.x ?? Infinity) - size);
  const lineOf = (cells: Cell[]) => ({
    ...cells[cells.length - 1],
    font: fontOfWords(cells),
    text: cells
      .map((cell) => cell.text)
      .join(' ')
      .replace(label, ''),
  });

  const lines = [lineOf([labelCell, ...within(rows[start]).filter(({ x }) => x > labelCell.x)])].filter(
    ({ text }) => text,
  );
  used.add(rows[start]);
  for (const row of rows.slice(start + 1, start + 1 + Math.max(mostRows, 1 - lines.length))) {
    const cells = within(row);
    const ended = row.page !== rows[start].page || (row.apart && lines.length > 0);
    if (ended || row.timed || cells.some(isLabel) || isTableHead(row) || readSong(row)) break;
    if (cells.length === 0) continue;
    if (lines.length > 0 && isLikeLabel(cells[0], labelCell, lines[0])) break;
    lines.push(lineOf(cells));
    used.add(row);
  }
  return lines.map(({ text }) => text);
}

/** A track's weight and focus, and the rows that they take. Where no times end a paragraph, it has one line. */
export function readParagraphs(rows: readonly FlowRow[], isUntimed: boolean) {
  const used = new Set<FlowRow>();
  const [weights, focus] = [LABELS.weight, LABELS.focus].map((label) =>
    linesUnder(label, rows, isUntimed ? 0 : MOST_ROWS, used),
  );
  // A line that starts with a capital is taken for a choice of its own, such as the newcomers' load.
  const weight = weights
    .map((line) => line.replace(/^[•*-] ?/, ''))
    .reduce(
      (text, line) => `${text}${/^\p{Lu}/u.test(line) && /[^:,;.]$/.test(text) ? '; ' : ' '}${line}`,
      '',
    );
  return { weight: joinedLines(weight.trim()), focus: joinedLines(focus.join(' ')), used };
}
