import { encode } from 'iconv-lite/web';
import { decodeNames, decodeTag, decodeText } from '../encodings';

const asLatin1 = (text, encoding) => String.fromCharCode(...encode(text, encoding));

test.each([
  ['utf-8', 'Plié – genoux levés'],
  ['utf-16le', 'Plié'],
  ['utf-16be', 'Plié'],
  ['cp1252', 'Café Neon, don’t stop, 3½x'],
  ['cp1252', 'Größer'],
  ['cp1250', 'Przysiad głęboki, wykrok w tył'],
  ['cp1251', 'Шаг на месте, присед'],
  ['cp932', '足踏み スクワット'],
])('notes in %s', async (encoding, words) => {
  const text = `1. Warm-up\r\n0:00 ${words}\r\n`;
  expect(await decodeText(encode(text, encoding, { addBOM: true }))).toBe(text);
});

test.each([
  ['cp1252', 'Don’t Wait… – LIFT™'],
  ['cp1252', '“Go”'],
  ['cp1252', 'Déjà Vu'],
  ['utf-8', 'Tiësto'],
  ['utf-8', 'さくら'],
  ['cp1251', 'Утренняя зарядка'],
  ['cp932', 'ウォームアップ'],
])('a tag that says Latin-1 and holds %s: %s', async (encoding, text) =>
  expect(await decodeTag(asLatin1(text, encoding))).toBe(text),
);

test.each([
  ['cp850', ['01 Canción.mp3', '02 Coração.mp3']],
  ['cp866', ['01 Разминка.mp3', '02 Присед.mp3']],
  ['cp932', ['音楽/01 さくら.mp3']],
])('an archive’s names in %s', async (encoding, names) =>
  expect(await decodeNames(names.map((name) => asLatin1(name, encoding)))).toEqual(names),
);
