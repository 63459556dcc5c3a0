import type { Playlist } from '../../types/playlist';
import { nameKey } from '../../utils/text';
import { withSuffix } from '../playlist/names';

/**
 * A rename by sync keeps `updatedAt` and counts up `renames` instead.
 * It so beats the version that it renamed, and never an edit that someone made.
 */
export const renamesOf = (record: object): number => (record as { renames?: number }).renames ?? 0;

/** Of active playlists with one name, the lowest id keeps it, since every device can tell which that is. */
export function renameClashes(playlists: Iterable<Playlist>): Playlist[] {
  const active = [...playlists].filter(({ archived }) => !archived).sort((a, b) => (a.id < b.id ? -1 : 1));
  const taken = new Set(active.map(({ name }) => nameKey(name)));
  const lastNumbers = new Map<string, number>();

  return active.flatMap((playlist) => {
    const key = nameKey(playlist.name);
    let number = lastNumbers.get(key);
    if (number === undefined) {
      lastNumbers.set(key, 1);
      return [];
    }
    let { name } = playlist;
    while (taken.has(nameKey(name))) name = withSuffix(playlist.name, ` (${++number})`);
    lastNumbers.set(key, number);
    taken.add(nameKey(name));
    return { ...playlist, name, renames: renamesOf(playlist) + 1 };
  });
}
