import { useState } from 'react';
import { View } from 'react-native';
import { RowList } from '../../components/RowList';
import { Txt } from '../../components/Txt';
import { useTable } from '../../hooks/useServices';
import type { Ticked } from '../../hooks/useSelection';
import { useSlotLine } from '../../hooks/useTaught';
import type { Track } from '../../types/track';
import { UnlistedFiles, useUnlistedFiles } from '../recovery/UnlistedFiles';
import { LibraryRow } from './LibraryRow';
import { ImportTroubles, useHasImportTroubles } from './ImportTroubles';
import { SongDialog } from './SongDialog';

interface TrackListProps {
  tracks: Track[];
  query: string;
  /** Null unless tracks are being selected. */
  ticked: Ticked | null;
  onToggle: (trackIds: string[]) => void;
}

/** Rows then change in place as a search narrows, and none is moved or mounted again. */
const placeOf = (_track: Track, index: number) => String(index);

const Notices = () => (
  <>
    <UnlistedFiles />
    <ImportTroubles />
  </>
);

export function TrackList({ tracks, query, ticked, onToggle }: TrackListProps) {
  const hasTroubles = useHasImportTroubles();
  const unlisted = useUnlistedFiles();
  const [editedId, edit] = useState('');
  const edited = useTable('tracks').get(editedId);
  const slotLineOf = useSlotLine();
  return (
    <View className="flex-1">
      {tracks.length === 0 && query.trim() !== '' && (
        <Txt color="muted" numberOfLines={4} className="py-8 text-center">
          {`No track matches “${query.trim()}”. Try fewer words, or import it.`}
        </Txt>
      )}
      <RowList
        query={`${hasTroubles} ${!unlisted} ${query}`}
        data={tracks}
        keyExtractor={placeOf}
        renderItem={({ item }) => (
          <LibraryRow
            track={item}
            fact={slotLineOf(item.id)}
            isSelecting={!!ticked}
            tick={ticked?.get(item.id)}
            onToggle={onToggle}
            onEdit={edit}
          />
        )}
        ListHeaderComponent={Notices}
      />
      {edited && <SongDialog track={edited} onClose={() => edit('')} />}
    </View>
  );
}
