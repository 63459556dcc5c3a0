import PlatformSlider from '@react-native-community/slider';
import { useRef, useState } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { colors } from '../theme';
import { clamp } from '../utils/numbers';
import { isStrayTouch } from './touchGuard';

interface SliderProps {
  label: string;
  /** From 0 to `max`. */
  value: number;
  max: number;
  /** How far an arrow key or a screen reader moves it. */
  step: number;
  textOf: (value: number) => string;
  /** While a finger moves it. */
  onSlide?: (value: number) => void;
  /** When the finger lifts, or on a key. */
  onChange: (value: number) => void;
  quiet?: boolean;
}

const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
  Home: -Infinity,
  End: Infinity,
};

/** Makes a view a slider for screen readers and the keyboard. */
export function adjustableProps({ label, value, max, step, textOf, onChange }: SliderProps): ViewProps {
  const move = (steps: number) => onChange(clamp(value + steps * step, 0, max));

  function onKeyDown(event: KeyboardEvent) {
    if (!(event.key in KEY_STEPS)) return;
    event.preventDefault();
    move(KEY_STEPS[event.key]);
  }

  return {
    accessible: true,
    // VoiceOver cannot move a view whose `role` is "slider".
    accessibilityRole: 'adjustable',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': Math.round(max),
    'aria-valuenow': Math.round(value),
    'aria-valuetext': textOf(value),
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) => move(nativeEvent.actionName === 'increment' ? 1 : -1),
    ...Platform.select({ web: { onKeyDown } }),
  };
}

/** The platform's slider has no value or keys in the browser, so the view around it is the control. */
export function Slider({ onSlide, quiet, ...control }: SliderProps) {
  const { value, max, onChange } = control;
  // A value that moves by itself would pull the thumb from under the finger.
  const [grabbedAt, setGrabbedAt] = useState<number | null>(null);
  const isStray = useRef(false);
  // The native thumb follows even a stray touch, and only a new slider puts it back.
  const [strayCount, setStrayCount] = useState(0);

  return (
    <View {...adjustableProps(control)} className="h-11 flex-1 justify-center">
      <View aria-hidden>
        <PlatformSlider
          key={strayCount}
          value={max > 0 ? (grabbedAt ?? value) / max : 0}
          tapToSeek
          minimumTrackTintColor={quiet ? colors.muted : colors.accent}
          maximumTrackTintColor={colors.edge}
          thumbTintColor={colors.ink}
          style={{ height: 44 }}
          onSlidingStart={() => {
            isStray.current = isStrayTouch();
            if (!isStray.current) setGrabbedAt(value);
          }}
          onValueChange={(fraction) => grabbedAt !== null && onSlide?.(fraction * max)}
          onSlidingComplete={(fraction) => {
            if (isStray.current) return setStrayCount(strayCount + 1);
            setGrabbedAt(null);
            onChange(fraction * max);
          }}
        />
      </View>
    </View>
  );
}
