import { trackFor } from '../../core/library/match';
import type { Job } from '../../types/job';
import type { Findings, Track } from '../../types/track';
import type { ClassService } from '../class';
import type { Diagnostics } from '../diagnostics';
import type { Jobs } from '../jobs';
import { createPacer } from '../jobs/pacer';
import type { CommonNeeds } from '../needs';
import { analyse, findingsOf, savedAnalysis, storeFindings, type Analysis } from './analyse';
import { tryTwice } from './tryTwice';

export type { Analysis };

/** After this many starts of the app, a file is tried again only when its waveform is asked for. */
const MOST_FAILED_ANALYSES = 3;
/** A write redraws every list of tracks or playlists, so a larger library gathers more findings for each. */
const WRITE_EVERY = { leastMs: 1000, msPerTrack: 3 };

type Needs = Pick<CommonNeeds, 'db' | 'files' | 'decoder' | 'now'> & {
  liveClass: Pick<ClassService, 'running' | 'isRunning' | 'whenIdle'>;
  diagnostics: Pick<Diagnostics, 'report'>;
  jobs: Pick<Jobs, 'store' | 'run' | 'cancel'>;
};

/** Analyses the library in the background, whenever there is no class and no other job. */
export function createAnalysisService(needs: Needs) {
  const { db, files, jobs, liveClass, diagnostics, now } = needs;
  /** The files that have failed since the app started. */
  const failed = new Set<string>();
  let running: Promise<unknown> | null = null;

  /** Rejects only for what is no fault of the file. */
  async function attempt(track: Track, signal: AbortSignal): Promise<Findings> {
    const { bpm, fileUri, damaged, failedAnalyses } = track;
    const paced = { ...needs, ...createPacer(liveClass, signal) };
    let hasSound = false;
    const analysis = await tryTwice(
      async () => ((await files.sizeOf(fileUri)) ? analyse(paced, track, () => (hasSound = true)) : null),
      { signal, diagnostics },
    );
    if (analysis) return findingsOf(track, analysis);
    failed.add(fileUri);
    if (!(await files.sizeOf(fileUri))) return { bpm, damaged, failedAnalyses };
    // A file that gives no sound at all may only be in a format that this device plays but cannot decode.
    return { bpm, failedAnalyses: (failedAnalyses ?? 0) + 1, damaged: hasSound || undefined };
  }

  /** Those of the playlists come first, from the playlist that was changed last. */
  function nextTrack(done: readonly [Track, Findings][] = []): Track | undefined {
    const tables = db.tables.getState();
    const doneIds = new Set(done.map(([{ id }]) => id));
    const isDue = ({ id, fileUri, beatIsSure, missing, failedAnalyses = 0 }: Track) =>
      beatIsSure === undefined &&
      !missing &&
      failedAnalyses < MOST_FAILED_ANALYSES &&
      !failed.has(fileUri) &&
      !doneIds.has(id);
    const newest = [...tables.tracks.values()].findLast(isDue);
    if (!newest) return undefined;
    const playlists = [...tables.playlists.values()].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
    for (const { entries } of playlists) {
      const track = entries.map((entry) => trackFor(entry, tables)).find((each) => each && isDue(each));
      if (track) return track;
    }
    return newest;
  }

  /** Findings that a cancel leaves unstored are in their files, and are not worked out again. */
  async function analyseAll({ signal }: Job) {
    const found: [Track, Findings][] = [];
    let storedAt = now();
    for (let track = nextTrack(); track; track = nextTrack(found)) {
      found.push([track, await attempt(track, signal)]);
      const everyMs = WRITE_EVERY.leastMs + WRITE_EVERY.msPerTrack * db.tables.getState().tracks.size;
      if (now() - storedAt < everyMs && !failed.has(track.fileUri)) continue;
      await storeFindings(needs, found.splice(0));
      storedAt = now();
    }
    await storeFindings(needs, found);
  }

  // Stopping, unlike waiting, frees the decoder for a class and the file's lock for a release's preparation.
  function startOrStop() {
    if (liveClass.isRunning() || jobs.store.getState().some(({ kind }) => kind !== 'analysis')) {
      if (running) void jobs.cancel('analysis');
    } else if (!running && nextTrack()) {
      running = Promise.resolve().then(async () => {
        const { state } = await jobs.run(
          { kind: 'analysis', title: 'Analysing', background: true },
          analyseAll,
        );
        running = null;
        if (state !== 'failed') startOrStop();
      });
    }
  }

  return {
    start() {
      db.tables.subscribe(({ tracks }, before) => tracks !== before.tracks && startOrStop());
      jobs.store.subscribe(startOrStop);
      liveClass.running.subscribe(startOrStop);
      startOrStop();
    },

    /** A track's beats, bars and waveform, worked out now if need be. Undefined if its file cannot be decoded. */
    async read(trackId: string, signal = new AbortController().signal): Promise<Analysis | undefined> {
      const track = db.tables.getState().tracks.get(trackId);
      if (!track) return undefined;
      const saved = await savedAnalysis(needs, track);
      await storeFindings(needs, [[track, saved ? findingsOf(track, saved) : await attempt(track, signal)]]);
      return saved ?? savedAnalysis(needs, track);
    },
  };
}
