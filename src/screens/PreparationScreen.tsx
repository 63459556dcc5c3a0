import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';
import { Txt } from '../components/Txt';
import { STAGE_LABELS } from '../core/analysis/stages';
import { releaseTitle } from '../core/release/identity';
import { useServices, useTable } from '../hooks/useServices';
import type { ScreenProps } from '../navigation/routes';
import type { PreparationProgress } from '../types/preparation';
import { counted } from '../utils/text';
import { Working } from './learn/Working';

function timeLeft({ secondsLeft, waitingForClass }: Partial<PreparationProgress>): string {
  if (waitingForClass) return 'Waiting while the class plays';
  if (typeof secondsLeft !== 'number') return 'Working out the time left';
  const seconds = 5 * Math.max(1, Math.ceil(secondsLeft / 5));
  return `About ${seconds < 60 ? counted(seconds, 'second') : counted(Math.round(seconds / 60), 'minute')} left`;
}

export function PreparationScreen({ navigation, route }: ScreenProps<'Preparation'>) {
  const { releaseId } = route.params;
  const { preparation } = useServices();
  const release = useTable('releases').get(releaseId);
  const jobs = useStore(preparation.store);
  const focused = useIsFocused();
  const progress = jobs[releaseId];
  const finished = !release || release.prepared;
  const nextId = Object.keys(jobs).find((id) => id !== releaseId && jobs[id]?.error === null);

  useEffect(() => {
    if (!finished) void preparation.start(releaseId);
  }, [finished, preparation, releaseId]);

  useEffect(() => {
    // Not while the Player, say, lies over this screen.
    if (!finished || !focused) return;
    if (nextId) navigation.setParams({ releaseId: nextId });
    else navigation.popTo('Learn');
  }, [finished, focused, navigation, nextId]);

  function cancel() {
    for (const id of Object.keys(jobs)) void preparation.cancel(id);
    navigation.popTo('Learn');
  }

  return (
    <Page
      label="Preparing"
      title={release ? releaseTitle(release) : 'Release'}
      onBack={navigation.goBack}
      footer={!progress?.error && <Button label="Cancel" onPress={cancel} />}
    >
      {progress?.error ? (
        <EmptyState icon="alert-circle-outline" title="Preparation stopped" text={progress.error}>
          <Button label="Try again" kind="filled" onPress={() => preparation.start(releaseId)} />
        </EmptyState>
      ) : (
        <Working
          name="Preparation progress"
          stage={progress ? STAGE_LABELS[progress.stage] : finished ? 'Ready' : 'Starting'}
          fraction={finished ? 1 : (progress?.fraction ?? 0)}
          detail={finished ? '' : timeLeft(progress ?? {})}
        />
      )}
      <Txt look="detail" className="text-center">
        This happens once, on this device. If it is stopped, it goes on from the last finished step.
      </Txt>
    </Page>
  );
}
