import type { EntryEdit, Playlist, PlaylistEdit, PlaylistEntry } from '../../types/playlist';
import type { Records, SyncedCollection, SyncedTables, Tables } from '../../types/records';
import { byId } from '../../utils/ids';
import { isSameSong } from '../library/match';
import { baseOf, undeletedPlaylists } from '../playlist/assemble';
import { forwarded, idAmong } from '../playlist/forwards';
import { newerIn, type Version } from './merge';
import { isAuthored } from './stamps';

/** For each collection that can record a deletion, whether this record would take away the user's work here. */
type DeletionTests = { [C in SyncedCollection]?: (record: Records[C]) => unknown };

const TYPED = ['equipment', 'note', 'transition', 'trim', 'tempoPercent', 'intervals'] as const;

const isBlank = (value: unknown) => (value ?? '') === '';

const empties = (change: Partial<PlaylistEntry>, entry: PlaylistEntry) =>
  TYPED.some((field) => field in change && isBlank(change[field]) && !isBlank(entry[field]));

function playlistDeletions(backup: SyncedTables, tables: Tables): DeletionTests {
  // Either side may know a release's playlists and entries by earlier ids.
  const forwards = new Map([...backup.forwards, ...tables.forwards]);
  const find = <T>(among: ReadonlyMap<string, T>, id: string) => among.get(idAmong(among, id, forwards));
  const playlists = byId(undeletedPlaylists(tables));
  const editedIds = new Set(
    [...tables.entryEdits.values()].map(({ entryId }) => forwarded(entryId, forwards)),
  );

  return {
    playlistBases({ id, entries }: Playlist) {
      const held = baseOf(id, tables);
      if (!held || !isAuthored(held)) return false;
      return held.entries.some((entry) => {
        const kept = find(byId(entries), entry.id);
        return !kept || empties(kept, entry);
      });
    },

    playlistEdits({ playlistId, set }: PlaylistEdit) {
      if (set.classBpm === null) return find(playlists, playlistId)?.classBpm;
      return (set.deleted ?? set.deletedInVersion1 ?? set.releaseDeleted) && find(playlists, playlistId);
    },

    entryEdits({ playlistId, entryId, removed, set = {}, forTrackId }: EntryEdit) {
      if (!removed && !Object.values(set).some(isBlank)) return false;
      const playlist = find(playlists, playlistId);
      const entry = playlist && find(byId(playlist.entries), entryId);
      if (!entry || (forTrackId !== undefined && forTrackId !== entry.trackId)) return false;
      // An entry that is still as its release gave it is not the user's work, but taking it out was.
      const isUsersWork =
        isAuthored(baseOf(playlist.id, tables)) || editedIds.has(forwarded(entry.id, forwards));
      return isUsersWork && (removed || empties(set, entry));
    },
  };
}

function otherDeletions(tables: Tables): DeletionTests {
  const isSet = (correction?: Records['corrections']) => correction?.skipped || !isBlank(correction?.startMs);
  // A record about a song also overrules those about its other files.
  const names = [...tables.songNames.values()];
  const bpms = [...tables.songBpms.values()];
  const cues = [...tables.songCues.values()];

  return {
    songNames: (song) => !song.names && names.some((held) => held.names && isSameSong(held, song)),
    songBpms: (song) => !song.bpm && bpms.some((held) => held.bpm && isSameSong(held, song)),
    songCues: (cue) =>
      cue.words === null &&
      cues.some((held) => held.startMs === cue.startMs && held.words !== null && isSameSong(held, cue)),
    notes: ({ id, text }) => !text && tables.notes.get(id)?.text,
    learned: ({ id, learned }) => !learned && tables.learned.get(id)?.learned,
    wordings: ({ id, text }) => !text && tables.wordings.get(id)?.text,
    corrections: (correction) => !isSet(correction) && isSet(tables.corrections.get(correction.id)),
    taughtClasses: ({ id, forgotten }) => forgotten && tables.taughtClasses.has(id),
  };
}

/** What a sync would take from the backup, less whatever would delete something that the user has made here. */
export function toRestore(backup: SyncedTables, tables: Tables): Version[] {
  const tests = { ...playlistDeletions(backup, tables), ...otherDeletions(tables) };
  const deletes = <C extends SyncedCollection>(collection: C, record: Records[C]) =>
    (tests as DeletionTests)[collection]?.(record);
  return newerIn(backup, tables).filter(({ collection, record }) => !deletes(collection, record));
}
