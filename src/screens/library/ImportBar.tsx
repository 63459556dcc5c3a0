import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useImportMusic } from '../../hooks/useImportMusic';
import { useJobRunning } from '../../hooks/useJob';
import { useHasCloud, useServices } from '../../hooks/useServices';
import type { Navigation } from '../../navigation/routes';
import { JobView } from '../jobs/JobView';

/** The ways to import music, or the progress of the import that is running. */
export const ImportBar = memo(function ImportBar() {
  const { jobs } = useServices();
  const navigation = useNavigation<Navigation>();
  const importMusic = useImportMusic();
  const hasCloud = useHasCloud();
  if (useJobRunning('musicImport')) {
    return (
      <View className="flex-row items-center gap-4">
        <View className="flex-1">
          <JobView kind="musicImport" compact />
        </View>
        <Button label="Cancel" name="Cancel import" onPress={() => jobs.cancel('musicImport')} />
      </View>
    );
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button label="Import music" icon="plus" kind="filled" className="grow" onPress={importMusic} />
      {hasCloud && (
        <Button
          label="Cloud"
          name="Import from cloud"
          icon="cloud-download-outline"
          onPress={() => navigation.navigate('CloudBrowser', { purpose: 'music' })}
        />
      )}
    </View>
  );
});
