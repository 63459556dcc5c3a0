import { createStore } from 'zustand/vanilla';
import { SILENCE_LIMIT_MS } from '../../core/class/machine';
import { placeAt } from '../../core/class/session';
import { isRunning, isSounding } from '../../core/class/snapshot';
import type { Preferences } from '../../ports/records';
import type { ClassPlace, ClassPlan, ClassSnapshot, ResumePoint } from '../../types/class';
import { jsonIn } from '../../utils/json';
import { createSerialQueue } from '../../utils/serial';
import type { CommonNeeds } from '../needs';
import type { Runner, RunnerNeeds } from './runner';

// Apart, because the plan is large and rarely changes while the place is written every few seconds.
const PLAN_KEY = 'eightahead.class.plan';
const PLACE_KEY = 'eightahead.class.place';
const SAVE_EVERY_MS = 3000;

/** For a plan saved by version 1, which played every song whole and as it is. */
const UNSHAPED = { fromMs: 0, rate: 1, plannedRate: 1, isAtClassTempo: false, gain: 1, cut: null, slot: '' };

/** Of the class that is running in any tab, or that a killed app left. */
export async function savedPlan(preferences: Preferences): Promise<ClassPlan | undefined> {
  const plan = jsonIn(await preferences.getItem(PLAN_KEY)) as ClassPlan | undefined;
  return plan && { ...plan, order: plan.order.map((track) => ({ ...UNSHAPED, ...track })) };
}

export type ResumeNeeds = Pick<CommonNeeds, 'preferences'> & RunnerNeeds;

/** Keeps on disk where the running class is, and offers what the last run of the app left there. */
export function keepResumePoint(needs: ResumeNeeds, { store }: Runner) {
  const { preferences, audioSession, now, diagnostics } = needs;
  const offer = createStore<ResumePoint | null>(() => null);
  const inOtherTab = createStore<ClassPlan | null>(() => null);
  const inTurn = createSerialQueue();
  const write = (task: () => Promise<void>) => inTurn(task).catch(diagnostics.report);
  let savedAt = 0;

  async function read(): Promise<ResumePoint | null> {
    const [plan, place] = await Promise.all([savedPlan(preferences), preferences.getItem(PLACE_KEY)]);
    const saved = jsonIn(place) as { place: ClassPlace; savedAt: number } | undefined;
    if (!plan || !saved || isRunning(store.getState())) return null;
    return now() - saved.savedAt < SILENCE_LIMIT_MS ? { plan, place: saved.place } : null;
  }

  function savePlace(snapshot: ClassSnapshot) {
    savedAt = now();
    const json = JSON.stringify({ place: placeAt(snapshot, savedAt), savedAt });
    void write(() => preferences.setItem(PLACE_KEY, json));
  }

  function forget() {
    offer.setState(null, true);
    return write(async () => {
      await preferences.removeItem(PLACE_KEY);
      await preferences.removeItem(PLAN_KEY);
    });
  }

  store.subscribe((snapshot, before) => {
    // Also at the start, so that a kill between two writes cannot pair this plan with another class's place.
    if (isRunning(snapshot) !== isRunning(before)) void forget();
    if (!snapshot || !isRunning(snapshot)) return;
    const { playlistId, playlistName, order } = snapshot;
    if (!isRunning(before) || order !== before?.order) {
      void write(() => preferences.setItem(PLAN_KEY, JSON.stringify({ playlistId, playlistName, order })));
    }
    if (snapshot.volume === before?.volume) savePlace(snapshot);
  });

  audioSession.watchOtherTabs((hasClass) =>
    inTurn(async () => {
      const point = await read();
      offer.setState(hasClass ? null : point, true);
      inOtherTab.setState(hasClass && point ? point.plan : null, true);
    }).catch(diagnostics.report),
  );

  return {
    offer,
    /** The class that another browser tab is running. */
    inOtherTab,
    read: () => inTurn(read),
    /** The offer, unless it has lapsed since it was made. */
    current: (): Promise<ResumePoint | null> =>
      inTurn(async () => {
        if (offer.getState()) offer.setState(await read(), true);
        return offer.getState();
      }),
    forget,
    /** Called on the player's own reports, which go on while timers are stopped. */
    saveIfDue() {
      const snapshot = store.getState();
      if (snapshot && isSounding(snapshot) && Math.abs(now() - savedAt) >= SAVE_EVERY_MS) savePlace(snapshot);
    },
  };
}

export type ResumeKeeper = ReturnType<typeof keepResumePoint>;
