import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Button, IconButton } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { shortlistsOf } from '../core/playlist/shortlist';
import { useImportMusic } from '../hooks/useImportMusic';
import { useTable, useTables } from '../hooks/useServices';
import type { Navigation, ScreenProps } from '../navigation/routes';
import { LearningRow } from './learn/LearningRow';
import { ResumeCard } from './player/ResumeOffer';
import { PlaylistRow } from './playlists/PlaylistRow';
import { KilledImports } from './recovery/KilledImports';
import { UnlistedFiles } from './recovery/UnlistedFiles';
import { Destinations } from './start/Destinations';
import { FavouriteCard } from './start/FavouriteCard';
import { PlaylistGroup } from './start/PlaylistGroup';
import { StorageAdvice } from './start/StorageAdvice';

function FirstStep() {
  const navigation = useNavigation<Navigation>();
  const importMusic = useImportMusic();
  if (useTable('tracks').size === 0) {
    return (
      <EmptyState
        icon="music-note-plus"
        title="Bring your music"
        text="Import your own audio files, then build a class with breaks, stops and countdowns."
      >
        <Button label="Import music" icon="plus" kind="filled" onPress={importMusic} />
        <Button label="Import release" kind="plain" onPress={() => navigation.navigate('ReleaseImport')} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="playlist-plus"
      title="Build a class"
      text="Put your tracks in order and choose what happens between them."
    >
      <Button
        label="New playlist"
        icon="plus"
        kind="filled"
        onPress={() => navigation.navigate('Editor', {})}
      />
    </EmptyState>
  );
}

export function StartScreen({ navigation }: ScreenProps<'Start'>) {
  const tables = useTables('playlists', 'playlistBases', 'releases', 'taughtClasses', 'forwards');
  const { favourites, recents, newestReleases } = useMemo(() => shortlistsOf(tables), [tables]);
  return (
    <Page
      title="EightAhead"
      wide
      actions={
        <IconButton label="Settings" icon="cog-outline" onPress={() => navigation.navigate('Settings')} />
      }
    >
      <ResumeCard />
      <UnlistedFiles />
      <KilledImports />
      <Destinations />
      {favourites.length + recents.length + newestReleases.length === 0 && <FirstStep />}
      <StorageAdvice closable />
      <PlaylistGroup label="Favourites" playlists={favourites} card={FavouriteCard} />
      <PlaylistGroup label="Recent" playlists={recents} card={PlaylistRow} />
      <PlaylistGroup label="Newest releases" playlists={newestReleases} card={PlaylistRow} />
      <LearningRow />
    </Page>
  );
}
