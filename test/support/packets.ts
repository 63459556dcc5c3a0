import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';

/** The packets that a player lets be heard, each as a few bytes from its end. */
export async function heardPackets(bytes) {
  const audio = await new Input({
    formats: ALL_FORMATS,
    source: new BufferSource(bytes),
  }).getPrimaryAudioTrack();
  const heard = [];
  for await (const { data, timestamp, duration } of new EncodedPacketSink(audio).packets()) {
    // A FLAC frame's header and closing checksum change with its number.
    if (timestamp + duration > 0.0005) heard.push(Buffer.from(data.subarray(-18, -2)).toString('hex'));
  }
  return heard;
}
