import { memo } from 'react';
import { View } from 'react-native';
import type { WorkedLine } from '../types/release';
import { elapsedText } from '../utils/time';
import { Icon } from './Icon';
import { Txt } from './Txt';

export function PersonalNoteLine({ text }: { text: string }) {
  if (!text) return null;
  return (
    <View className="flex-row gap-1.5">
      <Icon name="pencil" size={17} color="accent" />
      <Txt color="accent" className="min-w-0 flex-1">
        {text}
      </Txt>
    </View>
  );
}

export type LineTense = 'past' | 'now' | 'later';

export const tenseOf = (index: number, current: number): LineTense =>
  index < current ? 'past' : index === current ? 'now' : 'later';

interface ChoreoRowProps {
  line: WorkedLine;
  when: LineTense;
}

/** One line of choreography. Its height is the same whenever it is, so a list of them never jumps. */
export const ChoreoRow = memo(function ChoreoRow({ line, when }: ChoreoRowProps) {
  const isNow = when === 'now';
  const color = when === 'past' ? 'muted' : 'ink';
  const place = [line.part, line.cue].filter(Boolean).join(' · ');
  return (
    <View
      className={`min-h-[62px] grow flex-row items-center gap-3 overflow-hidden rounded-[10px] px-3 py-2.5 ${isNow ? 'bg-raised' : ''}`}
    >
      {isNow && <View className="absolute bottom-0 left-0 top-0 w-[3px] bg-accent" />}
      <Txt look="detail" figures color={isNow ? 'accent' : 'muted'} className="min-w-9 font-bold">
        {elapsedText(line.startMs)}
      </Txt>
      <View className="flex-1 gap-0.5">
        {!!place && <Txt look="detail">{place}</Txt>}
        <Txt look="heading" color={color}>
          {line.text}
        </Txt>
        {!!line.detail && <Txt look="detail">{line.detail}</Txt>}
        <PersonalNoteLine text={line.userNote} />
      </View>
      <View className="items-end">
        {!!line.reps && (
          <Txt look="heading" figures color={isNow ? 'accent' : color}>
            {line.reps}
          </Txt>
        )}
        {!!line.counts && (
          <Txt look="detail" figures>
            {line.counts}
          </Txt>
        )}
      </View>
    </View>
  );
});
