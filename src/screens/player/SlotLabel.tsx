import { Txt } from '../../components/Txt';
import type { Color } from '../../theme';

const SMALLEST = 13;

export function SlotLabel({ text, fontSize, color }: { text: string; fontSize: number; color: Color }) {
  if (!text) return null;
  return (
    <Txt
      look="custom"
      color={color}
      numberOfLines={1}
      ellipsizeMode="middle"
      className="shrink-0 font-extrabold"
      style={{ fontSize: Math.max(SMALLEST, fontSize) }}
    >
      {text}
    </Txt>
  );
}
