import { lengthOf, type Stretch } from '../sound';
import type { Steps } from '../steps';
import { fitAlignment, type Alignment, type Landmark } from './alignment';
import type { Guess } from './votes';

const MATCH = 5;
// How far off time a match may be, and the strength that unrelated sounds seldom reach that near.
const STEADY = { reachMs: 2, chance: 3 };
/** Changing the speed but not the pitch moves scraps of sound back and forth. */
const WAVERING = { reachMs: 20, chance: 4.2 };

export interface Probe extends Landmark {
  strength: number;
}

export type Prober = (alignment: Alignment & { reachMs?: number }, trackMs: number) => Probe;

export const isMatch = ({ strength }: Probe): boolean => strength >= MATCH;

export const spread = (stretch: Stretch, count: number): number[] =>
  Array.from({ length: count }, (_, index) => stretch.fromMs + (lengthOf(stretch) * (index + 0.5)) / count);

/** The guesses that the waveform bears out, made exact. Any two drum beats match, but not on one line. */
export function* confirm(
  guesses: Guess[],
  durationMs: number,
  probe: Prober,
): Steps<(Alignment & typeof STEADY)[]> {
  const confirmed = [];
  for (const guess of guesses) {
    const isPromising =
      guess === guesses[0] || (confirmed.length > 0 && guess.meetings > guesses[0].meetings / 4);
    const matches: Probe[] = [];
    for (const count of isPromising ? [4, 16] : [3]) {
      if (matches.length >= 8) break;
      for (const trackMs of [
        ...spread(guess.passage, count),
        ...spread({ fromMs: 0, toMs: durationMs }, count + 1),
      ]) {
        const found = probe(guess, trackMs);
        if (isMatch(found)) matches.push(found);
        yield;
      }
    }
    if (matches.length < 2) continue;
    const { startMs, rate } = fitAlignment(matches.sort((a, b) => a.trackMs - b.trackMs));
    const [steady, wavering] = [STEADY, WAVERING].map(
      ({ reachMs }) =>
        matches.filter((match) => Math.abs(match.videoMs - startMs - match.trackMs * rate) < reachMs).length,
    );
    if (wavering >= 2)
      confirmed.push({ startMs, rate, ...(steady >= Math.max(4, wavering * 0.8) ? STEADY : WAVERING) });
  }
  return confirmed;
}
