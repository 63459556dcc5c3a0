// Which of the videos and notes that were handed in are used, unless the user says otherwise.
import type { Release } from '../../../types/release';
import { bestOf } from '../../../utils/collections';
import { sumOf } from '../../../utils/numbers';
import { naturalOrder } from '../../../utils/text';
import { kindOf } from '../files/fileNames';
import { isPlaceholderTitle } from '../files/trackName';
import { hasTimes, looksLikeChoreography, neverStartsAgain, startsAgainEarly } from '../notes/signs';
import { pairUp } from '../pairing';
import { fitNotes } from './notes/fitNotes';
import type { DraftEdit, FittedTrack, Found, FoundNotes, KnownSong } from './types';

/** The user's last word on any of these files. */
const choiceAbout = (files: readonly Found[], edits: readonly DraftEdit[]) =>
  edits
    .filter((edit) => edit.kind === 'use')
    .findLast((edit) => files.some(({ file }) => file === edit.file));

/** The longest that plays. One that does not play never takes the place of the release's own unasked. */
export function chooseVideo(
  files: readonly Found[],
  edits: readonly DraftEdit[],
  stored: Release | undefined,
) {
  const videos = files.filter((file) => file.kind === 'video');
  const playable = videos.filter((each) => each.playable);
  const usual = bestOf(
    playable.length > 0 || stored?.videoUri ? playable : videos,
    (each) => each.durationMs,
  );
  const choice = choiceAbout(videos, edits);
  const video = (choice ? videos.find(({ file }) => choice.used && file === choice.file) : usual) ?? null;

  const remarks = videos
    .filter((each) => !each.playable)
    .map(
      (each) =>
        `This device cannot play ${each.file.name}${each === video ? '' : ', so it is left out'}. An MP4 with H.264 video and AAC sound plays everywhere.`,
    );
  if (playable.length > 1 && !choice)
    remarks.push(`There are ${videos.length} videos. The longest was taken for the class.`);
  if (video && stored?.videoUri && !stored.videoUri.includes(video.file.sample)) {
    remarks.push('A new video takes the place of the one that the release has, unless you leave it out.');
  }
  return { video, remarks };
}

const LATER_ISSUE = /correct|revis|updat|amend|final|v[2-9]|\(\d\)/i;
const EARLIER_ISSUE = /(?<![a-z])(?:old|draft|backup)(?![a-z])/i;

/** Corrected notes come last, so that they win. */
function inOrderOfIssue(notes: FoundNotes[]): FoundNotes[] {
  const rankOf = ({ file: { name } }: FoundNotes) =>
    EARLIER_ISSUE.test(name) ? -1 : Number(LATER_ISSUE.test(name));
  return notes.sort((a, b) => rankOf(a) - rankOf(b) || naturalOrder(a.file.name, b.file.name));
}

const areUntitled = (songs: readonly KnownSong[]) => songs.every(({ title }) => isPlaceholderTitle(title));

/** Whether the tracks' times can be times in these songs. An agenda's go on from each item to the next. */
function fitsMusic(tracks: readonly FittedTrack[], songs: readonly KnownSong[]): boolean {
  const goOn = tracks.filter(({ lines }) => lines.length > 0).length > 1 && neverStartsAgain(tracks);
  const mayNameEachSong = tracks.length === songs.length && areUntitled(songs);
  if (goOn && !mayNameEachSong) return false;
  return [...pairUp(tracks, songs)].some(
    ([{ lines }, { partner }]) => lines[0]?.printedMs < (partner.durationMs ?? Infinity),
  );
}

/** A notes file fitted to the songs, with how sure it is that it belongs to them. */
function weigh(found: FoundNotes, songs: readonly KnownSong[], storedTexts: ReadonlySet<string>) {
  const { tracks, remarks, namesASong } = fitNotes(found, songs);
  const [fits, isTimed] = [fitsMusic(tracks, songs), tracks.some(hasTimes)];
  const isNumbered = tracks.every(({ code }) => code !== '');
  const isLikely =
    kindOf(found.file.name) === 'text' && startsAgainEarly(found.notes) && (fits || isNumbered);
  const isKnown = tracks.some(
    ({ lines }) => lines.length > 1 && lines.every(({ text }) => storedTexts.has(text)),
  );
  // A glossary has counts too, but no times.
  const speaksForItself = looksLikeChoreography(found.notes) && (isTimed || isNumbered || songs.length === 0);
  const isSure =
    tracks.length > 0 && (namesASong || isKnown || speaksForItself || (isLikely && areUntitled(songs)));
  return { found, tracks, remarks, fits, isTimed, isSure, isLikely: isSure || isLikely };
}

/**
 * A file that has no sign of choreography and names none of the songs may be an agenda or a licence. It is
 * questioned, and used only if it has times, there are no better notes and it fits whatever music there is.
 */
export function chooseNotes(
  files: readonly Found[],
  edits: readonly DraftEdit[],
  songs: readonly KnownSong[],
  stored: Release | undefined,
) {
  const storedTexts = new Set(stored?.tracks.flatMap(({ lines }) => lines.map(({ text }) => text)));
  const notes = inOrderOfIssue(files.filter((file) => file.kind === 'notes'));
  const fitted = notes.map((found) => weigh(found, songs, storedTexts));
  const hasBetter = fitted.some(({ isLikely }) => isLikely) || storedTexts.size > 0;

  return fitted.map(({ found, tracks, remarks, fits, isTimed, isSure, isLikely }) => {
    const choice = choiceAbout([found], edits);
    const doubt = isTimed
      ? 'It has times, but no counts or reps, and it names none of the songs.'
      : 'No line in it has a time, such as “0:16 Squat”, and it names none of the songs.';
    return {
      found,
      tracks,
      lineCount: sumOf(tracks, ({ lines }) => lines.length),
      remarks: [...found.notes.remarks, ...remarks].map((remark) => `${found.file.name}: ${remark}`),
      used: choice?.used ?? (isLikely || (isTimed && !hasBetter && (fits || songs.length === 0))),
      doubt: isSure || choice ? null : doubt,
    };
  });
}
