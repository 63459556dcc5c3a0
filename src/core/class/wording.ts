import type {
  ClassPlace,
  ClassSnapshot,
  ClassState,
  ClassTrack,
  InterruptionReason,
} from '../../types/class';
import { timeLeftText, timeOfDayText } from '../../utils/time';
import { classEndAt, featuredTrack, isSounding, lengthAhead, nextTrack, positionAt } from './snapshot';

/** What a lock screen shows. */
export interface NowPlaying {
  title: string;
  subtitle: string;
  detail: string;
  coverUri: string | null;
  /** Zero in a stop, so that nothing counts. */
  durationMs: number;
  positionMs: number;
  playing: boolean;
}

export const STATE_NAMES: Record<ClassState, string> = {
  idle: 'Ready',
  playing: 'Playing',
  paused: 'Paused',
  break: 'Break',
  stopped: 'Stopped',
  interrupted: 'Interrupted',
  ended: 'Finished',
};

export const INTERRUPTION_TITLES: Record<InterruptionReason, string> = {
  call: 'Paused for a call',
  'other-audio': 'Paused for a call or another app',
  'output-lost': 'Speaker disconnected',
  'player-lost': 'The sound was lost',
  'needs-tap': 'The browser needs a tap',
};

/** The slot comes first, because a lock screen cuts a long line short. */
const withSlot = ({ slot, title }: ClassTrack) => (slot ? `${slot} – ${title}` : title);

export function titleText(snapshot: ClassSnapshot): string {
  if (snapshot.part === 'track') return withSlot(featuredTrack(snapshot));
  return snapshot.part === 'break' ? 'Break' : 'Stopped';
}

export function nextText(snapshot: ClassSnapshot): string {
  const next = nextTrack(snapshot);
  return next ? `Next: ${[withSlot(next), next.equipment].filter(Boolean).join(' · ')}` : 'Last track';
}

const toWholeSeconds = (ms: number) => Math.round(ms / 1000) * 1000;

/** The clock that every surface shows. Its length is the listed one, so that a 1:00 track never starts at 1:01. */
export function clockAt(snapshot: ClassSnapshot, now: number): Pick<ClassPlace, 'durationMs' | 'positionMs'> {
  const durationMs = toWholeSeconds(snapshot.durationMs);
  return { durationMs, positionMs: Math.min(durationMs, positionAt(snapshot, now)) };
}

export function countdownText(snapshot: ClassSnapshot, now: number): string {
  const { durationMs, positionMs } = clockAt(snapshot, now);
  return timeLeftText(durationMs - positionMs);
}

/** Ticks together with the countdown, and equals it in the last track. */
export function classCountdownText(snapshot: ClassSnapshot, now: number): string {
  const { durationMs, positionMs } = clockAt(snapshot, now);
  return timeLeftText(durationMs - positionMs + toWholeSeconds(lengthAhead(snapshot)));
}

export function nowPlaying(snapshot: ClassSnapshot, now: number): NowPlaying {
  const { interruption, playlistName } = snapshot;
  const playing = isSounding(snapshot);
  const waiting = interruption ? INTERRUPTION_TITLES[interruption] : playlistName;
  return {
    title: titleText(snapshot),
    subtitle: nextText(snapshot),
    detail: playing ? `Class ends ${timeOfDayText(classEndAt(snapshot, now))}` : waiting,
    coverUri: featuredTrack(snapshot).coverUri,
    ...clockAt(snapshot, now),
    playing,
  };
}
