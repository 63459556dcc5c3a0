import { extentOf } from '../../core/analysis/placing/arrange';
import { lengthOf, overlapOf } from '../../core/analysis/sound';
import { readMp4Chapters, type Chapter } from '../../core/analysis/splitting/chapters';
import {
  findParts,
  singleSongs,
  unfoundIn,
  withNothingLost,
  type Listed,
  type Part,
} from '../../core/analysis/splitting/parts';
import { readOpening } from '../../core/library/container';
import { knownParts } from '../../core/release/mixParts';
import { hasOwnAudio, isUnlisted } from '../../core/release/parts';
import type { Release } from '../../types/release';
import { readMetadata } from '../../utils/media';
import { readCounter } from './counter';
import { repeatsOf, silencesOf, type LongFile } from './longFile';
import { placeTracks } from './placing';
import type { Preparation } from './preparation';

async function chaptersOf({ files }: Preparation, uri: string): Promise<Chapter[]> {
  const source = await files.open(uri);
  try {
    const { container } = await readOpening(source);
    if (container !== 'mp3') return container === 'm4a' ? await readMp4Chapters(source) : [];
    const { chapters = [] } = (await readMetadata(source, container, { skipCovers: true })).format;
    return chapters.map(({ start, title }) => ({ startMs: Math.round(start * 1000), title }));
  } finally {
    source.close();
  }
}

async function partsIn(preparation: Preparation, file: LongFile, listed: Listed[], isLast: boolean) {
  const { attempt, progress, run } = preparation;
  const { uri, durationMs, role } = file;
  const whole = { fromMs: 0, toMs: durationMs };
  const clues = {
    durationMs,
    mayHoldTalk: role === 'video',
    silences: await silencesOf(preparation, file, file.musicOnlyStream ?? 0),
    runs: role === 'video' ? await readCounter(preparation, file, whole, progress.of('counter')) : [],
    chapters: (await attempt(uri, `the chapters of ${file.name}`, () => chaptersOf(preparation, uri))) ?? [],
  };
  let parts = await run(findParts(clues, listed));
  // A track may be in a later file, or absent from a video, so neither is listened to for that alone.
  const shouldHoldAll = (role === 'mix' && isLast) || !parts.some(({ id }) => id);
  if ((shouldHoldAll && unfoundIn(parts, listed).length > 0) || parts.some(({ isRough }) => isRough)) {
    parts = await run(findParts({ ...clues, repeats: await repeatsOf(preparation, file) }, listed));
  }
  return singleSongs(role === 'mix' ? withNothingLost(parts, durationMs) : parts, listed);
}

/** Leaves out each nameless part in which the video plays a song that the release has as a file. */
async function withoutOwnSongs(preparation: Preparation, release: Release, video: LongFile, parts: Part[]) {
  const own = release.tracks.filter(hasOwnAudio);
  if (own.length === 0 || parts.every(({ id }) => id)) return parts;
  const library = preparation.db.tables.getState().tracks;
  const audio = own.map(({ trackId }) => library.get(trackId ?? ''));
  const songs = (await placeTracks(preparation, video, own, audio))
    .filter(({ videoSpans }) => videoSpans.length > 0)
    .map(({ videoRate, videoSpans }) => extentOf({ rate: videoRate, spans: videoSpans }));
  const isOwn = (part: Part) =>
    songs.some((song) => overlapOf(part, song) > Math.min(lengthOf(part), lengthOf(song)) / 2);
  return parts.filter((part) => part.id || !isOwn(part));
}

/** Each of the long files with the parts that it holds. */
export async function locateParts(preparation: Preparation, release: Release, sources: LongFile[]) {
  let listed = release.tracks
    .filter((track) => !isUnlisted(track))
    .map((track): Listed => ({
      id: track.id,
      extra: track.extra,
      hasOwnAudio: hasOwnAudio(track),
      lengthMs: track.cutFrom ? track.printedLengthMs : track.durationMs,
    }));
  const located: (LongFile & { parts: Part[] })[] = [];
  for (const file of sources) {
    const placed = release.tracks.filter(({ mixPart }) => mixPart && file.uri.includes(mixPart.sample));
    const found =
      placed.length > 0
        ? knownParts(placed, await silencesOf(preparation, file, 0), file.durationMs)
        : await partsIn(preparation, file, listed, file === sources.at(-1));
    const parts = file.role === 'video' ? await withoutOwnSongs(preparation, release, file, found) : found;
    const isWanted = (part: Part) => !listed.some(({ id, hasOwnAudio }) => id === part.id && hasOwnAudio);
    located.push({ ...file, parts: parts.filter(isWanted) });
    listed = listed.filter(({ id }) => !parts.some((part) => part.id === id));
  }
  return located;
}
