import { encode } from 'iconv-lite/web';
import { decodeNames, decodeTags, decodeText } from '../encodings';

const asLatin1 = (text, encoding) => String.fromCharCode(...encode(text, encoding));

test.each([
  ['utf-8', 'Plié – genoux levés'],
  ['utf-16le', 'Plié'],
  ['utf-16be', 'Plié'],
  ['cp1252', 'Café Neon, don’t stop, 3½x'],
  ['cp1252', 'Größer'],
  ['cp1252', '•\u00a0\u00a0\u00a0Plié à la seconde, relevé très haut'],
  ['cp1250', 'Przysiad głęboki, wykrok w tył'],
  ['cp1251', 'Шаг на месте, присед'],
  ['cp932', '足踏み スクワット'],
])('notes in %s', async (encoding, words) => {
  const text = `1. Warm-up\r\n0:00 ${words}\r\n`;
  expect(await decodeText(encode(text, encoding, { addBOM: true }))).toEqual({
    text,
    isGuessed: encoding.startsWith('cp'),
  });
});

test.each([
  ['cp1252', 'Don’t Wait… – LIFT™'],
  ['cp1252', '“Go”'],
  ['cp1252', 'Déjà Vu|Beyoncé|B’Day'],
  ['cp1252', '¿Qué?|Björk|Motörhead'],
  ['cp1252', 'Coração|Käärijä'],
  ['utf-8', 'Tiësto'],
  ['utf-8', 'さくら'],
  ['cp1251', 'Утренняя зарядка|ДДТ|Live'],
  ['big5', '七里香|周杰倫'],
  ['cp932', 'ウォームアップ'],
])('tags that say Latin-1 and hold %s: %s', async (encoding, text) =>
  expect(await decodeTags(asLatin1(text, encoding).split('|'))).toEqual(text.split('|')),
);

test('tags that were read as Unicode stay as they are', async () => {
  const tags = ['Déjà Vu', 'Кино', 'Sinéad O’Connor', ''];
  expect(await decodeTags(tags)).toEqual(tags);
});

test.each([
  ['cp850', ['01 Canción.mp3', '02 Coração.mp3']],
  ['cp866', ['01 Разминка.mp3', '02 Присед.mp3']],
  ['cp932', ['音楽/01 さくら.mp3']],
])('an archive’s names in %s', async (encoding, names) =>
  expect(await decodeNames(names.map((name) => asLatin1(name, encoding)))).toEqual(names),
);
