import { readFileSync } from 'node:fs';
import path from 'node:path';

/** In the order of their track numbers. */
export const TONE_FILES = ['mp3', 'm4a', 'aac', 'flac', 'wav', 'aiff', 'ogg', 'opus'].map(
  (type) => `tone.${type}`,
);

export const fixtureBytes = (name) => readFileSync(path.join(__dirname, '../fixtures/audio', name));
