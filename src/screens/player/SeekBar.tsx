import { memo, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { Slider } from '../../components/Slider';
import { Txt } from '../../components/Txt';
import { positionAt } from '../../core/class/snapshot';
import { useTicking } from '../../hooks/useClass';
import { useServices } from '../../hooks/useServices';
import type { ClassSnapshot } from '../../types/class';
import { elapsedText, lengthText } from '../../utils/time';

const textOf = (seconds: number) => elapsedText(seconds * 1000);

const Bar = memo(function Bar({ seconds, durationMs }: { seconds: number; durationMs: number }) {
  const { liveClass } = useServices();
  const [slidTo, setSlidTo] = useState<number | null>(null);
  return (
    <View className="flex-row items-center gap-2">
      <Txt look="detail" figures color={slidTo === null ? 'muted' : 'accent'} className="font-bold">
        {textOf(slidTo ?? seconds)}
      </Txt>
      <Slider
        label="Seek"
        value={seconds}
        max={durationMs / 1000}
        step={5}
        textOf={textOf}
        onSlide={setSlidTo}
        onChange={(value) => {
          setSlidTo(null);
          void liveClass.send({ type: 'seek', positionMs: value * 1000 });
        }}
      />
      <Txt look="detail" figures className="font-bold">
        {lengthText(durationMs)}
      </Txt>
    </View>
  );
});

export function SeekBar({ snapshot }: { snapshot: ClassSnapshot }) {
  const seconds = useTicking((now) => Math.floor(positionAt(snapshot, now) / 1000));
  // The slider is slow to draw, so it gives way to the clock and the count.
  return <Bar seconds={useDeferredValue(seconds)} durationMs={snapshot.durationMs} />;
}
