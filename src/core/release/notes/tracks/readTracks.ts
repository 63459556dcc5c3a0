import { LIMITS } from '../../../../types/limits';
import { UserError } from '../../../../utils/errors';
import { counted } from '../../../../utils/text';
import type { Steps } from '../../../analysis/steps';
import { NOTES_LIMITS } from '../limits';
import { timedLine, untimedLine } from '../lines/readLine';
import { LEADING_COUNTS } from '../patterns';
import { joinedLines } from '../rows';
import type { FlowRow, Notes, NotesTrack, TrackRows } from '../types';
import { isFormatHeading } from './formats';
import { isTableHead, readHeading, readSong } from './headings';
import { readParagraphs, startsWithLabel } from './paragraphs';

/** Rows past these would not fit in a line's text and detail. */
const ROWS_IN_AN_ENTRY = 40;
const ROWS_IN_A_TRACK = 5 * NOTES_LIMITS.linesInATrack;
const TOO_MANY_LINES = `A track in it has more than ${counted(NOTES_LIMITS.linesInATrack, 'line')}.`;

/** The rows that carry on the entry at `index`. After an interruption, only a row with counts takes it up. */
function runOnRows(rows: readonly FlowRow[], index: number): FlowRow[] {
  const following: FlowRow[] = [];
  let interrupted = false;
  for (let next = index + 1; rows[next] && !rows[next].timed && following.length < ROWS_IN_AN_ENTRY; next++) {
    const row = rows[next];
    const isItsMove = next === index + 1 && rows[index].timed?.rest === '';
    interrupted ||=
      row.apart ||
      (row.size > 1.15 * rows[index].size && !isItsMove) ||
      row.page > rows[index].page + 1 ||
      startsWithLabel(row) ||
      isTableHead(row) ||
      isFormatHeading(row.text) ||
      readSong(row) !== null;
    if (LEADING_COUNTS.test(row.text) && row.page <= rows[index].page + 1) interrupted = false;
    if (!interrupted) following.push(row);
  }
  return following;
}

/** Typed notes keep every row, as focus or detail. Of a booklet's, those that have no place are `unread`. */
function* readTrack({ heading, rows, opens }: TrackRows, isUntimed: boolean) {
  if (rows.length > ROWS_IN_A_TRACK) throw new UserError(TOO_MANY_LINES);
  const named = heading && readHeading(heading);
  const { weight, focus, used } = readParagraphs(rows, isUntimed);
  const track: NotesTrack = {
    code: named?.code ?? '',
    slot: named?.slot ?? '',
    title: named?.title ?? '',
    artist: '',
    durationMs: named?.durationMs ?? null,
    weight,
    focus: joinedLines(named?.remark, focus),
    lines: [],
    ...(opens && { heading: { text: heading?.text ?? '', apart: heading?.apart ?? false, opens } }),
  };
  const unread: string[] = [];
  let hasSong = false;
  for (const [index, row] of rows.entries()) {
    yield;
    const song = row.timed ? null : readSong(row);
    const above = track.lines.at(-1);
    if (row.timed) {
      const following = row.timed.entry ? [] : runOnRows(rows, index);
      for (const each of following) used.add(each);
      const line = timedLine(row.timed, following);
      if (line.text) track.lines.push(line);
      else unread.push(row.text);
    } else if (song) {
      if (!hasSong)
        Object.assign(track, { title: song.title, durationMs: song.durationMs ?? track.durationMs });
      hasSong = true;
    } else if (row.text !== heading?.text && !used.has(row) && !isTableHead(row)) {
      if (!opens) unread.push(row.text);
      else if (isUntimed) track.lines.push(untimedLine(row.text));
      else if (above) above.detail = joinedLines(above.detail, row.text);
      else track.focus = joinedLines(track.focus, row.text);
    }
  }
  if (rows.some((row) => row.timed?.shared)) track.lines.sort((a, b) => a.printedMs - b.printedMs);
  return { track, unread };
}

/** A track's second page may repeat its header. */
function continues(track: NotesTrack, last: NotesTrack): boolean {
  if (last.heading?.opens === 'perhaps') return false;
  const sameHeader =
    track.code === last.code && (track.title === '' ? track.code !== '' : track.title === last.title);
  const isStep = track.heading?.opens === 'perhaps' && track.slot !== last.slot;
  const goesOn = (track.lines[0]?.printedMs ?? Infinity) > (last.lines.at(-1)?.printedMs ?? -1);
  return sameHeader && goesOn && !isStep;
}

const wasCut = ({ weight, focus, lines }: NotesTrack) =>
  Math.max(weight.length, focus.length) >= LIMITS.noteLength ||
  lines.some(({ text, detail }) => Math.max(text.length, detail.length) >= LIMITS.noteLength);

export const nameInRemarks = ({ code, slot, title }: Pick<NotesTrack, 'code' | 'slot' | 'title'>): string =>
  title || slot || `Track ${code}`.trim();

export function* readTracks(groups: readonly TrackRows[]): Steps<Pick<Notes, 'tracks' | 'remarks'>> {
  const isUntimed = groups.every(({ rows }) => rows.every((row) => !row.timed));
  const tracks: NotesTrack[] = [];
  const unread: string[][] = [];
  let count = 0;
  for (const group of groups) {
    const read = yield* readTrack(group, isUntimed);
    const [{ track }, last] = [read, tracks.at(-1)];
    unread.push(read.unread);
    if (last && continues(track, last)) {
      last.lines.push(...track.lines);
      last.weight ||= track.weight;
      last.focus ||= track.focus;
    } else {
      tracks.push(track);
      if (group.opens !== 'perhaps') count++;
    }
    if (count > NOTES_LIMITS.tracks) throw new UserError(`It has more than ${NOTES_LIMITS.tracks} tracks.`);
    if (tracks[tracks.length - 1].lines.length > NOTES_LIMITS.linesInATrack)
      throw new UserError(TOO_MANY_LINES);
  }

  const remarks = tracks
    .filter(wasCut)
    .map(
      (track) =>
        `In “${nameInRemarks(track)}”, a text was cut to ${counted(LIMITS.noteLength, 'character')}.`,
    );
  const left = unread.flat();
  if (left.length > 0) {
    const examples = [...new Set(left)]
      .slice(0, 3)
      .map((text) => `“${text.replace(/\t/g, ' ').slice(0, 30)}”`);
    remarks.push(
      `${counted(left.length, 'row')} with no move had to be left out, such as ${examples.join(', ')}.`,
    );
  }
  return { tracks, remarks };
}
