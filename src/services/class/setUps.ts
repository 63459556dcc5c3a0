import { SILENCE_LIMIT_MS } from '../../core/class/machine';
import { setUpOf } from '../../core/class/setUp';
import type { ClassSetUp, ClassSnapshot } from '../../types/class';
import { jsonIn } from '../../utils/json';
import { createSerialQueue } from '../../utils/serial';
import type { ResumeNeeds } from './resume';
import type { Runner } from './runner';

const keyOf = (playlistId: string) => `eightahead.class.set-up.${playlistId}`;

/** Keeps on disk what the instructor has set for each class, from before its Play until it ends. */
export function keepSetUps({ preferences, now, diagnostics }: ResumeNeeds, { store }: Runner) {
  const inTurn = createSerialQueue();
  let newestJson = '';

  const forget = (playlistId: string) =>
    inTurn(() => preferences.removeItem(keyOf(playlistId))).catch(diagnostics.report);

  store.subscribe((snapshot) => snapshot?.state === 'ended' && void forget(snapshot.playlistId));

  return {
    forget,

    /** One that is an hour old is dropped, unless its class has begun. */
    read: (playlistId: string, hasBegun: boolean): Promise<ClassSetUp | void> =>
      inTurn(async () => {
        const saved = jsonIn(await preferences.getItem(keyOf(playlistId)));
        if (!saved) return;
        const { savedAt, ...setUp } = saved as ClassSetUp & { savedAt: number };
        if (hasBegun || now() - savedAt < SILENCE_LIMIT_MS) return setUp;
        await preferences.removeItem(keyOf(playlistId));
      }).catch(diagnostics.report),

    saveIfChanged(before: ClassSnapshot) {
      const setUp = setUpOf(store.getState() ?? before);
      if (JSON.stringify(setUp) === JSON.stringify(setUpOf(before))) return;
      const json = (newestJson = JSON.stringify({ ...setUp, savedAt: now() }));
      inTurn(async () => {
        // A sliding finger changes the volume faster than a disk writes.
        if (json === newestJson) await preferences.setItem(keyOf(before.playlistId), json);
      }).catch(diagnostics.report);
    },
  };
}

export type SetUps = ReturnType<typeof keepSetUps>;
