import { useEffect } from 'react';
import { useStore } from 'zustand';
import { isJob } from '../services/jobs';
import type { JobKind, JobStatus } from '../types/job';
import { useServices } from './useServices';

export const useJob = (kind: JobKind, releaseId?: string): JobStatus | undefined =>
  useStore(useServices().jobs.store, (all) => all.find(isJob(kind, releaseId)));

/** Unlike `useJob`, it does not redraw as the job advances. */
export const useJobRunning = (kind: JobKind): boolean =>
  useStore(useServices().jobs.store, (all) => all.some(isJob(kind)));

/** For a screen that itself shows how its job ends. */
export function useWatchJob(kind: JobKind, releaseId?: string) {
  const { jobs } = useServices();
  useEffect(() => jobs.watch(kind, releaseId), [jobs, kind, releaseId]);
}
