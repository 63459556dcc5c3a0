import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import { playedPart } from '../../core/class/songTime';
import { intervalsText } from '../../core/cues/intervals';
import { shapeText } from '../../core/playlist/shapeWording';
import type { Playlist, ResolvedEntry } from '../../types/playlist';
import { withBothEnds } from '../../utils/text';
import { lengthText } from '../../utils/time';

interface PreviewRowProps {
  number: number;
  entry: ResolvedEntry;
  playlist: Playlist;
  /** Given where several tracks match equally well. */
  onChoose?: () => void;
}

function Match({ entry: { title, trackId, missing }, onChoose }: PreviewRowProps) {
  if (onChoose) {
    const label = trackId ? 'Change' : 'Choose';
    return (
      <Button
        label={label}
        name={`${label} a match for ${title}`}
        kind={trackId ? 'outlined' : 'filled'}
        onPress={onChoose}
      />
    );
  }
  if (missing) return <Badge text="Missing" tone="trouble" />;
  return (
    <View accessible role="img" aria-label="Matched">
      <Icon name="check-circle" color="accent" />
    </View>
  );
}

export function PreviewRow(props: PreviewRowProps) {
  const { number, entry, playlist, onChoose } = props;
  const length = lengthText(playedPart(entry, playlist).durationMs);
  const details = [length, entry.artist, entry.equipment, onChoose && entry.track?.fileName];
  const shape = [shapeText(entry, playlist), entry.intervals && intervalsText(entry.intervals)]
    .filter(Boolean)
    .join('\n');
  return (
    <View className="min-h-[62px] flex-row items-center gap-3 px-3 py-2">
      <Txt look="detail" figures className="min-w-5 text-center font-bold">
        {number}
      </Txt>
      <View className="flex-1 gap-0.5">
        <Txt look="row">{withBothEnds(entry.title)}</Txt>
        <Txt look="detail" numberOfLines={2}>
          {details.filter(Boolean).join(' · ')}
        </Txt>
        {!!shape && (
          <Txt look="detail" color="ink">
            {shape}
          </Txt>
        )}
      </View>
      <Match {...props} />
    </View>
  );
}
