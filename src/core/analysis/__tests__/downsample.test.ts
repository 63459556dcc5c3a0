import { createDownsampler } from '../downsample';

const secondOf = (hertz, rate) =>
  Float32Array.from({ length: rate }, (_, at) => Math.sin((2 * Math.PI * hertz * at) / rate));

test.each([8000, 22_050, 44_100, 48_000])(
  'a low tone at %d Hz keeps its time and level across chunks',
  (rate) => {
    const input = secondOf(100, rate);
    const lower = createDownsampler(rate, 8000);
    const output = [];
    for (let at = 0; at < rate; at += 1153) output.push(...lower(input.subarray(at, at + 1153)));
    expect(output).toHaveLength(8000);
    expect(Math.max(...secondOf(100, 8000).map((sample, at) => Math.abs(sample - output[at])))).toBeLessThan(
      0.04,
    );
  },
);

test('a tone that would fold down into the bass is removed', () => {
  expect(Math.max(...createDownsampler(8000, 2000)(secondOf(1900, 8000)).subarray(1))).toBeLessThan(0.01);
});
