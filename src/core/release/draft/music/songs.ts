// A file is not always one song: a song may have come in two formats, and a file may hold several.
import type { ReleaseTrack } from '../../../../types/release';
import { bestOf } from '../../../../utils/collections';
import { sumOf } from '../../../../utils/numbers';
import { counted, naturalOrder } from '../../../../utils/text';
import { codeParts } from '../../codes';
import { extensionOf, stemKey } from '../../files/fileNames';
import { compactKey } from '../../identity';
import { pairUp, PRINTED_SLACK_MS } from '../../pairing';
import { isExtraName } from '../extras';
import type { DraftAudio, DraftTrack, Found, FoundAudio, FoundList } from '../types';
import { inPlayingOrder } from './playingOrder';

const TRACKS_SHARING = [2, 3, 4];
const LONGEST_PAUSE_MS = 6000;
const TWINS_APART_MS = 500;

/** Formats that every device plays come first. */
const PREFERRED = ['m4a', 'mp3'];

/** Twins are as long as each other, and have one name in two formats, or one number and title in two folders. */
function withoutTwins(found: readonly FoundAudio[], stored: readonly DraftTrack[]): FoundAudio[] {
  const songs = found.map((audio) => {
    const { file, durationMs } = audio;
    const [{ code, title }] = inPlayingOrder([audio]);
    const format = extensionOf(file.name);
    const isStored = stored.some((track) => track.audio?.fileName === file.name);
    const song = title && `${audio.discNumber} ${code} ${compactKey(title)}`;
    return {
      audio,
      file,
      durationMs,
      format,
      song,
      stem: stemKey(file.name),
      merit: isStored ? 2 : Number(PREFERRED.includes(format)),
    };
  });
  type Song = (typeof songs)[number];
  const areTwins = (a: Song, b: Song) =>
    Math.abs(a.durationMs - b.durationMs) <= TWINS_APART_MS &&
    ((a.format !== b.format && a.stem === b.stem) ||
      (a.song !== '' && a.song === b.song && (a.format !== b.format || a.file.folder !== b.file.folder)));
  return songs
    .sort(
      (a, b) =>
        b.merit - a.merit ||
        Number(isExtraName(a.file.folder)) - Number(isExtraName(b.file.folder)) ||
        naturalOrder(a.format + a.file.folder, b.format + b.file.folder),
    )
    .filter((song, index) => !songs.slice(0, index).some((better) => areTwins(better, song)))
    .map(({ audio }) => audio);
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
  const once = withoutTwins(music, stored);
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
      `${counted(1 + more.length, 'file')} with a second copy of a song had to be left out, such as ${spare.file.name}.`,
    );
  const names = new Set(music.map(({ file }) => stemKey(file.name)));
  for (const { file, tracks } of lists.filter((list) => list.tracks.length > pieces)) {
    const absent = tracks.find(({ fileName }) => !names.has(stemKey(fileName)));
    if (absent) remarks.push(`${file.name} lists ${absent.fileName}, which is not among these files.`);
    else if (pieces > 0) remarks.push(`${file.name} lists tracks that start after the end of its music.`);
  }
  return { songs, remarks };
}

/** Each run of tracks whose printed lengths add up to the file's. */
const runsAddingUpTo = ({ durationMs }: DraftAudio, tracks: readonly DraftTrack[]) =>
  tracks
    .flatMap((_, first) => TRACKS_SHARING.map((count) => tracks.slice(first, first + count)))
    .filter((run) => {
      const spareMs = (durationMs - sumOf(run, (track) => track.durationMs ?? NaN)) / (run.length - 1);
      return spareMs >= -PRINTED_SLACK_MS && spareMs <= LONGEST_PAUSE_MS;
    });

const haveNumberOf = ({ code }: { code: string }, run: readonly DraftTrack[]) =>
  run.every((track) => codeParts(track.code)?.number === (codeParts(code)?.number ?? NaN));

/** Cuts each file that holds parts A and B, or any other tracks in a row, at their printed lengths. */
export function withSharedFilesCut(
  songs: readonly DraftAudio[],
  allTracks: readonly DraftTrack[],
): DraftAudio[] {
  const tracks = allTracks.filter(({ durationMs }) => durationMs !== null);
  const fitting = [...pairUp(tracks, songs)].filter(([, { evidence }]) => evidence.length);
  const settled = new Set(
    fitting.flatMap(([track, { partner, evidence }]) =>
      evidence.title || evidence.code ? [track, partner] : [],
    ),
  );
  return songs.flatMap((audio) => {
    if (settled.has(audio) || audio.mixPart) return audio;
    const fitsNoTrack = fitting.every(([, { partner }]) => partner !== audio);
    const isNamed = ({ title }: DraftTrack) =>
      title !== '' && compactKey(audio.title).includes(compactKey(title));
    const runs = runsAddingUpTo(audio, tracks).filter((each) => !each.some((track) => settled.has(track)));
    const run =
      runs.find((each) => each.every(isNamed) || haveNumberOf(audio, each)) ??
      runs.find((each) => fitsNoTrack && haveNumberOf(each[0], each));
    if (!run) return audio;
    for (const track of run) settled.add(track);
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

/** The ids of the library songs that came in whole, and that these tracks now show to hold several of them. */
export function storedSongsToCut(tracks: readonly DraftTrack[], stored: readonly ReleaseTrack[]): string[] {
  const songs = tracks.flatMap(({ audio }) => (audio && !audio.cutFrom ? audio : []));
  const wholes = withSharedFilesCut(songs, tracks).flatMap(({ whole }) =>
    whole && !whole.file ? whole.trackId : [],
  );
  // Where earlier notes gave its length, the user has chosen to keep it whole.
  return stored.flatMap(({ trackId, printedLengthMs }) =>
    trackId && printedLengthMs === null && wholes.includes(trackId) ? trackId : [],
  );
}
