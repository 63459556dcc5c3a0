import type { Tables } from '../../types/records';
import { trackFor } from '../library/match';
import { baseOf } from './assemble';
import { forwarded } from './forwards';

function canPlay(playlistId: string, tables: Tables): boolean {
  const base = baseOf(forwarded(playlistId, tables.forwards, tables.releasePlaylists), tables);
  if (!base || tables.releasePlaylists.has(base.id)) return !!base && !base.hidden;
  return base.entries.filter((entry) => trackFor(entry, tables)).length > base.entries.length / 2;
}

/** The playlists whose release was deleted elsewhere, while this device has that release or most of its music. */
export const deletedOnlyElsewhere = (tables: Tables): string[] =>
  [...tables.playlistEdits.values()]
    .filter(({ playlistId, set }) => set.releaseDeleted && canPlay(playlistId, tables))
    .map(({ playlistId }) => playlistId);
