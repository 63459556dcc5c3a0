import { encodeWav } from '../../src/utils/wav';

const RATE = 8000;

/** An untagged WAV of one steady tone, in the form that Playwright's file chooser takes. */
export function toneFile(title, seconds, hertz = 220) {
  const samples = Float32Array.from(
    { length: seconds * RATE },
    (_, i) => 0.3 * Math.sin((2 * Math.PI * hertz * i) / RATE),
  );
  return { name: `${title}.wav`, mimeType: 'audio/wav', buffer: Buffer.from(encodeWav(samples, RATE)) };
}

/** One file for each title, each at its own pitch. */
export const toneFiles = (titles, seconds) =>
  titles.map((title, index) => toneFile(title, seconds, 200 + index * 30));
