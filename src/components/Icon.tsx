import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { colors, type Color } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const Icon = memo(function Icon({
  name,
  size = 24,
  color = 'ink',
}: {
  name: IconName;
  size?: number;
  color?: Color;
}) {
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
});
