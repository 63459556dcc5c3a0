import { useState } from 'react';
import { View } from 'react-native';
import { SEEK_STEP_MS } from '../core/class/commands';
import { clamp } from '../utils/numbers';
import { IconButton } from './Button';

/** A control without its handler is disabled. */
interface TransportRowProps {
  playing: boolean;
  /** Points. Play grows from `target` to `largestPlay` as the width allows. */
  target: number;
  largestPlay: number;
  onPlay?: (playing: boolean) => void;
  onSeekBy?: (deltaMs: number) => void;
  onPrevious: () => void;
  onNext?: () => void;
  untouchable?: { play: boolean; next: boolean };
}

export function TransportRow({
  playing,
  target,
  largestPlay,
  onPlay,
  onSeekBy,
  onPrevious,
  onNext,
  untouchable,
}: TransportRowProps) {
  const [width, setWidth] = useState(Infinity);
  return (
    <View
      className="flex-row items-center justify-evenly pt-1"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <IconButton label="Previous" icon="skip-previous" size={target} onPress={onPrevious} />
      <IconButton
        label="Rewind 15 seconds"
        icon="rewind-15"
        size={target}
        disabled={!onSeekBy}
        onPress={() => onSeekBy?.(-SEEK_STEP_MS)}
      />
      <IconButton
        label={playing ? 'Pause' : 'Play'}
        icon={playing ? 'pause' : 'play'}
        kind="filled"
        size={clamp(width - 4 * target, target, largestPlay)}
        disabled={!onPlay}
        untouchable={untouchable?.play}
        onPress={() => onPlay?.(!playing)}
      />
      <IconButton
        label="Forward 15 seconds"
        icon="fast-forward-15"
        size={target}
        disabled={!onSeekBy}
        onPress={() => onSeekBy?.(SEEK_STEP_MS)}
      />
      <IconButton
        label="Next"
        icon="skip-next"
        size={target}
        disabled={!onNext}
        untouchable={untouchable?.next}
        onPress={() => onNext?.()}
      />
    </View>
  );
}
