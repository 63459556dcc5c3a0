import { useNavigation } from '@react-navigation/native';
import { useAttempt } from '../../hooks/useAttempt';
import { usePrompts } from '../../hooks/usePrompts';
import { useServices } from '../../hooks/useServices';
import type { Navigation } from '../../navigation/routes';
import type { Release } from '../../types/release';

export function useMissingPanel({ id: releaseId, missingItems }: Release): () => void {
  const navigation = useNavigation<Navigation>();
  const { releases } = useServices();
  const attempt = useAttempt();
  const prompts = usePrompts();

  const chooseFiles = () =>
    attempt('The files could not be opened', async () => {
      const files = await releases.pick('files');
      if (files.length === 0) return;
      navigation.navigate('ReleaseImport', { releaseId });
      await releases.read(files, { releaseId });
    });
  const browseCloud = () => navigation.navigate('CloudBrowser', { purpose: 'release', releaseId });

  return () =>
    void prompts.menu(
      'Missing from this release',
      [
        { label: 'Choose files', icon: 'file-multiple-outline', run: chooseFiles },
        { label: 'From the cloud', icon: 'cloud-outline', run: browseCloud },
      ],
      missingItems.map((item) => `• ${item}`).join('\n'),
    );
}
