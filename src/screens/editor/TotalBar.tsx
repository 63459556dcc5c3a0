import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldError } from '../../components/Field';
import { Txt } from '../../components/Txt';
import { warningsOf, type PlaylistSummary } from '../../core/playlist/summary';

export function TotalBar({ summary, children }: { summary: PlaylistSummary; children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-3">
      <View className="min-w-[140px] flex-1">
        <Txt look="row" figures>
          {summary.size}
        </Txt>
        <FieldError error={warningsOf(summary).join(' · ')} />
      </View>
      <View className="min-w-[112px]">{children}</View>
    </View>
  );
}
