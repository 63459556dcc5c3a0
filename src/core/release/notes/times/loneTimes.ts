// A time that stands alone on its row usually has its move below it, but some instructors type the move first.
import type { Steps } from '../../../analysis/steps';
import { readHeading } from '../tracks/headings';
import type { FlowRow } from '../types';

const standsAlone = (row?: FlowRow) => row?.timed?.rest === '' && !row.timed.entry;
const canBeMove = (row?: FlowRow) => row !== undefined && !row.timed && !readHeading(row).marked;

/** Whether `row` can be the move of a time that stands alone above it, even after a blank line. */
export const isMoveOf = (above: FlowRow | undefined, row: FlowRow | undefined): boolean =>
  standsAlone(above) && canBeMove(row);

/** Gives each lone time the move above it, if all have one and the last has none below. Null otherwise. */
export function* withMovesAbove(rows: readonly FlowRow[]): Steps<FlowRow[] | null> {
  const [first, last] = [rows.findIndex(standsAlone), rows.findLastIndex(standsAlone)];
  // The first row is a heading.
  if (first < 2 || first === last || canBeMove(rows[last + 1])) return null;
  const joined: FlowRow[] = [];
  let move = '';
  for (const [index, row] of rows.entries()) {
    yield;
    let { apart, timed } = row;
    if (timed && standsAlone(row)) {
      const [above, below] = [rows[index - 1], rows[index + 1]];
      const isSongLength = timed.ms > (below?.timed?.ms ?? Infinity);
      if (isSongLength || !(canBeMove(above) || standsAlone(above))) return null;
      if (canBeMove(above)) {
        joined.pop();
        move = above.text.replace(/:$/, '');
        apart = above.apart;
      }
      timed = { ...timed, rest: move };
    }
    joined.push({ ...row, apart, timed });
  }
  return joined;
}
