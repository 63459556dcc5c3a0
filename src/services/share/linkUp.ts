import { waitingMatches } from '../../core/share/match';
import type { Batch } from '../../database/batch';
import type { Tables } from '../../types/records';

/** `trackIds` is keyed by entry id. */
export function linkEntries(
  batch: Batch,
  { playlists }: Tables,
  trackIds: ReadonlyMap<string, string>,
): void {
  for (const playlist of playlists.values()) {
    if (!playlist.entries.some((entry) => trackIds.has(entry.id))) continue;
    const entries = playlist.entries.map((entry) => ({
      ...entry,
      trackId: entry.trackId ?? trackIds.get(entry.id) ?? null,
    }));
    batch.put('playlists', { ...playlist, entries });
  }
}

/** Links the entries that have one best match. Ties are left for the user. */
export function linkUp(batch: Batch, tables: Tables): void {
  const clear = waitingMatches(tables).filter(({ matches }) => matches.length === 1);
  if (clear.length === 0) return;
  linkEntries(batch, tables, new Map(clear.map(({ entry, matches }) => [entry.id, matches[0].id])));
}
