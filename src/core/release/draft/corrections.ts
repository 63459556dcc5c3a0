import { LIMITS } from '../../../types/limits';
import { compactKey, releaseIdOf, releaseTitle } from '../identity';
import type { DraftAudio, DraftTrack, ReleaseDraft } from './types';
import { trackOfFile } from './withMusic';

/** A track that only a file made has nothing left once the file is taken from it. */
const isEmpty = (track: DraftTrack) => !track.audio && track.lines.length === 0 && track.durationMs === null;

const withTracks = (draft: ReleaseDraft, change: (track: DraftTrack) => DraftTrack): ReleaseDraft => ({
  ...draft,
  tracks: draft.tracks.map(change).filter((track) => !isEmpty(track)),
});

export function moveTrack(draft: ReleaseDraft, moved: DraftTrack, step: 1 | -1): ReleaseDraft {
  const tracks = draft.tracks.filter((track) => track !== moved);
  tracks.splice(Math.max(0, draft.tracks.indexOf(moved) + step), 0, moved);
  return { ...draft, tracks };
}

export const setExtra = (draft: ReleaseDraft, changed: DraftTrack, extra: boolean): ReleaseDraft =>
  withTracks(draft, (track) => (track === changed ? { ...track, extra } : track));

export const leaveOut = (draft: ReleaseDraft, gone: DraftTrack): ReleaseDraft => ({
  ...draft,
  tracks: draft.tracks.filter((track) => track !== gone),
});

export function swapMusic(draft: ReleaseDraft, a: DraftTrack, b: DraftTrack): ReleaseDraft {
  const given = (track: DraftTrack, audio: DraftAudio | null): DraftTrack =>
    audio && isEmpty({ ...track, audio: null }) ? trackOfFile(audio) : { ...track, audio, doubt: null };
  return withTracks(draft, (track) =>
    track === a ? given(a, b.audio) : track === b ? given(b, a.audio) : track,
  );
}

export const treatAsMix = (draft: ReleaseDraft, audio: DraftAudio): ReleaseDraft => ({
  ...withTracks(draft, (track) => (track.audio === audio ? { ...track, audio: null, doubt: null } : track)),
  mixes: [...draft.mixes, audio],
});

export const treatAsTrack = (draft: ReleaseDraft, audio: DraftAudio): ReleaseDraft => ({
  ...draft,
  tracks: [...draft.tracks, trackOfFile(audio)],
  mixes: draft.mixes.filter((mix) => mix !== audio),
});

export function releaseNameProblem(draft: ReleaseDraft, all: readonly ReleaseDraft[]): string | null {
  if (compactKey(draft.program) === '') return 'Give the program a name.';
  if ([...releaseTitle(draft)].length > LIMITS.playlistNameLength) {
    return `Program and number can have ${LIMITS.playlistNameLength} characters together.`;
  }
  const taken = all.some((other) => other !== draft && releaseIdOf(other) === releaseIdOf(draft));
  return taken ? 'Another release in this import has the same program and number.' : null;
}
