import type { Release, ReleaseTrack } from '../../types/release';
import { sumOf } from '../../utils/numbers';
import { lengthText } from '../../utils/time';

export const hasOwnAudio = ({ trackId, cutFrom }: ReleaseTrack): boolean =>
  trackId !== null && cutFrom === null;

/** A part that no notes list is there only for as long as splitting finds it. */
export const isUnlisted = ({ cutFrom, mixPart, lines, printedLengthMs }: ReleaseTrack): boolean =>
  cutFrom !== null && !mixPart && lines.length === 0 && printedLengthMs === null;

/** Whether the video is where the release's music has to come from. */
export const isVideoOnly = ({ mixUris, tracks }: Release): boolean =>
  mixUris.length === 0 && (!tracks.some(hasOwnAudio) || tracks.some(({ cutFrom }) => cutFrom === 'video'));

/** Why splitting left tracks of the class without music, or all of it in one piece; null if it did not. */
export function splittingProblem(
  tracks: readonly ReleaseTrack[],
  { role, durationMs }: { role: 'mix' | 'video'; durationMs: number },
): string | null {
  const inClass = tracks.filter((track) => !track.extra);
  const unfound = inClass.filter(({ trackId }) => trackId === null);
  const name = role === 'mix' ? 'The long music file' : 'The video';
  const lacks = role === 'mix' ? 'no pauses or chapters' : 'no counter, pauses or chapters';
  if (tracks.length === 1 && isUnlisted(tracks[0])) {
    return `${name} has ${lacks}, so it is one track. To split it, add notes that give each track’s length.`;
  }
  // A file whose parts were known at import was never meant to hold the others.
  if (unfound.length === 0 || tracks.some(({ mixPart }) => mixPart)) return null;

  const advice = `Add ${unfound.length === 1 ? 'the song as a file' : 'the songs as separate files'}.`;
  if (inClass.some(({ cutFrom }) => cutFrom === role)) {
    const titles = unfound.map(({ title }) => `“${title}”`).join(' or ');
    return `${name} has no part that clearly fits ${titles}. ${advice}`;
  }
  const lengths = unfound.every(({ printedLengthMs }) => printedLengthMs !== null)
    ? `It lasts ${lengthText(durationMs)}, and their tracks add up to ${lengthText(sumOf(unfound, (track) => track.printedLengthMs ?? 0))}.`
    : 'They do not give every track’s length.';
  return `${name} could not be split: it has ${lacks} that fit the notes. ${lengths} ${advice}`;
}

export const startsRoughly = ({ cutFrom, hasRoughStart }: ReleaseTrack): boolean =>
  cutFrom !== null && !!hasRoughStart;

export function roughStartsProblem(tracks: readonly ReleaseTrack[]): string | null {
  const rough = tracks.filter(startsRoughly);
  if (rough.length === 0) return null;
  const which = rough.length === 1 ? `“${rough[0].title}” begins` : `${rough.length} of the tracks begin`;
  return `Nothing marks where ${which}, so the cuts and lines may be several seconds out. Listen before you teach, or add the songs as separate files.`;
}
