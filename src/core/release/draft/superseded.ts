import type { Tables } from '../../../types/records';
import { counted } from '../../../utils/text';
import type { DraftTrack, ReleaseDraft } from './types';

/**
 * Files that are handed in again may be understood better than before. A stored track goes when its file has now been
 * cut into parts, or when it has neither number nor music and other tracks now have all its lines. One that the user
 * wrote a note on stays, outside the class.
 */
export function withoutSuperseded(
  draft: ReleaseDraft,
  stored: readonly DraftTrack[],
  userNotes: Tables['notes'],
): ReleaseDraft {
  const untouched = draft.tracks.filter((track) => stored.includes(track));
  if (untouched.length === 0) return draft;
  const newlyNoted = draft.tracks.filter(({ lines }) => stored.every((track) => track.lines !== lines));
  const texts = new Set(newlyNoted.flatMap(({ lines }) => lines.map(({ text }) => text)));
  const gone = untouched.filter(({ audio, code, lines }) =>
    audio
      ? lines.length === 0 &&
        draft.tracks.some(
          (other) =>
            other.audio?.whole?.fileName === audio.fileName &&
            other.audio.whole.durationMs === audio.durationMs,
        )
      : code === '' &&
        lines.length > 0 &&
        newlyNoted.length > 1 &&
        lines.every(({ text }) => texts.has(text)),
  );
  if (gone.length === 0) return draft;
  return {
    ...draft,
    tracks: draft.tracks.flatMap((track) => {
      if (!gone.includes(track)) return track;
      return userNotes.get(track.id)?.text ? { ...track, lines: [], extra: true } : [];
    }),
    remarks: [
      ...draft.remarks,
      `Other tracks now have the lines or music of ${counted(gone.length, 'earlier track')}.`,
    ],
  };
}
