import { useMemo, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { clamp } from '../../utils/numbers';

export const HANDLE_WIDTH = 44;

/** A row that is held this near to the top or the foot scrolls the page, and fastest at the very edge. */
const EDGE = 72;
const MOST_POINTS_PER_MS = 1.2;
const SLOWEST_FRAME_MS = 100;

export interface Drag {
  from: number;
  to: number;
  /** The first and last place that it has reached. */
  reach: [number, number];
  /** Of the row that is held. */
  height: number;
}

interface DragNeeds {
  list: RefObject<View | null>;
  scroller: RefObject<ScrollView | null>;
  /** Null when it is over. */
  onDrag: (drag: Drag | null) => void;
  /** The held row's place in the list. */
  liftedTop: SharedValue<number>;
  onDrop: (from: number, to: number) => void;
}

/** Lifts the row at `y` in the list. The rows are measured only now, so the list takes a drag as soon as it shows. */
function lift(y: number, { onDrag, liftedTop, onDrop, ...refs }: DragNeeds) {
  const [list, scroller] = [refs.list.current, refs.scroller.current];
  const page = scroller?.getNativeScrollRef();
  if (!list || !page) return undefined;
  const [listBox, pageBox] = [list.getBoundingClientRect(), page.getBoundingClientRect()];
  const rows = Array.from(list.children, (row) => row.getBoundingClientRect());
  const startY = listBox.top + y;
  const from = Math.max(
    0,
    rows.findLastIndex(({ top }) => top <= startY),
  );
  const { top: startTop, height } = rows[from];
  const [startOffset, lastOffset] = [page.scrollTop, Math.max(0, page.scrollHeight - pageBox.height)];
  let drag: Drag = { from, to: from, reach: [from, from], height };
  let [travel, offset] = [0, startOffset];

  function follow() {
    const top = startTop + travel + offset - startOffset;
    liftedTop.set(clamp(top - listBox.top, 0, listBox.height - height));
    const to = rows.filter(
      (row, index) => index !== from && row.top + row.height / 2 < (index < from ? top : top + height),
    ).length;
    if (to === drag.to) return;
    drag = { ...drag, to, reach: [Math.min(drag.reach[0], to), Math.max(drag.reach[1], to)] };
    onDrag(drag);
  }

  function scrollAtEdges(elapsedMs: number) {
    const fingerY = startY + travel;
    const depth = travel < 0 ? pageBox.top + EDGE - fingerY : fingerY - (pageBox.bottom - EDGE);
    const speed = Math.sign(travel) * clamp(depth / EDGE, 0, 1) ** 2 * MOST_POINTS_PER_MS;
    if (speed === 0) return;
    offset = clamp(offset + speed * Math.min(elapsedMs, SLOWEST_FRAME_MS), 0, lastOffset);
    scroller?.scrollTo({ y: offset, animated: false });
    follow();
  }

  const frameAfter = (lastAt?: number): number =>
    requestAnimationFrame((at) => {
      scrollAtEdges(at - (lastAt ?? at));
      frame = frameAfter(at);
    });
  let frame = frameAfter();
  follow();
  onDrag(drag);

  return {
    move(translationY: number) {
      travel = translationY;
      follow();
    },
    end(isDropped: boolean) {
      cancelAnimationFrame(frame);
      onDrag(null);
      if (isDropped && drag.to !== from) onDrop(from, drag.to);
    },
  };
}

/** One gesture for the whole column of handles, since one for each row makes a long list slow to draw. */
function dragGesture(needs: DragNeeds) {
  // An object, because the worklets compiler gives each of a gesture's callbacks its own copy of a variable.
  const hand: { row?: ReturnType<typeof lift> } = {};
  return Gesture.Pan()
    .runOnJS(true)
    .hitSlop({ right: 0, width: HANDLE_WIDTH })
    .minDistance(0)
    .onBegin(({ y }) => (hand.row ??= lift(y, needs)))
    .onUpdate(({ translationY }) => hand.row?.move(translationY))
    .onFinalize((_, isDropped) => {
      hand.row?.end(isDropped);
      hand.row = undefined;
    });
}

export const useDragGesture = ({ list, scroller, liftedTop, onDrag, onDrop }: DragNeeds) =>
  useMemo(
    () => dragGesture({ list, scroller, liftedTop, onDrag, onDrop }),
    [list, scroller, liftedTop, onDrag, onDrop],
  );
