import { memo, useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../components/Button';
import { Chips } from '../components/Chips';
import { EmptyState } from '../components/EmptyState';
import { SearchField } from '../components/Field';
import { Page } from '../components/Page';
import { RowList } from '../components/RowList';
import { Section } from '../components/Section';
import type { PlaylistMatch } from '../core/playlist/search';
import { usePlaylistActions } from '../hooks/usePlaylistActions';
import { usePlaylistSearch } from '../hooks/usePlaylistSearch';
import { useTable } from '../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';
import { GuideLink } from './guide/GuideLink';
import { PlaylistRow } from './playlists/PlaylistRow';
import { SwipeRow } from './playlists/SwipeRow';
import { TiedMatchCallout } from './playlists/TiedMatchCallout';

const FILTERS = [
  { value: false, label: 'Active' },
  { value: true, label: 'Archived' },
];

const MatchRow = memo(function MatchRow({ playlist, song, heading, isUnderClass }: PlaylistMatch) {
  const { archive, restore, share } = usePlaylistActions();
  return (
    <View className={`gap-1 pb-2 ${isUnderClass ? 'pl-5' : ''} ${heading ? 'pt-2' : ''}`}>
      {!!heading && <Section label={heading} />}
      <SwipeRow
        leftward={
          playlist.archived
            ? { label: 'Restore', icon: 'archive-arrow-up-outline', run: () => restore(playlist) }
            : { label: 'Archive', icon: 'archive-arrow-down-outline', run: () => archive(playlist) }
        }
        rightward={{ label: 'Share', icon: 'share-variant-outline', run: () => share(playlist) }}
      >
        {(atRest) => <PlaylistRow playlist={playlist} song={song} canPress={atRest} />}
      </SwipeRow>
    </View>
  );
});

function NoMatches({ searching, archived }: { searching: boolean; archived: boolean }) {
  if (searching)
    return <EmptyState icon="magnify" title="Nothing found" text="Try another name or song title." />;
  if (archived) {
    return (
      <EmptyState
        icon="archive-outline"
        title="Nothing archived"
        text="Swipe a playlist to the left to put it away until you teach it again."
      />
    );
  }
  return (
    <EmptyState
      icon="playlist-music-outline"
      title="No playlists yet"
      text="Tap + to build a class from your music."
    >
      <GuideLink guide="playlist" />
    </EmptyState>
  );
}

export function PlaylistsScreen({ navigation, route }: ScreenProps<'Playlists'>) {
  const [query, setQuery] = useState('');
  const [archived, setArchived] = useState(false);
  const matches = usePlaylistSearch(query, archived);
  const saved = useTable('playlists').get(route.params?.savedId ?? '');
  const savedIndex = matches.findIndex(({ playlist }) => playlist.id === saved?.id);
  if (saved && savedIndex < 0 && (query !== '' || archived !== saved.archived)) {
    setQuery('');
    setArchived(saved.archived);
  }
  return (
    <Page
      title="Playlists"
      onBack={navigation.goBack}
      fixed
      actions={
        <>
          <IconButton label="Receive" icon="qrcode-scan" onPress={() => navigation.navigate('Receive')} />
          <IconButton
            label="New playlist"
            icon="plus"
            kind="filled"
            onPress={() => navigation.navigate('Editor', {})}
          />
        </>
      }
    >
      <View className="flex-row flex-wrap items-center gap-3">
        <View className="grow-[3] basis-72">
          <SearchField
            label="Search playlists"
            placeholder="Name or song title"
            value={query}
            onChange={setQuery}
          />
        </View>
        <View className="grow basis-52">
          <Chips label="Show" options={FILTERS} value={archived} onChange={setArchived} />
        </View>
      </View>
      <TiedMatchCallout />
      {matches.length === 0 ? (
        <NoMatches searching={query.trim() !== ''} archived={archived} />
      ) : (
        <RowList
          query={`${archived} ${query}`}
          data={matches}
          reveal={savedIndex}
          onRevealed={() => navigation.setParams({ savedId: undefined })}
          keyExtractor={({ playlist }) => playlist.id}
          renderItem={({ item }) => <MatchRow {...item} />}
        />
      )}
    </Page>
  );
}
