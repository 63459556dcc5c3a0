import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Txt } from '../../components/Txt';
import { ownerIdOf } from '../../core/release/largeFiles';
import { useAttempt } from '../../hooks/useAttempt';
import { useJobRunning } from '../../hooks/useJob';
import { usePrompts } from '../../hooks/usePrompts';
import { useServices } from '../../hooks/useServices';
import type { Unlisted } from '../../types/library';
import { counted } from '../../utils/text';

function inWords({ tracks, releases, largeFiles }: Unlisted): string {
  const counts = { track: tracks.length, release: releases.length + new Set(largeFiles.map(ownerIdOf)).size };
  return Object.entries(counts)
    .flatMap(([noun, count]) => (count > 0 ? counted(count, noun) : []))
    .join(' and ');
}

/** Such as "3 tracks and 1 release". Empty when every file has its record. */
export const useUnlistedFiles = (): string => useStore(useServices().recovery.unlisted, inWords);

export function UnlistedFiles() {
  const { recovery } = useServices();
  const { confirm } = usePrompts();
  const attempt = useAttempt();
  const found = useUnlistedFiles();
  if (useJobRunning('musicImport') || !found) return null;

  async function remove() {
    const agreed = await confirm({
      title: `Delete ${found}?`,
      message: 'Only the copies in EightAhead are deleted, not what you imported them from.',
      action: { label: 'Delete', danger: true },
    });
    if (agreed) await attempt('The files were not deleted', recovery.deleteUnlisted);
  }

  return (
    <Callout
      tone="accent"
      icon="backup-restore"
      text={`EightAhead lost its record of ${found}. The files are still here.`}
    >
      <Txt look="detail">If you sync, check in Settings that your cloud service is still connected.</Txt>
      <View className="flex-row flex-wrap justify-end gap-2">
        <Button label="Delete" name="Delete these files" onPress={remove} />
        <Button label="Take back in" kind="filled" onPress={recovery.takeBack} />
      </View>
    </Callout>
  );
}
