import type { ReleaseName } from '../../../types/release';
import { bestOf, groupsOf } from '../../../utils/collections';
import { kindOf, pathParts, stemOf } from '../files/fileNames';
import { isNumbered, readReleaseName, sameRelease } from '../files/releaseName';
import { releaseIdOf } from '../identity';
import { hasTimes, looksLikeChoreography, startsAgainEarly } from '../notes/signs';
import type { Found } from './types';

/** "Agenda 3.pdf", "Licence 2.txt" and "Playlist 2.m3u" name a release only where nothing else does. */
function isOfRelease(found: Found): boolean {
  if (found.kind !== 'notes') return found.kind !== 'list';
  const { file, notes } = found;
  const isTimedText = kindOf(file.name) === 'text' && notes.tracks.some(hasTimes);
  return isTimedText || looksLikeChoreography(notes) || startsAgainEarly(notes);
}

/** The release that a file itself names, in its text, its album tag or its file name. */
export function ownName(found: Found): ReleaseName | null {
  if (found.kind === 'audio') return readReleaseName(found.album);
  if (found.kind === 'notes' && found.notes.name) return found.notes.name;
  return isOfRelease(found) ? readReleaseName(stemOf(found.file.name)) : null;
}

/** What each folder on a path names, outermost first. In "PUMP/92", the inner one is PUMP 92. */
export const folderNames = (folder: string): (ReleaseName | null)[] =>
  pathParts(folder).map((part, index, parts) =>
    readReleaseName(/^(release ?)?\d{1,3}$/i.test(part) ? `${parts[index - 1] ?? ''} ${part}` : part),
  );

/** An album counts only if most of the music is on it: songs may carry the albums that they came from. */
function sharedAlbum(found: readonly Found[]): ReleaseName[] {
  const audio = found.filter(({ kind }) => kind === 'audio');
  const albums = groupsOf(
    audio.flatMap((file) => ownName(file) ?? []),
    releaseIdOf,
  );
  return albums.filter((album) => album.length * 2 > audio.length).map(([name]) => name);
}

/** The notes are trusted most, then the album tag, the folder and the file names. */
function nameAmong(found: readonly Found[]): ReleaseName | null {
  const [printed] = found.flatMap((file) => (file.kind === 'notes' && file.notes.name) || []);
  if (printed) return printed;
  const wholeClass = groupsOf(found, ({ kind }) => kind).flatMap((files) =>
    files.length === 1 || files[0].kind === 'video' ? files : [],
  );
  const names = [
    ...sharedAlbum(found),
    ...found.flatMap(({ file }) => folderNames(file.folder).reverse()),
    ...wholeClass.map(({ file }) => readReleaseName(stemOf(file.name))),
  ].filter((name) => name !== null);
  const name = names.find(isNumbered) ?? names.find(({ number }) => number !== '') ?? names[0];
  const spellings = names.filter((other) => sameRelease(name, other));
  return bestOf(spellings, ({ program }) => program.replace(/ /g, '').length) ?? null;
}

export const nameOf = (found: readonly Found[]): ReleaseName | null =>
  nameAmong(found.filter(isOfRelease)) ?? nameAmong(found);
