import { Pressable, View } from 'react-native';
import { Txt } from './Txt';

interface ChipsProps<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: T; label: string; fillsLine?: boolean }[];
  value: T;
  onChange: (value: T) => void;
}

export function Chips<T>({ label, options, value, onChange }: ChipsProps<T>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-11 max-w-full grow justify-center rounded-lg border px-2 py-1 active:opacity-60 ${option.fillsLine ? 'w-full' : ''} ${chosen ? 'border-ink bg-ink' : 'border-hairline bg-control'}`}
          >
            <Txt className="text-center font-bold" color={chosen ? 'page' : 'ink'}>
              {option.label}
            </Txt>
          </Pressable>
        );
      })}
    </View>
  );
}
