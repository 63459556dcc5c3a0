import type { Tables } from '../../../types/records';
import type { Release, ReleaseTrack } from '../../../types/release';
import { groupsOf } from '../../../utils/collections';
import { counted } from '../../../utils/text';
import { releaseNamed } from '../changes/renamings';
import { isNumbered, sameRelease } from '../files/releaseName';
import { releaseTitle } from '../identity';
import { NOTES_LIMITS } from '../notes/limits';
import { pairUp } from '../pairing';
import { chooseNotes, chooseVideo } from './choosing';
import { withEdit } from './corrections';
import { withExtrasMarked } from './extras';
import { copyKey } from './grouping';
import { songsIn } from './music/songs';
import { withMusic } from './music/withMusic';
import { nameOf } from './naming';
import { withNotes } from './notes/withNotes';
import { withoutSuperseded } from './superseded';
import type { DraftAudio, DraftBasis, DraftTrack, KnownSong, ReleaseDraft } from './types';

function storedTrack(track: ReleaseTrack, library: Tables['tracks']): DraftTrack {
  const song = library.get(track.trackId ?? '');
  const audio = song ? { ...track, file: null, fileName: song.fileName, durationMs: song.durationMs } : null;
  // Its part may have given way to a file of its own, or be lost and have to be cut again.
  if (audio && (!track.cutFrom || song?.missing)) delete audio.mixPart;
  return { ...track, sources: [track.id], durationMs: track.printedLengthMs, doubt: null, audio };
}

/** The new songs, and those of the stored tracks that are not among them. */
function knownSongs(songs: readonly DraftAudio[], stored: readonly DraftTrack[]): KnownSong[] {
  const pairs = pairUp(stored, songs);
  const others = stored.filter(
    (track) => !pairs.has(track) && (track.audio || track.code || songs.length === 0),
  );
  const titles = new Map([...pairs].map(([track, { partner }]) => [partner, track.title]));
  return [
    ...songs.map((song) => ({
      ...song,
      folder: song.file?.folder,
      title: song.title || (titles.get(song) ?? ''),
    })),
    ...others.map((track) => ({
      ...track,
      fileName: track.audio?.fileName ?? '',
      durationMs: track.audio?.durationMs ?? track.durationMs,
    })),
  ];
}

function nameRemarks({ found, renamed }: DraftBasis, stored: Release | undefined): string[] {
  const own = nameOf(found);
  if (!stored) return own || renamed ? [] : ['The files do not say which program and number this is.'];
  if (!isNumbered(own) || sameRelease(own, stored)) return [];
  return [`These files seem to belong to ${releaseTitle(own)}, not to ${releaseTitle(stored)}.`];
}

function capped(all: readonly string[]): string[] {
  const remarks = [...new Set(all)];
  const more = remarks.splice(NOTES_LIMITS.remarks).length;
  return more > 0 ? [...remarks, `And ${counted(more, 'more remark')} like these.`] : remarks;
}

/** What the files make of a release of this name, with what is stored under it and what the user corrected. */
export function draftOf(basis: DraftBasis, tables: Tables): ReleaseDraft {
  const { program, number, renamed, found, edits } = basis;
  const files = groupsOf(found, copyKey).map(([first]) => first);
  const stored = releaseNamed(basis, tables.releases);
  const tracks = stored?.tracks.map((track) => storedTrack(track, tables.tracks)) ?? [];
  const music = songsIn(files, tracks);
  const notes = chooseNotes(files, edits, knownSongs(music.songs, tracks), stored);
  const { video, remarks } = chooseVideo(files, edits, stored);

  const start: ReleaseDraft = {
    ...{ program, number, renamed, found, edits, tracks, video },
    addsTo: stored?.id ?? null,
    formats: stored?.formats ?? [],
    mixes: [],
    notes: notes.map(({ found: { file }, lineCount, used, doubt }) => ({ file, lineCount, used, doubt })),
    remarks: [...nameRemarks(basis, stored), ...remarks, ...music.remarks],
  };
  const used = notes.filter((each) => each.used);
  const noted = (draft: ReleaseDraft, forOneTrack: boolean) =>
    used
      .filter((each) => (each.tracks.length === 1) === forOneTrack)
      .reduce((result, each) => withNotes(result, each.found, each.tracks), draft);
  // Notes for the whole class give the order. Those for one track follow the music's.
  const paired = noted(withMusic(noted(start, false), music.songs), true);
  const draft = withExtrasMarked(withoutSuperseded(paired, tracks, tables.notes), tracks);
  const allRemarks = [...draft.remarks, ...used.flatMap((each) => each.remarks)];
  return edits.reduce(withEdit, { ...draft, remarks: capped(allRemarks) });
}
