import type { ReactNode } from 'react';
import { Platform, Pressable, Switch, View } from 'react-native';
import { colors, type Color } from '../theme';
import { Icon, type IconName } from './Icon';
import { isStrayTouch } from './touchGuard';
import { Txt } from './Txt';

interface RowProps {
  title: string;
  hint?: string;
  hintColor?: Color;
  icon?: IconName;
  /** The control at the right. A row with `onPress` shows a chevron there. */
  children?: ReactNode;
  onPress?: () => void;
}

const BOX = 'min-h-[62px] flex-row items-center gap-3 px-4 py-2.5';

export function Row({ title, hint, hintColor, icon, children, onPress }: RowProps) {
  const words = (
    <>
      {icon && <Icon name={icon} color="muted" />}
      <View className="flex-1 gap-0.5">
        <Txt look="row">{title}</Txt>
        {!!hint && (
          <Txt look="detail" color={hintColor}>
            {hint}
          </Txt>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View className={BOX}>
        {words}
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={title}
      accessibilityHint={hint}
      onPress={() => onPress()}
      className={`${BOX} active:bg-raised`}
    >
      {words}
      {children ?? <Icon name="chevron-right" color="muted" />}
    </Pressable>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'hint' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const BROWSER_SWITCH = Platform.select({
  web: { activeThumbColor: colors.ink, style: { height: 26, width: 48 } },
});

export function SwitchRow({ value, onChange, disabled, ...row }: SwitchRowProps) {
  return (
    <View className="flex-row items-center pr-4">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        className="flex-1 active:opacity-60"
      >
        <Row {...row} />
      </Pressable>
      <View>
        <Switch
          // A phone's switch drops `aria-label`.
          accessibilityLabel={row.title}
          value={value}
          onValueChange={(isOn) => (isStrayTouch() ? undefined : onChange(isOn))}
          disabled={disabled}
          trackColor={{ false: colors.edge, true: colors.accent }}
          thumbColor={colors.ink}
          {...BROWSER_SWITCH}
        />
      </View>
    </View>
  );
}
