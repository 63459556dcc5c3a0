import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

/** The encodings that the detector may choose from. The fewer there are, the less often it errs on a few words. */
interface Candidates {
  /** For the Latin alphabet, the likeliest first. */
  latin: string[];
  others: string[];
  /** Below this the likeliest is taken. */
  leastConfidence?: number;
}

const MULTIBYTE = ['utf-8', 'cp932', 'gb18030', 'big5hkscs', 'cp949'];
const IN_TAGS = { latin: ['cp1252'], others: ['cp1251', ...MULTIBYTE] };
/** Windows names the files in a ZIP archive in the code pages of DOS. */
const IN_ARCHIVES = { latin: ['cp850'], others: ['cp866', ...MULTIBYTE] };
const IN_TEXT_FILES = {
  latin: ['cp1252', 'cp1250', 'cp1254', 'utf-16', 'utf-16-le', 'utf-16-be'],
  others: ['cp1251', 'cp1253', 'cp1255', 'cp1256', ...MULTIBYTE],
  leastConfidence: 0.05,
};

/**
 * UTF-8 and other alphabets have their bytes above ASCII in runs, where Latin accents stand apart. Offered Cyrillic
 * all the same, the detector reads "Déjà Vu" as "Dйjа Vu". A repeated byte, such as a no-break space, makes no run.
 */
const RUN_OF_BYTES = /[\xc2-\xdf][\x80-\xbf]|(?:([\x80-\xff])(?!\1)){3}/;

async function decode(bytes: Uint8Array, { latin, others, leastConfidence = 0 }: Candidates) {
  const iconv = await import('iconv-lite/web');
  const includeEncodings = RUN_OF_BYTES.test(latin1toString(bytes)) ? [...latin, ...others] : latin;
  if (includeEncodings.length === 1) return iconv.decode(bytes, latin[0]);
  const { encoding, confidence } = (await import('jschardet')).chardet.detect(bytes, { includeEncodings });
  return encoding && iconv.decode(bytes, confidence < leastConfidence ? latin[0] : encoding);
}

/** `text` is null for bytes that are not text. Valid Unicode needs no detector, which is a megabyte to load. */
export async function decodeText(bytes: Uint8Array): Promise<{ text: string | null; isGuessed: boolean }> {
  const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js');
  const unicode = legacyHookDecode(bytes);
  const isGuessed = /[\0\ufffd]/.test(unicode);
  return { text: isGuessed ? await decode(bytes, IN_TEXT_FILES) : unicode, isGuessed };
}

/** Decodes those texts that can have a letter for each byte. Together they give the detector more to go on. */
async function decodeTogether(texts: readonly string[], candidates: Candidates): Promise<string[]> {
  const open = texts.filter((text) => /[\x80-\xff]/.test(text) && !/[^\0-\xff]/.test(text));
  const joined = open.map((text) => text.replace(/[\0-\x1f]/g, ' ')).join('\n');
  const decoded = joined ? (await decode(latin1fromString(joined), candidates))?.split('\n') : [];
  return texts.map((text) => decoded?.[open.indexOf(text)] ?? text);
}

/** One file's tags, read as Latin-1. */
export const decodeTags = (tags: readonly string[]) => decodeTogether(tags, IN_TAGS);

/** One archive's names, read as Latin-1. */
export const decodeNames = (names: readonly string[]) => decodeTogether(names, IN_ARCHIVES);
