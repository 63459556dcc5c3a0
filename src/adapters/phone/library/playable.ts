import type { AudioFormat, VideoFormat } from '../../../types/library';

const FIRST_ANDROID_WITH_FLAC = 27;
const FIRST_ANDROID_WITH_AV1 = 29;

type System = { OS: string; Version: string | number };

/** What AVPlayer and ExoPlayer play with the decoders that every such phone has. */
export function phoneCanPlay(system: System, format: AudioFormat): boolean {
  if (system.OS === 'ios') return format.container !== 'ogg' && !['vorbis', 'opus'].includes(format.codec);
  if (format.codec === 'flac') return Number(system.Version) >= FIRST_ANDROID_WITH_FLAC;
  return format.codec !== 'alac';
}

export function phoneCanPlayVideo(system: System, { container, codecs }: VideoFormat): boolean {
  // Of H.264, only the Baseline, Main and High profiles.
  const onBoth = /^(avc[13]\.(42|4d|64)|hvc1|hev1|mp4a|mp3|pcm)/i;
  if (system.OS === 'ios')
    return container === 'mp4' && codecs.every((codec) => onBoth.test(codec) || /^[ae]c-3/.test(codec));
  const hasAv1 = Number(system.Version) >= FIRST_ANDROID_WITH_AV1;
  return codecs.every(
    (codec) =>
      onBoth.test(codec) || /^(vp8|vp09|opus|vorbis)/.test(codec) || (hasAv1 && codec.startsWith('av01')),
  );
}
