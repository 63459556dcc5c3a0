import { createStore } from 'zustand/vanilla';
import { releaseNameProblem } from '../../core/release/draft/corrections';
import { draftOf } from '../../core/release/draft/draftOf';
import type { FileProblem, ReleaseDraft, StagedFile } from '../../core/release/draft/types';
import { understand } from '../../core/release/draft/understand';
import { releaseIdOf } from '../../core/release/identity';
import type { TrackSource } from '../../types/track';
import { UserError } from '../../utils/errors';
import { createSerialQueue } from '../../utils/serial';
import { refusalFor } from '../library/failures';
import { gather } from './gather';
import type { Job, Needs } from './needs';
import { saveDraft } from './saveDraft';
import type { Storage } from './storage';

interface ImportState {
  /** What is being unpacked, read or copied. */
  activity: { label: string; fraction: number } | null;
  drafts: ReleaseDraft[];
  /** Files that were left out. */
  problems: FileProblem[];
  /** Why the last step failed as a whole. */
  failure: string | null;
}

const IDLE: ImportState = { activity: null, drafts: [], problems: [], failure: null };
const SMALLEST_STEP = 0.005;

/** One import at a time: read files, let the user correct what was understood, save. */
export function createImporter(needs: Needs, storage: Storage) {
  const store = createStore<ImportState>(() => IDLE);
  const inTurn = createSerialQueue();
  const jobs = new Set<AbortController>();
  let session: (ReturnType<Storage['claimStaging']> & { source: TrackSource }) | null = null;

  function report(label: string, fraction: number) {
    const shown = store.getState().activity;
    if (shown?.label !== label || fraction - shown.fraction >= SMALLEST_STEP)
      store.setState({ activity: { label, fraction } });
  }

  async function endSession() {
    await session?.giveUp();
    session = null;
  }

  function run(label: string, work: (job: Job) => Promise<void>): Promise<void> {
    const job = new AbortController();
    jobs.add(job);
    store.setState({ activity: { label, fraction: 0 }, failure: null });
    return inTurn(async () => {
      let failure: string | null = null;
      try {
        await work({ signal: job.signal, report });
      } catch (error) {
        if (!job.signal.aborted) failure = refusalFor('', error).message;
        if (failure && !(error instanceof UserError)) needs.diagnostics.report(error);
      }
      if (store.getState().drafts.length === 0) await endSession();
      jobs.delete(job);
      store.setState({ activity: null, failure });
    });
  }

  const cancel = () => jobs.forEach((job) => job.abort());

  return {
    store,

    /** Stops the unpacking, reading or copying. What was understood before stays. */
    cancel,

    /** Works out what the files hold, together with those read before. Failures go to the store. */
    read: (
      incoming: StagedFile[],
      { releaseId, source = 'local' }: { releaseId?: string; source?: TrackSource } = {},
    ) =>
      run('Reading the files', async (job) => {
        session ??= { ...storage.claimStaging(), source };
        for (const { path } of incoming) if (path) session.hold(path);
        const { found, problems } = await gather(needs, incoming, session.folder, job);
        const before = store.getState();
        store.setState({
          drafts: understand(found, before.drafts, needs.db.tables.getState(), releaseId),
          problems: before.drafts.length > 0 ? [...before.problems, ...problems] : problems,
        });
        if (found.length + problems.length === 0)
          throw new UserError('No music, video or notes were found there.');
      }),

    /** A draft that is renamed after a stored release is understood afresh, as an addition to it. */
    correct(index: number, corrected: ReleaseDraft) {
      const tables = needs.db.tables.getState();
      const addsTo = tables.releases.get(releaseIdOf(corrected))?.id ?? null;
      const draft =
        addsTo === corrected.addsTo
          ? corrected
          : { ...corrected, ...draftOf(corrected.found, corrected, tables) };
      store.setState(({ drafts }) => ({ drafts: drafts.map((other, at) => (at === index ? draft : other)) }));
    },

    /** Gives the ids of the releases that were stored. A draft that could not be stays, with the failure. */
    async save(): Promise<string[]> {
      const saved: string[] = [];
      await run('Copying the files', async (job) => {
        const { drafts } = store.getState();
        const [problem] = drafts.flatMap((draft) => releaseNameProblem(draft, drafts) ?? []);
        if (problem) throw new UserError(problem);
        for (const draft of drafts) {
          saved.push(await saveDraft(needs, storage, { draft, source: session?.source ?? 'local' }, job));
          store.setState({ drafts: drafts.slice(saved.length) });
        }
      });
      return saved;
    },

    /** Forgets the import, and removes what it had unpacked. */
    discard(): Promise<void> {
      cancel();
      return inTurn(async () => {
        store.setState(({ activity }) => ({ ...IDLE, activity }));
        await endSession();
      });
    },
  };
}
