import { LIMITS } from '../../types/limits';
import { INHERITED_OPTIONS, type Playlist, type PlaylistEntry } from '../../types/playlist';
import type { Tables } from '../../types/records';
import type { Release, ReleaseTrack } from '../../types/release';
import type { Track } from '../../types/track';
import { derivedId } from '../../utils/ids';
import { trackFor } from '../library/match';
import { baseOf } from '../playlist/assemble';
import { newEntry, newPlaylist, referenceTo } from '../playlist/create';
import { playlistEdit } from '../playlist/edits';
import { FOLLOWS_ALL } from '../playlist/formats';
import { withSuffix } from '../playlist/names';
import { isAuthored, LAST_DERIVED_STAMP } from '../sync/stamps';
import { findEntry, mergeEntries, ownersOf } from './changes/entries';
import { classPlaylistId, entryIdOf, releaseTitle } from './identity';

interface Plan extends Pick<Playlist, 'id' | 'name' | 'parentId' | 'formatMinutes' | 'follows'> {
  /** What tells it from the release's other playlists. */
  role: string;
  tracks: ReleaseTrack[];
}

/** The full class first, then each format. */
function plansOf(release: Release): Plan[] {
  const [parentId, name] = [classPlaylistId(release.id), withSuffix(releaseTitle(release), '')];
  const formats = release.formats.map((format) => {
    const option = release.formats.filter(({ minutes }) => minutes === format.minutes).indexOf(format) + 1;
    const role = ` · ${format.minutes} min${option > 1 ? `, option ${option}` : ''}`;
    const tracks = format.tracks.flatMap((id) => release.tracks.find((track) => track.id === id) ?? []);
    const places = tracks.filter(({ extra }) => !extra).map((track) => release.tracks.indexOf(track));
    const hasOwnOrder = places.some((place, index) => place < places[index - 1]);
    return {
      id: derivedId(release.id, 'format', format.minutes, option),
      role,
      name: withSuffix(name, role),
      parentId,
      formatMinutes: format.minutes,
      follows: hasOwnOrder ? INHERITED_OPTIONS : FOLLOWS_ALL,
      tracks,
    };
  });
  const tracks = release.tracks.filter((track) => !track.extra);
  const whole = { id: parentId, role: '', name, parentId: null, formatMinutes: null, follows: [], tracks };
  return tracks.length > 0 ? [whole, ...formats.filter((plan) => plan.tracks.length > 0)] : [];
}

export const playlistIdsOf = (release: Release): string[] => plansOf(release).map(({ id }) => id);

/** A format refers to its parent's entry, and holds the track itself where the parent has none. */
function entryFor(track: ReleaseTrack, plan: Plan, parent: Playlist | undefined): PlaylistEntry {
  const entryIn = (playlistId: string) =>
    newEntry(
      { ...track, durationMs: Math.min(track.durationMs ?? 0, LIMITS.audioMs) },
      { id: entryIdOf(playlistId, track.id), trackId: track.trackId, equipment: track.weight },
    );
  const own = entryIn(plan.id);
  const sought = parent && plan.parentId !== null && entryIn(parent.id);
  const parentEntry = sought && findEntry(parent.entries, { entry: sought, was: sought });
  return parentEntry ? referenceTo({ ...own, id: parentEntry.id }, own.id) : own;
}

interface WorkedOut {
  base: Playlist;
  /** Pairs of an id that the playlist or one of its entries had, and the one it has now. */
  newIds: [string, string][];
}

