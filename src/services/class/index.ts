import { createStore, type StoreApi } from 'zustand/vanilla';
import { SILENCE_LIMIT_MS } from '../../core/class/machine';
import { isRunning, isSounding } from '../../core/class/snapshot';
import { differOnlyInFindings } from '../../core/library/songs';
import type { SoundRefusal } from '../../ports/class';
import type { ClassCommand, ClassPlan, ClassSnapshot } from '../../types/class';
import { messageOf, UserError } from '../../utils/errors';
import { createSerialQueue } from '../../utils/serial';
import { whenState } from '../../utils/whenState';
import type { CommonNeeds } from '../needs';
import { announce } from './announce';
import { createCueing, type CueNeeds } from './cueing';
import { createCuts, type CutsNeeds } from './cuts';
import { settleInStop } from './drive';
import { keepCuts } from './keepCuts';
import { lookAhead } from './lookAhead';
import { keepResumePoint, type ResumeNeeds } from './resume';
import { createRunner } from './runner';
import { keepSetUps } from './setUps';
import { recordTeaching } from './teaching';

const START_TASKS_WITHIN_MS = 2000;
const GATHER_FINDINGS_MS = 5000;

const WHY_REFUSED: Record<SoundRefusal, string> = {
  call: 'A call or another app has the sound. Press Play when it has finished.',
  background: 'Open EightAhead on your iPhone, then press Play.',
  'other-tab': 'A class is on in another tab. End it there first.',
};

const waitsForPlay = (snapshot: ClassSnapshot | null) =>
  snapshot !== null && snapshot.state !== 'ended' && !isSounding(snapshot);

type ClassNeeds = CueNeeds & CutsNeeds & ResumeNeeds & Pick<CommonNeeds, 'vibrate' | 'canSetVolume'>;

