import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from './Badge';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface CalloutProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Detail or actions under the text. */
  children?: ReactNode;
}

/** A message that stays in the page. */
export function Callout({ text, tone = 'quiet', icon, children }: CalloutProps) {
  const trouble = tone === 'trouble';
  return (
    <View role={trouble ? 'alert' : undefined} className={`gap-3 rounded-xl p-3.5 ${TONES[tone].fill}`}>
      <View className="flex-row gap-3">
        <Icon
          name={icon ?? (trouble ? 'alert-circle-outline' : 'information-outline')}
          size={21}
          color={TONES[tone].ink}
        />
        <Txt className="min-w-0 flex-1">{text}</Txt>
      </View>
      {children}
    </View>
  );
}
