import { CODE, tidyCode } from '../codes';
import { CLOCK, clockMs, LEADING_COUNTS } from './patterns';
import type { NotesTrack, Row } from './types';

const NUMBERED = new RegExp(
  String.raw`^((?:BONUS|Bonus|EXPRESS|Express|ALTERNATIVE|Alternative) )?((?:TRACK|[Tt]rack) ?)?(${CODE})(?:([.:)](?!\d)| [-–—/]) ?| |$)(.*)$`,
);
const LENGTH_LAST = new RegExp(String.raw` \(?(${CLOCK})\)?(?: ?min(?:ute)?s?)?\)?$`, 'i');
const SONG_WITH_LENGTH = new RegExp(
  String.raw`(?:^|\t)(?:music|song)\b:?\s(.+?)\s[-–|(\s]*(${CLOCK})(?:\s?min|\)?$)`,
  'i',
);
const SONG_ALONE = /^(?:music|song):\s?(.+)$/i;
const COLUMN_NAMES =
  /\b(block|time|music|part|lyrics?|counts?|seq|sequence|exercise|move|cts|reps|sets|work|rest|pace|coaching)\b/gi;

export type Song = Pick<NotesTrack, 'title' | 'durationMs'>;

interface Heading extends Song, Pick<NotesTrack, 'code' | 'slot'> {
  /** "3." or "Track 3", where a bare "3" might begin any sentence. */
  marked: boolean;
}

const sentenceCase = (text: string) =>
  text === text.toUpperCase()
    ? text.toLowerCase().replace(/(?:^|[/&] ?)\p{L}/gu, (s) => s.toUpperCase())
    : text;

/** Reads "03. CHEST", "Track 3: Chest – Title (2:33)" or a bare title. */
export function readHeading(row: Row): Heading {
  const whole = row.text
    .replace(/\t(?:MUSIC|TRACK FOCUS|WEIGHT)\b.*/, '')
    .replace(/\t/g, ' ')
    .replace(/^[#*= ]+|[*=: ]+$| ?[(–-] ?cont(?:inued|’d|'d|\.)?\)?$| continued$/gi, '');
  const [lengthText = '', length] = LENGTH_LAST.exec(whole) ?? [];
  const text = whole.slice(0, whole.length - lengthText.length);
  const durationMs = length ? clockMs(length) : null;
  const numbered = LEADING_COUNTS.test(text) || /^\d+x /.test(text) ? null : NUMBERED.exec(text);
  if (!numbered) return { code: '', slot: sentenceCase(text), title: '', durationMs, marked: false };

  const [, kind = '', word, code, mark, name] = numbered;
  const [slot, ...title] = name.split(/ [-–—] |: /);
  return {
    code: tidyCode(code),
    slot: sentenceCase(kind + slot).trim(),
    title: title.join(' - '),
    durationMs,
    marked: Boolean(word ?? mark),
  };
}

export function isTableHead({ text }: Row): boolean {
  const names = text.match(COLUMN_NAMES) ?? [];
  return names.length >= 2 && !/\d/.test(text) && names.length * 2 >= text.split(/[\s/]+/).length;
}

/** Reads "MUSIC Title 3:12 mins". */
export function readSong(row: Row): Song | null {
  if (!/music|song/i.test(row.text) || isTableHead(row)) return null;
  const [, title, length] = SONG_WITH_LENGTH.exec(row.text) ?? SONG_ALONE.exec(row.text) ?? [];
  return title ? { title: title.replace(/\t/g, ' '), durationMs: length ? clockMs(length) : null } : null;
}
