/**
 * Lowers the rate of a stream, chunk by chunk, with no delay and no drift. Each sample is shared between the
 * two new ones on either side of it, which is a triangular low-pass filter.
 */
export function createDownsampler(fromRate: number, toRate: number) {
  const gain = toRate / fromRate / fromRate;
  let held = { phase: 0, earlier: 0, later: 0 };

  return (input: Float32Array): Float32Array => {
    let { phase, earlier, later } = held;
    const count = input.length;
    const output = new Float32Array(Math.floor((phase + count * toRate) / fromRate));
    for (let index = 0, written = 0; index < count; index++) {
      const sample = input[index];
      earlier += sample * (fromRate - phase);
      later += sample * phase;
      for (phase += toRate; phase >= fromRate; phase -= fromRate) {
        output[written++] = earlier * gain;
        earlier = later;
        later = 0;
      }
    }
    held = { phase, earlier, later };
    return output;
  };
}
