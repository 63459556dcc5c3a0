import type { Track } from '../../types/track';
import { runsOf } from '../../utils/collections';
import { sumOf } from '../../utils/numbers';
import { median } from '../analysis/median';

/** A volume can only lower, so a class aims at its quietest track, but no further than this below its median. */
const DEEPEST_AIM_DB = 6;

type Measured = Pick<Track, 'album' | 'loudness' | 'durationMs'>;

function loudnessTogether(tracks: Measured[]): number | null {
  const measured = tracks.filter(({ loudness }) => loudness !== undefined);
  if (measured.length === 0) return null;
  const energy = sumOf(measured, ({ loudness = 0, durationMs }) => 10 ** (loudness / 10) * durationMs);
  return 10 * Math.log10(energy / sumOf(measured, ({ durationMs }) => durationMs));
}

/** Consecutive tracks of one album count as one piece, since their balance is meant. */
function loudnessByAlbum(tracks: readonly Measured[]): (number | null)[] {
  const runs = runsOf(tracks, ({ album }, [first]) => !!album && album === first.album);
  return runs.flatMap((run) => Array<number | null>(run.length).fill(loudnessTogether(run)));
}

/** For each track, the share of the volume that makes all equally loud. An unmeasured one counts as the median. */
export function evenGains(tracks: readonly Measured[]): number[] {
  const levels = loudnessByAlbum(tracks);
  const known = levels.filter((level) => level !== null);
  if (known.length === 0) return tracks.map(() => 1);
  const middle = median(known);
  const aim = Math.max(Math.min(...known), middle - DEEPEST_AIM_DB);
  return levels.map((level) => Math.min(1, 10 ** ((aim - (level ?? middle)) / 20)));
}
