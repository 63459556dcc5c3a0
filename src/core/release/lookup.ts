import type { Playlist, PlaylistEntry } from '../../types/playlist';
import type { Tables } from '../../types/records';
import type { Release, ReleaseTrack } from '../../types/release';
import { createCache } from '../../utils/cache';
import { classPlaylistId } from './identity';

export interface TrackInRelease {
  release: Release;
  track: ReleaseTrack;
}

const cached = createCache<Map<string, TrackInRelease[]>>();

function buildIndex(releases: Tables['releases']): Map<string, TrackInRelease[]> {
  const index = new Map<string, TrackInRelease[]>();
  const newestFirst = [...releases.values()].sort((a, b) => b.importedAt.localeCompare(a.importedAt));
  for (const release of newestFirst) {
    for (const track of release.tracks) {
      if (track.trackId) index.set(track.trackId, [...(index.get(track.trackId) ?? []), { release, track }]);
    }
  }
  return index;
}

/** Every release that holds a library track, newest first. */
export const releasesHolding = (releases: Tables['releases'], trackId: string): TrackInRelease[] =>
  cached(releases, [], () => buildIndex(releases)).get(trackId) ?? [];

/**
 * The release track of a library track. A song can recur across releases, so pass the playlist that it
 * plays in (for a format, the parent): that release's own choreography then wins.
 */
export function findReleaseTrack(
  releases: Tables['releases'],
  trackId: string,
  playlistId?: string,
): TrackInRelease | null {
  const found = releasesHolding(releases, trackId);
  if (found.length < 2) return found[0] ?? null;
  return (
    found.find(({ release }) => classPlaylistId(release.id) === playlistId) ??
    found.find(({ track }) => track.lines.length > 0) ??
    found[0]
  );
}

/** The release track that an entry of this playlist stands for. */
export const sourceOf = (
  { trackId, releaseId }: Pick<PlaylistEntry, 'trackId' | 'releaseId'>,
  { id, parentId }: Pick<Playlist, 'id' | 'parentId'>,
  releases: Tables['releases'],
): TrackInRelease | null =>
  releasesHolding(releases, trackId ?? '').find(({ release }) => release.id === releaseId) ??
  findReleaseTrack(releases, trackId ?? '', parentId ?? id);

/** Such as "Squats · 103", or "Track 2 · 103" where no notes name the slot. Empty outside a release. */
export function slotText(found: TrackInRelease | null): string {
  if (!found) return '';
  const { slot, code } = found.track;
  const name = slot || (code && `Track ${code}`) || found.release.program;
  return [name, found.release.number].filter(Boolean).join(' · ');
}
