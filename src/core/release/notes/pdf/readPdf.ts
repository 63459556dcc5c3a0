import type { PdfText } from '../../../../types/documents';
import { LIMITS } from '../../../../types/limits';
import { UserError } from '../../../../utils/errors';
import { sumOf } from '../../../../utils/numbers';
import { counted } from '../../../../utils/text';
import type { Steps } from '../../../analysis/steps';
import { NOTES_LIMITS } from '../limits';
import { EIGHTS_ANYWHERE, isCounts, isTime, leadingTime } from '../patterns';
import { cellsOf } from '../rows';
import { hasTimes, looksLikeChoreography, startsAgainEarly } from '../signs';
import { isFormatsPage, readFormats } from '../tracks/formats';
import { isPrintedSong, readSong } from '../tracks/headings';
import { readTracks } from '../tracks/readTracks';
import { splitBooklet } from '../tracks/splitBooklet';
import { readTyped } from '../typed';
import type { Cell, FlowRow, Notes, NotesTrack, PrintedRow } from '../types';
import { asFlow, readColumns, withoutTimes } from './columns';
import { cueTableReader, headOf } from './cueTable';
import { findTable } from './findTable';
import { unwrappedRows } from './wrapping';
import { withLabelsRaised } from './labels';
import { nameInNotes, withoutMargins } from './margins';
import { readMusicList, withListedSongs } from './musicPage';
import { readTable } from './readTable';
import { readSongTable } from './songTable';

const PROBLEMS = {
  locked: 'It is locked with a password. Save a copy without one and add that.',
  damaged: 'It is damaged, or is not a PDF. Download it again.',
  'too-long': `It has more than ${LIMITS.notesPages} pages.`,
  crowded: `A page of it has more than ${counted(NOTES_LIMITS.cellsOnAPage, 'piece')} of text.`,
  scanned:
    'It is a scan: its pages are pictures, with no text to read. Add the original PDF, or notes as plain text.',
  unknown:
    'Its layout is unknown: no tracks with timed lines were found in it. Notes as plain text work too.',
};

/** A scanner's app may stamp its name or a number on each page. */
const LETTERS_ON_A_SCAN = 30;
/** A timetable has times too, but none as early as a song's first cue. */
const LATEST_FIRST_CUE_MS = 3 * 60_000;

const SONG_COLUMN = /^(?:song|title|track|titel|lied|titre|canción)\b/i;

interface Page {
  rows: PrintedRow[];
  width: number;
  flow: FlowRow[];
}

const isNamed = (track: NotesTrack) => track.code !== '' || track.title !== '';
const startsWithCue = (row: PrintedRow) => isTime(row) && /[\p{L}/]/u.test(leadingTime(row.text).rest);
const headsSongColumn = ({ cells }: PrintedRow) =>
  cells.length > 2 && cells.slice(0, 2).some(({ text }) => SONG_COLUMN.test(text));

/** A list of songs has times too, but they are lengths: none has counts or a move after it. */
const holdsMoves = (rows: readonly PrintedRow[]) =>
  rows.some(
    (row) =>
      startsWithCue(row) ||
      readSong(row) ||
      row.cells.some(isCounts) ||
      EIGHTS_ANYWHERE.test(row.text) ||
      (row.cells.length > 2 && row.cells[0].text.length < 10 && isTime(row.cells[1])),
  );

function flowOf(rows: PrintedRow[], width: number, page: number): FlowRow[] {
  const table = findTable(rows);
  const flow = table ? readTable(table, page) : readColumns(rows, width, page);
  return holdsMoves(rows) ? flow : withoutTimes(flow);
}

function isBooklet(pages: readonly Page[]): boolean {
  const flow = pages.flatMap((page) => page.flow);
  const hasSongColumn = pages.some(({ rows }) => rows.some((row) => headsSongColumn(row) && headOf(row)));
  const isPrintedLine = ({ timed }: FlowRow) =>
    timed?.rest.startsWith('/') || timed?.entry?.actions.some(isCounts);
  return flow.some(isPrintedSong) || (flow.some(isPrintedLine) && !hasSongColumn);
}

