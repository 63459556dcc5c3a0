import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { Input } from './Field';

export interface NumberFormat {
  /** NaN for text that is no such number. */
  read: (text: string) => number;
  write: (value: number) => string;
}

interface NumberInputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  label: string;
  format: NumberFormat;
  /** NaN while what is typed is no number. */
  value: number | null;
  /** The value that an empty field stands for. Null unless given. */
  whenEmpty?: number | null;
  invalid: boolean;
  onChange: (value: number | null) => void;
}

/** Shows what was typed for as long as that means `value`. */
export function NumberInput({
  label,
  format,
  value,
  whenEmpty = null,
  onChange,
  ...input
}: NumberInputProps) {
  const [typed, setTyped] = useState('');
  const valueIn = (text: string) => (text.trim() === '' ? whenEmpty : format.read(text));
  const written =
    value === null || value === whenEmpty ? '' : Number.isNaN(value) ? '?' : format.write(value);
  return (
    <Input
      aria-label={label}
      selectTextOnFocus
      autoCorrect={false}
      value={Object.is(valueIn(typed), value) ? typed : written}
      onChangeText={(text) => {
        setTyped(text);
        onChange(valueIn(text));
      }}
      style={{ paddingLeft: 0, paddingRight: 0, textAlign: 'center', fontWeight: '800' }}
      {...input}
    />
  );
}
