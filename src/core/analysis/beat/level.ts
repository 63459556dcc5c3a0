import { sumOf } from '../../../utils/numbers';
import type { Steps } from '../steps';
import { FRAME_RATE } from './onsets';
import { indexOfLargest, valueAt } from './series';
import type { Segment } from './tempo';

const SLOWEST_BPM = 52;
const FASTEST_BPM = 215;
/** How many of a segment's pulses one beat may last, from a half to four. */
const LENGTHS = Float32Array.from({ length: 600 }, (_, step) => 2 ** (step / 200 - 1));
/** At a shorter lag, a stroke is only being compared with itself. */
const SHORTEST_LAG = 12;
/** Music this regular was made by a machine, mostly for dancing. */
const SEQUENCED = 0.8;
const SAME_PULSE = 0.06;

/** The tempo that a listener expects of this kind of sound. */
function expectedBpm({ period, likeness, pace }: Segment, regularity: number): number {
  // Short, regular sounds are counted fast, and held, loose ones slowly.
  if (regularity < SEQUENCED)
    return Math.min(170, 142 * 2 ** (2.2 * (pace - 0.7) + 0.55 * (regularity - 0.5)));
  // Accented strokes with nothing between them are the halves of a slow beat.
  const at = (pulses: number) => valueAt(likeness.all, pulses * period);
  const isSparse = Math.max(at(1 / 2), at(1 / 3)) < 0 && at(1) < 0.95 * at(2);
  return isSparse ? 110 : 136;
}

/** How likely each length is to be the beat, in log odds. The weights were fitted together: see docs/preparation.md. */
function oddsOf(segment: Segment): Float32Array {
  const { period, likeness } = segment;
  const regularity = Math.max(...likeness.all.subarray(SHORTEST_LAG)) + 0.1;
  const expected = expectedBpm(segment, regularity);

  return LENGTHS.map((length) => {
    const bpm = (60 * FRAME_RATE) / (length * period);
    if (bpm < SLOWEST_BPM || bpm > FASTEST_BPM) return -Infinity;
    const all = (beats: number) => valueAt(likeness.all, beats * length * period) / regularity;
    const middle = (beats: number) => valueAt(likeness.middle, beats * length * period) / regularity;
    const bar = Math.max(all(3), all(4));
    // A snare on two and four repeats after two beats, and not after one or three.
    const backbeat = middle(2) - (middle(1) + middle(3)) / 2;
    // What seems a beat in thirds is more often three halves of the true one.
    const thirds = (all(1 / 3) + all(2 / 3)) / 2;
    return 7 * (all(1) + bar) + 4 * backbeat - 2.7 * thirds - 2.9 * Math.log2(bpm / expected) ** 2;
  });
}

/**
 * Turns each segment's pulse into the beat that a listener would count.
 * Segments of nearly one pulse, as a drifting band makes, are decided together.
 */
export function* atBeatLevel(segments: Segment[]): Steps<Segment[]> {
  const votes = [];
  for (const segment of segments) {
    votes.push({ ...segment, odds: oddsOf(segment) });
    yield;
  }
  const decided = [];
  for (const segment of segments) {
    const alike = votes.filter(({ period }) => Math.abs(period / segment.period - 1) < SAME_PULSE);
    const totals = LENGTHS.map((_, index) => sumOf(alike, ({ from, to, odds }) => (to - from) * odds[index]));
    decided.push({ ...segment, period: segment.period * LENGTHS[indexOfLargest(totals)] });
    yield;
  }
  return decided;
}
