import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { NumberInput } from '../../components/NumberInput';
import { Txt } from '../../components/Txt';
import { bpmProblem } from '../../core/playlist/validate';
import { useAttempt } from '../../hooks/useAttempt';
import { useServices } from '../../hooks/useServices';
import { useBpm } from '../../hooks/useSong';
import type { SongBpm, Track } from '../../types/track';
import { numberIn } from '../../utils/numbers';

export const BPM = {
  read: (text: string) => numberIn(text.replace(/bpm\s*$/i, '')),
  write: (bpm: number) => String(Math.round(bpm * 10) / 10),
};

/** A BPM that is being typed. It is not saved digit by digit, or 1280 would leave 128 behind. */
export function useTypedBpm(track: Track | null) {
  const { library } = useServices();
  const attempt = useAttempt();
  const [value, type] = useState<number | null>();
  const problem = bpmProblem(value);
  async function give(bpm: number | null) {
    const saved = await attempt('The BPM was not saved', () => track && library.correctBpm(track, bpm));
    if (saved) type(undefined);
    return saved;
  }
  return { value, problem, type, give, save: async () => value === undefined || (!problem && give(value)) };
}

function hintFor({ beatIsSure, failedAnalyses }: Track, bpm: SongBpm | null): string {
  if (bpm?.isGiven) return 'As you gave it, for every playlist.';
  if (bpm?.isSure) return 'Found in the music. A correction holds for every playlist.';
  if (beatIsSure === undefined && !failedAnalyses) return 'Still being found.';
  return bpm
    ? 'The beat is unclear, so this is a guess. Confirm or type it.'
    : 'No beat was found. Type it if you know it.';
}

export function BpmField({ track, typed }: { track: Track; typed: ReturnType<typeof useTypedBpm> }) {
  const bpm = useBpm(track);
  const shown = typed.value === undefined ? (bpm?.value ?? null) : typed.value;
  const times = (factor: number) => ({
    disabled: !shown || bpmProblem(shown * factor) !== null,
    onPress: () => shown && typed.give(shown * factor),
  });
  return (
    <View className="gap-2">
      <Txt look="label" aria-hidden>
        Song’s BPM
      </Txt>
      <View className="flex-row flex-wrap gap-2">
        <NumberInput
          label="Song’s BPM"
          format={BPM}
          keyboardType="decimal-pad"
          className="w-20 grow"
          value={shown}
          invalid={!!typed.problem}
          onChange={typed.type}
          onBlur={typed.save}
        />
        <Button label="Half" name="Halve BPM" {...times(0.5)} />
        <Button label="Double" name="Double BPM" {...times(2)} />
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {typed.problem ? (
            <FieldError error={typed.problem} />
          ) : (
            <Txt look="detail">{hintFor(track, bpm)}</Txt>
          )}
        </View>
        {bpm?.isGiven && (
          <Button kind="plain" label="Reset" name="Reset BPM" onPress={() => typed.give(null)} />
        )}
        {bpm && !bpm.isSure && <Button kind="plain" label="Confirm" name="Confirm BPM" {...times(1)} />}
      </View>
    </View>
  );
}
