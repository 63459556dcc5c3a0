import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';

/** The packets that a player lets be heard, each as a few bytes from its end. Uncompressed sound is given whole. */
export async function heardPackets(bytes) {
  const audio = await new Input({
    formats: ALL_FORMATS,
    source: new BufferSource(bytes),
  }).getPrimaryAudioTrack();
  const heard = [];
  const isUncompressed = (await audio.getCodec())?.startsWith('pcm');
  for await (const { data, timestamp, duration } of new EncodedPacketSink(audio).packets()) {
    if (isUncompressed) heard.push(...data);
    // A FLAC frame's header and closing checksum change with its number.
    else if (timestamp + duration > 0.0005) heard.push(Buffer.from(data.subarray(-18, -2)).toString('hex'));
  }
  return heard;
}
