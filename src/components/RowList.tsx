import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

const FROM_THE_TOP = { disabled: true };
/** Every row drawn out of sight is drawn again for each letter of a search. */
const TWO_ROWS = 124;

interface RowListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes. */
  query?: string;
  /** A row to bring into view. `onRevealed` must take the request back. */
  reveal?: number;
  onRevealed?: () => void;
}

export function RowList<Item>({ query, reveal = -1, onRevealed, ...props }: RowListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const offset = useRef(0);
  useEffect(() => {
    if (offset.current > 0) list.current?.scrollToTop();
  }, [query]);

  // A browser gives a covered screen no size, and FlashList then draws every row in trying to fill it.
  const isDrawn = useIsFocused() || Platform.OS !== 'web';
  const [isLoaded, setLoaded] = useState(false);
  if (isLoaded && !isDrawn) setLoaded(false);

  useEffect(() => {
    if (!isLoaded || reveal < 0) return;
    void list.current?.scrollToIndex({ index: reveal, viewPosition: 0.5, animated: false });
    onRevealed?.();
  }, [isLoaded, reveal, onRevealed]);

  if (!isDrawn) return null;
  return (
    <FlashList
      ref={list}
      drawDistance={TWO_ROWS}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLoad={() => {
        list.current?.scrollToOffset({ offset: offset.current, animated: false });
        setLoaded(true);
      }}
      {...props}
    />
  );
}
