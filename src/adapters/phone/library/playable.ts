import type { AudioFormat } from '../../../types/library';

const FIRST_ANDROID_WITH_FLAC = 27;

/** What AVPlayer and ExoPlayer play with the decoders that every such phone has. */
export function phoneCanPlay(system: { OS: string; Version: string | number }, format: AudioFormat): boolean {
  if (system.OS === 'ios') return format.container !== 'ogg' && !['vorbis', 'opus'].includes(format.codec);
  if (format.codec === 'flac') return Number(system.Version) >= FIRST_ANDROID_WITH_FLAC;
  return format.codec !== 'alac';
}
