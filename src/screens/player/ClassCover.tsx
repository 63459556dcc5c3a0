import { useTable } from '../../hooks/useServices';
import type { ClassTrack } from '../../types/class';
import { TrackCover } from '../library/TrackCover';

export function ClassCover({ track, size }: { track: ClassTrack; size: number }) {
  const inLibrary = useTable('tracks').get(track.trackId ?? '') ?? null;
  return <TrackCover track={inLibrary} title={track.title} size={size} />;
}
