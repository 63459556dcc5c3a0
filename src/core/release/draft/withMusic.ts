import { newId } from '../../../utils/ids';
import { naturalOrder } from '../../../utils/text';
import { inCodeOrder, sameCode } from '../codes';
import { NOT_CUT } from '../create';
import { isPlaceholderTitle, pathParts, readTrackName, stemOf } from '../fileNames';
import { doubtAbout, pairUp } from './pairing';
import type { DraftAudio, DraftTrack, FoundAudio, ReleaseDraft } from './types';

const LONGEST_TRACK_MS = 15 * 60_000;
const LONGEST_LONE_TRACK_MS = 8 * 60_000;

function describe({ file, title, artist, trackNumber, durationMs }: FoundAudio) {
  const stem = stemOf(file.name);
  // An untagged file is titled after its name.
  const tagged = stemOf(title) === stem.replace(/\s+/g, ' ').trim() ? '' : title;
  const name = readTrackName(stem, tagged);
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
function inPlayingOrder(found: readonly FoundAudio[]): DraftAudio[] {
  const files = found.map(describe);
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

export const trackOfFile = (audio: DraftAudio): DraftTrack => ({
  id: newId(),
  code: audio.code,
  slot: '',
  title: audio.title,
  artist: audio.artist,
  durationMs: null,
  weight: '',
  focus: '',
  extra: false,
  lines: [],
  audio,
  doubt: null,
});

function holdsSeveralTracks(
  audio: DraftAudio,
  all: readonly DraftAudio[],
  tracks: readonly DraftTrack[],
): boolean {
  const longestMs = tracks.reduce((longest, track) => Math.max(longest, track.durationMs ?? 0), 0);
  if (audio.durationMs < 1.3 * longestMs) return false;
  if (longestMs > 0 && all.length * 2 <= tracks.filter((track) => !track.audio || track.audio.cutFrom).length)
    return true;
  const alone = all.length === 1 && audio.code === '';
  return audio.durationMs > (alone ? LONGEST_LONE_TRACK_MS : LONGEST_TRACK_MS);
}

/** Gives each file to its track, or makes it a track of its own. */
export function withMusic(draft: ReleaseDraft, found: readonly FoundAudio[]): ReleaseDraft {
  const all = inPlayingOrder(found);
  // A file that the release has already stays where it is, which may be where the user put it.
  const unplaced = new Set(all);
  const kept = new Map(
    draft.tracks.flatMap((track) => {
      const same = [...unplaced].find(
        ({ fileName, durationMs }) =>
          fileName === track.audio?.fileName && durationMs === track.audio.durationMs,
      );
      return same && unplaced.delete(same) ? [[track, same] as const] : [];
    }),
  );
  const mixes = [...unplaced].filter((audio) => holdsSeveralTracks(audio, all, draft.tracks));
  const singles = [...unplaced].filter((audio) => !mixes.includes(audio));
  const pairs = pairUp(
    draft.tracks.filter((track) => !kept.has(track)),
    singles,
  );

  const tracks = draft.tracks.map((track): DraftTrack => {
    const pair = pairs.get(track);
    const doubt = pair ? doubtAbout(pair.evidence) : null;
    // Music that is there gives way only to a file that is surely the same track.
    if (!pair || (doubt && track.audio && !track.audio.cutFrom))
      return { ...track, audio: kept.get(track) ?? track.audio };
    return { ...track, audio: pair.partner, doubt };
  });
  for (const audio of singles.filter((single) => !tracks.some((track) => track.audio === single))) {
    const track = trackOfFile(audio);
    const sorted = draft.tracks.length > 0 ? inCodeOrder([...tracks, track]) : [...tracks, track];
    tracks.splice(tracks.indexOf(sorted[sorted.indexOf(track) - 1]) + 1, 0, track);
  }
  return { ...draft, tracks, mixes };
}
