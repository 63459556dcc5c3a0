import type { PrintedLine } from '../../../types/release';
import { UserError } from '../../../utils/errors';
import { counted } from '../../../utils/text';
import { elapsedText } from '../../../utils/time';
import { NOTES_LIMITS } from '../screening';
import { readEntry, runOnEntry } from './entry';
import { isFormatHeading } from './formats';
import { isTableHead, readHeading, readSong } from './headings';
import { readFocus, readWeight, startsWithLabel } from './paragraphs';
import { LEADING_COUNTS } from './patterns';
import { splitIntoSections, type TrackText } from './sections';
import type { FlowRow, Notes, NotesTrack } from './types';

/** The rows that carry on the entry at `index`. After an interruption, only a row with counts takes it up. */
function runOnRows(rows: readonly FlowRow[], index: number): string[] {
  const following: string[] = [];
  let interrupted = false;
  for (let next = index + 1; next < rows.length && !rows[next].timed; next++) {
    const row = rows[next];
    interrupted ||=
      row.apart ||
      row.size > 1.15 * rows[index].size ||
      row.page > rows[index].page + 1 ||
      startsWithLabel(row) ||
      isTableHead(row) ||
      isFormatHeading(row.text) ||
      readSong(row) !== null;
    if (LEADING_COUNTS.test(row.text) && row.page <= rows[index].page + 1) interrupted = false;
    if (!interrupted) following.push(row.text);
  }
  return following;
}

function readSection({ heading, rows }: TrackText): NotesTrack {
  const named = heading && readHeading(heading);
  const [song] = rows.flatMap((row) => (row.timed ? [] : (readSong(row) ?? [])));
  const lines = rows.flatMap(({ timed }, index): PrintedLine[] =>
    timed ? [readEntry(timed.ms, timed.entry ?? runOnEntry(timed.rest, runOnRows(rows, index)))] : [],
  );
  return {
    code: named?.code ?? '',
    slot: named?.slot ?? '',
    title: song?.title ?? named?.title ?? '',
    artist: '',
    durationMs: song?.durationMs ?? named?.durationMs ?? null,
    weight: readWeight(rows),
    focus: readFocus(rows),
    lines: lines.filter((line) => line.text !== ''),
  };
}

/** A track's second page may repeat its header. */
function continues(track: NotesTrack, last: NotesTrack): boolean {
  const sameHeader =
    track.code === last.code && (track.title === '' ? track.code !== '' : track.title === last.title);
  return sameHeader && (track.lines[0]?.printedMs ?? Infinity) > (last.lines.at(-1)?.printedMs ?? -1);
}

const trackLabel = ({ code, slot, title }: Pick<NotesTrack, 'code' | 'slot' | 'title'>): string =>
  title || slot || `Track ${code}`.trim();

export function readTracks(rows: readonly FlowRow[]): Pick<Notes, 'tracks' | 'remarks'> {
  const tracks: NotesTrack[] = [];
  for (const track of splitIntoSections(rows).map(readSection)) {
    const last = tracks.at(-1);
    if (!last || !continues(track, last)) {
      tracks.push(track);
      continue;
    }
    last.lines = last.lines.concat(track.lines);
    last.weight ||= track.weight;
    last.focus ||= track.focus;
  }
  if (tracks.length > NOTES_LIMITS.tracks)
    throw new UserError(`It has more than ${NOTES_LIMITS.tracks} tracks.`);
  if (tracks.some(({ lines }) => lines.length > NOTES_LIMITS.linesInATrack)) {
    throw new UserError(`A track in it has more than ${counted(NOTES_LIMITS.linesInATrack, 'line')}.`);
  }

  const remarks = tracks.flatMap((track) => {
    const early = track.lines.find((line, index) => line.printedMs < track.lines[index - 1]?.printedMs);
    if (!early) return [];
    track.lines.sort((a, b) => a.printedMs - b.printedMs);
    const time = elapsedText(early.printedMs);
    return `In “${trackLabel(track)}”, ${time} is printed after a later time. The lines were put in order of time.`;
  });
  return { tracks, remarks };
}
