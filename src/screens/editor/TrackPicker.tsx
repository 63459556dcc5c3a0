import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FieldError, SearchField } from '../../components/Field';
import { Page } from '../../components/Page';
import { RowList } from '../../components/RowList';
import { Txt } from '../../components/Txt';
import { entryCountProblem } from '../../core/playlist/validate';
import { useImportMusic } from '../../hooks/useImportMusic';
import { useTrackSearch } from '../../hooks/useTrackSearch';
import type { Track } from '../../types/track';
import { sumOf } from '../../utils/numbers';
import { counted } from '../../utils/text';
import { lengthText } from '../../utils/time';
import { PickRow } from '../library/PickRow';
import { useTicks } from './useTicks';

interface TrackChoiceProps {
  title: string;
  label?: string;
  ticked?: ReadonlySet<string>;
  footer?: (shown: readonly Track[]) => ReactNode;
  onPress: (track: Track) => void;
  onBack: () => void;
}

export function TrackChoice({ ticked, footer, onPress, ...page }: TrackChoiceProps) {
  const [query, setQuery] = useState('');
  const shown = useTrackSearch(query);
  const importMusic = useImportMusic();
  if (shown.length === 0 && query === '') {
    return (
      <Page fixed {...page}>
        <EmptyState
          icon="music-note-plus"
          title="No music yet"
          text="Import audio files, then come back to add them."
        >
          <Button label="Import music" kind="filled" onPress={importMusic} />
        </EmptyState>
      </Page>
    );
  }
  return (
    <Page fixed footer={footer?.(shown)} {...page}>
      <SearchField
        label="Search tracks"
        placeholder="Title, artist or album"
        value={query}
        onChange={setQuery}
      />
      {shown.length === 0 ? (
        <EmptyState icon="magnify" title="Nothing found" text="Try another title, artist or album." />
      ) : (
        <RowList
          query={query}
          data={shown}
          extraData={ticked}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <PickRow track={item} ticked={ticked?.has(item.id)} onPress={() => onPress(item)} />
          )}
        />
      )}
    </Page>
  );
}

interface TrackPickerProps {
  entryCount: number;
  onAdd: (tracks: Track[]) => void;
  onBack: () => void;
}

export function TrackPicker({ entryCount, onAdd, onBack }: TrackPickerProps) {
  const [ticked, toggle] = useTicks();
  const chosen = useTrackSearch('').filter(({ id }) => ticked.has(id));
  const problem = entryCountProblem(entryCount + chosen.length);
  return (
    <TrackChoice
      title="Add tracks"
      ticked={ticked}
      onPress={({ id }) => toggle([id])}
      onBack={onBack}
      footer={(shown) => (
        <>
          <Txt look="detail" figures>
            {counted(chosen.length, 'track')} selected ·{' '}
            {lengthText(sumOf(chosen, (track) => track.durationMs))}
          </Txt>
          <FieldError error={problem} />
          <View className="flex-row gap-2">
            <Button
              label={
                shown.length > 0 && shown.every(({ id }) => ticked.has(id)) ? 'Select none' : 'Select all'
              }
              className="flex-1"
              disabled={shown.length === 0}
              onPress={() => toggle(shown.map(({ id }) => id))}
            />
            <Button
              label="Add"
              kind="filled"
              className="flex-1"
              disabled={chosen.length === 0 || problem !== null}
              onPress={() => onAdd(chosen)}
            />
          </View>
        </>
      )}
    />
  );
}
