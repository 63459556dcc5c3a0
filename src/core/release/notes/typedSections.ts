import type { Steps } from '../../analysis/steps';
import { codeParts } from '../codes';
import { NOTES_LIMITS } from '../screening';
import { isPart } from './entry';
import { isTableHead, readHeading, readSong } from './headings';
import { readAction } from './moves';
import { startsWithLabel } from './paragraphs';
import { LEADING_COUNTS } from './patterns';
import { startsAgain } from './sections';
import type { FlowRow, Section, Timed } from './types';

/** Enough for a heading over every part of every song. Further paragraphs are not tried as titles. */
const MOST_SECTIONS = 5 * NOTES_LIMITS.tracks;
const WHOLE_SENTENCE = /^(?=.* \p{Ll}+ )\S+(?: \S+){3,}[.!]$/u;

/** A row that may be a heading, or the place where one is lacking. */
interface Start extends Required<Pick<Section, 'opens'>> {
  index: number;
  heading?: FlowRow;
  /** The number of "3." or "Track 3". */
  number?: number;
  hasLines?: boolean;
}

const canBeTitle = (row: FlowRow) =>
  !startsWithLabel(row) &&
  !isTableHead(row) &&
  !readSong(row) &&
  !LEADING_COUNTS.test(row.text) &&
  !WHOLE_SENTENCE.test(row.text);

/** A time that stands alone has its move on the next row, even after a blank line. */
export const waitsForMove = (above: Timed | undefined, row: FlowRow | undefined): boolean =>
  above?.rest === '' && !above.entry && row !== undefined && !row.timed && !readHeading(row).marked;

/** The rows from `from` up to `to` that stand out from the timed lines, which are set like `body`. */
function* startsAmong(rows: readonly FlowRow[], from: number, to: number, body: FlowRow): Steps<Start[]> {
  const starts: Start[] = [];
  for (let index = from; index < to && starts.length < MOST_SECTIONS; index++) {
    const row = rows[index];
    const { code, slot, marked, durationMs } = readHeading(row);
    const standsOut = row.apart || row.size > body.size || row.cells[0].font !== body.cells[0].font;
    if (readSong(row)) {
      if (starts.length === 0) starts.push({ index, opens: 'surely' });
      starts[starts.length - 1].opens = 'surely';
    } else if (marked) {
      // "2. Chorus" counts the parts of one song.
      const number = isPart(slot) ? undefined : codeParts(code)?.number;
      starts.push({ index, heading: row, opens: 'perhaps', number });
    } else if ((durationMs && (standsOut || row.text.includes(')'))) || (standsOut && canBeTitle(row))) {
      const isSubheading =
        starts.length > 0 && !durationMs && row.size <= body.size && (row.bulleted || !row.apart);
      if (!isSubheading) starts.push({ index, heading: row, opens: 'perhaps' });
    }
    yield;
  }
  return starts;
}

/** With nothing that stands out, a track is named by the line above its labels and times. */
function plainStart(rows: readonly FlowRow[], from: number, to: number): Start {
  const label = rows.slice(from, to).findIndex(startsWithLabel);
  const index = label < 0 ? to : from + label;
  return index > from && canBeTitle(rows[index - 1])
    ? { index: index - 1, heading: rows[index - 1], opens: 'perhaps' }
    : { index, opens: 'perhaps' };
}

/**
 * Where the times do not start again, a number opens a track if it counts on from the track before and is set like
 * the other headings. That leaves out a list of contents, and numbered steps under a move.
 */
function markNumbered(starts: readonly Start[]) {
  let last: Start | undefined;
  const markOf = (start?: Start) =>
    start?.heading?.text
      .match(/^(\D*)\d+\w?(.?)/)
      ?.slice(1)
      .join();
  const areApart = starts.some(
    ({ heading, number = 0, hasLines }) => hasLines && number > 1 && heading?.apart,
  );
  starts.forEach((start, order) => {
    const { number, heading, hasLines, opens } = start;
    if (number === undefined || !heading) return;
    const above = starts[order - 1];
    const isUnderStep = above?.opens === 'perhaps' && above.index === start.index - 1;
    const isSetAlike = heading.apart || (!areApart && !isUnderStep && markOf(start) === markOf(last));
    const next = starts.slice(order + 1).find((other) => other.hasLines && other.number !== undefined);
    const step = number - (last?.number ?? 0) + Number(/\d[A-Z]/.test(readHeading(heading).code));
    const countsOn =
      step > 0 && (heading.apart || step <= 2) && (hasLines || number < (next?.number ?? Infinity));
    const isCalledTrack = hasLines && /^(?:Track|TRACK) ?\w+\b(?! \p{Ll})/u.test(heading.text);
    if (opens === 'perhaps' && !isCalledTrack && !(isSetAlike && countsOn)) return;
    start.opens = 'surely';
    last = start;
  });
}

/** Cuts typed notes at every row that could open a track, and says how sure each cut is. */
export function* splitTyped(rows: readonly FlowRow[]): Steps<Section[]> {
  const timedAt = [...rows.keys()].filter((index) => rows[index].timed);
  const times = timedAt.map((index) => rows[index].timed?.ms ?? 0);
  const body = rows[timedAt[0] ?? rows.length - 1];
  const starts: Start[] = [];

  for (const [order, end] of [...timedAt, rows.length].entries()) {
    const [above, row] = [rows[timedAt[order - 1]]?.timed, rows[end]];
    const from = above ? timedAt[order - 1] + (waitsForMove(above, rows[timedAt[order - 1] + 1]) ? 2 : 1) : 0;
    const found = yield* startsAmong(rows, from, end, body);
    const goesBack = times[order] < times[order - 1] + Number(found.length > 0);
    const isListed =
      found.length === 0 && (above?.shared || row?.timed?.shared) && from === end && !row?.apart;
    if (row && (order === 0 || (goesBack && !isListed))) {
      const isSure = found.length > 0 || row.apart || startsAgain(times, order);
      if (found.length === 0) found.push(plainStart(rows, from, end));
      const start = found[found.length - 1];
      if (isSure && start.opens === 'perhaps') start.opens = 'likely';
    }
    // With no blank lines and no new start of the times, a title looks like a line's detail.
    const mayBeTitle = row && end === from + 1 && !readAction(rows[from]).closed;
    if (found.length === 0 && mayBeTitle && !above?.rest.includes('/') && canBeTitle(rows[from]))
      found.push(plainStart(rows, from, end));
    const numbered = found.findLast(({ number }) => number !== undefined);
    if (row && numbered) numbered.hasLines = true;
    starts.push(...found.filter(({ opens }) => opens !== 'perhaps' || starts.length < MOST_SECTIONS));
    // The rest would only add to a count of tracks that is refused already.
    if (starts.length > 3 * MOST_SECTIONS) break;
    yield;
  }

  if (timedAt.length === 0) {
    starts.forEach((start, order) => {
      start.hasLines = (starts[order + 1]?.index ?? rows.length) > start.index + 1;
      const standsAlone = start.heading?.apart && rows[start.index + 1]?.apart;
      if (!start.hasLines && !standsAlone) delete start.number;
    });
  }
  if (rows.length > 0 && starts[0]?.index !== 0) starts.unshift({ index: 0, opens: 'perhaps' });
  markNumbered(starts);
  return starts.map(({ index, heading, opens }, order) => ({
    heading,
    opens,
    rows: rows.slice(index, starts[order + 1]?.index),
  }));
}
