import { useEffect, useId, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { FormScroll } from './FormScroll';
import { Toasts } from './Toasts';
import { Txt } from './Txt';

interface OverlayProps {
  title: string;
  onClose: () => void;
  visible?: boolean;
  /** On iOS, once it has left the screen. */
  onDismiss?: () => void;
  children: ReactNode;
}

// iOS refuses a second modal, and React Native never tries again. So each waits for those before it.
const useQueue = create<string[]>(() => []);

export const useHasOverlay = (): boolean => useQueue((ids) => ids.length > 0);

export function Overlay({ title, onClose, visible = true, onDismiss, children }: OverlayProps) {
  const id = useId();
  const isFirst = useQueue((ids) => (ids[0] ?? id) === id);
  useEffect(() => {
    if (!visible) return;
    useQueue.setState((ids) => [...ids, id], true);
    return () => useQueue.setState((ids) => ids.filter((each) => each !== id), true);
  }, [id, visible]);
  return (
    <Modal
      visible={visible && isFirst}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      {children}
      {visible && <Toasts />}
    </Modal>
  );
}

export function Dialog({ actions, children, ...overlay }: OverlayProps & { actions?: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay {...overlay}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 items-center justify-center px-3"
          style={{ paddingTop: top + 12, paddingBottom: bottom + 12 }}
        >
          <View className="z-10 max-h-full w-full max-w-[460px] rounded-[20px] border border-hairline bg-panel">
            <FormScroll contentContainerClassName="gap-4 px-4 py-5">
              <Txt look="heading" role="heading" aria-level={2}>
                {overlay.title}
              </Txt>
              {children}
            </FormScroll>
            {!!actions && (
              <View className="flex-row flex-wrap justify-end gap-2 border-t border-hairline px-4 py-3">
                {actions}
              </View>
            )}
          </View>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={overlay.onClose}
            className="absolute inset-0 bg-scrim"
          />
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
