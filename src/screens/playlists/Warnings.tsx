import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { warningsOf, type PlaylistSummary } from '../../core/playlist/summary';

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
