import { memo } from 'react';
import { IconButton } from '../../components/Button';
import type { TrackOrder } from '../../core/library/search';
import { usePrompts } from '../../hooks/usePrompts';

const ORDERS: [TrackOrder, string][] = [
  ['album', 'Album'],
  ['title', 'Title'],
  ['bpm', 'BPM'],
];

export const TRACK_SEARCH_HINT = 'Title, artist or BPM';

export const SortButton = memo(function SortButton({
  order,
  onChange,
}: {
  order: TrackOrder;
  onChange: (order: TrackOrder) => void;
}) {
  const { menu } = usePrompts();
  const choose = () =>
    menu(
      'Sort by',
      ORDERS.map(([value, label]) => ({
        label,
        icon: value === order ? 'radiobox-marked' : 'radiobox-blank',
        run: () => onChange(value),
      })),
    );
  return (
    <IconButton
      label="Sort"
      icon="sort"
      kind="outlined"
      color={order === 'album' ? 'ink' : 'accent'}
      onPress={choose}
    />
  );
});
