import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

/** In a lower window, the icon would push the button out of view. */
const ICON_FROM = 640;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  text: string;
  /** At most one filled button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps) {
  const hasRoom = useWindowDimensions().height >= ICON_FROM;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerClassName="grow items-center justify-center gap-3 p-4"
    >
      {hasRoom && <Icon name={icon} size={72} color="edge" />}
      <Txt look="heading" role="heading" aria-level={2} className="text-center">
        {title}
      </Txt>
      <Txt color="muted" className="mb-2 max-w-[340px] text-center">
        {text}
      </Txt>
      {children}
    </ScrollView>
  );
}
