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

type Line = Alignment & typeof STEADY;

/** There can be two, when a repeat beyond an edit happens to fall close to the line that holds before it. */
function linesThrough(matches: Probe[], fewest: number): Line[] {
  if (matches.length < fewest) return [];
  const { startMs, rate } = fitAlignment(matches);
  const [steady, wavering] = [STEADY, WAVERING].map(({ reachMs }) =>
    matches.filter(({ trackMs, videoMs }) => Math.abs(videoMs - startMs - trackMs * rate) < reachMs),
  );
  if (wavering.length < fewest) return [];
  const tolerance = steady.length >= Math.max(4, wavering.length * 0.8) ? STEADY : WAVERING;
  const others = matches.filter((match) => !(tolerance === STEADY ? steady : wavering).includes(match));
  return [{ startMs, rate, ...tolerance }, ...linesThrough(others, fewest + 1)];
}

/** The guesses that the waveform bears out, made exact. Any two drum beats match, but not on one line. */
export function* confirm(guesses: Guess[], durationMs: number, probe: Prober): Steps<Line[]> {
  const confirmed: Line[] = [];
  for (const guess of guesses) {
    const isPromising =
      guess === guesses[0] || (confirmed.length > 0 && guess.meetings > guesses[0].meetings / 4);
    const matches: Probe[] = [];
    for (const count of isPromising ? [4, 16] : [3]) {
      const startsMs = matches.map(({ trackMs, videoMs }) => videoMs - trackMs * guess.rate);
      if (matches.length >= 8 && Math.max(...startsMs) - Math.min(...startsMs) < STEADY.reachMs) break;
      for (const trackMs of [
        ...spread(guess.passage, count),
        ...spread({ fromMs: 0, toMs: durationMs }, count + 1),
      ]) {
        const found = probe(guess, trackMs);
        if (isMatch(found)) matches.push(found);
        yield;
      }
    }
    confirmed.push(
      ...linesThrough(
        matches.sort((a, b) => a.trackMs - b.trackMs),
        2,
      ),
    );
  }
  return confirmed;
}
