import { View } from 'react-native';
import { Txt } from '../../src/components/Txt';
import { useTicking } from '../../src/hooks/useClass';
import type { Glance } from '../../src/types/companions';
import { timeLeftText } from '../../src/utils/time';

export function GlanceCard({ glance }: { glance: Glance }) {
  const { status, title, next, outlook, countdown, stillClock } = glance;
  const clock = useTicking((now) => (countdown ? timeLeftText(countdown.endsAt - now) : stillClock));
  return (
    <View className="gap-1 p-4">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Txt look="label">{status}</Txt>
          <Txt look="heading" numberOfLines={1}>
            {title}
          </Txt>
        </View>
        <Txt
          role="timer"
          look="custom"
          figures
          color={countdown ? 'accent' : 'muted'}
          className="text-[32px] font-black"
        >
          {clock}
        </Txt>
      </View>
      <Txt numberOfLines={2}>{next}</Txt>
      {outlook !== '' && <Txt look="detail">{outlook}</Txt>}
    </View>
  );
}
