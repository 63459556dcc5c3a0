import { Button } from '../../components/Button';
import type { ListSelection } from '../../hooks/useSelection';
import type { Track } from '../../types/track';

export function SelectAllButton({
  listed,
  selection,
}: {
  listed: readonly Track[];
  selection: ListSelection;
}) {
  const areAllTicked = listed.length > 0 && listed.every(({ id }) => selection.ticked.has(id));
  return (
    <Button
      label={areAllTicked ? 'Select none' : 'Select all'}
      className="grow"
      disabled={listed.length === 0}
      onPress={() => selection.toggle(listed.map(({ id }) => id))}
    />
  );
}
