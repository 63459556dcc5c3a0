import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Txt } from '../../components/Txt';
import { useJobRunning } from '../../hooks/useJob';
import { useServices } from '../../hooks/useServices';
import { groupsOf } from '../../utils/collections';
import { counted } from '../../utils/text';
import { lengthText } from '../../utils/time';

const SHOWN_AT_FIRST = 4;
const CUT_SHORT =
  'The file was cut short, and what there is of it was imported. Download it again, then choose Relink in the track’s menu.';

export const useHasImportTroubles = (): boolean =>
  useStore(
    useServices().library.importReport,
    (report) => report.refusals.length + report.cutShort.length > 0,
  );

export function ImportTroubles() {
  const { library } = useServices();
  const refusals = useStore(library.importReport, (report) => report.refusals);
  const cutShort = useStore(library.importReport, (report) => report.cutShort);
  const importing = useJobRunning('musicImport');
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  const troubles = [
    ...refusals,
    ...cutShort.map(({ fileName, durationMs }) => ({
      fileName: `${fileName} ends at ${lengthText(durationMs)}`,
      message: CUT_SHORT,
    })),
  ];
  if (troubles.length === 0) return null;
  const groups = groupsOf(troubles, ({ message }) => message).map((group) => ({
    message: group[0].message,
    names: group.map(({ fileName }) => fileName),
  }));
  const heading =
    refusals.length > 0
      ? `${counted(refusals.length, 'file')} could not be imported`
      : `${counted(cutShort.length, 'file')} came in incomplete`;
  return (
    <View className="pb-2">
      <Callout tone="trouble" text={heading}>
        {groups.map(({ message, names }) => (
          <View key={message} className="gap-0.5">
            <Txt className="font-bold">{names.slice(0, most).join('\n')}</Txt>
            {names.length > most && <Txt>{`and ${names.length - most} more`}</Txt>}
            <Txt look="detail">{message}</Txt>
          </View>
        ))}
        <View className="flex-row justify-end gap-2">
          {groups.some(({ names }) => names.length > most) && (
            <Button label="Show all" onPress={() => setMost(Infinity)} />
          )}
          {!importing && <Button label="Dismiss" onPress={library.dismissReport} />}
        </View>
      </Callout>
    </View>
  );
}
