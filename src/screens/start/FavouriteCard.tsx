import { LinearGradient } from 'expo-linear-gradient';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import { gapText, summarise, usualGap, warningsOf } from '../../core/playlist/summary';
import { useEntries } from '../../hooks/useEntries';
import { usePlaylistActions } from '../../hooks/usePlaylistActions';
import { colors } from '../../theme';
import type { Playlist } from '../../types/playlist';
import { PlaylistTile } from '../playlists/PlaylistTile';
import { Warnings } from '../playlists/Warnings';

export function FavouriteCard({ playlist }: { playlist: Playlist }) {
  const { open, showMenu } = usePlaylistActions();
  const entries = useEntries(playlist);
  const summary = summarise(playlist, entries);
  const gap = usualGap(playlist);
  return (
    <Pressable
      role="button"
      aria-label={playlist.name}
      accessibilityHint={[summary.size, ...warningsOf(summary)].join(', ')}
      onPress={() => open(playlist)}
      onLongPress={() => showMenu(playlist)}
      className="min-h-[96px] grow flex-row items-center gap-3.5 overflow-hidden rounded-xl border border-hairline bg-panel p-3.5 active:opacity-60"
    >
      <LinearGradient
        colors={[colors.panel, colors['accent-wash']]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <PlaylistTile playlist={playlist} entries={entries} size={64} />
      <View className="flex-1 gap-1">
        <Txt look="heading">{playlist.name}</Txt>
        <Txt look="detail">{gap ? `${summary.size} · ${gapText(gap).toLowerCase()}s` : summary.size}</Txt>
        <Warnings summary={summary} />
      </View>
      <View>
        <Icon name="chevron-right" size={28} color="accent" />
      </View>
    </Pressable>
  );
}
