import type { ReleaseName } from '../../../types/release';
import { bestOf, groupsOf, mostCommon } from '../../../utils/collections';
import { sumOf } from '../../../utils/numbers';
import { pathParts, stemKey } from '../files/fileNames';
import { isNumbered, readReleaseName, sameRelease } from '../files/releaseName';
import { NOTES_LIMITS } from '../notes/limits';
import { pairUp } from '../pairing';
import { DISC_LAST, inPlayingOrder } from './music/playingOrder';
import { folderNames, nameOf, ownName } from './naming';
import type { Found } from './types';

/** The innermost folder with a release's name, or else the folder or archive that was picked. */
export function homeOf(folder: string): string {
  const parts = pathParts(folder);
  const named = folderNames(folder).findLastIndex(isNumbered);
  return parts
    .slice(0, Math.max(0, named) + 1)
    .join('/')
    .replace(DISC_LAST, '');
}

/** Equal for copies of one file. */
export const copyKey = (found: Found): string =>
  `${found.file.sample}/${found.file.name.normalize('NFC').replace(/( \(\d+\)|( -)? copy)(?=\.\w+$)/i, '')}`;

const songsOf = (files: readonly Found[]) => inPlayingOrder(files.filter((found) => found.kind === 'audio'));
const isOnlyMusic = (files: readonly Found[]) => files.every(({ kind }) => kind === 'audio');

/** For each file of `music` that some release's notes list and its own music lacks, that release and the evidence. */
function listingOf(music: readonly Found[], releases: readonly Found[][]) {
  const lacking = releases.flatMap((release) => {
    const tracks = release
      .flatMap((found) => (found.kind === 'notes' ? found.notes.tracks : []))
      .filter(({ heading, lines }) => lines.length > 0 || heading?.opens !== 'perhaps')
      .slice(0, NOTES_LIMITS.tracks);
    const served = pairUp(tracks, songsOf(release));
    return tracks.flatMap((track) => (served.has(track) ? [] : { ...track, release }));
  });
  const pairs = [...pairUp(lacking, songsOf(music))];
  return pairs.map(([{ release }, { partner, evidence }]) => ({ file: partner.file, release, evidence }));
}

/**
 * Both have their own files of one kind, so they are not two halves of one release. Numbered music collides only
 * where its numbers do: a class mixed from older releases has each number once, under several albums' names.
 */
function collide(a: readonly Found[], b: readonly Found[]): boolean {
  const onlyIn = (group: readonly Found[], other: readonly Found[], kind: Found['kind']) => {
    const copies = new Set(other.map(copyKey));
    return group.some((found) => found.kind === kind && !copies.has(copyKey(found)));
  };
  const bothHave = (kind: Found['kind']) => onlyIn(a, b, kind) && onlyIn(b, a, kind);
  if (bothHave('video') || bothHave('notes')) return true;
  if (!bothHave('audio')) return false;
  const [fewer, more] = [a, b]
    .map((files) => songsOf(files).map(({ code }) => code))
    .sort((x, y) => x.length - y.length);
  return fewer.filter((code) => code === '' || more.includes(code)).length * 2 > fewer.length;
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
  const candidates = byName.filter(
    (files) => isNumbered(ownName(files[0])) && (files.length > 1 || files[0].kind !== 'audio'),
  );
  if (candidates.length < 2) return [group];
  const notes = group.filter(({ kind }) => kind === 'notes');
  // Songs that the notes name are the class's, whichever albums they were bought on.
  const isListed = (files: Found[]) =>
    listingOf(files, [notes]).filter(({ evidence }) => evidence.title).length * 2 > files.length;
  const releases = candidates.filter((files) => !(isOnlyMusic(files) && isListed(files)));

  const strays = byName.filter((files) => !releases.includes(files)).flat();
  const listing = listingOf(strays, releases);
  const likeliest =
    mostCommon(listing, ({ release }) => `${releases.indexOf(release)}`)?.release ??
    releases.find((files) => songsOf(files).length === 0) ??
    bestOf(releases, (files) => files.length);
  const ownerOf = (stray: Found) =>
    stray.kind === 'notes'
      ? bestOf(releases, (files) => listingOf(files, [[stray]]).length)
      : (listing.find(({ file }) => file === stray.file)?.release ?? likeliest);
  const parted = releases.map((files) => [...files]);
  for (const stray of strays) parted[releases.indexOf(ownerOf(stray) ?? [])]?.push(stray);
  return parted.some((files) => collide(parted[0], files)) ? parted : [group];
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

/** Loose files, as "Add more" brings them: songs that the notes list, corrected notes or a video. */
function addsTo(release: Named, { files, name }: Named): boolean {
  if (files.some(({ file }) => file.folder !== '') || (isNumbered(name) && !isOnlyMusic(files))) return false;
  const music = files.filter((found) => found.kind === 'audio' && !found.trackId);
  const listed = listingOf(music, [release.files]).filter(
    ({ evidence }) => evidence.title || !isNumbered(name),
  );
  return music.length === 0 || listed.length * 2 > music.length;
}

function belongTogether(a: Named, b: Named): boolean {
  if (addsTo(a, b)) return true;
  if (isNumbered(a.name) && isNumbered(b.name))
    return sameRelease(a.name, b.name) && !sameFileNames(a.files, b.files);
  return !a.files.some(({ kind }) => b.files.some((other) => other.kind === kind));
}

/** Sorts the files of one import into releases. */
export function groupIntoReleases(found: readonly Found[]): Found[][] {
  const lists = found.filter((file) => file.kind === 'list');
  const groups = groupsOf(
    found.filter(({ kind }) => kind !== 'list'),
    ({ file }) => homeOf(file.folder),
  )
    .flatMap(bySubfolder)
    .flatMap(byOwnName)
    .map(named)
    .sort((a, b) => Number(isNumbered(b.name)) - Number(isNumbered(a.name)));
  const releases: Named[] = [];
  for (const group of groups) {
    const merit = ({ files }: Named) =>
      [...listingOf(group.files, [files]), ...listingOf(files, [group.files])]
        .flatMap(({ evidence }) => Object.values(evidence))
        .filter(Boolean).length;
    const possible = releases.filter((other) => belongTogether(other, group));
    const home = possible.length > 1 ? bestOf(possible, merit) : possible[0];
    if (home) Object.assign(home, named([...home.files, ...group.files]));
    else releases.push(group);
  }

  if (releases.length === 0) return lists.length > 0 ? [lists] : [];
  for (const list of lists) {
    const names = new Set(list.tracks.map(({ fileName }) => stemKey(fileName)));
    const likeness = ({ file }: Found) =>
      Number(names.has(stemKey(file.name))) + Number(file.folder.startsWith(list.file.folder)) / 1000;
    bestOf(releases, ({ files }) => sumOf(files, likeness))?.files.push(list);
  }
  return releases.map(({ files }) => files);
}
