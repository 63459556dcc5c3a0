import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { FieldError, Input } from '../../components/Field';
import { Txt } from '../../components/Txt';
import { parseTimeOfDay } from '../../core/class/finishBy';
import { classEndAt } from '../../core/class/snapshot';
import { useServices } from '../../hooks/useServices';
import type { ClassSnapshot } from '../../types/class';
import { timeOfDayText } from '../../utils/time';

const STEP_MS = 5 * 60_000;

export function FinishByForm({ snapshot, onClose }: { snapshot: ClassSnapshot; onClose: () => void }) {
  const { send } = useServices().liveClass;
  const [stepped, setStepped] = useState(
    () => snapshot.finishBy ?? Math.round(classEndAt(snapshot, Date.now()) / STEP_MS) * STEP_MS,
  );
  const [typed, setTyped] = useState<string | null>(null);
  const [tried, setTried] = useState(false);
  const chosen = typed === null ? stepped : parseTimeOfDay(typed, stepped);
  const steps = (chosen ?? stepped) / STEP_MS;
  const error = tried && chosen === null ? 'Type a time such as 18:45 or 6:45.' : null;

  function stepTo(count: number) {
    setStepped(count * STEP_MS);
    setTyped(null);
  }
  function save(at: number | null) {
    void send({ type: 'finish-by', at });
    onClose();
  }
  const done = () => (chosen === null && typed?.trim() ? setTried(true) : save(chosen));

  return (
    <View className="gap-3">
      <Txt color="muted">See how far over or under this time the class is. The music is never cut.</Txt>
      <View className="flex-row items-center gap-2">
        <IconButton
          label="Earlier"
          icon="minus"
          kind="outlined"
          onPress={() => stepTo(Math.ceil(steps) - 1)}
        />
        <Input
          aria-label="Finish by"
          inputMode="decimal"
          selectTextOnFocus
          invalid={!!error}
          value={typed ?? timeOfDayText(stepped)}
          onChangeText={setTyped}
          onSubmitEditing={done}
          className="min-w-0 flex-1 font-extrabold"
          style={{ textAlign: 'center' }}
        />
        <IconButton label="Later" icon="plus" kind="outlined" onPress={() => stepTo(Math.floor(steps) + 1)} />
      </View>
      <FieldError error={error} />
      <View className="flex-row flex-wrap justify-end gap-2">
        {snapshot.finishBy !== null && <Button label="Clear" kind="plain" onPress={() => save(null)} />}
        <Button label="Cancel" onPress={onClose} />
        <Button label="Done" kind="filled" onPress={done} />
      </View>
    </View>
  );
}
