import { createStore } from 'zustand/vanilla';
import { CloudError, failedAs } from '../../core/cloud/errors';
import type { CloudStore } from '../../ports/cloud';
import { CLOUD_IDS, type CloudConnection, type CloudId, type SyncActivity } from '../../types/cloud';
import { SYNCED_COLLECTIONS } from '../../types/records';
import { messageOf } from '../../utils/errors';
import { newId } from '../../utils/ids';
import { createSerialQueue } from '../../utils/serial';
import type { ClassService } from '../class';
import type { CommonNeeds } from '../needs';
import type { Diagnostics } from '../diagnostics';
import { createExchange } from './exchange';
import { createSchedule } from './schedule';

const DEVICE_KEY = 'eightahead.deviceId';
// Progress changes all through a study session, so it waits for the next round.
const URGENT = SYNCED_COLLECTIONS.filter((collection) => collection !== 'progress');

export type SyncNeeds = Pick<
  CommonNeeds,
  'db' | 'settings' | 'preferences' | 'now' | 'cloudAccounts' | 'onChanceToSync'
> & {
  liveClass: Pick<ClassService, 'whenIdle'>;
  diagnostics: Pick<Diagnostics, 'report'>;
};

/** Keeps one schedule of sync going for each connection that is stored. */
export function createSync(needs: SyncNeeds) {
  const { db, settings, preferences, liveClass, diagnostics } = needs;
  const activity = createStore<Partial<Record<CloudId, SyncActivity>>>(() => ({}));
  const links = new Map<CloudId, ReturnType<typeof startLink>>();
  const inTurn = createSerialQueue();

  const deviceId = () =>
    inTurn(async () => {
      const stored = await preferences.getItem(DEVICE_KEY);
      if (stored) return stored;
      const id = newId();
      await preferences.setItem(DEVICE_KEY, id);
      return id;
    });

  function startLink(id: CloudId, store: CloudStore, folderPath: string) {
    const ending = new AbortController();
    const { signal } = ending;
    const whenAllowed = () => liveClass.whenIdle(signal);
    const exchange = createExchange({ db, store, folderPath, whenAllowed });
    const show = (state?: SyncActivity) => signal.aborted || activity.setState({ [id]: state });
    const record = (outcome: Partial<CloudConnection>) =>
      db.write((batch, { connections }) => {
        const connection = connections.get(id);
        if (connection && !signal.aborted) batch.keep('connections', { ...connection, ...outcome });
      });

    const schedule = createSchedule(needs.now, async () => {
      try {
        await whenAllowed();
        show('syncing');
        const error = await exchange(await deviceId());
        await record({ error, lastSync: new Date(needs.now()).toISOString() });
        show();
      } catch (error) {
        if (!(error instanceof CloudError || signal.aborted)) diagnostics.report(error);
        await record({ error: messageOf(error) }).catch(diagnostics.report);
        show(failedAs(error, 'refused') ? 'refused' : 'retrying');
        throw error;
      }
    });

    function stop() {
      show();
      ending.abort();
      schedule.stop();
      links.delete(id);
    }
    schedule.soon();
    return { ...schedule, stop, folderPath };
  }

  function followConnections() {
    for (const id of CLOUD_IDS) {
      const connection = db.tables.getState().connections.get(id);
      const switchedOn = id !== 'platformDrive' || settings.store.getState().syncPlatformDrive;
      const folderPath =
        connection?.connected && switchedOn ? (connection.folderPath ?? undefined) : undefined;
      const store = needs.cloudAccounts[id]?.store;
      if (!store || links.get(id)?.folderPath === folderPath) continue;
      links.get(id)?.stop();
      if (folderPath !== undefined) links.set(id, startLink(id, store, folderPath));
    }
  }

  followConnections();
  settings.store.subscribe(followConnections);
  db.tables.subscribe((tables, before) => {
    if (tables.connections !== before.connections) followConnections();
    if (URGENT.some((name) => tables[name] !== before[name])) links.forEach((link) => link.soon());
  });
  needs.onChanceToSync(() => links.forEach((link) => link.now()));

  return {
    activity,
    syncNow: (id: CloudId): void => links.get(id)?.now(),
    /** After a sign-in, which may be to another account with other files. */
    restart(id: CloudId) {
      links.get(id)?.stop();
      followConnections();
      links.get(id)?.now();
    },
  };
}
