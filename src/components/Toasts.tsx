import { useEffect } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import type { Notice, Notifier } from '../types/notice';
import { Button } from './Button';
import { Icon } from './Icon';
import { Txt } from './Txt';

const ICONS = { info: 'information', success: 'check-circle', error: 'alert-circle' } as const;

let showing: { notice: Notice; endsAt: number } | undefined;

function showForTimeLeft() {
  if (!showing || showing.endsAt <= Date.now()) return;
  Toast.show({
    type: 'notice',
    props: showing.notice,
    visibilityTime: showing.endsAt - Date.now(),
    onHide: () => (showing = undefined),
  });
}

export const showToast: Notifier = (notice) => {
  showing = { notice, endsAt: Date.now() + (notice.action || notice.tone === 'error' ? 6000 : 3000) };
  void notice.until?.then(() => notice === showing?.notice && Toast.hide());
  AccessibilityInfo.announceForAccessibility([notice.title, notice.detail].filter(Boolean).join('. '));
  showForTimeLeft();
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

/** An overlay covers the screen's toasts, so it has its own. `takesOver` goes on with the one that it was showing. */
export function Toasts({ takesOver = false }: { takesOver?: boolean }) {
  useEffect(() => {
    if (takesOver) showForTimeLeft();
  }, [takesOver]);
  return <Toast config={CONFIG} topOffset={useSafeAreaInsets().top + 64} />;
}
