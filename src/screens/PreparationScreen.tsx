import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { Txt } from '../components/Txt';
import { releaseTitle } from '../core/release/identity';
import { useWatchJob } from '../hooks/useJob';
import { useServices, useTable } from '../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';
import { JobView } from './jobs/JobView';

export function PreparationScreen({ navigation, route }: ScreenProps<'Preparation'>) {
  const { releaseId } = route.params;
  const { preparation, jobs } = useServices();
  const release = useTable('releases').get(releaseId);
  const focused = useIsFocused();
  const [failure, setFailure] = useState<string | null>(null);
  const finished = !release || release.prepared;
  const nextId = useStore(
    jobs.store,
    (all) =>
      all.find((job) => job.kind === 'preparation' && !job.background && job.releaseId !== releaseId)
        ?.releaseId,
  );
  useWatchJob('preparation', releaseId);

  const start = useCallback(
    () => preparation.start(releaseId).then((end) => setFailure(end.state === 'failed' ? end.message : null)),
    [preparation, releaseId],
  );
  useEffect(() => {
    if (!finished) void start();
  }, [finished, start]);

  useEffect(() => {
    // Not while the Player, say, lies over this screen.
    if (!finished || !focused) return;
    const beganInStudy = navigation.getState().routes.at(-2)?.name === 'Study';
    if (beganInStudy) navigation.goBack();
    else if (nextId) navigation.setParams({ releaseId: nextId });
    else navigation.popTo('Learn');
  }, [finished, focused, navigation, nextId]);

  function cancel() {
    for (const job of jobs.store.getState()) if (job.releaseId) void preparation.cancel(job.releaseId);
    navigation.popTo('Learn');
  }

  function tryAgain() {
    setFailure(null);
    void start();
  }

  return (
    <Page
      label="Preparing"
      title={release ? releaseTitle(release) : 'Release'}
      onBack={navigation.goBack}
      footer={!failure && <Button label="Cancel" onPress={cancel} />}
    >
      {failure ? (
        <EmptyState icon="alert-circle-outline" title="Preparation stopped" text={failure}>
          <Button label="Try again" kind="filled" onPress={tryAgain} />
        </EmptyState>
      ) : (
        <JobView kind="preparation" releaseId={releaseId} />
      )}
      <Txt look="detail" className="text-center">
        This happens once, while EightAhead is open. If it is stopped, it goes on from the last finished step.
      </Txt>
    </Page>
  );
}
