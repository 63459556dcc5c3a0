import {
  useCallback,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { Button } from './Button';

export interface ListHold {
  hold(): void;
  letGo(): void;
}

interface FollowingListProps<Item> {
  ref?: Ref<ListHold>;
  label: string;
  items: readonly Item[];
  /** -1 before the first item is reached. */
  current: number;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Scrolls away above the items. */
  header?: ReactNode;
}

/** How far down the list's height the current item rides, so that most of what shows is still to come. */
const RIDING_HEIGHT = 0.25;
const FIRST_SCREENFUL = 16;
const SCROLL_KEYS = /^(Arrow(Up|Down)|Page(Up|Down)|Home|End)$/;

/** Keeps the current item in view until the user scrolls, then holds still until they ask to come back. */
export function FollowingList<Item extends { id: string }>(props: FollowingListProps<Item>) {
  const { ref, label, items, current, renderItem, header } = props;
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const currentRow = useRef<View>(null);
  const [height, setHeight] = useState(0);
  const [held, setHeld] = useState(false);
  const shownCount = useDeferredValue(Infinity, current + FIRST_SCREENFUL);
  const hold = () => setHeld(true);
  const letGo = () => setHeld(false);
  useImperativeHandle(ref, () => ({ hold, letGo }));

  const follow = useCallback(
    (animated: boolean) => {
      if (held || !content.current) return;
      const rideAt = (top: number) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - height * RIDING_HEIGHT), animated });
      // The header stays in view with the first item.
      if (current <= 0) return rideAt(0);
      currentRow.current?.measureLayout(content.current, (_left, top) => rideAt(top));
    },
    [current, height, held],
  );
  useEffect(() => follow(true), [follow]);

  return (
    <View className="flex-1">
      <ScrollView
        ref={scroller}
        tabIndex={0}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onContentSizeChange={() => follow(false)}
        onScrollBeginDrag={hold}
        {...Platform.select({
          web: {
            onWheel: hold,
            onTouchMove: hold,
            onKeyDown: ({ key }: KeyboardEvent) => SCROLL_KEYS.test(key) && hold(),
            onMouseDown: ({ target, currentTarget }: MouseEvent) => target === currentTarget && hold(),
          },
        })}
      >
        <View ref={content} collapsable={false} className="pb-20">
          {header}
          <View role="list" aria-label={label}>
            {items.slice(0, shownCount).map((item, index) => (
              <View
                key={item.id}
                ref={index === current ? currentRow : undefined}
                collapsable={false}
                role="listitem"
                aria-current={index === current}
              >
                {renderItem(item, index)}
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
      {held && (
        <Button
          label="Back to now"
          icon="crosshairs-gps"
          kind="filled"
          className="absolute bottom-3 self-center"
          onPress={letGo}
        />
      )}
    </View>
  );
}
