import { usePreventRemove } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../components/Icon';
import { Txt } from '../../components/Txt';

const HOLD_MS = 800;

/** Lies over the Player and takes every touch, but hides nothing that has to be read. */
export function TouchLock({ onUnlock }: { onUnlock: () => void }) {
  const { bottom, right } = useSafeAreaInsets();
  usePreventRemove(true, () => {});
  return (
    <View
      accessibilityViewIsModal
      onStartShouldSetResponder={() => true}
      className="absolute inset-0 items-end justify-end pl-2"
      style={{ paddingBottom: Math.max(bottom, 4), paddingRight: right + 8 }}
    >
      <Pressable
        role="button"
        aria-label="Hold to unlock"
        delayLongPress={HOLD_MS}
        onLongPress={onUnlock}
        accessibilityActions={[{ name: 'activate' }]}
        onAccessibilityAction={onUnlock}
        className="h-[52px] w-full max-w-[420px] flex-row items-center justify-center gap-2 rounded-xl border border-edge bg-raised active:border-accent"
      >
        <Icon name="lock" size={22} color="accent" />
        <Txt look="row" selectable={false}>
          Hold to unlock
        </Txt>
      </Pressable>
    </View>
  );
}
