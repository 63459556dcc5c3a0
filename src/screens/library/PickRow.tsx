import { Pressable } from 'react-native';
import { Icon } from '../../components/Icon';
import type { Track } from '../../types/track';
import { TrackRow } from './TrackRow';

interface PickRowProps {
  track: Track;
  /** Undefined where one press makes the choice. */
  ticked?: boolean;
  onPress: () => void;
}

export function PickRow({ track, ticked, onPress }: PickRowProps) {
  return (
    <Pressable
      role={ticked === undefined ? 'button' : 'checkbox'}
      aria-label={track.title}
      aria-checked={ticked}
      onPress={onPress}
      className="active:opacity-60"
    >
      <TrackRow track={track}>
        {ticked !== undefined && (
          <Icon
            name={ticked ? 'check-circle' : 'circle-outline'}
            size={28}
            color={ticked ? 'accent' : 'edge'}
          />
        )}
      </TrackRow>
    </Pressable>
  );
}
