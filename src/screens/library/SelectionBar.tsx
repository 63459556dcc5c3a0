import { View } from 'react-native';
import { Button } from '../../components/Button';
import type { Track } from '../../types/track';
import { useTrackActions } from './useTrackActions';

interface SelectionBarProps {
  listed: Track[];
  selected: ReadonlySet<string>;
  onSelect: (ids: ReadonlySet<string> | null) => void;
}

export function SelectionBar({ listed, selected, onSelect }: SelectionBarProps) {
  const { remove } = useTrackActions();
  // A track that the search has hidden since is not deleted unseen.
  const chosen = listed.filter(({ id }) => selected.has(id));
  const all = chosen.length > 0 && chosen.length === listed.length;
  return (
    <View className="flex-row gap-2">
      <Button
        label={all ? 'Select none' : 'Select all'}
        className="flex-1"
        onPress={() => onSelect(new Set(all ? [] : listed.map(({ id }) => id)))}
      />
      <Button
        label={chosen.length > 0 ? `Delete ${chosen.length}` : 'Delete'}
        kind="danger"
        className="flex-1"
        disabled={chosen.length === 0}
        onPress={() => remove(chosen, () => onSelect(null))}
      />
    </View>
  );
}
