import { useNavigation } from '@react-navigation/native';
import { Row } from '../../components/Row';
import { Panel } from '../../components/Section';
import { useAttempt } from '../../hooks/useAttempt';
import { useHasCloud, useServices, useTable } from '../../hooks/useServices';
import type { Navigation } from '../../navigation/routes';

export function Sources({ releaseId, onOpenLibrary }: { releaseId?: string; onOpenLibrary: () => void }) {
  const navigation = useNavigation<Navigation>();
  const { releases } = useServices();
  const attempt = useAttempt();
  const hasCloud = useHasCloud();
  const hasSongs = useTable('tracks').size > 0;

  const choose = (what: 'files' | 'folder') =>
    attempt(`The ${what} could not be opened`, async () => {
      const files = await releases.pick(what);
      if (files.length > 0) await releases.read(files, { releaseId });
    });

  return (
    <Panel>
      <Row
        icon="file-multiple-outline"
        title="Choose files"
        hint="ZIP archives, or music, video and notes"
        onPress={() => choose('files')}
      />
      <Row
        icon="folder-outline"
        title="Choose folder"
        hint="With everything inside it"
        onPress={() => choose('folder')}
      />
      {hasSongs && (
        <Row
          icon="music-note"
          title="From the Library"
          hint="Songs that you have already"
          onPress={onOpenLibrary}
        />
      )}
      {hasCloud && (
        <Row
          icon="cloud-outline"
          title="From the cloud"
          hint="Copied to this device"
          onPress={() => navigation.navigate('CloudBrowser', { purpose: 'release', releaseId })}
        />
      )}
    </Panel>
  );
}
