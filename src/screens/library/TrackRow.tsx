import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Txt } from '../../components/Txt';
import type { Track } from '../../types/track';
import { lengthText } from '../../utils/time';
import { TrackCover } from './TrackCover';

/** `children` are the controls at its end. To make the whole row a target, wrap it in a `Pressable`. */
export function TrackRow({ track, children }: { track: Track; children?: ReactNode }) {
  const { title, artist, album, durationMs, bpm, missing } = track;
  const credits = [artist, album].filter(Boolean).join(' · ');
  const detail = !!credits && (
    <Txt look="detail" numberOfLines={1} className="shrink">
      {credits}
    </Txt>
  );
  return (
    <View className="min-h-[62px] flex-row items-center gap-3 py-2">
      <TrackCover track={track} title={title} size={46} />
      <View className="flex-1 gap-0.5">
        <Txt look="row" numberOfLines={1}>
          {title}
        </Txt>
        {missing ? (
          <View className="flex-row items-center gap-2">
            <Badge text="missing" tone="trouble" />
            {detail}
          </View>
        ) : (
          detail
        )}
      </View>
      {!missing && (
        <Txt look="detail" figures className="text-right">
          {lengthText(durationMs) + (bpm === null ? '' : `\n${Math.round(bpm)} BPM`)}
        </Txt>
      )}
      {children}
    </View>
  );
}
