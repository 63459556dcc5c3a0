import type { StoreApi } from 'zustand/vanilla';
import { isRunning, isSounding } from '../../core/class/snapshot';
import type { SoundHolder } from '../../ports/class';
import type { ClassCommand, ClassSnapshot } from '../../types/class';
import { messageOf, UserError } from '../../utils/errors';
import { createSerialQueue } from '../../utils/serial';
import type { CommonNeeds } from '../needs';
import { announce } from './announce';
import { createCueing, type CueNeeds } from './cueing';
import { settleInStop } from './drive';
import { lookAhead } from './lookAhead';
import { keepResumePoint, type ResumeNeeds } from './resume';
import { createRunner } from './runner';

const RECENT_PLAYLISTS = 12;
const START_JOBS_WITHIN_MS = 2000;

const WHY_TAKEN: Record<SoundHolder, string> = {
  call: 'A call or another app has the sound. Press Play when it has finished.',
  'other-tab': 'A class is on in another tab. End it there first.',
};

type ClassNeeds = CueNeeds & ResumeNeeds & Pick<CommonNeeds, 'vibrate'>;

export function createClassService(needs: ClassNeeds) {
  const { player, audioSession, db, settings, notify, diagnostics } = needs;
  const runner = createRunner(needs);
  const cueing = createCueing(needs, runner);
  const resumePoint = keepResumePoint(needs, runner);
  const inTurn = createSerialQueue();
  const startJobs = new Set<() => Promise<void>>();
  const snapshot = runner.store.getState;
  const running = () => isRunning(snapshot());

  function recordAsRecent(playlistId: string) {
    const others = settings.store.getState().recentPlaylistIds.filter((id) => id !== playlistId);
    const recentPlaylistIds = [playlistId, ...others].slice(0, RECENT_PLAYLISTS);
    settings.change({ recentPlaylistIds }).catch(diagnostics.report);
  }

  async function makeWay() {
    if (startJobs.size === 0) return;
    const done = Promise.all([...startJobs].map(async (job) => job())).catch(diagnostics.report);
    await Promise.race([done, new Promise((resolve) => setTimeout(resolve, START_JOBS_WITHIN_MS))]);
  }

  async function obey(command: ClassCommand) {
    const before = snapshot();
    if (!before || before.state === 'ended') return;
    if (command.type !== 'play' && command.type !== 'toggle') return runner.dispatchNow({ command });
    // Settled by what the user saw, or a press could meet a stop just reached and start the next track.
    if (isSounding(before)) {
      if (command.type === 'toggle') runner.dispatchNow({ command: { type: 'pause' } });
      return;
    }

    if (!running()) await makeWay();
    const refusal = await audioSession.claim();
    if (refusal) throw new UserError(WHY_TAKEN[refusal]);
    runner.dispatchNow({ command: { type: 'play' } });
    if (!running()) audioSession.end();
    else if (before.state === 'idle') recordAsRecent(before.playlistId);
  }

  async function cueUnlessRunning(playlistId: string) {
    if (!running()) return cueing.cuePlaylist(playlistId);
    if (snapshot()?.playlistId !== playlistId) throw new UserError('Another class is running. End it first.');
  }

  const send = (command: ClassCommand): Promise<void> =>
    inTurn(() => obey(command)).catch((error) => {
      notify({ tone: 'error', title: 'The music cannot start', detail: messageOf(error) });
    });

  lookAhead(needs, runner);
  announce(needs, runner);
  player.listen((seen) => {
    runner.dispatch({ seen });
    settleInStop(player, snapshot(), seen);
    resumePoint.saveIfDue();
  });
  audioSession.listen({
    onCommand: send,
    onInterruption: (reason) => {
      // In this order, so that nothing the player has to say can make a sound first.
      runner.dispatch({ seen: { type: 'interruption', reason } });
      player.refresh();
    },
    onWaiting: runner.passTime,
  });
  db.tables.subscribe(() => snapshot()?.state === 'idle' && void inTurn(cueing.followEdits));

  return {
    /** Null until a class is cued. */
    store: runner.store as Omit<StoreApi<ClassSnapshot | null>, 'setState'>,
    /** Never rejects. A Play that the system refuses shows a toast and leaves the state as it was. */
    send,
    /** Makes a playlist ready and silent. Rejects if it cannot play, or another class is running. */
    cue: (playlistId: string) => inTurn(() => cueUnlessRunning(playlistId)),
    /** Cues and plays. Also rejects if the system refuses the sound. */
    start: (playlistId: string) =>
      inTurn(() => cueUnlessRunning(playlistId).then(() => obey({ type: 'play' }))),
    /** Cues in place of the running class, which ends only if this one can play. Ask the user first. */
    replace: (playlistId: string) => inTurn(() => cueing.cuePlaylist(playlistId)),

    resumeOffer: resumePoint.offer,
    declineResume: resumePoint.forget,
    resume: () =>
      inTurn(async () => {
        if (running()) return;
        const point = await resumePoint.read();
        resumePoint.offer.setState(point, true);
        if (!point) throw new UserError('That class is over.');
        await cueing.cueResumePoint(point);
        await obey({ type: 'play' });
      }),

    /** `job` runs before each class takes the sound. One that fails or hangs does not stop the class. */
    beforeStart(job: () => Promise<void>): () => void {
      startJobs.add(job);
      return () => void startJobs.delete(job);
    },
    isRunning: running,
    usesTrack: (trackId: string): boolean =>
      running() && !!snapshot()?.order.some((track) => track.trackId === trackId),
    /** Resolves once no class is running, and rejects if `signal` aborts first. */
    whenIdle: (signal?: AbortSignal) =>
      new Promise<void>((resolve, reject) => {
        function check() {
          if (running() && !signal?.aborted) return;
          unsubscribe();
          signal?.removeEventListener('abort', check);
          if (signal?.aborted) reject(signal.reason ?? new Error('Cancelled'));
          else resolve();
        }
        const unsubscribe = runner.store.subscribe(check);
        signal?.addEventListener('abort', check);
        check();
      }),
  };
}

export type ClassService = ReturnType<typeof createClassService>;
