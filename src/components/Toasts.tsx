import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { Notice, Notifier } from '../types/notice';
import { Button } from './Button';
import { Icon } from './Icon';
import { Txt } from './Txt';

const ICONS = { info: 'information', success: 'check-circle', error: 'alert-circle' } as const;

let newest: Notice | undefined;

export const showToast: Notifier = (notice) => {
  newest = notice;
  void notice.until?.then(() => notice === newest && Toast.hide());
  AccessibilityInfo.announceForAccessibility([notice.title, notice.detail].filter(Boolean).join('. '));
  Toast.show({
    type: 'notice',
    props: notice,
    visibilityTime: notice.action || notice.tone === 'error' ? 6000 : 3000,
  });
};

function NoticeCard({ props: { tone, title, detail, action }, isVisible, hide }: ToastConfigParams<Notice>) {
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      className="min-h-14 w-[92%] max-w-[460px] flex-row items-center gap-3 rounded-xl border border-edge bg-raised pl-4 pr-2"
    >
      <Icon name={ICONS[tone]} color={tone === 'error' ? 'trouble' : 'accent'} />
      <Pressable tabIndex={-1} onPress={() => hide()} className="flex-1 py-3">
        <Txt look="row">{title}</Txt>
        {!!detail && <Txt look="detail">{detail}</Txt>}
      </Pressable>
      {action && (
        <Button
          kind="plain"
          label={action.label}
          onPress={() => {
            hide();
            action.run();
          }}
        />
      )}
    </View>
  );
}

const CONFIG = { notice: NoticeCard };

export function Toasts() {
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 64} />;
}
