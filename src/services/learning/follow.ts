import { toMusicTime } from '../../core/learning/videoTime';
import type { Deck } from '../../ports/learning';
import type { WorkedTrack } from '../../types/release';
import { clamp } from '../../utils/numbers';

const JUMP_MS = 400;
/** Sound takes a moment to start, so the music waits a little ahead of the picture. */
const HEAD_START_MS = 60;
/** Each whole step of drift changes the speed by one step. */
const DRIFT_STEP_MS = 20;
const RATE_STEP = 0.03;
const MOST_STEPS = 4;

/** Keeps the music file under the muted video. A small drift is mended by speed, since a seek is heard. */
export function followVideo(music: Deck, video: Deck, track: WorkedTrack) {
  const { ms, outsideMs } = toMusicTime(track, video.positionMs());
  const isLoaded = music.durationMs() > 0;
  const hasEnded = isLoaded && ms >= music.durationMs() - DRIFT_STEP_MS * MOST_STEPS;
  const plays = video.isMoving() && outsideMs === 0 && !hasEnded;
  const sounds = plays && isLoaded;
  const driftMs = music.positionMs() - ms;
  const isAstray = sounds ? Math.abs(driftMs) > JUMP_MS : Math.abs(driftMs - HEAD_START_MS) > DRIFT_STEP_MS;
  if (isAstray) music.seek(ms + HEAD_START_MS);
  else if (sounds) {
    const steps = clamp(Math.trunc(driftMs / DRIFT_STEP_MS), -MOST_STEPS, MOST_STEPS);
    music.setRate(1 - steps * RATE_STEP);
  }
  music.setPlaying(plays);
}
