import type { Correction } from '../../types/learning';
import type { Tables } from '../../types/records';
import type { Release, ReleaseTrack, VideoSpan, WorkedTrack } from '../../types/release';
import { MOST_OVERLAP } from '../analysis/placing/arrange';
import { lengthOf } from '../analysis/sound';
import { startIdOf, withUserWork, type UserWork } from '../release/userWork';
import { isPlaced, videoExtentOf } from './videoTime';

/** A start this near to the one found is the same playing of the track, so the video's edit still holds. */
const NUDGE_MS = 30_000;
const LEAST_SPAN_MS = 1000;

/** What the user chose for a track in one video. */
export type StartChoice = Pick<Correction, 'startMs' | 'skipped'>;

export const AS_FOUND: StartChoice = { startMs: null, skipped: false };

/** A track at the place in the video that the user gave it. One that is skipped has none. */
export interface StudyTrack extends WorkedTrack, StartChoice {
  /** As preparation left it. */
  found: ReleaseTrack;
  musicUri: string | null;
}

const isNudge = (found: ReleaseTrack, startMs: number) =>
  isPlaced(found) && Math.abs(startMs - found.videoSpans[0].videoStartMs) <= NUDGE_MS;

/** How much of the track's opening the video lacks, with its 0:00 at `startMs`. */
const lateMsOf = (found: ReleaseTrack, startMs: number) =>
  isNudge(found, startMs) ? found.videoSpans[0].fromMs : 0;

/** The user marks the moment at which a track comes in, which is not its 0:00 if the video joins it late. */
export function markOf({ found, startMs }: StudyTrack): number {
  const zeroMs = startMs ?? found.videoStartMs ?? found.likelyStartMs ?? 0;
  return zeroMs + lateMsOf(found, zeroMs);
}

/** The moment of the track that a mark in the video stands for. */
export const markedMsOf = ({ found }: StudyTrack, markMs: number): number =>
  lateMsOf(found, markMs - (found.videoSpans[0]?.fromMs ?? 0));

function spansOf({ found, startMs, skipped }: StudyTrack): VideoSpan[] {
  if (skipped) return [];
  if (startMs === null) return found.videoSpans;
  if (!isNudge(found, startMs))
    return [{ fromMs: 0, toMs: found.durationMs ?? Infinity, videoStartMs: startMs }];
  const nudgeMs = startMs - found.videoSpans[0].videoStartMs;
  return found.videoSpans.map((span) => ({ ...span, videoStartMs: span.videoStartMs + nudgeMs }));
}

const wasHeard = ({ found, startMs }: StudyTrack) => startMs === null || isNudge(found, startMs);

/** A track may begin while another fades out. Of one that was not heard, only the start is known. */
function isInTheWay(other: StudyTrack, track: StudyTrack): boolean {
  const [extent, { fromMs }] = [videoExtentOf(other), videoExtentOf(track)];
  if (wasHeard(other)) return fromMs <= extent.toMs - lengthOf(extent) * MOST_OVERLAP;
  return fromMs <= extent.fromMs && !wasHeard(track);
}

/** The track whose video a hand-set one would run into first. */
const nextInVideo = (track: StudyTrack, tracks: readonly StudyTrack[]): StudyTrack | undefined =>
  tracks
    .filter((other) => other !== track && isPlaced(other) && isInTheWay(other, track))
    .sort((a, b) => videoExtentOf(a).fromMs - videoExtentOf(b).fromMs)[0];

/** A hand-set track ends where the next one in the video begins. */
function spansBeside(track: StudyTrack, tracks: readonly StudyTrack[]): VideoSpan[] {
  if (track.startMs === null || track.skipped) return track.videoSpans;
  const next = nextInVideo(track, tracks);
  const endMs = next ? videoExtentOf(next).fromMs : Infinity;
  return track.videoSpans
    .map(({ fromMs, toMs, videoStartMs }) => ({
      fromMs: Math.max(fromMs, -videoStartMs),
      toMs: Math.min(toMs, Math.floor((endMs - videoStartMs) / track.videoRate)),
      videoStartMs,
    }))
    .filter((span) => lengthOf(span) >= LEAST_SPAN_MS);
}

const asChosen = (track: StudyTrack): StudyTrack => ({ ...track, videoSpans: spansOf(track) });

/** The track, if any, whose video leaves no room for another to start at `startMs`. */
export function ownerAt(tracks: readonly StudyTrack[], track: StudyTrack, startMs: number) {
  const wanted = asChosen({ ...track, startMs, skipped: false });
  const others = tracks.filter((other) => other !== track);
  return spansBeside(wanted, others).length === 0 ? nextInVideo(wanted, others) : undefined;
}

/** A start is stored in the notes' time, which holds when music files replace tracks cut from the video. */
export const storedChoice = ({ missedMs }: ReleaseTrack, { startMs, skipped }: StartChoice): StartChoice => ({
  startMs: startMs === null ? null : startMs - missedMs,
  skipped,
});

function choiceOf(
  { videoUri, videoAtUpgrade }: Release,
  track: ReleaseTrack,
  { corrections }: UserWork,
): StartChoice {
  if (videoUri === null) return AS_FOUND;
  const id = startIdOf(track.id, videoUri);
  const stored = corrections.get(id);
  if (stored)
    return stored.startMs === null ? stored : { ...stored, startMs: stored.startMs + track.missedMs };
  // Version 1 stored the choice under the track's own id. That one is for the video held at the upgrade.
  const wasHeld = videoAtUpgrade && id === startIdOf(track.id, videoAtUpgrade);
  return (wasHeld && corrections.get(track.id)) || AS_FOUND;
}

export function studyTracksOf(release: Release, tables: UserWork & Pick<Tables, 'tracks'>): StudyTrack[] {
  const chosen = release.tracks.map((found) => {
    const { startMs, skipped } = choiceOf(release, found, tables);
    const music = tables.tracks.get(found.trackId ?? '');
    const musicUri = music && !music.missing ? music.fileUri : null;
    const onBeat = found.onBeat ?? !!music?.bpm;
    return asChosen({ ...withUserWork(found, tables), startMs, skipped, found, musicUri, onBeat });
  });
  return chosen.map((track) => {
    const videoSpans = spansBeside(track, chosen);
    return { ...track, videoSpans, videoStartMs: videoSpans[0]?.videoStartMs ?? null };
  });
}
