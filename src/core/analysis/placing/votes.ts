import { clamp } from '../../../utils/numbers';
import { durationOf, middleOf, type Stretch } from '../sound';
import type { Steps } from '../steps';
import { RATES, type Alignment } from './alignment';
import { TICK_MS, type Recording } from './peaks';

const SHIFTS_PER_PASSAGE = 6;
const MOST_DRIFT = 0.001;
const SLACK_TICKS = 3;

export interface Shift {
  /** How many ticks later the video has a passage than the track. */
  shift: number;
  /** Its votes, less those that chance gives. */
  excess: number;
}

export interface Guess extends Alignment {
  /** How many more of the track's peaks meet one in the video than chance gives. */
  meetings: number;
  /** The part of the track that suggested it. */
  passage: Stretch;
}

/** A true shift falls between two ticks, so both count, less what their neighbours get by chance. */
const excessAt = (votes: Uint16Array, at: number): number =>
  votes[at] + votes[at + 1] - ((votes[at - 2] + votes[at - 1] + votes[at + 2] + votes[at + 3]) >> 1);

function firstAtOrAfter(ticks: Int32Array, tick: number): number {
  let low = 0;
  for (let high = ticks.length; low < high;) {
    const middle = (low + high) >> 1;
    if (ticks[middle] < tick) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Each pair of peaks at one pitch votes for the shift between them. */
export function* popularShifts(track: Recording, video: Recording, passage: Stretch): Steps<Shift[]> {
  const lead = Math.ceil(passage.toMs / TICK_MS);
  const votes = new Uint16Array(lead + Math.ceil(durationOf(video.sound) / TICK_MS));
  for (const [pitch, heard] of video.peaks.entries()) {
    const ticks = track.peaks[pitch];
    for (let at = firstAtOrAfter(ticks, passage.fromMs / TICK_MS); ticks[at] < lead; at++) {
      const shifted = votes.subarray(lead - ticks[at]);
      for (let index = heard.length; index--;) shifted[heard[index]]++;
      if (at % 8 === 0) yield;
    }
  }
  let best: Shift[] = [];
  // Sums of two neighbours slide along in variables, since with no JIT six reads a tick are most of the cost.
  let [early, before, here, after] = [1, 2, 3, 4].map((at) => votes[at] + votes[at + 1]);
  for (let at = 3, least = 0, end = votes.length - 4; at < end; at++) {
    if (at % 16_384 === 0) yield;
    const late = votes[at + 2] + votes[at + 3];
    const excess = here - ((early + late) >> 1);
    early = before;
    before = here;
    here = after;
    after = late;
    if (excess <= least || excess <= excessAt(votes, at - 1) || excess < excessAt(votes, at + 1)) continue;
    best = [...best, { shift: at - lead, excess }]
      .sort((a, b) => b.excess - a.excess)
      .slice(0, SHIFTS_PER_PASSAGE);
    least = best[SHIFTS_PER_PASSAGE - 1]?.excess ?? 0;
  }
  return best.filter(({ excess }) => excess * 2 >= best[0].excess);
}

/** Extends a passage's shift to the whole track, at the rate under which most peaks meet. */
export function* extend(track: Recording, video: Recording, shift: number, passage: Stretch): Steps<Guess> {
  const pivot = middleOf(passage) / TICK_MS;
  const reach = SLACK_TICKS + 1 + Math.ceil((MOST_DRIFT * durationOf(track.sound)) / TICK_MS);
  const distances: number[] = [];
  const misses: number[] = [];
  for (const [pitch, heard] of video.peaks.entries()) {
    const ticks = track.peaks[pitch];
    for (let at = 0, first = firstAtOrAfter(heard, shift - reach); at < ticks.length; at++) {
      const expected = ticks[at] + shift;
      while (heard[first] < expected - reach) first++;
      for (let index = first; heard[index] <= expected + reach; index++) {
        distances.push(ticks[at] - pivot);
        misses.push(heard[index] - expected + SLACK_TICKS + 0.5);
      }
    }
    if (pitch % 16 === 0) yield;
  }
  let best: Guess = { startMs: shift * TICK_MS, rate: 1, meetings: 0, passage };
  for (const rate of RATES) {
    const bins = SLACK_TICKS * 2 + 2;
    const votes = new Uint16Array(bins);
    for (let index = 0, count = misses.length, drift = rate - 1; index < count; index++) {
      const bin = misses[index] - distances[index] * drift;
      if (bin >= 0 && bin < bins) votes[bin | 0]++;
    }
    for (let at = 2; at < bins - 3; at++) {
      const meetings = excessAt(votes, at);
      if (meetings <= best.meetings) continue;
      const lean = clamp((votes[at + 1] - votes[at]) / meetings, -1, 1);
      const startTick = shift + at - SLACK_TICKS + (1 + lean) / 2 - pivot * (rate - 1);
      best = { startMs: startTick * TICK_MS, rate, meetings, passage };
    }
    yield;
  }
  return best;
}

/** The video with only the peaks inside these stretches, which are in order of their starts. */
export function* narrowedTo(video: Recording, stretches: readonly Stretch[]): Steps<Recording> {
  const peaks: Int32Array[] = [];
  for (const heard of video.peaks) {
    const kept = new Int32Array(heard.length);
    let [count, end] = [0, 0];
    for (const { fromMs, toMs } of stretches) {
      const start = Math.max(end, firstAtOrAfter(heard, fromMs / TICK_MS));
      end = Math.max(start, firstAtOrAfter(heard, toMs / TICK_MS));
      kept.set(heard.subarray(start, end), count);
      count += end - start;
    }
    peaks.push(kept.subarray(0, count));
    yield;
  }
  return { ...video, peaks };
}
