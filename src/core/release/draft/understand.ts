import type { Tables } from '../../../types/records';
import type { ReleaseName, ReleaseTrack } from '../../../types/release';
import { naturalOrder } from '../../../utils/text';
import { codeParts, sameCode } from '../codes';
import { bestOf, groupsOf } from '../collections';
import { pathParts } from '../fileNames';
import { releaseIdOf, releaseTitle } from '../identity';
import { isNumbered, sameRelease } from '../releaseName';
import { copyKey, groupIntoReleases } from './grouping';
import { nameOf } from './naming';
import type { DraftTrack, Found, FoundNotes, ReleaseDraft } from './types';
import { isExtraName, withMusic } from './withMusic';
import { withNotes } from './withNotes';

type Stored = Pick<Tables, 'releases' | 'tracks'>;

const NAMELESS: ReleaseName = { program: '', number: '' };

function storedTrack(track: ReleaseTrack, library: Tables['tracks']): DraftTrack {
  const { code, title, artist, trackId, cutFrom, hasCoachVoice } = track;
  const song = trackId === null ? undefined : library.get(trackId);
  const file = song && { file: null, fileName: song.fileName, durationMs: song.durationMs };
  return {
    ...track,
    doubt: null,
    audio: file ? { ...file, code, title, artist, trackId, cutFrom, hasCoachVoice } : null,
  };
}

/** A track that stands in for another, or that only a short format plays. */
function isExtra(track: DraftTrack, index: number, { tracks, formats }: ReleaseDraft): boolean {
  const file = track.audio?.file;
  const folder =
    pathParts(file?.folder ?? '')
      .slice(1)
      .at(-1) ?? '';
  if (isExtraName(track.slot) || isExtraName(folder) || /\bbonus\b/i.test(file?.name ?? '')) return true;
  const parts = codeParts(track.code);
  if (!parts || parts.prefix > 'E') return false;
  const before = tracks.slice(0, index);
  const twin = before.find((other) => sameCode(other.code, track.code) || other.code === `${parts.number}`);
  const isLate = before.some((other) => (codeParts(other.code)?.number ?? 0) > parts.number);
  if (twin) return isLate || (twin.slot !== '' && twin.slot === track.slot);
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
  const noted = inOrderOfIssue(files.filter((file) => file.kind === 'notes')).reduce(withNotes, start);
  const draft = withMusic(
    noted,
    files.filter((file) => file.kind === 'audio'),
  );

  const known = new Set(start.tracks.map((track) => track.id));
  const marked = draft.tracks.map((track, index) =>
    known.has(track.id) ? track : { ...track, extra: isExtra(track, index, draft) },
  );
  return marked.every((track) => track.extra) ? draft : { ...draft, tracks: marked };
}

/**
 * One draft for each release among the files, or a single one if they are all to go into `releaseId`.
 * Of the drafts made before, one that gets no new file keeps its corrections, and any other its name.
 */
export function understand(
  added: Found[],
  drafts: ReleaseDraft[],
  stored: Stored,
  releaseId?: string,
): ReleaseDraft[] {
  if (added.length === 0) return drafts;
  const found = [...drafts.flatMap((draft) => draft.found), ...added];
  const target = releaseId === undefined ? undefined : stored.releases.get(releaseId);
  if (!target) {
    return groupIntoReleases(found).map((group) => {
      const before = drafts.find((draft) => draft.found.every((file) => group.includes(file)));
      if (before?.found.length === group.length) return before;
      const renamed = before && releaseTitle(before) !== releaseTitle(nameOf(before.found) ?? NAMELESS);
      const name = renamed ? before : (nameOf(group) ?? NAMELESS);
      return draftOf(group, stored.releases.get(releaseIdOf(name)) ?? name, stored);
    });
  }
  const draft = draftOf(found, target, stored);
  const own = nameOf(found);
  if (!isNumbered(own) || sameRelease(own, target)) return [draft];
  const warning = `These files seem to belong to ${releaseTitle(own)}, not to ${releaseTitle(target)}.`;
  return [{ ...draft, remarks: [warning, ...draft.remarks] }];
}
