import type { ClassSnapshot, ClassState, ClassTrack, InterruptionReason } from '../../types/class';
import { timeLeftText, timeOfDayText } from '../../utils/time';
import { classEndAt, featuredTrack, isSounding, nextTrack, positionAt } from './snapshot';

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
};

const withEquipment = ({ title, equipment }: ClassTrack) => (equipment ? `${title} · ${equipment}` : title);

export function titleText(snapshot: ClassSnapshot): string {
  if (snapshot.part === 'track') return featuredTrack(snapshot).title;
  return snapshot.part === 'break' ? 'Break' : 'Stopped';
}

export function nextText(snapshot: ClassSnapshot): string {
  const next = nextTrack(snapshot);
  return next ? `Next: ${withEquipment(next)}` : 'Last track';
}

/** Counted from the length as it is listed, to the nearest second, so that a 1:00 track never starts at 1:01. */
export const countdownText = (snapshot: ClassSnapshot, now: number): string =>
  timeLeftText(Math.round(snapshot.durationMs / 1000) * 1000 - positionAt(snapshot, now));

export function nowPlaying(snapshot: ClassSnapshot, now: number): NowPlaying {
  const { interruption, playlistName, durationMs } = snapshot;
  const playing = isSounding(snapshot);
  const waiting = interruption ? INTERRUPTION_TITLES[interruption] : playlistName;
  return {
    title: titleText(snapshot),
    subtitle: nextText(snapshot),
    detail: playing ? `Class ends ${timeOfDayText(classEndAt(snapshot, now))}` : waiting,
    coverUri: featuredTrack(snapshot).coverUri,
    durationMs,
    positionMs: positionAt(snapshot, now),
    playing,
  };
}
