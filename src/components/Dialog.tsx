import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Txt } from './Txt';

interface OverlayProps {
  title: string;
  onClose: () => void;
  visible?: boolean;
  /** On iOS, once it has left the screen. */
  onDismiss?: () => void;
  children: ReactNode;
}

/** Covers the screen. iOS shows one at a time, so close it before asking a question or opening a picker. */
export function Overlay({ title, onClose, ...rest }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
      {...rest}
    />
  );
}

export function Dialog({ actions, children, ...overlay }: OverlayProps & { actions: ReactNode }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay {...overlay}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 items-center justify-center px-4"
          style={{ paddingTop: top + 12, paddingBottom: bottom + 12 }}
        >
          <View className="z-10 max-h-full w-full max-w-[460px] rounded-[20px] border border-hairline bg-panel">
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-4 p-5">
              <Txt look="heading" role="heading" aria-level={2}>
                {overlay.title}
              </Txt>
              {children}
            </ScrollView>
            <View className="flex-row flex-wrap justify-end gap-2 px-5 pb-5 pt-1">{actions}</View>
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
