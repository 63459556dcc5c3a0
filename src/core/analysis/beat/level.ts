import { sumOf } from '../../../utils/numbers';
import type { Steps } from '../steps';
import { FRAME_RATE } from './onsets';
import type { TempoSpan } from './tempo';

/** Half of a slower tempo than this is too slow to count a class to. */
const SLOWEST_HALVED_BPM = 138;
const BPM_PER_SUBDIVISION = 90;
const AMPLE_SUBDIVISION = 0.5;
const EVEN = 0.95;
const SAME_TEMPO = 0.06;

/**
 * Above 0 when the beat is half as fast as the span's period. A true beat has notes between it and the
 * next, and the faster it is, the more of them it takes to believe it. Strokes that are all alike, with no
 * pattern of accents, are never halved.
 */
function caseForHalving({ period, likeness }: TempoSpan): number {
  const unlike = Math.min(likeness(period / 4), likeness(period * 0.375), likeness(period * 0.85));
  const strengthAt = (beats: number) => likeness(beats * period) - unlike;
  const subdivision = Math.max(strengthAt(1 / 2), strengthAt(1 / 3)) / strengthAt(2);
  const evenness = strengthAt(1) / Math.max(...[2, 4, 8].map(strengthAt));
  const needed = ((60 * FRAME_RATE) / period - SLOWEST_HALVED_BPM) / BPM_PER_SUBDIVISION;
  return Math.min(needed - subdivision, AMPLE_SUBDIVISION - subdivision, EVEN - evenness) || 0;
}

/** Sections of nearly one tempo, as a drifting band makes, are decided together. */
export function* atBeatLevel(spans: TempoSpan[]): Steps<TempoSpan[]> {
  const votes = [];
  for (const span of spans) {
    votes.push({ period: span.period, weight: caseForHalving(span) * (span.to - span.from) });
    yield;
  }
  const decided = [];
  for (const span of spans) {
    const alike = votes.filter(({ period }) => Math.abs(period / span.period - 1) < SAME_TEMPO);
    decided.push(sumOf(alike, ({ weight }) => weight) > 0 ? { ...span, period: span.period * 2 } : span);
    yield;
  }
  return decided;
}
