interface Candidates {
  /** The fewer there are, the less often the detector errs on a few words. */
  encodings: string[];
  /** Below this the detector is only guessing, and the first encoding is the likeliest. */
  leastConfidence: number;
}

const EAST_ASIAN = ['cp932', 'gb18030', 'big5hkscs', 'cp949'];
const IN_TAGS = { encodings: ['cp1252', 'utf-8', 'cp1251', ...EAST_ASIAN], leastConfidence: 0.015 };
const IN_TEXT_FILES = {
  encodings: [
    ...IN_TAGS.encodings,
    'utf-16',
    'utf-16-le',
    'utf-16-be',
    'cp1250',
    'cp1253',
    'cp1254',
    'cp1255',
    'cp1256',
  ],
  leastConfidence: 0.05,
};
/** Windows names the files in a ZIP archive in the code pages of DOS. */
const IN_ARCHIVES = { encodings: ['cp850', 'utf-8', 'cp866', ...EAST_ASIAN], leastConfidence: 0.015 };

async function decode(bytes: Uint8Array, { encodings, leastConfidence }: Candidates): Promise<string | null> {
  const { chardet } = await import('jschardet');
  const guess = chardet.detect(bytes, { includeEncodings: encodings });
  const encoding = guess.confidence < leastConfidence ? encodings[0] : guess.encoding;
  return encoding && (await import('iconv-lite/web')).decode(bytes, encoding);
}

/** Null for bytes that are not text. Unicode needs no detector, which is a megabyte to load. */
export async function decodeText(bytes: Uint8Array): Promise<string | null> {
  const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js');
  const text = legacyHookDecode(bytes);
  return /[\0\ufffd]/.test(text) ? decode(bytes, IN_TEXT_FILES) : text;
}

const bytesOf = (latin1: string) => Uint8Array.from(latin1, (letter) => letter.charCodeAt(0));

/** Text wrongly taken for Latin-1 has a control code, a sign stuck to an accented capital, or a run of accents. */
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
