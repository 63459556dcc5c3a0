import { View } from 'react-native';
import { Txt } from '../../components/Txt';
import { releaseOfClass } from '../../core/playlist/shelves';
import { useTables } from '../../hooks/useServices';
import type { Playlist, ResolvedEntry } from '../../types/playlist';
import { ReleaseTile } from '../learn/ReleaseTile';
import { TrackCover } from '../library/TrackCover';

interface PlaylistTileProps {
  playlist: Playlist;
  entries: readonly ResolvedEntry[];
  size: number;
}

/** A format shows its minutes, so that it is never taken for the full class. */
export function PlaylistTile({ playlist, entries, size }: PlaylistTileProps) {
  const release = releaseOfClass(playlist.id, useTables('releases', 'playlistBases'));
  if (release) return <ReleaseTile release={release} size={size} />;
  if (playlist.formatMinutes === null) {
    const pictured = entries.find((entry) => entry.track?.coverUri);
    return <TrackCover track={pictured?.track ?? null} title={playlist.name} size={size} />;
  }
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-lg bg-accent-wash"
      style={{ width: size, height: size }}
    >
      <Txt look="custom" color="accent" className="font-black" style={{ fontSize: size * 0.42 }}>
        {playlist.formatMinutes}′
      </Txt>
    </View>
  );
}
