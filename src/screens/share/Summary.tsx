import { View } from 'react-native';
import { Txt } from '../../components/Txt';
import { playedPart } from '../../core/class/songTime';
import { isSent } from '../../core/share/convert';
import { useEntries } from '../../hooks/useEntries';
import type { Playlist } from '../../types/playlist';
import { sumOf } from '../../utils/numbers';
import { counted } from '../../utils/text';
import { lengthText } from '../../utils/time';

export function Summary({ playlist }: { playlist: Playlist }) {
  const { name, formatMinutes } = playlist;
  const entries = useEntries(playlist).filter(isSent);
  const length = lengthText(sumOf(entries, (entry) => playedPart(entry, playlist).durationMs));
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
