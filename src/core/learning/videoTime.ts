import type { ReleaseTrack, VideoSpan } from '../../types/release';
import { clamp } from '../../utils/numbers';
import { extentOf } from '../analysis/placing/arrange';
import type { Stretch } from '../analysis/sound';

type Placed = Pick<ReleaseTrack, 'videoSpans' | 'videoRate'>;

interface Mapped {
  ms: number;
  /** How far past (or, if negative, before) the nearest stretch that the video holds. 0 inside one. */
  outsideMs: number;
}

function nearest(spans: readonly VideoSpan[], musicMsIn: (span: VideoSpan) => number) {
  return spans
    .map((span) => {
      const ms = clamp(musicMsIn(span), span.fromMs, span.toMs);
      return { span, ms, outsideMs: Math.trunc(musicMsIn(span) - ms) || 0 };
    })
    .reduce((best, next) => (Math.abs(next.outsideMs) < Math.abs(best.outsideMs) ? next : best));
}

/** These three need a track that is placed. */
export function toVideoTime({ videoSpans, videoRate }: Placed, musicMs: number): Mapped {
  const { span, ms, outsideMs } = nearest(videoSpans, () => musicMs);
  return { ms: Math.max(0, span.videoStartMs + ms * videoRate), outsideMs };
}

export function toMusicTime({ videoSpans, videoRate }: Placed, videoMs: number): Mapped {
  const { ms, outsideMs } = nearest(videoSpans, (span) => (videoMs - span.videoStartMs) / videoRate);
  return { ms, outsideMs };
}

export const videoExtentOf = ({ videoSpans, videoRate }: Placed): Stretch =>
  extentOf({ rate: videoRate, spans: videoSpans });

export const isPlaced = (track: Placed): boolean => track.videoSpans.length > 0;