export function createClassService(needs: ClassNeeds) {
  const { player, audioSession, db, notify, diagnostics } = needs;
  const runner = createRunner(needs);
  const resumePoint = keepResumePoint(needs, runner);
  const setUps = keepSetUps(needs, runner);
  const cuts = createCuts(needs);
  const cueing = createCueing({ ...needs, cuts }, runner, resumePoint, setUps);
  const inTurn = createSerialQueue();
  const startTasks = new Set<() => Promise<void>>();
  const snapshot = runner.store.getState;
  const runsHere = () => isRunning(snapshot());
  const running = createStore<ClassPlan | null>(() => null);
  /** Whether a command has come since the class was opened. */
  let isTouched = false;

  async function makeWay() {
    if (startTasks.size === 0) return;
    const done = Promise.all([...startTasks].map(async (task) => task())).catch(diagnostics.report);
    await Promise.race([done, new Promise((resolve) => setTimeout(resolve, START_TASKS_WITHIN_MS))]);
  }

  async function obey(command: ClassCommand) {
    isTouched = true;
    const before = snapshot();
    if (!before || before.state === 'ended') return;
    const isPlay = command.type === 'play' || command.type === 'toggle';
    if (!isPlay && command.type !== 'go-now') {
      runner.dispatchNow({ command });
      return setUps.saveIfChanged(before);
    }
    // Settled by what the user saw, or a press could meet a stop just reached and start the next track.
    if (isPlay && isSounding(before)) {
      if (command.type === 'toggle') runner.dispatchNow({ command: { type: 'pause' } });
      return;
    }

    if (!runsHere()) await makeWay();
    const refusal = await audioSession.claim();
    if (refusal) throw new UserError(WHY_REFUSED[refusal]);
    runner.dispatchNow({ command: isPlay ? { type: 'play' } : command });
    if (!runsHere()) audioSession.end();
  }

  const send = (command: ClassCommand): Promise<void> =>
    inTurn(() => obey(command)).catch((error) => {
      const until = whenState(runner.store, (later) => !waitsForPlay(later));
      notify({ tone: 'error', title: 'The music cannot start', detail: messageOf(error), until });
    });

  function keepCuedClassFresh() {
    const cueAgain = () => void inTurn(cueing.cueAgain);
    const followEdits = () => snapshot()?.state === 'idle' && void inTurn(cueing.followEdits);
    // Analysis is no edit: it must not move a class that the user has begun to set up.
    let findingsTimer: ReturnType<typeof setTimeout> | undefined;
    function followFindings() {
      findingsTimer = undefined;
      if (!isTouched) followEdits();
    }
    db.tables.subscribe((tables, before) => {
      if (snapshot()?.state !== 'idle') return;
      if (differOnlyInFindings(tables, before))
        findingsTimer ??= setTimeout(followFindings, GATHER_FINDINGS_MS);
      else followEdits();
    });
    resumePoint.offer.subscribe((point, before) => point && !before && cueAgain());
    resumePoint.inOtherTab.subscribe((plan) => plan || cueAgain());
    // A saved place and a set-up lapse after an hour, also in a class that is left cued.
    let lapseTimer: ReturnType<typeof setTimeout> | undefined;
    runner.store.subscribe((cued) => {
      clearTimeout(lapseTimer);
      if (cued?.state === 'idle') lapseTimer = setTimeout(cueAgain, SILENCE_LIMIT_MS);
    });
  }

  const noteRunning = () =>
    running.setState(runsHere() ? snapshot() : resumePoint.inOtherTab.getState(), true);
  runner.store.subscribe(noteRunning);
  resumePoint.inOtherTab.subscribe((plan, before) => {
    noteRunning();
    if (plan && !before) void makeWay();
  });
  keepCuedClassFresh();
  keepCuts({ ...needs, cuts, runner, resumePoint, inTurn });
  lookAhead(needs, runner);
  announce(needs, runner);
  const teaching = recordTeaching(needs, runner, resumePoint);
  player.listen((seen) => {
    runner.dispatch({ seen });
    settleInStop(player, snapshot(), seen);
    resumePoint.saveIfDue();
    teaching.noteProgress();
  }, runner.tick);
  audioSession.listen({
    onCommand: send,
    onInterruption: (reason) => {
      // In this order, so that nothing the player has to say can make a sound first.
      runner.dispatch({ seen: { type: 'interruption', reason } });
      player.refresh();
    },
    onWaiting: runner.passTime,
  });

  return {
    /** Null until a class is cued. */
    store: runner.store as Omit<StoreApi<ClassSnapshot | null>, 'setState'>,
    /** Never rejects. A Play that the system refuses shows a toast and leaves the state as it was. */
    send,
    /** A Play that rejects if the system refuses the sound, in place of the toast. */
    play: () => inTurn(() => obey({ type: 'play' })),
    canSetVolume: needs.canSetVolume,
    /**
     * Makes a playlist ready and silent, at its saved place if it has one.
     * Rejects if it cannot play, and otherwise if another class is unfinished.
     */
    cue(playlistId: string) {
      isTouched = false;
      return inTurn(() => cueing.cue(playlistId));
    },
    /** Cues and plays. Also rejects if the system refuses the sound. */
    start: (playlistId: string) => inTurn(() => cueing.cue(playlistId).then(() => obey({ type: 'play' }))),
    /** Cues from the start in place of the unfinished class, which ends only if this one can play. Ask first. */
    replace: (playlistId: string) => inTurn(() => cueing.replace(playlistId)),

    resumeOffer: resumePoint.offer,
    /** Ask first. */
    declineResume: () => inTurn(cueing.declineResume),
    async resume() {
      await inTurn(async () => {
        if (runsHere()) return;
        const point = await resumePoint.current();
        if (!point) throw new UserError('That class is over.');
        await cueing.cueResumePoint(point);
      });
      await send({ type: 'play' });
    },

    /** `task` runs before each class takes the sound. One that fails or hangs does not stop the class. */
    beforeStart(task: () => Promise<void>): () => void {
      startTasks.add(task);
      return () => void startTasks.delete(task);
    },
    /** The class that is running, here or in another browser tab. */
    running: running as Omit<typeof running, 'setState'>,
    isRunning: () => running.getState() !== null,
    usesTrack: (trackId: string): boolean =>
      !!running.getState()?.order.some((track) => track.trackId === trackId),
    /** Resolves once no class is running, and rejects if `signal` aborts first. */
    whenIdle: (signal?: AbortSignal) => whenState(running, (plan) => !plan, signal),
  };
}

export type ClassService = ReturnType<typeof createClassService>;
