import { memo } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { SearchField } from '../../components/Field';
import type { TrackOrder } from '../../core/library/search';
import { usePrompts } from '../../hooks/usePrompts';

const ORDERS: [TrackOrder, string][] = [
  ['album', 'Album'],
  ['title', 'Title'],
  ['bpm', 'BPM'],
];

const SortButton = memo(function SortButton({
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

interface TrackSearchBarProps {
  label: string;
  query: string;
  onQuery: (query: string) => void;
  /** Null while the list has an order of its own. */
  order: TrackOrder | null;
  onOrder: (order: TrackOrder) => void;
  className?: string;
}

export function TrackSearchBar({
  label,
  query,
  onQuery,
  order,
  onOrder,
  className = '',
}: TrackSearchBarProps) {
  return (
    <View className={`flex-row items-center gap-2 ${className}`}>
      <View className="flex-1">
        <SearchField label={label} placeholder="Title, artist or BPM" value={query} onChange={onQuery} />
      </View>
      {order && <SortButton order={order} onChange={onOrder} />}
    </View>
  );
}
