import type { Release, ReleaseTrack, Renaming } from '../../../types/release';
import { newLines, trackIdMaker } from '../create';
import { isPlaceholderTitle } from '../files/trackName';
import { contentKeyOf } from '../largeFiles';
import { pairUp } from '../pairing';
import { hasOwnAudio } from '../parts';

/** A release under a new id, with the tracks that each of its own carries on from. */
export interface Moved {
  release: Release;
  origins: Map<string, ReleaseTrack[]>;
}

interface Row {
  track: ReleaseTrack;
  origins: ReleaseTrack[];
}

/** Gives tracks and lines the ids that an import under this name would, so that other devices agree. */
function underName(release: Release, name: Renaming['to'], rows: readonly Row[]): Moved {
  const stored = release.id === name.id ? release.tracks : [];
  const idOf = trackIdMaker(name.id, stored);
  const tracks = rows.map(({ track, origins }) => {
    const was = origins.find((origin) => stored.includes(origin));
    const id = idOf(track, was);
    return { ...track, id, lines: newLines(id, track.lines) };
  });
  const newIds = new Map(
    rows.flatMap(({ origins }, index) => origins.map(({ id }) => [id, tracks[index].id])),
  );
  const formats = release.formats.map((format) => ({
    ...format,
    tracks: format.tracks.flatMap((id) => newIds.get(id) ?? []),
  }));
  return {
    release: { ...release, id: name.id, program: name.program, number: name.number, tracks, formats },
    origins: new Map(tracks.map(({ id }, index) => [id, rows[index].origins])),
  };
}

const alone = (track: ReleaseTrack): Row => ({ track, origins: [track] });

export const renamed = (release: Release, name: Renaming['to']): Moved =>
  underName({ ...release, joinedFrom: undefined }, name, release.tracks.map(alone));

const hasNotes = ({ lines }: ReleaseTrack) => lines.length > 0;

/** Takes the words from the one with notes, and the music from the one with the better music. */
function together(one: ReleaseTrack, other: ReleaseTrack): Row {
  const [noted, plain] = hasNotes(one) || !hasNotes(other) ? [one, other] : [other, one];
  const played = [one, other].find(hasOwnAudio) ?? (one.trackId || !other.trackId ? one : other);
  const { slot, weight, focus, extra, lines } = noted;
  const track = {
    ...played,
    ...{ slot, weight, focus, extra, lines },
    code: noted.code || plain.code,
    title: isPlaceholderTitle(noted.title) && !isPlaceholderTitle(plain.title) ? plain.title : noted.title,
    artist: played.artist || noted.artist,
    mixPart: one.mixPart ?? other.mixPart,
    printedLengthMs: noted.printedLengthMs ?? plain.printedLengthMs,
  };
  return { track, origins: [one, other] };
}

/** Two tracks that both have music, or both have notes, are one only if more than number and length say so. */
function joinTracks(first: readonly ReleaseTrack[], second: readonly ReleaseTrack[]): Row[] {
  const pairs = pairUp(first, second);
  const rows = first.map((track) => {
    const pair = pairs.get(track);
    if (!pair) return alone(track);
    const { partner, evidence } = pair;
    const clashes = [hasOwnAudio, hasNotes].some((has) => has(track) && has(partner));
    const isSame =
      evidence.title || evidence.moves || (track.trackId !== null && track.trackId === partner.trackId);
    return clashes && !isSame ? alone(track) : together(track, partner);
  });
  const paired = new Set(rows.flatMap(({ origins }) => origins));
  return [...rows, ...second.filter((track) => !paired.has(track)).map(alone)];
}

/** One release with all that the two hold, under the name of `target`. Notes give the order, or else music files. */
export function joined(leaving: Release, target: Release): Moved {
  const rankOf = ({ tracks }: Release) => (tracks.some(hasNotes) ? 2 : Number(tracks.some(hasOwnAudio)));
  const [first, second] = rankOf(leaving) > rankOf(target) ? [leaving, target] : [target, leaving];
  const { videoUri, videoAtUpgrade, musicOnlyStream } = target.videoUri ? target : leaving;
  const heldMixes = target.mixUris.map(contentKeyOf);
  const both: Release = {
    ...target,
    ...{ videoUri, videoAtUpgrade, musicOnlyStream },
    mixUris: [...target.mixUris, ...leaving.mixUris.filter((uri) => !heldMixes.includes(contentKeyOf(uri)))],
    formats: first.formats.length > 0 ? first.formats : second.formats,
    prepared: false,
    joinedFrom: [leaving, target],
  };
  return underName(both, target, joinTracks(first.tracks, second.tracks));
}

export const haveTwoVideos = (one: Release, other: Release): boolean =>
  !!one.videoUri && !!other.videoUri && contentKeyOf(one.videoUri) !== contentKeyOf(other.videoUri);
