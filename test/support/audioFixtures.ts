import { readFileSync } from 'node:fs';
import path from 'node:path';

/** In the order of their track numbers. */
export const TONE_FILES = ['mp3', 'm4a', 'aac', 'flac', 'wav', 'aiff', 'ogg', 'opus'].map(
  (type) => `tone.${type}`,
);

export const fixtureBytes = (name) => readFileSync(path.join(__dirname, '../fixtures/audio', name));

const FRAME = { header: [0xff, 0xfb, 0x94, 0], bytes: 384, ms: 24 };

/** A minute of silence at 128 kbit/s, in 960,000 bytes. */
export function minuteMp3({ hasLengthHeader = true } = {}) {
  const frames = 60_000 / FRAME.ms;
  const bytes = Buffer.alloc(frames * FRAME.bytes);
  for (let at = 0; at < bytes.length; at += FRAME.bytes) bytes.set(FRAME.header, at);
  if (hasLengthHeader) {
    bytes.write('Info', 36);
    [0b11, frames - 1, bytes.length].forEach((field, index) => bytes.writeUInt32BE(field, 40 + 4 * index));
  }
  return bytes;
}

/** As a broken download leaves it: `zeros` or `noise` between two shares of its length. */
export function broken(bytes, from, to, filling) {
  for (let at = Math.floor(from * bytes.length), state = 1; at < to * bytes.length; at++) {
    bytes[at] = filling === 'zeros' ? 0 : (state = (state * 48271) % 2147483647) >> 8;
  }
  return bytes;
}
