import type { AudioCodec, EncodedPacket } from 'mediabunny';
import { reverseSamples, type AiffSound } from '../../core/library/aiff';
import { readOpening } from '../../core/library/container';
import { Unfit } from '../../core/library/refusals';
import type { FileWriter } from '../../ports/library';
import type { ByteSource } from '../../types/files';
import { mediaTarget, openMedia } from '../../utils/media';

/** Writes the same sound in another wrapping. Nothing is encoded again, so nothing is lost. */
export type Rewrite = (writer: Pick<FileWriter, 'write'>) => Promise<void>;

interface Stream {
  codec: AudioCodec;
  decoderConfig: AudioDecoderConfig;
  packets: AsyncIterable<EncodedPacket>;
}

const FRAMES_AT_ONCE = 32_768;
const ROOM_FOR_TAGS = 1024 ** 2;

async function writeStream(
  writer: Pick<FileWriter, 'write'>,
  container: 'mp3' | 'm4a' | 'wav',
  stream: Stream,
) {
  const media = await import('mediabunny');
  const Format = { mp3: media.Mp3OutputFormat, m4a: media.Mp4OutputFormat, wav: media.WavOutputFormat }[
    container
  ];
  const output = new media.Output({ format: new Format(), target: await mediaTarget(writer) });
  const track = new media.EncodedAudioPacketSource(stream.codec);
  output.addAudioTrack(track);
  await output.start();
  const { decoderConfig } = stream;
  for await (const packet of stream.packets) await track.add(packet, { decoderConfig });
  await output.finalize();
}

/** mediabunny ends a stream at a long hole or a change of sample rate, and the rest must not be dropped unsaid. */
async function* allOf(source: ByteSource, packets: AsyncIterable<EncodedPacket>) {
  let unread = source.size - (await readOpening(source)).start;
  for await (const packet of packets) {
    unread -= packet.byteLength;
    yield packet;
  }
  if (unread > Math.max(ROOM_FOR_TAGS, source.size / 10)) throw new Unfit('damaged');
}

export const repacked =
  (source: ByteSource, container: 'mp3' | 'm4a'): Rewrite =>
  async (writer) => {
    const { EncodedPacketSink } = await import('mediabunny');
    const input = await openMedia(source);
    try {
      const track = await input.getPrimaryAudioTrack();
      const codec = await track?.getCodec();
      const decoderConfig = await track?.getDecoderConfig();
      if (!track || !codec || !decoderConfig) throw new Unfit('damaged');
      await writeStream(writer, container, {
        codec,
        decoderConfig,
        packets: allOf(source, new EncodedPacketSink(track).packets()),
      });
    } finally {
      input.dispose();
    }
  };

/** Of the three players only Apple's reads AIFF. */
export const aiffAsWav =
  (
    source: ByteSource,
    { channels, sampleRate, sampleBytes, littleEndian, start, frames }: AiffSound,
  ): Rewrite =>
  async (writer) => {
    const { EncodedPacket } = await import('mediabunny');
    const frameBytes = channels * sampleBytes;
    async function* packets() {
      for (let frame = 0; frame < frames; frame += FRAMES_AT_ONCE) {
        const count = Math.min(FRAMES_AT_ONCE, frames - frame);
        const bytes = await source.read(start + frame * frameBytes, count * frameBytes);
        if (!littleEndian) reverseSamples(bytes, sampleBytes);
        yield new EncodedPacket(bytes, 'key', frame / sampleRate, count / sampleRate);
      }
    }
    const codec = `pcm-s${sampleBytes * 8}` as AudioCodec;
    const decoderConfig = { codec, sampleRate, numberOfChannels: channels };
    await writeStream(writer, 'wav', { codec, decoderConfig, packets: packets() });
  };
