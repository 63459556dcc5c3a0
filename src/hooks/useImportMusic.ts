import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Navigation } from '../navigation/routes';
import { useAttempt } from './useAttempt';
import { useServices } from './useServices';

/** Opens the picker at once. Once files are chosen, the Library shows them coming in. */
export function useImportMusic(): () => Promise<boolean> {
  const { library } = useServices();
  const navigation = useNavigation<Navigation>();
  const attempt = useAttempt();
  return useCallback(
    () =>
      attempt('The music could not be imported', async () => {
        const chosen = await library.pickMusic();
        if (chosen.length === 0) return;
        navigation.navigate('Library');
        await library.importFiles(chosen, 'local');
      }),
    [attempt, library, navigation],
  );
}
