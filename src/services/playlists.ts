import { songKey, unsettledSongs } from '../core/library/match';
import { baseOf, deletedPlaylists } from '../core/playlist/assemble';
import { deletedOnlyElsewhere } from '../core/playlist/deletedReleases';
import { entryEditsBetween, playlistEdit, playlistEditsBetween } from '../core/playlist/edits';
import { formatsOf } from '../core/playlist/formats';
import { freeName, withSuffix } from '../core/playlist/names';
import { withSwappedParts } from '../core/playlist/swappedParts';
import { entryCountProblem, playlistProblem } from '../core/playlist/validate';
import type { Batch } from '../database/batch';
import type { Playlist, PlaylistEdit } from '../types/playlist';
import type { Tables } from '../types/records';
import type { Song } from '../types/track';
import { UserError } from '../utils/errors';
import { newId } from '../utils/ids';
import type { Diagnostics } from './diagnostics';
import type { CommonNeeds } from './needs';

type Needs = Pick<CommonNeeds, 'db' | 'now'> & { diagnostics: Pick<Diagnostics, 'report'> };

function existing(id: string, { playlists }: Tables): Playlist {
  const playlist = playlists.get(id);
  if (!playlist) throw new UserError('This playlist has been deleted.');
  return playlist;
}

export function createPlaylistService({ db, now, diagnostics }: Needs) {
  const set = (id: string, change: PlaylistEdit['set']) =>
    db.write((batch, tables) =>
      batch.author('playlistEdits', playlistEdit(id, change), existing(id, tables)),
    );

  function store(batch: Batch, tables: Tables, typed: Playlist, opened: Playlist) {
    const draft = { ...typed, name: typed.name.trim() };
    const isNew = !baseOf(draft.id, tables);
    const problem = playlistProblem(
      draft,
      isNew || draft.name !== opened.name ? tables.playlists.values() : [],
    );
    if (problem) throw new UserError(problem);
    if (isNew) return batch.author('playlistBases', draft);

    const parent = tables.playlists.get(draft.parentId ?? '');
    for (const edit of playlistEditsBetween(opened, draft, parent))
      batch.author('playlistEdits', edit, opened);

    const lastTurn = [...tables.entryEdits.values()].reduce(
      (last, { add }) => Math.max(last, add?.turn ?? 0),
      now(),
    );
    function storeEntries(before: Playlist, after: Playlist) {
      for (const edit of entryEditsBetween(before, after, lastTurn + 1))
        batch.author('entryEdits', edit, before);
    }
    storeEntries(opened, draft);
    for (const format of formatsOf(draft.id, tables.playlists.values()))
      storeEntries(format, withSwappedParts(format, opened, draft, tables));
  }

  // Once a song has been found by name it keeps that track, so that importing a namesake cannot silence it.
  const settleClearMatches = () =>
    db
      .write((batch, tables) => {
        for (const { song, matches } of unsettledSongs(tables)) {
          if (matches.length === 1) batch.keep('songChoices', { id: songKey(song), trackId: matches[0].id });
        }
      })
      .catch(diagnostics.report);

  const listWhatPlaysHere = () =>
    db
      .writeEvenIfFull((batch, tables) => {
        for (const id of deletedOnlyElsewhere(tables))
          batch.derive('playlistEdits', playlistEdit(id, { releaseDeleted: false }));
      })
      .catch(diagnostics.report);

  void listWhatPlaysHere();
  db.tables.subscribe((tables, before) => {
    if (tables.tracks === before.tracks && tables.playlists === before.playlists) return;
    void listWhatPlaysHere();
    void settleClearMatches();
  });

  return {
    /** Stores only how `draft` differs from `opened`, so that what was changed elsewhere meanwhile holds. */
    save: (draft: Playlist, opened = draft) =>
      db.write((batch, tables) => store(batch, tables, draft, opened)),

    /** Saves the parent too, since the format refers to its entries. */
    addFormat: (format: Playlist, parent: Playlist, opened = parent) =>
      db.write((batch, tables) => {
        store(batch, tables, parent, opened);
        batch.author('playlistBases', format);
      }),

    setFavourite: (id: string, favourite: boolean) => set(id, { favourite }),
    archive: (id: string) => set(id, { archived: true }),

    /** Gives the name it came back under. */
    async unarchive(id: string) {
      await set(id, { archived: false });
      return existing(id, db.tables.getState()).name;
    },

    /** Gives the copy's id. */
    duplicate: (id: string) =>
      db.write((batch, tables) => {
        const original = existing(id, tables);
        // What two devices have added can together be too much.
        const problem = entryCountProblem(original.entries.length);
        if (problem) throw new UserError(problem);
        const copy = { ...original, id: newId(), name: withSuffix(original.name, ' copy') };
        const name = freeName(copy, tables.playlists.values());
        const follows = original.follows.filter((thing) => thing !== 'name');
        batch.author('playlistBases', { ...copy, name, follows, favourite: false, archived: false });
        return copy.id;
      }),

    remove: (id: string) => set(id, { deleted: true }),

    isDeleted: (id: string): boolean => {
      const tables = db.tables.getState();
      return !tables.playlists.has(id) && deletedPlaylists(tables).some((playlist) => playlist.id === id);
    },

    undelete: (ids: readonly string[]) =>
      db.write((batch) =>
        ids.forEach((id) => batch.author('playlistEdits', playlistEdit(id, { deleted: false }))),
      ),

    /** Settles which of several equal tracks plays a song on this device. */
    chooseTrack: (song: Song, trackId: string) =>
      db.write((batch) => batch.keep('songChoices', { id: songKey(song), trackId })),
  };
}
