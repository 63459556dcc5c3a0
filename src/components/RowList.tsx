import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';

const FROM_THE_TOP = { disabled: true };
const TWO_ROWS = 124;
const LONG_LIST = 200;

interface RowListProps<Item> extends FlashListProps<Item> {
  /** The list returns to its top when this changes. */
  query?: string;
  /** A row to bring into view. `onRevealed` must take the request back. */
  reveal?: number;
  onRevealed?: () => void;
}

export function RowList<Item>({ data, query, reveal = -1, onRevealed, ...props }: RowListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const offset = useRef(0);
  // Each letter of a search lays a long list out anew, so until it is scrolled it has only its first rows.
  const [isScrolled, setScrolled] = useState(false);
  if (reveal >= 0 && !isScrolled) setScrolled(true);
  const firstRows = useMemo(
    () => (data && data.length > LONG_LIST ? data.slice(0, LONG_LIST) : null),
    [data],
  );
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
      data={isScrolled ? data : (firstRows ?? data)}
      drawDistance={isScrolled || !firstRows ? TWO_ROWS : 0}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
        setScrolled(offset.current > 0);
      }}
      onLoad={() => {
        list.current?.scrollToOffset({ offset: offset.current, animated: false });
        setLoaded(true);
      }}
      {...props}
    />
  );
}
