import { bestOf } from '../../../../utils/collections';
import type { Steps } from '../../../analysis/steps';
import { CODE, PRINTED_CODE, tidyCode } from '../../codes';
import { NOTES_LIMITS } from '../limits';
import { CLOCK, EIGHTS_ANYWHERE } from '../patterns';
import { rightEdge } from '../rows';
import type { Cell, FlowRow, NotesFormat, PrintedRow } from '../types';

/** Anything about so many minutes, short of a sentence. */
const HEADING = /^[^\d.]{0,30}\b(\d\d)[ ‑–-]?min(?:ute)?s?(?=\b|format)[^.]{0,200}(?:\d\.)?$/i;
/** "Track 3 Chest", "Bonus track 5" or "3. Chest". */
const ITEM = new RegExp(
  String.raw`^((?:\p{L}+ )?(?:TRACKS?|[Tt]racks?) ?)?(${PRINTED_CODE})(?:[.:)](?!\d) ?| |$)(.*)$`,
  'u',
);
/** "1, 2, 4-6" at the end of a line. */
const CODE_LIST = new RegExp(
  String.raw`(?:^|: ?|[Tt]racks |TRACKS )(${CODE}(?:(?:, ?| ?[&+/–-] ?|,? and )${CODE})+)\.?$`,
);
const LENGTH = new RegExp(String.raw`\(?${CLOCK}\)?( ?mins?)?`, 'i');
const TOTAL = /^total\b/i;

type ListRow = PrintedRow & Pick<FlowRow, 'bulleted'>;

interface OpenFormat extends NotesFormat {
  heading: Cell;
  /** It says "Track" or has a total, as a list of contents would not. */
  sure: boolean;
  closed: boolean;
}

export const isFormatHeading = (text: string): boolean =>
  HEADING.test(text) &&
  (/format|express|class|option|version:/i.test(text) || /^\W*\d\d\W?min\w*(:|$)/i.test(text));

export function isFormatsPage(rows: readonly PrintedRow[]): boolean {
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
  const codes = new Set<string>();
  for (const part of new Set(list?.split(/, ?(?:and )?| ?[&+] ?| and /))) {
    const [from, to] = part.split(/[–-]/).map(Number);
    if (to > from) for (let number = from; number <= to; number++) codes.add(`${number}`);
    else codes.add(tidyCode(part));
  }
  return [...codes];
}

/** Lists stand under their headings, side by side or one after another. */
function* formatsOnPage(rows: readonly ListRow[]): Steps<OpenFormat[]> {
  const formats: OpenFormat[] = [];
  let open: OpenFormat[] = [];
  for (const row of rows) {
    yield;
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
      } else if (row.bulleted && /format/i.test(format.heading.text)) {
        format.items.push({ code: '', name: cell.text });
      }
    }
  }
  return formats;
}

/** Says in `remarks` what it leaves out. */
export function* readFormats(
  pages: readonly (readonly ListRow[])[],
  remarks: string[],
): Steps<NotesFormat[]> {
  const [sure, unsure]: OpenFormat[][] = [[], []];
  for (const rows of pages) {
    for (const format of yield* formatsOnPage(rows)) {
      if (format.items.length > 0) (format.sure ? sure : unsure).push(format);
    }
    if (sure.length > NOTES_LIMITS.formats) break;
  }
  const found = sure.length > 0 ? sure : unsure;
  const kept = found.slice(0, NOTES_LIMITS.formats);
  if (kept.length < found.length) remarks.push(`Only its first ${NOTES_LIMITS.formats} formats were read.`);
  if (kept.some(({ items }) => items.length > NOTES_LIMITS.tracks))
    remarks.push(`A format was cut to ${NOTES_LIMITS.tracks} tracks.`);
  return kept.map(({ minutes, items }) => ({ minutes, items: items.slice(0, NOTES_LIMITS.tracks) }));
}
