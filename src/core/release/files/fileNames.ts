import { compactKey } from '../identity';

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
const HIDDEN = [
  /^\.(?!\.\.)|^~\$/,
  /^read[ _-]?me\.(txt|md)$/i,
  /^(__MACOSX|Icon\r|Network Trash Folder|Temporary Items|System Volume Information|lost\+found)$/i,
  /^(@eaDir|@__thumb|@Recently-Snapshot|#snapshot|[@#$]recycle(\.bin)?)$|@Syno\w+$/i,
];

export const pathParts = (path: string): string[] =>
  path.split(/[\\/]/).filter((part) => part !== '' && part !== '.');

export function kindOf(path: string): FileKind {
  const hidden = pathParts(path).some((part) => HIDDEN.some((name) => name.test(part)));
  return hidden ? 'litter' : (KINDS.find(({ ending }) => ending.test(path))?.kind ?? 'other');
}

/** Also without a doubled extension. */
export const stemOf = (fileName: string): string => fileName.normalize('NFC').replace(ENDINGS, '');

/** Equal for the names of one song's files in any format. */
export const stemKey = (fileName: string): string => compactKey(stemOf(fileName));

export const extensionOf = (fileName: string): string =>
  fileName.slice(fileName.lastIndexOf('.') + 1).toLowerCase();
