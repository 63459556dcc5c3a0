import { View } from 'react-native';
import { clamp } from '../utils/numbers';
import { IconButton } from './Button';
import { FieldError } from './Field';
import { NumberInput, type NumberFormat } from './NumberInput';
import { Txt } from './Txt';

interface StepperProps<Empty> {
  label: string;
  unit?: string;
  hint?: string;
  /** Of − and +, for screen readers. */
  buttonNames: [string, string];
  placeholder?: string;
  format: NumberFormat;
  range: { min: number; max: number };
  step?: number;
  /** NaN while what is typed is no number. */
  value: number | Empty;
  /** The value that an empty field stands for. */
  whenEmpty: Empty;
  /** Where − and + start from while the field holds no number. */
  usual?: number;
  error: string | null;
  onChange: (value: number | Empty) => void;
  /** After a step, and when the typing is over. */
  onSettle?: (value: number | Empty) => void;
}

/** A number that can be typed or stepped. Where it does not fit beside its label, it fills the next line. */
export function Stepper<Empty extends number | null>(props: StepperProps<Empty>) {
  const { unit, hint, buttonNames, range, step = 1, usual = 0, error, onSettle, ...input } = props;
  const { label, value, whenEmpty, onChange } = input;
  const steps = (value === null || Number.isNaN(value) ? usual : value) / step;
  function stepTo(count: number) {
    const stepped = clamp(count * step, range.min, range.max);
    onChange(stepped);
    onSettle?.(stepped);
  }
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="max-w-full grow-[99] gap-0.5">
          <Txt look="row">{label}</Txt>
          {!!unit && <Txt look="detail">{unit}</Txt>}
        </View>
        <View className="grow flex-row items-center gap-1.5">
          <IconButton
            label={buttonNames[0]}
            icon="minus"
            kind="outlined"
            size={44}
            onPress={() => stepTo(Math.ceil(steps) - 1)}
          />
          <NumberInput
            {...input}
            invalid={!!error}
            keyboardType={range.min < 0 ? 'numbers-and-punctuation' : 'decimal-pad'}
            maxFontSizeMultiplier={1.2}
            onChange={(typed) => onChange(typed ?? whenEmpty)}
            onBlur={() => onSettle?.(value)}
            className="w-[76px] grow"
          />
          <IconButton
            label={buttonNames[1]}
            icon="plus"
            kind="outlined"
            size={44}
            onPress={() => stepTo(Math.floor(steps) + 1)}
          />
        </View>
      </View>
      {error ? <FieldError error={error} /> : !!hint && <Txt look="detail">{hint}</Txt>}
    </View>
  );
}
