// Notes as instructors write them, whether they were saved as text or as a PDF.
import type { ReleaseName } from '../../../types/release';
import type { Steps } from '../../analysis/steps';
import { isNumbered, readReleaseName } from '../files/releaseName';
import { NOTES_LIMITS } from './limits';
import { withMovesAbove } from './times/loneTimes';
import { mistypedRemark, withCues } from './times/timedRows';
import { isFormatHeading, readFormats } from './tracks/formats';
import { isPrintedSong, readHeading } from './tracks/headings';
import { startsWithLabel } from './tracks/paragraphs';
import { readTracks } from './tracks/readTracks';
import { splitBooklet } from './tracks/splitBooklet';
import { splitTyped } from './tracks/splitTyped';
import type { FlowRow, Notes } from './types';

const ROWS_ABOVE_THE_TRACKS = 30;
/** A label, a tempo or a greeting, whose number is not a release's. */
const NO_NAME = /:|[br]pm\b|[!?]$/i;

/** Each format's heading, with its list as far as the next blank line. A list with timed lines right under it is a track's heading instead. */
function* formatBlocks(rows: readonly FlowRow[]): Steps<FlowRow[][]> {
  const blocks: FlowRow[][] = [];
  let block: FlowRow[] | undefined;
  for (const row of rows) {
    if (row.timed) block?.splice(1);
    if (!row.timed && isFormatHeading(row.text)) blocks.push((block = [row]));
    else if (row.timed || (row.apart && block?.length !== 1)) block = undefined;
    else block?.push(row);
    yield;
  }
  return blocks;
}

/** The last line before the first time is that track's heading, so it cannot be the release's name. */
function nameAbove(flow: readonly FlowRow[]): ReleaseName | null {
  const rows = flow.slice(0, ROWS_ABOVE_THE_TRACKS);
  const body = rows.findIndex(
    (row, index) => row.timed || startsWithLabel(row) || (index > 0 && readHeading(rows[index - 1]).marked),
  );
  const [name = null] = rows
    .slice(0, Math.max(0, body - 1))
    .map((row) => (NO_NAME.test(row.text) || row.bulleted ? null : readReleaseName(row.text)))
    .filter(isNumbered);
  return name;
}

export function* readTyped(rows: readonly FlowRow[]): Steps<Notes> {
  const asTyped = yield* withCues(rows);
  const flow = (yield* withMovesAbove(asTyped)) ?? asTyped;
  const blocks = yield* formatBlocks(flow);
  const inFormats = new Set(blocks.flat());
  const body: FlowRow[] = [];
  const mistyped: string[] = [];
  let isPasted = false;
  for (const row of flow) {
    if (!inFormats.has(row)) body.push(row);
    const remark = mistypedRemark(row);
    if (remark && mistyped.length < NOTES_LIMITS.remarks) mistyped.push(remark);
    isPasted ||= isPrintedSong(row);
    yield;
  }
  const { tracks, remarks } = yield* readTracks(yield* (isPasted ? splitBooklet : splitTyped)(body));
  const formats = yield* readFormats(blocks, remarks);
  if (flow !== asTyped) remarks.push('Each time that stands alone was given to the move above it.');
  return { name: nameAbove(flow), tracks, formats, remarks: [...remarks, ...mistyped] };
}
