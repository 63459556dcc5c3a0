import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Txt } from '../../components/Txt';
import { Waveform, type Edge } from '../../components/Waveform';
import type { Analysis } from '../../hooks/useAnalysis';
import { useTicking } from '../../hooks/useClass';
import { usePreview } from '../../hooks/usePreview';
import { useServices } from '../../hooks/useServices';
import type { Track } from '../../types/track';
import { elapsedText, lengthText } from '../../utils/time';

/** How much is played up to an end that has just been moved. */
const RUN_UP_MS = 4000;

interface SongPlayerProps {
  track: Track;
  analysis: Analysis | null | undefined;
  /** The whole song, as it is, unless given. */
  part?: Record<Edge, number> & { rate: number };
  marksMs?: readonly number[];
  onDrag?: (edge: Edge, ms: number) => void;
}

/** A song's waveform, with the means to listen to it. */
export function SongPlayer({ track, analysis, marksMs, onDrag, ...given }: SongPlayerProps) {
  const { preview } = useServices();
  const { isPlaying, play, pause } = usePreview(track);
  const { id, durationMs } = track;
  const part = given.part ?? { fromMs: 0, toMs: durationMs, rate: 1 };
  const { fromMs, toMs, rate } = part;
  const positionMs = useTicking(() => Math.round((preview.positionMs(id) ?? fromMs) / 100) * 100);

  useEffect(() => preview.stop, [preview]);
  useEffect(() => {
    if (isPlaying) preview.setRate(rate);
  }, [preview, isPlaying, rate]);

  // Playing stops at a trimmed end, as in class. What lies beyond it can still be tapped and heard.
  const lastMs = useRef(positionMs);
  useEffect(() => {
    const ranPastEnd = lastMs.current < toMs && positionMs >= toMs && positionMs - lastMs.current < 1000;
    lastMs.current = positionMs;
    if (isPlaying && ranPastEnd) preview.stop();
  }, [preview, isPlaying, positionMs, toMs]);

  const note = analysis === undefined ? 'Drawing the waveform…' : !analysis && 'No waveform for this file';
  return (
    <View className="gap-2">
      <Waveform
        {...{ durationMs, positionMs, part, marksMs, onDrag }}
        levels={analysis?.waveform}
        onSeek={(ms) => preview.seek(track, ms)}
        onDrop={(edge) =>
          preview.seek(track, edge === 'fromMs' ? fromMs : Math.max(fromMs, toMs - RUN_UP_MS))
        }
      />
      <View className="flex-row items-center gap-3">
        <IconButton
          label={isPlaying ? 'Stop listening' : 'Listen'}
          icon={isPlaying ? 'pause' : 'play'}
          kind="outlined"
          onPress={isPlaying ? pause : () => play(preview.positionMs(id) ?? fromMs, rate)}
        />
        <View className="flex-1">
          <Txt look="row" figures>{`${elapsedText(positionMs)} / ${lengthText(durationMs)}`}</Txt>
          {!!note && <Txt look="detail">{note}</Txt>}
        </View>
      </View>
    </View>
  );
}
