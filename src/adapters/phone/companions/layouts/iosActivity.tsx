import { HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ActivityProps } from '../iosActivity';

// The widget extension runs this function's text alone. It can use its arguments and @expo/ui, and nothing else.
export function activityLayout(
  props: ActivityProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { colors } = props;
  const { status, title, next, outlook, countdown, stillClock } = environment.isStale
    ? props.stale
    : props.current;

  const words = (text: string, size: number, color: string, lines: number) =>
    text !== '' && (
      <Text modifiers={[font({ size, weight: 'bold' }), foregroundStyle(color), lineLimit(lines)]}>
        {text}
      </Text>
    );

  const clock = (size: number) => {
    const modifiers = [
      font({ size, weight: 'heavy' }),
      monospacedDigit(),
      foregroundStyle(countdown ? colors.accent : colors.muted),
      lineLimit(1),
      minimumScaleFactor(0.5),
      multilineTextAlignment('trailing'),
      // A running timer takes all the width that it is offered.
      frame({ width: size * 3, alignment: 'trailing' }),
    ];
    if (!countdown) return stillClock !== '' && <Text modifiers={modifiers}>{stillClock}</Text>;
    const timerInterval = { lower: new Date(countdown.startsAt), upper: new Date(countdown.endsAt) };
    return <Text modifiers={modifiers} timerInterval={timerInterval} countsDown />;
  };

  const summary = (scale: number) => (
    <HStack spacing={8}>
      <VStack alignment="leading" spacing={2}>
        {words(status.toUpperCase(), 12, colors.muted, 1)}
        {words(title, 20 * scale, colors.ink, 1)}
      </VStack>
      <Spacer />
      {clock(36 * scale * scale)}
    </HStack>
  );

  const card = (margin: number) => (
    <VStack
      alignment="leading"
      spacing={4}
      modifiers={[padding({ all: margin }), activityBackgroundTint(colors.page)]}
    >
      {summary(1)}
      {words(next, 15, colors.ink, 2)}
      {words(outlook, 13, colors.muted, 1)}
    </VStack>
  );

  const waiting = !countdown && !environment.isStale;
  const symbol = <Image systemName={waiting ? 'pause.fill' : 'music.note'} size={15} color={colors.accent} />;
  return {
    banner: card(16),
    bannerSmall: (
      <VStack alignment="leading" spacing={2} modifiers={[padding({ all: 8 })]}>
        {summary(0.75)}
        {words(next, 13, colors.ink, 1)}
      </VStack>
    ),
    compactLeading: symbol,
    compactTrailing: clock(15),
    minimal: symbol,
    expandedBottom: card(4),
  };
}
