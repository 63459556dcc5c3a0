import { joined, quiet } from '../../../../test/support/madeUpSound';
import { SAMPLE_RATE } from '../../../types/media';
import { createLoudnessMeter } from '../loudness';
import { runSteps } from '../steps';

const tone = (seconds, peak) =>
  quiet(seconds).map((_, at) => peak * Math.sin((2 * Math.PI * 400 * at) / SAMPLE_RATE));

function measure(samples, chunkLength = samples.length) {
  const meter = createLoudnessMeter();
  for (let at = 0; at < samples.length; at += chunkLength)
    runSteps(meter.push(samples.subarray(at, at + chunkLength)));
  return runSteps(meter.finish());
}

test('a tone 20 dB below full scale reads as R128 reads it, whatever the chunks', () => {
  expect(measure(tone(3, 0.1)).loudness).toBeCloseTo(-23.7, 0);
  expect(measure(tone(3, 0.1), 333)).toEqual(measure(tone(3, 0.1)));
});

test('silence and quiet passages show in the waveform, but not in the loudness', () => {
  const { loudness, waveform } = measure(joined(quiet(10), tone(20, 0.1), tone(10, 0.01)));
  expect(loudness).toBeCloseTo(-23.7, 0);
  expect([waveform[0], waveform[100], waveform.at(-1)]).toEqual([0, 1, 0.1]);
});

test.each([0, 2])('%d s of silence have no loudness and a flat waveform', (seconds) => {
  expect(measure(quiet(seconds))).toEqual({ loudness: null, waveform: Array(200).fill(0) });
});
