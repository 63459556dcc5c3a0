import { SAMPLE_RATE } from '../../types/media';

/** Only every seventh sample is looked at, which is enough and keeps a phone quick. */
const STRIDE = 7;
/** Three seconds: longer than a bar's rest, or the gap between a CD's tracks. */
const LONG = (3 * SAMPLE_RATE) / STRIDE;
/** About −50 dB. A song that fades or rings out is quieter than this before it falls silent. */
const AUDIBLE = 0.003;

/** Hears whether music breaks off into long, perfect silence, as it does at the zeros of a broken WAV file. */
export function createDropoutFinder() {
  let [level, sounding, silent] = [0, 0, 0];
  let hasFound = false;
  return {
    push(chunk: Float32Array) {
      for (let at = 0; at < chunk.length; at += STRIDE) {
        if (chunk[at] !== 0) {
          level += (Math.abs(chunk[at]) - level) / 8;
          sounding++;
          silent = 0;
        } else if (++silent > LONG) {
          // A beep and then silence is a rest that someone has recorded.
          hasFound ||= level > AUDIBLE && sounding > LONG;
          sounding = 0;
        }
      }
    },
    hasFound: () => hasFound,
  };
}
