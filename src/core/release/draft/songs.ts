// A file is not always one song: a song may have come in two formats, and a file may hold several.
import { sumOf } from '../../../utils/numbers';
import { counted, naturalOrder } from '../../../utils/text';
import { codeParts } from '../codes';
import { bestOf, groupsOf } from '../collections';
import { extensionOf, stemKey } from '../fileNames';
import { compactKey } from '../identity';
import { pairUp, SAME_LENGTH_MS } from './pairing';
import { inPlayingOrder } from './playingOrder';
import type { DraftAudio, DraftTrack, Found, FoundAudio, FoundList } from './types';

const MOST_TRACKS_SHARING = 4;
const LONGEST_PAUSE_MS = 6000;

/** Formats that every device plays come first. */
const PREFERRED = ['m4a', 'mp3'];

function withoutOtherFormats(found: readonly FoundAudio[], stored: readonly DraftTrack[]): FoundAudio[] {
  const merit = ({ file }: FoundAudio) =>
    stored.some(({ audio }) => audio?.fileName === file.name)
      ? 2
      : Number(PREFERRED.includes(extensionOf(file.name)));
  const isTwin = (a: FoundAudio, b: FoundAudio) =>
    extensionOf(a.file.name) !== extensionOf(b.file.name) &&
    Math.abs(a.durationMs - b.durationMs) <= SAME_LENGTH_MS;
  return groupsOf(found, ({ title }) => compactKey(title)).flatMap((same) =>
    same
      .sort((a, b) => merit(b) - merit(a) || naturalOrder(a.file.name, b.file.name))
      .filter((audio, index) => !same.slice(0, index).some((better) => isTwin(better, audio))),
  );
}

type Piece = Pick<DraftAudio, 'code' | 'title' | 'artist'> & { startMs: number };

const piecesOf = (whole: DraftAudio, pieces: readonly Piece[], exact: boolean): DraftAudio[] =>
  pieces.map(({ code, title, artist, startMs }, index) => {
    const toMs = pieces[index + 1]?.startMs ?? whole.durationMs;
    const mixPart = { sample: whole.file?.sample ?? '', fromMs: startMs, toMs, exact };
    return { ...whole, trackId: null, code, title, artist, durationMs: toMs - startMs, mixPart, whole };
  });

/** A cue sheet's file has often been renamed or converted since, so a lone file is taken to be it. */
function cutBySheet(audio: DraftAudio, sheets: readonly FoundList[], isAlone: boolean): DraftAudio[] {
  const listings = sheets.map(({ tracks }) =>
    tracks
      .filter(
        ({ fileName, startMs }) =>
          (isAlone || stemKey(fileName) === stemKey(audio.fileName)) && startMs < audio.durationMs,
      )
      .sort((a, b) => a.startMs - b.startMs)
      .filter(({ startMs }, index, all) => startMs !== all[index - 1]?.startMs),
  );
  const listed = bestOf(listings, (tracks) => tracks.length) ?? [];
  return listed.length > 1
    ? piecesOf(
        audio,
        listed.map((track) => ({ ...track, code: '' })),
        true,
      )
    : [audio];
}

/** Each song among the files once, in the order of the class. */
export function songsIn(files: readonly Found[], stored: readonly DraftTrack[] = []) {
  const music = files.filter((file) => file.kind === 'audio');
  const lists = files.filter((file) => file.kind === 'list');
  const once = withoutOtherFormats(music, stored);
  const ordered = inPlayingOrder(
    once,
    lists.map((list) => list.tracks),
  );
  let pieces = 0;
  const songs = ordered
    .flatMap((audio) => cutBySheet(audio, lists, ordered.length === 1))
    .map((song) => (song.mixPart ? { ...song, code: `${++pieces}` } : song));

  const remarks: string[] = [];
  const [spare, ...more] = music.filter((audio) => !once.includes(audio));
  if (spare)
    remarks.push(
      `${counted(1 + more.length, 'file')} of the same songs in another format had to be left out, such as ${spare.file.name}.`,
    );
  const names = new Set(music.map(({ file }) => stemKey(file.name)));
  for (const { file, tracks } of lists.filter((list) => list.tracks.length > pieces)) {
    const absent = tracks.find(({ fileName }) => !names.has(stemKey(fileName)));
    if (absent) remarks.push(`${file.name} lists ${absent.fileName}, which is not among these files.`);
    else if (pieces > 0) remarks.push(`${file.name} lists tracks that start after the end of its music.`);
  }
  return { songs, remarks };
}

/** The tracks in a row whose printed lengths add up to the file's, and whose titles or number it bears. */
function tracksSharing(
  audio: DraftAudio,
  tracks: readonly DraftTrack[],
  isFree: (track: DraftTrack) => boolean,
) {
  const key = compactKey(audio.title);
  const numberOf = ({ code }: { code: string }) => codeParts(code)?.number ?? NaN;
  const isNamed = ({ title }: DraftTrack) => title !== '' && key.includes(compactKey(title));
  for (let first = 0; first < tracks.length; first++) {
    for (let count = 2; count <= Math.min(MOST_TRACKS_SHARING, tracks.length - first); count++) {
      const run = tracks.slice(first, first + count);
      const spareMs = (audio.durationMs - sumOf(run, (track) => track.durationMs ?? NaN)) / (count - 1);
      const addsUp = spareMs >= -SAME_LENGTH_MS && spareMs <= LONGEST_PAUSE_MS && run.every(isFree);
      if (addsUp && (run.every(isNamed) || run.every((track) => numberOf(track) === numberOf(audio))))
        return run;
    }
  }
  return [];
}

/** Cuts each file that holds parts A and B, or any other tracks in a row, at their printed lengths. */
export function withSharedFilesCut(
  songs: readonly DraftAudio[],
  tracks: readonly DraftTrack[],
): DraftAudio[] {
  const settled = new Set(
    [...pairUp(tracks, songs)].flatMap(([track, { partner, evidence }]) =>
      evidence.length && (evidence.title || evidence.code) ? [track, partner] : [],
    ),
  );
  return songs.flatMap((audio) => {
    const run =
      settled.has(audio) || audio.mixPart ? [] : tracksSharing(audio, tracks, (track) => !settled.has(track));
    if (run.length === 0) return audio;
    const printedMs = (count: number) => sumOf(run.slice(0, count), (track) => track.durationMs ?? 0);
    const startOf = (index: number) =>
      Math.round((audio.durationMs * printedMs(index)) / printedMs(run.length));
    return piecesOf(
      audio,
      run.map((track, index) => ({ ...track, startMs: startOf(index) })),
      false,
    );
  });
}
