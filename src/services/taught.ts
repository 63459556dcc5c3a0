import type { TaughtClass } from '../types/taught';
import { derivedId } from '../utils/ids';
import type { Diagnostics } from './diagnostics';
import type { CommonNeeds } from './needs';

type Needs = Pick<CommonNeeds, 'db' | 'settings'> & { diagnostics: Pick<Diagnostics, 'report'> };

/** Past classes. `services/class/teaching` records them. */
export async function openTaught({ db, settings, diagnostics }: Needs) {
  /** Version 1 kept only the order in which playlists were last started. Dates in 1970 keep that order. */
  async function takeOver(playlistIds: string[]) {
    await db.write((batch) =>
      playlistIds.forEach((playlistId, index) => {
        const startedAt = new Date(playlistIds.length - index).toISOString();
        batch.derive('taughtClasses', {
          id: derivedId(playlistId, 'taught'),
          playlistId,
          startedAt,
          trackIds: [],
        });
      }),
    );
    await settings.change({ recentPlaylistIds: undefined });
  }

  const { recentPlaylistIds } = settings.store.getState();
  if (recentPlaylistIds) await takeOver(recentPlaylistIds).catch(diagnostics.report);

  return {
    setForgotten: (taught: TaughtClass, forgotten: boolean) =>
      db.write((batch, { taughtClasses }) =>
        batch.author('taughtClasses', { ...(taughtClasses.get(taught.id) ?? taught), forgotten }),
      ),
  };
}
