import { createStore } from 'zustand/vanilla';
import type { Database } from '../database';
import type { Batch } from '../database/batch';
import type { Tables } from '../types/records';
import { DEFAULT_SETTINGS, SETTINGS_ID, type Settings } from '../types/settings';

const settingsIn = ({ settings }: Tables): Settings => ({
  ...DEFAULT_SETTINGS,
  ...settings.get(SETTINGS_ID),
});

/** Takes those of `offered` that the user has not chosen on this device. */
export const adoptSettings = (batch: Batch, { settings }: Tables, offered: Partial<Settings>): void =>
  batch.keep('settings', { id: SETTINGS_ID, ...offered, ...settings.get(SETTINGS_ID) });

export function createSettings(db: Database) {
  const store = createStore(() => settingsIn(db.tables.getState()));
  db.tables.subscribe((tables, before) => {
    if (tables.settings !== before.settings) store.setState(settingsIn(tables));
  });

  return {
    store,
    change: (changes: Partial<Settings>) =>
      db.write((batch, { settings }) =>
        batch.keep('settings', { id: SETTINGS_ID, ...settings.get(SETTINGS_ID), ...changes }),
      ),
  };
}

export type SettingsService = ReturnType<typeof createSettings>;
