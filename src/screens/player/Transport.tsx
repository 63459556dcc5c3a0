import { IconButton } from '../../components/Button';
import { TransportRow } from '../../components/TransportRow';
import { isSounding, nextTrack, placeOf } from '../../core/class/snapshot';
import { useServices } from '../../hooks/useServices';
import type { ClassSnapshot } from '../../types/class';
import type { StudioProps } from './useStudioLayout';
import { useUntouchable } from './useUntouchable';

const TARGET = 64;
const LARGEST_PLAY = { tight: 68, phone: 92, tablet: 104 };

export function PlayButton({ snapshot, size }: { snapshot: ClassSnapshot; size: number }) {
  const { send } = useServices().liveClass;
  const type = isSounding(snapshot) ? 'pause' : 'play';
  const untouchable = useUntouchable(snapshot, type);
  return (
    <IconButton
      label={type === 'play' ? 'Play' : 'Pause'}
      icon={type}
      kind="filled"
      size={size}
      untouchable={untouchable}
      onPress={() => send({ type })}
    />
  );
}

export function Transport({ snapshot, size }: StudioProps) {
  const { send } = useServices().liveClass;
  // A late Pause would start the music after a stop, and a late Next would skip the track that has just begun.
  const play = useUntouchable(snapshot, isSounding(snapshot));
  const next = useUntouchable(snapshot, placeOf(snapshot));
  return (
    <TransportRow
      untouchable={{ play, next }}
      playing={isSounding(snapshot)}
      target={TARGET}
      largestPlay={LARGEST_PLAY[size]}
      onPlay={(playing) => send({ type: playing ? 'play' : 'pause' })}
      onSeekBy={snapshot.part === 'track' ? (deltaMs) => send({ type: 'seek-by', deltaMs }) : undefined}
      onPrevious={() => send({ type: 'previous' })}
      onNext={nextTrack(snapshot) ? () => send({ type: 'next' }) : undefined}
    />
  );
}
