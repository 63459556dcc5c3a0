import { View } from 'react-native';
import { useStore } from 'zustand';
import { TransportRow } from '../../components/TransportRow';
import type { Study } from '../../hooks/useStudy';

interface StageControlsProps {
  study: Study;
  canPlay: boolean;
  hasNext: boolean;
  overPicture: boolean;
}

/** They fade while the video plays, so that the coach's feet show, but stay where the thumb left them. */
export function StageControls({ study, canPlay, hasNext, overPicture }: StageControlsProps) {
  const playing = useStore(study.store, (state) => state.playing);
  return (
    <View className={`pb-1 ${!overPicture ? '' : playing ? 'opacity-40' : 'bg-scrim'}`}>
      <TransportRow
        playing={playing}
        target={56}
        largestPlay={64}
        onPlay={canPlay ? study.setPlaying : undefined}
        onSeekBy={canPlay ? study.seekBy : undefined}
        onPrevious={study.previous}
        onNext={hasNext ? study.next : undefined}
      />
    </View>
  );
}
