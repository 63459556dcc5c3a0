import { bestOf, groupsOf } from '../../../../utils/collections';
import { naturalOrder } from '../../../../utils/text';
import { codeParts, inCodeOrder, sameCode } from '../../codes';
import { NOT_CUT } from '../../create';
import { pathParts, stemKey, stemOf } from '../../files/fileNames';
import type { ListedTrack } from '../../files/trackLists';
import { isPlaceholderTitle, readTrackName } from '../../files/trackName';
import { isExtraName } from '../extras';
import type { DraftAudio, FoundAudio } from '../types';

/** "2-01 Title" and "CD2 01 Title", or "201 Title" where all the files are named so. */
const DISC_AND_DASH = /^(?:(?:cd|dis[ck])[ _]?|0?(?=\d[-.]\d))(\d)[ ._-]+(?=\d\d(?:\D|$))/i;
const DISC_AS_HUNDREDS = /^(\d)(?=[0-3]\d(?:[ ._-]|$))/;
export const DISC_LAST = /\W{0,3}\b(?:cd|dis[ck]|part)[ _]?(\d)\W?$/i;

/** `folderCode` is the number of a folder that holds only this song. */
function describe(found: FoundAudio, discInName: RegExp, amongNumbered: boolean, folderCode: string) {
  const { file, title, artist, album, trackNumber, discNumber, durationMs } = found;
  const stem = stemOf(file.name);
  // An untagged file is titled after its name.
  const asNamed = stemOf(title) === stem.replace(/\s+/g, ' ').trim();
  const tagged = asNamed && (trackNumber === null || trackNumber === parseInt(stem, 10)) ? '' : title;
  const name = readTrackName(stem.replace(discInName, ''), tagged || (amongNumbered ? '' : stem));
  const inTag = readTrackName(tagged);
  const tagHasCode = sameCode(inTag.code, name.code) && name.title !== tagged;
  const titles = [tagHasCode ? inTag.title : tagged, name.title];
  const audio: DraftAudio = {
    file,
    fileName: file.name,
    code: folderCode || name.code,
    title: titles.find((text) => !isPlaceholderTitle(text)) ?? '',
    artist,
    durationMs,
    trackId: found.trackId ?? null,
    ...NOT_CUT,
  };
  const disc = Number((discInName.exec(stem) ?? DISC_LAST.exec(file.folder))?.[1] ?? discNumber ?? 1);
  return { audio, fileOrder: name.fileOrder, trackNumber, disc, album, folder: file.folder };
}
type Described = ReturnType<typeof describe>;

/** A disc whose numbers start again at 1 counts on from the disc before. */
function countOnAcrossDiscs(files: readonly Described[]) {
  const numberOf = ({ audio, trackNumber }: Described) => codeParts(audio.code)?.number ?? trackNumber ?? 0;
  const inClass = files.filter(({ folder }) => !isExtraName(folder)).sort((a, b) => a.disc - b.disc);
  let highest = 0;
  for (const disc of groupsOf(inClass, (file) => `${file.disc}`)) {
    const offset = disc.some((file) => numberOf(file) === 1) ? highest : 0;
    for (const file of disc) {
      file.audio.code = file.audio.code.replace(/\d+/, (number) => `${Number(number) + offset}`);
      file.trackNumber &&= file.trackNumber + offset;
      highest = Math.max(highest, numberOf(file));
    }
  }
}

const renumbered = (songs: DraftAudio[]) => songs.map((audio, index) => ({ ...audio, code: `${index + 1}` }));

/** By the codes in the names, or else by the tags' numbers, or else by name. */
function inOwnOrder(found: readonly FoundAudio[]): DraftAudio[] {
  const stems = found.map(({ file }) => stemOf(file.name));
  const inHundreds =
    stems.some((stem) => /^[1-9]01\b/.test(stem.replace('_', ' '))) &&
    stems.length > 1 &&
    stems.every((stem) => DISC_AS_HUNDREDS.test(stem));
  const discInName = inHundreds ? DISC_AS_HUNDREDS : DISC_AND_DASH;
  // Among files with no numbers, "7 Rings" is a title.
  const numbered = stems.filter((stem) => readTrackName(stem.replace(discInName, '')).code !== '');
  const folderCodes = found.map(({ file }) => readTrackName(pathParts(file.folder).at(-1) ?? '').code);
  const haveOwnFolders = found.length > 1 && new Set([...folderCodes, '']).size > found.length;
  const files = found.map((audio, index) =>
    describe(
      audio,
      discInName,
      numbered.length * 2 >= found.length,
      haveOwnFolders ? folderCodes[index] : '',
    ),
  );
  // Songs gathered from many albums keep those albums' discs and numbers, which say nothing of the class.
  const isGathered = groupsOf(files, ({ album }) => album.replace(DISC_LAST, '')).every(
    (album) => album[0].album !== '' && album.length * 2 <= files.length,
  );
  if (!isGathered) countOnAcrossDiscs(files);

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
  const songs = files.map(({ audio, trackNumber }) =>
    uncoded ? { ...audio, code: `${trackNumber}` } : audio,
  );
  const repeats = groupsOf(songs, ({ code }) => code).some((same) => same.length > 1);
  return isGathered && repeats ? songs.map((audio) => ({ ...audio, code: '' })) : inCodeOrder(songs);
}

/** The music in the order of the class. A playlist file or cue sheet that lists most of it has the last word. */
export function inPlayingOrder(
  found: readonly FoundAudio[],
  lists: readonly ListedTrack[][] = [],
): DraftAudio[] {
  const songs = inOwnOrder(found);
  const byName = groupsOf(songs, ({ fileName }) => stemKey(fileName));
  const orders = lists.map((list) => {
    const waiting = new Map(byName.map((same) => [stemKey(same[0].fileName), [...same]]));
    return list.flatMap((listed) => {
      const audio = waiting.get(stemKey(listed.fileName))?.shift();
      return audio
        ? { ...audio, title: audio.title || listed.title, artist: audio.artist || listed.artist }
        : [];
    });
  });
  const listed = bestOf(orders, (order) => order.length) ?? [];
  if (listed.length < 2 || listed.length * 2 <= songs.length) return songs;

  const asListed = (audio: DraftAudio) => listed.find(({ file }) => file === audio.file);
  const agrees = songs.filter(asListed).every(({ file }, index) => file === listed[index].file);
  return agrees && listed.every(({ code }) => code !== '')
    ? songs.map((audio) => asListed(audio) ?? audio)
    : renumbered([...listed, ...songs.filter((audio) => !asListed(audio))]);
}
