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
  const role = ticked === undefined ? 'button' : 'checkbox';
  return (
    <TrackRow track={track} target={{ role, 'aria-checked': ticked, onPress }}>
      {ticked !== undefined && (
        <Icon
          name={ticked ? 'check-circle' : 'circle-outline'}
          size={28}
          color={ticked ? 'accent' : 'edge'}
        />
      )}
    </TrackRow>
  );
}
