import { Pressable, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Txt } from '../../components/Txt';
import { steppedRate, tracksInStep } from '../../core/class/tempo';
import { useServices } from '../../hooks/useServices';
import type { ClassSnapshot, ClassTrack } from '../../types/class';
import { LIMITS } from '../../types/limits';
import { counted } from '../../utils/text';

function changeText(rate: number): string {
  const percent = Math.round(Math.abs(rate - 1) * 1000) / 10;
  return percent === 0 ? 'As recorded' : `${percent}% ${rate > 1 ? 'faster' : 'slower'}`;
}

const bpmText = ({ bpm, rate }: ClassTrack) => (bpm === null ? null : `${Math.round(bpm * rate)} BPM`);

export function TempoDialog({ snapshot, onClose }: { snapshot: ClassSnapshot; onClose: () => void }) {
  const { send } = useServices().liveClass;
  const [track, ...later] = tracksInStep(snapshot);
  const [slower, faster] = [steppedRate(track, -1), steppedRate(track, 1)];
  const setRate = (rate: number | null) => void send({ type: 'tempo', rate });
  const others = later.length > 0 ? ` and ${counted(later.length, 'later track')} at the class tempo` : '';
  const isAtLimit = slower === null || faster === null;
  return (
    <Dialog
      title="Tempo for today"
      onClose={onClose}
      actions={
        <>
          <Button
            label="Reset"
            kind="plain"
            disabled={track.rate === track.plannedRate}
            onPress={() => setRate(null)}
          />
          <Button label="Done" kind="filled" onPress={onClose} />
        </>
      }
    >
      <Txt color="muted">Changes this track{others}. The playlist stays as it is.</Txt>
      <View className="flex-row items-center gap-2">
        <IconButton
          label="Slower"
          icon="minus"
          kind="outlined"
          size={56}
          disabled={slower === null}
          onPress={() => setRate(slower)}
        />
        <View accessible aria-live="polite" className="flex-1 items-center">
          <Txt look="heading" figures numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {bpmText(track) ?? `${Math.round(track.rate * 100)}%`}
          </Txt>
          <Txt look="detail" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {isAtLimit ? `${LIMITS.tempoPercent}% is the limit` : changeText(track.rate)}
          </Txt>
        </View>
        <IconButton
          label="Faster"
          icon="plus"
          kind="outlined"
          size={56}
          disabled={faster === null}
          onPress={() => setRate(faster)}
        />
      </View>
    </Dialog>
  );
}

/** The track's BPM as it is played. */
export function TempoButton({ track, onPress }: { track: ClassTrack; onPress: () => void }) {
  const text = bpmText(track) ?? (track.rate === 1 ? 'Tempo' : changeText(track.rate));
  return (
    <Pressable
      role="button"
      aria-label={text === 'Tempo' ? text : `Tempo, ${text}`}
      onPress={onPress}
      className="-my-2.5 min-h-11 justify-center active:opacity-60"
    >
      <Badge text={text} tone={track.rate === 1 ? 'quiet' : 'accent'} />
    </Pressable>
  );
}
