import { secondsProblem } from '../core/playlist/validate';
import { numberIn } from '../utils/numbers';
import { Stepper } from './Stepper';

interface SecondsFieldProps {
  label: string;
  unit?: string;
  range: { min: number; max: number };
  /** NaN while the field holds no number. */
  value: number;
  onChange: (seconds: number) => void;
  /** After a step, and when the typing is over. */
  onSettle?: (seconds: number) => void;
}

export function SecondsField({ unit = 'Seconds', ...field }: SecondsFieldProps) {
  return (
    <Stepper
      {...field}
      unit={unit}
      buttonNames={['Shorter', 'Longer']}
      format={{ read: numberIn, write: String }}
      whenEmpty={NaN}
      step={5}
      error={secondsProblem(field.value, field.range)}
    />
  );
}
