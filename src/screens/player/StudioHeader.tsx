import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Txt } from '../../components/Txt';
import { trackNumber } from '../../core/class/snapshot';
import { STATE_NAMES } from '../../core/class/wording';
import { ClassEnd } from './ClassEnd';
import { FinishByForm } from './FinishByForm';
import type { StudioProps } from './useStudioLayout';

export function StudioHeader({ snapshot, size }: StudioProps) {
  const navigation = useNavigation();
  const [setsFinish, setSetsFinish] = useState(false);
  const closeForm = () => setSetsFinish(false);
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
      <ClassEnd snapshot={snapshot} size={size} onPress={() => setSetsFinish(true)} />
      {setsFinish && (
        <Dialog title="Finish by" onClose={closeForm}>
          <FinishByForm snapshot={snapshot} onClose={closeForm} />
        </Dialog>
      )}
    </View>
  );
}
