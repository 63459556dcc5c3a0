import { Pressable, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import { timeLeftAt } from '../../core/class/snapshot';
import { useTicking } from '../../hooks/useClass';
import { useServices } from '../../hooks/useServices';
import { colors } from '../../theme';
import type { ClassSnapshot } from '../../types/class';
import { BigFigures } from './BigFigures';
import { Measured, type Room } from './Measured';
import type { StudioProps, StudioSize } from './useStudioLayout';

/** In less room than this, the figures need all of it. */
const RING_FROM = 290;
const RING_WIDTH = 10;

function Ring({ snapshot, side }: { snapshot: ClassSnapshot; side: number }) {
  const radius = (side - RING_WIDTH) / 2;
  const around = 2 * Math.PI * radius;
  const left = useTicking((now) =>
    Math.round((around * Math.round(timeLeftAt(snapshot, now) / 100) * 100) / snapshot.durationMs),
  );
  const circle = { cx: side / 2, cy: side / 2, r: radius, fill: 'none', strokeWidth: RING_WIDTH };
  return (
    <View aria-hidden className="absolute" style={{ transform: [{ rotate: '-90deg' }] }}>
      <Svg width={side} height={side}>
        <Circle {...circle} stroke={colors.accent} strokeOpacity={0.18} />
        <Circle {...circle} stroke={colors.accent} strokeLinecap="round" strokeDasharray={[left, around]} />
      </Svg>
    </View>
  );
}

function SecondsLeft({ snapshot, room }: { snapshot: ClassSnapshot; room: Room }) {
  const seconds = useTicking((now) => Math.max(1, Math.ceil(timeLeftAt(snapshot, now) / 1000)));
  const side = Math.min(room.width, room.height);
  const inside = side >= RING_FROM ? { width: side * 0.7, height: side * 0.56 } : room;
  return (
    <>
      {side >= RING_FROM && <Ring snapshot={snapshot} side={side} />}
      <BigFigures
        label="Seconds until the next track"
        text={String(seconds)}
        room={inside}
        color={snapshot.state !== 'break' ? 'muted' : seconds <= 3 ? 'accent' : 'ink'}
      />
    </>
  );
}

function BreakButton({ label, size, onPress }: { label: string; size: StudioSize; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`flex-1 items-center justify-center rounded-xl border-2 border-accent active:opacity-60 ${size === 'tight' ? 'h-12' : 'h-16'}`}
    >
      <Txt look="heading" color="accent" maxFontSizeMultiplier={1.2}>
        {label}
      </Txt>
    </Pressable>
  );
}

export function BreakStage({ snapshot, size }: StudioProps) {
  const { send } = useServices().liveClass;
  return (
    <View className={`flex-1 ${size === 'tight' ? 'gap-1 pb-1' : 'gap-3'}`}>
      <Measured>{(room) => <SecondsLeft snapshot={snapshot} room={room} />}</Measured>
      <View className="flex-row gap-2">
        <BreakButton label="+15 s" size={size} onPress={() => send({ type: 'extend-break' })} />
        <BreakButton label="Go now" size={size} onPress={() => send({ type: 'go-now' })} />
      </View>
    </View>
  );
}

export function StopStage({ size }: StudioProps) {
  return (
    <Measured>
      {({ width, height }) => (
        <>
          {size !== 'tight' && (
            <Icon name="stop-circle-outline" size={Math.min(160, height / 3)} color="edge" />
          )}
          <Txt
            look="custom"
            role="heading"
            aria-level={2}
            allowFontScaling={false}
            className="font-black tracking-tight"
            style={{ fontSize: Math.max(1, Math.min(width / 5, height / 2)) }}
          >
            Stopped
          </Txt>
          <Txt look="row" color="muted" maxFontSizeMultiplier={1.2} className="text-center">
            Press Play when the room is ready.
          </Txt>
        </>
      )}
    </Measured>
  );
}
