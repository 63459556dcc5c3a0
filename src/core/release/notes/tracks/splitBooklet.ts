import { bestOf } from '../../../../utils/collections';
import type { Steps } from '../../../analysis/steps';
import type { FlowRow, TrackRows } from '../types';
import { isFormatHeading } from './formats';
import { isTableHead, readHeading, readSong } from './headings';
import { startsWithLabel } from './paragraphs';

const LATEST_FIRST_LINE_MS = 45_000;
const ROWS_IN_A_HEADER = 30;

/** Of the rows that lead up to `body` on its page, the one most like a track's heading. */
function headingAmong(rows: readonly FlowRow[], body: FlowRow): FlowRow | undefined {
  const isWidowed = (row: FlowRow) =>
    row.size > body.size && row === rows.findLast((other) => other !== body);
  const scored = rows
    .slice(-ROWS_IN_A_HEADER)
    .filter((row) => (row.page === body.page || isWidowed(row)) && !startsWithLabel(row) && !isTableHead(row))
    .map((row) => ({ row, ...readHeading(row) }))
    .filter(
      ({ row, code }) =>
        code !== '' ||
        (!isFormatHeading(row.text) && !readSong(row) && (row.apart || row.size > 1.15 * body.size)),
    );
  return bestOf(
    scored.reverse(),
    ({ row, code, marked }) => row.size / body.size + (code ? 0.1 : 0) + (marked ? 1 : 0),
  )?.row;
}

/** A single misprinted time is no new track: the next line carries on from where the last left off. */
export function startsAgain(times: readonly number[], order: number): boolean {
  const [last, time, next = 0] = [times[order - 1], times[order], times[order + 1]];
  return order === 0 || (time < last && time <= LATEST_FIRST_LINE_MS && (next <= last || time < 5000));
}

/** In a booklet, a track begins at its heading, at its song's name, or where the times start again. */
export function* splitBooklet(rows: readonly FlowRow[]): Steps<TrackRows[]> {
  const timedAt = [...rows.keys()].filter((index) => rows[index].timed);
  const times = timedAt.map((index) => rows[index].timed?.ms ?? 0);
  const starts: { index: number; heading?: FlowRow }[] = [];
  const begin = (heading: FlowRow | undefined, from: number, latest: number) =>
    starts.push({ heading, index: heading ? Math.min(rows.indexOf(heading, from), latest) : latest });

  for (const [order, end] of [...timedAt, rows.length].entries()) {
    let from = order === 0 ? 0 : timedAt[order - 1] + 1;
    const restarts = end < rows.length && startsAgain(times, order);
    const found = starts.length;
    for (let index = from; index < end; index++) {
      yield;
      if (!readSong(rows[index])) continue;
      const after = rows.slice(index + 1, Math.min(end, index + 2)).filter((row) => readHeading(row).marked);
      const heading = headingAmong(rows.slice(from, index + 1), rows[index]) ?? after[0];
      if (heading || restarts) begin(heading, from, index);
      from = index + 1;
    }
    yield;
    if (starts.length > found || end === rows.length) continue;

    const gap = rows.slice(from, end);
    const heading = headingAmong(gap, rows[end]);
    const goesBack = times[order] <= times[order - 1];
    if (
      heading &&
      (restarts || /^\W*track/i.test(heading.text) || (goesBack && readHeading(heading).marked))
    ) {
      begin(heading, from, end);
    } else if (restarts) {
      const label = gap.findIndex(startsWithLabel);
      begin(undefined, from, label < 0 ? end : from + label);
    }
  }
  return starts.map(({ index, heading }, order) => ({
    heading,
    rows: rows.slice(index, starts[order + 1]?.index),
  }));
}
