import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useAttempt } from '../hooks/useAttempt';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { usePrompts } from '../hooks/usePrompts';
import { useServices } from '../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';
import { EditorForm, type EditorStep } from './editor/EditorForm';
import { FormatPicker } from './editor/FormatPicker';
import { TrackChoice, TrackPicker } from './editor/TrackPicker';
import { usePlaylistDraft, type PlaylistDraft } from './editor/usePlaylistDraft';

const DELETED_MEANWHILE = {
  title: 'Keep this playlist?',
  message: 'It was deleted on another device or tab while you were editing it.',
  cancelLabel: 'Let it go',
  action: { label: 'Keep' },
};

function StepPage({
  step,
  editing,
  onBack,
}: {
  step: EditorStep;
  editing: PlaylistDraft;
  onBack: () => void;
}) {
  switch (step.kind) {
    case 'format':
      return <FormatPicker editing={editing} onBack={onBack} />;
    case 'add':
      return (
        <TrackPicker
          entryCount={editing.entries.length}
          onBack={onBack}
          onAdd={(tracks) => {
            editing.addTracks(tracks);
            onBack();
          }}
        />
      );
    case 'replace':
      return (
        <TrackChoice
          label="Replace"
          title={step.entry.title}
          onBack={onBack}
          onPress={(track) => {
            editing.replace(step.entry, track);
            onBack();
          }}
        />
      );
  }
}

export function EditorScreen({ navigation, route }: ScreenProps<'Editor'>) {
  const { playlists, preview } = useServices();
  const attempt = useAttempt();
  const prompts = usePrompts();
  const editing = usePlaylistDraft(route.params.playlistId);
  const [step, setStep] = useState<EditorStep | null>(null);
  const endStep = () => setStep(null);
  const liftGuard = useLeaveGuard(editing.unsaved, step ? endStep : undefined);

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
        <EditorForm
          editing={editing}
          onSave={save}
          onBack={navigation.goBack}
          onStep={(next) => {
            Keyboard.dismiss();
            preview.stop();
            setStep(next);
          }}
        />
      </View>
      {step && (
        <View className="absolute inset-0 bg-page">
          <StepPage step={step} editing={editing} onBack={endStep} />
        </View>
      )}
    </View>
  );
}
