import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { ProgressLine } from '../../components/ProgressLine';
import { Txt } from '../../components/Txt';
import { useServices } from '../../hooks/useServices';

export function ImportProgress() {
  const { library } = useServices();
  const report = useStore(library.importReport);
  if (!report) return null;
  const { total, done, added, known, restored, refusals } = report;
  const current = Math.min(total, added + known + restored + refusals.length + 1);
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <Txt look="row" figures>{`Importing ${current} of ${total}`}</Txt>
        <ProgressLine label="Import progress" fraction={done / total} />
      </View>
      <Button label="Cancel" name="Cancel import" onPress={library.cancelImport} />
    </View>
  );
}
