import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/Button';
import { Overlay } from '../../components/Dialog';
import { Icon, type IconName } from '../../components/Icon';
import { Page } from '../../components/Page';
import { Txt } from '../../components/Txt';
import { isRunning } from '../../core/class/snapshot';
import { usePrompts } from '../../hooks/usePrompts';
import { useServices } from '../../hooks/useServices';
import type { Navigation } from '../../navigation/routes';
import type { ClassSnapshot } from '../../types/class';
import { RunningOrder } from './RunningOrder';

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
  const { confirm } = usePrompts();
  const { bottom } = useSafeAreaInsets();
  const [showsOrder, setShowsOrder] = useState(false);
  const hideOrder = () => setShowsOrder(false);

  async function endClass() {
    const agreed = await confirm({
      title: 'End this class?',
      message: 'The music stops and the lock screen is cleared.',
      cancelLabel: 'Keep teaching',
      action: { label: 'End class', danger: true },
    });
    if (!agreed) return;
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
      {showsOrder && (
        <Overlay title="Running order" onClose={hideOrder}>
          <View className="flex-1 bg-page" style={{ paddingBottom: bottom }}>
            <Page
              title="Running order"
              label={snapshot.playlistName}
              fixed
              actions={<IconButton label="Close" icon="close" onPress={hideOrder} />}
            >
              <RunningOrder snapshot={snapshot} onJump={hideOrder} />
            </Page>
          </View>
        </Overlay>
      )}
    </View>
  );
}
