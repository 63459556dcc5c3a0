import { bestOf } from '../../../../utils/collections';
import { isCounts, isTime, LEADING_COUNTS, leadingTime, SENTENCE } from '../patterns';
import { fontOfWords, rightEdge, rowsOf } from '../rows';
import type { Cell, Entry } from '../types';
import type { TimedRow } from './findTable';
import { carriesOn, joinedText, overlap } from './wrapping';

const isWords = ({ text }: Cell) =>
  /\p{L}{2}/u.test(text.replace(LEADING_COUNTS, '').replace(/\d ?(cts?|reps?)$/i, ''));
const isFigure = ({ text }: Cell) => /^[x×]?[\d½¼¾.]+ ?(x|×|cts?|reps?)?$/i.test(text);
const isLetter = ({ text }: Cell) => /^[A-Z][\d¹²³]?$/.test(text);

/** The lines that stand under one another, from left to right. */
export function columnsOf(cells: readonly Cell[]): Cell[][] {
  const columns: Cell[][] = [];
  for (const cell of cells) {
    const above = columns.filter(([top]) => overlap(top, cell));
    const nearest = bestOf(above, ([top]) => -Math.abs(top.x - cell.x));
    if (nearest) nearest.push(cell);
    else columns.push([cell]);
  }
  return columns.sort(([a], [b]) => a.x - b.x);
}

/** Joins a move that was too long for its column with the lines under it. */
function unwrapped(column: Cell[], columnEnd: number, counts: Cell[], figures: Cell[]): Cell[] {
  const isBeside = (cell: Cell, others: Cell[]) =>
    others.some(({ y }) => Math.abs(y - cell.y) < cell.size / 2);
  const paragraphs: Cell[][] = [];
  column.forEach((cell, index) => {
    // Each move of a combination has cts of its own.
    const isNextMove = isBeside(cell, figures) && paragraphs.at(-1)?.some((line) => isBeside(line, figures));
    const starts = index === 0 || isBeside(cell, counts.slice(1)) || isNextMove;
    // With no typeface to go by, the words decide.
    const isCoaching = cell.font === '' && SENTENCE.test(cell.text) && !isCounts(cell);
    if (starts || isCoaching || !carriesOn(cell, column[index - 1], columnEnd)) paragraphs.push([]);
    paragraphs[paragraphs.length - 1].push(cell);
  });
  return paragraphs.map((lines) => ({ ...lines[0], text: joinedText(lines) }));
}

function actionCells(columns: Cell[][], move: Cell[] | undefined, { exerciseEndX }: TimedRow) {
  if (!move) return { actions: columns.flat(), others: [] };
  const [before, after] = [columns.slice(0, columns.indexOf(move)), columns.slice(columns.indexOf(move) + 1)];
  // An interval's work comes before its rest, and may be printed as a time.
  const counts = [...before, ...after].find(([top]) => isCounts(top) || isTime(top))?.filter(isCounts) ?? [];
  const letters = before.find(([top]) => isLetter(top))?.filter(isLetter) ?? [];
  const figures = after.filter(([top]) => isFigure(top)).flatMap((column) => column.filter(isFigure));
  const used = new Set([...move, ...counts, ...letters, ...figures]);
  const moves = unwrapped(move, Math.min(after[0]?.[0].x ?? Infinity, exerciseEndX), counts, figures);
  const besideItsMove = (cell: Cell) => ({
    ...cell,
    y: (moves.findLast(({ y }) => y < cell.y + cell.size / 2) ?? cell).y,
  });
  // Counts that are centred beside several moves belong with the first.
  const leading = counts.map((cell, index) => ({
    ...cell,
    x: 0,
    y: index === 0 ? Math.min(cell.y, move[0].y) : cell.y,
  }));
  return {
    actions: [...leading, ...moves, ...figures.map(besideItsMove)],
    others: columns.map((column) => column.filter((cell) => !used.has(cell))),
  };
}

const reaches = ([top]: Cell[], x: number) => rightEdge(top) > x + top.size / 2;

/** Under its heading, or to the left of one that is centred. With none, it follows the counts. */
function moveAmong(columns: Cell[][], { countsX, exerciseHeading: heading }: TimedRow): Cell[] | undefined {
  const worded = columns.filter((column) => column.some(isWords) && !isLetter(column[0]));
  const afterCounts = worded.filter((column) => reaches(column, countsX));
  if (!heading) return afterCounts[0];
  const possible = countsX < rightEdge(heading) ? afterCounts : worded;
  return (
    possible.find(([top]) => overlap(top, heading)) ??
    possible.findLast(([top]) => top.x < heading.x) ??
    possible[0]
  );
}

/** Sorts the cells of one timed row into what they say of the song and what they say to do. */
export function tableEntry(cells: readonly Cell[], row: TimedRow): Entry {
  const time = row.cell;
  const columns = columnsOf(cells.filter((cell) => cell.x >= rightEdge(time)));
  const move = moveAmong(columns, row);
  const music = columns.filter(
    (column) => !reaches(column, row.countsX) && column[0].x < (move?.[0].x ?? Infinity),
  );
  const { actions, others } = actionCells(
    columns.filter((column) => !music.includes(column)),
    move,
    row,
  );
  const coaching = cells.filter(
    (cell) => cell.y > time.y && overlap(cell, time) && /\p{Ll}/u.test(cell.text),
  );
  return {
    music: [leadingTime(time.text).rest, ...music.map(joinedText)].join('\t'),
    actions: rowsOf(actions).map(({ text, cells }) => ({ text, font: fontOfWords(cells), afresh: true })),
    asides: [...others, coaching].map(joinedText).filter(Boolean),
  };
}
