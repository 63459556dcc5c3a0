import type { ClassPlace, ClassPlan, ClassSnapshot, ClassTrack, Gap } from '../../types/class';
import { clamp } from '../../utils/numbers';
import { timelineMs, STOP, withGaps, type TimelineItem } from './timeline';

type Located = Pick<ClassPlan, 'order'> & Pick<ClassPlace, 'index' | 'part'>;

/** Begun and not yet over, whether or not it makes sound. */
export const isRunning = (snapshot: ClassSnapshot | null): boolean =>
  snapshot !== null && snapshot.state !== 'idle' && snapshot.state !== 'ended';

export const isSounding = (snapshot: ClassSnapshot | null): boolean =>
  snapshot?.state === 'playing' || snapshot?.state === 'break';

/** "Fade out" has brought the end of the track forward. */
export const isFadingOut = ({ part, order, index, durationMs }: ClassSnapshot): boolean =>
  part === 'track' && durationMs < order[index].durationMs;

/** Names the track, break or stop in view. */
export const placeOf = ({ playlistId, index, part }: ClassSnapshot): string =>
  `${playlistId} ${index} ${part}`;

/** The first track after `index` that will play; -1 when there is none. */
export function indexAfter(order: readonly ClassTrack[], index: number): number {
  for (let at = index + 1; at < order.length; at++) if (!order[at].skipped) return at;
  return -1;
}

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

/** What comes between a track and the next that plays. A stop outlasts its track being left out, and wins. */
export function gapFollowing(order: readonly ClassTrack[], index: number): Gap | null {
  const next = indexAfter(order, index);
  if (next < 0) return null;
  const keepsStop = ({ skipped, gap }: ClassTrack) => skipped === 'left-out' && gap?.kind === 'stop';
  return (order.slice(index + 1, next).find(keepsStop) ?? order[index]).gap;
}

/** The timeline from the start of the current part. Each track knows its index in the order. */
export function timelineFrom({
  order,
  index,
  part,
}: Located): TimelineItem<ClassTrack & { index: number }>[] {
  const first = part === 'track' ? index : index + 1;
  const tracks = order
    .map((track, at) => ({ ...track, index: at }))
    .filter((track) => track.index >= first && (track.index === index || !track.skipped));
  const ahead = withGaps(tracks, (track) => gapFollowing(order, track.index));
  // A class can be held in a stop where its plan has none.
  const gap = { track: null, break: order[index].gap, stop: STOP }[part];
  return gap ? [gap, ...ahead] : ahead;
}

export const gapAhead = ({ order, index, part }: Located): Gap | null =>
  part === 'track' ? gapFollowing(order, index) : null;

/** The track whose heads-up is on. The phone and the watch vibrate once for each time that it comes on. */
export const headsUpIndex = (snapshot: ClassSnapshot | null): number | null =>
  snapshot?.headsUp ? snapshot.index : null;

export const positionAt = ({ positionMs, durationMs, anchoredAt }: ClassSnapshot, now: number): number =>
  clamp(positionMs + (anchoredAt === null ? 0 : Math.max(0, now - anchoredAt)), 0, durationMs);

export const timeLeftAt = (snapshot: ClassSnapshot, now: number): number =>
  snapshot.durationMs - positionAt(snapshot, now);

/** Of all that follows the current part. */
export const lengthAhead = (located: Located): number => timelineMs(timelineFrom(located).slice(1));

/** A stop counts as nothing, so the end slides while the music waits. */
export const classEndAt = (snapshot: ClassSnapshot, now: number): number =>
  now + timeLeftAt(snapshot, now) + lengthAhead(snapshot);
