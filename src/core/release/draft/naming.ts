import type { ReleaseName } from '../../../types/release';
import { groupsOf, bestOf } from '../collections';
import { pathParts, stemOf } from '../fileNames';
import { releaseIdOf } from '../identity';
import { isNumbered, readReleaseName, sameRelease } from '../releaseName';
import type { Found } from './types';

/** The release that a file itself names, in its text, its album tag or its file name. */
export function ownName(found: Found): ReleaseName | null {
  if (found.kind === 'audio') return readReleaseName(found.album);
  return (found.kind === 'notes' && found.notes.name) || readReleaseName(stemOf(found.file.name));
}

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
export function nameOf(found: readonly Found[]): ReleaseName | null {
  const [printed] = found.flatMap((file) => (file.kind === 'notes' && file.notes.name) || []);
  if (printed) return printed;
  const named = (text: string) => readReleaseName(text) ?? [];
  const wholeClass = found.filter(({ kind }) => found.filter((other) => other.kind === kind).length === 1);
  const names = [
    ...sharedAlbum(found),
    ...found.flatMap(({ file }) => pathParts(file.folder).reverse().flatMap(named)),
    ...wholeClass.flatMap(({ file }) => named(stemOf(file.name))),
  ];
  const name = names.find(isNumbered) ?? names.find(({ number }) => number !== '') ?? names[0];
  const spellings = names.filter((other) => sameRelease(name, other));
  return bestOf(spellings, ({ program }) => program.replace(/ /g, '').length) ?? null;
}
