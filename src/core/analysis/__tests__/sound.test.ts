import { song } from '../../../../test/support/madeUpSound';
import { SAMPLE_RATE } from '../../../types/media';
import { createDownsampler } from '../downsample';
import { createSoundMaker, joinSounds, SAMPLES_PER_MS } from '../sound';

it('gives what the general downsampler does, wherever the chunks end', () => {
  const samples = song(1, 1);
  const soundOf = createSoundMaker();
  const edges = [0, 1, 1, 3, 1002, 4097];
  const sound = joinSounds(edges.map((edge, index) => soundOf(samples.subarray(edge, edges[index + 1]))));
  const expected = createDownsampler(SAMPLE_RATE, SAMPLES_PER_MS * 1000)(samples);
  expect(sound).toHaveLength(expected.length);
  expect(Math.max(...expected.map((sample, at) => Math.abs(sample * 16_384 - sound[at])))).toBeLessThan(1.01);
});
