import { z } from 'zod';
import { id } from '../types/fields';
import { settingsSchema } from '../types/settings';
import { derivedId } from '../utils/ids';
import { jsonIn } from '../utils/json';
import type { CommonNeeds } from './needs';
import { adoptSettings } from './settings';

const KEY = 'eightahead.settings';

const schema = settingsSchema.extend({ recentPlaylistIds: z.array(id) }).partial();

/** Moves what version 1 kept in the preferences into the database. */
export async function upgradeSettings({ db, preferences }: Pick<CommonNeeds, 'db' | 'preferences'>) {
  const old = schema.safeParse(jsonIn((await preferences.getItem(KEY)) ?? '')).data;
  if (!old) return;
  const { recentPlaylistIds = [], ...settings } = old;
  const isStored = await db.writeEvenIfFull((batch, tables) => {
    adoptSettings(batch, tables, settings);
    // It knew only the order in which playlists were last started. Dates in 1970 keep that order.
    for (const [index, playlistId] of recentPlaylistIds.entries()) {
      const startedAt = new Date(recentPlaylistIds.length - index).toISOString();
      batch.derive('taughtClasses', {
        id: derivedId(playlistId, 'taught'),
        playlistId,
        startedAt,
        trackIds: [],
      });
    }
  });
  if (isStored) await preferences.removeItem(KEY);
}
