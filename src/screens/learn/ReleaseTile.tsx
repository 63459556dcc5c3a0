import { View } from 'react-native';
import { Txt } from '../../components/Txt';
import { programMark } from '../../core/release/programs';
import { useTable } from '../../hooks/useServices';
import type { ReleaseName } from '../../types/release';

const MOST_LETTERS = 7;

export function ReleaseTile({ release: { program, number }, size }: { release: ReleaseName; size: number }) {
  const programs = new Set([...useTable('releases').values()].map((release) => release.program));
  const mark = programMark(program, programs);
  const letters = [...(number || mark)].slice(0, MOST_LETTERS);
  const figures = {
    look: 'custom',
    allowFontScaling: false,
    numberOfLines: 1,
    className: 'font-black',
  } as const;
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-lg bg-raised"
      style={{ width: size, height: size }}
    >
      {number !== '' && (
        <Txt {...figures} color="muted" style={{ fontSize: size * 0.2 }}>
          {mark}
        </Txt>
      )}
      <Txt {...figures} color="accent" style={{ fontSize: size * Math.min(0.38, 1.2 / letters.length) }}>
        {letters.join('')}
      </Txt>
    </View>
  );
}
