import { naturalOrder } from '../../../utils/text';
import { inCodeOrder, sameCode } from '../codes';
import { NOT_CUT } from '../create';
import { isPlaceholderTitle, pathParts, readTrackName, stemOf } from '../fileNames';
import type { DraftAudio, FoundAudio } from './types';

function describe({ file, title, artist, trackNumber, durationMs }: FoundAudio, amongNumbered: boolean) {
  const stem = stemOf(file.name);
  // An untagged file is titled after its name.
  const asNamed = stemOf(title) === stem.replace(/\s+/g, ' ').trim();
  const tagged = asNamed && (trackNumber === null || trackNumber === parseInt(stem, 10)) ? '' : title;
  const name = readTrackName(stem, tagged || (amongNumbered ? '' : stem));
  const inTag = readTrackName(tagged);
  const tagHasCode = sameCode(inTag.code, name.code) && name.title !== tagged;
  const titles = [tagHasCode ? inTag.title : tagged, name.title];
  const audio: DraftAudio = {
    file,
    fileName: file.name,
    code: name.code,
    title: titles.find((text) => !isPlaceholderTitle(text)) ?? '',
    artist,
    durationMs,
    trackId: null,
    ...NOT_CUT,
  };
  return { audio, fileOrder: name.fileOrder, trackNumber, folder: file.folder };
}

/** By the codes in the names, or else by the tags' numbers, or else by name. */
export function inPlayingOrder(found: readonly FoundAudio[]): DraftAudio[] {
  // Among files with no numbers, "7 Rings" is a title.
  const numbered = found.filter(({ file }) => readTrackName(stemOf(file.name)).code !== '');
  const files = found.map((audio) => describe(audio, numbered.length * 2 >= found.length));
  const numbers = new Set(files.map(({ trackNumber }) => trackNumber));
  const tagsGiveOrder = files.length > 1 && numbers.size === files.length && !numbers.has(null);
  files.sort(
    (a, b) =>
      pathParts(a.folder).length - pathParts(b.folder).length ||
      Number(isExtraName(a.folder)) - Number(isExtraName(b.folder)) ||
      naturalOrder(a.folder, b.folder) ||
      (tagsGiveOrder ? Number(a.trackNumber) - Number(b.trackNumber) : 0) ||
      Number(isExtraName(a.audio.fileName)) - Number(isExtraName(b.audio.fileName)) ||
      naturalOrder(a.audio.fileName, b.audio.fileName),
  );
  if (files.some(({ fileOrder }) => fileOrder !== null)) {
    return files.map(({ audio }) => audio).sort((a, b) => naturalOrder(a.fileName, b.fileName));
  }
  const uncoded = tagsGiveOrder && files.every(({ audio }) => audio.code === '');
  return inCodeOrder(
    files.map(({ audio, trackNumber }) => (uncoded ? { ...audio, code: `${trackNumber}` } : audio)),
  );
}

export const isExtraName = (text: string): boolean =>
  /(^|[/([_\d-] ?)(bonus|alternatives?|alt|express|\d\d[ -]?min(ute)?s?)\b|\b(bonus|alternative)$/i.test(
    text,
  );
