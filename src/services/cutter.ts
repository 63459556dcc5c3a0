import type { AudioCodec, InputAudioTrack } from 'mediabunny';
import type { Stretch } from '../core/analysis/sound';
import type { FileStore } from '../ports/library';
import { UserError } from '../utils/errors';
import { mediaTarget } from '../utils/media';

/** Times come in whole milliseconds, so one this close to a packet's start means that start. */
const ROUNDING_SEC = 0.001;
/** The most whole frames that an MP3's header can tell a player to skip. */
const MP3_RUN_UP_SAMPLES = 4608;

interface Needs {
  files: Pick<FileStore, 'create'>;
  /** Awaited between packets. If it throws, the cut is given up and leaves no file. */
  pause(): Promise<void>;
}

export interface CutFile {
  path: string;
  /** Where its 0:00 lies in the original. */
  zeroMs: number;
}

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

/** From the packet that holds `fromMs`, after the run-up that a decoder needs in order to start cleanly there. */
async function packetsFrom(audio: InputAudioTrack, fromMs: number) {
  const { EncodedPacketSink } = await import('mediabunny');
  const sink = new EncodedPacketSink(audio);
  const packetAt = async (seconds: number) =>
    (await sink.getPacket(seconds + ROUNDING_SEC)) ?? (await sink.getFirstPacket()) ?? undefined;
  const zeroSec = fromMs > 0 ? Math.max(0, (await packetAt(fromMs / 1000))?.timestamp ?? 0) : 0;
  const isMp3 = (await audio.getCodec()) === 'mp3';
  const longestRunUpSec = isMp3 ? MP3_RUN_UP_SAMPLES / (await audio.getSampleRate()) : Infinity;
  const runUpSec = Math.min(longestRunUpSec, (await audio.getPreRollDuration()) ?? 0);
  return { zeroSec, longestRunUpSec, packets: sink.packets(await packetAt(zeroSec - runUpSec)) };
}

/**
 * Copies a stretch of `audio` to `name` plus an extension, with nothing encoded again. Both ends move back to the
 * start of a packet, so a cut that begins where another ends carries on from it sample for sample.
 */
export async function cutAudio(
  { files, pause }: Needs,
  audio: InputAudioTrack,
  { fromMs, toMs }: Stretch,
  name: string,
): Promise<CutFile> {
  const { EncodedAudioPacketSource, Output } = await import('mediabunny');
  const [codec, decoderConfig] = [await audio.getCodec(), await audio.getDecoderConfig()];
  const container = codec && (await containerFor(codec));
  if (!codec || !decoderConfig || !container)
    throw new UserError('Its sound is of a kind that cannot be cut.');
  const { zeroSec, longestRunUpSec, packets } = await packetsFrom(audio, fromMs);

  const path = `${name}.${container.extension}`;
  const writer = await files.create(path);
  try {
    const output = new Output({ format: container.format, target: await mediaTarget(writer) });
    const source = new EncodedAudioPacketSource(codec);
    output.addAudioTrack(source);
    await output.start();
    for await (const packet of packets) {
      if (packet.timestamp + packet.duration > toMs / 1000 + ROUNDING_SEC) break;
      await pause();
      // The run-up gets negative times, which the container records as samples for a player to skip.
      const timestamp = Math.max(packet.timestamp - zeroSec, -longestRunUpSec);
      await source.add(packet.clone({ timestamp }), { decoderConfig });
    }
    await output.finalize();
    await writer.close();
  } catch (error) {
    await writer.abort();
    throw error;
  }
  return { path, zeroMs: Math.round(zeroSec * 1000) };
}
