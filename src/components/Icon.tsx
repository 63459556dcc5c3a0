import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors, type Color } from '../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export function Icon({ name, size = 24, color = 'ink' }: { name: IconName; size?: number; color?: Color }) {
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
