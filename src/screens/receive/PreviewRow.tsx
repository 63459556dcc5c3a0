import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import type { ShareBundle } from '../../core/share/bundle';
import type { Track } from '../../types/track';
import { lengthText } from '../../utils/time';

interface PreviewRowProps {
  number: number;
  entry: ShareBundle['playlist']['entries'][number];
  track?: Track;
  /** Given where several tracks match equally well. */
  onChoose?: () => void;
}

function Match({ entry, track, onChoose }: PreviewRowProps) {
  if (onChoose) {
    const label = track ? 'Change' : 'Choose';
    return (
      <Button
        label={label}
        name={`${label} a match for ${entry.title}`}
        kind={track ? 'outlined' : 'filled'}
        onPress={onChoose}
      />
    );
  }
  if (!track || track.missing) return <Badge text="Missing" tone="trouble" />;
  return (
    <View accessible role="img" aria-label="Matched">
      <Icon name="check-circle" color="accent" />
    </View>
  );
}

export function PreviewRow(props: PreviewRowProps) {
  const { number, entry, track, onChoose } = props;
  const details = [entry.artist, lengthText(entry.durationMs), entry.equipment, onChoose && track?.fileName];
  return (
    <View className="min-h-[62px] flex-row items-center gap-3 px-3 py-2">
      <Txt look="detail" figures className="min-w-5 text-center font-bold">
        {number}
      </Txt>
      <View className="flex-1 gap-0.5">
        <Txt look="row" numberOfLines={2}>
          {entry.title}
        </Txt>
        <Txt look="detail" numberOfLines={2}>
          {details.filter(Boolean).join(' · ')}
        </Txt>
      </View>
      <Match {...props} />
    </View>
  );
}
