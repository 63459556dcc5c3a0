import {
  INHERITED_OPTIONS,
  type FormatMinutes,
  type Playlist,
  type PlaylistEntry,
} from '../../types/playlist';
import { newId } from '../../utils/ids';
import { referenceTo } from './create';
import { withSuffix } from './names';

export const FOLLOWS_ALL: Playlist['follows'] = [...INHERITED_OPTIONS, 'order'];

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
  follows: FOLLOWS_ALL,
  entries: parent.entries.filter((entry) => entryIds.has(entry.id)).map((entry) => referenceTo(entry)),
  favourite: false,
  archived: false,
});

/** Sorts the entries that follow the parent's into its order. The others keep their places. */
export function inOrderOf(parentEntries: PlaylistEntry[], entries: PlaylistEntry[]): PlaylistEntry[] {
  const places = new Map<string | null, number>(parentEntries.map((entry, index) => [entry.id, index]));
  const references = entries
    .filter((entry) => places.has(entry.parentEntryId))
    .sort((a, b) => places.get(a.parentEntryId)! - places.get(b.parentEntryId)!);
  return entries.map((entry) => (places.has(entry.parentEntryId) ? references.shift()! : entry));
}

/** The parent's name, the format's length, and the ", option 2" or " (2)" that tells it from others as long. */
export function formatName({ name, formatMinutes }: Playlist, parent: Playlist): string {
  const [, number = ''] = / min(, option \d+| \(\d+\))$/.exec(name) ?? [];
  return withSuffix(parent.name, ` · ${formatMinutes} min${number}`);
}

export const inheritedOptions = (format: Playlist, parent: Playlist): Playlist => ({
  ...parent,
  name: formatName(format, parent),
});

export function sameAsParent(format: Playlist, parent: Playlist): Playlist['follows'] {
  const inherited = inheritedOptions(format, parent);
  return FOLLOWS_ALL.filter((thing) =>
    thing === 'order'
      ? inOrderOf(parent.entries, format.entries).every((entry, index) => entry === format.entries[index])
      : (format[thing] || null) === (inherited[thing] || null),
  );
}
