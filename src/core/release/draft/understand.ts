import type { Release, ReleaseName } from '../../../types/release';
import { releaseIdOf, releaseTitle } from '../identity';
import { isNumbered, sameRelease } from '../releaseName';
import { draftOf, type Stored } from './draftOf';
import { groupIntoReleases } from './grouping';
import { nameOf } from './naming';
import type { Found, ReleaseDraft } from './types';

const withRemark = (draft: ReleaseDraft, remark: string) => ({
  ...draft,
  remarks: [remark, ...draft.remarks],
});

function addition(found: Found[], target: Release, stored: Stored): ReleaseDraft {
  const draft = draftOf(found, target, stored);
  const own = nameOf(found);
  if (!isNumbered(own) || sameRelease(own, target)) return draft;
  return withRemark(
    draft,
    `These files seem to belong to ${releaseTitle(own)}, not to ${releaseTitle(target)}.`,
  );
}

function unusedName(taken: Set<string>): ReleaseName {
  for (let number = 1; ; number++) {
    const name = { program: 'My release', number: `${number}` };
    if (taken.has(releaseIdOf(name))) continue;
    taken.add(releaseIdOf(name));
    return name;
  }
}

/**
 * One draft for each release among the files, or a single one if they are all to go into `releaseId`.
 * Of the drafts made before, one that gets no new file keeps its corrections, and any other a typed name.
 */
export function understand(
  added: Found[],
  drafts: ReleaseDraft[],
  stored: Stored,
  releaseId = '',
): ReleaseDraft[] {
  if (added.length === 0) return drafts;
  const found = [...drafts.flatMap((draft) => draft.found), ...added];
  const target = stored.releases.get(releaseId);
  if (target) return [addition(found, target, stored)];

  const taken = new Set([...stored.releases.keys(), ...(drafts.length > 1 ? drafts.map(releaseIdOf) : [])]);
  return groupIntoReleases(found).map((group) => {
    const before = drafts.find((draft) => draft.found.every((file) => group.includes(file)));
    if (before?.found.length === group.length) {
      taken.add(releaseIdOf(before));
      return before;
    }
    if (before?.renamed) return { ...draftOf(group, before, stored), renamed: true };
    const name = nameOf(group);
    if (name) return draftOf(group, stored.releases.get(releaseIdOf(name)) ?? name, stored);
    return withRemark(
      draftOf(group, unusedName(taken), stored),
      'The files do not say which program and number this is.',
    );
  });
}
