import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon, type IconName } from '../../components/Icon';
import { Txt } from '../../components/Txt';

const START_POINTS = 20;
const SCROLL_POINTS = 14;
const COMMIT_POINTS = 90;

interface SwipeAction {
  label: string;
  icon: IconName;
  run: () => unknown;
}

interface SwipeRowProps {
  leftward: SwipeAction;
  rightward: SwipeAction;
  /** A mouse also clicks what it has dragged, so a press must ask `atRest` first. */
  children: (atRest: () => boolean) => ReactNode;
}

function Underside({
  action,
  side,
  shift,
}: {
  action: SwipeAction;
  side: 1 | -1;
  shift: SharedValue<number>;
}) {
  const shown = useAnimatedStyle(() => ({
    opacity: Math.min(1, Math.max(0, (side * shift.get()) / COMMIT_POINTS)),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, shown]}>
      <View
        className={`flex-1 items-center gap-2 bg-accent px-4 ${side > 0 ? 'flex-row' : 'flex-row-reverse'}`}
      >
        <Icon name={action.icon} color="on-accent" />
        <Txt look="row" color="on-accent">
          {action.label}
        </Txt>
      </View>
    </Animated.View>
  );
}

/** Acts on release and slides back, so no row stays open for the list to recycle. */
export function SwipeRow({ leftward, rightward, children }: SwipeRowProps) {
  const shift = useSharedValue(0);
  // Most rows are never swiped, and a search draws them all again.
  const [swiped, setSwiped] = useState(false);
  const act = (distance: number) => void (distance < 0 ? leftward : rightward).run();
  const swipe = Gesture.Pan()
    .activeOffsetX([-START_POINTS, START_POINTS])
    .failOffsetY([-SCROLL_POINTS, SCROLL_POINTS])
    .onStart(() => scheduleOnRN(setSwiped, true))
    .onUpdate(({ translationX }) => shift.set(translationX))
    .onEnd(({ translationX }, released) => {
      if (released && Math.abs(translationX) >= COMMIT_POINTS) scheduleOnRN(act, translationX);
      shift.set(withTiming(0, { reduceMotion: ReduceMotion.Never }));
    });
  const shifted = useAnimatedStyle(() => ({ transform: [{ translateX: shift.get() }] }));

  return (
    <View className="overflow-hidden rounded-xl">
      {swiped && <Underside action={rightward} side={1} shift={shift} />}
      {swiped && <Underside action={leftward} side={-1} shift={shift} />}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={shifted}>{children(() => shift.get() === 0)}</Animated.View>
      </GestureDetector>
    </View>
  );
}
