// A table as text: a spreadsheet's export, a Markdown table, or columns lined up with spaces.
import { LIMITS } from '../../../../types/limits';
import { tableNamed, type TableLine } from '../namedTable';
import { joinedLines, plainText } from '../rows';

const MOST_LINES_IN_A_ROW = 100;
const SPACES = '  ';
const DELIMITERS = ['\t', '|', ';', ',', SPACES];
/** A spreadsheet puts quotes around a cell that has line breaks in it. */
const OPEN_CELL = /(?:^|[\t;,])"[^"\t;,](?:[^"]|"")*$/;

/** Gives null for a line that is not one of the table's rows. */
export type RowReader = (row: string) => TableLine[] | null;

function fieldsOf(row: string, delimiter: string): string[] {
  if (delimiter === SPACES) return row.trim().split(/ {2,}/);
  const field = new RegExp(
    `[${delimiter}] *(?:"((?:[^"]|"")*)" *(?![^${delimiter}])|([^${delimiter}]*))`,
    'g',
  );
  return [...(delimiter + row).matchAll(field)].map(
    ([, quoted, plain]) => plain ?? quoted.replace(/""/g, '"'),
  );
}

/** A reader for the rows under `head`, if that names a table's columns. */
export function tableHeadedBy(head: string): RowReader | null {
  const delimiter = DELIMITERS.find((each) => head.trim().includes(each));
  if (!delimiter || /\d:\d/.test(head)) return null;
  const tidyFields = (row: string) =>
    fieldsOf(row, delimiter).map((field) => joinedLines(...field.split('\n').map(plainText)));
  const names = tidyFields(head);
  const table = tableNamed(names);
  if (!table) return null;
  return (row) => {
    const fields = tidyFields(row);
    // Among spaces, an empty cell would shift the others.
    const fits =
      delimiter === SPACES ? fields.length === names.length : fields.length > Math.max(1, table.columns.move);
    return fits && /[\p{L}\d]/u.test(row) ? table.read(fields) : null;
  };
}

/** The index of the last line of the table's row that starts at `first`. */
export function rowEnd(lines: readonly string[], first: number): number {
  let [last, row] = [first, lines[first].slice(0, LIMITS.noteLength)];
  while (OPEN_CELL.test(row)) {
    if (last + 1 === lines.length || last - first > MOST_LINES_IN_A_ROW || row.length >= LIMITS.noteLength)
      return first;
    row += `\n${lines[++last].slice(0, LIMITS.noteLength)}`;
  }
  return last;
}
