import { newId } from '../../../../utils/ids';
import { inCodeOrder, sameCode } from '../../codes';
import { stemOf } from '../../files/fileNames';
import { isNumbered, readReleaseName, sameRelease } from '../../files/releaseName';
import { compactKey } from '../../identity';
import { doubtAbout, pairUp } from '../../pairing';
import { LONGEST_TRACK_MS } from '../notes/classTime';
import type { DraftAudio, DraftTrack, ReleaseDraft } from '../types';
import { withSharedFilesCut } from './songs';

const LONGEST_LONE_TRACK_MS = 8 * 60_000;

export const audioKey = ({ file, fileName, trackId, mixPart }: DraftAudio): string =>
  trackId ?? `${file?.sample}/${fileName}/${mixPart?.fromMs}`;

export const trackOfFile = (audio: DraftAudio): DraftTrack => ({
  id: newId(),
  sources: [audioKey(audio)],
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

function holdsSeveralTracks(audio: DraftAudio, all: readonly DraftAudio[], draft: ReleaseDraft): boolean {
  if (audio.mixPart) return false;
  const longestMs = draft.tracks.reduce((longest, track) => Math.max(longest, track.durationMs ?? 0), 0);
  if (longestMs > 0) {
    const wanting = draft.tracks.filter((track) => !track.audio || track.audio.cutFrom);
    return audio.durationMs > 1.3 * longestMs && all.length < wanting.length;
  }
  if (all.length > 1 || audio.code !== '')
    return all.every(({ durationMs }) => durationMs > LONGEST_TRACK_MS);
  const name = readReleaseName(stemOf(audio.fileName));
  return (
    audio.durationMs > LONGEST_LONE_TRACK_MS ||
    (isNumbered(name) && sameRelease(name, draft)) ||
    /^mix\.|(full|continuous|whole)[ _-](class|mix|release)/i.test(audio.fileName)
  );
}

function isSameMusic(audio: DraftAudio, stored: DraftAudio | null): boolean {
  if (audio.mixPart)
    return (
      audio.mixPart.sample === stored?.mixPart?.sample &&
      audio.mixPart.fromMs === stored.mixPart.fromMs &&
      audio.mixPart.toMs === stored.mixPart.toMs
    );
  return audio.fileName === stored?.fileName && audio.durationMs === stored.durationMs;
}

function given(track: DraftTrack, audio: DraftAudio, doubt: string | null): DraftTrack {
  // Notes that came before their music had nothing to show that "A - B" was title and artist.
  const isArtist =
    track.slot !== '' && audio.artist !== '' && compactKey(track.title) === compactKey(audio.artist);
  const names = isArtist &&
    compactKey(track.slot) === compactKey(audio.title) && { slot: '', title: track.slot };
  return { ...track, ...names, sources: [...track.sources, audioKey(audio)], audio, doubt };
}

/** Gives each file to its track, or makes it a track of its own. */
export function withMusic(draft: ReleaseDraft, songs: readonly DraftAudio[]): ReleaseDraft {
  const all = withSharedFilesCut(songs, draft.tracks);
  // A file that the release has already stays where it is, which may be where the user put it.
  const unplaced = new Set(all);
  const kept = new Map(
    draft.tracks.flatMap((track) => {
      const same = [...unplaced].find((audio) => isSameMusic(audio, track.audio));
      return same && unplaced.delete(same) ? [[track, same] as const] : [];
    }),
  );
  const mixes = [...unplaced].filter((audio) => holdsSeveralTracks(audio, all, draft));
  const singles = [...unplaced].filter((audio) => !mixes.includes(audio));
  const pairs = pairUp(
    draft.tracks.filter((track) => !kept.has(track)),
    singles,
  );

  const tracks = draft.tracks.map((track): DraftTrack => {
    const same = kept.get(track);
    // A part that has been cut need not be cut again.
    if (same)
      return given(track, same.mixPart ? { ...same, ...track.audio, file: same.file } : same, track.doubt);
    const pair = pairs.get(track);
    const doubt = pair ? doubtAbout(pair.evidence) : null;
    // Music that is there gives way only to a file that is surely the same track.
    if (!pair || (doubt && track.audio && !track.audio.cutFrom)) return track;
    return given(track, pair.partner, doubt);
  });
  for (const audio of singles.filter((single) => !tracks.some((track) => track.audio === single))) {
    // With no notes, nothing says which of two such files the full class plays.
    const hasTwin = singles.some(
      (other) =>
        other !== audio && sameCode(other.code, audio.code) && other.file?.folder === audio.file?.folder,
    );
    const track = { ...trackOfFile(audio), doubt: hasTwin ? 'Another file has this number' : null };
    const coded = [...tracks, track].map((each, index) => ({
      code: each.code || (each.audio?.code ?? ''),
      index,
    }));
    const order = (draft.tracks.length > 0 ? inCodeOrder(coded) : coded).map(({ index }) => index);
    tracks.splice((order[order.indexOf(tracks.length) - 1] ?? -1) + 1, 0, track);
  }
  return { ...draft, tracks, mixes };
}
