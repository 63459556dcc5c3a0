import { CODE, codeParts, HIGHEST_TRACK_NUMBER, NUMBER_IN_BRACKETS, tidyCode } from '../codes';
import { compactKey } from '../identity';

interface TrackName {
  code: string;
  /** A number before the code, which gives only the order of the files. */
  fileOrder: number | null;
  /** Empty when the name is only a number. */
  title: string;
}

const AFTER_CODE = String.raw`(?:[ _.):–-]+|$)`;
const RELEASE_FIRST = new RegExp(
  String.raw`^(?!track)\p{L}[\p{L}™_ ]+\d{1,3}[ _-]+(?=track[ _]?\d|\d\d\D)`,
  'iu',
);
/** "Artist - Album - 01 Title" or "Artist - 01 - Title". */
const ARTIST_FIRST = /^\D{2}.* - .+ - (?=[0-3]\d )|^\D{2}.* - (?=[0-3]\d - )/;
const DISC_FIRST = /^\d-(?=\d\d\D)/;
const LEADING_CODE = new RegExp(
  String.raw`^(?:(?:[Aa]udio )?(?:[Tt]rack|TRACK)[ _-]?)?0?(${CODE})${AFTER_CODE}`,
);
const LETTERED_CODE = new RegExp(String.raw`^([A-Z]\d{1,2}[A-Z]|[A-H]\d{1,2}|\d{1,2}[A-C])[ _.-]+(?=.)`);

/** True for what a disc ripper calls a track that it does not know. */
export const isPlaceholderTitle = (title: string): boolean =>
  /^(audio|(audio ?)?track|titel|piste|pista|unknown|untitled)?[ _-]?(\d{1,2})?$|^Track [A-Z]?\d\d?[A-Z]?$/i.test(
    title,
  ) && !/^\d+$/.test(title);

/** Reads "03A Title" or "02 H2A Title". The tag's title tells a code from a title that begins with a digit. */
export function readTrackName(stem: string, taggedTitle = ''): TrackName {
  const name = stem
    .trim()
    .replace(RELEASE_FIRST, '')
    .replace(ARTIST_FIRST, '')
    .replace(DISC_FIRST, '')
    .replace(NUMBER_IN_BRACKETS, '$1. ');
  const spaced = (title: string) => (name.includes(' ') ? title : title.replace(/_/g, ' ')).trim();
  const isTagged = (text: string) => taggedTitle !== '' && compactKey(text) === compactKey(taggedTitle);

  const [lead = '', code = ''] = LEADING_CODE.exec(name) ?? [];
  const number = codeParts(code)?.number ?? Infinity;
  const beginsTitle = /^([1-9]\d?|[I-Z]\d+) $/.test(lead) && isTagged(name);
  if (number > HIGHEST_TRACK_NUMBER || beginsTitle) return { code: '', fileOrder: null, title: spaced(name) };

  const rest = name.slice(lead.length);
  const [secondLead, second] = (/^\d+$/.test(code) && LETTERED_CODE.exec(rest)) || [];
  if (secondLead && second && (/^\D\d+\D$/.test(second) || !isTagged(rest))) {
    return { code: tidyCode(second), fileOrder: number, title: spaced(rest.slice(secondLead.length)) };
  }
  return { code: tidyCode(code), fileOrder: null, title: spaced(rest) };
}
