import { useId } from 'react';
import { Pressable, View } from 'react-native';
import { Txt } from '../../components/Txt';
import { overText, secondsOverAt } from '../../core/class/finishBy';
import { classEndAt } from '../../core/class/snapshot';
import { useTicking } from '../../hooks/useClass';
import { timeOfDayText } from '../../utils/time';
import type { StudioProps } from './useStudioLayout';

const MINUTE_MS = 60_000;
const CLOCK = { tight: 'text-[20px]', phone: 'text-[26px]', tablet: 'text-[36px]' };

/** When the class will end, and how far that is from its "Finish by", which a press sets. */
export function ClassEnd({ snapshot, size, onPress }: StudioProps & { onPress: () => void }) {
  const id = useId();
  const endMinute = useTicking((now) => Math.floor(classEndAt(snapshot, now) / MINUTE_MS));
  const secondsOver = useTicking((now) => secondsOverAt(snapshot, now));
  const end = timeOfDayText(endMinute * MINUTE_MS);
  const margin = secondsOver === null ? '' : overText(secondsOver);
  const isOver = secondsOver !== null && secondsOver > 0;
  return (
    <Pressable
      role="button"
      aria-label="Finish by"
      accessibilityValue={{ text: `Class ends ${end} ${margin}` }}
      aria-describedby={id}
      onPress={() => onPress()}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View id={id} className="items-end">
        <Txt look="label" maxFontSizeMultiplier={1.2}>
          Class ends
        </Txt>
        <Txt look="custom" figures className={`font-black ${CLOCK[size]}`}>
          {end}
        </Txt>
        {margin !== '' && (
          <View className={`rounded-[5px] px-1.5 ${isOver ? 'bg-accent' : 'bg-raised'}`}>
            <Txt look="row" figures color={isOver ? 'on-accent' : 'ink'} maxFontSizeMultiplier={1.2}>
              {margin}
            </Txt>
          </View>
        )}
      </View>
    </Pressable>
  );
}
