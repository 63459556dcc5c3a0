import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { NumberInput, type NumberFormat } from '../../components/NumberInput';
import { Txt } from '../../components/Txt';
import { clamp } from '../../utils/numbers';

interface TempoFieldProps {
  label: string;
  hint: string;
  placeholder: string;
  format: NumberFormat;
  range: { min: number; max: number };
  value: number | null;
  /** Where − and + start from while the field is empty. */
  usual: number;
  error: string | null;
  onChange: (value: number | null) => void;
}

/** A tempo that can be typed, stepped or left empty. */
export function TempoField({ hint, range, usual, error, ...input }: TempoFieldProps) {
  const { label, value, onChange } = input;
  const from = value === null || Number.isNaN(value) ? usual : value;
  const stepTo = (next: number) => onChange(clamp(next, range.min, range.max));
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center gap-2">
        <Txt look="row" className="min-w-[64px] flex-1">
          {label}
        </Txt>
        <View className="flex-row items-center gap-1.5">
          <IconButton
            label="Slower"
            icon="minus"
            kind="outlined"
            size={44}
            onPress={() => stepTo(Math.ceil(from) - 1)}
          />
          <NumberInput
            {...input}
            invalid={!!error}
            keyboardType={range.min < 0 ? 'numbers-and-punctuation' : 'decimal-pad'}
            className="w-[72px]"
          />
          <IconButton
            label="Faster"
            icon="plus"
            kind="outlined"
            size={44}
            onPress={() => stepTo(Math.floor(from) + 1)}
          />
        </View>
      </View>
      {error ? <FieldError error={error} /> : <Txt look="detail">{hint}</Txt>}
    </View>
  );
}
