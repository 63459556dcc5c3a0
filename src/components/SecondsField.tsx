import { useState } from 'react';
import { View } from 'react-native';
import { secondsProblem } from '../core/playlist/validate';
import { clamp } from '../utils/numbers';
import { IconButton } from './Button';
import { FieldError, Input } from './Field';
import { Txt } from './Txt';

const STEP = 5;

interface SecondsFieldProps {
  label: string;
  hint: string;
  range: { min: number; max: number };
  /** NaN while what is typed is no number. */
  value: number;
  onChange: (seconds: number) => void;
  /** After a step, and when the typing is over. */
  onSettle?: (seconds: number) => void;
}

const secondsIn = (text: string) => Number(text.normalize('NFKC').trim() || NaN);

export function SecondsField({ label, hint, range, value, onChange, onSettle }: SecondsFieldProps) {
  const [typed, setTyped] = useState('');
  const error = secondsProblem(value, range);
  function stepTo(steps: number) {
    const seconds = clamp(steps * STEP || 0, range.min, range.max);
    onChange(seconds);
    onSettle?.(seconds);
  }
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="min-w-[100px] flex-1 gap-0.5">
          <Txt look="row">{label}</Txt>
          <Txt look="detail">{hint}</Txt>
        </View>
        <View className="flex-row items-center gap-1.5">
          <IconButton
            label="Shorter"
            icon="minus"
            kind="outlined"
            size={44}
            onPress={() => stepTo(Math.ceil(value / STEP) - 1)}
          />
          <Input
            aria-label={label}
            inputMode="numeric"
            selectTextOnFocus
            invalid={!!error}
            value={Object.is(secondsIn(typed), value) ? typed : String(value)}
            onChangeText={(text) => {
              setTyped(text);
              onChange(secondsIn(text));
            }}
            onBlur={() => onSettle?.(value)}
            className="w-16 font-extrabold"
            style={{ paddingLeft: 0, paddingRight: 0, textAlign: 'center' }}
          />
          <IconButton
            label="Longer"
            icon="plus"
            kind="outlined"
            size={44}
            onPress={() => stepTo(Math.floor(value / STEP) + 1)}
          />
        </View>
      </View>
      <FieldError error={error} />
    </View>
  );
}
