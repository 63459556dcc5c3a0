import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { useServices, useTable } from '../../hooks/useServices';
import type { Navigation } from '../../navigation/routes';

/** Tells of the release imports that were undone because the app was closed while they copied. */
export function KilledImports() {
  const navigation = useNavigation<Navigation>();
  const { releases } = useServices();
  const stored = useTable('releases');
  return [...useTable('unfinishedImports').values()]
    .filter(({ undone }) => undone)
    .map(({ id, titles }) => (
      <Callout
        key={id}
        tone="trouble"
        text={`EightAhead was closed while it copied ${titles.join(' and ')}. The import did not finish, and what it had copied was removed.`}
      >
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button label="Dismiss" onPress={() => releases.dismissKilledImport(id)} />
          <Button
            label="Import again"
            onPress={() =>
              navigation.navigate('ReleaseImport', stored.has(id) ? { releaseId: id } : undefined)
            }
          />
        </View>
      </Callout>
    ));
}