function* readBooklet(pages: readonly Page[]): Steps<Omit<Notes, 'name'>> {
  const flow = pages.flatMap((page) => (isFormatsPage(page.rows) ? [] : page.flow));
  const { tracks: found, remarks } = yield* readTracks(yield* splitBooklet(flow));
  const named = found.filter(isNamed);
  const strays = sumOf(found, (track) => (isNamed(track) ? 0 : track.lines.length));
  if (named.length > 0 && strays > 0)
    remarks.push(`${counted(strays, 'timed line')} under no track’s heading had to be left out.`);

  const songs = [];
  for (const page of pages) {
    if (!page.flow.some((row) => row.timed)) songs.push(...readMusicList(page.rows, page.width));
    yield;
  }
  const rows = pages.map((page) => page.rows);
  return {
    tracks: withListedSongs(named.length > 0 ? named : found, songs.slice(0, NOTES_LIMITS.tracks)),
    formats: yield* readFormats(rows, remarks),
    remarks,
  };
}

/** A page that names no columns. Only a table keeps its times: in other rows they are looked for anew. */
function typedRows({ rows, flow }: Page, page: number): FlowRow[] {
  if (rows.some(headsSongColumn)) return withoutTimes(asFlow(rows, page));
  const entries = flow.filter((row) => row.timed?.entry);
  // A bullet, a time and a move make no table.
  if (entries.some(({ cells }) => cells.length > cells.findIndex(isTime) + 2)) return flow;
  const mayHaveColumns = entries.length === 0 && rows.some(startsWithCue);
  return withoutTimes(mayHaveColumns ? flow : asFlow(rows, page));
}

/** An instructor's own notes, as they would be typed. */
function* typedFlow(pages: readonly Page[]): Steps<FlowRow[]> {
  const typed: FlowRow[][] = [];
  const readCueTables = cueTableReader();
  for (const [number, page] of pages.entries()) {
    const rows =
      readSongTable(page.rows, number) ?? readCueTables(page.rows, number) ?? typedRows(page, number);
    typed.push(rows.map((row, index) => (index === 0 ? { ...row, apart: true } : row)));
    yield;
  }
  return typed.flat();
}

/** Throws a UserError that names the cause when there are no notes to be had. */
export function* readPdfNotes(pdf: PdfText): Steps<Notes> {
  if ('problem' in pdf) throw new UserError(PROBLEMS[pdf.problem]);
  const printed: Cell[][] = [];
  for (const { runs } of pdf.pages) {
    const cells = cellsOf(runs);
    if (cells.length > NOTES_LIMITS.cellsOnAPage) throw new UserError(PROBLEMS.crowded);
    printed.push(cells);
    yield;
  }
  const { bodies, margins } = yield* withoutMargins(printed);
  const pages: Page[] = [];
  for (const [page, cells] of bodies.entries()) {
    const [rows, { width }] = [withLabelsRaised(unwrappedRows(cells)), pdf.pages[page]];
    yield;
    pages.push({ rows, width, flow: flowOf(rows, width, page) });
    yield;
  }

  const notes = isBooklet(pages)
    ? { name: null, ...(yield* readBooklet(pages)) }
    : yield* readTyped(yield* typedFlow(pages));
  const startsEarly = (track: NotesTrack) =>
    hasTimes(track) && track.lines[0].printedMs < LATEST_FIRST_CUE_MS;
  const isSure = looksLikeChoreography(notes);
  if (!isSure && !notes.tracks.some(startsEarly)) {
    const isScan = printed.every((cells) => sumOf(cells, (cell) => cell.text.length) < LETTERS_ON_A_SCAN);
    throw new UserError(isScan ? PROBLEMS.scanned : PROBLEMS.unknown);
  }
  return { ...notes, name: isSure || startsAgainEarly(notes) ? nameInNotes(printed[0], margins) : null };
}
