import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Txt } from '../../components/Txt';
import { classEndAt, trackNumber } from '../../core/class/snapshot';
import { STATE_NAMES } from '../../core/class/wording';
import { useTicking } from '../../hooks/useClass';
import { timeOfDayText } from '../../utils/time';
import type { StudioProps } from './useStudioLayout';

const MINUTE_MS = 60_000;
const CLOCK = { tight: 'text-[20px]', phone: 'text-[26px]', tablet: 'text-[36px]' };

export function StudioHeader({ snapshot, size }: StudioProps) {
  const navigation = useNavigation();
  const endMinute = useTicking((now) => Math.floor(classEndAt(snapshot, now) / MINUTE_MS));
  const { number, count } = trackNumber(snapshot);
  return (
    <View className={`flex-row items-center gap-1 ${size === 'tight' ? 'pt-1' : 'pt-2.5'}`}>
      <View className="-ml-3">
        <IconButton label="Back" icon="arrow-left" onPress={navigation.goBack} />
      </View>
      <View className="mr-2 flex-1">
        <Txt
          look={size === 'tablet' ? 'heading' : 'row'}
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {snapshot.playlistName}
        </Txt>
        <Txt look="detail" role="status" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {STATE_NAMES[snapshot.state]} · {number} of {count}
        </Txt>
      </View>
      <View accessible className="items-end">
        <Txt look="label" maxFontSizeMultiplier={1.2}>
          Class ends
        </Txt>
        <Txt look="custom" figures className={`font-black ${CLOCK[size]}`}>
          {timeOfDayText(endMinute * MINUTE_MS)}
        </Txt>
      </View>
    </View>
  );
}
