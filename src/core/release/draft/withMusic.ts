import { newId } from '../../../utils/ids';
import { inCodeOrder, sameCode } from '../codes';
import { stemOf } from '../fileNames';
import { isNumbered, readReleaseName, sameRelease } from '../releaseName';
import { doubtAbout, pairUp } from './pairing';
import { inPlayingOrder } from './playingOrder';
import type { DraftAudio, DraftTrack, FoundAudio, ReleaseDraft } from './types';

export const LONGEST_TRACK_MS = 15 * 60_000;
const LONGEST_LONE_TRACK_MS = 8 * 60_000;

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

function holdsSeveralTracks(audio: DraftAudio, all: readonly DraftAudio[], draft: ReleaseDraft): boolean {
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
  const mixes = [...unplaced].filter((audio) => holdsSeveralTracks(audio, all, draft));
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
    // With no notes, nothing says which of two such files the full class plays.
    const hasTwin = singles.some(
      (other) =>
        other !== audio && sameCode(other.code, audio.code) && other.file?.folder === audio.file?.folder,
    );
    const track = { ...trackOfFile(audio), doubt: hasTwin ? 'Another file has this number' : null };
    const sorted = draft.tracks.length > 0 ? inCodeOrder([...tracks, track]) : [...tracks, track];
    tracks.splice(tracks.indexOf(sorted[sorted.indexOf(track) - 1]) + 1, 0, track);
  }
  return { ...draft, tracks, mixes };
}
