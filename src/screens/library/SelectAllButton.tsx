import { Button } from '../../components/Button';
import type { Ticks } from '../../hooks/useTicks';
import type { Track } from '../../types/track';

export function SelectAllButton({ listed, ticks }: { listed: readonly Track[]; ticks: Ticks }) {
  const areAllTicked = listed.length > 0 && listed.every(({ id }) => ticks.ticked.has(id));
  return (
    <Button
      label={areAllTicked ? 'Select none' : 'Select all'}
      className="grow"
      disabled={listed.length === 0}
      onPress={() => ticks.toggle(listed.map(({ id }) => id))}
    />
  );
}
