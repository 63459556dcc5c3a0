import { View } from 'react-native';
import { Txt } from '../../components/Txt';
import { playedPart } from '../../core/class/songTime';
import type { ShareBundle } from '../../core/share/bundle';
import { sumOf } from '../../utils/numbers';
import { counted } from '../../utils/text';
import { lengthText } from '../../utils/time';

export function Summary({ bundle }: { bundle: ShareBundle }) {
  const { name, entries, formatMinutes } = bundle.playlist;
  const length = lengthText(
    sumOf(entries, (entry) => playedPart({ ...entry, bpm: null, bpmIsSure: false }, {}).durationMs),
  );
  const format = formatMinutes ? `${formatMinutes}-minute format · ` : '';
  return (
    <View className="gap-1">
      <Txt look="heading" role="heading" aria-level={2}>
        {name}
      </Txt>
      <Txt color="muted">{`${format}${counted(entries.length, 'track')} · ${length} of music`}</Txt>
    </View>
  );
}
