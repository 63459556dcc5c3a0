import { createFft, createPowerSpectrum } from '../fft';

test.each([2, 8, 16, 128])('an FFT of %d points agrees with the plain sum', (size) => {
  const re = Float32Array.from({ length: size }, (_, at) => Math.sin(at * at));
  const im = re.map((_, at) => Math.cos(at ** 3));
  const sum = (a, b, bin) =>
    a.reduce((total, value, at) => {
      const angle = (2 * Math.PI * bin * at) / size;
      return total + value * Math.cos(angle) + b[at] * Math.sin(angle);
    }, 0);
  const expected = [...re.map((_, bin) => sum(re, im, bin)), ...re.map((_, bin) => sum(im, re, -bin))];
  createFft(size)(re, im);
  expect([...re, ...im]).toEqual(expected.map((value) => expect.closeTo(value, 4)));
});

test.each([3, 8, 13])('a tone in bin %d shows there and beside it only', (tone) => {
  const samples = Float32Array.from({ length: 70 }, (_, at) => Math.sin((2 * Math.PI * tone * at) / 64));
  const power = [...createPowerSpectrum(64)(samples, 5)];
  expect(power).toEqual(power.map((_, bin) => expect.closeTo([1, 0.25][Math.abs(bin - tone)] ?? 0, 4)));
});
