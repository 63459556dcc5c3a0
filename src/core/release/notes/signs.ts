// The signs that tell notes for a class from any other document.
import { compactKey } from '../identity';
import { isPart } from './lines/parts';
import type { Notes, NotesTrack } from './types';

const SLOTS =
  /^(?:(?:upper|lower)?(?:body)?warmup|cooldown|stretch|squats?|lunges?|chest|back|triceps|biceps|shoulders|core|abs|arms|legs|hills?|climbs?|sprints?|flats?|intervals?|recovery|cardio|balance|relaxation|bonus)\d*$/;
const LATEST_FIRST_LINE_MS = 60_000;

/** True for the usual names of a place in a class, which are seldom a song's title. */
export const isSlotName = (text: string): boolean => SLOTS.test(compactKey(text));

export const hasTimes = ({ lines }: NotesTrack): boolean => lines.length > 0 && !lines[0].untimed;

const startsEarly = (track: NotesTrack) => hasTimes(track) && track.lines[0].printedMs < LATEST_FIRST_LINE_MS;

/** Whether the notes show by themselves that they are for a class, and are no agenda or price list. */
export function looksLikeChoreography({ tracks }: Pick<Notes, 'tracks'>): boolean {
  const withLines = tracks.filter(({ lines }) => lines.length > 0);
  if (withLines[0]?.lines[0].untimed) {
    const lines = withLines.flatMap((track) => track.lines.slice(0, 20));
    const counted = lines.filter(
      ({ counts, reps, part, text }) => counts || reps || isPart(part || text.split(/[:\s]/)[0]),
    );
    return counted.length * 3 > lines.length;
  }
  return withLines.some((track) => {
    const { weight, slot, title, durationMs, lines } = track;
    const isHeadedAsTrack = weight !== '' || isSlotName(slot) || (title !== '' && durationMs !== null);
    return (
      (isHeadedAsTrack && startsEarly(track)) ||
      lines.some(({ counts, reps }) => reps !== '' || counts.includes('x'))
    );
  });
}

/** Each track's times carry on from the last one's. */
export function neverStartsAgain(tracks: readonly NotesTrack[]): boolean {
  const times = tracks
    .map(({ lines }) => lines.map(({ printedMs }) => printedMs))
    .filter(({ length }) => length > 0);
  return times.slice(1).every(([firstMs], index) => {
    const before = times[index];
    return firstMs > before[0] && firstMs >= before[before.length - 1];
  });
}

/** A weaker sign of choreography, which an agenda with two sessions has too: the times start again near 0:00. */
export const startsAgainEarly = ({ tracks }: Pick<Notes, 'tracks'>): boolean =>
  tracks.filter(startsEarly).length > 1 && !neverStartsAgain(tracks);
