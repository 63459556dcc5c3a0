import { createStore } from 'zustand/vanilla';
import { draftNameProblem } from '../../core/release/draft/corrections';
import { draftOf } from '../../core/release/draft/draftOf';
import { storedSongsToCut } from '../../core/release/draft/music/songs';
import type {
  DraftBasis,
  DraftEdit,
  FileProblem,
  Found,
  ReleaseDraft,
  StagedFile,
} from '../../core/release/draft/types';
import { corrected, isEmpty, problemsOfEmpty, understand } from '../../core/release/draft/understand';
import type { Job, JobOrder } from '../../types/job';
import type { Notice } from '../../types/notice';
import type { Track, TrackSource } from '../../types/track';
import { UserError } from '../../utils/errors';
import { gather } from './gather';
import type { Needs } from './needs';
import { saveDraft } from './saveDraft';
import type { ReleaseStorage } from './storage';

interface ImportState {
  /** The stored release that the user chose to add these files to. */
  targetId?: string;
  drafts: ReleaseDraft[];
  /** Files that were left out. */
  problems: FileProblem[];
  /** Why the last step failed as a whole. */
  failure: string | null;
}

const IDLE: ImportState = { drafts: [], problems: [], failure: null };
const READY_TO_CHECK: Notice = {
  tone: 'info',
  title: 'The release has been read',
  detail: 'Check it under Learn, Import release.',
};

/** One import at a time: read files, let the user correct what was understood, save. */
export function createImporter(needs: Needs, storage: ReleaseStorage) {
  const store = createStore<ImportState>(() => IDLE);
  let session: (ReturnType<ReleaseStorage['claimStaging']> & { source: TrackSource }) | null = null;

  async function endSession() {
    const ending = session;
    session = null;
    await ending?.giveUp();
  }

  async function run(order: Partial<JobOrder>, work: (job: Job) => Promise<void>): Promise<void> {
    store.setState({ failure: null });
    const outcome = await needs.jobs.run(
      { kind: 'releaseImport', title: 'Importing a release', ...order },
      (job) => work(job).finally(() => store.getState().drafts.length === 0 && endSession()),
    );
    if (outcome.state === 'failed') store.setState({ failure: outcome.message });
  }

  async function asFound({
    id,
    fileUri,
    fileName,
    title,
    artist,
    trackNumber,
    durationMs,
  }: Track): Promise<Found> {
    const file = { ...(await needs.files.asIncoming(fileUri)), name: fileName, folder: '', sample: id };
    return { kind: 'audio', file, trackId: id, title, artist, album: '', trackNumber, durationMs };
  }
  const fromLibrary = (songs: readonly Track[]) =>
    Promise.all(songs.filter(({ missing }) => !missing).map(asFound));

  /** A stored song has to be among a draft's files to be cut into the parts that new notes give it. */
  async function withSongsToCut(draft: ReleaseDraft): Promise<ReleaseDraft> {
    const tables = needs.db.tables.getState();
    const ids = storedSongsToCut(draft.tracks, tables.releases.get(draft.addsTo ?? '')?.tracks ?? []);
    const songs = await fromLibrary(ids.flatMap((id) => tables.tracks.get(id) ?? []));
    return songs.length > 0 ? draftOf({ ...draft, found: [...draft.found, ...songs] }, tables) : draft;
  }

  async function take(found: Found[], problems: FileProblem[], targetId: string | undefined) {
    const before = store.getState();
    const understood = understand(found, before.drafts, needs.db.tables.getState(), targetId);
    const drafts = await Promise.all(understood.map(withSongsToCut));
    store.setState({
      targetId,
      drafts: drafts.filter((draft) => problemsOfEmpty(draft).length === 0),
      problems: [
        ...(before.drafts.length > 0 ? before.problems : []),
        ...problems,
        ...drafts.flatMap(problemsOfEmpty),
      ],
    });
  }

  /** Gives a draft another name or other corrections. Named after a stored release, it adds to that one. */
  function correct(index: number, changes: Partial<DraftBasis>) {
    const { drafts } = store.getState();
    store.setState({ drafts: corrected(drafts, index, changes, needs.db.tables.getState()) });
  }

  return {
    store,

    /** Works out what the files hold, together with those read before. Failures go to the store. */
    read: (
      incoming: StagedFile[],
      { releaseId, source = 'local' }: { releaseId?: string; source?: TrackSource } = {},
    ) =>
      run({ releaseId, whenDone: READY_TO_CHECK }, async (job) => {
        session ??= { ...storage.claimStaging(), source };
        for (const { path } of incoming) if (path) session.hold(path);
        const { found, problems } = await gather(needs, incoming, session.folder, job);
        await take(found, problems, releaseId);
        if (found.length + problems.length === 0)
          throw new UserError('No music, video or notes were found there.');
      }),

    /** Like `read`, for songs that are in the library. They are not copied again. */
    takeSongs: (songs: readonly Track[], releaseId?: string) =>
      run({ releaseId }, async () => {
        const problems = songs
          .filter(({ missing }) => missing)
          .map(({ title }) => ({
            fileName: title,
            message: 'Its file is missing. Relink it in the Library.',
          }));
        await take(await fromLibrary(songs), problems, releaseId);
      }),

    correct,
    edit: (index: number, edit: DraftEdit) =>
      correct(index, { edits: [...store.getState().drafts[index].edits, edit] }),

    /** Gives the ids of the releases that were stored. A draft that could not be stays, with the failure. */
    async save(): Promise<string[]> {
      const saved: string[] = [];
      await run({ releaseId: store.getState().targetId }, async (job) => {
        const { drafts } = store.getState();
        const [problem] = drafts.flatMap((draft) => draftNameProblem(draft, drafts) ?? []);
        if (problem) throw new UserError(problem);
        if (drafts.some(isEmpty)) throw new UserError('Everything is left out. Use a file, or add one.');
        for (const draft of drafts) {
          const later = drafts.slice(saved.length + 1);
          saved.push(
            await saveDraft(needs, storage, { draft, later, source: session?.source ?? 'local' }, job),
          );
          store.setState({ drafts: later });
        }
      });
      return saved;
    },

    /** Forgets the import, and removes what it had unpacked. */
    async discard(): Promise<void> {
      await needs.jobs.cancel('releaseImport');
      store.setState(IDLE, true);
      await endSession();
    },
  };
}
