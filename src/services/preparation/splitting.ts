import type { Part } from '../../core/analysis/splitting/parts';
import { newReleaseTrack, NOT_CUT } from '../../core/release/create';
import { releaseTitle } from '../../core/release/identity';
import { isUnlisted } from '../../core/release/parts';
import type { Release, ReleaseTrack } from '../../types/release';
import type { Track } from '../../types/track';
import { byId } from '../../utils/ids';
import { elapsedText } from '../../utils/time';
import { recordTrack } from '../library/trackFiles';
import { putRelease } from '../releases/records';
import { cutParts, type PartFile } from './cutting';
import type { LongFile } from './longFile';
import { locateParts } from './parts';
import { placementOf } from './placing';
import type { Preparation } from './preparation';
import { withShares } from './progress';

export interface Split {
  tracks: ReleaseTrack[];
  cuts: PartFile[];
}

/** Corrected notes can show that a part was given to the wrong track. */
const withoutCut = (track: ReleaseTrack): ReleaseTrack => ({
  ...track,
  trackId: null,
  durationMs: track.printedLengthMs,
  ...NOT_CUT,
});

function withCut(track: ReleaseTrack, file: LongFile, part: Part, cut: PartFile): ReleaseTrack {
  const { zeroMs } = cut.part;
  const span = { fromMs: 0, toMs: cut.durationMs, videoStartMs: zeroMs };
  return {
    ...track,
    ...(file.role === 'video' && placementOf({ rate: 1, spans: [span] })),
    trackId: cut.id,
    durationMs: cut.durationMs,
    cutFrom: file.role,
    hasCoachVoice: file.role === 'video' && file.musicOnlyStream === null,
    hasRoughStart: part.isRough || undefined,
    missedMs: (part.missedMs ?? 0) + zeroMs - part.fromMs,
  };
}

/**
 * The release's tracks, with music from `sources` for those that have none of their own. A part that belongs to no
 * track becomes a new one at the end. Null if a file could not be cut.
 */
export async function splitTracks(
  preparation: Preparation,
  release: Release,
  sources: LongFile[],
): Promise<Split | null> {
  const { attempt, progress } = preparation;
  const files = await locateParts(preparation, release, sources);
  const found: { file: LongFile; part: Part; cut: PartFile }[] = [];
  for (const [file, report] of withShares(files, (each) => each.durationMs, progress.of('splitting'))) {
    const cuts = await attempt(file.uri, file.name, () => cutParts(preparation, file, file.parts, report));
    if (!cuts) return null;
    found.push(...cuts.map((cut, index) => ({ file, part: file.parts[index], cut })));
  }

  const tracks = release.tracks.flatMap((track) => {
    const own = found.find(({ part, cut }) =>
      isUnlisted(track) ? !part.id && cut.id === track.trackId : part.id === track.id,
    );
    if (own) return withCut(track, own.file, own.part, own.cut);
    if (isUnlisted(track)) return [];
    return track.cutFrom === sources[0].role ? withoutCut(track) : track;
  });
  const hasNotes = release.tracks.some(({ lines }) => lines.length > 0);
  const extra = hasNotes && found.some(({ part }) => part.id);
  for (const { file, part, cut } of found) {
    if (tracks.some(({ trackId }) => trackId === cut.id)) continue;
    const code = String(tracks.length + 1);
    const title = part.title || (hasNotes ? `Part from ${elapsedText(part.fromMs)}` : `Track ${code}`);
    tracks.push(withCut(newReleaseTrack(release.id, { code, title, extra }), file, part, cut));
  }
  return { tracks, cuts: found.map(({ cut }) => cut) };
}

/** Notes that come later name a part, unless the user has. */
function libraryTrack(release: Release, { waitsAt, ...audio }: PartFile, stored: Track | undefined): Track {
  const index = release.tracks.findIndex(({ trackId }) => trackId === audio.id);
  const { title, artist } = release.tracks[index];
  const tags = { title, artist, fileName: title, album: releaseTitle(release), trackNumber: index + 1 };
  const track: Track = stored ?? {
    ...audio,
    ...tags,
    coverUri: null,
    source: 'local',
    cameWithRelease: true,
    bpm: null,
    missing: false,
  };
  return {
    ...track,
    ...(track.title === track.fileName && tags),
    ...(waitsAt && { ...audio, missing: false }),
  };
}

/**
 * Stores a release and all its parts in one write, so that a cancel or a kill leaves no part without its release and
 * no class half old and half new. False, with nothing stored, if the release is no longer `before`.
 */
export function storeWithParts(
  { db, library }: Preparation,
  before: Release,
  release: Release,
  cuts: readonly PartFile[],
): Promise<boolean> {
  const moves = cuts.flatMap(({ waitsAt, fileUri }) => (waitsAt ? { from: waitsAt, to: fileUri } : []));
  return library.takeFiles(moves, () =>
    db.write((batch, tables) => {
      if (tables.releases.get(release.id) !== before) return false;
      const parts = cuts.map((cut) => libraryTrack(release, cut, tables.tracks.get(cut.id)));
      for (const part of parts) recordTrack(batch, tables, part);
      putRelease(batch, { ...tables, tracks: byId([...tables.tracks.values(), ...parts]) }, release);
      return true;
    }),
  );
}
