import type { EntryEdit, PlaylistEntry } from '../../types/playlist';
import { byId } from '../../utils/ids';
import { isSameSong } from '../library/match';
import { inOrderOf } from './formats';
import { idAmong, type Forwards } from './forwards';
import { followParent } from './resolve';

type Replacements = Map<string, string | null>;

export interface AssembledEntries {
  entries: PlaylistEntry[];
  /** As they last were, since a format may still name them. */
  removed: PlaylistEntry[];
  /** Pairs of a removed entry's id and that of the entry which put its song back, oldest first. */
  putBack: [string, string][];
  replacements: Replacements;
}

interface Surroundings {
  /** The order that the user last gave the playlist. */
  order: string[] | undefined;
  followsOrder: boolean;
  parent: (AssembledEntries & { isDeleted: boolean }) | undefined;
  forwards: Forwards;
}

type Addition = NonNullable<EntryEdit['add']> & { addedAt: string };
type Change = Partial<PlaylistEntry>;

/** By entry id, the track that last replaced its song. A format's entry may have that from its parent's. */
function replacementsIn(edits: EntryEdit[], entries: Iterable<PlaylistEntry>, parent?: AssembledEntries) {
  const trackIds: Replacements = new Map();
  for (const { id, parentEntryId } of entries) {
    const trackId = parent?.replacements.get(parentEntryId ?? '');
    if (trackId !== undefined) trackIds.set(id, trackId);
  }
  for (const { entryId, set } of edits) if (set?.trackId !== undefined) trackIds.set(entryId, set.trackId);
  return trackIds;
}

/** By entry id, all that has been set. A trim made for a song that another device has replaced does not count. */
function changesIn(edits: EntryEdit[], trackIds: Replacements): Map<string, Change> {
  const changes = new Map<string, Change>();
  for (const { entryId, set, forTrackId } of edits) {
    if (forTrackId !== undefined && trackIds.has(entryId) && forTrackId !== trackIds.get(entryId)) continue;
    changes.set(entryId, { ...changes.get(entryId), ...set });
  }
  return changes;
}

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
function parentEntriesOf(entries: PlaylistEntry[], parent: AssembledEntries, forwards: Forwards) {
  const known = byId([...parent.entries, ...parent.removed]);
  const ids = entries.map(({ parentEntryId }) => parentEntryId && idAmong(known, parentEntryId, forwards));
  for (const [removedId, newId] of parent.putBack) {
    if (ids.includes(removedId) && !ids.includes(newId)) ids[ids.indexOf(removedId)] = newId;
  }
  // The song can also be there a second time, or have replaced another.
  const spare = parent.entries.filter(({ id }) => !ids.includes(id));
  return ids.map((id, index) => {
    const named = known.get(id ?? '');
    const isGone = id !== null && (!named || parent.removed.includes(named));
    const twin = isGone ? spare.findIndex((each) => isSameSong(each, named ?? entries[index])) : -1;
    return twin < 0 ? named : spare.splice(twin, 1)[0];
  });
}

/** An entry that follows has only a transition of its own, so anything else was set while the parent was deleted. */
const wasEditedAlone = ({ transition, breakOverrideSec, ...rest }: Change = {}) =>
  Object.keys(rest).length > 0;

/** A playlist's entries after its edits, which come oldest first. */
export function assembleEntries(
  base: PlaylistEntry[],
  storedEdits: EntryEdit[],
  { order, followsOrder, parent, forwards }: Surroundings,
): AssembledEntries {
  if (storedEdits.length === 0 && !order && !parent)
    return { entries: base, removed: [], putBack: [], replacements: new Map() };

  const unedited = byId([...base, ...storedEdits.flatMap(({ add }) => add?.entry ?? [])]);
  const idHere = (id: string) => idAmong(unedited, id, forwards);
  const edits = storedEdits.map((edit) => ({ ...edit, entryId: idHere(edit.entryId) }));
  const additions = edits
    .flatMap(({ add, updatedAt }) =>
      add ? { ...add, after: add.after && idHere(add.after), addedAt: updatedAt } : [],
    )
    .sort((a, b) => a.turn - b.turn);
  const replacements = replacementsIn(edits, unedited.values(), parent);
  const changes = changesIn(edits, replacements);
  const removedAt = new Map(
    edits.filter((edit) => edit.removed).map((edit) => [edit.entryId, edit.updatedAt]),
  );

  const baseIds = base.map(({ id }) => id);
  const all = arrangedIds(baseIds, order?.map(idHere) ?? [], additions).flatMap((id) =>
    unedited.has(id) ? { ...unedited.get(id)!, ...changes.get(id) } : [],
  );
  const own = all.filter(({ id }) => !removedAt.has(id));
  const removed = all.filter(({ id }) => removedAt.has(id));
  const putBack = additions.flatMap(({ entry, addedAt }) =>
    removed
      .filter((each) => removedAt.get(each.id)! <= addedAt && isSameSong(each, entry))
      .map(({ id }): [string, string] => [id, entry.id]),
  );
  if (!parent) return { entries: own, removed, putBack, replacements };

  const parentEntries = parentEntriesOf([...own, ...removed], parent, forwards);
  const linked = own.map((entry, index) => {
    const [{ transition, breakOverrideSec }, parentEntry] = [entry, parentEntries[index]];
    return parentEntry ? { ...followParent(entry, parentEntry), transition, breakOverrideSec } : entry;
  });
  const followed = byId(parent.entries);
  const entries = (followsOrder ? inOrderOf(parent.entries, linked) : linked).map((entry) => {
    const [parentEntry, change] = [followed.get(entry.parentEntryId ?? ''), changes.get(entry.id)];
    if (!wasEditedAlone(change) && !(parentEntry && parent.isDeleted)) return entry;
    return { ...followParent(entry, parentEntry ?? entry), ...change, parentEntryId: null };
  });
  return { entries, removed, putBack, replacements };
}
