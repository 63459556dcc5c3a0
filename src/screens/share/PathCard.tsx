import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Txt } from '../../components/Txt';

const ICONS = { Link: 'link-variant', 'QR code': 'qrcode', Nearby: 'access-point' } satisfies Record<
  string,
  IconName
>;

interface PathCardProps {
  path: keyof typeof ICONS;
  hint: string;
  children?: ReactNode;
}

/** One of the three ways that a playlist travels. Without children, it is not on offer here. */
export function PathCard({ path, hint, children }: PathCardProps) {
  return (
    <View className="gap-3 rounded-xl border border-hairline bg-panel p-4">
      <View className="flex-row items-center gap-3">
        <View
          className={`h-11 w-11 items-center justify-center rounded-[10px] ${children ? 'bg-accent-wash' : 'bg-control'}`}
        >
          <Icon name={ICONS[path]} color={children ? 'accent' : 'muted'} />
        </View>
        <View className="flex-1 gap-0.5">
          <Txt look="row" role="heading" aria-level={2}>
            {path}
          </Txt>
          <Txt look="detail">{hint}</Txt>
        </View>
      </View>
      {children}
    </View>
  );
}

export function NoNearbyCard() {
  return (
    <PathCard path="Nearby" hint="Needs the phone or tablet app. A browser cannot find nearby devices." />
  );
}
