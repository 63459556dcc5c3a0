import { followReorder, formatsOf, standAlone } from '../core/playlist/formats';
import { freeName, withSuffix } from '../core/playlist/names';
import { playlistProblem } from '../core/playlist/validate';
import type { Batch } from '../database/batch';
import type { Playlist } from '../types/playlist';
import type { Tables } from '../types/records';
import { UserError } from '../utils/errors';
import { newId } from '../utils/ids';
import type { CommonNeeds } from './needs';

export function createPlaylistService({ db }: Pick<CommonNeeds, 'db'>) {
  const withStored = <T>(id: string, change: (batch: Batch, stored: Playlist, all: Playlist[]) => T) =>
    db.write((batch, { playlists }) => {
      const stored = playlists.get(id);
      if (!stored) throw new UserError('This playlist has been deleted.');
      return change(batch, stored, [...playlists.values()]);
    });

  function store(batch: Batch, draft: Playlist, playlists: Tables['playlists']) {
    const problem = playlistProblem(draft, playlists.values());
    if (problem) throw new UserError(problem);
    batch.put('playlists', { ...draft, name: draft.name.trim() });

    const before = playlists.get(draft.id) ?? draft;
    for (const format of formatsOf(draft.id, playlists.values())) {
      const reordered = followReorder(format, before, draft);
      if (reordered !== format) batch.put('playlists', reordered);
    }
  }

  return {
    save: (draft: Playlist) => db.write((batch, { playlists }) => store(batch, draft, playlists)),

    /** Saves the parent too, since the format refers to its entries. */
    addFormat: (parent: Playlist, format: Playlist) =>
      db.write((batch, { playlists }) => {
        store(batch, parent, playlists);
        batch.put('playlists', { ...format, name: freeName(format, [...playlists.values(), parent]) });
      }),

    setFavourite: (id: string, favourite: boolean) =>
      withStored(id, (batch, stored) => batch.put('playlists', { ...stored, favourite })),

    archive: (id: string) =>
      withStored(id, (batch, stored) => batch.put('playlists', { ...stored, archived: true })),

    /** Gives the name it came back under. */
    restore: (id: string) =>
      withStored(id, (batch, stored, all) => {
        const name = freeName(stored, all);
        batch.put('playlists', { ...stored, name, archived: false });
        return name;
      }),

    /** Gives the copy's id. */
    duplicate: (id: string) =>
      withStored(id, (batch, stored, all) => {
        const copy = { ...stored, id: newId(), name: withSuffix(stored.name, ' copy') };
        batch.put('playlists', { ...copy, name: freeName(copy, all), favourite: false, archived: false });
        return copy.id;
      }),

    remove: (id: string) =>
      withStored(id, (batch, stored, all) => {
        batch.remove('playlists', id);
        for (const format of formatsOf(id, all)) batch.put('playlists', standAlone(format, stored));
      }),
  };
}
