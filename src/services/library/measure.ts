import type { EncodedPacketSink, Input, InputAudioTrack } from 'mediabunny';
import { findAiffSound } from '../../core/library/aiff';
import { endsEarly, readOpening, type FileOpening } from '../../core/library/container';
import { flacIsWhole } from '../../core/library/flac';
import { m4aLacksSound } from '../../core/library/m4a';
import { findMp3Hole, framesBreakOff, mp3LengthHeader } from '../../core/library/frames';
import { Unfit } from '../../core/library/refusals';
import { LIMITS } from '../../types/limits';
import type { ByteSource } from '../../types/files';
import type { AudioFormat, Codec, Container } from '../../types/library';
import { messageOf } from '../../utils/errors';
import { openMedia } from '../../utils/media';
import { isOutsideFailure } from './failures';
import { aiffAsWav, repacked, type Rewrite } from './rewrite';

export interface MeasuredAudio {
  /** Of the file as it came. */
  container: Container;
  /** Of the file as it will be stored. */
  format: AudioFormat;
  durationMs: number;
  /** It ends before the length that it states. */
  cutShort: boolean;
  /** Present when a plain copy would not play, or not seek truly, everywhere. */
  rewrite?: Rewrite;
}

const CODECS: Codec[] = ['mp3', 'aac', 'alac', 'flac', 'pcm', 'vorbis', 'opus'];
/** FairPlay and Audible. */
const PROTECTED_ENTRIES = ['drms', 'drmi', 'aavd', 'enca'];
const SIZE_PROBES = 32;
const LOST_SEC = 0.5;
const ONLY_SIZES = { metadataOnly: true };

async function audioTrackOf(input: Input): Promise<{ track: InputAudioTrack; codec: Codec }> {
  // A chapter's pictures are also a video track, but of no video codec.
  if (await (await input.getPrimaryVideoTrack())?.getCodec()) throw new Unfit('video');
  const track = await input.getPrimaryAudioTrack();
  if (!track) throw new Unfit('damaged');
  const entry = String(await track.getInternalCodecId());
  if (PROTECTED_ENTRIES.includes(entry)) throw new Unfit('protected');
  const name = (await track.getCodec()) ?? entry;
  const codec = CODECS.find((known) => name.startsWith(known));
  if (!codec) throw new Unfit('unplayable');
  return { track, codec };
}

/** With frames of one size, players work out length and position without a header. */
async function hasConstantRate(packets: EncodedPacketSink, estimate: number | null, seconds: number) {
  if (estimate === null || Math.abs(estimate - seconds) > 0.05) return false;
  const sizes: number[] = [];
  for (let probe = 0; probe < SIZE_PROBES; probe++) {
    sizes.push((await packets.getPacket((seconds * probe) / SIZE_PROBES, ONLY_SIZES))?.byteLength ?? 0);
  }
  return Math.max(...sizes) - Math.min(...sizes) <= 1;
}

/** Stops at the limit, since some formats can only be counted frame by frame. */
async function countSeconds(track: InputAudioTrack, packets: EncodedPacketSink): Promise<number> {
  const limitSec = LIMITS.audioMs / 1000;
  const atLimit = await packets.getPacket(limitSec + 1, ONLY_SIZES);
  if (atLimit && atLimit.timestamp + atLimit.duration > limitSec) throw new Unfit('too-long');
  return track.computeDuration();
}

async function measureInput(
  input: Input,
  source: ByteSource,
  opening: FileOpening,
  container: Container,
): Promise<MeasuredAudio> {
  const { EncodedPacketSink } = await import('mediabunny');
  const { track, codec } = await audioTrackOf(input);
  const packets = new EncodedPacketSink(track);
  const first = await packets.getFirstPacket();
  if (!first) throw new Unfit('damaged');

  const header = container === 'mp3' ? mp3LengthHeader(opening, source.size) : null;
  const stated = await track.getDurationFromMetadata();
  const statesLength = header === 'true' || (container === 'flac' && (await flacIsWhole(source, opening)));
  const seconds = (statesLength ? stated : null) ?? (await countSeconds(track, packets));
  if (container === 'm4a' && (await m4aLacksSound(source, codec))) throw new Unfit('damaged');
  const hole = header && (await findMp3Hole(source, opening.start, first.data));
  const lostSec = (stated ?? 0) - seconds;
  // Frames that were counted past the hole show it to be a tag, between two files that were joined.
  if (hole && (statesLength || (lostSec > LOST_SEC && hole * (stated ?? 0) >= seconds)))
    throw new Unfit('damaged');

  // Without a header, an MP3's stated length is only an estimate.
  const cutShort =
    header === 'absent' || container === 'aac'
      ? await framesBreakOff(source, ((await packets.getPacket(seconds - first.duration / 2)) ?? first).data)
      : lostSec > LOST_SEC || (await endsEarly(source, opening));
  const sound = { container, format: { container, codec }, durationMs: Math.round(seconds * 1000), cutShort };
  if (container === 'aac')
    return { ...sound, format: { container: 'm4a', codec }, rewrite: repacked(source) };
  const misleads =
    header === 'false' || (header === 'absent' && !(await hasConstantRate(packets, stated, seconds)));
  return misleads ? { ...sound, rewrite: repacked(source) } : sound;
}

async function measureAiff(source: ByteSource, opening: FileOpening): Promise<MeasuredAudio> {
  const sound = await findAiffSound(source, opening.start);
  return {
    container: 'aiff',
    format: { container: 'wav', codec: 'pcm' },
    durationMs: Math.round((sound.frames / sound.sampleRate) * 1000),
    cutShort: await endsEarly(source, opening),
    rewrite: aiffAsWav(source, sound),
  };
}

/** Finds what sound a file holds and how long it truly lasts. */
export async function measure(source: ByteSource): Promise<MeasuredAudio> {
  const opening = await readOpening(source);
  const { container, start } = opening;
  if (container === 'foreign') throw new Unfit('unplayable');
  if (container === 'aiff') return measureAiff(source, opening);

  const { MP3 } = await import('mediabunny');
  const input = await openMedia(source);
  try {
    // Only an MP3 may have other bytes before its first frame.
    if (!container && (await input.getFormat()) !== MP3) throw new Unfit('unplayable');
    return await measureInput(input, source, opening, container ?? 'mp3');
  } catch (error) {
    if (error instanceof Unfit || isOutsideFailure(error)) throw error;
    if (/encrypt/i.test(messageOf(error))) throw new Unfit('protected');
    throw new Unfit(container || start > 0 ? 'damaged' : 'not-audio');
  } finally {
    input.dispose();
  }
}
