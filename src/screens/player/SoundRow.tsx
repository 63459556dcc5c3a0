import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Slider } from '../../components/Slider';
import { Txt } from '../../components/Txt';
import { isFadingOut, placeOf } from '../../core/class/snapshot';
import { useServices } from '../../hooks/useServices';
import type { ClassSnapshot } from '../../types/class';
import { useUntouchable } from './useUntouchable';

interface ToggleProps {
  label: string;
  icon: IconName;
  on: boolean;
  disabled?: boolean;
  untouchable?: boolean;
  onChange: (on: boolean) => void;
}

function Toggle({ label, icon, on, disabled, untouchable, onChange }: ToggleProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={on}
      accessibilityState={{ selected: on }}
      disabled={disabled}
      onPress={() => onChange(!on)}
      style={{ pointerEvents: untouchable ? 'none' : undefined }}
      className={`h-11 w-[72px] items-center justify-center rounded-[10px] border active:opacity-60 ${on ? 'border-accent bg-accent' : 'border-hairline bg-control'} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={20} color={on ? 'on-accent' : 'ink'} />
      <Txt
        look="custom"
        color={on ? 'on-accent' : 'muted'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        className="text-[12px] font-bold"
      >
        {label}
      </Txt>
    </Pressable>
  );
}

export function SoundRow({ snapshot }: { snapshot: ClassSnapshot }) {
  const { send, canSetVolume } = useServices().liveClass;
  // A late "Fade out" would end the track that has just begun.
  const hasJustChanged = useUntouchable(snapshot, placeOf(snapshot));
  if (!canSetVolume) return null;
  const { volume, talking, state } = snapshot;
  const setPercent = (percent: number) => void send({ type: 'volume', volume: percent / 100 });
  return (
    <View className="flex-row items-center gap-2 px-4">
      <Toggle label="Talk" icon="account-voice" on={talking} onChange={(on) => send({ type: 'talk', on })} />
      <Slider
        quiet
        label="Volume"
        value={volume * 100}
        max={100}
        step={5}
        textOf={(percent) => `${Math.round(percent)}%`}
        onSlide={setPercent}
        onChange={setPercent}
      />
      {volume === 0 && (
        <View className="pointer-events-none absolute left-1/2 rounded-full bg-trouble-wash p-1">
          <Icon name="volume-off" size={22} color="trouble" />
        </View>
      )}
      <Toggle
        label="Fade out"
        icon="trending-down"
        on={isFadingOut(snapshot)}
        disabled={state !== 'playing' && !isFadingOut(snapshot)}
        untouchable={hasJustChanged}
        onChange={(on) => send({ type: 'fade-out', on })}
      />
    </View>
  );
}

/** Shows across the room that the music is down. */
export const TalkFrame = () => (
  <View aria-hidden className="pointer-events-none absolute inset-0 border-x-8 border-y-4 border-accent" />
);
