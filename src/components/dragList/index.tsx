import { useEffect, useRef, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon } from '../Icon';
import { HANDLE_WIDTH, useDragGesture, type Drag } from './drag';

const GAP = 8;
const STEP_ASIDE = { duration: 150 };

const styles = StyleSheet.create({
  list: { gap: GAP },
  handle: { width: HANDLE_WIDTH },
  emptied: { opacity: 0 },
  lifted: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
});

/** Goes at the right end of each row. */
export const DRAG_HANDLE = (
  <View
    aria-hidden
    testID="drag-handle"
    style={styles.handle}
    className="items-center justify-center self-stretch web:cursor-grab web:touch-none"
  >
    <Icon name="drag-horizontal-variant" color="muted" />
  </View>
);

function Lifted({ top, children }: { top: SharedValue<number>; children: ReactNode }) {
  const place = useAnimatedStyle(() => ({ transform: [{ translateY: top.get() }, { scale: 1.02 }] }));
  return (
    <Animated.View aria-hidden style={[styles.lifted, place]}>
      {children}
    </Animated.View>
  );
}

function Passed({ index, drag, children }: { index: number; drag: Drag; children: ReactNode }) {
  const { from, to, height } = drag;
  const places = index > from ? -Number(index <= to) : Number(index >= to);
  const shift = useSharedValue(0);
  useEffect(() => shift.set(withTiming(places * (height + GAP), STEP_ASIDE)), [shift, places, height]);
  const place = useAnimatedStyle(() => ({ transform: [{ translateY: shift.get() }] }));
  return <Animated.View style={place}>{children}</Animated.View>;
}

interface DragListProps {
  /** Each with its key. */
  rows: ReactElement[];
  /** The page that the list lies in. */
  scroller: RefObject<ScrollView | null>;
  onMove: (from: number, to: number) => void;
}

/** Rows that are reordered by their handles. A row is a plain view until a drag passes it. */
export function DragList({ rows, scroller, onMove }: DragListProps) {
  const list = useRef<View>(null);
  const [drag, setDrag] = useState<Drag | null>(null);
  const top = useSharedValue(0);
  const gesture = useDragGesture({ list, scroller, liftedTop: top, onDrag: setDrag, onDrop: onMove });
  const isPassed = ({ from, reach }: Drag, index: number) =>
    index !== from && index >= reach[0] && index <= reach[1];

  return (
    <View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View ref={list} collapsable={false} style={styles.list}>
          {rows.map((row, index) => (
            <View key={row.key} collapsable={false} style={index === drag?.from && styles.emptied}>
              {drag && isPassed(drag, index) ? (
                <Passed index={index} drag={drag}>
                  {row}
                </Passed>
              ) : (
                row
              )}
            </View>
          ))}
        </View>
      </GestureDetector>
      {drag && <Lifted top={top}>{rows[drag.from]}</Lifted>}
    </View>
  );
}
