import { createStore } from 'zustand/vanilla';
import type { Preferences } from '../ports/records';
import { settingsSchema, type Settings } from '../types/settings';
import { jsonIn } from '../utils/json';
import { createSerialQueue } from '../utils/serial';

const KEY = 'eightahead.settings';

const settingsIn = (text: string | null) => settingsSchema.safeParse(jsonIn(text ?? '{}')).data;

export async function openSettings(preferences: Preferences) {
  const text = await preferences.getItem(KEY);
  const stored = settingsIn(text);
  if (!stored) {
    // On a full disk they stay where they are, and the next start tries again.
    await preferences
      .setItem(`${KEY}.setAside`, text ?? '')
      .then(() => preferences.removeItem(KEY))
      .catch(() => undefined);
  }
  const store = createStore<Settings>(() => stored ?? settingsSchema.parse({}));
  const inTurn = createSerialQueue();

  return {
    store,
    wereSetAside: !stored,
    change: (changes: Partial<Settings>) =>
      inTurn(async () => {
        // Read again, since another browser tab may have changed a different setting.
        const next = { ...(settingsIn(await preferences.getItem(KEY)) ?? store.getState()), ...changes };
        await preferences.setItem(KEY, JSON.stringify(next));
        store.setState(next);
      }),
  };
}

export type SettingsService = Awaited<ReturnType<typeof openSettings>>;
