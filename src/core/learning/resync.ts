import type { WorkedLine } from '../../types/release';
import { countsIn } from '../analysis/beat/counts';
import { FURTHEST_MOVE_MS } from '../analysis/beat/lines';
import { startsRoughly } from '../release/parts';
import type { StudyTrack } from './starts';

/** A line that Re-sync lists. */
export interface ListedLine {
  track: StudyTrack;
  line: WorkedLine;
  /** Where the music puts it, if that is more than a second away. */
  musicMs: number | null;
  /** Its printed time, if the user has given it another. */
  printedMs: number | null;
}

/** Why a track's lines could not be compared with its music; null if they were. */
function whyUnchecked({ onBeat, musicUri, lines, found }: StudyTrack): string | null {
  if (startsRoughly(found)) return 'where the music begins is a guess';
  if (!onBeat) return musicUri === null ? 'there is no music' : 'no steady beat was found';
  if (lines.some((line) => line.untimed)) return 'the notes give no times';
  return lines.some(({ counts }) => countsIn(counts)) ? null : 'the notes give no counts';
}

function listedLinesOf(track: StudyTrack): ListedLine[] {
  const isChecked = whyUnchecked(track) === null;
  return track.lines.map((line) => {
    const musicMs = line.resyncMs ?? line.foundMs;
    return {
      track,
      line,
      musicMs: isChecked && Math.abs(musicMs - line.startMs) > FURTHEST_MOVE_MS ? musicMs : null,
      printedMs: line.startMs === line.foundMs ? null : Math.max(0, line.printedMs - track.missedMs),
    };
  });
}

export function resyncReportOf(tracks: readonly StudyTrack[]) {
  const noted = tracks.filter(({ lines }) => lines.length > 0);
  const reasons = noted.map(whyUnchecked);
  const lines = noted.flatMap(listedLinesOf);
  return {
    mismatches: lines.filter(({ musicMs }) => musicMs !== null),
    /** The other lines whose time the user has changed. */
    changed: lines.filter(({ musicMs, printedMs }) => musicMs === null && printedMs !== null),
    anyChecked: reasons.includes(null),
    unchecked: [...new Set(reasons)]
      .filter((reason) => reason !== null)
      .map((reason) => ({
        reason,
        titles: noted.filter((_, index) => reasons[index] === reason).map(({ title }) => title),
      })),
  };
}

export type ResyncReport = ReturnType<typeof resyncReportOf>;
