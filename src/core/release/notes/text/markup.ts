// What Markdown and chat apps put around the words of typed notes.
const MARKS = [
  /^#{1,6} /,
  /\*\*\*?/,
  /(?<![\p{L}\d])__(?=[\p{L}\d])/u,
  /(?<=\S)__(?![\p{L}\d_])/u,
  /`/,
  /\\(?=[-.*_[\]()])/,
];
const MARK = new RegExp(MARKS.map(({ source }) => source).join('|'), 'gu');
const EMPHASIS = /(?<![^\s(])([*_]|==)(?=\S)([^*_]{1,200}?)(?<=\S)\1(?![\p{L}\d])/gu;
const LINK = /\[([^[\]]{1,200})\]\([a-z]+:[^\s)]+\)|\[\[([^[\]]{1,200})\]\]/g;
/** "[08/01/2027, 19:42] Jo: ", with the date and time in either order. */
const CHAT_SENDER = /^\u200e?\[(?=[^\]]*\d[./-]\d+[./-]\d)[\d\s.,:/APM-]{10,30}\] [^:]{1,40}: /i;
const WIDE_DIGIT = /[０-９：]/g;

export const isMarkedAsHeading = (line: string): boolean => /^#{1,6} |^(\*\*|__)[^*_]+\1:?$/.test(line);

export const withoutMarkup = (line: string): string =>
  line
    .replace(CHAT_SENDER, '')
    .replace(LINK, '$1$2')
    .replace(MARK, '')
    .replace(EMPHASIS, '$2')
    .replace(WIDE_DIGIT, (wide) => wide.normalize('NFKC'));
