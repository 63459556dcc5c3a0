import { View } from 'react-native';
import { useAttempt } from '../hooks/useAttempt';
import { usePickerStep } from '../hooks/usePickerStep';
import { usePrompts } from '../hooks/usePrompts';
import { useServices } from '../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';
import { EditorForm, type EditorStep } from './editor/EditorForm';
import { FormatPicker } from './editor/FormatPicker';
import { ReplacePicker } from './editor/ReplacePicker';
import { TrackPicker } from './editor/TrackPicker';
import { usePlaylistDraft } from './editor/usePlaylistDraft';

const DELETED_MEANWHILE = {
  title: 'Keep this playlist?',
  message: 'It was deleted on another device or tab while you were editing it.',
  cancelLabel: 'Let it go',
  action: { label: 'Keep' },
};

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>) {
  const { playlists } = useServices();
  const attempt = useAttempt();
  const prompts = usePrompts();
  const editing = usePlaylistDraft(route.params);
  const { step, selection, beginStep, endStep, stepBack, liftGuard } = usePickerStep<EditorStep>(
    editing.unsaved,
  );

  const save = () =>
    attempt('Could not save', async () => {
      if (editing.unsaved) await playlists.save(editing.draft, editing.opened);
      if (playlists.isDeleted(editing.draft.id) && (await prompts.confirm(DELETED_MEANWHILE))) {
        await playlists.undelete([editing.draft.id]);
      }
      liftGuard();
      const opener = navigation.getState().routes.at(-2)?.name;
      if (opener === 'Editor' || opener === 'Player') navigation.goBack();
      else navigation.popTo('Playlists', { savedId: editing.draft.id });
    });

  return (
    <View className="flex-1">
      <View aria-hidden={!!step} className={`flex-1 ${step ? 'web:invisible' : ''}`}>
        <EditorForm editing={editing} onSave={save} onBack={navigation.goBack} onStep={beginStep} />
      </View>
      {step && (
        <View className="absolute inset-0 bg-page">
          {step.kind === 'add' && (
            <TrackPicker
              entryCount={editing.entries.length}
              selection={selection}
              onBack={stepBack}
              onAdd={(tracks) => {
                editing.addTracks(tracks);
                endStep();
              }}
            />
          )}
          {step.kind === 'format' && (
            <FormatPicker editing={editing} selection={selection} onBack={stepBack} onDone={endStep} />
          )}
          {step.kind === 'replace' && <ReplacePicker editing={editing} index={step.index} onDone={endStep} />}
        </View>
      )}
    </View>
  );
}
