import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useTable } from '../../hooks/useServices';
import type { Ticks } from '../../hooks/useTicks';
import type { Track } from '../../types/track';
import { SelectAllButton } from './SelectAllButton';
import { useAddToPlaylist } from './useAddToPlaylist';
import { useTrackActions } from './useTrackActions';

interface SelectionBarProps {
  listed: Track[];
  ticks: Ticks;
  onDone: () => void;
}

export function SelectionBar({ listed, ticks, onDone }: SelectionBarProps) {
  const { remove } = useTrackActions();
  const addToPlaylist = useAddToPlaylist();
  const tracks = useTable('tracks');
  const chosen = [...ticks.ticked.keys()].flatMap((id) => tracks.get(id) ?? []);
  // A track that the search has hidden since is not deleted unseen.
  const inView = listed.filter(({ id }) => ticks.ticked.has(id));
  return (
    <View className="flex-row flex-wrap gap-2">
      <SelectAllButton listed={listed} ticks={ticks} />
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
