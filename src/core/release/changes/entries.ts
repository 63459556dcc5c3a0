import type { PlaylistEntry } from '../../../types/playlist';

/** The entry that a track asks for, and the one that it asked for before the release changed. */
interface Wanted {
  entry: PlaylistEntry;
  was: PlaylistEntry | undefined;
}

const FOLLOWED = ['trackId', 'parentEntryId', 'title', 'artist', 'durationMs', 'equipment'] as const;

export function findEntry(
  entries: readonly PlaylistEntry[],
  { entry, was }: Wanted,
): PlaylistEntry | undefined {
  return (
    entries.find(({ id }) => id === entry.id || id === was?.id) ??
    entries.find(({ trackId, title }) =>
      trackId === null ? title === was?.title : trackId === entry.trackId || trackId === was?.trackId,
    )
  );
}

/** Which of a playlist's entries stands for which track. */
export function ownersOf(current: readonly PlaylistEntry[], wanted: readonly Wanted[]) {
  const owners = new Map<PlaylistEntry, Wanted>();
  const knownFirst = [...wanted].sort((a, b) => Number(!a.was) - Number(!b.was));
  for (const item of knownFirst) {
    const entry = findEntry(
      current.filter((other) => !owners.has(other)),
      item,
    );
    if (entry) owners.set(entry, item);
  }
  return owners;
}

/** Takes the new value of each field that still holds the old one. */
function followed(current: PlaylistEntry, { entry, was }: Wanted): PlaylistEntry {
  const untouched = FOLLOWED.filter((field) => current[field] === was?.[field]);
  const merged = { ...current, ...Object.fromEntries(untouched.map((field) => [field, entry[field]])) };
  return { ...merged, trackId: merged.trackId ?? entry.trackId ?? current.trackId };
}

/**
 * Applies to a playlist what changed in the release, and nothing else: an entry that the user removed,
 * added, moved or reworded stays so. `before` is what the release asked for until now.
 */
export function mergeEntries(
  current: readonly PlaylistEntry[],
  before: readonly PlaylistEntry[],
  wanted: readonly Wanted[],
): PlaylistEntry[] {
  const owners = ownersOf(current, wanted);
  const dropped = new Set(
    before.filter((entry) => !wanted.some(({ was }) => was === entry)).map(({ id }) => id),
  );
  const rows = current
    .filter((entry) => owners.has(entry) || !dropped.has(entry.id))
    .map((entry) => {
      const item = owners.get(entry);
      return { item, entry: item ? followed(entry, item) : entry };
    });

  const own = rows.filter(({ item }) => item?.was);
  const placeBefore = own.map(({ item }) => before.findIndex((entry) => entry === item?.was));
  const unmoved = placeBefore.every((place, index) => index === 0 || place > placeBefore[index - 1]);
  const placeNow = (row: (typeof rows)[number]) => wanted.findIndex((item) => item === row.item);
  const resorted = [...own].sort((a, b) => placeNow(a) - placeNow(b));
  const result = unmoved ? rows.map((row) => resorted[own.indexOf(row)] ?? row) : rows;

  let position = 0;
  for (const item of wanted) {
    const index = result.findIndex((row) => row.item === item);
    if (index >= 0) position = Math.max(position, index + 1);
    else if (!item.was) result.splice(position++, 0, { item, entry: item.entry });
  }
  return result.map(({ entry }) => entry);
}
