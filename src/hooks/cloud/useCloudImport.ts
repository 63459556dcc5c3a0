import { useState } from 'react';
import { useStore } from 'zustand';
import type { Routes } from '../../navigation/routes';
import type { CloudChoice } from '../../types/cloud';
import { useJobRunning, useWatchJob } from '../useJob';
import { useServices } from '../useServices';

/** The download of music or of a release, which may have begun before this screen was opened. */
export function useCloudImport({ purpose, releaseId }: Routes['CloudBrowser']) {
  const { cloud, jobs } = useServices();
  const kind = purpose === 'music' ? 'musicDownload' : 'releaseDownload';
  const outcome = useStore(cloud.importOutcomes, (all) => all[kind]);
  const [outcomeOnOpening] = useState(outcome);
  const [closed, setClosed] = useState<typeof outcome>();
  useWatchJob(kind);
  const allCameIn = outcome !== outcomeOnOpening && outcome?.state === 'done' && outcome.value.length === 0;
  return {
    kind,
    outcome,
    running: useJobRunning(kind),
    /** Everything came in while this screen was open, or the user has read what was left out. */
    complete: allCameIn || (closed !== outcomeOnOpening && closed?.state === 'done'),
    start: (choice: CloudChoice) =>
      purpose === 'music' ? cloud.importMusic(choice) : cloud.fetchRelease(choice, releaseId),
    cancel: () => jobs.cancel(kind),
    dismiss() {
      setClosed(outcome);
      cloud.importOutcomes.setState({ [kind]: undefined });
    },
  } as const;
}
