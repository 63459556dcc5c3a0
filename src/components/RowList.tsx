import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

const FROM_THE_TOP = { disabled: true };
/** Every row drawn out of sight is drawn again for each letter of a search. */
const TWO_ROWS = 124;

/** A long list. It returns to its top when `query` changes. */
export function RowList<Item>({ query, ...props }: FlashListProps<Item> & { query?: string }) {
  const list = useRef<FlashListRef<Item>>(null);
  const offset = useRef(0);
  useEffect(() => {
    if (offset.current > 0) list.current?.scrollToTop();
  }, [query]);

  // A browser gives a covered screen no size, and FlashList then draws every row in trying to fill it.
  if (!useIsFocused() && Platform.OS === 'web') return null;
  return (
    <FlashList
      ref={list}
      drawDistance={TWO_ROWS}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLoad={() => list.current?.scrollToOffset({ offset: offset.current, animated: false })}
      {...props}
    />
  );
}
