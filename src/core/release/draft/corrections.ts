// A draft is worked out afresh whenever its files or its name change, and the user's corrections are then made again.
import type { Track } from '../../../types/track';
import { NOT_CUT } from '../create';
import { releaseIdOf, releaseNameProblem } from '../identity';
import { audioKey, trackOfFile } from './music/withMusic';
import type { DraftAudio, DraftEdit, DraftTrack, ReleaseDraft } from './types';

/** A track that only a file made has nothing left once the file is taken from it. */
const isOnlyAFile = ({ lines, durationMs, slot }: DraftTrack) =>
  lines.length === 0 && durationMs === null && slot === '';

export const libraryAudio = ({ id, title, artist, fileName, durationMs }: Track): DraftAudio => ({
  ...NOT_CUT,
  file: null,
  trackId: id,
  code: '',
  title,
  artist,
  fileName,
  durationMs,
});

/** Gives each track of `music` its audio, or takes it away. */
const withAudio = (
  draft: ReleaseDraft,
  music: Map<DraftTrack | undefined, DraftAudio | null>,
): ReleaseDraft => ({
  ...draft,
  tracks: draft.tracks.flatMap((track) => {
    const audio = music.get(track);
    if (audio === undefined) return track;
    if (!isOnlyAFile(track)) return { ...track, audio, doubt: null };
    return audio ? { ...track, title: audio.title, artist: audio.artist, audio, doubt: null } : [];
  }),
});

/** Puts `moved` just before or after `other`, unless it is on that side already. */
function movedPast<Item>(items: Item[], moved: Item, other: Item, side: 'before' | 'after'): Item[] {
  const [from, to] = [items.indexOf(moved), items.indexOf(other)];
  if (from < 0 || to < 0 || from < to === (side === 'before')) return items;
  const rest = items.filter((item) => item !== moved);
  return [...rest.slice(0, to), moved, ...rest.slice(to)];
}

export function withEdit(draft: ReleaseDraft, edit: DraftEdit): ReleaseDraft {
  const { tracks, formats, mixes } = draft;
  const current = ({ sources }: DraftTrack) =>
    sources.map((source) => tracks.find((each) => each.sources.includes(source))).find(Boolean);
  const isEdited = (audio?: DraftAudio | null) =>
    'audio' in edit && !!audio && audioKey(audio) === audioKey(edit.audio);
  const track = 'track' in edit ? current(edit.track) : undefined;
  const holder = tracks.find(({ audio }) => isEdited(audio));

  switch (edit.kind) {
    case 'move': {
      const other = current(edit.other);
      if (!track || !other) return draft;
      return {
        ...draft,
        tracks: movedPast(tracks, track, other, edit.side),
        formats: formats.map((format) => ({
          ...format,
          tracks: movedPast(format.tracks, track.id, other.id, edit.side),
        })),
      };
    }
    case 'extra':
      return {
        ...draft,
        tracks: tracks.map((each) => (each === track ? { ...each, extra: edit.extra } : each)),
      };
    case 'remove':
      return {
        ...draft,
        tracks: tracks.filter((each) => each !== track),
        formats: formats.map((format) => ({
          ...format,
          tracks: format.tracks.filter((id) => id !== track?.id),
        })),
      };
    case 'music': {
      if (!track || track === holder) return draft;
      const swapped = withAudio(
        draft,
        new Map([
          [holder, track.audio],
          [track, holder?.audio ?? edit.audio],
        ]),
      );
      // A file that gives way to a song from the Library stays at hand, outside the class.
      const spare = !holder && track.audio?.file ? [{ ...trackOfFile(track.audio), extra: true }] : [];
      return { ...swapped, tracks: [...swapped.tracks, ...spare] };
    }
    case 'split':
      return holder
        ? { ...withAudio(draft, new Map([[holder, null]])), mixes: [...mixes, edit.audio] }
        : draft;
    case 'keepWhole': {
      const pieces = tracks.filter(({ audio }) => isEdited(audio?.whole));
      const joined = withAudio(
        draft,
        new Map(pieces.map((piece, index) => [piece, index === 0 ? edit.audio : null])),
      );
      return {
        ...draft,
        tracks: [...joined.tracks, ...mixes.filter(isEdited).map(trackOfFile)],
        mixes: mixes.filter((mix) => !isEdited(mix)),
      };
    }
    // These decide which files a draft is made from.
    case 'use':
    case 'adopt':
      return draft;
  }
}

export function draftNameProblem(draft: ReleaseDraft, all: readonly ReleaseDraft[]): string | null {
  const taken = all.some((other) => other !== draft && releaseIdOf(other) === releaseIdOf(draft));
  return (
    releaseNameProblem(draft) ??
    (taken ? 'Another release in this import has the same program and number.' : null)
  );
}
