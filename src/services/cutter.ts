import type { EncodedPacket, InputAudioTrack } from 'mediabunny';
import type { Stretch } from '../core/analysis/sound';
import { alacDescriptionIn, withDescription } from '../core/library/m4a';
import type { FileStore, FileWriter } from '../ports/library';
import { UserError } from '../utils/errors';
import { openMedia, writeAudio } from '../utils/media';
import { clamp } from '../utils/numbers';
import { paceBesideClass } from './jobs/pacer';
import { writeWhole } from './wholeFiles';

/** Times come in whole milliseconds, so one this close to a packet's start means that start. */
const ROUNDING_SEC = 0.001;
/** The most whole frames that an MP3's header can tell a player to skip. */
const MP3_RUN_UP_SAMPLES = 4608;
const TRIM_WITHIN_MS = 28;

interface Needs {
  files: Pick<FileStore, 'create' | 'open'>;
  /** Awaited between packets. If it throws, the cut is given up and leaves no file. */
  pause(): Promise<void>;
}

/** One audio stream of a stored file. */
interface Original {
  path: string;
  audio: InputAudioTrack;
}

interface Wrapping {
  extension: string;
  write(writer: FileWriter, packets: AsyncIterable<EncodedPacket>): Promise<void>;
}

export interface CutFile {
  path: string;
  /** Where its 0:00 lies in the original. */
  zeroMs: number;
  durationMs: number;
}

const isUncompressed = async (audio: InputAudioTrack) => (await audio.getCodec())?.startsWith('pcm');

/** Null for a codec that mediabunny does not know. */
async function wrappingFor(audio: InputAudioTrack): Promise<Wrapping | null> {
  const media = await import('mediabunny');
  const [codec, decoderConfig] = [await audio.getCodec(), await audio.getDecoderConfig()];
  if (!codec || !decoderConfig) return null;
  const formats = {
    mp3: new media.Mp3OutputFormat(),
    flac: new media.FlacOutputFormat(),
    wav: new media.WavOutputFormat(),
    ogg: new media.OggOutputFormat(),
    m4a: new media.Mp4OutputFormat(),
  };
  for (const [extension, format] of Object.entries(formats)) {
    if (!format.getSupportedCodecs().includes(codec)) continue;
    return {
      extension,
      write: (writer, packets) => writeAudio(writer, format, { codec, decoderConfig, packets }),
    };
  }
  return null;
}

/**
 * mediabunny reads ALAC's packets but cannot write them. An M4A indexes them exactly as it does FLAC's, so they are
 * written as FLAC, and the original's description of its codec then takes the place of FLAC's.
 */
async function alacWrapping(files: Needs['files'], { path, audio }: Original): Promise<Wrapping | null> {
  const { Mp4OutputFormat } = await import('mediabunny');
  const source = await files.open(path);
  const description = await alacDescriptionIn(source).finally(() => source.close());
  if (!description) return null;
  const decoderConfig = {
    codec: 'flac',
    sampleRate: await audio.getSampleRate(),
    numberOfChannels: await audio.getNumberOfChannels(),
    description: new TextEncoder().encode('fLaC'.padEnd(42, '\0')),
  };
  return {
    extension: 'm4a',
    async write(writer, packets) {
      let index!: { moov: Uint8Array; at: number };
      const format = new Mp4OutputFormat({ fastStart: false, onMoov: (moov, at) => (index = { moov, at }) });
      await writeAudio(writer, format, { codec: 'flac', decoderConfig, packets });
      await writer.write(withDescription(index.moov, description), index.at);
    },
  };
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
 * Copies a stretch of `original` to `name` plus an extension, with nothing encoded again. In compressed sound both
 * ends move back to the start of a packet, so a cut that begins where another ends carries on from it sample for sample.
 */
export async function cutAudio(
  { files, pause }: Needs,
  original: Original,
  stretch: Stretch,
  name: string,
): Promise<CutFile> {
  const { audio } = original;
  const wrapping = (await wrappingFor(audio)) ?? (await alacWrapping(files, original));
  if (!wrapping) throw new UserError('Its sound is of a kind that cannot be cut.');
  const { zeroSec, packets, partOf } = await ((await isUncompressed(audio)) ? samplesOf : packetsOf)(
    audio,
    stretch,
  );
  let endSec = 0;
  async function* parts() {
    for await (const packet of packets) {
      const part = partOf(packet);
      if (!part) return;
      await pause();
      yield part;
      endSec = part.timestamp + part.duration;
    }
  }

  const path = `${name}.${wrapping.extension}`;
  await writeWhole(files, path, (writer) => wrapping.write(writer, parts()));
  return { path, zeroMs: Math.round(zeroSec * 1000), durationMs: Math.round(endSec * 1000) };
}

/** At a low sample rate a packet is long, and its end can be near enough to `ms` when its start is not. */
async function nearEnough(audio: InputAudioTrack, ms: number): Promise<number> {
  if (ms === 0 || ms === Infinity || (await isUncompressed(audio))) return ms;
  const { EncodedPacketSink } = await import('mediabunny');
  const packet = await new EncodedPacketSink(audio).getPacket(ms / 1000);
  if (!packet) return ms;
  const [startMs, endMs] = [packet.timestamp * 1000, (packet.timestamp + packet.duration) * 1000];
  return ms - startMs > TRIM_WITHIN_MS && endMs - ms <= TRIM_WITHIN_MS ? endMs : ms;
}

export type FileCutter = (path: string, stretch: Stretch, name: string) => Promise<CutFile>;

/** `cutAudio` for a trim of a stored song. */
export const createFileCutter =
  (files: Needs['files']): FileCutter =>
  async (path, { fromMs, toMs }, name) => {
    const input = await openMedia(await files.open(path));
    try {
      const [audio] = await input.getAudioTracks();
      const stretch = { fromMs: await nearEnough(audio, fromMs), toMs: await nearEnough(audio, toMs) };
      return await cutAudio({ files, pause: paceBesideClass().pause }, { path, audio }, stretch, name);
    } finally {
      input.dispose();
    }
  };
