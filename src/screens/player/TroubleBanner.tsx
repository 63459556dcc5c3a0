import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import { INTERRUPTION_TITLES } from '../../core/class/wording';
import { useTable } from '../../hooks/useServices';
import type { ClassSnapshot, ClassTrack, InterruptionReason } from '../../types/class';
import type { Tables } from '../../types/records';
import { counted } from '../../utils/text';
import type { StudioProps } from './useStudioLayout';

const ADVICE: Record<InterruptionReason, { icon: IconName; text: string }> = {
  call: { icon: 'phone-in-talk', text: 'Press Play once it is over.' },
  'other-audio': { icon: 'bell-ring', text: 'Press Play to go on from here.' },
  'output-lost': { icon: 'bluetooth-off', text: 'Reconnect it, then press Play.' },
  'player-lost': { icon: 'volume-off', text: 'Check the speaker, then press Play.' },
  'needs-tap': { icon: 'gesture-tap', text: 'Press Play to go on from here.' },
};

const namesOf = ([{ title }, ...others]: ClassTrack[]) =>
  `“${title}”${others.length > 0 ? ` and ${others.length} more` : ''}`;

function troubleIn({ interruption, state, order }: ClassSnapshot, tracks: Tables['tracks']) {
  if (interruption) return { ...ADVICE[interruption], title: INTERRUPTION_TITLES[interruption] };
  if (state !== 'idle') return null;
  const missing = order.filter((track) => track.skipped === 'missing').length;
  const damaged = order.filter(({ trackId, skipped }) => !skipped && tracks.get(trackId ?? '')?.damaged);
  const uncut = order.filter(({ isUncut, skipped }) => !skipped && isUncut);
  const troubles = [
    missing > 0 && [
      `${counted(missing, 'track')} missing`,
      `The class will skip ${missing === 1 ? 'it' : 'them'}.`,
    ],
    damaged.length > 0 && [`${counted(damaged.length, 'track')} damaged`, `${namesOf(damaged)} may cut out.`],
    uncut.length > 0 && [`${counted(uncut.length, 'trim')} not made`, `${namesOf(uncut)} will play whole.`],
  ].filter((trouble) => trouble !== false);
  if (troubles.length === 0) return null;
  const text = troubles.map(([, sentence]) => sentence).join(' ');
  return { icon: 'music-note-off-outline' as const, title: troubles[0][0], text };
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
        <Txt look="row" maxFontSizeMultiplier={1.2}>
          {title}
        </Txt>
        <Txt look="detail" numberOfLines={2} maxFontSizeMultiplier={1.2}>
          {text}
        </Txt>
      </View>
    </View>
  );
}
