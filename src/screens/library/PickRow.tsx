import { View } from 'react-native';
import { Txt } from '../../components/Txt';
import type { Track } from '../../types/track';
import { TrackRow } from './TrackRow';

interface PickRowProps {
  track: Track;
  fact: string;
  /** Its place among the ticked, from 1. Undefined while it is not ticked. */
  tick: number | undefined;
  onPress: () => void;
}

export function PickRow({ track, fact, tick, onPress }: PickRowProps) {
  const accessibilityHint = [tick && `Number ${tick}`, fact].filter(Boolean).join(', ');
  return (
    <TrackRow
      track={track}
      fact={fact}
      target={{ role: 'checkbox', 'aria-checked': !!tick, accessibilityHint, onPress }}
    >
      <View
        className={`h-8 w-8 items-center justify-center rounded-full border-2 ${tick ? 'border-accent bg-accent' : 'border-edge'}`}
      >
        <Txt look="detail" color="on-accent" figures allowFontScaling={false} className="font-black">
          {tick}
        </Txt>
      </View>
    </TrackRow>
  );
}
