import { View } from 'react-native';
import type { Color } from '../theme';
import { Txt } from './Txt';

export const TONES = {
  quiet: { fill: 'bg-raised', ink: 'ink' },
  accent: { fill: 'bg-accent-wash', ink: 'accent' },
  trouble: { fill: 'bg-trouble-wash', ink: 'trouble' },
} satisfies Record<string, { fill: string; ink: Color }>;

export type Tone = keyof typeof TONES;

export function Badge({ text, tone = 'quiet' }: { text: string; tone?: Tone }) {
  return (
    <View className={`rounded-[5px] px-2 py-1 ${TONES[tone].fill}`}>
      <Txt look="custom" color={TONES[tone].ink} className="text-[12px] font-extrabold uppercase">
        {text}
      </Txt>
    </View>
  );
}
