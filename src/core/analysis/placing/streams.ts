import { median, quantile } from '../median';
import { durationOf, SAMPLES_PER_MS, type Sound } from '../sound';
import type { Steps } from '../steps';
import { createWaveformMatcher } from './waveform';

const BLOCK = 200 * SAMPLES_PER_MS;
const LAG_PROBES = 24;
/** Of the usual energy. A stream that falls this quiet every few seconds holds a voice alone. */
const PAUSE_SHARE = 0.003;

/** Streams made apart can lie a few milliseconds apart. */
function* lagBetween(music: Sound, mix: Sound): Steps<number> {
  const match = createWaveformMatcher(music, mix);
  let best = { strength: 0, lateMs: 0 };
  for (let probe = 0.5; probe < LAG_PROBES; probe++) {
    const atMs = Math.round((durationOf(music) * probe) / LAG_PROBES);
    const found = match(atMs, atMs);
    if (found.strength > best.strength) best = found;
    yield;
  }
  return best.lateMs * SAMPLES_PER_MS;
}

/** Whether `mix` is `music` and something more: then it is the louder, the less alike the two are. */
function* addsTo(music: Sound, mix: Sound): Steps<boolean> {
  const lag = yield* lagBetween(music, mix);
  const blocks: { energy: number; likeness: number; loudness: number }[] = [];
  for (let start = BLOCK; start + 2 * BLOCK <= music.length; start += BLOCK) {
    let energy = 1;
    let mixEnergy = 1;
    let shared = 0;
    for (let index = start; index < start + BLOCK; index++) {
      const sample = music[index];
      const mixed = mix[index + lag];
      energy += sample * sample;
      mixEnergy += mixed * mixed;
      shared += sample * mixed;
    }
    if (mixEnergy > BLOCK)
      blocks.push({ energy, likeness: shared ** 2 / energy / mixEnergy, loudness: mixEnergy / energy });
    yield;
  }
  const pauseBelow =
    quantile(
      blocks.map(({ energy }) => energy),
      0.75,
    ) * PAUSE_SHARE;
  const playing = blocks.filter(({ energy }) => energy > pauseBelow).sort((a, b) => a.likeness - b.likeness);
  const stops = blocks.filter(
    ({ energy }, index) => energy <= pauseBelow && blocks[index - 1]?.energy > pauseBelow,
  );
  if (playing.length < 8 || stops.length > blocks.length / 25) return false;

  const few = Math.ceil(playing.length / 8);
  const [unlike, alike] = [playing.slice(0, few), playing.slice(-few)].map((some) => ({
    likeness: median(some.map(({ likeness }) => likeness)),
    loudness: median(some.map(({ loudness }) => loudness)),
  }));
  return alike.likeness > 0.3 && unlike.loudness > alike.loudness * 1.4;
}

/** Which of the same excerpts from each audio stream has the music without the coach, if any has. */
export function* findMusicOnly(streams: readonly Sound[]): Steps<number | null> {
  for (const [index, music] of streams.entries()) {
    for (const mix of streams) {
      if (mix !== music && (yield* addsTo(music, mix)) && !(yield* addsTo(mix, music))) return index;
    }
  }
  return null;
}
