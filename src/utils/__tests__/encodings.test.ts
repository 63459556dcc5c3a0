import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import { decodeNames, decodeTags, decodeText } from '../encodings';

function encode(text, encoding) {
  if (/windows|mac|ibm/.test(encoding)) return createSinglebyteEncoder(encoding)(text);
  if (!encoding.startsWith('utf')) return createMultibyteEncoder(encoding)(text);
  const bytes = encoding === 'utf-8' ? Buffer.from(text) : Buffer.from(`\ufeff${text}`, 'utf-16le');
  return new Uint8Array(encoding === 'utf-16be' ? bytes.swap16() : bytes);
}
const asLatin1 = (text, encoding) => String.fromCharCode(...encode(text, encoding));

test.each([
  ['utf-8', 'Plié – genoux levés'],
  ['utf-16le', 'Plié'],
  ['utf-16be', 'Plié'],
  ['windows-1252', 'Café Neon, don’t stop, 3½x'],
  ['windows-1252', 'Größer'],
  ['windows-1252', '•\u00a0\u00a0\u00a0Plié à la seconde, relevé très haut'],
  ['windows-1252', 'Déjà Vu'],
  ['macintosh', 'Don’t stop – it’s “chassé” left, plié – let’s go'],
  ['macintosh', 'Füße schließen, Rücken gerade'],
  ['windows-1250', 'Przysiad głęboki, wykrok w tył'],
  ['windows-1251', 'Шаг на месте, присед'],
  ['shift_jis', '足踏み スクワット'],
])('notes in %s', async (encoding, words) => {
  const text = `1. Warm-up\r\n0:00 ${words}\r\n`;
  expect(await decodeText(encode(text, encoding))).toEqual({
    text,
    isGuessed: !encoding.startsWith('utf'),
  });
});

test.each([
  ['windows-1252', 'Don’t Wait… – LIFT™'],
  ['windows-1252', '“Go”'],
  ['windows-1252', 'Déjà Vu|Beyoncé|B’Day'],
  ['windows-1252', '¿Qué?|Björk|Motörhead'],
  ['windows-1252', 'Coração|Käärijä'],
  ['utf-8', 'Tiësto'],
  ['utf-8', 'さくら'],
  ['windows-1251', 'Утренняя зарядка|ДДТ|Live'],
  ['big5', '七里香|周杰倫'],
  ['shift_jis', 'ウォームアップ'],
])('tags that say Latin-1 and hold %s: %s', async (encoding, text) =>
  expect(await decodeTags(asLatin1(text, encoding).split('|'))).toEqual(text.split('|')),
);

test('tags that were read as Unicode stay as they are', async () => {
  const tags = ['Déjà Vu', 'Кино', 'Sinéad O’Connor', ''];
  expect(await decodeTags(tags)).toEqual(tags);
});

test.each([
  ['utf-8', ['01 Canción.mp3']],
  ['ibm866', ['01 Разминка.mp3', '02 Присед.mp3']],
  ['shift_jis', ['音楽/01 さくら.mp3']],
])('an archive’s names in %s', async (encoding, names) =>
  expect(await decodeNames(names.map((name) => asLatin1(name, encoding)))).toEqual(names),
);

test('an archive’s names in cp850', async () =>
  expect(await decodeNames(['Canci\xa2n', 'Cora\x87\xc6o'])).toEqual(['Canción', 'Coração']));

test('a picture is not text', async () =>
  expect(
    (await decodeText(new Uint8Array(Buffer.from('\x89PNG\r\n\x1a\n\0\0\0\rIHDR', 'latin1')))).text,
  ).toBeNull());
