import { z } from 'zod';
import { text, time } from '../../types/fields';
import { correctionSchema } from '../../types/learning';
import { playlistSchema } from '../../types/playlist';
import { byId } from '../../utils/ids';
import { playlistEdit } from '../playlist/edits';
import { sameAsParent } from '../playlist/formats';
import type { SyncedLists } from './tables';

/** The collections of version 1 that have changed since, in its database and its sync file alike. */
export const VERSION_1 = {
  playlists: playlistSchema.extend({ follows: playlistSchema.shape.follows.default([]) }),
  corrections: correctionSchema.extend({ text: text.nullable().optional() }),
  tombstones: z.object({
    id: z.string().regex(/^(playlists|notes|learned|corrections|progress)\/[^/]{1,100}$/),
    updatedAt: time,
  }),
};

type Version1 = { [C in keyof typeof VERSION_1]: z.infer<(typeof VERSION_1)[C]>[] } & Pick<
  SyncedLists,
  'notes' | 'learned' | 'progress'
>;

/** Every record keeps its stamp, so upgrading one device never overrules another. */
export function fromVersion1(old: Version1): SyncedLists {
  const deletedFrom = <Blank>(collection: string, blank: Blank) =>
    old.tombstones
      .filter(({ id }) => id.startsWith(`${collection}/`))
      .map(({ id, updatedAt }) => ({ id: id.split('/')[1], releaseId: '', ...blank, updatedAt }));
  const playlists = byId(old.playlists);
  const corrections = [
    ...deletedFrom('corrections', { text: null, startMs: null, skipped: false }),
    ...old.corrections,
  ];

  return {
    playlistBases: old.playlists.map((playlist) => {
      const parent = playlists.get(playlist.parentId ?? '');
      return parent ? { ...playlist, follows: sameAsParent(playlist, parent) } : playlist;
    }),
    playlistEdits: deletedFrom('playlists', {}).map(({ id, updatedAt }) => ({
      ...playlistEdit(id, { deletedInVersion1: true }),
      updatedAt,
    })),
    notes: [...deletedFrom('notes', { text: '' }), ...(old.notes ?? [])],
    learned: [...deletedFrom('learned', { learned: false }), ...(old.learned ?? [])],
    wordings: corrections.flatMap(({ id, releaseId, text, updatedAt }) =>
      text === undefined ? [] : { id, releaseId, text, updatedAt },
    ),
    corrections: corrections.map(({ text, ...correction }) => correction),
    progress: old.progress,
  };
}
