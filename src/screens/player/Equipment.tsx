import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import type { Color } from '../../theme';

interface EquipmentProps {
  text: string;
  fontSize: number;
  color: Color;
  /** Zero for as many as it takes. */
  lines?: number;
  allowFontScaling?: boolean;
}

export function Equipment({ text, fontSize, color, lines = 1, allowFontScaling = true }: EquipmentProps) {
  if (!text) return null;
  return (
    <View className="flex-row gap-2">
      <Icon name="dumbbell" size={fontSize * 1.1} color={color} />
      <Txt
        look="custom"
        color={color}
        numberOfLines={lines}
        allowFontScaling={allowFontScaling}
        className="shrink font-bold"
        style={{ fontSize }}
      >
        {text}
      </Txt>
    </View>
  );
}
