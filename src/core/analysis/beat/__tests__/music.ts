import { SAMPLE_RATE } from '../../../../types/media';

// Looking up a global is slow inside Jest.
const { exp, PI, round, sin } = Math;

export function createNoise(seed = 1) {
  return () => (seed = (seed * 48271) % 2147483647) / 1073741823.5 - 1;
}

const tone = (hertz, time) => sin(2 * PI * hertz * time);
const chord = (root, time) => (tone(root * 4, time) + tone(root * 5, time) + tone(root * 6, time)) / 3;
const ROOTS = [55, 73.4, 65.4, 82.4];
const NOTE_SEC = 0.3;

const VOICES = {
  kick: (time, _root, noise) =>
    0.5 * exp(-time * 18) * tone(1, 50 * time + 4 * (1 - exp(-time * 50))) + 0.1 * exp(-time * 200) * noise(),
  snare: (time, _root, noise) => exp(-time * 25) * (0.2 * noise() + 0.15 * tone(190, time)),
  hat: (time, _root, noise) => 0.05 * exp(-time * 60) * (0.4 * noise() + tone(3300, time) * tone(410, time)),
  bass: (time, root) => 0.25 * exp(-time * 14) * (tone(root, time) + tone(root * 2, time) / 2),
  keys: (time, root) => 0.2 * exp(-time * 14) * chord(root, time),
};

/** Each voice's bar, in even steps. */
export const STYLES = {
  house: { kick: 'xxxx', snare: '.x.x', hat: '.x.x.x.x' },
  offBeatBass: { kick: 'xxxx', bass: '.x.x.x.x', hat: '.xxx.xxx.xxx.xxx' },
  rock: { kick: 'x...xx..', snare: '.x.x', hat: 'xxxxxxxx', bass: 'xxxxxxxx' },
  shuffle: { kick: 'x.x.', snare: '.x.x', hat: 'x.xx.xx.xx.x', bass: 'x.xx.xx.xx.x' },
  dembow: { kick: 'xxxx', snare: '...x..x....x..x.', hat: 'xxxxxxxx', bass: 'x.x.' },
  breakbeat: { kick: 'x.........x.....', snare: '.x.x', hat: 'xxxxxxxx', keys: 'x..x..x..x..x...' },
  ballad: { kick: 'x...', keys: 'xxxxxxxx', hat: 'xxxxxxxx' },
  swing: { kick: 'xxxx', snare: '..x..x..x..x' },
  pickUp: { kick: 'xxxx', hat: 'xxxxxxxx', snare: '............xxxx' },
  ska: { kick: 'x.x.', snare: '.x.x', keys: '.x.x.x.x', hat: '.x.x.x.x', bass: 'xxxx' },
};

/**
 * Drums over a held chord that changes each bar. `sway` bends the tempo by that share, over 16 bars, and
 * `looseness` is the share of a beat by which a note may miss.
 */
export function play({
  bpm,
  bars,
  style = STYLES.house,
  sway = 0,
  looseness = 0,
  isResting = (_bar) => false,
}) {
  const noise = createNoise();
  const slip = createNoise(2);
  const secondsAt = (beat) => (60 / bpm) * (beat + ((sway * 64) / (2 * PI)) * tone(1 / 64, beat));
  const sampleAt = (beat) => round(secondsAt(beat) * SAMPLE_RATE);
  const samples = new Float32Array(sampleAt(bars * 4));
  const add = (from, to, valueAt) => {
    for (let index = from; index < to; index++) samples[index] += valueAt((index - from) / SAMPLE_RATE);
  };
  for (let bar = 0; bar < bars; bar++) {
    const root = ROOTS[bar % ROOTS.length];
    const pad = (time) => (isResting(bar) ? 0.02 * noise() : 0.06 * chord(root, time) + 0.004 * noise());
    add(sampleAt(bar * 4), sampleAt(bar * 4 + 4), pad);
    if (isResting(bar)) continue;
    for (const [voice, steps] of Object.entries(style)) {
      for (const { index } of steps.matchAll(/x/g)) {
        const from = sampleAt((bar + index / steps.length) * 4 + looseness * slip());
        add(from, from + NOTE_SEC * SAMPLE_RATE, (time) => VOICES[voice](time, root, noise));
      }
    }
  }
  const beatsMs = Array.from({ length: bars * 4 }, (_, beat) => secondsAt(beat) * 1000);
  return { samples, beatsMs, downbeatsMs: beatsMs.filter((_, beat) => beat % 4 === 0) };
}

export const silence = (seconds) => ({
  samples: new Float32Array(seconds * SAMPLE_RATE),
  beatsMs: [],
  downbeatsMs: [],
});

export const join = (...pieces) =>
  pieces.reduce((first, second) => {
    const samples = new Float32Array(first.samples.length + second.samples.length);
    samples.set(first.samples);
    samples.set(second.samples, first.samples.length);
    const later = (ms) => ms + (first.samples.length / SAMPLE_RATE) * 1000;
    return {
      samples,
      beatsMs: [...first.beatsMs, ...second.beatsMs.map(later)],
      downbeatsMs: [...first.downbeatsMs, ...second.downbeatsMs.map(later)],
    };
  });
