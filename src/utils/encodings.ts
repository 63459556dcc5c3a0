// The fewer candidates the detector has, the less often it errs on a few words.
const EAST_ASIAN = ['cp932', 'gb18030', 'big5hkscs', 'cp949'];
const IN_TAGS = ['utf-8', 'cp1251', 'cp1252', ...EAST_ASIAN];
const IN_TEXT_FILES = [
  ...IN_TAGS,
  'utf-16',
  'utf-16-le',
  'utf-16-be',
  'cp1250',
  'cp1254',
  'cp1255',
  'cp1256',
];
/** Windows names the files in a ZIP archive in the code pages of DOS. */
const IN_ARCHIVES = ['utf-8', 'cp850', 'cp866', ...EAST_ASIAN];

async function decode(bytes: Uint8Array, includeEncodings: string[]): Promise<string | null> {
  const [{ chardet }, iconv] = await Promise.all([import('jschardet'), import('iconv-lite/web')]);
  const { encoding } = chardet.detect(bytes, { includeEncodings, maxBytes: bytes.length + 1 });
  return encoding && iconv.decode(bytes, encoding);
}

/** Null for bytes that are not text. */
export const decodeText = (bytes: Uint8Array): Promise<string | null> => decode(bytes, IN_TEXT_FILES);

const bytesOf = (latin1: string) => Uint8Array.from(latin1, (letter) => letter.charCodeAt(0));

/** Bytes that a library took for Latin-1 show a control code, a sign stuck to an accented capital, or a run of accents. */
export const isGibberish = (text: string): boolean =>
  /[\x80-\x9f]|[\xc2-\xdf][\xa0-\xbf]|[\xa0-\xff]{3}/.test(text) && !/[^\0-\xff]/.test(text);

/** A tag that reads well is not put to the detector, which on so few letters could spoil it. */
export const decodeTag = async (text: string): Promise<string> =>
  (isGibberish(text) && (await decode(bytesOf(text), IN_TAGS))) || text;

/** An archive's names, each given with a letter for each byte. Together they give the detector more to go on. */
export async function decodeNames(names: readonly string[]): Promise<string[] | undefined> {
  const text = names.map((name) => name.replace(/\n/g, ' ')).join('\n');
  return text ? (await decode(bytesOf(text), IN_ARCHIVES))?.split('\n') : [];
}
