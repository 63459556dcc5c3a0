import type { WorkedTrack } from '../../types/release';
import { isPlaced } from './videoTime';

/** What a track is learned from. In `search`, the user looks through the video for its start. */
export type StudySource = 'video' | 'search' | 'music' | 'notes';

export function sourceOf(track: WorkedTrack, hasVideo: boolean): StudySource {
  if (hasVideo && !track.skipped) return isPlaced(track) ? 'video' : 'search';
  return track.trackId === null ? 'notes' : 'music';
}
