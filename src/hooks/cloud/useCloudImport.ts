import { useEffect, useRef, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import type { Routes } from '../../navigation/routes';
import type { CloudChoice, DownloadProgress } from '../../types/cloud';
import type { Refusal } from '../../types/library';
import { messageOf, UserError } from '../../utils/errors';
import { useServices } from '../useServices';

export type ImportState =
  | { stage: 'choosing' | 'running' | 'done' }
  | { stage: 'failed'; message: string }
  | { stage: 'left-out'; refusals: Refusal[] };

/** An import that lasts as long as its screen. */
export function useCloudImport({ purpose, releaseId }: Routes['CloudBrowser']) {
  const { cloud, diagnostics } = useServices();
  const [state, setState] = useState<ImportState>({ stage: 'choosing' });
  // A store of its own, so that progress redraws only the bar. Null while folders are being read.
  const [progress] = useState(() => createStore<DownloadProgress | null>(() => null));
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(choice: CloudChoice) {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    const job = { ...choice, signal, onProgress: (next: DownloadProgress) => progress.setState(next) };
    const end = (outcome: ImportState) => signal.aborted || setState(outcome);
    progress.setState(null);
    setState({ stage: 'running' });
    try {
      const refusals = await (purpose === 'music'
        ? cloud.importMusic(job)
        : cloud.fetchRelease(job, releaseId));
      end(refusals?.length ? { stage: 'left-out', refusals } : { stage: 'done' });
    } catch (error) {
      if (!(error instanceof UserError || signal.aborted)) diagnostics.report(error);
      end({ stage: 'failed', message: messageOf(error) });
    }
  }

  function cancel() {
    running.current?.abort();
    setState({ stage: 'choosing' });
  }

  return { state, progress, start, cancel };
}

export type CloudImport = ReturnType<typeof useCloudImport>;
