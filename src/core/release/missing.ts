import type { Tables } from '../../types/records';
import type { PrintedLine, Release, ReleaseTrack } from '../../types/release';
import { counted } from '../../utils/text';

type Track = Pick<ReleaseTrack, 'code' | 'title' | 'trackId' | 'cutFrom'> & { lines: readonly PrintedLine[] };

/** "Notes" when no track has any, else "Notes for 3 Title" for each that has none. */
function lacking(what: string, tracks: readonly Track[], lacks: (track: Track) => boolean): string[] {
  if (tracks.every(lacks)) return [what];
  return tracks.filter(lacks).map(({ code, title }) => `${what} for ${`${code} ${title}`.trim()}`);
}

export function missingItemsOf(
  release: Pick<Release, 'videoUri' | 'mixUris' | 'lacksMix' | 'prepared'> & { tracks: readonly Track[] },
): string[] {
  const { videoUri, mixUris, lacksMix, prepared, tracks } = release;
  const awaitsSplitting = mixUris.length > 0 && !prepared;
  const playing = tracks.filter((track) => track.trackId);
  return [
    ...(videoUri ? [] : ['Video']),
    ...(lacksMix ? ['Long music file'] : []),
    ...lacking('Notes', tracks, (track) => track.lines.length === 0),
    ...(awaitsSplitting ? [] : lacking('Music', tracks, (track) => !track.trackId)),
    // What is cut from the video plays, but is not the music itself.
    ...(awaitsSplitting || playing.length === 0
      ? []
      : lacking('Original music', playing, (track) => track.cutFrom === 'video')),
  ];
}

/** Music that was deleted from the library, or whose file has gone, is missing too. */
export function withMissingItems(release: Release, library: Tables['tracks']): Release {
  const tracks = release.tracks.map((track) =>
    library.get(track.trackId ?? '')?.missing === false ? track : { ...track, trackId: null },
  );
  return { ...release, missingItems: missingItemsOf({ ...release, tracks }) };
}

/** Short enough for a badge; null when nothing is missing. */
export function missingSummary(items: readonly string[]): string | null {
  if (items.length === 0) return null;
  const whole = items.every((item) => !item.includes(' for '));
  return whole ? `No ${items.join(' or ').toLowerCase()}` : `${counted(items.length, 'item')} missing`;
}
