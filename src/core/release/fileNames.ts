import { CODE, codeParts, tidyCode } from './codes';
import { compactKey } from './identity';

type FileKind = 'audio' | 'video' | 'pdf' | 'text' | 'document' | 'list' | 'archive' | 'other' | 'litter';

const EXTENSIONS: [FileKind, string][] = [
  ['audio', 'mp3|m4a|m4b|m4p|aac|wav|flac|ogg|oga|opus|aiff?|wma'],
  ['video', 'mp4|m4v|mov|mkv|webm'],
  ['pdf', 'pdf'],
  ['text', 'txt|text|md|markdown|lrc|tsv|csv'],
  ['document', 'rtf|docx?|odt|pages|xlsx?|ods|numbers'],
  ['list', 'm3u8?|pls|cue'],
  ['archive', 'zip'],
  ['litter', 'jpe?g|png|gif|webp|heic|bmp|ini|db|log|nfo|sfv|md5|url|lnk|tmp|xml|json|plist|identifier'],
];
const KINDS = EXTENSIONS.map(([kind, list]) => ({ kind, ending: new RegExp(`\\.(${list})$`, 'i') }));
const ENDINGS = new RegExp(`(\\.(${EXTENSIONS.map(([, list]) => list).join('|')})){1,3}$`, 'i');

/** What computers and network drives keep among the user's files. */
const HIDDEN =
  /^(\.(?!\.\.)|~\$)|^(__MACOSX|Icon\r|read[ _-]?me\.(txt|md)|@eaDir|@__thumb|@Recently-Snapshot|[@#$]recycle(\.bin)?|#snapshot|System Volume Information|lost\+found|Network Trash Folder|Temporary Items)$|@Syno\w+$/i;

export const pathParts = (path: string): string[] =>
  path.split(/[\\/]/).filter((part) => part !== '' && part !== '.');

export function kindOf(path: string): FileKind {
  const hidden = pathParts(path).some((part) => HIDDEN.test(part));
  return hidden ? 'litter' : (KINDS.find(({ ending }) => ending.test(path))?.kind ?? 'other');
}

/** Also without a doubled extension. */
export const stemOf = (fileName: string): string => fileName.normalize('NFC').replace(ENDINGS, '');

/** Equal for the names of one song's files in any format. */
export const stemKey = (fileName: string): string => compactKey(stemOf(fileName));

export const extensionOf = (fileName: string): string =>
  fileName.slice(fileName.lastIndexOf('.') + 1).toLowerCase();

interface TrackName {
  code: string;
  /** A number before the code, which gives only the order of the files. */
  fileOrder: number | null;
  /** Empty when the name is only a number. */
  title: string;
}

const HIGHEST_TRACK_NUMBER = 40;
const AFTER_CODE = String.raw`(?:[ _.):–-]+|$)`;
const RELEASE_FIRST = new RegExp(
  String.raw`^(?!track)\p{L}[\p{L}™_ ]+\d{1,3}[ _-]+(?=(track[ _]?)?\d\d\D)`,
  'iu',
);
const DISC_FIRST = /^\d-(?=\d\d\D)/;
const LEADING_CODE = new RegExp(
  String.raw`^(?:(?:[Aa]udio )?(?:[Tt]rack|TRACK)[ _-]?)?0?(${CODE})${AFTER_CODE}`,
);
const LETTERED_CODE = new RegExp(String.raw`^([A-Z]\d{1,2}[A-Z]|[A-H]\d{1,2}|\d{1,2}[A-C])[ _.-]+(?=.)`);

/** True for what a disc ripper calls a track that it does not know. */
export const isPlaceholderTitle = (title: string): boolean =>
  /^((audio ?)?track|titel|piste|pista|unknown|untitled)?[ _-]?(\d{1,2})?$|^Track [A-Z]?\d\d?[A-Z]?$/i.test(
    title,
  ) && !/^\d+$/.test(title);

/** Reads "03A Title" or "02 H2A Title". The tag's title tells a code from a title that begins with a digit. */
export function readTrackName(stem: string, taggedTitle = ''): TrackName {
  const name = stem.trim().replace(RELEASE_FIRST, '').replace(DISC_FIRST, '');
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
