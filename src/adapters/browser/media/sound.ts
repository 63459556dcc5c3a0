import type { AudioSample, Input } from 'mediabunny';
import { createDownsampler } from '../../../core/analysis/downsample';
import { SAMPLE_RATE, type SoundRequest } from '../../../types/media';

const CHUNK_SEC = 2;

/** Mixes one stream's packets to mono and gathers them into chunks at SAMPLE_RATE. */
function createMixer(rate: number) {
  const lower = createDownsampler(rate, SAMPLE_RATE);
  const mix = new Float32Array(rate * CHUNK_SEC);
  const channel = new Float32Array(mix.length);
  let filled = 0;

  function flush() {
    const chunk = lower(mix.subarray(0, filled));
    mix.fill(0);
    filled = 0;
    return chunk;
  }

  function addChannels(packet: AudioSample, frameOffset: number, frameCount: number) {
    const channels = packet.numberOfChannels;
    const target = mix.subarray(filled);
    for (let planeIndex = 0; planeIndex < channels; planeIndex++) {
      packet.copyTo(channel, { planeIndex, format: 'f32-planar', frameOffset, frameCount });
      for (let index = 0; index < frameCount; index++) target[index] += channel[index] / channels;
    }
  }

  return {
    rate,
    flush,
    /** Takes a packet's frames between two offsets. Those before its start are silence. */
    *add(packet: AudioSample, from: number, to: number) {
      for (let offset = from; offset < to;) {
        const count = Math.min(mix.length - filled, (offset < 0 ? Math.min(0, to) : to) - offset);
        if (offset >= 0) addChannels(packet, offset, count);
        offset += count;
        filled += count;
        if (filled === mix.length) yield flush();
      }
    },
  };
}

export async function* readSound(input: Input, { stream = 0, fromMs = 0, toMs = Infinity }: SoundRequest) {
  const { AudioSampleSink } = await import('mediabunny');
  const sink = new AudioSampleSink((await input.getAudioTracks())[stream]);
  let mixer: ReturnType<typeof createMixer> | undefined;
  let reachedSec = fromMs / 1000;

  for await (const packet of sink.samples(reachedSec)) {
    try {
      const { sampleRate, timestamp, numberOfFrames } = packet;
      if (mixer?.rate !== sampleRate) {
        if (mixer) yield mixer.flush();
        mixer = createMixer(sampleRate);
      }
      const offsetOf = (seconds: number) => Math.round((seconds - timestamp) * sampleRate);
      const end = offsetOf(toMs / 1000);
      yield* mixer.add(packet, offsetOf(reachedSec), Math.min(numberOfFrames, end));
      if (end <= numberOfFrames) break;
      reachedSec = Math.max(reachedSec, timestamp + numberOfFrames / sampleRate);
    } finally {
      packet.close();
    }
  }
  if (mixer) yield mixer.flush();
}
