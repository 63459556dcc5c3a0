import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Chips } from '../../components/Chips';
import { EmptyState } from '../../components/EmptyState';
import { Page } from '../../components/Page';
import { RowList } from '../../components/RowList';
import type { TrackOrder } from '../../core/library/search';
import { useImportMusic } from '../../hooks/useImportMusic';
import { useSlotLine } from '../../hooks/useTaught';
import type { Ticked } from '../../hooks/useSelection';
import { useTrackSearch } from '../../hooks/useTrackSearch';
import type { Track } from '../../types/track';
import { PickRow } from '../library/PickRow';
import { TrackSearchBar } from '../library/TrackSearchBar';
import { TrackRow } from '../library/TrackRow';
import { PickerPage } from './PickerPage';

interface TrackChoiceProps {
  title: string;
  label?: string;
  onBack: () => void;
  /** Absent where one press makes the choice. */
  ticked?: Ticked;
  onPress: (track: Track) => void;
  footer?: (shown: readonly Track[]) => ReactNode;
  /** A shorter list that stands in the library's place until the user searches or asks for all tracks. */
  shortlist?: { name: string; list: ReactNode } | null;
}

/** The library, to choose from. */
export function TrackChoice({ ticked, onPress, footer, shortlist, ...page }: TrackChoiceProps) {
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<TrackOrder>('album');
  const [wantsAll, setWantsAll] = useState(false);
  const importMusic = useImportMusic();
  const slotLine = useSlotLine();
  const showsAll = !shortlist || wantsAll || query !== '';
  const shown = useTrackSearch(showsAll ? query : null, order);

  if (showsAll && shown.length === 0 && query === '') {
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

  function row(track: Track) {
    const fact = slotLine(track.id);
    const press = () => onPress(track);
    if (ticked) return <PickRow track={track} fact={fact} tick={ticked.get(track.id)} onPress={press} />;
    return <TrackRow track={track} fact={fact} target={{ role: 'button', onPress: press }} />;
  }

  const controls = (
    <>
      <TrackSearchBar
        label="Search tracks"
        query={query}
        onQuery={setQuery}
        order={showsAll ? order : null}
        onOrder={setOrder}
      />
      {shortlist && (
        <Chips
          label="Show"
          options={[
            { value: false, label: shortlist.name },
            { value: true, label: 'All tracks' },
          ]}
          value={showsAll}
          onChange={(isAll) => {
            setWantsAll(isAll);
            setQuery('');
          }}
        />
      )}
    </>
  );
  const library =
    shown.length === 0 ? (
      <EmptyState icon="magnify" title="Nothing found" text="Try another title, artist or album." />
    ) : (
      <RowList
        query={`${order} ${query}`}
        data={shown}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => row(item)}
      />
    );
  return (
    <PickerPage controls={controls} footer={footer?.(shown)} {...page}>
      {showsAll ? library : <View className="flex-1">{shortlist.list}</View>}
    </PickerPage>
  );
}
