import type { ClassTrack, Cut } from '../../types/class';
import { LIMITS } from '../../types/limits';
import type { Playlist, ResolvedEntry } from '../../types/playlist';
import { derivedId } from '../../utils/ids';
import { SHORTEST_TRIM_MS } from '../playlist/trim';

// The song's time is a place in its file. The room's time is how long a track has been playing in a class.
type Timed = Pick<ClassTrack, 'fromMs' | 'rate'>;

export const songMsAt = ({ fromMs, rate }: Timed, roomMs: number): number => fromMs + roomMs * rate;

/** Negative for a place before the part that plays. */
export const roomMsAt = ({ fromMs, rate }: Timed, songMs: number): number => (songMs - fromMs) / rate;

export const CUTS_FOLDER = 'cuts';

interface PlayedPart extends Timed {
  /** Like `fromMs`, in the song's time. */
  toMs: number;
  /** In the room's time. */
  durationMs: number;
  /** Why the class tempo leaves this song as it is. */
  leftAlone: 'too-far' | 'in-doubt' | null;
}

type Shaped = Pick<ResolvedEntry, 'durationMs' | 'trim' | 'tempoPercent' | 'bpm' | 'bpmIsSure'>;
type TempoRules = Pick<Playlist, 'classBpm'>;

function tempoOf(entry: Shaped, { classBpm }: TempoRules): Pick<PlayedPart, 'rate' | 'leftAlone'> {
  const { tempoPercent, bpm, bpmIsSure } = entry;
  // The editor's totals also ask while an impossible tempo is being typed.
  if (typeof tempoPercent === 'number' && Math.abs(tempoPercent) <= LIMITS.tempoPercent)
    return { rate: 1 + tempoPercent / 100, leftAlone: null };
  if (!classBpm) return { rate: 1, leftAlone: null };
  if (!bpm || !bpmIsSure) return { rate: 1, leftAlone: 'in-doubt' };
  const rate = [bpm, bpm * 2, bpm / 2]
    .map((counted) => classBpm / counted)
    .find((each) => Math.round(Math.abs(each - 1) * 10_000) <= LIMITS.tempoPercent * 100);
  return rate ? { rate, leftAlone: null } : { rate: 1, leftAlone: 'too-far' };
}

/** A trim that leaves nothing of this file plays it whole. */
function stretchOf({ trim, durationMs }: Shaped): Pick<PlayedPart, 'fromMs' | 'toMs'> {
  const [fromMs, toMs] = [trim?.startMs ?? 0, Math.min(trim?.endMs ?? Infinity, durationMs)];
  return toMs - fromMs >= SHORTEST_TRIM_MS ? { fromMs, toMs } : { fromMs: 0, toMs: durationMs };
}

/** Null for an entry that plays whole, or not at all. */
export function cutOf(entry: ResolvedEntry): Cut | null {
  const { track, durationMs: songMs } = entry;
  const { fromMs, toMs } = stretchOf(entry);
  if (!track || toMs - fromMs === songMs) return null;
  const path = `${CUTS_FOLDER}/${derivedId(track.fileUri, fromMs, toMs)}`;
  return { path, fromMs, toMs: toMs < songMs ? toMs : null, songMs };
}

/** Which part of an entry's song plays, and how fast. */
export function playedPart(entry: Shaped, rules: TempoRules): PlayedPart {
  const { fromMs, toMs } = stretchOf(entry);
  const tempo = tempoOf(entry, rules);
  return { fromMs, toMs, durationMs: Math.round((toMs - fromMs) / tempo.rate), ...tempo };
}
