import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { NotesTrack } from '../../src/core/release/notes/types';
import { lengthText } from '../../src/utils/time';

interface Booklet {
  name: string;
  tracks: NotesTrack[];
  /** Each with the positions of its tracks. */
  formats: { minutes: number; tracks: number[] }[];
}

const PAGE = { left: 40, middle: 305, width: 515, top: 40, bottom: 770 };
const COLUMN_WIDTH = 250;
const TABLE = {
  BLOCK: 40,
  TIME: 36,
  PART: 42,
  LYRIC: 85,
  COUNTS: 48,
  SEQ: 28,
  EXERCISE: 110,
  CTS: 26,
  REPS: 34,
  COACHING: 66,
};

/** Prints invented notes in either of the layouts that the reader knows. */
export function notesPdf(
  { name, tracks, formats }: Booklet,
  layout: 'table' | 'columns',
  options: PDFKit.PDFDocumentOptions = {},
): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    info: { CreationDate: new Date(0) },
    ...options,
  });
  const type = (size: number, bold = false) => pdf.font(bold ? 'Helvetica-Bold' : 'Helvetica').fontSize(size);
  const numbered = ({ code, slot }: NotesTrack) =>
    `${code.replace(/^\d(?!\d)/, '0$&')}. ${slot.toUpperCase()}`;

  function newPage(title = '') {
    pdf.addPage();
    type(7).text(`${name} © 2027`, PAGE.left, 810);
    type(20, true).text(title, PAGE.left, PAGE.top).moveDown(0.5);
    type(9);
  }

  function header(track: NotesTrack) {
    newPage(numbered(track));
    pdf.text(`MUSIC ${track.title} ${lengthText(track.durationMs ?? 0)} mins`).moveDown();
    const top = pdf.y;
    const paragraphs = [
      ['TRACK FOCUS', track.focus, PAGE.left],
      ['WEIGHT SELECTION', track.weight, PAGE.middle],
    ] as const;
    for (const [label, text, x] of paragraphs.filter(([, text]) => text !== '')) {
      type(11, true).text(label, x, top);
      type(9).text(text.replaceAll('; ', '\n'), { width: COLUMN_WIDTH });
    }
    return top + 70;
  }

  function tableRow(cells: string[], top: number, bold: (column: number) => boolean) {
    let [x, bottom] = [PAGE.left, top];
    Object.values(TABLE).forEach((width, column) => {
      type(9, bold(column)).text(cells[column], x, top + 4, { width: width - 8 });
      [x, bottom] = [x + width, Math.max(bottom, pdf.y + 4)];
    });
    pdf.rect(PAGE.left, bottom, PAGE.width, 0.2).fill();
    return bottom;
  }

  function table(track: NotesTrack) {
    const head = (top: number) => tableRow(Object.keys(TABLE), top, () => true);
    let y = head(header(track));
    track.lines.forEach(({ printedMs, part, cue, counts, text, reps, detail }, index) => {
      if (y > PAGE.bottom - 40) {
        newPage(numbered(track));
        y = head(pdf.y);
      }
      const block = index % 4 === 0 ? `Set ${index / 4 + 1}` : '';
      y = tableRow(
        [block, lengthText(printedMs), part, cue, counts, 'A', text, '4', reps, detail],
        y,
        (column) => column === 6,
      );
    });
  }

  function columns(track: NotesTrack) {
    const perColumn = Math.min(14, Math.ceil(track.lines.length / 2));
    let top = header(track);
    track.lines.forEach(({ printedMs, part, cue, counts, text, reps, detail }, index) => {
      if (index > 0 && index % (2 * perColumn) === 0) {
        newPage();
        top = PAGE.top;
      }
      const x = index % (2 * perColumn) < perColumn ? PAGE.left : PAGE.middle;
      const music = [lengthText(printedMs), part, cue].filter(Boolean).join(' / ');
      const move =
        index % 2 === 0 ? `A / ${text} 4cts / ${reps.replace('x', 'reps')}` : `A1 / ${reps} ${text}`;
      type(9, true).text(music, x, index % perColumn === 0 ? top : pdf.y + 5, { width: COLUMN_WIDTH });
      type(9).text(`${counts} / ${move}\n${detail}`, { width: COLUMN_WIDTH });
    });
  }

  newPage(name);
  pdf.text(['MUSIC', 'EXPRESS FORMATS', ...tracks.map(numbered)].join('\n'));

  newPage('MUSIC');
  const half = Math.ceil(tracks.length / 2);
  tracks.forEach(({ code, title, artist, durationMs }, index) => {
    const [x, y] = [index < half ? PAGE.left : PAGE.middle, 90 + (index % half) * 55];
    type(9, true).text(`${code} ${title} (${lengthText(durationMs ?? 0)})`, x, y, { width: COLUMN_WIDTH });
    type(9).text(`${artist}\n© 2027 ${artist}`);
  });

  newPage('EXPRESS FORMATS');
  formats.forEach((format, index) => {
    const listed = format.tracks.map((position) => tracks[position]);
    const totalMs = listed.reduce((sum, track) => sum + (track.durationMs ?? 0), 0);
    type(13, true).text(
      `${format.minutes}-MINUTE FORMAT`,
      index % 2 ? PAGE.middle : PAGE.left,
      90 + (index >> 1) * 250,
    );
    type(9).text(
      [...listed.map(({ code, slot }) => `Track ${code} ${slot}`), `Total Time ${lengthText(totalMs)}`].join(
        '\n',
      ),
    );
  });

  tracks.forEach(layout === 'table' ? table : columns);
  pdf.end();
  return buffer(pdf);
}
