import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Page } from '../../components/Page';
import { useIsTall } from '../../hooks/useIsTall';

const NARROWEST_ON_ITS_SIDE = 560;

interface PickerPageProps {
  title: string;
  label?: string;
  onBack: () => void;
  /** Above the list. */
  controls: ReactNode;
  footer?: ReactNode;
  /** The list. */
  children: ReactNode;
}

/** On a phone on its side, the controls and the footer stand beside the list, which keeps the whole height. */
export function PickerPage({ controls, footer, children, ...page }: PickerPageProps) {
  const { width } = useWindowDimensions();
  if (useIsTall() || width < NARROWEST_ON_ITS_SIDE) {
    return (
      <Page fixed footer={footer} {...page}>
        {controls}
        {children}
      </Page>
    );
  }
  return (
    <Page fixed wide {...page}>
      <View className="flex-1 flex-row gap-4">
        <View className="flex-1">{children}</View>
        <View className="w-2/5 max-w-[300px]">
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-2 pb-3">
            {controls}
            <View className="grow justify-end gap-2">{footer}</View>
          </ScrollView>
        </View>
      </View>
    </Page>
  );
}
