import { createStore } from 'zustand/vanilla';
import type { Preferences } from '../ports/records';
import type { Settings } from '../types/settings';
import { createSerialQueue } from '../utils/serial';

const KEY = 'eightahead.settings';
const DEFAULTS: Settings = {
  headsUpSec: 20,
  syncPlatformDrive: false,
  diagnosticsOptIn: false,
  recentPlaylistIds: [],
};

export async function openSettings(preferences: Preferences) {
  const read = async (): Promise<Settings> => ({
    ...DEFAULTS,
    ...(JSON.parse((await preferences.getItem(KEY)) ?? '{}') as Partial<Settings>),
  });
  const stored = await read();
  const store = createStore<Settings>(() => stored);
  const inTurn = createSerialQueue();

  return {
    store,
    change: (changes: Partial<Settings>) =>
      inTurn(async () => {
        // Read again, since another browser tab may have changed a different setting.
        const next = { ...(await read()), ...changes };
        await preferences.setItem(KEY, JSON.stringify(next));
        store.setState(next);
      }),
  };
}

export type SettingsService = Awaited<ReturnType<typeof openSettings>>;
