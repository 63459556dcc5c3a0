import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { FormScroll } from './FormScroll';
import { Txt } from './Txt';

interface PageProps {
  title: string;
  /** Small capitals above the title. */
  label?: string;
  onBack?: () => void;
  actions?: ReactNode;
  /** Stays in view under the content and above the keyboard. */
  footer?: ReactNode;
  /** For content that scrolls by itself, such as a list. */
  fixed?: boolean;
  /** Uses the whole width of a tablet. */
  wide?: boolean;
  children: ReactNode;
}

export function Page({ title, label, onBack, actions, footer, fixed, wide, children }: PageProps) {
  const { top, left, right } = useSafeAreaInsets();
  const column = `w-full self-center px-4 ${wide ? '' : 'max-w-column'}`;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View className={`${column} min-h-[68px] flex-row items-center gap-1 py-2`}>
        {onBack && (
          <View className="-ml-3">
            <IconButton label="Back" icon="arrow-left" onPress={onBack} />
          </View>
        )}
        <View className="flex-1">
          {!!label && (
            <Txt look="label" color="accent" numberOfLines={1}>
              {label}
            </Txt>
          )}
          <Txt look={title.length > 16 ? 'heading' : 'page'} role="heading" numberOfLines={2}>
            {title}
          </Txt>
        </View>
        {actions}
      </View>
      {fixed ? (
        <View className={`${column} flex-1 gap-3`}>{children}</View>
      ) : (
        <FormScroll tabIndex={0} contentContainerStyle={{ flexGrow: 1 }}>
          <View className={`${column} grow gap-6 pb-6 pt-1`}>{children}</View>
        </FormScroll>
      )}
      {!!footer && (
        <View className="border-t border-hairline">
          <View className={`${column} gap-2 py-3`}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
