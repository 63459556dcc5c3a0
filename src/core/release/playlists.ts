import type { Playlist, PlaylistEntry } from '../../types/playlist';
import type { Tables } from '../../types/records';
import type { Release, ReleaseTrack } from '../../types/release';
import { derivedId } from '../../utils/ids';
import { LIMITS } from '../../types/limits';
import { newEntry, newPlaylist, referenceTo } from '../playlist/create';
import { freeName, withSuffix } from '../playlist/names';
import { findEntry, mergeEntries } from './entries';
import { classPlaylistId, releaseTitle } from './identity';

const UNEDITED_UNTIL = '1971';

interface Plan extends Pick<Playlist, 'id' | 'name' | 'parentId' | 'formatMinutes'> {
  tracks: ReleaseTrack[];
}

/** The full class first, then each format. */
function plansOf(release: Release): Plan[] {
  const [parentId, name] = [classPlaylistId(release.id), releaseTitle(release)];
  const formats = release.formats.map((format) => {
    const option = release.formats.filter(({ minutes }) => minutes === format.minutes).indexOf(format) + 1;
    return {
      id: derivedId(release.id, 'format', format.minutes, option),
      name: withSuffix(name, ` · ${format.minutes} min${option > 1 ? `, option ${option}` : ''}`),
      parentId,
      formatMinutes: format.minutes,
      tracks: format.tracks.flatMap((id) => release.tracks.find((track) => track.id === id) ?? []),
    };
  });
  const tracks = release.tracks.filter((track) => !track.extra);
  return [{ id: parentId, name, parentId: null, formatMinutes: null, tracks }, ...formats].filter(
    (plan) => plan.tracks.length > 0,
  );
}

/** A format refers to its parent's entry, and holds the track itself where the parent has none. */
function entryFor(track: ReleaseTrack, plan: Plan, parent: Playlist | undefined): PlaylistEntry {
  const entryIn = (playlistId: string) =>
    newEntry(
      { ...track, durationMs: track.durationMs ?? 0 },
      { id: derivedId(playlistId, track.id), trackId: track.trackId, equipment: track.weight },
    );
  const own = entryIn(plan.id);
  const sought = parent && plan.parentId !== null && entryIn(parent.id);
  const parentEntry = sought && findEntry(parent.entries, { entry: sought, was: sought });
  return parentEntry ? referenceTo({ ...own, id: parentEntry.id }, own.id) : own;
}

/**
 * The playlists to store now that a release has changed. Each is stamped just after the version that it
 * replaces, and a new one at the dawn of time, so that in sync an edit by a person always wins.
 */
export function changedPlaylists(
  before: Release | undefined,
  after: Release,
  earlierOf: (track: ReleaseTrack) => ReleaseTrack | undefined,
  { playlists, tombstones }: Pick<Tables, 'playlists' | 'tombstones'>,
): Playlist[] {
  const oldPlans = before ? plansOf(before) : [];
  const parentId = classPlaylistId(after.id);
  const latest = new Map(playlists);

  return plansOf(after).flatMap((plan) => {
    const { tracks, ...fields } = plan;
    const current = playlists.get(plan.id);
    const oldPlan = oldPlans.find(({ id }) => id === plan.id);
    const wasDeleted =
      !current && (oldPlan !== undefined || (plan.parentId !== null && !latest.has(parentId)));
    if (wasDeleted) return [];

    // Edited on another device, or before the release was deleted here: what it lacks was taken out.
    const inherited = !oldPlan && current !== undefined && current.updatedAt > UNEDITED_UNTIL;
    const oldTracks = inherited ? tracks : oldPlan?.tracks;
    const oldEntries = new Map(
      oldTracks?.map((track) => [track.id, entryFor(track, plan, playlists.get(parentId))]),
    );
    const wanted = tracks.map((track) => ({
      entry: entryFor(track, plan, latest.get(parentId)),
      was: oldEntries.get((earlierOf(track) ?? track).id),
    }));
    const entries = mergeEntries(current?.entries ?? [], [...oldEntries.values()], wanted).slice(
      0,
      LIMITS.playlistEntries,
    );
    if (current && JSON.stringify(current.entries) === JSON.stringify(entries)) return [];

    const replaced = current ?? tombstones.get(`playlists/${plan.id}`);
    // Of two devices' untouched playlists, the one with more music wins.
    const playable = entries.filter((entry) => entry.trackId !== null).length;
    const updatedAt = new Date(
      Math.max(playable * 1000, replaced ? Date.parse(replaced.updatedAt) + 1 : 0),
    ).toISOString();
    const base = current ?? newPlaylist({ ...fields, name: freeName(plan, latest.values()) });
    const playlist = { ...base, entries, updatedAt };
    latest.set(plan.id, playlist);
    return [playlist];
  });
}

/** The release's class, with every format of it, the user's own included. */
export function playlistsOf(releaseId: string, playlists: Tables['playlists']): Playlist[] {
  const parentId = classPlaylistId(releaseId);
  return [...playlists.values()].filter((playlist) => (playlist.parentId ?? playlist.id) === parentId);
}

/** The library tracks that nothing but this release and its own playlists use. */
export function tracksOnlyIn(
  release: Release,
  { releases, playlists, tracks }: Pick<Tables, 'releases' | 'playlists' | 'tracks'>,
): string[] {
  const own = playlistsOf(release.id, playlists);
  const elsewhere = [
    ...[...playlists.values()].flatMap((playlist) => (own.includes(playlist) ? [] : playlist.entries)),
    ...[...releases.values()].flatMap((other) => (other.id === release.id ? [] : other.tracks)),
  ];
  const used = new Set(elsewhere.map(({ trackId }) => trackId));
  const ids = new Set(release.tracks.flatMap(({ trackId }) => trackId ?? []));
  return [...ids].filter((id) => tracks.has(id) && !used.has(id));
}
