import { usePreventRemove } from '@react-navigation/native';
import { Pressable, View, type ViewStyle } from 'react-native';
import { Icon } from '../../components/Icon';
import { Txt } from '../../components/Txt';

const HOLD_MS = 800;

interface TouchLockProps {
  /** The Player's own, so that the key lies exactly over its tools. */
  padding: ViewStyle;
  controlsWidth: string;
  onUnlock: () => void;
}

/** Lies over the Player and takes every touch, but hides nothing that has to be read. */
export function TouchLock({ padding, controlsWidth, onUnlock }: TouchLockProps) {
  usePreventRemove(true, () => {});
  return (
    <View
      accessibilityViewIsModal
      onStartShouldSetResponder={() => true}
      className="absolute inset-0 items-end justify-end"
      style={padding}
    >
      <View className={`px-2 ${controlsWidth}`}>
        <Pressable
          role="button"
          aria-label="Hold to unlock"
          delayLongPress={HOLD_MS}
          onLongPress={onUnlock}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onUnlock}
          className="h-[52px] flex-row items-center justify-center gap-2 rounded-xl border border-edge bg-raised active:border-accent"
        >
          <Icon name="lock" size={22} color="accent" />
          <Txt look="row" selectable={false}>
            Hold to unlock
          </Txt>
        </Pressable>
      </View>
    </View>
  );
}
