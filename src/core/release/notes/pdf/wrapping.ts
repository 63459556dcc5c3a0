// A PDF has lines and no paragraphs. These join up again what was too long for one line.
import { CLOCK } from '../patterns';
import { fontOfWords, rightEdge, rowsOf } from '../rows';
import { isTableHead } from '../tracks/headings';
import type { Cell, PrintedRow } from '../types';

// In multiples of the type size.
const LETTER = 0.6;
const NEXT_LINE = 1.8;
const TALLEST_SONG = 4.5;
const LABEL_GAP = 4;

const MOST_SONGS_ON_A_PAGE = 20;

const SECOND_WORD = /^(focus|selection|mins?|secs?|seconds):?$/i;
const TWO_WORDS = /^(track focus|weight selection|\d+ sec\w*):?$|:\d\d mins?$/i;
const SONG_LENGTH = new RegExp(String.raw`${CLOCK} ?mins?\)?$`, 'i');

export const overlap = (a: Cell, b: Cell): boolean => a.x < rightEdge(b) && b.x < rightEdge(a);

const isUnder = (cell: Cell, above: Cell) =>
  cell.y > above.y && cell.y - above.y < NEXT_LINE * above.size && overlap(cell, above);

export const joinedText = (cells: readonly Cell[]): string =>
  cells.reduce((text, cell) => `${text}${/^$|\S-$/.test(text) ? '' : ' '}${cell.text}`, '');

/** Its first word would have fitted on the line above. */
export function hadRoom(cell: Cell, above: Cell, columnEnd: number): boolean {
  const firstWord = (cell.text.split(' ')[0].length + 1) * LETTER * cell.size;
  return rightEdge(above) + firstWord <= columnEnd - cell.size;
}

/** In the same type as the line above, which had no room for it. */
export const carriesOn = (cell: Cell, above: Cell, columnEnd: number): boolean =>
  cell.size === above.size &&
  fontOfWords([cell]) === fontOfWords([above]) &&
  !hadRoom(cell, above, columnEnd);

const replacing = (cells: readonly Cell[], parts: Cell[], y: number): Cell[] => [
  ...cells.filter((cell) => !parts.includes(cell)),
  { ...parts[0], text: joinedText(parts), y },
];

/** "WEIGHT" over "SELECTION", or "3:12" over "mins". */
function withSecondWord(cells: readonly Cell[], word: Cell): readonly Cell[] {
  const first = cells.find((cell) => isUnder(word, cell) && TWO_WORDS.test(joinedText([cell, word])));
  if (!first) return cells;
  const middle = (first.y + word.y) / 2;
  const centred = cells.some((cell) => Math.abs(cell.y - middle) < 1);
  return replacing(cells, [first, word], centred ? middle : first.y);
}

/** The title lies between its label and its length, or in a column of its own beside them. */
function withSong(cells: readonly Cell[], label: Cell): readonly Cell[] {
  const { x, y, size } = label;
  const near = rowsOf(
    cells.filter((cell) => cell.x > x - size && cell.y > y - size && cell.y < y + TALLEST_SONG * size),
  ).flatMap((row) => row.cells);
  const length = near.find((cell) => SONG_LENGTH.test(cell.text));
  if (!length || length === label || !near.includes(label)) return cells;

  const right = Math.max(
    rightEdge(length),
    rightEdge(label) + (label.text === 'MUSIC' ? LABEL_GAP * size : 0),
  );
  const title: Cell[] = [];
  for (const cell of near.filter((other) => other !== label && other !== length && other.x < right)) {
    const above = title.at(-1);
    const inOwnColumn = above && above.x > x + size && Math.abs(cell.x - above.x) < 1 && isUnder(cell, above);
    const hasLabel = near.some(
      (other) => other !== label && other.x < cell.x && Math.abs(other.y - cell.y) < 1,
    );
    if (cell.y < length.y + size / 2 || (inOwnColumn && !hasLabel)) title.push(cell);
  }
  return replacing(cells, [label, ...title, length], y);
}

/** A page's rows, with each label, length and "MUSIC Title 3:12 mins" in one cell. */
export function unwrappedRows(printed: readonly Cell[]): PrintedRow[] {
  const cells = printed.filter(({ text }) => SECOND_WORD.test(text)).reduce(withSecondWord, printed);
  const labels = rowsOf(cells)
    .filter((row) => !isTableHead(row))
    .flatMap((row) => row.cells.filter(({ text }) => /^MUSIC\b/.test(text)));
  return rowsOf(labels.slice(0, MOST_SONGS_ON_A_PAGE).reduce(withSong, cells));
}
