import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { SearchField } from '../components/Field';
import { Page } from '../components/Page';
import { useImportMusic } from '../hooks/useImportMusic';
import { useServices, useTable } from '../hooks/useServices';
import { useTrackSearch } from '../hooks/useTrackSearch';
import type { ScreenProps } from '../navigation/routes';
import { GuideLink } from './guide/GuideLink';
import { ImportProgress } from './library/ImportProgress';
import { LibraryRow } from './library/LibraryRow';
import { Refusals } from './library/Refusals';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const { library } = useServices();
  const importMusic = useImportMusic();
  const [query, setQuery] = useState('');
  const found = useTrackSearch(query);
  const { size } = useTable('tracks');
  const importing = useStore(library.importReport, (report) => report?.state === 'running');
  const refusals = useStore(library.importReport, (report) => report?.refusals);
  useEffect(() => void library.tidyUp(), [library]);

  const importButton = <Button label="Import music" icon="plus" kind="filled" onPress={importMusic} />;
  const empty = size === 0 && !importing && !refusals?.length;
  return (
    <Page
      title="Library"
      onBack={navigation.goBack}
      fixed
      footer={importing ? <ImportProgress /> : !empty && importButton}
    >
      {empty ? (
        <EmptyState
          icon="music-box-multiple-outline"
          title="No music yet"
          text="Import your own audio files."
        >
          {importButton}
          <GuideLink guide="import" />
        </EmptyState>
      ) : (
        <>
          <SearchField
            label="Search library"
            placeholder="Title, artist or album"
            value={query}
            onChange={setQuery}
          />
          <View className="flex-1">
            <FlashList
              data={found}
              keyExtractor={(track) => track.id}
              renderItem={({ item }) => <LibraryRow track={item} />}
              ListHeaderComponent={
                refusals?.length ? <Refusals refusals={refusals} onDismiss={library.dismissReport} /> : null
              }
            />
          </View>
        </>
      )}
    </Page>
  );
}
