import type { Tables } from '../../../types/records';
import type { ReleaseName, ReleaseTrack } from '../../../types/release';
import { naturalOrder } from '../../../utils/text';
import { codeParts, sameCode } from '../codes';
import { bestOf, groupsOf } from '../collections';
import { pathParts } from '../fileNames';
import { releaseIdOf } from '../identity';
import { copyKey } from './grouping';
import { isExtraName } from './playingOrder';
import type { DraftTrack, Found, FoundNotes, ReleaseDraft } from './types';
import { LONGEST_TRACK_MS, withMusic } from './withMusic';
import { withNotes } from './withNotes';

export type Stored = Pick<Tables, 'releases' | 'tracks'>;

function storedTrack(track: ReleaseTrack, library: Tables['tracks']): DraftTrack {
  const song = library.get(track.trackId ?? '');
  const audio = song ? { ...track, file: null, fileName: song.fileName, durationMs: song.durationMs } : null;
  return { ...track, durationMs: track.printedLengthMs, doubt: null, audio };
}

/** A track that stands in for another, one that only a short format plays, or a mix of them all. */
function isExtra(track: DraftTrack, index: number, { tracks, formats }: ReleaseDraft): boolean {
  const file = track.audio?.file;
  const folder =
    pathParts(file?.folder ?? '')
      .slice(1)
      .at(-1) ?? '';
  if (isExtraName(track.slot) || isExtraName(folder) || /\bbonus\b/i.test(file?.name ?? '')) return true;
  if (track.code === '' && (track.audio?.durationMs ?? 0) > LONGEST_TRACK_MS) return true;
  const parts = codeParts(track.code);
  if (!parts || parts.prefix > 'E') return false;
  const before = tracks.slice(0, index);
  const twin = before.find((other) => sameCode(other.code, track.code) || other.code === `${parts.number}`);
  const isLate = before.some((other) => (codeParts(other.code)?.number ?? 0) > parts.number);
  if (twin) return isLate || parts.prefix !== '' || (twin.slot !== '' && twin.slot === track.slot);
  return parts.prefix === 'E' && formats.some((format) => format.tracks.includes(track.id));
}

/** Corrected notes come last, so that they win. */
function inOrderOfIssue(notes: FoundNotes[]): FoundNotes[] {
  const isCorrection = ({ file }: FoundNotes) =>
    Number(/correct|revis|updat|amend|v[2-9]|\(\d\)/i.test(file.name));
  return notes.sort((a, b) => isCorrection(a) - isCorrection(b) || naturalOrder(a.file.name, b.file.name));
}

/** What the files make of a release of this name, together with what is stored under it. */
export function draftOf(found: Found[], name: ReleaseName, { releases, tracks }: Stored): ReleaseDraft {
  const files = groupsOf(found, copyKey).map(([first]) => first);
  const stored = releases.get(releaseIdOf(name));
  const videos = files.filter((file) => file.kind === 'video');
  const video = bestOf(videos, ({ durationMs }) => durationMs) ?? null;
  const remarks =
    videos.length > 1 ? [`There are ${videos.length} videos. The longest was taken for the class.`] : [];
  if (video && stored?.videoUri && !stored.videoUri.includes(video.file.sample)) {
    remarks.push('A new video takes the place of the one that the release has, unless you leave it out.');
  }

  const start: ReleaseDraft = {
    program: name.program,
    number: name.number,
    found,
    addsTo: stored?.id ?? null,
    tracks: stored?.tracks.map((track) => storedTrack(track, tracks)) ?? [],
    formats: stored?.formats ?? [],
    video,
    mixes: [],
    remarks,
  };
  const notes = inOrderOfIssue(files.filter((file) => file.kind === 'notes'));
  const music = files.filter((file) => file.kind === 'audio');
  // Notes for the whole class give the order. Those for one track follow the music's.
  const forOneTrack = notes.filter((file) => file.notes.tracks.length === 1);
  const noted = notes.filter((file) => !forOneTrack.includes(file)).reduce(withNotes, start);
  const draft = forOneTrack.reduce(withNotes, withMusic(noted, music));

  const known = new Set(start.tracks.map((track) => track.id));
  const marked = draft.tracks.map((track, index) =>
    known.has(track.id) ? track : { ...track, extra: isExtra(track, index, draft) },
  );
  return marked.every((track) => track.extra) ? draft : { ...draft, tracks: marked };
}
