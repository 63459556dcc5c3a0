import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View, type GestureResponderEvent, type HostInstance } from 'react-native';
import { GUARD_MS, isSameSpot, type Point } from './spot';

type HostView = NonNullable<HostInstance['parentElement']>;

interface Touch extends Point {
  at: number;
  /** The innermost view, which may be a control's icon or label. */
  view: HostView;
  /** Icons are text too, so this tells Play from the Pause that it turns into. */
  text: string | null;
}

let screenReaderIsOn = false;
let pressed: Touch | null = null;
let lastTap: Touch | null = null;
let ignoresUntil = 0;

/** A screen reader presses a control by making up a touch, which must always count. */
export const guardsTouches = (): boolean => !screenReaderIsOn;

/** A native slider or switch gets its touch whoever the responder is, so it has to ask. */
export const isStrayTouch = (): boolean => Date.now() < ignoresUntil;

function covers(view: HostView, { x, y }: Point): boolean {
  const { left, top, right, bottom } = view.getBoundingClientRect();
  return x >= left && x < right && y >= top && y < bottom;
}

/** Whether `view` is part of something new at the place of `tap`, rather than the same control or its neighbour. */
function hasReplaced(view: HostView, tap: Touch): boolean {
  if (view.contains(tap.view) || tap.view.contains(view)) return tap.view.textContent !== tap.text;
  for (let part: HostView | null = view; part && !part.contains(tap.view); part = part.parentElement) {
    if (covers(part, tap)) return true;
  }
  return false;
}

function takeIfStray({ target: view, nativeEvent }: GestureResponderEvent): boolean {
  const touch = { x: nativeEvent.pageX, y: nativeEvent.pageY, at: nativeEvent.timestamp };
  const isStray =
    guardsTouches() &&
    lastTap !== null &&
    touch.at - lastTap.at < GUARD_MS &&
    isSameSpot(touch, lastTap) &&
    hasReplaced(view, lastTap);
  ignoresUntil = isStray ? Date.now() + GUARD_MS : 0;
  pressed = isStray ? null : { ...touch, view, text: view.textContent };
  return isStray;
}

function noteTap({ nativeEvent: { pageX: x, pageY: y, timestamp } }: GestureResponderEvent) {
  if (pressed && isSameSpot(pressed, { x, y })) lastTap = { ...pressed, at: timestamp };
  pressed = null;
}

/** Ignores the second half of a double tap once another control has taken the spot. It covers modals within it too. */
export function TouchGuard({ children }: { children: ReactNode }) {
  useEffect(() => {
    const note = (isOn: boolean) => (screenReaderIsOn = isOn);
    void AccessibilityInfo.isScreenReaderEnabled().then(note);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', note);
    return () => subscription.remove();
  }, []);
  return (
    <View className="flex-1" onStartShouldSetResponderCapture={takeIfStray} onTouchEnd={noteTap}>
      {children}
    </View>
  );
}
