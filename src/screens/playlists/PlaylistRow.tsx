import { Pressable, View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import { summarise, warningsOf } from '../../core/playlist/summary';
import { useEntries } from '../../hooks/useEntries';
import { usePlaylistActions } from '../../hooks/usePlaylistActions';
import { usePlaylistTaught } from '../../hooks/useTaught';
import type { Playlist } from '../../types/playlist';
import { PlaylistTile } from './PlaylistTile';
import { Warnings } from './Warnings';

interface PlaylistRowProps {
  playlist: Playlist;
  /** The song that a search found in it. */
  song?: string;
  canPress?: () => boolean;
}

export function PlaylistRow({ playlist, song, canPress = () => true }: PlaylistRowProps) {
  const actions = usePlaylistActions();
  const entries = useEntries(playlist);
  const summary = summarise(playlist, entries);
  const detail = [summary.size, usePlaylistTaught(playlist.id)].filter(Boolean).join(' · ');
  const pressing = (action: (playlist: Playlist) => unknown) => () => canPress() && action(playlist);
  return (
    <View className="flex-row items-center rounded-xl border border-hairline bg-panel">
      <Pressable
        role="button"
        aria-label={playlist.name}
        accessibilityHint={[detail, ...warningsOf(summary)].join(', ')}
        onPress={pressing(actions.open)}
        className="min-h-[72px] flex-1 flex-row items-center gap-3 py-3 pl-3 active:opacity-60"
      >
        <PlaylistTile playlist={playlist} entries={entries} size={48} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-1.5">
            <Txt look="row" className="shrink">
              {playlist.name}
            </Txt>
            {playlist.favourite && <Icon name="star" size={16} color="accent" />}
          </View>
          <Txt look="detail">{detail}</Txt>
          {!!song && (
            <Txt look="detail" color="accent" numberOfLines={1}>
              With {song}
            </Txt>
          )}
          <Warnings summary={summary} />
        </View>
      </Pressable>
      {playlist.archived && (
        <IconButton
          label={`Restore ${playlist.name}`}
          icon="archive-arrow-up-outline"
          onPress={pressing(actions.restore)}
        />
      )}
      <IconButton
        label={`More for ${playlist.name}`}
        icon="dots-vertical"
        color="muted"
        onPress={pressing(actions.showMenu)}
      />
    </View>
  );
}
