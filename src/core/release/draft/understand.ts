import type { Tables } from '../../../types/records';
import type { ReleaseName } from '../../../types/release';
import type { Song, Track } from '../../../types/track';
import { bestOf } from '../../../utils/collections';
import { baseOf } from '../../playlist/assemble';
import { nameToday, releaseNamed } from '../changes/renamings';
import { classPlaylistId, releaseIdOf, UNNAMED_PROGRAM } from '../identity';
import { draftOf } from './draftOf';
import { groupIntoReleases } from './grouping';
import { nameOf } from './naming';
import type { DraftBasis, DraftEdit, FileProblem, Found, ReleaseDraft } from './types';

const adoptedBy = (edit?: DraftEdit) => (edit?.kind === 'adopt' ? edit.file : null);

/** Whether the files hold most songs of the class that was made for this release id. */
function holdClassOf(releaseId: string, files: Found[], stored: Tables): boolean {
  const entries = baseOf(classPlaylistId(releaseId), stored)?.entries ?? [];
  const isPicked = ({ durationMs }: Song) =>
    files.some((file) => file.kind === 'audio' && Math.abs(file.durationMs - durationMs) < 1000);
  return entries.filter(isPicked).length * 2 > entries.length;
}

/**
 * A name can still have a class after its release was deleted here, renamed, or made on another device. The user's
 * work hangs on it, so only the same songs may have it.
 */
function unusedName(files: Found[], taken: Set<string>, stored: Tables): ReleaseName {
  const songs = files.filter((file) => file.kind === 'audio');
  for (let number = 1; ; number++) {
    const name = { program: UNNAMED_PROGRAM, number: `${number}` };
    const id = releaseIdOf(name);
    if (taken.has(id)) continue;
    const entries = baseOf(classPlaylistId(id), stored)?.entries ?? [];
    const newName = nameToday(id, stored.renamings);
    // The songs of a video or a long file are not known yet.
    if (!holdClassOf(id, files, stored) && (newName || (entries.length > 0 && songs.length > 1))) continue;
    taken.add(id);
    return newName ?? name;
  }
}

/** The name that the user has since given to the release which these very songs came in as. */
const renamedSince = (name: ReleaseName, files: Found[], stored: Tables) =>
  holdClassOf(releaseIdOf(name), files, stored) ? nameToday(releaseIdOf(name), stored.renamings) : null;

/** The stored release that the files name apart from their notes, if it was made of these very songs. */
function importedBefore(files: Found[], { releases, tracks: library }: Tables) {
  const name = nameOf(
    files.map((found) =>
      found.kind === 'notes' ? { ...found, notes: { ...found.notes, name: null } } : found,
    ),
  );
  const release = name && releaseNamed(name, releases);
  const isPicked = (song?: Track) =>
    files.some(
      (found) =>
        found.kind === 'audio' && found.file.name === song?.fileName && found.durationMs === song.durationMs,
    );
  const withMusic = release?.tracks.filter(({ trackId }) => trackId !== null) ?? [];
  return withMusic.length > 0 && withMusic.every(({ trackId }) => isPicked(library.get(trackId ?? '')))
    ? release
    : null;
}

/** The name that the files give, or that of the stored release which they turn out to be. */
function givenName(files: Found[], stored: Tables): ReleaseName | null {
  const own = nameOf(files);
  if (!own) return null;
  return (
    releaseNamed(own, stored.releases) ??
    importedBefore(files, stored) ??
    renamedSince(own, files, stored) ??
    own
  );
}

/**
 * One draft for each release among the files, or a single one if they are all to go into `releaseId`. An earlier
 * draft hands its corrections, and a name that was typed, to the release that most of its own files are now in.
 */
export function understand(
  added: Found[],
  drafts: DraftBasis[],
  stored: Tables,
  releaseId = '',
): ReleaseDraft[] {
  const found = [...drafts.flatMap((draft) => draft.found), ...added];
  const target = stored.releases.get(releaseId);
  const groups = target && found.length > 0 ? [found] : groupIntoReleases(found);

  const adopterOf = ({ file }: Found) =>
    drafts.find(({ edits }) => edits.some((edit) => adoptedBy(edit) === file));
  const heirs = new Map(
    drafts.map((draft) => [
      draft,
      bestOf(
        groups,
        (group) => draft.found.filter((file) => !adopterOf(file) && group.includes(file)).length,
      ),
    ]),
  );
  const groupOf = (file: Found) => {
    const adopter = adopterOf(file);
    return adopter ? heirs.get(adopter) : groups.find((group) => group.includes(file));
  };
  const homes = found.map(groupOf);

  const taken = new Set(
    [...stored.releases.values(), ...drafts.filter((draft) => draft.renamed)].map(releaseIdOf),
  );
  return [...new Set([...heirs.values(), ...groups])].flatMap((group = []) => {
    const files = found.filter((_, index) => homes[index] === group);
    if (files.length === 0) return [];
    const earlier = drafts.filter((draft) => heirs.get(draft) === group);
    const typed = earlier.find((draft) => draft.renamed);
    const { program, number } =
      target ?? typed ?? givenName(group, stored) ?? unusedName(group, taken, stored);
    const edits = earlier.flatMap((draft) => draft.edits);
    return draftOf({ program, number, renamed: typed?.renamed, found: files, edits }, stored);
  });
}

/** The drafts after one of them was given another name or other corrections. */
export function corrected(
  drafts: ReleaseDraft[],
  index: number,
  changes: Partial<DraftBasis>,
  stored: Tables,
): ReleaseDraft[] {
  const before = drafts[index];
  const draft = { ...before, ...changes };
  draft.renamed ||= draft.program !== before.program || draft.number !== before.number;
  const [added, undone] = [
    [draft, before],
    [before, draft],
  ].map(([one, other]) => adoptedBy(one.edits.find((edit) => !other.edits.includes(edit))));
  if (added || undone) {
    const givingUp = (other: ReleaseDraft) => ({
      ...other,
      edits: other.edits.filter((edit) => !added || adoptedBy(edit) !== added),
    });
    return understand(
      [],
      drafts.map((other) => (other === before ? draft : givingUp(other))),
      stored,
    );
  }
  const isOnlyTyping =
    before.renamed &&
    draft.edits === before.edits &&
    (releaseNamed(draft, stored.releases)?.id ?? null) === before.addsTo;
  return drafts.map((other) => (other !== before ? other : isOnlyTyping ? draft : draftOf(draft, stored)));
}

export const isEmpty = ({ tracks, video, mixes }: ReleaseDraft): boolean =>
  tracks.length + mixes.length === 0 && !video;

/** Why the files of a draft gave nothing at all. None if they gave something, or can be put back by the user. */
export function problemsOfEmpty(draft: ReleaseDraft): FileProblem[] {
  if (!isEmpty(draft) || draft.edits.length > 0 || draft.found.some(({ kind }) => kind === 'video'))
    return [];
  return draft.found.map(({ file }) => ({
    fileName: file.name,
    message:
      draft.notes.find((notes) => notes.file === file)?.doubt ??
      'It only lists music. Add it together with those files.',
  }));
}
