import type { ReleaseName } from '../../../types/release';
import { bestOf } from '../collections';
import { releaseIdOf } from '../identity';
import { draftOf, type Stored } from './draftOf';
import { groupIntoReleases } from './grouping';
import { nameOf } from './naming';
import type { DraftBasis, DraftEdit, FileProblem, Found, ReleaseDraft } from './types';

const adoptedBy = (edit?: DraftEdit) => (edit?.kind === 'adopt' ? edit.file : null);

function unusedName(taken: Set<string>): ReleaseName {
  for (let number = 1; ; number++) {
    const name = { program: 'My release', number: `${number}` };
    if (taken.has(releaseIdOf(name))) continue;
    taken.add(releaseIdOf(name));
    return name;
  }
}

/**
 * One draft for each release among the files, or a single one if they are all to go into `releaseId`. An earlier
 * draft hands its corrections, and a name that was typed, to the release that most of its own files are now in.
 */
export function understand(
  added: Found[],
  drafts: DraftBasis[],
  stored: Stored,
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

  const taken = new Set([
    ...stored.releases.keys(),
    ...drafts.filter((draft) => draft.renamed).map(releaseIdOf),
  ]);
  return [...new Set([...heirs.values(), ...groups])].flatMap((group = []) => {
    const files = found.filter((_, index) => homes[index] === group);
    if (files.length === 0) return [];
    const earlier = drafts.filter((draft) => heirs.get(draft) === group);
    const [typed, own] = [earlier.find((draft) => draft.renamed), nameOf(group)];
    const { program, number } =
      target ?? typed ?? (own ? (stored.releases.get(releaseIdOf(own)) ?? own) : unusedName(taken));
    const edits = earlier.flatMap((draft) => draft.edits);
    return draftOf({ program, number, renamed: typed?.renamed, found: files, edits }, stored);
  });
}

/** The drafts after one of them was given another name or other corrections. */
export function corrected(
  drafts: ReleaseDraft[],
  index: number,
  changes: Partial<DraftBasis>,
  stored: Stored,
  releaseId?: string,
): ReleaseDraft[] {
  const before = drafts[index];
  const draft = { ...before, ...changes };
  draft.renamed ||= draft.program !== before.program || draft.number !== before.number;
  const adopted = adoptedBy(changes.edits?.at(-1));
  const next = drafts.map((other) =>
    other === before
      ? draft
      : { ...other, edits: other.edits.filter((edit) => !adopted || adoptedBy(edit) !== adopted) },
  );
  const isOnlyTyping =
    draft.edits === before.edits && (stored.releases.get(releaseIdOf(draft))?.id ?? null) === before.addsTo;
  return isOnlyTyping ? next : understand([], next, stored, releaseId);
}

export const isEmpty = ({ tracks, video, mixes }: ReleaseDraft): boolean =>
  tracks.length + mixes.length === 0 && !video;

/** Why the files of a draft gave nothing at all. None if they gave something, or the user left it out. */
export function problemsOfEmpty(draft: ReleaseDraft): FileProblem[] {
  if (!isEmpty(draft) || draft.edits.length > 0) return [];
  return draft.found.map(({ file }) => ({
    fileName: file.name,
    message:
      draft.notes.find((notes) => notes.file === file)?.doubt ??
      'It only lists music. Add it together with those files.',
  }));
}
