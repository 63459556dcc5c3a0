import fc from 'fast-check';
import { LIMITS } from '../../../types/limits';
import { createFrameReader, toFrame } from '../frames';
import { orRefusal, SEEDED } from './arbitraries';

function readInChunks(bytes, size) {
  const { push } = createFrameReader();
  let text = null;
  for (let at = 0; at < bytes.length && text === null; at += size) text = push(bytes.subarray(at, at + size));
  return text;
}

const anyText = fc.string({ unit: 'binary' });
const anySize = fc.integer({ min: 1, max: 60 });

test('a frame is the mark, a length and UTF-8', () => {
  expect(Buffer.from(toFrame('é')).toString('hex')).toBe('38414844' + '00000002' + 'c3a9');
});

test('a frame past the limit is refused from its header alone', () => {
  expect(readInChunks(toFrame('x'.repeat(LIMITS.bundleBytes)), 1400)).toHaveLength(LIMITS.bundleBytes);
  expect(() => readInChunks(toFrame('x'.repeat(LIMITS.bundleBytes + 1)).subarray(0, 8), 8)).toThrow('256 KB');
});

test('fuzz: text survives any chunking, and a frame cut short gives nothing', () => {
  const check = (text, size, cut) => {
    expect(readInChunks(toFrame(text), size)).toBe(text);
    expect(readInChunks(toFrame(text).subarray(0, -cut), size)).toBeNull();
  };
  fc.assert(fc.property(anyText, anySize, anySize, check), SEEDED);
});

test('fuzz: damaged bytes read the same however they are chunked', () => {
  const check = (text, size, at, byte, tail) => {
    const bytes = Uint8Array.from([...toFrame(text), ...tail]);
    bytes[at % bytes.length] = byte;
    expect(orRefusal(() => readInChunks(bytes, size))).toBe(
      orRefusal(() => readInChunks(bytes, bytes.length)),
    );
  };
  fc.assert(fc.property(anyText, anySize, fc.nat(), fc.nat(255), fc.uint8Array(), check), SEEDED);
});
