import type { ReleaseName } from '../../../types/release';
import { bestOf, groupsOf } from '../collections';
import { pathParts } from '../fileNames';
import { isNumbered, readReleaseName, sameRelease } from '../releaseName';
import { folderNames, nameOf, ownName } from './naming';
import type { Found } from './types';

/** The innermost folder with a release's name, or else the folder or archive that was picked. */
export function homeOf(folder: string): string {
  const parts = pathParts(folder);
  const named = folderNames(folder).findLastIndex(isNumbered);
  return parts.slice(0, Math.max(0, named) + 1).join('/');
}

/** Equal for copies of one file. */
export const copyKey = (found: Found): string =>
  `${found.file.sample}/${found.file.name.normalize('NFC').replace(/( \(\d+\)|( -)? copy)(?=\.\w+$)/i, '')}`;

/** Both have their own files of one kind, so they are not two halves of one release. */
function collide(a: readonly Found[], b: readonly Found[]): boolean {
  const onlyIn = (group: readonly Found[], other: readonly Found[], kind: Found['kind']) => {
    const copies = new Set(other.map(copyKey));
    return group.some((found) => found.kind === kind && !copies.has(copyKey(found)));
  };
  return (['audio', 'video', 'notes'] as const).some((kind) => onlyIn(a, b, kind) && onlyIn(b, a, kind));
}

/** Parts "Releases/PUMP United" from "Releases/STEP United". */
function bySubfolder(group: Found[]): Found[][] {
  const depth = pathParts(homeOf(group[0].file.folder)).length;
  const subfolder = (found: Found) => pathParts(found.file.folder)[depth] ?? '';
  const children = groupsOf(group, subfolder);
  const isRelease = (child: Found[]) =>
    readReleaseName(subfolder(child[0]))?.number && child.some(({ kind }) => kind === 'audio');
  return children.every(isRelease) ? children : [group];
}

/** Parts the files of several releases that lie together, by the names that they give themselves. */
function byOwnName(group: Found[]): Found[][] {
  const names: ReleaseName[] = [];
  const byName = groupsOf(group, (found) => {
    const name = ownName(found);
    if (!isNumbered(name)) return '';
    const index = names.findIndex((other) => sameRelease(name, other));
    return `${index < 0 ? names.push(name) - 1 : index}`;
  });
  const releases = byName.filter(
    (files) => isNumbered(ownName(files[0])) && (files.length > 1 || files[0].kind !== 'audio'),
  );
  const several = releases.some((files) => collide(releases[0], files));
  if (!several) return [group];
  const strays = byName.filter((files) => !releases.includes(files)).flat();
  const largest = bestOf(releases, (files) => files.length);
  return releases.map((files) => (files === largest ? [...files, ...strays] : files));
}

const sameFileNames = (a: readonly Found[], b: readonly Found[]) =>
  a.some(
    (one) =>
      one.kind === 'audio' &&
      b.some((other) => one.file.name === other.file.name && one.file.sample !== other.file.sample),
  );

interface Named {
  files: Found[];
  name: ReleaseName | null;
}

const named = (files: Found[]): Named => ({ files, name: nameOf(files) });

function belongTogether(a: Named, b: Named): boolean {
  if (isNumbered(a.name) && isNumbered(b.name))
    return sameRelease(a.name, b.name) && !sameFileNames(a.files, b.files);
  return !a.files.some(({ kind }) => b.files.some((other) => other.kind === kind));
}

/** Sorts the files of one import into releases. */
export function groupIntoReleases(found: readonly Found[]): Found[][] {
  const groups = groupsOf(found, ({ file }) => homeOf(file.folder))
    .flatMap(bySubfolder)
    .flatMap(byOwnName);
  const releases: Named[] = [];
  for (const group of groups.map(named)) {
    const index = releases.findIndex((other) => belongTogether(other, group));
    if (index < 0) releases.push(group);
    else releases[index] = named([...releases[index].files, ...group.files]);
  }
  return releases.map(({ files }) => files);
}
