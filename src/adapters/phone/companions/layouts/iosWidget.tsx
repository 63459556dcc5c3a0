import { HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { WidgetProps } from '../iosWidget';

// The widget extension runs this function's text alone. It can use its arguments and @expo/ui, and nothing else.
export function widgetLayout(props: Partial<WidgetProps>, environment: WidgetEnvironment) {
  'widget';
  const { tiles, empty, colors } = props;
  // iOS draws a placeholder with no props.
  if (!tiles || !empty || !colors) return <Spacer modifiers={[containerBackground('black', 'widget')]} />;

  // A tinted home screen paints every opaque shape in the colour of the text.
  const tinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  const page = [
    padding({ all: 10 }),
    frame({ maxWidth: Infinity, maxHeight: Infinity }),
    background(tinted ? 'clear' : colors.page),
    containerBackground(colors.page, 'widget'),
  ];
  const name = [
    font({ size: 16, weight: 'heavy' }),
    foregroundStyle(colors.ink),
    lineLimit(1),
    minimumScaleFactor(0.8),
  ];

  if (tiles.length === 0) {
    return (
      <VStack spacing={4} modifiers={page}>
        <Text modifiers={name}>{empty.title}</Text>
        <Text
          modifiers={[font({ size: 13 }), foregroundStyle(colors.muted), multilineTextAlignment('center')]}
        >
          {empty.text}
        </Text>
      </VStack>
    );
  }

  const box = [
    padding({ horizontal: 12 }),
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
    background(tinted ? `${colors.ink}22` : colors.control),
    cornerRadius(12),
  ];
  const links = tiles.map((tile) => (
    <Link key={tile.link} destination={tile.link}>
      <VStack alignment="leading" spacing={2} modifiers={box}>
        <Text modifiers={name}>{tile.name}</Text>
        <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.accent), lineLimit(1)]}>
          {tile.detail}
        </Text>
      </VStack>
    </Link>
  ));
  return (
    <VStack spacing={8} modifiers={page}>
      <HStack spacing={8}>{links.slice(0, 2)}</HStack>
      {links.length > 2 && <HStack spacing={8}>{links.slice(2)}</HStack>}
    </VStack>
  );
}
