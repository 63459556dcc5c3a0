import { SAMPLE_RATE, synthesise } from '../../../dev/library/synth';
import { encodeWav } from '../../../src/utils/wav';
import { expect, readRecords } from './app';

export const currentMove = (page) => page.getByRole('group', { name: 'Current move' });
export const comingMove = (page) => page.getByRole('group', { name: 'Coming move' });

/** Waits for the time or count until the next cue, such as "4 beats". It looks at every frame, as a count is short. */
export const untilCueIn = (page, left) =>
  page.waitForFunction((label) => document.querySelector(`[aria-label="${label}"]`), `Cue in ${left}`);

/** A minute of music at 128 BPM, in the form that Playwright's file chooser takes. */
export function songFile(title) {
  const samples = synthesise({ bpm: 128, bars: 32, key: 0, seed: 1 });
  return {
    name: `${title}.wav`,
    mimeType: 'audio/wav',
    buffer: Buffer.from(encodeWav(samples, SAMPLE_RATE)),
  };
}

export const untilBeatIsSure = (page) =>
  expect
    .poll(async () => (await readRecords(page, 'tracks')).some(({ beatIsSure }) => beatIsSure), {
      timeout: 30_000,
    })
    .toBe(true);

/** `cues` maps each time, in seconds, to its words. */
export const cueRecords = ({ id, title, artist, durationMs }, cues) =>
  Object.entries(cues).map(([seconds, words]) => ({
    ...{ id: `${id} ${seconds}`, trackId: id, title, artist, durationMs, words },
    startMs: seconds * 1000,
    updatedAt: new Date().toISOString(),
  }));
