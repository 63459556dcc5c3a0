// A spreadsheet saved as text names its columns in its first row, and can have them in any order.
import { isTime } from '../patterns';

const DELIMITER = /[\t;,]/;
const COLUMNS = {
  number: /^(?:#|no\.?|number|track)$/i,
  song: /^(?:song|title|music|track (?:name|title))\b/i,
  start: /^(?:start|from)\b/i,
  time: /^time/i,
  move: /^(?:move|exercise|cue|choreo|action|drill)/i,
};

/** Gives a function that rewrites a row as it would be typed. Null if `head` does not name a time and a move. */
export function rowRewriter(head: string): ((row: string) => string) | null {
  const [delimiter] = DELIMITER.exec(head) ?? [];
  if (!delimiter) return null;
  const field = new RegExp(`${delimiter}(?:"((?:[^"]|"")*)"|([^${delimiter}]*))`, 'g');
  const fieldsOf = (row: string) =>
    [...(delimiter + row).matchAll(field)].map(([, quoted, plain]) =>
      (plain ?? quoted.replace(/""/g, '"')).trim(),
    );

  const names = fieldsOf(head);
  const [number, song, start, time, move] = Object.values(COLUMNS).map((name) =>
    names.findIndex((each) => name.test(each)),
  );
  const when = start < 0 ? time : start;
  if (when < 0 || move < 0) return null;

  return (row) => {
    const fields = fieldsOf(row);
    const others = fields.filter((_, at) => ![number, song, when, move].includes(at));
    // An end or a length must come straight after the start, or it would be read as another cue.
    const times = [fields[when], ...others.filter((text) => isTime({ text }))];
    const words = [fields[move], ...others.filter((text) => !isTime({ text }))];
    return [[fields[number], fields[song]].filter(Boolean).join('. '), ...times, ...words].join('\t');
  };
}
