import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { StorageOutlook } from '../types/webApp';
import { useServices } from './useServices';

/** Asked again at each visit to the screen, since an import may have won the browser's promise to keep files. */
export function useStorageOutlook(): StorageOutlook {
  const { storageOutlook, diagnostics } = useServices();
  const [outlook, setOutlook] = useState<StorageOutlook>({});
  useFocusEffect(
    useCallback(
      () => void storageOutlook?.().then(setOutlook, diagnostics.report),
      [storageOutlook, diagnostics],
    ),
  );
  return outlook;
}
