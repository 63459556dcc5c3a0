import { useMemo } from 'react';
import { View } from 'react-native';
import { RowList } from '../../components/RowList';
import { Txt } from '../../components/Txt';
import { swapFor, swapped, type SlotChoice } from '../../core/playlist/mixBySlot';
import { useSlotLine, useTaught } from '../../hooks/useTaught';
import { TrackRow } from '../library/TrackRow';
import { TrackChoice } from './TrackChoice';
import type { PlaylistDraft } from './usePlaylistDraft';

function ChoiceRow({
  choice: { release, parts, tracks },
  onPress,
}: {
  choice: SlotChoice;
  onPress: () => void;
}) {
  const slotLine = useSlotLine();
  const rows = tracks.map((track, index) => (
    <TrackRow
      key={index}
      track={track}
      fact={slotLine(track.id, { release, track: parts[index] })}
      target={{ role: 'button', onPress }}
    />
  ));
  if (rows.length === 1) return rows;
  return (
    <View className="my-1 rounded-xl border border-hairline bg-panel px-3 pt-2.5">
      <Txt look="label">{rows.length} parts, taken together</Txt>
      {rows}
    </View>
  );
}

interface ReplacePickerProps {
  editing: PlaylistDraft;
  index: number;
  onDone: () => void;
}

/** Opens on the other tracks of the entry's slot, if it has any. */
export function ReplacePicker({ editing, index, onDone }: ReplacePickerProps) {
  const { draft, entries, sources } = editing;
  const taught = useTaught();
  const swap = useMemo(() => swapFor(sources, index, taught), [sources, index, taught]);

  function choose(choice: SlotChoice) {
    editing.change({ entries: swapped(draft.entries, swap!, choice, entries) });
    onDone();
  }

  const list = swap && (
    <RowList
      data={swap.choices}
      keyExtractor={({ parts }) => parts[0].id}
      renderItem={({ item }) => <ChoiceRow choice={item} onPress={() => choose(item)} />}
    />
  );
  return (
    <TrackChoice
      label="Replace"
      title={entries[index].title}
      onBack={onDone}
      shortlist={swap && { name: `Slot: ${swap.slotName}`, list }}
      onPress={(track) => {
        editing.replace(index, track);
        onDone();
      }}
    />
  );
}
