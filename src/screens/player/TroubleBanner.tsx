import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import { troublesAhead } from '../../core/class/troubles';
import { INTERRUPTION_TITLES } from '../../core/class/wording';
import { useTable } from '../../hooks/useServices';
import type { ClassSnapshot, InterruptionReason } from '../../types/class';
import type { Tables } from '../../types/records';
import type { StudioProps } from './useStudioLayout';

const ADVICE: Record<InterruptionReason, { icon: IconName; text: string }> = {
  call: { icon: 'phone-in-talk', text: 'Press Play once it is over.' },
  'other-audio': { icon: 'bell-ring', text: 'Press Play to go on from here.' },
  'output-lost': { icon: 'bluetooth-off', text: 'Reconnect it, then press Play.' },
  'player-lost': { icon: 'volume-off', text: 'Check the speaker, then press Play.' },
  'needs-tap': { icon: 'gesture-tap', text: 'Press Play to go on from here.' },
};

function troubleIn({ interruption, state, order }: ClassSnapshot, tracks: Tables['tracks']) {
  if (interruption) return { ...ADVICE[interruption], title: INTERRUPTION_TITLES[interruption] };
  const ahead = state === 'idle' ? troublesAhead(order, tracks) : null;
  return ahead && { ...ahead, icon: 'music-note-off-outline' as const };
}

export function TroubleBanner({ snapshot, size }: StudioProps) {
  const trouble = troubleIn(snapshot, useTable('tracks'));
  if (!trouble) return null;
  const { icon, title, text } = trouble;
  return (
    <View
      accessible
      role="alert"
      aria-live="assertive"
      className={`flex-row items-center gap-3 rounded-xl bg-trouble-wash px-3.5 ${size === 'tight' ? 'py-1' : 'py-2'}`}
    >
      {size !== 'tight' && <Icon name={icon} size={26} color="trouble" />}
      <View className="flex-1">
        <Txt look="row" maxFontSizeMultiplier={size === 'tight' ? 1 : 1.2}>
          {title}
        </Txt>
        <Txt look="detail" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {text}
        </Txt>
      </View>
    </View>
  );
}
