import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import { INTERRUPTION_TITLES } from '../../core/class/wording';
import type { InterruptionReason } from '../../types/class';

const ADVICE: Record<InterruptionReason, { icon: IconName; text: string }> = {
  call: { icon: 'phone-in-talk', text: 'Press Play once it is over.' },
  'other-audio': { icon: 'bell-ring', text: 'Press Play to go on from here.' },
  'output-lost': { icon: 'bluetooth-off', text: 'Reconnect it, then press Play.' },
  'player-lost': { icon: 'volume-off', text: 'Check the speaker, then press Play.' },
};

export function InterruptionBanner({ reason }: { reason: InterruptionReason }) {
  const { icon, text } = ADVICE[reason];
  return (
    <View
      accessible
      role="alert"
      aria-live="assertive"
      className="flex-row items-center gap-3 rounded-xl bg-trouble-wash px-3.5 py-2"
    >
      <Icon name={icon} size={26} color="trouble" />
      <View className="flex-1">
        <Txt look="row" maxFontSizeMultiplier={1.2}>
          {INTERRUPTION_TITLES[reason]}
        </Txt>
        <Txt look="detail" maxFontSizeMultiplier={1.2}>
          {text}
        </Txt>
      </View>
    </View>
  );
}
