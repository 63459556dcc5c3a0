import type { FormatMinutes, Playlist } from '../../types/playlist';
import { newId } from '../../utils/ids';
import { referenceTo } from './create';
import { withSuffix } from './names';
import { followParent } from './resolve';

export const formatsOf = (parentId: string, all: Iterable<Playlist>): Playlist[] =>
  [...all].filter((playlist) => playlist.parentId === parentId);

export const newFormat = (
  parent: Playlist,
  minutes: FormatMinutes,
  entryIds: ReadonlySet<string>,
): Playlist => ({
  ...parent,
  id: newId(),
  name: withSuffix(parent.name, ` · ${minutes} min`),
  parentId: parent.id,
  formatMinutes: minutes,
  entries: parent.entries.filter((entry) => entryIds.has(entry.id)).map((entry) => referenceTo(entry)),
  favourite: false,
  archived: false,
});

function inOrderOf(parent: Playlist, format: Playlist): Playlist {
  const places = new Map<string | null, number>(parent.entries.map((entry, index) => [entry.id, index]));
  const references = format.entries
    .filter((entry) => places.has(entry.parentEntryId))
    .sort((a, b) => places.get(a.parentEntryId)! - places.get(b.parentEntryId)!);
  const entries = format.entries.map((entry) =>
    places.has(entry.parentEntryId) ? references.shift()! : entry,
  );
  return entries.every((entry, index) => entry === format.entries[index]) ? format : { ...format, entries };
}

/** A format takes its parent's new order, unless it was given an order of its own. */
export const followReorder = (format: Playlist, before: Playlist, after: Playlist): Playlist =>
  inOrderOf(before, format) === format ? inOrderOf(after, format) : format;

/** The same class with entries of its own, for when its parent is deleted. */
export function standAlone(format: Playlist, parent: Playlist): Playlist {
  const entries = format.entries.map((entry) => {
    const parentEntry = parent.entries.find(({ id }) => id === entry.parentEntryId);
    return parentEntry ? { ...followParent(entry, parentEntry), parentEntryId: null } : entry;
  });
  return { ...format, parentId: null, entries };
}
