import {
  PLAYLIST_OPTIONS,
  type EntryEdit,
  type Playlist,
  type PlaylistEdit,
  type PlaylistEntry,
} from '../../types/playlist';
import type { Unstamped } from '../../types/records';
import { byId } from '../../utils/ids';
import { isSameValue } from '../../utils/json';
import { sameAsParent } from './formats';

/** The things that a person changes in an entry, each with its fields. */
const ENTRY_THINGS: Record<string, Exclude<keyof PlaylistEntry, 'id'>[]> = {
  song: ['trackId', 'releaseId', 'title', 'artist', 'durationMs'],
  parent: ['parentEntryId'],
  equipment: ['equipment'],
  note: ['note'],
  transition: ['transition', 'breakOverrideSec'],
  trim: ['trim'],
  tempo: ['tempoPercent'],
  intervals: ['intervals'],
};

/** These were set for one song, and are wrong for any other. */
const THINGS_OF_THE_SONG = ['trim', 'tempo', 'intervals'];

/** `set` holds one thing. */
export const playlistEdit = (playlistId: string, set: PlaylistEdit['set']): Unstamped<PlaylistEdit> => ({
  id: `${playlistId}/${Object.keys(set)[0]}`,
  playlistId,
  set,
});

const sharedIds = (playlist: Playlist, other: Playlist) => {
  const others = byId(other.entries);
  return playlist.entries.flatMap(({ id }) => (others.has(id) ? id : [])).join();
};

const linksOf = ({ entries }: Playlist) =>
  entries.map(({ id, parentEntryId }) => `${id} ${parentEntryId}`).join();

/** What the user did to the playlist as a whole, between opening it and saving `draft`. */
export function playlistEditsBetween(
  opened: Playlist,
  draft: Playlist,
  parent?: Playlist,
): Unstamped<PlaylistEdit>[] {
  const follows: string[] = parent ? sameAsParent(draft, parent) : [];
  const sets: PlaylistEdit['set'][] = PLAYLIST_OPTIONS.filter(
    (option) => !isSameValue(draft[option], opened[option]),
  ).map((option) => ({ [option]: draft[option] }));
  const ids = draft.entries.map(({ id }) => id);
  const hasMoved = sharedIds(opened, draft) !== sharedIds(draft, opened);
  // The two also differ if the parent was reordered or deleted while the editor was open.
  const wasInParentsOrder = !!parent && sameAsParent(opened, parent).includes('order');
  const isReordered = opened.follows.includes('order')
    ? !follows.includes('order') && (hasMoved || wasInParentsOrder)
    : hasMoved;
  if (linksOf(opened) !== linksOf(draft)) {
    if (isReordered) sets.push({ order: ids });
    if (draft.formatMinutes) sets.push({ places: ids });
  }
  return sets.map((set) => ({
    ...playlistEdit(draft.id, set),
    ...(follows.includes(Object.keys(set)[0]) && { follows: true }),
  }));
}

/** What the user did to its entries. Additions take their turns from `firstTurn`. */
export function entryEditsBetween(
  opened: Playlist,
  draft: Playlist,
  firstTurn: number,
): Unstamped<EntryEdit>[] {
  const [before, after] = [byId(opened.entries), byId(draft.entries)];
  const lastKept = draft.entries.findLastIndex(({ id }) => before.has(id));
  const edit = (entryId: string, thing: string, change: Partial<EntryEdit>) => ({
    id: `${draft.id}/${entryId}/${thing}`,
    playlistId: draft.id,
    entryId,
    ...change,
  });

  const changed = draft.entries.flatMap((entry, index) => {
    const was = before.get(entry.id);
    if (was === entry) return [];
    if (!was) {
      const place = index < lastKept && { after: draft.entries[index - 1]?.id ?? null };
      return edit(entry.id, 'added', { add: { entry, ...place, turn: firstTurn + index } });
    }
    // An entry that stops following its parent's must hold all that it showed.
    const leftParent = was.parentEntryId !== entry.parentEntryId;
    const differIn = (fields: (keyof PlaylistEntry)[]) =>
      leftParent || fields.some((field) => !isSameValue(entry[field], was[field]));
    return Object.entries(ENTRY_THINGS).flatMap(([thing, fields]) => {
      const differs = differIn(fields);
      const set = Object.fromEntries(fields.map((field) => [field, entry[field] ?? null]));
      if (!THINGS_OF_THE_SONG.includes(thing)) return differs ? edit(entry.id, thing, { set }) : [];
      const { trackId } = entry;
      return differs || differIn(ENTRY_THINGS.song)
        ? edit(entry.id, `${thing}/${trackId}`, { set, forTrackId: trackId })
        : [];
    });
  });
  const removed = opened.entries.filter(({ id }) => !after.has(id));
  return [...changed, ...removed.map(({ id }) => edit(id, 'removed', { removed: true }))];
}
