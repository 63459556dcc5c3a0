import { useMemo } from 'react';
import { Button, IconButton } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { favouritesOf, recentsOf } from '../core/playlist/shortlist';
import { useImportMusic } from '../hooks/useImportMusic';
import { useSetting, useTable } from '../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';
import { LearningRow } from './learn/LearningRow';
import { ResumeCard } from './player/ResumeOffer';
import { PlaylistRow } from './playlists/PlaylistRow';
import { KilledImports } from './recovery/KilledImports';
import { UnlistedFiles } from './recovery/UnlistedFiles';
import { Destinations } from './start/Destinations';
import { FavouriteCard } from './start/FavouriteCard';
import { Shelf } from './start/Shelf';
import { StorageAdvice } from './start/StorageAdvice';

function FirstStep({ onNewPlaylist }: { onNewPlaylist: () => void }) {
  const importMusic = useImportMusic();
  if (useTable('tracks').size === 0) {
    return (
      <EmptyState
        icon="music-note-plus"
        title="Bring your music"
        text="Import your own audio files, then build a class with breaks, stops and countdowns."
      >
        <Button label="Import music" icon="plus" kind="filled" onPress={importMusic} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="playlist-plus"
      title="Build a class"
      text="Put your tracks in order and choose what happens between them."
    >
      <Button label="New playlist" icon="plus" kind="filled" onPress={onNewPlaylist} />
    </EmptyState>
  );
}

export function StartScreen({ navigation }: ScreenProps<'Start'>) {
  const playlists = useTable('playlists');
  const taughtIds = useSetting('recentPlaylistIds');
  const favourites = useMemo(() => favouritesOf(playlists.values()), [playlists]);
  const recents = useMemo(() => recentsOf(playlists, taughtIds), [playlists, taughtIds]);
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
      <StorageAdvice closable />
      {favourites.length + recents.length === 0 && (
        <FirstStep onNewPlaylist={() => navigation.navigate('Editor', {})} />
      )}
      <Shelf label="Favourites" playlists={favourites} card={FavouriteCard} />
      <Shelf label="Recent" playlists={recents} card={PlaylistRow} />
      <LearningRow />
    </Page>
  );
}
