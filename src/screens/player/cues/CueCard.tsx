import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { COUNTED_BEATS } from '../../../core/cues/beats';
import { colors } from '../../../theme';
import type { Cue, CueMoment } from '../../../types/cues';
import { clamp } from '../../../utils/numbers';
import { counted } from '../../../utils/text';
import { lengthText } from '../../../utils/time';
import type { Room } from '../Measured';
import { CurrentMove } from './CurrentMove';
import { Figures, FittedText, widthOf } from './FittedText';

const BORDER = 1;
/** A card this low holds only the coming move. */
export const ONE_LINE_HEIGHT = 40;

/** A coming cue in one run of words, so that no figure of its own stands beside the count. */
export const wordsOf = (cue: Cue | undefined) => ({
  text: cue?.text ?? 'End of track',
  aside: [cue?.reps, cue?.repeat].filter(Boolean).join(' · '),
});

interface NextProps extends Room {
  next: Cue | undefined;
  moment: CueMoment;
}

const Dash = memo(function Dash({ height, isLit }: { height: number; isLit: boolean }) {
  const opacity = isLit ? 1 : 0.18;
  return <View style={{ flex: 1, height, borderRadius: height, backgroundColor: colors.accent, opacity }} />;
});

/** The rule between the two moves. In the count, one more dash of it lights with each number. */
function Dashes({ next, moment, height }: Omit<NextProps, 'width'>) {
  const count = next?.countInMs.length ?? COUNTED_BEATS;
  const lit = moment.isCounting ? count + 1 - moment.left : 0;
  return (
    <View aria-hidden className="flex-row" style={{ gap: height }}>
      {Array.from({ length: count }, (_, dash) => (
        <Dash key={dash} height={height} isLit={dash < lit} />
      ))}
    </View>
  );
}

function NextMove({ next, moment: { left, isCounting }, width, height }: NextProps) {
  const largest = clamp(height * 0.42, 20, 40);
  const countSize = height * 1.12;
  const color = isCounting ? 'accent' : 'muted';
  const time = lengthText(left * 1000);
  const [unit, sign] = next?.countsBeats ? ['beat', ''] : ['second', 's'];
  const timeWidth = Math.max(largest * widthOf(time), countSize * widthOf('8') + largest * widthOf(sign));
  return (
    <View role="group" aria-label="Coming move" className="flex-row items-center" style={{ height }}>
      <View style={{ width: largest }}>
        <Icon name="arrow-right-thick" size={largest * 0.85} color={isCounting ? 'accent' : 'edge'} />
      </View>
      <FittedText
        {...wordsOf(next)}
        {...{ largest, color }}
        height={height * 0.92}
        width={width - largest - timeWidth}
      />
      {next && (
        <View
          accessible
          role="timer"
          aria-label={`Cue in ${isCounting ? counted(left, unit) : time}`}
          className="absolute right-0 flex-row items-baseline"
        >
          <Figures
            text={isCounting ? `${left}` : time}
            fontSize={isCounting ? countSize : largest}
            color={color}
          />
          {isCounting && <Figures text={sign} fontSize={largest} color={color} />}
        </View>
      )}
    </View>
  );
}

/** The move of the moment, and under it the next. It keeps its size from cue to cue, so nothing around it moves. */
export function CueCard({ cues, moment, ...card }: Room & { cues: readonly Cue[]; moment: CueMoment }) {
  const next: Cue | undefined = cues[moment.index + 1];
  const paddingHorizontal = Math.round(clamp(card.height / 13, 12, 24));
  const paddingVertical = Math.round(clamp((card.height - 70) / 18, 1, 14));
  const width = card.width - 2 * (paddingHorizontal + BORDER);
  const dashHeight = Math.round(clamp(card.height / 36, 4, 8));
  const inside = card.height - 2 * (paddingVertical + BORDER);
  const forMoves = inside - paddingVertical - dashHeight;
  const isOneLine = card.height <= ONE_LINE_HEIGHT;
  return (
    <View
      className={`justify-between rounded-xl border ${moment.isCounting ? 'border-accent bg-accent-wash' : 'border-hairline bg-panel'}`}
      style={{ ...card, paddingHorizontal, paddingVertical }}
    >
      {!isOneLine && <CurrentMove cue={cues[moment.index]} width={width} height={forMoves * 0.6} />}
      {!isOneLine && <Dashes {...{ next, moment }} height={dashHeight} />}
      <NextMove {...{ next, moment, width }} height={isOneLine ? inside : forMoves * 0.4} />
    </View>
  );
}
