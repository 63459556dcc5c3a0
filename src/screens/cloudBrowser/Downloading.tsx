import { useKeepAwake } from 'expo-keep-awake';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ProgressLine } from '../../components/ProgressLine';
import { Panel } from '../../components/Section';
import { Txt } from '../../components/Txt';
import { sizeText } from '../../core/cloud/sizeText';
import type { CloudImport } from '../../hooks/cloud/useCloudImport';

export function Downloading({ job }: { job: CloudImport }) {
  const progress = useStore(job.progress);
  // A locked phone would suspend the download.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <Panel>
        <View className="gap-3 p-4">
          <Txt look="label" figures>
            {progress ? `File ${progress.number} of ${progress.count}` : 'Getting ready'}
          </Txt>
          <Txt look="heading" numberOfLines={1}>
            {progress?.name ?? 'Reading the folders'}
          </Txt>
          <ProgressLine
            label="Downloading"
            fraction={progress?.totalBytes ? progress.bytes / progress.totalBytes : 0}
          />
          <Txt look="detail" figures>
            {progress && `${sizeText(progress.bytes)} of ${sizeText(progress.totalBytes)} · `}Keep the app
            open
          </Txt>
        </View>
      </Panel>
      <Button label="Cancel" onPress={job.cancel} />
    </>
  );
}
