import { NUMBER_IN_BRACKETS, PRINTED_CODE, tidyCode } from '../../codes';
import { CLOCK, clockMs, LEADING_COUNTS } from '../patterns';
import type { NotesTrack, PrintedRow } from '../types';

const EXTRA_WORD = 'BONUS|Bonus|EXPRESS|Express|ALTERNATIVE|Alternative';
/** "Song 2" alone may be a title, so these need a mark after the number. */
const SONG_WORD = String.raw`(?:SONG|Song|Lied|Titel|Piste|Pista|Canción|Nummer|Låt)(?= ?#?\d+(?:[.:)]| [-–—:]))`;
const AFTER_NUMBER = String.raw`[.:)](?!\d)| [-–—/:]`;
const NUMBERED = new RegExp(
  String.raw`^((?:${EXTRA_WORD}) )?((?:TRACK|[Tt]rack|${SONG_WORD}) ?#?)?(${PRINTED_CODE})(?:(${AFTER_NUMBER}) ?| |$)(.*)$`,
);
const TYPED_CLOCK = String.raw`\d{1,2}[:'’][0-5]\d`;
/** With the bracket or dash before it. A span of time is the track's place in the class, and gives its length too. */
const LENGTH = new RegExp(
  String.raw`(?:,| [-–—|·])? [([]?(${TYPED_CLOCK})(?: ?[-–—] ?(${TYPED_CLOCK}))?(?!\d)[)\]]?(?: ?min(?:ute)?s?\b)?[)\]]?`,
  'gi',
);
const LABEL_BESIDE = /\t(?:MUSIC|TRACK FOCUS|WEIGHT)\b.*/;
const ORNAMENT = /^[#*= ]+|[*=: ]+$/g;
const CONTINUED = / ?[(–-] ?cont(?:inued|’d|'d|\.)?\)?$| continued$/i;
const LONGEST_HEADING = 300;
const SONG_WITH_LENGTH = new RegExp(
  String.raw`(?:^|\t)(?:music|song(?! #?\d+[.:)]))\b:?\s(.{1,200}?)\s[-–|(\s]{0,5}(${CLOCK})(?:\s?min|\)?$)`,
  'i',
);
const SONG_ALONE = /^(?:music|song):\s?(.+)$/i;
const BOOKLET_COLUMNS =
  /\b(block|time|music|part|lyrics?|counts?|seq|sequence|exercise|move|cts|reps|sets|work|rest|pace|coaching)\b/gi;

type PrintedSong = Pick<NotesTrack, 'title' | 'durationMs'>;

interface Heading extends PrintedSong, Pick<NotesTrack, 'code' | 'slot'> {
  /** "3." or "Track 3", where a bare "3" might begin any sentence. */
  marked: boolean;
  /** What follows the length. */
  remark: string;
}

const sentenceCase = (text: string) =>
  text === text.toUpperCase()
    ? text.toLowerCase().replace(/(?:^|[/&] ?)\p{L}/gu, (s) => s.toUpperCase())
    : text;

/** Reads "03. CHEST", "Track 3: Chest – Title (2:33)" or a bare title. */
export function readHeading(row: PrintedRow): Heading {
  const whole = row.text
    .slice(0, LONGEST_HEADING)
    .replace(LABEL_BESIDE, '')
    .replace(/\t/g, ' ')
    .replace(ORNAMENT, '')
    .replace(NUMBER_IN_BRACKETS, '$1. ')
    .replace(CONTINUED, '');
  const lengths = [...whole.matchAll(LENGTH)];
  const length = lengths.find(([text]) => text.includes('(')) ?? lengths.at(0) ?? null;
  const [before, after] = length
    ? [whole.slice(0, length.index), whole.slice(length.index + length[0].length)]
    : [whole, ''];
  const titleFollows = /^ [-–—] /.test(after) && !/ [-–—] |: /.test(before);
  // In "Title (Artist, 3:12)", the bracket has gone with the length.
  const text = titleFollows ? before + after : before.replace(/\([^()]+$/, '$&)');
  const remark = titleFollows ? '' : after.replace(/^[\s,.:;|–—-]+/, '');
  const durationMs = length && (Math.abs(clockMs(length[2] ?? '0') - clockMs(length[1])) || null);
  const numbered = LEADING_COUNTS.test(text) || /^\d+x /.test(text) ? null : NUMBERED.exec(text);
  if (!numbered) return { code: '', slot: sentenceCase(text), title: '', durationMs, marked: false, remark };

  const [, kind = '', word, code, mark, name] = numbered;
  const [slot, ...title] = name.split(/ [-–—] |: /);
  return {
    code: tidyCode(code),
    slot: sentenceCase(kind + slot).trim(),
    title: title.join(' - '),
    durationMs,
    marked: Boolean(word ?? mark),
    remark,
  };
}

export function isTableHead({ text }: PrintedRow): boolean {
  const names = text.match(BOOKLET_COLUMNS) ?? [];
  return names.length >= 2 && !/\d/.test(text) && names.length * 2 >= text.split(/[\s/]+/).length;
}

/** Reads "MUSIC Title 3:12 mins". */
export function readSong(row: PrintedRow): PrintedSong | null {
  if (!/music|song/i.test(row.text) || isTableHead(row)) return null;
  const [, title, length] = SONG_WITH_LENGTH.exec(row.text) ?? SONG_ALONE.exec(row.text) ?? [];
  return title ? { title: title.replace(/\t/g, ' '), durationMs: length ? clockMs(length) : null } : null;
}

/** A booklet's header, as opposed to a typed "Music: Title". */
export const isPrintedSong = (row: PrintedRow): boolean =>
  /(?:^|\t)MUSIC\s/i.test(row.text) && readSong(row) !== null;
