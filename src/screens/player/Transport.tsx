import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Slider } from '../../components/Slider';
import { SEEK_STEP_MS } from '../../core/class/commands';
import { isSounding, nextTrack } from '../../core/class/snapshot';
import { useServices } from '../../hooks/useServices';
import type { ClassSnapshot } from '../../types/class';
import { clamp } from '../../utils/numbers';
import type { StudioProps } from './useStudioLayout';

const TARGET = 64;
const LARGEST_PLAY = { tight: 68, phone: 92, tablet: 104 };

export function PlayButton({ snapshot, size }: { snapshot: ClassSnapshot; size: number }) {
  const { send } = useServices().liveClass;
  const type = isSounding(snapshot) ? 'pause' : 'play';
  return (
    <IconButton
      label={type === 'play' ? 'Play' : 'Pause'}
      icon={type}
      kind="filled"
      size={size}
      onPress={() => send({ type })}
    />
  );
}

export function Transport({ snapshot, size }: StudioProps) {
  const { send } = useServices().liveClass;
  const [width, setWidth] = useState(Infinity);
  const inTrack = snapshot.part === 'track';
  return (
    <View
      className="flex-row items-center justify-evenly pt-1"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <IconButton
        label="Previous"
        icon="skip-previous"
        size={TARGET}
        onPress={() => send({ type: 'previous' })}
      />
      <IconButton
        label="Rewind 15 seconds"
        icon="rewind-15"
        size={TARGET}
        disabled={!inTrack}
        onPress={() => send({ type: 'seek-by', deltaMs: -SEEK_STEP_MS })}
      />
      <PlayButton snapshot={snapshot} size={clamp(width - 4 * TARGET, TARGET, LARGEST_PLAY[size])} />
      <IconButton
        label="Forward 15 seconds"
        icon="fast-forward-15"
        size={TARGET}
        disabled={!inTrack}
        onPress={() => send({ type: 'seek-by', deltaMs: SEEK_STEP_MS })}
      />
      <IconButton
        label="Next"
        icon="skip-next"
        size={TARGET}
        disabled={!nextTrack(snapshot)}
        onPress={() => send({ type: 'next' })}
      />
    </View>
  );
}

export function Volume({ volume }: { volume: number }) {
  const { send } = useServices().liveClass;
  const setPercent = (percent: number) => void send({ type: 'volume', volume: percent / 100 });
  return (
    <View className="flex-row items-center gap-2 px-5">
      <Icon
        name={volume > 0 ? 'volume-low' : 'volume-off'}
        size={22}
        color={volume > 0 ? 'muted' : 'trouble'}
      />
      <Slider
        quiet
        label="Volume"
        value={volume * 100}
        max={100}
        step={5}
        textOf={(percent) => `${Math.round(percent)}%`}
        onSlide={setPercent}
        onChange={setPercent}
      />
      <Icon name="volume-high" size={22} color="muted" />
    </View>
  );
}
