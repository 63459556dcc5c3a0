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
  useWatchJob(kind);
  return {
    kind,
    outcome,
    running: useJobRunning(kind),
    /** Everything came in while this screen was open. */
    complete: outcome !== outcomeOnOpening && outcome?.state === 'done' && outcome.value.length === 0,
    start: (choice: CloudChoice) =>
      purpose === 'music' ? cloud.importMusic(choice) : cloud.fetchRelease(choice, releaseId),
    cancel: () => jobs.cancel(kind),
    dismiss: () => cloud.importOutcomes.setState({ [kind]: undefined }),
  } as const;
}
