import type { PdfText } from '../../../types/documents';
import { UserError } from '../../../utils/errors';
import { sumOf } from '../../../utils/numbers';
import { counted } from '../../../utils/text';
import { LIMITS } from '../../../types/limits';
import { readColumns } from './columns';
import { isFormatsPage, readFormats } from './formats';
import { nameInNotes, withoutMargins } from './margins';
import { readMusicList, withListedSongs } from './musicList';
import { cellsOf } from './rows';
import { readTable } from './table';
import { findTable } from './tableShape';
import { readTracks } from './tracks';
import type { Notes, NotesTrack } from './types';
import { unwrappedRows } from './wrapping';

const PROBLEMS = {
  locked: 'It is locked with a password. Save a copy without one and add that.',
  damaged: 'It is damaged, or is not a PDF. Download it again.',
  'too-long': `It has more than ${LIMITS.notesPages} pages.`,
  scanned:
    'It is a scan: its pages are pictures, with no text to read. Add the original PDF, or notes as plain text.',
  unknown:
    'Its layout is unknown: no tracks with timed lines were found in it. Notes as plain text work too.',
};

/** A scanner's app may stamp its name or a number on each page. */
const LETTERS_ON_A_SCAN = 30;

const isNamed = (track: NotesTrack) => track.code !== '' || track.title !== '';

/** Throws a UserError that names the cause when there are no notes to be had. */
export function readPdfNotes(pdf: PdfText): Notes {
  if ('problem' in pdf) throw new UserError(PROBLEMS[pdf.problem]);
  const printed = pdf.pages.map((page) => cellsOf(page.runs));
  const { bodies, margins } = withoutMargins(printed);

  const pages = bodies.map((cells, page) => {
    const { width } = pdf.pages[page];
    const rows = unwrappedRows(cells);
    if (isFormatsPage(rows)) return { rows, width, flow: [] };
    const table = findTable(rows);
    return { rows, width, flow: table ? readTable(table, page) : readColumns(rows, width, page) };
  });
  const { tracks: found, remarks } = readTracks(pages.flatMap((page) => page.flow));
  const hasCounts = (track: NotesTrack) => track.lines.some((line) => line.counts !== '');
  // A timetable has times too, but they do not start near 0:00.
  const isChoreography = (track: NotesTrack) => hasCounts(track) || track.lines[0]?.printedMs < 60_000;
  if (!found.some(isChoreography)) {
    const isScan = printed.every((cells) => sumOf(cells, (cell) => cell.text.length) < LETTERS_ON_A_SCAN);
    throw new UserError(isScan ? PROBLEMS.scanned : PROBLEMS.unknown);
  }

  const tracks = found.some(isNamed) ? found.filter(isNamed) : found;
  const strays = sumOf(found, (track) => (tracks.includes(track) ? 0 : track.lines.length));
  if (strays > 0)
    remarks.push(`${counted(strays, 'timed line')} under no track’s heading had to be left out.`);

  const songs = pages
    .filter(({ flow }) => !flow.some((row) => row.timed))
    .flatMap(({ rows, width }) => readMusicList(rows, width));
  return {
    name: nameInNotes(printed[0], margins),
    tracks: withListedSongs(tracks, songs),
    formats: readFormats(pages.map((page) => page.rows)),
    remarks,
  };
}
