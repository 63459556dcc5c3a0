import { memo } from 'react';
import { View } from 'react-native';
import { Txt } from '../../../components/Txt';
import { useCueMoment } from '../../../hooks/useCues';
import type { Cue } from '../../../types/cues';
import { elapsedText } from '../../../utils/time';
import type { Room } from '../Measured';
import type { StudioProps, StudioSize } from '../useStudioLayout';
import { CueCard, ONE_LINE_HEIGHT, wordsOf } from './CueCard';
import { Figures, FittedText, widthOf } from './FittedText';

const LEAST_HEIGHT = { clock: 70, card: 72 };
const TALLEST = { tight: 190, phone: 240, tablet: 340 };
/** Time left is as large as it gets in this share of the width. */
const CLOCK_SHAPE = 0.44;

const LIST = { from: 540, share: 0.36, gap: 20, heading: 24, row: 60, timeSize: 17, wordsSize: 26 };

/** How much of the room that they share with time left goes to the cues. In too little, they get one line. */
export function cuesHeightIn({ width, height }: Room, size: StudioSize): number {
  const spare = height - LEAST_HEIGHT.clock;
  if (spare < LEAST_HEIGHT.card) return ONE_LINE_HEIGHT;
  return Math.round(Math.min(Math.max(height * 0.54, height - width * CLOCK_SHAPE), spare, TALLEST[size]));
}

interface LaterMovesProps extends Room {
  cues: readonly Cue[];
  from: number;
  endMs: number;
}

const LaterMoves = memo(function LaterMoves({ cues, from, endMs, width, height }: LaterMovesProps) {
  const rows = Math.floor((height - LIST.heading) / LIST.row);
  const later = [...cues, undefined].slice(from, from + rows);
  const wordsWidth = width - LIST.timeSize * (widthOf(elapsedText(endMs)) + 0.5);
  return (
    <View style={{ width }}>
      <Txt look="label" allowFontScaling={false} style={{ height: LIST.heading }}>
        {later.length > 0 ? 'Then' : 'No more cues'}
      </Txt>
      <View role="list" aria-label="Later moves">
        {later.map((cue, row) => (
          <View
            key={from + row}
            role="listitem"
            className="flex-row items-center justify-between border-t border-hairline"
            style={{ height: (height - LIST.heading) / rows }}
          >
            <Figures text={elapsedText(cue?.atMs ?? endMs)} fontSize={LIST.timeSize} color="muted" />
            <FittedText
              {...wordsOf(cue)}
              width={wordsWidth}
              height={LIST.row - 4}
              largest={LIST.wordsSize}
              color={cue ? 'ink' : 'muted'}
            />
          </View>
        ))}
      </View>
    </View>
  );
});

export function CueStage({
  snapshot,
  size,
  cues,
  width,
  height,
}: StudioProps & Room & { cues: readonly Cue[] }) {
  const moment = useCueMoment(snapshot, cues);
  const listWidth = size === 'tablet' && width >= LIST.from ? Math.round(width * LIST.share) : 0;
  return (
    <View className="flex-row" style={{ gap: LIST.gap }}>
      <CueCard {...{ cues, moment, height }} width={width - (listWidth && listWidth + LIST.gap)} />
      {listWidth > 0 && (
        <LaterMoves
          {...{ cues, height }}
          endMs={snapshot.durationMs}
          from={moment.index + 2}
          width={listWidth}
        />
      )}
    </View>
  );
}
