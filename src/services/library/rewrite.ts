import type { AudioCodec, EncodedPacket } from 'mediabunny';
import { reverseSamples, type AiffSound } from '../../core/library/aiff';
import { readOpening } from '../../core/library/container';
import { Unfit } from '../../core/library/refusals';
import type { FileWriter } from '../../ports/library';
import type { ByteSource } from '../../types/files';
import { openMedia, writeAudio } from '../../utils/media';

/** Writes the same sound in another wrapping. Nothing is encoded again, so nothing is lost. */
export type Rewrite = (writer: Pick<FileWriter, 'write'>) => Promise<void>;

const FRAMES_AT_ONCE = 32_768;
const ROOM_FOR_TAGS = 1024 ** 2;

/** mediabunny ends a stream at a long hole or a change of sample rate, and the rest must not be dropped unsaid. */
async function* allOf(source: ByteSource, packets: AsyncIterable<EncodedPacket>) {
  let unread = source.size - (await readOpening(source)).start;
  for await (const packet of packets) {
    unread -= packet.byteLength;
    yield packet;
  }
  if (unread > Math.max(ROOM_FOR_TAGS, source.size / 10)) throw new Unfit('damaged');
}

/** An MP3 with a true length header, or raw AAC as an M4A. */
export const repacked =
  (source: ByteSource): Rewrite =>
  async (writer) => {
    const { EncodedPacketSink, Mp3OutputFormat, Mp4OutputFormat } = await import('mediabunny');
    const input = await openMedia(source);
    try {
      const track = await input.getPrimaryAudioTrack();
      const codec = await track?.getCodec();
      const decoderConfig = await track?.getDecoderConfig();
      if (!track || !codec || !decoderConfig) throw new Unfit('damaged');
      await writeAudio(writer, codec === 'mp3' ? new Mp3OutputFormat() : new Mp4OutputFormat(), {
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
    const { EncodedPacket, WavOutputFormat } = await import('mediabunny');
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
    await writeAudio(writer, new WavOutputFormat(), { codec, decoderConfig, packets: packets() });
  };
