import type { VideoSpan } from '../../../types/release';
import { createPowerSpectrum } from '../fft';
import { median, quantile } from '../median';
import { durationOf, SAMPLES_PER_MS, type Sound, type Stretch } from '../sound';
import type { Steps } from '../steps';
import { spread } from './confirm';

const SIZE = 512;
const FRAME_MS = SIZE / SAMPLES_PER_MS;
const TOO_SHORT_MS = 8000;
const TOO_THIN = 0.15;
/** 20 dB down, which is more than music is lowered for a coach. */
const ABSENT = 0.01;
/** A tone of this power is lost in rounding, so its absence shows nothing. */
const FAINTEST = 1;

/**
 * An opening or ending that is short or thin can play under a voice without the waveforms being seen to match.
 * The function that this gives says how far such a part reaches from the edge of what was heard.
 */
export function createUnheardFinder(track: Sound, video: Sound, rate: number) {
  const powerOf = createPowerSpectrum(SIZE);
  const samples = new Float32Array(SIZE);

  function spectrumAt(sound: Sound, atMs: number) {
    const start = Math.max(0, Math.floor(atMs * SAMPLES_PER_MS));
    samples.fill(0).set(sound.subarray(start, start + SIZE));
    return powerOf(samples, 0);
  }

  function* measure(stretch: Stretch, valueAt: (trackMs: number) => number): Steps<number[]> {
    const values: number[] = [];
    for (const trackMs of spread(stretch, 15)) {
      values.push(valueAt(trackMs));
      yield;
    }
    return values;
  }

  /** The power at a typical frequency, which is low in a fade and also in one loud held chord. */
  function* fullnessOf(stretch: Stretch): Steps<number> {
    return median(yield* measure(stretch, (trackMs) => median(spectrumAt(track, trackMs))));
  }

  function* canGoUnheard(fromMs: number, toMs: number): Steps<boolean> {
    if (Math.abs(toMs - fromMs) < TOO_SHORT_MS) return true;
    const usual = yield* fullnessOf({ fromMs: 0, toMs: durationOf(track) });
    return (yield* fullnessOf({ fromMs, toMs })) < usual * TOO_THIN;
  }

  /** How loud the track's loudest tone is in the video. A voice can add to it, but hardly take from it. */
  function gainAt({ videoStartMs }: VideoSpan, trackMs: number): number {
    const spectrum = spectrumAt(track, trackMs);
    const loudest = Math.max(...spectrum);
    const tone = spectrum.indexOf(loudest);
    return (spectrumAt(video, videoStartMs + trackMs * rate)[tone] + FAINTEST) / loudest;
  }

  return function* reachOf(span: VideoSpan, edgeMs: number, limitMs: number): Steps<number> {
    if (!(yield* canGoUnheard(edgeMs, limitMs))) return edgeMs;
    const usualGain = quantile(yield* measure(span, (trackMs) => gainAt(span, trackMs)), 0.25);
    const isAbsent = (trackMs: number) => gainAt(span, trackMs) < usualGain * ABSENT;
    const stepMs = limitMs < edgeMs ? -FRAME_MS : FRAME_MS;
    for (let trackMs = edgeMs; Math.abs(limitMs - trackMs) > 2 * FRAME_MS; trackMs += stepMs) {
      if (isAbsent(trackMs) && isAbsent(trackMs + stepMs)) return trackMs;
      yield;
    }
    return limitMs;
  };
}
