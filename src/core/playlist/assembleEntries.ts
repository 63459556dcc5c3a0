import type { EntryEdit, PlaylistEntry } from '../../types/playlist';
import { byId } from '../../utils/ids';
import { isSameSong } from '../library/match';
import { inOrderOf } from './formats';
import { followParent } from './resolve';

/** Follows an id's forwards as far as the first that `stopsAt` accepts, or else to their end. */
export type Forward = (id: string, stopsAt: (id: string) => boolean) => string;

export interface AssembledEntries {
  entries: PlaylistEntry[];
  /** As they last were, since a format may still name them. */
  removed: PlaylistEntry[];
}

interface Surroundings {
  /** The order that the user last gave the playlist. */
  order: string[] | undefined;
  followsOrder: boolean;
  parent: (AssembledEntries & { isDeleted: boolean }) | undefined;
  forward: Forward;
}

type Addition = NonNullable<EntryEdit['add']>;

/** The user's order, with whatever it does not list where that was put. */
function arrangedIds(baseIds: string[], order: string[], additions: Addition[]): string[] {
  const ids = [...new Set(order)];
  let place = 0;
  for (const id of baseIds) {
    if (!ids.includes(id)) ids.splice(place, 0, id);
    place = Math.max(place, ids.indexOf(id) + 1);
  }
  for (const { entry, after } of additions.filter((addition) => !ids.includes(addition.entry.id))) {
    ids.splice(after === null ? 0 : ids.indexOf(after ?? '') + 1 || ids.length, 0, entry.id);
  }
  return ids;
}

/** The parent's entry that each of a format's follows. A track that is put back in the parent is a new entry there. */
function parentEntriesOf(entries: PlaylistEntry[], parent: AssembledEntries, forward: Forward) {
  const known = byId([...parent.entries, ...parent.removed]);
  const named = entries.map(({ parentEntryId }) =>
    known.get(forward(parentEntryId ?? '', (id) => known.has(id))),
  );
  const spare = parent.entries.filter((each) => !named.includes(each));
  return named.map((parentEntry, index) => {
    const isGone = parentEntry ? parent.removed.includes(parentEntry) : entries[index].parentEntryId !== null;
    const putBack = isGone ? spare.findIndex((each) => isSameSong(each, parentEntry ?? entries[index])) : -1;
    return putBack < 0 ? parentEntry : spare.splice(putBack, 1)[0];
  });
}

/** A playlist's entries after its edits, which come oldest first. */
export function assembleEntries(
  base: PlaylistEntry[],
  edits: EntryEdit[],
  { order, followsOrder, parent, forward }: Surroundings,
): AssembledEntries {
  if (edits.length === 0 && !order && !parent) return { entries: base, removed: [] };

  const additions = edits.flatMap(({ add }) => add ?? []).sort((a, b) => a.turn - b.turn);
  const unedited = byId([...base, ...additions.map(({ entry }) => entry)]);
  const idToday = (id: string) => forward(id, (each) => unedited.has(each));
  const changes = new Map<string, Partial<PlaylistEntry>>();
  const removedIds = new Set<string>();
  for (const { entryId, set, removed } of edits) {
    const id = idToday(entryId);
    if (removed) removedIds.add(id);
    else changes.set(id, { ...changes.get(id), ...set });
  }

  const all = arrangedIds(
    base.map(({ id }) => id),
    order?.map(idToday) ?? [],
    additions.map((addition) => ({ ...addition, after: addition.after && idToday(addition.after) })),
  ).flatMap((id) => (unedited.has(id) ? { ...unedited.get(id)!, ...changes.get(id) } : []));
  const removed = all.filter(({ id }) => removedIds.has(id));
  const own = all.filter(({ id }) => !removedIds.has(id));
  if (!parent) return { entries: own, removed };

  const parentEntries = parentEntriesOf([...own, ...removed], parent, forward);
  const linked = own.map((entry, index) => {
    const [{ transition, breakOverrideSec }, parentEntry] = [entry, parentEntries[index]];
    return parentEntry ? { ...followParent(entry, parentEntry), transition, breakOverrideSec } : entry;
  });
  const followed = byId(parent.entries);
  const entries = (followsOrder ? inOrderOf(parent.entries, linked) : linked).map((entry) => {
    const [parentEntry, change] = [followed.get(entry.parentEntryId ?? ''), changes.get(entry.id)];
    // What was typed while the parent was deleted stays the format's own when the parent comes back.
    const standsAlone =
      parent.isDeleted || (change?.equipment ?? change?.note ?? change?.title) !== undefined;
    return parentEntry && standsAlone
      ? { ...followParent(entry, parentEntry), ...change, parentEntryId: null }
      : entry;
  });
  return { entries, removed };
}
