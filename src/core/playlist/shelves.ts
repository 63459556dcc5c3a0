import type { Playlist } from '../../types/playlist';
import type { Tables } from '../../types/records';
import type { ReleaseName } from '../../types/release';
import { createCache } from '../../utils/cache';
import { naturalOrder } from '../../utils/text';
import { groupsOf } from '../../utils/collections';
import { classPlaylistId, releaseIdOf } from '../release/identity';
import { byProgram } from '../release/programs';
import { isAuthored } from '../sync/stamps';

export type Shelving = Pick<Tables, 'playlists' | 'playlistBases' | 'releases'>;

export interface Shelf {
  /** Null for the user's own classes. */
  program: string | null;
  playlists: Playlist[];
}

// Deriving an id is slow.
const cachedId = createCache<string>();
const cachedReleases = createCache<Map<string, ReleaseName>>();

const classIdOf = (record: object, releaseId: () => string) =>
  cachedId(record, [], () => classPlaylistId(releaseId()));

const releasesByClass = (releases: Tables['releases']) =>
  cachedReleases(
    releases,
    [],
    () => new Map([...releases.values()].map((each) => [classIdOf(each, () => each.id), each])),
  );

/** The release whose full class this is. One that only another device has is known by the class's first name. */
export function releaseOfClass(
  playlistId: string,
  { releases, playlistBases }: Omit<Shelving, 'playlists'>,
): ReleaseName | null {
  const release = releasesByClass(releases).get(playlistId);
  if (release) return release;
  const base = playlistBases.get(playlistId);
  if (!base || isAuthored(base)) return null;
  const [, program = base.name, number = ''] = /^(.+) (\d+)$/.exec(base.name) ?? [];
  return classIdOf(base, () => releaseIdOf({ program, number })) === playlistId ? { program, number } : null;
}

const byName = (a: Playlist, b: Playlist) => naturalOrder(a.name, b.name);
const longestFirst = (a: Playlist, b: Playlist) =>
  (b.formatMinutes ?? 0) - (a.formatMinutes ?? 0) || byName(a, b);

/** The user's own classes by name, then each program's releases, newest first. Formats follow their class. */
export function shelvesOf(tables: Shelving): Shelf[] {
  const siblings = groupsOf([...tables.playlists.values()], ({ parentId }) => parentId ?? '');
  const byParent = new Map(siblings.map((group) => [group[0].parentId, group]));
  const withFormats = (playlist: Playlist): Playlist[] => [
    playlist,
    ...(byParent.get(playlist.id) ?? []).sort(longestFirst).flatMap(withFormats),
  ];

  const own: Playlist[] = [];
  const released: (ReleaseName & { playlist: Playlist })[] = [];
  for (const playlist of byParent.get(null) ?? []) {
    const release = releaseOfClass(playlist.id, tables);
    if (release) released.push({ program: release.program, number: release.number, playlist });
    else own.push(playlist);
  }
  return [
    { program: null, playlists: own.sort(byName).flatMap(withFormats) },
    ...byProgram(released).map((group) => ({
      program: group[0].program,
      playlists: group.flatMap(({ playlist }) => withFormats(playlist)),
    })),
  ];
}
