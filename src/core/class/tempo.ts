import type { ClassSnapshot, ClassTrack } from '../../types/class';
import { LIMITS } from '../../types/limits';
import { clamp } from '../../utils/numbers';
import { intervalsBeganAfter } from '../cues/intervals';
import { trackItem } from './queue';
import type { Session } from './session';
import { featuredIndex, positionAt } from './snapshot';

const withinLimits = (rate: number) =>
  clamp(rate, 1 - LIMITS.tempoPercent / 100, 1 + LIMITS.tempoPercent / 100);

/** One BPM faster or slower, or one per cent where the BPM is unknown. Null at the limit. */
export function steppedRate({ bpm, rate }: ClassTrack, step: 1 | -1): number | null {
  const unit = bpm ?? 100;
  const stepped = withinLimits((Math.round(rate * unit) + step) / unit);
  if (stepped === rate) return null;
  // Back at its own tempo, a song is not stretched at all.
  return Math.round(stepped * unit) === Math.round(unit) ? 1 : stepped;
}

/** `rates` is by entry id. The music stays where it is, and the room's time is counted anew. */
export function withRates(session: Session, rates: Record<string, number>, now: number): Session {
  const order = session.order.map((track) => {
    const rate = withinLimits(rates[track.entryId] ?? track.rate);
    const isSame = !(track.entryId in rates) || rate === track.rate;
    return isSame
      ? track
      : { ...track, rate, durationMs: Math.round(track.durationMs * (track.rate / rate)) };
  });
  if (order.every((track, index) => track === session.order[index])) return session;

  const { index, part, anchoredAt } = session;
  const stretch = part === 'track' ? session.order[index].rate / order[index].rate : 1;
  const positionMs = Math.round(positionAt(session, now) * stretch);
  if (stretch !== 1) {
    order[index].intervalsBeganMs = intervalsBeganAfter(
      session.order[index],
      positionAt(session, now),
      positionMs,
    );
  }
  return {
    ...session,
    order,
    durationMs: Math.round(session.durationMs * stretch),
    positionMs,
    anchoredAt: anchoredAt === null ? null : now,
    items: session.items.map((item) => (item.part === 'track' ? trackItem(order, item.index) : item)),
  };
}

/** Rounds that a change of tempo has moved stay moved only until their track is left or started again. */
export function withRoundsAsPlanned(session: Session): Session {
  if (session.order.every((track) => track.intervalsBeganMs === undefined)) return session;
  return { ...session, order: session.order.map((track) => ({ ...track, intervalsBeganMs: undefined })) };
}

/** The tracks that a change of tempo reaches: the featured one and, if it is at the class tempo, all later ones that are. */
export function tracksInStep(snapshot: ClassSnapshot): ClassTrack[] {
  const [featured, ...later] = snapshot.order.slice(featuredIndex(snapshot));
  return [featured, ...later.filter((track) => featured.isAtClassTempo && track.isAtClassTempo)];
}

/** Null goes back to the playlist's tempo. */
export function changeTempo(session: Session, rate: number | null, now: number): Session {
  if (rate !== null && !Number.isFinite(rate)) return session;
  const tracks = tracksInStep(session);
  const [{ plannedRate }] = tracks;
  const rateOf = (track: ClassTrack) =>
    rate === null ? track.plannedRate : withinLimits(rate) * (track.plannedRate / plannedRate);
  return withRates(session, Object.fromEntries(tracks.map((track) => [track.entryId, rateOf(track)])), now);
}
