import { INHERITED_OPTIONS, type EntryEdit, type Playlist, type PlaylistEdit } from '../../types/playlist';
import type { Records, StoredTables } from '../../types/records';
import { createCache } from '../../utils/cache';
import { byId } from '../../utils/ids';
import { isAuthored, oldestFirst } from '../sync/stamps';
import { assembleEntries, type AssembledEntries } from './assembleEntries';
import { FOLLOWS_ALL, formatName, inheritedOptions } from './formats';
import { forwarded, type Forwards } from './forwards';
import { renumberedClashes } from './names';

export const PLAYLIST_SOURCES = [
  'playlistBases',
  'releasePlaylists',
  'playlistEdits',
  'entryEdits',
  'forwards',
] as const;

type Sources = Pick<StoredTables, (typeof PLAYLIST_SOURCES)[number]>;

/** All that is stored about one playlist. */
interface History {
  base: Records['releasePlaylists'];
  edits: PlaylistEdit[];
  entryEdits: EntryEdit[];
}

interface Assembled extends AssembledEntries {
  playlist: Playlist;
  state: 'visible' | 'deleted' | 'hidden';
  /** When it last laid claim to its name. */
  namedAt: string;
}

/** This device's own copy of a release's playlist comes first, unless the other was edited since in version 1. */
export function baseOf(id: string, sources: Sources): History['base'] | undefined {
  const [own, synced] = [sources.releasePlaylists.get(id), sources.playlistBases.get(id)];
  return own && synced && synced.updatedAt > own.updatedAt ? { ...own, ...synced } : (own ?? synced);
}

function optionsAfter(base: History['base'], edits: PlaylistEdit[]) {
  const follows = new Set<string>(base.follows);
  const options: History['base'] & PlaylistEdit['set'] = { ...base };
  let namedAt = base.updatedAt;
  for (const { set, ...edit } of edits) {
    if (set.deletedInVersion1 && edit.updatedAt < base.updatedAt) continue;
    Object.assign(options, set);
    for (const option of Object.keys(set)) follows[edit.follows ? 'add' : 'delete'](option);
    if (set.name || set.archived === false || set.deleted === false) namedAt = edit.updatedAt;
  }
  return { ...options, follows: FOLLOWS_ALL.filter((thing) => follows.has(thing)), namedAt };
}

function assembleOne(history: History, parent: Assembled | undefined, forwards: Forwards): Assembled {
  const { base } = history;
  const edits = history.edits.sort(oldestFirst);
  const entryEdits = history.entryEdits.sort(oldestFirst);
  const {
    deletedInVersion1,
    deleted = deletedInVersion1,
    releaseDeleted,
    // The mark can lie under any of the ids that the playlist has had.
    hidden = edits.some(({ set }) => set.releaseDeleted),
    order,
    places,
    namedAt,
    ...own
  } = optionsAfter(base, edits);
  const standsAlone = !parent || parent.state === 'deleted';
  const followsOrder = own.follows.includes('order');
  const assembled = assembleEntries(base.entries, entryEdits, {
    order: followsOrder ? places : order,
    followsOrder,
    parent: parent && { ...parent, isDeleted: standsAlone },
    forwards,
  });
  const { entries } = assembled;
  const inherited = parent ? inheritedOptions(own, parent.playlist) : own;
  const followed = INHERITED_OPTIONS.filter((option) => own.follows.includes(option));
  const playlist: Playlist = {
    ...own,
    ...Object.fromEntries(followed.map((option) => [option, inherited[option]])),
    ...(standsAlone ? { parentId: null, follows: [] } : { parentId: parent.playlist.id }),
    // Version 1 erased what it deleted, so a format can be all that is left of its parent.
    entries: base.parentId && !parent ? entries.map((entry) => ({ ...entry, parentEntryId: null })) : entries,
    updatedAt: [base, ...edits.slice(-1), ...entryEdits.slice(-1)].sort(oldestFirst).at(-1)!.updatedAt,
  };
  const state = deleted ? 'deleted' : hidden || parent?.state === 'hidden' ? 'hidden' : 'visible';
  return { ...assembled, playlist, state, namedAt };
}

// A playlist that a write has not touched stays the same object, so that screens need not work on it again.
const cached = createCache<Assembled>();

/** Works out every playlist from its base, its edits and its parent. The order of the records does not matter. */
function assemblePlaylists(sources: Sources): Assembled[] {
  const { playlistBases, releasePlaylists, forwards } = sources;
  const idToday = (id: string) => forwarded(id, forwards, releasePlaylists);

  const histories = new Map<string, History>();
  for (const id of [...playlistBases.keys(), ...releasePlaylists.keys()]) {
    if (idToday(id) === id) histories.set(id, { base: baseOf(id, sources)!, edits: [], entryEdits: [] });
  }
  for (const edit of sources.playlistEdits.values())
    histories.get(idToday(edit.playlistId))?.edits.push(edit);
  for (const edit of sources.entryEdits.values())
    histories.get(idToday(edit.playlistId))?.entryEdits.push(edit);

  const assembled = new Map<string, Assembled | undefined>();
  function assemble(id: string): Assembled | undefined {
    const history = histories.get(id);
    if (history && !assembled.has(id)) {
      // Marked first, so that two playlists which name each other as parent cannot loop.
      assembled.set(id, undefined);
      const parent = assemble(idToday(history.base.parentId ?? ''));
      const inputs = [parent, forwards, ...history.edits, ...history.entryEdits];
      assembled.set(
        id,
        cached(history.base, inputs, () => assembleOne(history, parent, forwards)),
      );
    }
    return assembled.get(id);
  }
  return [...histories.keys()].flatMap((id) => assemble(id) ?? []);
}

export const deletedPlaylists = (sources: Sources): Playlist[] =>
  assemblePlaylists(sources).flatMap(({ playlist, state }) => (state === 'deleted' ? playlist : []));

/** With those that are hidden while their release is deleted. */
export const undeletedPlaylists = (sources: Sources): Playlist[] =>
  assemblePlaylists(sources).flatMap(({ playlist, state }) => (state === 'deleted' ? [] : playlist));

/** Of playlists with one name, the first to be given it by a user keeps it. The others get a number. */
export function visiblePlaylists(sources: Sources): Map<string, Playlist> {
  const visible = assemblePlaylists(sources).filter(({ state }) => state === 'visible');
  const byClaim = visible
    .map(({ playlist, namedAt }) => ({ playlist, id: playlist.id, updatedAt: namedAt }))
    .sort((a, b) => Number(isAuthored(b)) - Number(isAuthored(a)) || oldestFirst(a, b))
    .map(({ playlist }) => playlist);
  const numbered = byId(renumberedClashes(byClaim));
  const formats = byId(
    byClaim.flatMap((playlist) => {
      const parent = playlist.follows.includes('name') && numbered.get(playlist.parentId ?? '');
      return parent ? { ...playlist, name: formatName(playlist, parent) } : [];
    }),
  );
  // A format takes its parent's number into its name, which changes what clashes.
  const clashes =
    formats.size > 0
      ? renumberedClashes(byClaim.map((each) => formats.get(each.id) ?? each))
      : numbered.values();
  return byId([...visible.map(({ playlist }) => playlist), ...formats.values(), ...clashes]);
}
