import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Dialog } from '../../components/Dialog';
import { Field, FieldError } from '../../components/Field';
import { DAMAGE_TEXT } from '../../core/library/songs';
import { withTrim } from '../../core/playlist/trim';
import { entryProblem, noteProblem } from '../../core/playlist/validate';
import type { PlaylistEntry, ResolvedEntry } from '../../types/playlist';
import { BpmField, useTypedBpm } from '../library/BpmField';
import { CuesField, CuesInNote, useTypedCues } from '../library/CuesField';
import { EntryTempo } from './EntryTempo';
import { EntryTransition } from './EntryTransition';
import { IntervalsFields } from './IntervalsFields';
import { TrimFields } from './TrimFields';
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
  const entry = entries[index];
  const { title, track, missing } = entry;
  const isOwn = own.parentEntryId === null;
  const change = (changes: Partial<PlaylistEntry>) => editing.changeEntry({ ...own, ...changes });
  const bpm = useTypedBpm(track);
  const cues = useTypedCues(track, draft.parentId ?? draft.id);
  const songProblem = bpm.problem ?? cues.problem;
  const problem = songProblem ?? entryProblem(own);
  const [heldBy, setHeldBy] = useState<string | null>(null);

  /** The BPM and cues are the song's and not the draft's, so every way out saves them. */
  async function leave(go: () => void, obstacle = songProblem) {
    setHeldBy(obstacle);
    if (!obstacle && (await bpm.save()) && (await cues.save())) go();
  }
  const finish = () => leave(onClose, problem);

  return (
    <Dialog
      title={`${index + 1}. ${title}`}
      onClose={finish}
      actions={
        <>
          {!!problem && problem === heldBy && (
            <View className="w-full">
              <FieldError error="Put right what is marked in red first." />
            </View>
          )}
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
          <Button label="Done" kind="filled" onPress={finish} />
        </>
      }
    >
      {missing && <Callout tone="trouble" text={WHY_MISSING[missing]} />}
      {track?.damaged && <Callout tone="trouble" text={DAMAGE_TEXT} />}
      {(track || own.trim) && (
        <TrimFields
          entry={entry}
          playlist={draft}
          marksMs={cues.marksMs}
          onChange={isOwn ? (trim) => editing.changeEntry(withTrim(own, trim, entry.durationMs)) : undefined}
        />
      )}
      {track && <CuesField track={track} typed={cues} />}
      {isOwn ? (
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
            placeholder="Reminders"
            multiline
            value={own.note}
            onChangeText={(note) => change({ note })}
            error={noteProblem(own.note)}
          />
          {track && <CuesInNote track={track} note={own.note} typed={cues} />}
          <IntervalsFields entry={entry} playlist={draft} onChange={change} />
          <EntryTempo entry={entry} playlist={draft} onChange={change} />
        </>
      ) : (
        !missing && <Callout text={`Trim, tempo, intervals, equipment and note follow ${parent?.name}.`} />
      )}
      {track && <BpmField track={track} typed={bpm} />}
      <EntryTransition editing={editing} entry={own} onChange={change} />
      <View className="flex-row flex-wrap gap-2">
        <Button label="Replace" icon="swap-horizontal" className="grow" onPress={() => leave(onReplace)} />
        <Button
          label="Remove"
          icon="playlist-remove"
          className="grow"
          onPress={() => leave(() => editing.removeEntry(own.id))}
        />
      </View>
    </Dialog>
  );
}
