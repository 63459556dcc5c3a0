import type { VideoSpan } from '../../../types/release';
import { createFft } from '../fft';
import { SAMPLES_PER_MS, type Sound } from '../sound';
import type { Steps } from '../steps';
import { spread } from './confirm';

const SIZE = 512;
const BINS = SIZE / 2;
const BINS_PER_BAND = 8;
const FRAME_MS = SIZE / SAMPLES_PER_MS;
const FRAMES_TO_LEARN_FROM = 32;
/** Less than a second is not worth looking into. */
const FEWEST_FRAMES = 4;
/** A band with less power than this is lost in rounding. */
const FAINTEST = SIZE * BINS_PER_BAND;
/** The track is looked for at this share of its usual level, since music is often lowered for the coach. */
const LOWERED = 0.3;
/** The log odds against the track at which it is taken to have stopped. */
const SURELY_ABSENT = 20;

interface Spectrum {
  re: Float32Array;
  im: Float32Array;
}

function bandPowersOf({ re, im }: Spectrum): Float32Array {
  const powers = new Float32Array(BINS / BINS_PER_BAND).fill(FAINTEST);
  for (let bin = 0; bin < BINS; bin++) powers[(bin / BINS_PER_BAND) | 0] += re[bin] ** 2 + im[bin] ** 2;
  return powers;
}

/** The log odds that the video holds the track: taking it away then makes the video quieter, and otherwise louder. */
function oddsOfPlaying(track: Spectrum, video: Spectrum, response: Spectrum): number {
  const before = bandPowersOf(video);
  for (let bin = 0; bin < BINS; bin++) {
    video.re[bin] -= response.re[bin] * track.re[bin] - response.im[bin] * track.im[bin];
    video.im[bin] -= response.re[bin] * track.im[bin] + response.im[bin] * track.re[bin];
  }
  return (
    BINS_PER_BAND * bandPowersOf(video).reduce((sum, after, band) => sum + Math.log(before[band] / after), 0)
  );
}

/**
 * A faint or thin opening or ending can play under a voice without the waveforms being seen to match.
 * The function that this gives says how far the track goes on from the edge of what was heard.
 */
export function createUnheardFinder(trackSound: Sound, videoSound: Sound, rate: number) {
  const fft = createFft(SIZE);
  const taper = Float32Array.from({ length: SIZE }, (_, index) => Math.sin((Math.PI * index) / SIZE));

  function spectrumAt(sound: Sound, atMs: number): Spectrum {
    const start = Math.round(atMs * SAMPLES_PER_MS) - SIZE / 2;
    const re = taper.map((weight, index) => weight * (sound[start + index] ?? 0));
    const im = new Float32Array(SIZE);
    fft(re, im);
    return { re, im };
  }

  const spectraAt = ({ videoStartMs }: VideoSpan, trackMs: number) => ({
    track: spectrumAt(trackSound, trackMs),
    video: spectrumAt(videoSound, videoStartMs + trackMs * rate),
  });

  /** What the mix and the room do to each pitch of the track. Moments when the coach is quiet count most. */
  function* responseIn(span: VideoSpan): Steps<Spectrum> {
    const [re, im, power] = [0, 0, 1].map((start) => new Float32Array(BINS).fill(start));
    for (const trackMs of spread(span, FRAMES_TO_LEARN_FROM).map(Math.round)) {
      const { track, video } = spectraAt(span, trackMs);
      const loudness = bandPowersOf(video);
      for (let bin = 0; bin < BINS; bin++) {
        const weight = BINS_PER_BAND / loudness[(bin / BINS_PER_BAND) | 0];
        re[bin] += weight * (video.re[bin] * track.re[bin] + video.im[bin] * track.im[bin]);
        im[bin] += weight * (video.im[bin] * track.re[bin] - video.re[bin] * track.im[bin]);
        power[bin] += weight * (track.re[bin] ** 2 + track.im[bin] ** 2);
      }
      yield;
    }
    const scaled = (sums: Float32Array) => sums.map((sum, bin) => (LOWERED * sum) / power[bin]);
    return { re: scaled(re), im: scaled(im) };
  }

  return function* reachOf(span: VideoSpan, edgeMs: number, limitMs: number): Steps<number> {
    const frames = Math.floor(Math.abs(limitMs - edgeMs) / FRAME_MS);
    if (frames < FEWEST_FRAMES) return limitMs;
    const response = yield* responseIn(span);
    let [reachedMs, odds] = [edgeMs, 0];
    for (const trackMs of spread({ fromMs: edgeMs, toMs: limitMs }, frames).map(Math.round)) {
      const { track, video } = spectraAt(span, trackMs);
      odds += oddsOfPlaying(track, video, response);
      if (odds > 0) [reachedMs, odds] = [trackMs, 0];
      if (odds < -SURELY_ABSENT) return reachedMs;
      yield;
    }
    return limitMs;
  };
}
