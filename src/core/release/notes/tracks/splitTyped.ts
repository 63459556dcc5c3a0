import type { Steps } from '../../../analysis/steps';
import { codeParts } from '../../codes';
import { NOTES_LIMITS } from '../limits';
import { readAction } from '../lines/moves';
import { isPart } from '../lines/parts';
import { LEADING_COUNTS } from '../patterns';
import { isMoveOf } from '../times/loneTimes';
import type { FlowRow, TrackRows } from '../types';
import { isTableHead, readHeading, readSong } from './headings';
import { startsWithLabel } from './paragraphs';
import { startsAgain } from './splitBooklet';

/** Enough for a heading over every part of every song. Further paragraphs are not tried as titles. */
const MOST_STARTS = 5 * NOTES_LIMITS.tracks;
const WHOLE_SENTENCE = /^(?=.* \p{Ll}+ )\S+(?: \S+){3,}[.!]$/u;
const CALLED_TRACK = /^(?:Track|TRACK) ?\w+\b(?! \p{Ll})/u;

/** A row that may be a heading, or the place where one is lacking. */
interface Start extends Required<Pick<TrackRows, 'opens'>> {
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

/** With no blank lines, a title between two timed rows looks like detail. The rest of a pasted entry is neither. */
const mayBeBareTitle = (row: FlowRow, above: FlowRow) =>
  canBeTitle(row) && !readAction(row).closed && !above.timed?.rest.includes('/');

/** The rows from `from` up to `to` that stand out from the timed lines, which are set like `body`. */
function* startsAmong(rows: readonly FlowRow[], from: number, to: number, body: FlowRow): Steps<Start[]> {
  const starts: Start[] = [];
  for (let index = from; index < to && starts.length < MOST_STARTS; index++) {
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

/** What stands around a heading's number, such as "Track " and ":". */
const numberStyle = (heading?: FlowRow) =>
  heading?.text
    .match(/^(\D*)\d+\w?(.?)/)
    ?.slice(1)
    .join();

/**
 * Where the times do not start again, a number opens a track if it is higher than the last track's and is typed like
 * a heading. That leaves out a list of contents, and numbered tips under a move.
 */
function markNumbered(starts: readonly Start[]) {
  const haveBlankLines = starts.some(
    ({ heading, number = 0, hasLines }) => hasLines && number > 1 && heading?.apart,
  );
  let last: Start | undefined;
  starts.forEach((start, order) => {
    const { number, heading, hasLines, opens } = start;
    if (number === undefined || !heading) return;
    const looksLikeHeading =
      heading.apart || (!haveBlankLines && numberStyle(heading) === numberStyle(last?.heading));
    // 2B follows 2A.
    const isLettered = /\d[A-Z]/.test(readHeading(heading).code);
    const countsOn = number >= (last?.number ?? 0) + (isLettered ? 0 : 1);
    const next = starts.slice(order + 1).find((other) => other.hasLines && other.number !== undefined);
    const isInContents = !hasLines && number >= (next?.number ?? Infinity);
    const isCalledTrack = hasLines && CALLED_TRACK.test(heading.text);
    if (opens !== 'perhaps' || isCalledTrack || (looksLikeHeading && countsOn && !isInContents)) {
      start.opens = 'surely';
      last = start;
    }
  });
}

/** Looks for headings in each gap between timed rows, and adds a start wherever the times go back. */
function* startsOfTimed(rows: readonly FlowRow[], timedAt: readonly number[]): Steps<Start[]> {
  const times = timedAt.map((index) => rows[index].timed?.ms ?? 0);
  const starts: Start[] = [];
  for (const [order, end] of [...timedAt, rows.length].entries()) {
    const next = (timedAt[order - 1] ?? -1) + 1;
    const [above, row] = [rows[next - 1], rows[end]];
    const from = isMoveOf(above, rows[next]) ? next + 1 : next;
    const found = yield* startsAmong(rows, from, end, rows[timedAt[0]]);
    const isHeaded = found.length > 0;

    // Cues that are listed with all their times need not be in order.
    const isListed = from === end && !row?.apart && (above?.timed?.shared || row?.timed?.shared);
    const goesBack = isHeaded ? times[order] <= times[order - 1] : times[order] < times[order - 1];
    if (order === 0 || (goesBack && !isListed)) {
      if (!isHeaded) found.push(plainStart(rows, from, end));
      const start = found[found.length - 1];
      if (start.opens === 'perhaps' && (isHeaded || row.apart || startsAgain(times, order)))
        start.opens = 'likely';
    } else if (row && !isHeaded && end === from + 1 && mayBeBareTitle(rows[from], above)) {
      found.push(plainStart(rows, from, end));
    }

    const numbered = found.findLast(({ number }) => number !== undefined);
    if (row && numbered) numbered.hasLines = true;
    starts.push(...found.filter(({ opens }) => opens !== 'perhaps' || starts.length < MOST_STARTS));
    // So many tracks will be refused, so the rest need not be looked for.
    if (starts.length > 3 * MOST_STARTS) break;
    yield;
  }
  return starts;
}

/** In notes with no times, a numbered row with nothing under it is a move, unless blank lines set it off. */
function* startsOfUntimed(rows: readonly FlowRow[]): Steps<Start[]> {
  const starts = yield* startsAmong(rows, 0, rows.length, rows[rows.length - 1]);
  return starts.map(({ number, ...start }, order) => {
    const hasLines = (starts[order + 1]?.index ?? rows.length) > start.index + 1;
    const isSetOff = start.heading?.apart && rows[start.index + 1]?.apart;
    return { ...start, hasLines, number: hasLines || isSetOff ? number : undefined };
  });
}

/** Cuts typed notes at every row that could open a track, and says how sure each cut is. */
export function* splitTyped(rows: readonly FlowRow[]): Steps<TrackRows[]> {
  const timedAt = [...rows.keys()].filter((index) => rows[index].timed);
  const starts = yield* timedAt.length > 0 ? startsOfTimed(rows, timedAt) : startsOfUntimed(rows);
  if (rows.length > 0 && starts[0]?.index !== 0) starts.unshift({ index: 0, opens: 'perhaps' });
  markNumbered(starts);
  return starts.map(({ index, heading, opens }, order) => ({
    heading,
    opens,
    rows: rows.slice(index, starts[order + 1]?.index),
  }));
}
