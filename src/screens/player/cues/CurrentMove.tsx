import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Txt } from '../../../components/Txt';
import type { Cue } from '../../../types/cues';
import { clamp } from '../../../utils/numbers';
import type { Room } from '../Measured';
import { Figures, FittedText, LINE_HEIGHT, widthOf } from './FittedText';

const GAP = 10;
/** Reps take at most this share of the width. */
const REPS_SHARE = 0.3;

function Note({ text, fontSize, lines }: { text: string; fontSize: number; lines: number }) {
  return (
    <View className="flex-row gap-1">
      <Icon name="pencil" size={fontSize} color="accent" />
      <Txt
        look="custom"
        color="accent"
        allowFontScaling={false}
        numberOfLines={lines}
        className="shrink font-bold"
        style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT }}
      >
        {text.replace(/\n+/g, ' · ')}
      </Txt>
    </View>
  );
}

/** The move, with its reps and which repeat it is at its right, and the user's note under them. */
export const CurrentMove = memo(function CurrentMove({ cue, width, height }: Room & { cue?: Cue }) {
  const { text = 'Get ready', reps = '', counts = '', repeat = '', note = '' } = cue ?? {};
  const largest = clamp(height * 0.54, 36, 92);

  const noteSize = clamp(height * 0.16, 13, 24);
  const hasRoomToWrap = height > 5 * noteSize && widthOf(text) * noteSize * 1.6 < width;
  const noteLines = !note ? 0 : hasRoomToWrap && widthOf(note) * noteSize > width ? 2 : 1;
  const wordsHeight = height - noteLines * noteSize * LINE_HEIGHT;

  const amount = reps || counts;
  const repeatSize = repeat ? clamp(largest * 0.36, 14, 28) : 0;
  const amountSize = Math.max(
    12,
    Math.min(
      largest * (reps ? 0.75 : 0.5),
      wordsHeight / LINE_HEIGHT - repeatSize,
      (width * REPS_SHARE) / widthOf(amount),
    ),
  );
  const sideWidth = Math.max(amountSize * widthOf(amount), repeatSize * widthOf(repeat));
  const wordsWidth = width - (sideWidth && sideWidth + GAP);

  return (
    <View role="group" aria-label="Current move" className="justify-center" style={{ height }}>
      <View className="flex-row items-center justify-between">
        <FittedText
          {...{ text, largest }}
          width={wordsWidth}
          height={wordsHeight}
          color={cue ? 'ink' : 'muted'}
        />
        <View className="items-end">
          <Figures text={amount} fontSize={amountSize} color={reps ? 'ink' : 'muted'} />
          <Figures text={repeat} fontSize={repeatSize} color="muted" />
        </View>
      </View>
      {noteLines > 0 && <Note text={note} fontSize={noteSize} lines={noteLines} />}
    </View>
  );
});
