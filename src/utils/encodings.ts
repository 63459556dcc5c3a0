import { legacyHookDecode } from '@exodus/bytes/encoding-browser.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { bestOf } from './collections';

/** What the detector may choose from. The fewer there are, the less often it errs on a few words. */
interface Encodings {
  /** For the Latin alphabet. */
  latin: string[];
  others: string[];
}

const MULTIBYTE = ['utf-8', 'cp932', 'gb18030', 'big5hkscs', 'cp949'];
const IN_TAGS = { latin: ['cp1252'], others: ['cp1251', ...MULTIBYTE] };
const IN_ARCHIVES = { latin: ['cp850'], others: ['cp866', ...MULTIBYTE] };
const IN_TEXT_FILES = {
  latin: ['cp1252', 'cp1250', 'cp1254', 'mac-roman', 'utf-8', 'utf-16-le', 'utf-16-be'],
  others: ['cp1251', 'cp1253', 'cp1255', 'cp1256', ...MULTIBYTE],
};

/** The detector's scores are close on English text, where a “½” alone would tip it to cp1250. */
const HEAD_STARTS: Record<string, number> = { cp1252: 1.25, 'mac-roman': 1.2 };

/** Three unlike bytes above ASCII, closer than accents stand. Offered Cyrillic, the detector reads "Déjà" as "Dйjа". */
const OTHER_ALPHABET = /(?:([\x80-\xff])(?!\1).?){3}/;

/** Null for bytes that are not text. The detector is slow to load, so it is asked only where there is a choice. */
async function guessEncoding(bytes: Uint8Array, { latin, others }: Encodings): Promise<string | null> {
  const includeEncodings = OTHER_ALPHABET.test(latin1toString(bytes)) ? [...latin, ...others] : latin;
  if (includeEncodings.length === 1) return latin[0];
  const { chardet } = await import('jschardet');
  const guesses = chardet.detectAll(bytes, { includeEncodings, compatNames: false, ignoreThreshold: true });
  const best = bestOf(guesses, ({ encoding, confidence }) => confidence * (HEAD_STARTS[encoding ?? ''] ?? 1));
  return best?.encoding ?? null;
}

/** `text` is null for bytes that are not text. */
export async function decodeText(bytes: Uint8Array, encodings: Encodings = IN_TEXT_FILES) {
  const unicode = legacyHookDecode(bytes);
  if (!/[\0\ufffd]/.test(unicode)) return { text: unicode, isGuessed: false };
  const encoding = await guessEncoding(bytes, encodings);
  const { decode } = await import('iconv-lite/web');
  return { text: encoding && decode(bytes, encoding), isGuessed: true };
}

/** Decodes anew the texts that were read as Latin-1. Together they give the detector more to go on. */
async function decodeTogether(texts: readonly string[], encodings: Encodings): Promise<string[]> {
  const undecoded = texts.filter((text) => /[\x80-\xff]/.test(text) && !/[^\0-\xff]/.test(text));
  const lines = undecoded.map((text) => text.replace(/[\0-\x1f]/g, ' ')).join('\n');
  const decoded = (await decodeText(latin1fromString(lines), encodings)).text?.split('\n');
  return texts.map((text) => decoded?.[undecoded.indexOf(text)] ?? text);
}

/** One file's tags, read as Latin-1. */
export const decodeTags = (tags: readonly string[]) => decodeTogether(tags, IN_TAGS);

/** One archive's names, read as Latin-1. */
export const decodeNames = (names: readonly string[]) => decodeTogether(names, IN_ARCHIVES);
