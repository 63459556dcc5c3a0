import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';
import { Txt } from './Txt';

export function Input({
  invalid,
  className = '',
  ...rest
}: TextInputProps & { invalid?: boolean; ref?: Ref<TextInput> }) {
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={1.6}
      textAlignVertical={rest.multiline ? 'top' : 'center'}
      className={`min-h-12 rounded-[14px] border bg-control px-4 py-3 text-[16px] text-ink web:outline-none ${invalid ? 'border-trouble' : 'border-hairline focus:border-accent'} ${className}`}
      {...rest}
    />
  );
}

export function FieldError({ error }: { error?: string | null }) {
  if (!error) return null;
  return (
    <Txt look="detail" color="trouble" role="alert">
      {error}
    </Txt>
  );
}

export function Field({ label, error, ...input }: TextInputProps & { label: string; error?: string | null }) {
  return (
    <View className="gap-2">
      <Txt look="label" aria-hidden>
        {label}
      </Txt>
      <Input aria-label={label} invalid={!!error} {...input} />
      <FieldError error={error} />
    </View>
  );
}

interface SearchFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, placeholder, value, onChange }: SearchFieldProps) {
  return (
    <View className="justify-center">
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={{ paddingLeft: 44, paddingRight: value === '' ? 0 : 44 }}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="magnify" size={22} color="muted" />
      </View>
      {value !== '' && (
        <View className="absolute right-0">
          <IconButton
            label="Clear search"
            icon="close"
            size={44}
            color="muted"
            onPress={() => onChange('')}
          />
        </View>
      )}
    </View>
  );
}
