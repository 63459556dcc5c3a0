import { createStore } from 'zustand/vanilla';
import { SILENCE_LIMIT_MS, step, type ClassEvent } from '../../core/class/machine';
import { mixAt } from '../../core/class/mix';
import type { Session } from '../../core/class/session';
import { isRunning, isSounding } from '../../core/class/snapshot';
import { nowPlaying } from '../../core/class/wording';
import type { ClassSnapshot } from '../../types/class';
import type { CommonNeeds } from '../needs';
import type { Diagnostics } from '../diagnostics';
import { drive, setMix } from './drive';
import type { ReadyPlan } from './media';

/** A browser does not smooth the steps of a volume, and its player ticks only four times a second. */
const GLIDE_STEP_MS = 10;
const LONGEST_TICK_MS = 300;

export type RunnerNeeds = Pick<CommonNeeds, 'player' | 'audioSession' | 'settings' | 'now'> & {
  diagnostics: Pick<Diagnostics, 'report'>;
};

/** Runs the state machine against the player. All of it is synchronous, so nothing comes between the two. */
export function createRunner({ player, audioSession, settings, now, diagnostics }: RunnerNeeds) {
  const store = createStore<ClassSnapshot | null>(() => null);
  let session: Session | null = null;
  /** What the player is known to be doing. */
  let driven: Session | null = null;
  let uris: ReadyPlan['uris'] = new Map();
  let silenceTimer: ReturnType<typeof setTimeout> | undefined;
  let glideTimer: ReturnType<typeof setTimeout> | undefined;
  const tasks: (() => void)[] = [];

  // The player can report while it is being driven. That report waits until the change is complete.
  function inOrder(task: () => void) {
    if (tasks.push(task) > 1) return;
    for (; tasks.length > 0; tasks.shift()) guarded(tasks[0]);
  }

  function guarded(task: () => void) {
    try {
      task();
    } catch (error) {
      diagnostics.report(error);
    }
  }

  function drivePlayer(next: Session) {
    try {
      drive(player, uris, next, driven, now());
      driven = next;
    } catch (error) {
      driven = null;
      diagnostics.report(error);
      if (isSounding(next)) dispatch({ seen: { type: 'interruption', reason: 'player-lost' } });
    }
  }

  function tellSystem(next: Session, before: Session | null) {
    if (isRunning(next)) {
      const card = nowPlaying(next, now());
      audioSession.show({ ...card, coverUri: uris.get(card.coverUri ?? '') ?? null });
    } else if (isRunning(before)) {
      audioSession.end();
    }
  }

  function become(next: Session, before: Session | null) {
    session = next;
    drivePlayer(next);
    tickWhileGliding();
    if (next.volume === before?.volume) guarded(() => tellSystem(next, before));
    if (next.silentSince !== before?.silentSince || !isRunning(next)) {
      clearTimeout(silenceTimer);
      if (isRunning(next) && next.silentSince !== null)
        silenceTimer = setTimeout(passTime, SILENCE_LIMIT_MS + 1000);
    }
    store.setState(next, true);
  }

  function dispatch(event: ClassEvent) {
    const load = session?.load;
    inOrder(() => {
      const isInterruption = 'seen' in event && event.seen.type === 'interruption';
      if (isInterruption) guarded(player.silence);
      const isAboutOldQueue = 'seen' in event && !isInterruption && load !== session?.load;
      if (!session || isAboutOldQueue) return;
      const next = step(session, event, {
        now: now(),
        headsUpMs: settings.store.getState().headsUpSec * 1000,
      });
      if (next !== session) become(next, session);
    });
  }

  const passTime = () => dispatch({ seen: { type: 'time-passed' } });

  function tick() {
    passTime();
    inOrder(() => {
      if (driven && isSounding(driven)) setMix(player, uris, driven, now());
      tickWhileGliding();
    });
  }

  function tickWhileGliding() {
    clearTimeout(glideTimer);
    if (!driven || !isSounding(driven)) return;
    const isGliding = mixAt(driven, now()).volume !== mixAt(driven, now() + LONGEST_TICK_MS).volume;
    if (isGliding) glideTimer = setTimeout(tick, GLIDE_STEP_MS);
  }

  return {
    store,
    tick,
    dispatch,
    /** For an event from outside the player, which must meet the position as it is now. */
    dispatchNow(event: ClassEvent) {
      guarded(player.refresh);
      dispatch(event);
    },
    passTime,
    /** Only while no class is running. */
    cue(cued: Session, addresses: ReadyPlan['uris']) {
      inOrder(() => {
        uris = addresses;
        driven = null;
        become(cued, null);
      });
    },
    uncue() {
      session = driven = null;
      player.unload();
      store.setState(null, true);
    },
  };
}

export type Runner = ReturnType<typeof createRunner>;
