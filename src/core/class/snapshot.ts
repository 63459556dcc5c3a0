import type { ClassPlace, ClassPlan, ClassSnapshot, ClassTrack, Gap } from '../../types/class';
import { clamp } from '../../utils/numbers';
import { lengthOf, withGaps, type TimelineItem } from './timeline';

type Located = Pick<ClassPlan, 'order'> & Pick<ClassPlace, 'index' | 'part'>;

/** Begun and not yet over, whether or not it makes sound. */
export const isRunning = (snapshot: ClassSnapshot | null): boolean =>
  snapshot !== null && snapshot.state !== 'idle' && snapshot.state !== 'ended';

export const isSounding = (snapshot: ClassSnapshot | null): boolean =>
  snapshot?.state === 'playing' || snapshot?.state === 'break';

/** The first track after `index` that will play; -1 when there is none. */
export const indexAfter = (order: readonly ClassTrack[], index: number): number =>
  order.findIndex((track, at) => at > index && !track.skipped);

export const indexBefore = (order: readonly ClassTrack[], index: number): number =>
  order.findLastIndex((track, at) => at < index && !track.skipped);

export const nextTrack = ({ order, index }: Located): ClassTrack | null =>
  order[indexAfter(order, index)] ?? null;

/** The track that is playing or, in a break or stop, the one that is about to. */
export const featuredIndex = ({ order, index, part }: Located): number =>
  part === 'track' ? index : indexAfter(order, index);

export const featuredTrack = (located: Located): ClassTrack => located.order[featuredIndex(located)];

/** The featured track's number from 1, among those that play. */
export function trackNumber(located: Located): { number: number; count: number } {
  const played = located.order.filter((track) => !track.skipped);
  return { number: played.indexOf(featuredTrack(located)) + 1, count: played.length };
}

/** The timeline from the start of the current part. Each track knows its index in the order. */
export function timelineFrom({
  order,
  index,
  part,
}: Located): TimelineItem<ClassTrack & { index: number }>[] {
  const tracks = order
    .map((track, at) => ({ ...track, index: at }))
    .filter((track) => track.index === index || (track.index > index && !track.skipped));
  // A class can be held in a stop where its plan has none.
  if (part === 'stop') tracks[0].gap = { kind: 'stop', durationMs: 0 };
  return withGaps(tracks, (track) => track.gap).slice(part === 'track' ? 0 : 1);
}

export const gapAhead = (located: Located): Gap | null =>
  located.part === 'track' && nextTrack(located) ? located.order[located.index].gap : null;

export const positionAt = ({ positionMs, durationMs, anchoredAt }: ClassSnapshot, now: number): number =>
  clamp(positionMs + (anchoredAt === null ? 0 : Math.max(0, now - anchoredAt)), 0, durationMs);

export const timeLeftAt = (snapshot: ClassSnapshot, now: number): number =>
  snapshot.durationMs - positionAt(snapshot, now);

/** A stop counts as nothing, so the end slides while the music waits. */
export const classEndAt = (snapshot: ClassSnapshot, now: number): number =>
  now + timeLeftAt(snapshot, now) + lengthOf(timelineFrom(snapshot).slice(1));
