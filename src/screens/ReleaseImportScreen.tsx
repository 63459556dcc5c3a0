import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { Callout } from '../components/Callout';
import { Page } from '../components/Page';
import { Section } from '../components/Section';
import { Txt } from '../components/Txt';
import { libraryAudio } from '../core/release/draft/corrections';
import { titleOf } from '../core/release/draft/finish';
import type { DraftTrack } from '../core/release/draft/types';
import { releaseTitle } from '../core/release/identity';
import { useJobRunning, useWatchJob } from '../hooks/useJob';
import { usePickerStep } from '../hooks/usePickerStep';
import { useServices, useTable } from '../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';
import { TrackChoice } from './editor/TrackChoice';
import { TrackPicker } from './editor/TrackPicker';
import { JobView } from './jobs/JobView';
import { Accepted } from './releaseImport/Accepted';
import { DraftReview } from './releaseImport/DraftReview';
import { Problems } from './releaseImport/Problems';
import { Sources } from './releaseImport/Sources';

/** Songs are chosen for the release, or for one track of a draft. */
type LibraryStep = 'any' | { index: number; track: DraftTrack };

export function ReleaseImportScreen({ navigation, route }: ScreenProps<'ReleaseImport'>) {
  const { releases, preparation, jobs } = useServices();
  const { targetId, drafts, problems, failure } = useStore(releases.store);
  const working = useJobRunning('releaseImport');
  // Drafts may be waiting from an import that was left running.
  const target = useTable('releases').get((drafts.length > 0 ? targetId : route.params?.releaseId) ?? '');
  const corrected = drafts.some(({ renamed, edits }) => renamed || edits.length > 0);
  const { step, selection, beginStep, endStep, stepBack } = usePickerStep<LibraryStep>(corrected && !working);
  const [savedId, setSavedId] = useState<string>();
  const focused = useIsFocused();
  useWatchJob('releaseImport');
  useEffect(
    () => () => {
      if (!jobs.store.getState().some(({ kind }) => kind === 'releaseImport')) void releases.discard();
    },
    [jobs, releases],
  );
  useEffect(() => {
    // `replace` acts on the topmost screen, which may be the Player by now.
    if (savedId && focused) navigation.replace('Preparation', { releaseId: savedId });
  }, [savedId, focused, navigation]);

  async function prepare() {
    await Promise.all(drafts.map(({ addsTo }) => addsTo && preparation.cancel(addsTo)));
    const saved = await releases.save();
    if (saved.length < drafts.length) return;
    for (const id of saved) void preparation.start(id);
    setSavedId(saved[0]);
  }

  const heading = { title: target ? 'Add files' : 'Import release', label: target && releaseTitle(target) };
  if (working) {
    return (
      <Page
        {...heading}
        onBack={navigation.goBack}
        footer={<Button label="Cancel" onPress={() => jobs.cancel('releaseImport')} />}
      >
        <JobView kind="releaseImport" />
      </Page>
    );
  }

  if (step) {
    return step === 'any' ? (
      <TrackPicker
        entryCount={0}
        selection={selection}
        onBack={stepBack}
        onAdd={(songs) => {
          endStep();
          void releases.takeSongs(songs, target?.id);
        }}
      />
    ) : (
      <TrackChoice
        title="Choose its music"
        label={titleOf(step.track)}
        onBack={stepBack}
        onPress={(song) => {
          endStep();
          releases.edit(step.index, {
            kind: 'music',
            track: step.track,
            audio: libraryAudio(song),
          });
        }}
      />
    );
  }

  const sources = <Sources releaseId={target?.id} onOpenLibrary={() => beginStep('any')} />;
  const failed = !!failure && <Callout tone="trouble" text={failure} />;
  if (drafts.length === 0) {
    return (
      <Page {...heading} onBack={navigation.goBack}>
        {failed}
        <Problems problems={problems} />
        <Txt color="muted">
          {target
            ? 'Add music, a video or corrected notes. Your own notes and edits are kept.'
            : 'Hand over a release as you downloaded it. You can check what was understood before anything is saved.'}
        </Txt>
        {!!target?.missingItems.length && <Callout text={`Missing: ${target.missingItems.join(', ')}`} />}
        {sources}
        <Accepted />
      </Page>
    );
  }

  return (
    <Page
      {...heading}
      onBack={navigation.goBack}
      footer={
        <>
          {failed}
          <Button label="Prepare" kind="filled" onPress={prepare} />
        </>
      }
    >
      <Problems problems={problems} />
      {drafts.map((draft, index) => (
        <View key={index} className="gap-4">
          {drafts.length > 1 && (
            <Txt
              look="heading"
              role="heading"
              aria-level={2}
            >{`Release ${index + 1} of ${drafts.length}`}</Txt>
          )}
          <DraftReview
            drafts={drafts}
            index={index}
            nameIsFixed={!!target}
            onOpenLibrary={(track) => beginStep({ index, track })}
          />
        </View>
      ))}
      <Section label="Add more">{sources}</Section>
    </Page>
  );
}
