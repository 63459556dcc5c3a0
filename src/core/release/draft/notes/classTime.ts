// Some instructors time their notes from the start of the class. Lines are kept by the start of their song.
import { sumOf } from '../../../../utils/numbers';
import { neverStartsAgain } from '../../notes/signs';
import { pairUp, PRINTED_SLACK_MS } from '../../pairing';
import type { FittedTrack, KnownSong } from '../types';

export const LONGEST_TRACK_MS = 15 * 60_000;

/** Notes whose first song has a cue this early would have early cues in the other songs too. */
const VERY_START_MS = 20_000;
const REMARK = 'Its times run on through the class. Each track’s were counted from the start of its song.';

const firstMs = ({ lines }: FittedTrack) => lines[0]?.printedMs ?? NaN;
const lastMs = ({ lines }: FittedTrack) => lines.at(-1)?.printedMs ?? NaN;

const countedFrom = (startMs: number, track: FittedTrack, toMs = Infinity): FittedTrack => ({
  ...track,
  lines: track.lines.flatMap((line) =>
    line.printedMs < toMs ? { ...line, printedMs: Math.max(0, line.printedMs - startMs) } : [],
  ),
});

/** The times never start again, and go on for longer than one song could. */
export function outlastsAnySong(tracks: readonly FittedTrack[], songs: readonly KnownSong[]): boolean {
  const lengths = songs.flatMap(({ durationMs }) => durationMs ?? []);
  const longestMs = lengths.length > 1 ? Math.max(...lengths) : LONGEST_TRACK_MS;
  return neverStartsAgain(tracks) && tracks.some((track) => lastMs(track) > longestMs);
}

/** A spreadsheet takes 1:04 for an hour and four minutes, and saves it as 01:04:00. */
export function withoutFalseHours(tracks: FittedTrack[]): FittedTrack[] {
  const inWholeMinutes = tracks.every(({ lines }) =>
    lines.every(({ printedMs }) => printedMs % 60_000 === 0),
  );
  if (
    !inWholeMinutes ||
    neverStartsAgain(tracks) ||
    !tracks.some((track) => lastMs(track) > LONGEST_TRACK_MS)
  )
    return tracks;
  return tracks.map((track) => ({
    ...track,
    lines: track.lines.map((line) => ({ ...line, printedMs: line.printedMs / 60 })),
  }));
}

const wholeSeconds = (ms: number) => Math.round(ms / 1000) * 1000;

/** Notes with no headings at all are dealt out by the songs' lengths. */
function dealtOut(track: FittedTrack, songs: readonly KnownSong[]): FittedTrack[] {
  let left = track.lines;
  return songs.map(({ code, title }, index) => {
    const startOf = (count: number) =>
      wholeSeconds(sumOf(songs.slice(0, count), (song) => song.durationMs ?? 0));
    const toMs = index + 1 < songs.length ? startOf(index + 1) - PRINTED_SLACK_MS : Infinity;
    const own = countedFrom(startOf(index), { ...track, lines: left }, toMs);
    left = left.filter(({ printedMs }) => printedMs >= toMs);
    const [first, second] = own.lines;
    const isHeading = second?.printedMs === first?.printedMs && title !== '' && first?.text.includes(title);
    return {
      ...own,
      lines: own.lines.slice(isHeading ? 1 : 0),
      code,
      title,
      slot: '',
      source: `${track.source}/${index}`,
    };
  });
}

export function inSongTime(tracks: FittedTrack[], songs: readonly KnownSong[]) {
  const asPrinted = { tracks, remarks: [] as string[] };
  if (tracks.length === 1) {
    const [{ code, title, lines }] = tracks;
    const reachesSecondSong =
      lines.filter(({ printedMs }) => printedMs >= (songs[0]?.durationMs ?? Infinity)).length > 1;
    const isWholeClass =
      code + title === '' && songs.length > 1 && reachesSecondSong && outlastsAnySong(tracks, songs);
    return isWholeClass ? { tracks: dealtOut(tracks[0], songs), remarks: [REMARK] } : asPrinted;
  }
  const timed = tracks.filter(({ lines }) => lines.length > 0);
  if (timed.length < 2 || !neverStartsAgain(tracks)) return asPrinted;

  const pairs = pairUp(tracks, songs);
  const lengthOf = (track: FittedTrack) => track.durationMs ?? pairs.get(track)?.partner.durationMs ?? NaN;
  const overruns = (track: FittedTrack) =>
    Number.isNaN(lengthOf(track))
      ? lastMs(track) > LONGEST_TRACK_MS ||
        (firstMs(timed[0]) < VERY_START_MS && firstMs(track) >= 3 * VERY_START_MS)
      : lastMs(track) >= lengthOf(track);
  const startsOnTime = Math.abs(firstMs(tracks[1]) - lengthOf(tracks[0])) <= PRINTED_SLACK_MS;
  if (!startsOnTime && !timed.slice(1).some(overruns)) return asPrinted;

  const pauses = tracks
    .slice(1)
    .map((track, index) => firstMs(track) - firstMs(tracks[index]) - lengthOf(tracks[index]));
  // Times taken from a class as it was taught have a short break after every song.
  const hasPauses = firstMs(tracks[0]) === 0 && pauses.every((ms) => ms > 0 && ms <= 2 * VERY_START_MS);
  let endMs = 0;
  return {
    tracks: tracks.map((track) => {
      // A song starts where the last one ends, unless its lines show that there was a pause or a fade.
      const fits = !hasPauses && endMs <= firstMs(track) && !(lastMs(track) - endMs >= lengthOf(track));
      const startMs = fits || track.lines.length === 0 ? endMs : firstMs(track);
      endMs = startMs + lengthOf(track);
      return countedFrom(wholeSeconds(startMs), track);
    }),
    remarks: [REMARK],
  };
}
