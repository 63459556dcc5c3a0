import type { Steps } from '../steps';
import { BAND_COUNT, FRAME_RATE, type Onsets } from './onsets';
import { mapWithMean, meanOf } from './series';

const BACKGROUND_FRAMES = Math.round(0.12 * FRAME_RATE);
const PASSAGE_FRAMES = Math.round(2 * FRAME_RATE);
/** A rise below this share of the sound's loudness is the flutter of a held note. */
const FLUTTER = 0.004;

/** Onsets that stand out, frame by frame. They average about 1, in quiet passages nearly as in loud ones. */
export interface Pulse {
  all: Float32Array;
  middle: Float32Array;
}

function* peaksOf(rise: Float32Array, flutter: number): Steps<Float32Array> {
  const peaks = yield* mapWithMean(rise, BACKGROUND_FRAMES, (value, mean) =>
    value > mean ? value - mean : 0,
  );
  const usual = (yield* meanOf(peaks)) + flutter;
  return yield* mapWithMean(peaks, PASSAGE_FRAMES, (value, mean) => value && (2 * value) / (mean + usual));
}

export function* pulseOf({ rise, middleRise, spectra }: Onsets): Steps<Pulse> {
  const flutter = FLUTTER * BAND_COUNT * (yield* meanOf(spectra));
  return { all: yield* peaksOf(rise, flutter), middle: yield* peaksOf(middleRise, flutter) };
}
