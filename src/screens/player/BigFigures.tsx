import { useState } from 'react';
import { View } from 'react-native';
import { Txt } from '../../components/Txt';
import type { Color } from '../../theme';
import type { Room } from './Measured';

// Shares of the font size.
const FIGURE_HEIGHT = 0.86;
const LINE_HEIGHT = 1.2;
const LETTER_SPACING = -0.02;
const WIDEST_SIGN = 0.7;

const SAMPLE_SIZE = 20;
const FACE = { look: 'custom', figures: true, allowFontScaling: false } as const;

interface BigFiguresProps {
  label: string;
  text: string;
  room: Room;
  color: Color;
}

/** As large as the room allows. System faces differ in width, so a hidden sample is measured. */
export function BigFigures({ label, text, room, color }: BigFiguresProps) {
  const shape = text.replace(/\d/g, '8');
  const [widths, setWidths] = useState<Record<string, number>>({});
  const width = widths[shape] || WIDEST_SIGN * text.length;
  const fontSize = Math.max(1, Math.floor(Math.min(room.height / FIGURE_HEIGHT, room.width / width)));
  return (
    <View className="pointer-events-none w-full">
      <Txt
        {...FACE}
        key={shape}
        aria-hidden
        className="absolute font-black opacity-0"
        style={{ fontSize: SAMPLE_SIZE }}
        onLayout={({ nativeEvent }) =>
          setWidths({ ...widths, [shape]: nativeEvent.layout.width / SAMPLE_SIZE })
        }
      >
        {shape}
      </Txt>
      <View
        accessible
        role="timer"
        aria-label={`${label} ${text}`}
        style={{ height: fontSize * FIGURE_HEIGHT }}
      >
        {/* A short line would clip the figures on iOS, so a full one overhangs its box. */}
        <Txt
          {...FACE}
          color={color}
          className="absolute -left-4 -right-4 text-center font-black"
          style={{
            fontSize,
            lineHeight: fontSize * LINE_HEIGHT,
            top: (fontSize * (FIGURE_HEIGHT - LINE_HEIGHT)) / 2,
            letterSpacing: fontSize * LETTER_SPACING,
          }}
        >
          {text}
        </Txt>
      </View>
    </View>
  );
}
