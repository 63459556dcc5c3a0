import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import type { PlaylistSummary } from '../../core/playlist/summary';

export const warningsOf = ({ missingCount, damagedCount, overrun }: PlaylistSummary): string[] =>
  [
    missingCount > 0 ? `${missingCount} missing` : null,
    damagedCount > 0 ? `${damagedCount} damaged` : null,
    overrun,
  ].filter((warning) => warning !== null);

export function Warnings({ summary }: { summary: PlaylistSummary }) {
  const warnings = warningsOf(summary);
  if (warnings.length === 0) return null;
  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      {warnings.map((warning) => (
        <Badge key={warning} text={warning} tone="trouble" />
      ))}
    </View>
  );
}
