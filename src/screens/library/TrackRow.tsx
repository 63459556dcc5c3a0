import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { Badge } from '../../components/Badge';
import { Txt } from '../../components/Txt';
import { useBpm, useNames } from '../../hooks/useSong';
import type { Track } from '../../types/track';
import { withBothEnds } from '../../utils/text';
import { lengthText } from '../../utils/time';
import { PreviewCover } from './PreviewCover';

interface TrackRowProps {
  track: Track;
  /** Makes all of it but the cover one target, named after the song. */
  target?: PressableProps;
  /** A further line, under the artist. */
  fact?: string;
  /** The controls at its end. */
  children?: ReactNode;
}

export function TrackRow({ track, target, fact, children }: TrackRowProps) {
  const { album, durationMs, missing, damaged, cutShort } = track;
  const { title, artist } = useNames(track);
  const bpm = useBpm(track);
  const credits = [artist, album].filter(Boolean).join(' · ');
  const trouble = missing ? 'missing' : damaged ? 'damaged' : cutShort && 'cut short';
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
        {!missing && (
          <Txt look="detail" figures className="text-right">
            {lengthText(durationMs) + (bpm ? `\n${Math.round(bpm.value)} BPM${bpm.isSure ? '' : '?'}` : '')}
          </Txt>
        )}
        {children}
      </Body>
    </View>
  );
}
