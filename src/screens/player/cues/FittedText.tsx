import { memo } from 'react';
import { Txt } from '../../../components/Txt';
import type { Color } from '../../../theme';
import { clamp, sumOf } from '../../../utils/numbers';
import type { Room } from '../Measured';

/** Type may shrink to this share of its size to keep the words on one line. */
const WORTH_ONE_LINE = 0.78;
/** As a share of the font size. */
export const LINE_HEIGHT = 1.16;

/** Generous for the heaviest system faces. Measuring would draw each cue twice, on the beat that it changes. */
function letterWidth(letter: string): number {
  if (/[\s·fijlrtI.,:;'’/()-]/.test(letter)) return 0.36;
  if (/[mwMW]/.test(letter) || letter > '\u2e7f') return 1;
  return letter === letter.toLowerCase() ? 0.63 : 0.76;
}

/** In multiples of the font size. */
export const widthOf = (text: string): number => sumOf([...text], letterWidth);

/** Infinite if a word would have to be broken. */
function linesNeeded(words: readonly number[], width: number): number {
  let [lines, used] = [0, Infinity];
  for (const word of words) {
    if (word > width) return Infinity;
    used += widthOf(' ') + word;
    if (used > width) [lines, used] = [lines + 1, word];
  }
  return lines;
}

function fontSizeFor(text: string, { width, height }: Room, largest: number): number {
  const words = text.split(' ').map(widthOf);
  const smallest = clamp(Math.round(height / 3), 14, 18);
  let size = Math.floor(largest);
  while (size > smallest && linesNeeded(words, width / size) * size * LINE_HEIGHT > height) size--;
  const inOneLine = Math.floor(width / widthOf(text));
  return inOneLine >= Math.max(smallest, size * WORTH_ONE_LINE) ? Math.min(size, inOneLine) : size;
}

interface FittedTextProps extends Room {
  text: string;
  /** Follows the text in lighter type. */
  aside?: string;
  largest: number;
  color: Color;
}

/** Words in the largest heavy type that their room holds. */
export const FittedText = memo(function FittedText({
  text,
  aside,
  largest,
  color,
  ...room
}: FittedTextProps) {
  const after = aside ? ` ${aside.replace(/ /g, '\u00a0')}` : '';
  const fontSize = fontSizeFor(text + after, room, largest);
  const lineHeight = fontSize * LINE_HEIGHT;
  const face = { look: 'custom', color, allowFontScaling: false } as const;
  return (
    <Txt
      {...face}
      numberOfLines={Math.max(1, Math.floor(room.height / lineHeight))}
      className="font-black"
      style={{ fontSize, lineHeight, width: room.width }}
    >
      {text}
      {after !== '' && (
        <Txt {...face} className="font-normal">
          {after}
        </Txt>
      )}
    </Txt>
  );
});

/** One short line of figures, such as reps or a count. */
export function Figures({ text, fontSize, color }: { text: string; fontSize: number; color: Color }) {
  if (!text) return null;
  return (
    <Txt
      look="custom"
      figures
      color={color}
      allowFontScaling={false}
      className="font-black"
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT }}
    >
      {text}
    </Txt>
  );
}
