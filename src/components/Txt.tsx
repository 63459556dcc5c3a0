import { memo } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, type Color } from '../theme';

const LOOKS = {
  page: 'text-[28px] font-black tracking-tight',
  heading: 'text-[20px] font-extrabold',
  row: 'text-[16px] font-bold',
  body: 'text-[15px] leading-[21px]',
  detail: 'text-[13px] leading-[18px]',
  label: 'text-[12px] font-extrabold uppercase tracking-[1.4px]',
  /** Size and weight come from the caller. */
  custom: '',
};

/** How far the system's text size enlarges type that is large already. */
const MOST_GROWTH: Partial<Record<keyof typeof LOOKS, number>> = { page: 1.2, heading: 1.3, custom: 1.2 };

interface TxtProps extends TextProps {
  look?: keyof typeof LOOKS;
  color?: Color;
  /** Digits of equal width, so that a running clock stands still. */
  figures?: boolean;
}

export const Txt = memo(function Txt({
  look = 'body',
  color,
  figures,
  className = '',
  style,
  ...rest
}: TxtProps) {
  const quiet = look === 'detail' || look === 'label';
  return (
    <Text
      className={`${LOOKS[look]} ${className}`}
      style={[
        { color: colors[color ?? (quiet ? 'muted' : 'ink')] },
        figures && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      maxFontSizeMultiplier={MOST_GROWTH[look] ?? 1.6}
      {...rest}
    />
  );
});
