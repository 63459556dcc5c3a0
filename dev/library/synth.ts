export const SAMPLE_RATE = 22_050;

interface Tune {
  bpm: number;
  /** Of four beats each. The first beat falls on the first sample. */
  bars: number;
  /** Semitones above A. */
  key: number;
  /** Chooses the chords and the melody. */
  seed: number;
}

type Voice = (seconds: number) => number;

const TURN = 2 * Math.PI;
const MINOR_SCALE = [0, 2, 3, 5, 7, 8, 10];
const PROGRESSIONS = [
  [0, 5, 2, 6],
  [0, 6, 5, 6],
  [5, 6, 0, 2],
  [0, 3, 5, 4],
];

function randomFrom(seed: number) {
  let state = seed * 7919 + 1;
  return () => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) / 2 ** 32;
}

const sine = (hertz: number, t: number) => Math.sin(TURN * hertz * t);

const kick: Voice = (t) => 0.5 * Math.sin(TURN * (50 * t + 3 * (1 - Math.exp(-35 * t)))) * Math.exp(-11 * t);

const pluck =
  (hertz: number, level: number, fade: number): Voice =>
  (t) =>
    level *
    (sine(hertz, t) + 0.4 * sine(2 * hertz, t) * Math.exp(-fade * t)) *
    Math.exp(-fade * t) *
    Math.min(1, t * 300);

/** Mono dance music: a kick on every beat, with hats, claps, bass, chords and a melody. */
export function synthesise({ bpm, bars, key, seed }: Tune, sampleRate = SAMPLE_RATE): Float32Array {
  const random = randomFrom(seed);
  const beatSamples = (60 / bpm) * sampleRate;
  const mix = new Float32Array(Math.round(bars * 4 * beatSamples));
  const rendered = new Map<string, Float32Array>();

  function play(name: string, beat: number, beats: number, voice: Voice) {
    const length = Math.round(beats * beatSamples);
    const sound =
      rendered.get(name) ??
      Float32Array.from({ length }, (_, at) => voice(at / sampleRate) * Math.min(1, (length - at) / 200));
    rendered.set(name, sound);
    const start = Math.round(beat * beatSamples);
    for (let at = 0; at < length && start + at < mix.length; at++) mix[start + at] += sound[at];
  }

  const pitch = (step: number, octave: number) =>
    55 * 2 ** (octave + Math.floor(step / 7) + (key + MINOR_SCALE[step % 7]) / 12);
  const noise = (level: number, fade: number) => (t: number) =>
    level * (random() * 2 - 1) * Math.exp(-fade * t);
  const melody = Array.from({ length: 16 }, () => [0, 2, 4, 7, 4, null][Math.floor(random() * 6)]);

  for (let bar = 0; bar < bars; bar++) {
    const root = PROGRESSIONS[seed % PROGRESSIONS.length][bar % 4];
    if (bar % 8 === 0) play('crash', bar * 4, 3, noise(0.05, 3));
    for (const step of [root, root + 2, root + 4])
      play(`chord ${step}`, bar * 4, 4, pluck(pitch(step, 2), 0.04, 1));
    for (let eighth = 0; eighth < 8; eighth++) {
      const beat = bar * 4 + eighth / 2;
      const note = melody[(bar % 2) * 8 + eighth];
      if (eighth % 2 === 0) play('kick', beat, 0.9, kick);
      if (eighth % 2 === 1) play('hat', beat, 0.2, noise(0.06, 70));
      if (eighth % 2 === 1) play(`bass ${root}`, beat, 0.5, pluck(pitch(root, 0), 0.22, 5));
      if (eighth % 4 === 2 && bar >= 2) play('clap', beat, 0.4, noise(0.12, 28));
      if (note !== null && bar >= 4)
        play(`lead ${root + note}`, beat, 1, pluck(pitch(root + note, 2), 0.09, 7));
    }
  }
  return mix;
}
