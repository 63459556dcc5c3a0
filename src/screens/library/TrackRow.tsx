import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Badge } from '../../components/Badge';
import { Txt } from '../../components/Txt';
import { useNarrowLayout } from '../../hooks/useNarrowLayout';
import { useBpm, useNames } from '../../hooks/useSong';
import type { Track } from '../../types/track';
import { withBothEnds } from '../../utils/text';
import { lengthText } from '../../utils/time';
import { PreviewCover } from './PreviewCover';

export interface TrackRowProps {
  track: Track;
  /** Makes all of it but the cover one target, named after the song. */
  target?: PressableProps;
  /** A further line, under the artist. */
  fact?: string;
  /** How a playlist plays it, where that differs from the file. */
  played?: { durationMs: number; rate: number };
  /** The controls at its end. */
  children?: ReactNode;
}

export function TrackRow({ track, target, fact, played, children }: TrackRowProps) {
  const { album, missing, damaged, cutShort } = track;
  const { durationMs, rate } = played ?? { durationMs: track.durationMs, rate: 1 };
  const { title, artist } = useNames(track);
  const bpm = useBpm(track);
  const credits = [artist, album].filter(Boolean).join(' · ');
  const trouble = missing ? 'missing' : damaged ? 'damaged' : cutShort && 'cut short';
  const isNarrow = useNarrowLayout();
  const figures = !missing && (
    <Txt look="detail" figures className={isNarrow ? '' : 'text-right'}>
      {[lengthText(durationMs), bpm && `${Math.round(bpm.value * rate)} BPM${bpm.isSure ? '' : '?'}`]
        .filter(Boolean)
        .join(isNarrow ? ' · ' : '\n')}
    </Txt>
  );
  const Body = target ? Pressable : View;
  return (
    <View className="flex-row items-center gap-3">
      <PreviewCover track={track} title={title} />
      <Body
        {...(target && ({ 'aria-label': title, ...target } as object))}
        className={`min-h-[62px] flex-1 flex-row items-center gap-3 py-2 ${target ? 'active:opacity-60' : ''}`}
      >
        <View className="flex-1 gap-0.5">
          <Txt look="row">{withBothEnds(title)}</Txt>
          {!!credits && (
            <Txt look="detail" numberOfLines={1}>
              {credits}
            </Txt>
          )}
          {isNarrow && figures}
          {trouble && (
            <View className="flex-row">
              <Badge text={trouble} tone="trouble" />
            </View>
          )}
          {!!fact && (
            <Txt look="detail" color="ink" numberOfLines={2}>
              {fact}
            </Txt>
          )}
        </View>
        {!isNarrow && figures}
        {children}
      </Body>
    </View>
  );
}
