import type { Tables } from '../../types/records';
import type { PrintedLine, Release, ReleaseTrack } from '../../types/release';
import { counted } from '../../utils/text';

type Track = Pick<ReleaseTrack, 'code' | 'title' | 'trackId' | 'cutFrom'> & { lines: readonly PrintedLine[] };

const ORIGINAL_MUSIC = 'Original music';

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
      : lacking(ORIGINAL_MUSIC, playing, (track) => track.cutFrom === 'video')),
  ];
}

/** Music that was deleted from the library, or whose file has gone, is missing too. */
export function withMissingItems(release: Release, library: Tables['tracks']): Release {
  const tracks = release.tracks.map((track) =>
    library.get(track.trackId ?? '')?.missing === false ? track : { ...track, trackId: null },
  );
  return { ...release, missingItems: missingItemsOf({ ...release, tracks }) };
}

function summaryOf(items: readonly string[]): string {
  if (items.every((item) => !item.includes(' '))) return `No ${items.join(' or ').toLowerCase()}`;
  const noun = items.every((item) => item.startsWith('Music')) ? 'song' : 'item';
  return `${counted(items.length, noun)} missing`;
}

/** What is missing, in texts that are each short enough for a badge. */
export function missingBadges(items: readonly string[]): string[] {
  const absent = items.filter((item) => !item.startsWith(ORIGINAL_MUSIC));
  const lacksAllOriginals = items.includes(ORIGINAL_MUSIC);
  const originals = lacksAllOriginals
    ? 'No original music'
    : `${items.length - absent.length} cut from video`;
  return [
    ...(absent.length > 0 ? [summaryOf(absent)] : []),
    ...(absent.length < items.length ? [originals] : []),
  ];
}
