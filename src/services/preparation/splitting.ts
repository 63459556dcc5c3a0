import type { Input } from 'mediabunny';
import { lengthOf } from '../../core/analysis/sound';
import { readMp4Chapters, type Chapter } from '../../core/analysis/splitting/chapters';
import { findParts, withNothingLost, type Listed, type Part } from '../../core/analysis/splitting/parts';
import { readOpening } from '../../core/library/container';
import { newReleaseTrack, NOT_CUT } from '../../core/release/create';
import { releaseTitle } from '../../core/release/identity';
import type { Release, ReleaseTrack } from '../../types/release';
import { openMedia, readMetadata } from '../../utils/media';
import { readCounter } from './counter';
import { cutTrack } from './cutting';
import type { Preparation } from './job';
import { silencesOf, type LongFile } from './longFile';
import { placementOf } from './placing';
import { withShares, type Report } from './progress';
import { nameOf } from './tracks';

const hasOwnAudio = ({ trackId, cutFrom }: ReleaseTrack) => trackId !== null && cutFrom === null;

/** A part that no notes list is there only for as long as splitting finds it. */
const isUnlisted = ({ cutFrom, lines, printedLengthMs }: ReleaseTrack) =>
  cutFrom !== null && lines.length === 0 && printedLengthMs === null;

/** Corrected notes can show that a part was given to the wrong track. */
const withoutCut = (track: ReleaseTrack): ReleaseTrack => ({
  ...track,
  trackId: null,
  durationMs: track.printedLengthMs,
  ...NOT_CUT,
});

/** Whether the video is where the release's music has to come from. */
export const isVideoOnly = ({ mixUris, tracks }: Release): boolean =>
  mixUris.length === 0 && (!tracks.some(hasOwnAudio) || tracks.some(({ cutFrom }) => cutFrom === 'video'));

async function chaptersOf(job: Preparation, uri: string): Promise<Chapter[]> {
  const source = await job.files.open(uri);
  try {
    const { container } = await readOpening(source);
    if (container !== 'mp3') return container === 'm4a' ? await readMp4Chapters(source) : [];
    const { chapters = [] } = (await readMetadata(source, container, { skipCovers: true })).format;
    return chapters.map(({ start, title }) => ({ startMs: Math.round(start * 1000), title }));
  } finally {
    source.close();
  }
}

async function partsIn(job: Preparation, file: LongFile, listed: Listed[]): Promise<Part[]> {
  const { uri, durationMs, role } = file;
  const silences = await silencesOf(job, file, file.musicOnlyStream ?? 0);
  const whole = { fromMs: 0, toMs: durationMs };
  const runs = role === 'video' ? await readCounter(job, file, whole, job.progress.of('counter')) : [];
  const chapters = (await job.attempt(uri, `the chapters of ${file.name}`, () => chaptersOf(job, uri))) ?? [];
  const parts = await job.run(findParts({ durationMs, chapters, runs, silences }, listed));
  if (role === 'mix') return withNothingLost(parts, durationMs);
  // A video that would not come apart is no track of a release that lists several.
  return parts.length === 1 && !parts[0].id && listed.length > 1 ? [] : parts;
}

/** Cuts each part out and gives it to its track, or to a new one at the end. */
async function withParts(
  job: Preparation,
  release: Release,
  before: ReleaseTrack[],
  file: LongFile & { input: Input; parts: Part[] },
  reportFile: Report,
): Promise<ReleaseTrack[]> {
  const { uri, input, parts } = file;
  const stream = file.musicOnlyStream ?? 0;
  const extra = parts.some(({ id }) => id) && release.tracks.some(({ lines }) => lines.length > 0);
  const tracks = [...before];
  for (const [part, report] of withShares(parts, lengthOf, reportFile)) {
    report(0);
    const index = part.id ? tracks.findIndex(({ id }) => id === part.id) : tracks.length;
    const code = String(index + 1);
    const track =
      tracks[index] ?? newReleaseTrack(release.id, { code, title: part.title || `Track ${code}`, extra });
    if (hasOwnAudio(track)) continue;

    const tags = {
      title: track.title,
      artist: track.artist,
      album: releaseTitle(release),
      trackNumber: index + 1,
    };
    const audio = await job.attempt(uri, nameOf(track), () =>
      cutTrack(job, { ...part, uri, input, stream }, tags),
    );
    if (!audio) continue;
    // An MP3 cannot hide the packets before the cut that its decoder needs.
    const earlyMs = audio.fileUri.endsWith('.mp3') ? Math.max(0, audio.durationMs - lengthOf(part)) : 0;
    const span = { fromMs: 0, toMs: audio.durationMs, videoStartMs: part.fromMs - earlyMs };
    tracks[index] = {
      ...(tracks[index] ??
        release.tracks.find((each) => isUnlisted(each) && each.trackId === audio.id) ??
        track),
      ...placementOf(file.role === 'video' ? { rate: 1, spans: [span] } : null),
      trackId: audio.id,
      durationMs: audio.durationMs,
      cutFrom: file.role,
      hasCoachVoice: file.role === 'video' && file.musicOnlyStream === null,
      missedMs: (part.missedMs ?? 0) - earlyMs,
    };
  }
  return tracks;
}

/** The release's tracks, with music from `sources` for those that have none of their own. */
export async function splitTracks(
  job: Preparation,
  release: Release,
  sources: LongFile[],
): Promise<ReleaseTrack[]> {
  let tracks = release.tracks
    .filter((track) => !isUnlisted(track))
    .map((track) => (track.cutFrom === sources[0].role ? withoutCut(track) : track));
  let listed = tracks.map((track): Listed => ({
    id: track.id,
    extra: track.extra,
    hasOwnAudio: hasOwnAudio(track),
    lengthMs: track.cutFrom ? track.printedLengthMs : track.durationMs,
  }));
  for (const [file, reportFile] of withShares(
    sources,
    (each) => each.durationMs,
    job.progress.of('splitting'),
  )) {
    const parts = await partsIn(job, file, listed);
    listed = listed.filter(({ id }) => !parts.some((part) => part.id === id));
    const source = await job.attempt(file.uri, file.name, () => job.files.open(file.uri));
    if (!source) return release.tracks;
    const input = await openMedia(source);
    try {
      tracks = await withParts(job, release, tracks, { ...file, input, parts }, reportFile);
    } finally {
      input.dispose();
    }
    reportFile(1);
  }
  return tracks;
}
