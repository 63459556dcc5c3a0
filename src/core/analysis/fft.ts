// With no JIT, each array access and each operation costs about the same, so these loops spend few of both.

type Parts = Float32Array | Float64Array;

function bitReversals(size: number): Uint32Array {
  const order = new Uint32Array(size);
  for (let index = 1; index < size; index++) {
    order[index] = (order[index >> 1] >> 1) | (index & 1 ? size >> 1 : 0);
  }
  return order;
}

function joinPairs(values: Parts, size: number) {
  for (let index = 0; index < size; index += 2) {
    const even = values[index];
    const odd = values[index + 1];
    values[index] = even + odd;
    values[index + 1] = even - odd;
  }
}

/** Radix 4, for input in bit-reversed order in which groups of `firstSpan` are transformed already. */
function createButterflies(size: number, firstSpan: number) {
  const cosines = new Float64Array(size);
  const sines = new Float64Array(size);
  for (let index = 0; index < size * 0.75; index++) {
    cosines[index] = Math.cos((2 * Math.PI * index) / size);
    sines[index] = -Math.sin((2 * Math.PI * index) / size);
  }

  return (re: Parts, im: Parts) => {
    for (let span = firstSpan; span < size; span *= 4) {
      const group = span * 4;
      for (let offset = 0; offset < span; offset++) {
        const turn = (offset * size) / group;
        const cos1 = cosines[turn];
        const sin1 = sines[turn];
        const cos2 = cosines[2 * turn];
        const sin2 = sines[2 * turn];
        const cos3 = cosines[3 * turn];
        const sin3 = sines[3 * turn];
        for (let a = offset; a < size; a += group) {
          const b = a + span;
          const c = b + span;
          const d = c + span;
          const aRe = re[a];
          const aIm = im[a];
          let bRe = re[b];
          let bIm = im[b];
          let cRe = re[c];
          let cIm = im[c];
          let dRe = re[d];
          let dIm = im[d];
          if (offset > 0) {
            let turned = bRe * cos2 - bIm * sin2;
            bIm = bRe * sin2 + bIm * cos2;
            bRe = turned;
            turned = cRe * cos1 - cIm * sin1;
            cIm = cRe * sin1 + cIm * cos1;
            cRe = turned;
            turned = dRe * cos3 - dIm * sin3;
            dIm = dRe * sin3 + dIm * cos3;
            dRe = turned;
          }
          const evenSumRe = aRe + bRe;
          const evenSumIm = aIm + bIm;
          const evenGapRe = aRe - bRe;
          const evenGapIm = aIm - bIm;
          const oddSumRe = cRe + dRe;
          const oddSumIm = cIm + dIm;
          const oddGapRe = cRe - dRe;
          const oddGapIm = cIm - dIm;
          re[a] = evenSumRe + oddSumRe;
          im[a] = evenSumIm + oddSumIm;
          re[b] = evenGapRe + oddGapIm;
          im[b] = evenGapIm - oddGapRe;
          re[c] = evenSumRe - oddSumRe;
          im[c] = evenSumIm - oddSumIm;
          re[d] = evenGapRe - oddGapIm;
          im[d] = evenGapIm + oddGapRe;
        }
      }
    }
  };
}

/** In place, for a power of two. Swapping the arguments gives the inverse, times `size`. */
export function createFft(size: number) {
  const order = bitReversals(size);
  const firstSpan = Math.round(Math.log2(size)) % 2 === 1 ? 2 : 1;
  const butterflies = createButterflies(size, firstSpan);
  return (re: Parts, im: Parts) => {
    for (let index = 1; index < size; index++) {
      const other = order[index];
      if (other <= index) continue;
      const heldRe = re[index];
      const heldIm = im[index];
      re[index] = re[other];
      im[index] = im[other];
      re[other] = heldRe;
      im[other] = heldIm;
    }
    if (firstSpan === 2) {
      joinPairs(re, size);
      joinPairs(im, size);
    }
    butterflies(re, im);
  };
}

/** Windows a frame, puts it in bit-reversed order and joins its pairs, all in one pass. */
function loadInPairs(frame: Float32Array, window: Parts, order: Uint32Array, re: Parts, im: Parts) {
  for (let index = 0, half = re.length; index < half; index += 2) {
    let early = order[index] * 2;
    let late = early + half;
    const earlyRe = frame[early] * window[early];
    const lateRe = frame[late] * window[late];
    const earlyIm = frame[++early] * window[early];
    const lateIm = frame[++late] * window[late];
    re[index] = earlyRe + lateRe;
    im[index] = earlyIm + lateIm;
    re[index + 1] = earlyRe - lateRe;
    im[index + 1] = earlyIm - lateIm;
  }
}

/** The powers of a real series, from the transform that has its even and odd samples as its two parts. */
function separatePowers(re: Parts, im: Parts, cosines: Parts, sines: Parts, power: Parts) {
  for (let bin = 1, mirror = re.length - 1; bin <= mirror; bin++, mirror--) {
    const binRe = re[bin];
    const binIm = im[bin];
    const mirrorRe = re[mirror];
    const mirrorIm = im[mirror];
    const cos = cosines[bin];
    const sin = sines[bin];
    const evenRe = binRe + mirrorRe;
    const evenIm = binIm - mirrorIm;
    const oddRe = binIm + mirrorIm;
    const oddIm = mirrorRe - binRe;
    const turnedRe = oddRe * cos - oddIm * sin;
    const turnedIm = oddRe * sin + oddIm * cos;
    const sumRe = evenRe + turnedRe;
    const sumIm = evenIm + turnedIm;
    const gapRe = evenRe - turnedRe;
    const gapIm = evenIm - turnedIm;
    power[bin] = sumRe * sumRe + sumIm * sumIm;
    power[mirror] = gapRe * gapRe + gapIm * gapIm;
  }
}

/**
 * The power in each of `size / 2` bins of the Hann window that begins at `start`; a full-scale tone gives 1.
 * `size` is a power of four. Bin 0 stays empty, and each call overwrites the last result.
 */
export function createPowerSpectrum(size: number) {
  const half = size / 2;
  const order = bitReversals(half);
  const butterflies = createButterflies(half, 2);
  const angleAt = (index: number) => (2 * Math.PI * index) / size;
  const window = Float64Array.from({ length: size }, (_, index) => (1 - Math.cos(angleAt(index))) / size);
  const cosines = Float64Array.from({ length: half }, (_, index) => Math.cos(angleAt(index)));
  const sines = Float64Array.from({ length: half }, (_, index) => -Math.sin(angleAt(index)));
  const re = new Float64Array(half);
  const im = new Float64Array(half);
  const power = new Float64Array(half);

  return (samples: Float32Array, start: number): Float64Array => {
    loadInPairs(samples.subarray(start), window, order, re, im);
    butterflies(re, im);
    separatePowers(re, im, cosines, sines, power);
    return power;
  };
}
