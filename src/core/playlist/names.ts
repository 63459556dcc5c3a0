import type { Playlist } from '../../types/playlist';
import { nameKey } from '../../utils/text';
import { LIMITS } from '../../types/limits';

type Named = Pick<Playlist, 'id' | 'name'>;

function takenNames(playlist: Named, all: Iterable<Playlist>): Set<string> {
  const others = [...all].filter((other) => !other.archived && other.id !== playlist.id);
  return new Set(others.map((other) => nameKey(other.name)));
}

const lettersOf = (name: string) => [...name.trim().normalize('NFC')];

export function nameProblem(
  playlist: Named & Pick<Playlist, 'archived'>,
  all: Iterable<Playlist>,
): string | null {
  const { length } = lettersOf(playlist.name);
  if (nameKey(playlist.name) === '') return 'Give the playlist a name.';
  if (length > LIMITS.playlistNameLength) {
    return `A name can have ${LIMITS.playlistNameLength} characters. This one has ${length}.`;
  }
  const taken = !playlist.archived && takenNames(playlist, all).has(nameKey(playlist.name));
  return taken ? 'Another playlist already has this name.' : null;
}

/** Shortens the name, never the suffix, to stay within the limit. */
export function withSuffix(name: string, suffix: string): string {
  const room = LIMITS.playlistNameLength - suffix.length;
  return lettersOf(name).slice(0, room).join('').trimEnd() + suffix;
}

/** The playlist's name, with " (2)" or the next free number if an active playlist has it. */
export function freeName(playlist: Named, all: Iterable<Playlist>): string {
  const taken = takenNames(playlist, all);
  const wanted = nameKey(playlist.name) === '' ? 'Playlist' : playlist.name;
  for (let number = 1; ; number++) {
    const name = withSuffix(wanted, number === 1 ? '' : ` (${number})`);
    if (!taken.has(nameKey(name))) return name;
  }
}

/** Those of the playlists whose name an earlier active one has, each with the next free number. */
export function renumberedClashes(playlists: readonly Playlist[]): Playlist[] {
  const active = playlists.filter(({ archived }) => !archived);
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
    return { ...playlist, name };
  });
}
