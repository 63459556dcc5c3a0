import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { Txt } from '../../components/Txt';
import type { Track } from '../../types/track';
import { LibraryRow } from './LibraryRow';
import { Refusals, useHasRefusals } from './Refusals';

interface TrackListProps {
  tracks: Track[];
  query: string;
  selected: ReadonlySet<string> | null;
  onToggle: (trackId: string) => void;
}

const FROM_THE_TOP = { disabled: true };
/** Every row drawn out of sight is drawn again for each letter of a search. */
const TWO_ROWS = 124;
const idOf = ({ id }: Track) => id;

export function TrackList({ tracks, query, selected, onToggle }: TrackListProps) {
  const list = useRef<FlashListRef<Track>>(null);
  const hasRefusals = useHasRefusals();
  useEffect(() => list.current?.scrollToTop(), [query, hasRefusals]);
  const renderItem = useCallback(
    ({ item }: { item: Track }) => (
      <LibraryRow track={item} selected={selected?.has(item.id)} onToggle={onToggle} />
    ),
    [selected, onToggle],
  );
  return (
    <View className="flex-1">
      {tracks.length === 0 && query.trim() !== '' && (
        <Txt color="muted" numberOfLines={4} className="py-8 text-center">
          {`No track matches “${query.trim()}”. Try fewer words, or import it.`}
        </Txt>
      )}
      <FlashList
        ref={list}
        data={tracks}
        keyExtractor={idOf}
        drawDistance={TWO_ROWS}
        renderItem={renderItem}
        ListHeaderComponent={Refusals}
        maintainVisibleContentPosition={FROM_THE_TOP}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
