import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Slider } from '../../components/Slider';
import { Txt } from '../../components/Txt';
import { trackLengthMs } from '../../core/learning/lines';
import type { Study } from '../../hooks/useStudy';
import { elapsedText } from '../../utils/time';

export function Timeline({ study }: { study: Study }) {
  const positionMs = useStore(study.store, (state) =>
    Math.max(0, Math.floor((state.positionMs + 1) / 1000) * 1000),
  );
  const lengthMs = useStore(study.store, (state) =>
    state.source === 'search' ? state.videoLengthMs : trackLengthMs(state.track),
  );
  const [slidMs, setSlidMs] = useState<number | null>(null);
  return (
    <View className="flex-row items-center gap-2">
      <Txt look="detail" color="ink" figures role="timer" aria-label="Elapsed" className="min-w-9 font-bold">
        {elapsedText(slidMs ?? positionMs)}
      </Txt>
      <Slider
        label="Position"
        value={positionMs}
        max={lengthMs}
        step={5000}
        textOf={elapsedText}
        onSlide={setSlidMs}
        onChange={(ms) => {
          setSlidMs(null);
          study.send({ type: 'seek', positionMs: ms });
        }}
      />
      <Txt look="detail" figures className="min-w-9 text-right">
        {elapsedText(lengthMs)}
      </Txt>
    </View>
  );
}
