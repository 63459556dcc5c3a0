import type { ComponentType } from 'react';
import { View } from 'react-native';
import { Section } from '../../components/Section';
import { useWideLayout } from '../../hooks/useWideLayout';
import type { Playlist } from '../../types/playlist';

interface PlaylistGroupProps {
  label: string;
  playlists: readonly Playlist[];
  card: ComponentType<{ playlist: Playlist }>;
}

export function PlaylistGroup({ label, playlists, card: Card }: PlaylistGroupProps) {
  const wide = useWideLayout();
  if (playlists.length === 0) return null;
  return (
    <Section label={label}>
      <View className="-m-1 flex-row flex-wrap">
        {playlists.map((playlist) => (
          <View key={playlist.id} className={`p-1 ${wide ? 'w-1/2' : 'w-full'}`}>
            <Card playlist={playlist} />
          </View>
        ))}
      </View>
    </Section>
  );
}
