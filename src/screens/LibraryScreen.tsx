import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../components/Button';
import { Chips } from '../components/Chips';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import type { TrackOrder } from '../core/library/search';
import { useJobRunning } from '../hooks/useJob';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useServices, useTable } from '../hooks/useServices';
import { dropSelectionQuestion, useSelection } from '../hooks/useSelection';
import { useTrackSearch } from '../hooks/useTrackSearch';
import type { ScreenProps } from '../navigation/routes';
import { counted } from '../utils/text';
import { GuideLink } from './guide/GuideLink';
import { ImportBar } from './library/ImportBar';
import { useHasImportTroubles } from './library/ImportTroubles';
import { SelectionBar } from './library/SelectionBar';
import { TrackSearchBar } from './library/TrackSearchBar';
import { ToImportList, useToImport } from './library/ToImportList';
import { TrackList } from './library/TrackList';
import { useUnlistedFiles } from './recovery/UnlistedFiles';

type Shown = 'all' | 'missing' | 'to-import';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>) {
  const { library } = useServices();
  const tracks = useTable('tracks');
  const importing = useJobRunning('musicImport');
  const hasTroubles = useHasImportTroubles();
  const unlisted = useUnlistedFiles();
  const selection = useSelection();
  const [isSelecting, setSelecting] = useState(false);
  if (selection.ticked.size > 0 && !isSelecting) setSelecting(true);
  useLeaveGuard(selection.ticked.size > 0, { question: dropSelectionQuestion(selection.ticked) });
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<TrackOrder>('album');
  const [chosen, choose] = useState<Shown>('all');
  useEffect(() => void library.checkAllFiles(), [library]);

  const found = useTrackSearch(query, order);
  const missingCount = useMemo(() => [...tracks.values()].filter(({ missing }) => missing).length, [tracks]);
  const toImport = useToImport();
  const views = [
    { value: 'all' as const, label: 'All', count: tracks.size + Number(hasTroubles || !!unlisted) },
    { value: 'missing' as const, label: `Missing (${missingCount})`, count: missingCount },
    { value: 'to-import' as const, label: `To import (${toImport.length})`, count: toImport.length },
  ].filter(({ count }) => count > 0);
  const shown = (views.find(({ value }) => value === chosen) ?? views.at(0))?.value;
  const listed = shown === 'missing' ? found.filter(({ missing }) => missing) : found;

  function endSelecting() {
    selection.clear();
    setSelecting(false);
  }

  if (!shown && !importing) {
    return (
      <Page title="Library" onBack={navigation.goBack} fixed>
        <EmptyState
          icon="music-box-multiple-outline"
          title="No music yet"
          text="Import your own audio files. They are copied into EightAhead, so classes play without internet."
        >
          <ImportBar />
          <GuideLink guide="import" />
        </EmptyState>
      </Page>
    );
  }

  return (
    <Page
      title="Library"
      label={counted(tracks.size, 'track')}
      onBack={navigation.goBack}
      actions={
        (isSelecting || shown !== 'to-import') && (
          <Button
            kind="plain"
            className="-mr-3"
            label={isSelecting ? 'Done' : 'Select'}
            name={isSelecting ? 'Done' : 'Select tracks'}
            onPress={isSelecting ? endSelecting : () => setSelecting(true)}
          />
        )
      }
      footer={
        isSelecting ? (
          <SelectionBar listed={listed} selection={selection} onDone={endSelecting} />
        ) : (
          <ImportBar />
        )
      }
      fixed
    >
      <View className="flex-row flex-wrap items-center gap-3">
        {shown !== 'to-import' && (
          <TrackSearchBar
            label="Search library"
            query={query}
            onQuery={setQuery}
            order={order}
            onOrder={setOrder}
            className="grow-[3] basis-72"
          />
        )}
        {shown && views.some(({ value }) => value !== 'all') && (
          <View className="grow basis-72">
            <Chips label="Show" options={views} value={shown} onChange={choose} />
          </View>
        )}
      </View>
      {shown === 'to-import' ? (
        <ToImportList items={toImport} />
      ) : (
        <TrackList
          tracks={listed}
          query={query}
          ticked={isSelecting ? selection.ticked : null}
          onToggle={selection.toggle}
        />
      )}
    </Page>
  );
}
