import type { AudioCodec, EncodedPacket, Input, OutputFormat } from 'mediabunny';
import type { IAudioMetadata, IOptions } from 'music-metadata';
import type { ByteSource } from '../types/files';
import type { Container } from '../types/library';

const WRITE_BYTES = 1024 ** 2;

/** Disposing of the input closes the source. */
export async function openMedia(source: ByteSource): Promise<Input> {
  const { ALL_FORMATS, CustomSource, HLS, Input } = await import('mediabunny');
  return new Input({
    formats: ALL_FORMATS.filter((format) => format !== HLS),
    source: new CustomSource({
      getSize: () => source.size,
      read: (start, end) => source.read(start, end - start),
      dispose: () => source.close(),
      // What is read ahead is parsed in one go. The megabytes of 'network' would hold a phone for seconds.
      prefetchProfile: source.readsAreSlow ? 'network' : 'fileSystem',
      // A failed read-ahead fails again, for its caller, when those bytes are needed.
      handleUnhandledError: () => undefined,
    }),
  });
}

interface AudioStream {
  codec: AudioCodec;
  decoderConfig: AudioDecoderConfig;
  packets: AsyncIterable<EncodedPacket>;
}

/** Wraps packets in a container as they are. It leaves the writer open. */
export async function writeAudio(
  writer: { write(bytes: Uint8Array, position: number): Promise<void> },
  format: OutputFormat,
  { codec, decoderConfig, packets }: AudioStream,
): Promise<void> {
  const { EncodedAudioPacketSource, Output, StreamTarget } = await import('mediabunny');
  const target = new StreamTarget(
    new WritableStream({ write: ({ data, position }) => writer.write(data, position) }),
    { chunked: true, chunkSize: WRITE_BYTES },
  );
  const output = new Output({ format, target });
  const track = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(track);
  await output.start();
  for await (const packet of packets) await track.add(packet, { decoderConfig });
  await output.finalize();
}

/** music-metadata cannot tell the container itself under Metro, and finds no tags when given a wrong one. */
export async function readMetadata(
  source: ByteSource,
  container: Container,
  options?: IOptions,
): Promise<IAudioMetadata> {
  const { parseSource } = await import('./metadataParser');
  // By extension, since its media type parser breaks under Metro too. It knows AIFF only as .aif.
  return parseSource(source, container === 'aiff' ? '.aif' : `.${container}`, options);
}
