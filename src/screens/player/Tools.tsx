import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import { isRunning } from '../../core/class/snapshot';
import { useEndQuestion } from '../../hooks/useEndQuestion';
import { useServices } from '../../hooks/useServices';
import type { Navigation } from '../../navigation/routes';
import type { ClassSnapshot } from '../../types/class';
import { OrderSheet } from './OrderSheet';

interface ToolProps {
  label: string;
  name?: string;
  icon: IconName;
  onPress: () => void;
}

function Tool({ label, name = label, icon, onPress }: ToolProps) {
  return (
    <Pressable
      role="button"
      aria-label={name}
      onPress={() => onPress()}
      className="h-[52px] flex-1 items-center justify-center gap-0.5 rounded-[10px] active:opacity-60"
    >
      <Icon name={icon} size={22} />
      <Txt look="custom" color="muted" numberOfLines={1} className="text-[12px] font-bold">
        {label}
      </Txt>
    </Pressable>
  );
}

interface ToolsProps {
  snapshot: ClassSnapshot;
  withOrder: boolean;
  onLock: () => void;
}

export function Tools({ snapshot, withOrder, onLock }: ToolsProps) {
  const navigation = useNavigation<Navigation>();
  const { liveClass } = useServices();
  const askToEnd = useEndQuestion();
  const [showsOrder, setShowsOrder] = useState(false);
  const closeOrder = useCallback(() => setShowsOrder(false), []);

  async function endClass() {
    if (!(await askToEnd('End this class?', 'The music stops and the lock screen is cleared.'))) return;
    navigation.goBack();
    await liveClass.send({ type: 'end' });
  }

  return (
    <View className="flex-row px-2">
      <Tool label="Notes" icon="text-box-outline" onPress={() => navigation.navigate('Notes')} />
      {withOrder && (
        <Tool
          label="Order"
          name="Running order"
          icon="format-list-numbered"
          onPress={() => setShowsOrder(true)}
        />
      )}
      <Tool label="Lock" name="Touch lock" icon="lock-outline" onPress={onLock} />
      {isRunning(snapshot) ? (
        <Tool label="End class" icon="flag-checkered" onPress={endClass} />
      ) : (
        <Tool
          label="Edit"
          name="Edit playlist"
          icon="pencil-outline"
          onPress={() => navigation.navigate('Editor', { playlistId: snapshot.playlistId })}
        />
      )}
      {showsOrder && <OrderSheet snapshot={snapshot} onClose={closeOrder} />}
    </View>
  );
}