/** The bases of a release's playlists, now that it has come in or changed. The user's edits lie on top of these. */
export function basesOf(
  before: Release | undefined,
  after: Release,
  earlierOf: (track: ReleaseTrack) => ReleaseTrack | undefined,
  tables: Tables,
): WorkedOut[] {
  const oldPlans = before ? plansOf(before) : [];
  const results: WorkedOut[] = [];

  for (const plan of plansOf(after)) {
    const { tracks, role, ...fields } = plan;
    // A playlist that is new to this device may have been edited elsewhere: what it lacks was then taken out.
    const oldPlan = oldPlans.find((each) => each.role === role) ?? plan;
    const old = baseOf(oldPlan.id, tables);
    // Version 1 stored the user's edits in the playlist itself, so it and its formats are amended, not made anew.
    const edited = isAuthored(old) || isAuthored(results.at(0)?.base) ? old : undefined;
    const parent = edited?.parentId === null ? undefined : results.at(0)?.base;
    const oldParent = parent && baseOf(oldPlan.parentId ?? '', tables);
    const asked = new Map(oldPlan.tracks.map((track) => [track.id, entryFor(track, oldPlan, oldParent)]));
    const wanted = [...new Set(tracks)].map((track) => ({
      entry: entryFor(track, plan, parent),
      was: asked.get((earlierOf(track) ?? track).id),
    }));

    const entries = edited
      ? mergeEntries(edited.entries, [...asked.values()], wanted)
      : wanted.map(({ entry }) => entry);
    const owners = edited ? [] : [...ownersOf(old?.entries ?? [], wanted)];
    results.push({
      base: {
        ...(edited ?? newPlaylist({ ...fields, updatedAt: LAST_DERIVED_STAMP })),
        ...(edited?.name === oldPlan.name && { name: plan.name }),
        id: plan.id,
        parentId: parent?.id ?? null,
        entries: entries.slice(0, LIMITS.playlistEntries),
      },
      newIds: [
        [oldPlan.id, plan.id],
        ...owners.map(([{ id }, { entry }]): [string, string] => [id, entry.id]),
      ],
    });
  }
  return results;
}

/**
 * What version 1's "Delete release" took from every device before `importedAt`: the class and its formats, all at one
 * moment. Deleting only the class instead made its formats stand alone at that moment.
 */
export function deletedWithRelease(releaseId: string, importedAt: string, tables: Tables): string[] {
  const { playlistBases, playlistEdits } = tables;
  const deletion = playlistEdit(classPlaylistId(releaseId), { deletedInVersion1: true });
  const at = playlistEdits.get(deletion.id)?.updatedAt;
  if (!at || at >= importedAt) return [];
  const stoodAloneThen = (base: Playlist) => base.formatMinutes && !base.parentId && base.updatedAt === at;
  if ([...playlistBases.values()].some(stoodAloneThen)) return [];
  return [...playlistEdits.values()]
    .filter(({ set, updatedAt }) => set.deletedInVersion1 && updatedAt === at)
    .map(({ playlistId }) => playlistId)
    .filter((id) => !playlistEdits.has(playlistEdit(id, { deleted: false }).id));
}

/** The release's class, with every format of it, the user's own included. */
export function playlistsOf(release: Release, playlists: Tables['playlists']): Playlist[] {
  const ids = playlistIdsOf(release);
  return [...playlists.values()].filter(({ id, parentId }) => ids.includes(parentId ?? id));
}

/** The tracks that may have come with this release, and that nothing but it and its own playlists use. */
export function tracksOnlyIn(release: Release, tables: Tables): Track[] {
  const { releases, playlists, tracks } = tables;
  const own = playlistsOf(release, playlists);
  const used = new Set([
    ...[...playlists.values()]
      .flatMap((playlist) => (own.includes(playlist) ? [] : playlist.entries))
      .map((entry) => trackFor(entry, tables)?.id),
    ...[...releases.values()]
      .flatMap((other) => (other.id === release.id ? [] : other.tracks))
      .map(({ trackId }) => trackId),
  ]);
  const held = new Set(release.tracks.flatMap(({ trackId }) => tracks.get(trackId ?? '') ?? []));
  return [...held].filter(({ id, cameWithRelease }) => cameWithRelease !== false && !used.has(id));
}
