import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Txt } from './Txt';

export function Section({ label, children }: { label: string; children?: ReactNode }) {
  return (
    <View className="gap-2">
      <View className="mb-1 flex-row items-center gap-3">
        <Txt look="label" role="heading" aria-level={2} className="shrink">
          {label}
        </Txt>
        <View className="h-px flex-1 bg-hairline" />
      </View>
      {children}
    </View>
  );
}

/** A card with a hairline between its children. */
export function Panel({ children }: { children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-xl border border-hairline bg-panel">
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View className="h-px bg-hairline" />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}
