import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Dialog } from '../../components/Dialog';
import { Field } from '../../components/Field';
import { noteProblem } from '../../core/playlist/validate';
import type { PlaylistEntry, ResolvedEntry } from '../../types/playlist';
import { EntryTransition } from './EntryTransition';
import type { PlaylistDraft } from './usePlaylistDraft';

const WHY_MISSING: Record<NonNullable<ResolvedEntry['missing']>, string> = {
  'not-imported': 'This track is not in your library. Import it, or replace it.',
  'file-gone': 'This track’s file is gone. Relink it in the Library, or replace it.',
  'left-parent': 'This track was removed from the full class. Replace it or remove it.',
};

interface EntryDialogProps {
  editing: PlaylistDraft;
  index: number;
  onReplace: () => void;
  onClose: () => void;
}

export function EntryDialog({ editing, index, onReplace, onClose }: EntryDialogProps) {
  const { draft, entries, parent, move } = editing;
  const own = draft.entries[index];
  const { title, missing } = entries[index];
  const change = (changes: Partial<PlaylistEntry>) => editing.changeEntry({ ...own, ...changes });
  return (
    <Dialog
      title={`${index + 1}. ${title}`}
      onClose={onClose}
      actions={
        <>
          <View className="flex-1 flex-row gap-2">
            <IconButton
              label="Move up"
              icon="arrow-up"
              kind="outlined"
              disabled={index === 0}
              onPress={() => move(index, index - 1)}
            />
            <IconButton
              label="Move down"
              icon="arrow-down"
              kind="outlined"
              disabled={index === entries.length - 1}
              onPress={() => move(index, index + 1)}
            />
          </View>
          <Button label="Done" kind="filled" onPress={onClose} />
        </>
      }
    >
      {missing && <Callout tone="trouble" text={WHY_MISSING[missing]} />}
      {own.parentEntryId === null ? (
        <>
          <Field
            label="Equipment"
            placeholder="Shown in the heads-up"
            value={own.equipment}
            onChangeText={(equipment) => change({ equipment })}
            error={noteProblem(own.equipment)}
          />
          <Field
            label="Note"
            placeholder="Cues and reminders"
            multiline
            value={own.note}
            onChangeText={(note) => change({ note })}
            error={noteProblem(own.note)}
          />
        </>
      ) : (
        !missing && <Callout text={`Equipment and note follow ${parent?.name}.`} />
      )}
      <EntryTransition editing={editing} entry={own} onChange={change} />
      <View className="flex-row flex-wrap gap-2">
        <Button label="Replace" icon="swap-horizontal" className="grow" onPress={onReplace} />
        <Button
          label="Remove"
          icon="playlist-remove"
          className="grow"
          onPress={() => editing.removeEntry(own.id)}
        />
      </View>
    </Dialog>
  );
}
