import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useTable } from '../../hooks/useServices';
import type { ListSelection } from '../../hooks/useSelection';
import type { Track } from '../../types/track';
import { SelectAllButton } from './SelectAllButton';
import { useAddToPlaylist } from './useAddToPlaylist';
import { useTrackActions } from './useTrackActions';

interface SelectionBarProps {
  listed: Track[];
  selection: ListSelection;
  onDone: () => void;
}

export function SelectionBar({ listed, selection, onDone }: SelectionBarProps) {
  const { remove } = useTrackActions();
  const addToPlaylist = useAddToPlaylist();
  const tracks = useTable('tracks');
  const chosen = [...selection.ticked.keys()].flatMap((id) => tracks.get(id) ?? []);
  // A track that the search has hidden since is not deleted unseen.
  const inView = listed.filter(({ id }) => selection.ticked.has(id));
  return (
    <View className="flex-row flex-wrap gap-2">
      <SelectAllButton listed={listed} selection={selection} />
      <Button
        label={inView.length > 0 ? `Delete ${inView.length}` : 'Delete'}
        kind="danger"
        className="grow"
        disabled={inView.length === 0}
        onPress={() => remove(inView, onDone)}
      />
      <Button
        label="Add to playlist"
        kind="filled"
        className="grow basis-52"
        disabled={chosen.length === 0}
        onPress={() => addToPlaylist(chosen, onDone)}
      />
    </View>
  );
}
