import { CODE, tidyCode } from '../codes';
import { bestOf } from '../collections';
import { CLOCK, EIGHTS_ANYWHERE } from './patterns';
import { rightEdge } from './rows';
import type { Cell, NotesFormat, Row } from './types';

const HEADING = /^[^\d.]{0,30}\b(\d\d)[ ‑–-]?min(?:ute)?s?(?=\b|format)([^.]{0,200})$/i;
const ITEM = new RegExp(
  String.raw`^((?:\p{L}+ )?(?:TRACK|[Tt]rack) ?)?(${CODE})(?:[.:)](?!\d) ?| |$)(.*)$`,
  'u',
);
const CODE_LIST = new RegExp(
  String.raw`(?:^|: ?|[Tt]racks |TRACKS )(${CODE}(?:(?:, ?| ?[&+–-] ?|,? and )${CODE})+)$`,
);
const LENGTH = new RegExp(String.raw`\(?${CLOCK}\)?( ?mins?)?`, 'i');
const TOTAL = /^total\b/i;

interface OpenFormat extends NotesFormat {
  heading: Cell;
  /** It says "Track" or has a total, as a list of contents would not. */
  sure: boolean;
  closed: boolean;
}

export const isFormatHeading = (text: string): boolean =>
  HEADING.test(text) && (/format|express|class|option/i.test(text) || /^\W*\d\d\W?min\w*(:|$)/i.test(text));

export function isFormatsPage(rows: readonly Row[]): boolean {
  const cells = rows.flatMap((row) => row.cells);
  return (
    cells.some((cell) => isFormatHeading(cell.text)) &&
    cells.some((cell) => TOTAL.test(cell.text) || ITEM.exec(cell.text)?.[1]) &&
    !rows.some((row) => EIGHTS_ANYWHERE.test(row.text))
  );
}

/** Reads "1, 2, 4-6". */
function listedCodes(text: string): string[] {
  const [, list] = CODE_LIST.exec(text) ?? [];
  return (list?.split(/, ?(?:and )?| ?[&+] ?| and /) ?? []).flatMap((part) => {
    const [from, to] = part.split(/[–-]/).map(Number);
    return to > from
      ? Array.from({ length: to - from + 1 }, (_, step) => `${from + step}`)
      : [tidyCode(part)];
  });
}

/** Lists stand under their headings, side by side or one after another. */
function formatsOnPage(rows: readonly Row[]): OpenFormat[] {
  const formats: OpenFormat[] = [];
  let open: OpenFormat[] = [];
  for (const row of rows) {
    let item: NotesFormat['items'][number] | undefined;
    const served = new Set<OpenFormat>();
    for (const cell of row.cells) {
      let format = bestOf(open, ({ heading }) => -Math.abs(heading.x - cell.x));
      const isOption = format && format.items.length > 0 && /^option \w+:?$/i.test(cell.text);
      if (isFormatHeading(cell.text) || isOption) {
        const minutes = Number(HEADING.exec(cell.text)?.[1] ?? format?.minutes);
        format = { minutes, items: [], heading: cell, sure: false, closed: false };
        open = [
          ...open.filter(({ heading }) => heading.x > rightEdge(cell) || cell.x > rightEdge(heading)),
          format,
        ];
        formats.push(format);
      }
      if (!format || format.closed) continue;
      const codes = listedCodes(cell.text);
      const [, word, code, name] =
        (format.heading !== cell && !served.has(format) && ITEM.exec(cell.text)) || [];
      if (codes.length > 0 || TOTAL.test(cell.text)) {
        format.items.push(...codes.map((listed) => ({ code: listed, name: '' })));
        format.sure = format.closed = true;
        item = undefined;
      } else if (code) {
        item = {
          code: tidyCode(code),
          name: `${word?.replace(/track ?/i, '') ?? ''}${name}`.replace(LENGTH, '').trim(),
        };
        format.items.push(item);
        format.sure ||= Boolean(word);
        served.add(format);
      } else if (item && format.heading !== cell) {
        item.name = `${item.name} ${cell.text.replace(LENGTH, '')}`.trim();
      }
    }
  }
  return formats;
}

export function readFormats(pages: readonly (readonly Row[])[]): NotesFormat[] {
  const found = pages.flatMap(formatsOnPage).filter((format) => format.items.length > 0);
  const sure = found.filter((format) => format.sure);
  return (sure.length > 0 ? sure : found).map(({ minutes, items }) => ({ minutes, items }));
}
