import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Txt } from '../../components/Txt';
import { colors } from '../../theme';

export function Waiting({ text }: { text: string }) {
  return (
    <View role="status" aria-live="polite" className="min-h-12 flex-row items-center gap-3">
      <ActivityIndicator color={colors.accent} aria-hidden />
      <Txt className="flex-1">{text}</Txt>
    </View>
  );
}

interface FailureProps {
  error: Error;
  onRetry?: () => void;
  children?: ReactNode;
}

export function Failure({ error, onRetry, children }: FailureProps) {
  return (
    <Callout tone="trouble" text={error.message}>
      {onRetry && <Button label="Retry" icon="refresh" onPress={onRetry} />}
      {children}
    </Callout>
  );
}
