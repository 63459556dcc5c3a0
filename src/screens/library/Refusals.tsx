import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Txt } from '../../components/Txt';
import type { Refusal } from '../../types/library';
import { counted } from '../../utils/text';

const SHOWN_AT_FIRST = 4;

function namesByMessage(refusals: Refusal[]): [string, string[]][] {
  const groups = new Map<string, string[]>();
  for (const { message, fileName } of refusals) {
    if (!groups.has(message)) groups.set(message, []);
    groups.get(message)?.push(fileName);
  }
  return [...groups];
}

export function Refusals({ refusals, onDismiss }: { refusals: Refusal[]; onDismiss?: () => void }) {
  const [most, setMost] = useState(SHOWN_AT_FIRST);
  const groups = namesByMessage(refusals);
  return (
    <Callout tone="trouble" text={`${counted(refusals.length, 'file')} could not be imported`}>
      {groups.map(([message, names]) => (
        <View key={message} className="gap-0.5">
          <Txt className="font-bold">{names.slice(0, most).join('\n')}</Txt>
          {names.length > most && <Txt>{`and ${names.length - most} more`}</Txt>}
          <Txt look="detail">{message}</Txt>
        </View>
      ))}
      <View className="flex-row justify-end gap-2">
        {groups.some(([, names]) => names.length > most) && (
          <Button label="Show all" onPress={() => setMost(Infinity)} />
        )}
        {onDismiss && <Button label="Dismiss" onPress={onDismiss} />}
      </View>
    </Callout>
  );
}
