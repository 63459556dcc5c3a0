import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { NumberInput } from '../../components/NumberInput';
import { Txt } from '../../components/Txt';
import type { Edge } from '../../components/Waveform';
import { playedPart } from '../../core/class/songTime';
import { trimmedAt, trimOf, trimProblems, type Trim } from '../../core/playlist/trim';
import { useAnalysis } from '../../hooks/useAnalysis';
import { useServices } from '../../hooks/useServices';
import type { Playlist, ResolvedEntry } from '../../types/playlist';
import { lengthText, msIn, placeText } from '../../utils/time';
import { SongPlayer } from '../library/SongPlayer';

const TIME = { read: msIn, write: placeText };

interface EndFieldProps {
  word: 'Start' | 'End';
  placeholder: string;
  value: number | null;
  whenEmpty?: number;
  invalid: boolean;
  onChange: (ms: number | null) => void;
  /** Absent until the song has a playhead. */
  onHere?: () => void;
}

function EndField({ word, onHere, ...input }: EndFieldProps) {
  return (
    <View className="flex-1 gap-2">
      <Txt look="label" aria-hidden>{`${word} at`}</Txt>
      <NumberInput label={`${word} at`} format={TIME} keyboardType="numbers-and-punctuation" {...input} />
      <Button label={`${word} here`} disabled={!onHere} onPress={() => onHere?.()} />
    </View>
  );
}

interface TrimFieldsProps {
  entry: ResolvedEntry;
  playlist: Playlist;
  marksMs?: readonly number[];
  /** Absent for a format's entry, which follows its parent's trim and can only be listened to. */
  onChange?: (trim: Trim | null) => void;
}

/** The entry's waveform, with "Start at" and "End at". */
export function TrimFields({ entry, playlist, marksMs, onChange }: TrimFieldsProps) {
  const { preview } = useServices();
  const { track, trim, durationMs } = entry;
  const analysis = useAnalysis(track);
  const hasPlayhead = useStore(preview.store, ({ trackId }) => trackId === track?.id);
  const part = playedPart(entry, playlist);
  const { startMs = 0, endMs = null } = trim ?? {};
  const problems = trimProblems(entry);
  const error = problems.start ?? problems.end;

  const move = (edge: Edge, ms: number) => onChange?.(trimmedAt(edge, ms, part, durationMs, analysis?.grid));
  const toPlayhead = (edge: Edge) =>
    track && hasPlayhead ? () => move(edge, preview.positionMs(track.id) ?? part[edge]) : undefined;

  return (
    <>
      {track && <SongPlayer {...{ track, analysis, part, marksMs }} onDrag={onChange && move} />}
      {onChange && (
        <View className="gap-2">
          <View className="flex-row gap-2">
            <EndField
              word="Start"
              placeholder="0:00"
              value={startMs}
              whenEmpty={0}
              invalid={!!problems.start}
              onChange={(ms) => onChange(trimOf(ms ?? 0, endMs))}
              onHere={toPlayhead('fromMs')}
            />
            <EndField
              word="End"
              placeholder={lengthText(durationMs)}
              value={endMs}
              invalid={!!problems.end}
              onChange={(ms) => onChange(trimOf(startMs, ms))}
              onHere={toPlayhead('toMs')}
            />
          </View>
          {error ? (
            <FieldError error={error} />
          ) : (
            <Txt look="detail">Drag a handle, or listen and mark the place.</Txt>
          )}
        </View>
      )}
    </>
  );
}
