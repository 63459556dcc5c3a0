import type { Notice } from './notice';

export type JobKind =
  'musicImport' | 'musicDownload' | 'releaseImport' | 'releaseDownload' | 'preparation' | 'analysis';

export interface JobOrder {
  kind: JobKind;
  /** The release that the job works on. */
  releaseId?: string;
  /** Such as "Importing music". */
  title: string;
  /** The user did not ask for it, so it is not shown, says nothing and lets the screen go off. */
  background?: boolean;
  /** Said when it finishes while its screen is closed. */
  whenDone?: Notice;
}

export interface JobProgress {
  /** What is being done now. */
  step: string;
  /** Of the whole job, from 0 to 1. */
  fraction: number;
  detail?: string;
}

export type JobStatus = JobOrder & JobProgress;

/** A long job, as the code that does its work sees it. */
export interface Job {
  signal: AbortSignal;
  report(progress: JobProgress): void;
}

export type JobOutcome<Value = void> =
  { state: 'done'; value: Value } | { state: 'cancelled' } | { state: 'failed'; message: string };
