import { clamp } from '../../utils/numbers';
import { median } from '../analysis/median';
import { intervalBoundaries } from '../cues/intervals';
import { BEEP_SECONDS_LEFT } from './gapAudio';
import type { QueueItem } from './queue';
import type { Session } from './session';
import { isFadingOut, positionAt, timeLeftAt } from './snapshot';

export const FADE_OUT_MS = 4000;
const TRIMMED_END_FADE_MS = 2000;
const GLIDE_MS = 400;
/** 14 dB down. */
const TALK_LEVEL = 0.2;
/** Time enough to load a beep. */
const BEEP_NOTICE_MS = 2000;
/** A beep that would be later than this is left out. */
const LATEST_BEEP_MS = 30;

/** How the current item of the queue should sound. Its times are places in that item's file. */
export interface Mix {
  item: number;
  volume: number;
  rate: number;
  /** Where the next item should follow with no hole. Null before a stop or the end. */
  joinAtMs: number | null;
  /** The next interval beep, once it is near. */
  beepAtMs: number | null;
  beepVolume: number;
}

const between = (from: number, to: number, share: number) =>
  share >= 1 ? to : from + (to - from) * Math.max(0, share);

const beepGain = ({ order }: Session) =>
  median(order.filter(({ fileUri }) => fileUri).map(({ gain }) => gain));

const talkLevel = ({ talking }: Session) => (talking ? TALK_LEVEL : 1);

function fadeLevel(session: Session, now: number): number {
  const endIsTrimmed = typeof session.order[session.index].cut?.toMs === 'number';
  if (session.part !== 'track' || !(endIsTrimmed || isFadingOut(session))) return 1;
  const fadeMs = isFadingOut(session) ? FADE_OUT_MS : Math.min(TRIMMED_END_FADE_MS, session.durationMs / 3);
  return clamp(timeLeftAt(session, now) / fadeMs, 0, 1);
}

/** What Talk and fades leave of the music's level. */
function dipAt(session: Session, now: number): number {
  const aim = talkLevel(session) * fadeLevel(session, now);
  const { glide } = session;
  return glide ? between(glide.from, aim, Math.abs(now - glide.since) / GLIDE_MS) : aim;
}

/** Makes the next change of level start from the level of this moment. */
export const gliding = (session: Session, now: number): Session => ({
  ...session,
  glide: { from: dipAt(session, now), since: now },
});

/** A join is crossed at the lower of its two levels, so that a late word from the player never blares. */
function levelAt(session: Session, next: QueueItem | undefined, now: number): number {
  const { order, index, part } = session;
  const own = part === 'track' ? order[index].gain * dipAt(session, now) : beepGain(session);
  if (next?.part !== 'track') return own;
  const lower = Math.min(own, order[next.index].gain * talkLevel(session));
  return between(lower, own, timeLeftAt(session, now) / GLIDE_MS);
}

export function mixAt(session: Session, now: number): Mix {
  const { items, at, order, index, part, volume } = session;
  const { rate, fileMs } = items[at];
  const next = items.at(at + 1);
  const positionMs = positionAt(session, now);
  const beepMs = (part === 'track' ? intervalBoundaries(order[index]) : [])
    .flatMap(({ atMs }) => BEEP_SECONDS_LEFT.map((seconds) => atMs - seconds * 1000))
    .find((atMs) => atMs >= positionMs - LATEST_BEEP_MS && atMs <= positionMs + BEEP_NOTICE_MS);
  const beeps = beepMs !== undefined && !isFadingOut(session);
  return {
    item: at,
    volume: volume * levelAt(session, next, now),
    rate,
    joinAtMs: next && next.part !== 'stop' ? fileMs : null,
    beepAtMs: beeps ? beepMs * rate : null,
    beepVolume: order[index].intervals ? volume * beepGain(session) : 0,
  };
}
