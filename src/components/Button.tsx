import { ActivityIndicator, Platform, Pressable } from 'react-native';
import { colors, type Color } from '../theme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

const KINDS = {
  filled: { box: 'border-accent bg-accent', ink: 'on-accent' },
  outlined: { box: 'border-hairline bg-control', ink: 'ink' },
  plain: { box: 'border-transparent', ink: 'accent' },
  danger: { box: 'border-trouble bg-trouble-wash', ink: 'trouble' },
} satisfies Record<string, { box: string; ink: Color }>;

type ButtonKind = keyof typeof KINDS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** For screen readers, where the label alone does not say what it acts on. */
  name?: string;
  kind?: ButtonKind;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, name = label, kind = 'outlined', icon, disabled, busy, className = '' } = props;
  const { box, ink } = KINDS[kind];
  return (
    <Pressable
      role="button"
      aria-label={name}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-[10px] border px-4 py-2 active:opacity-60 ${box} ${disabled ? 'opacity-40' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Txt look="row" color={ink} className="shrink text-center">
        {label}
      </Txt>
    </Pressable>
  );
}

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'kind' | 'disabled'> {
  icon: IconName;
  color?: Color;
  /** Side of the target, in points. */
  size?: number;
  /** Takes no touch, but looks the same and still takes keys. */
  untouchable?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  kind = 'plain',
  color,
  size = 48,
  disabled,
  untouchable = false,
}: IconButtonProps) {
  const { box, ink } = KINDS[kind];
  return (
    <Pressable
      // On a phone, only a new view lets go of a finger that is already down.
      key={String(untouchable && Platform.OS !== 'web')}
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={{ width: size, height: size, pointerEvents: untouchable ? 'none' : undefined }}
      className={`items-center justify-center rounded-full border active:opacity-60 ${box} ${disabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} size={size / 2} color={color ?? (kind === 'plain' ? 'ink' : ink)} />
    </Pressable>
  );
}
