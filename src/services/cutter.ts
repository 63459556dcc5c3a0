import type { AudioCodec, EncodedPacket, InputAudioTrack } from 'mediabunny';
import type { Stretch } from '../core/analysis/sound';
import type { FileStore } from '../ports/library';
import { UserError } from '../utils/errors';
import { mediaTarget, openMedia } from '../utils/media';
import { clamp } from '../utils/numbers';
import { paceBesideClass } from './jobs/pacer';

/** Times come in whole milliseconds, so one this close to a packet's start means that start. */
const ROUNDING_SEC = 0.001;
/** The most whole frames that an MP3's header can tell a player to skip. */
const MP3_RUN_UP_SAMPLES = 4608;
const TRIM_WITHIN_MS = 28;

interface Needs {
  files: Pick<FileStore, 'create'>;
  /** Awaited between packets. If it throws, the cut is given up and leaves no file. */
  pause(): Promise<void>;
}

export interface CutFile {
  path: string;
  /** Where its 0:00 lies in the original. */
  zeroMs: number;
  durationMs: number;
}

const isUncompressed = (codec: AudioCodec | null) => !!codec?.startsWith('pcm');

async function containerFor(codec: AudioCodec) {
  const media = await import('mediabunny');
  return [
    { extension: 'mp3', format: new media.Mp3OutputFormat() },
    { extension: 'flac', format: new media.FlacOutputFormat() },
    { extension: 'wav', format: new media.WavOutputFormat() },
    { extension: 'ogg', format: new media.OggOutputFormat() },
    { extension: 'm4a', format: new media.Mp4OutputFormat() },
  ].find(({ format }) => format.getSupportedCodecs().includes(codec));
}

/** A packet of uncompressed sound can be a quarter of a second long, but can be cut at any sample. */
async function samplesOf(audio: InputAudioTrack, { fromMs, toMs }: Stretch) {
  const { EncodedPacketSink } = await import('mediabunny');
  const sink = new EncodedPacketSink(audio);
  const rate = await audio.getSampleRate();
  const [first, end] = [fromMs, toMs].map((ms) => Math.round((ms / 1000) * rate));
  function partOf(packet: EncodedPacket) {
    const [start, length] = [Math.round(packet.timestamp * rate), Math.round(packet.duration * rate)];
    if (start >= end) return null;
    const [from, to] = [clamp(first - start, 0, length), clamp(end - start, 0, length)];
    const frameBytes = packet.byteLength / length;
    const data = packet.data.subarray(from * frameBytes, to * frameBytes);
    return packet.clone({ data, timestamp: (start + from - first) / rate, duration: (to - from) / rate });
  }
  const packets = sink.packets((await sink.getPacket((first + 0.5) / rate)) ?? undefined);
  return { zeroSec: first / rate, packets, partOf };
}

/** From the packet that holds `fromMs`, after the run-up that a decoder needs in order to start cleanly there. */
async function packetsOf(audio: InputAudioTrack, { fromMs, toMs }: Stretch) {
  const { EncodedPacketSink } = await import('mediabunny');
  const sink = new EncodedPacketSink(audio);
  const packetAt = async (seconds: number) =>
    (await sink.getPacket(seconds + ROUNDING_SEC)) ?? (await sink.getFirstPacket()) ?? undefined;
  const zeroSec = fromMs > 0 ? Math.max(0, (await packetAt(fromMs / 1000))?.timestamp ?? 0) : 0;
  const isMp3 = (await audio.getCodec()) === 'mp3';
  const longestRunUpSec = isMp3 ? MP3_RUN_UP_SAMPLES / (await audio.getSampleRate()) : Infinity;
  const runUpSec = Math.min(longestRunUpSec, (await audio.getPreRollDuration()) ?? 0);
  function partOf(packet: EncodedPacket) {
    if (packet.timestamp + packet.duration > toMs / 1000 + ROUNDING_SEC) return null;
    // The run-up gets negative times, which the container records as samples for a player to skip.
    return packet.clone({ timestamp: Math.max(packet.timestamp - zeroSec, -longestRunUpSec) });
  }
  return { zeroSec, packets: sink.packets(await packetAt(zeroSec - runUpSec)), partOf };
}

/**
 * Copies a stretch of `audio` to `name` plus an extension, with nothing encoded again. In compressed sound both
 * ends move back to the start of a packet, so a cut that begins where another ends carries on from it sample for sample.
 */
export async function cutAudio(
  { files, pause }: Needs,
  audio: InputAudioTrack,
  stretch: Stretch,
  name: string,
): Promise<CutFile> {
  const { EncodedAudioPacketSource, Output } = await import('mediabunny');
  const [codec, decoderConfig] = [await audio.getCodec(), await audio.getDecoderConfig()];
  const container = codec && (await containerFor(codec));
  if (!codec || !decoderConfig || !container)
    throw new UserError('Its sound is of a kind that cannot be cut.');
  const { zeroSec, packets, partOf } = await (isUncompressed(codec) ? samplesOf : packetsOf)(audio, stretch);
  let endSec = 0;

  const path = `${name}.${container.extension}`;
  const writer = await files.create(path);
  try {
    const output = new Output({ format: container.format, target: await mediaTarget(writer) });
    const source = new EncodedAudioPacketSource(codec);
    output.addAudioTrack(source);
    await output.start();
    for await (const packet of packets) {
      const part = partOf(packet);
      if (!part) break;
      await pause();
      await source.add(part, { decoderConfig });
      endSec = part.timestamp + part.duration;
    }
    await output.finalize();
    await writer.close();
  } catch (error) {
    await writer.abort();
    throw error;
  }
  return { path, zeroMs: Math.round(zeroSec * 1000), durationMs: Math.round(endSec * 1000) };
}

/** At a low sample rate a packet is long, and its end can be near enough to `ms` when its start is not. */
async function nearEnough(audio: InputAudioTrack, ms: number): Promise<number> {
  if (ms === 0 || ms === Infinity || isUncompressed(await audio.getCodec())) return ms;
  const { EncodedPacketSink } = await import('mediabunny');
  const packet = await new EncodedPacketSink(audio).getPacket(ms / 1000);
  if (!packet) return ms;
  const [startMs, endMs] = [packet.timestamp * 1000, (packet.timestamp + packet.duration) * 1000];
  return ms - startMs > TRIM_WITHIN_MS && endMs - ms <= TRIM_WITHIN_MS ? endMs : ms;
}

export type FileCutter = (path: string, stretch: Stretch, name: string) => Promise<CutFile>;

/** `cutAudio` for a trim of a stored song. */
export const createFileCutter =
  (files: Pick<FileStore, 'create' | 'open'>): FileCutter =>
  async (path, { fromMs, toMs }, name) => {
    const input = await openMedia(await files.open(path));
    try {
      const [audio] = await input.getAudioTracks();
      const stretch = { fromMs: await nearEnough(audio, fromMs), toMs: await nearEnough(audio, toMs) };
      return await cutAudio({ files, pause: paceBesideClass().pause }, audio, stretch, name);
    } finally {
      input.dispose();
    }
  };
