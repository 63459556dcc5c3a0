import { View } from 'react-native';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { Txt } from '../../components/Txt';
import { entryCountProblem } from '../../core/playlist/validate';
import { useTable } from '../../hooks/useServices';
import type { ListSelection } from '../../hooks/useSelection';
import type { Track } from '../../types/track';
import { sumOf } from '../../utils/numbers';
import { counted } from '../../utils/text';
import { lengthText } from '../../utils/time';
import { SelectAllButton } from '../library/SelectAllButton';
import { TrackChoice } from './TrackChoice';

interface TrackPickerProps {
  entryCount: number;
  selection: ListSelection;
  /** In the order ticked. */
  onAdd: (tracks: Track[]) => void;
  onBack: () => void;
}

export function TrackPicker({ entryCount, selection, onAdd, onBack }: TrackPickerProps) {
  const tracks = useTable('tracks');
  const chosen = [...selection.ticked.keys()].flatMap((id) => tracks.get(id) ?? []);
  const problem = entryCountProblem(entryCount + chosen.length);
  return (
    <TrackChoice
      title="Add tracks"
      onBack={onBack}
      ticked={selection.ticked}
      onPress={({ id }) => selection.toggle([id])}
      footer={(shown) => (
        <>
          <Txt look="detail" figures>
            {counted(chosen.length, 'track')} selected ·{' '}
            {lengthText(sumOf(chosen, (track) => track.durationMs))}
          </Txt>
          <FieldError error={problem} />
          <View className="flex-row flex-wrap gap-2">
            <SelectAllButton listed={shown} selection={selection} />
            <Button
              label="Add"
              kind="filled"
              className="grow-[2]"
              disabled={chosen.length === 0 || problem !== null}
              onPress={() => onAdd(chosen)}
            />
          </View>
        </>
      )}
    />
  );
}
