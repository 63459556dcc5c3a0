import { View } from 'react-native';
import { Txt } from '../../components/Txt';
import type { Color } from '../../theme';
import type { Room } from './Measured';

// Shares of the font size, in the heaviest weight of the system faces.
const DIGIT_WIDTH = 0.68;
const COLON_WIDTH = 0.38;
const FIGURE_HEIGHT = 0.86;
const LINE_HEIGHT = 1.2;

export const fittedFontSize = (text: string, { width, height }: Room): number =>
  Math.floor(
    Math.min(
      height / FIGURE_HEIGHT,
      width / [...text].reduce((total, sign) => total + (sign === ':' ? COLON_WIDTH : DIGIT_WIDTH), 0),
    ),
  );

export const figuresHeight = (fontSize: number): number => fontSize * FIGURE_HEIGHT;

interface BigFiguresProps {
  label: string;
  text: string;
  fontSize: number;
  color: Color;
}

export function BigFigures({ label, text, fontSize, color }: BigFiguresProps) {
  const lineHeight = fontSize * LINE_HEIGHT;
  return (
    <View
      accessible
      role="timer"
      aria-label={`${label} ${text}`}
      className="pointer-events-none w-full"
      style={{ height: figuresHeight(fontSize) }}
    >
      {/* A short line would clip the figures on iOS, so a full one overhangs its box. */}
      <Txt
        look="custom"
        figures
        color={color}
        allowFontScaling={false}
        className="absolute -left-4 -right-4 text-center font-black"
        style={{
          fontSize: Math.max(1, fontSize),
          lineHeight,
          top: (figuresHeight(fontSize) - lineHeight) / 2,
          letterSpacing: -0.02 * fontSize,
        }}
      >
        {text}
      </Txt>
    </View>
  );
}
