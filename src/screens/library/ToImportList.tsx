import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowList } from '../../components/RowList';
import { stillToImport } from '../../core/library/toImport';
import { releaseTitle } from '../../core/release/identity';
import { useAttempt } from '../../hooks/useAttempt';
import { useMusic } from '../../hooks/useEntries';
import { useServices, useTable } from '../../hooks/useServices';
import type { Navigation } from '../../navigation/routes';
import { lengthText } from '../../utils/time';

export function useToImport() {
  const music = useMusic();
  const awaited = useTable('awaitedReleases');
  return useMemo(() => {
    const { releases, songs } = stillToImport(music, awaited);
    return [...releases, ...songs];
  }, [music, awaited]);
}

export function ToImportList({ items }: { items: ReturnType<typeof useToImport> }) {
  const { releases } = useServices();
  const navigation = useNavigation<Navigation>();
  const attempt = useAttempt();
  return (
    <RowList
      data={items}
      renderItem={({ item }) =>
        'program' in item ? (
          <Row title={releaseTitle(item)} hint="Release">
            <Button
              label="Import"
              name={`Import ${releaseTitle(item)}`}
              onPress={() => navigation.navigate('ReleaseImport', {})}
            />
            <IconButton
              label={`Take ${releaseTitle(item)} off this list`}
              icon="close"
              onPress={() => attempt('It is still listed', () => releases.stopAwaiting(item.id))}
            />
          </Row>
        ) : (
          <Row
            title={item.title}
            hint={[item.artist, item.durationMs > 0 && lengthText(item.durationMs)]
              .filter(Boolean)
              .join(' · ')}
          />
        )
      }
    />
  );
}
