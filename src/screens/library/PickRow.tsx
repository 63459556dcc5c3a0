import { View } from 'react-native';
import { Txt } from '../../components/Txt';
import { TrackRow, type TrackRowProps } from './TrackRow';

interface PickRowProps extends Pick<TrackRowProps, 'track' | 'fact' | 'played'> {
  /** Its place among the ticked, from 1. Undefined while it is not ticked. */
  tick: number | undefined;
  onPress: () => void;
}

export function PickRow({ tick, onPress, ...row }: PickRowProps) {
  const accessibilityHint = [tick && `Number ${tick}`, row.fact].filter(Boolean).join(', ');
  return (
    <TrackRow {...row} target={{ role: 'checkbox', 'aria-checked': !!tick, accessibilityHint, onPress }}>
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
