import type { PrintedLine, Release, ReleaseTrack } from '../../../types/release';
import { sumOf } from '../../../utils/numbers';
import { counted } from '../../../utils/text';
import { lengthText } from '../../../utils/time';
import { countsIn } from '../../analysis/beat/counts';
import { newLines, NOT_PLACED, trackIdMaker } from '../create';
import { isPlaceholderTitle } from '../files/trackName';
import { compactKey } from '../identity';
import { missingItemsOf } from '../missing';
import type { DraftAudio, DraftTrack, ReleaseDraft, SampledFile } from './types';

const LENGTHS_DISAGREE_MS = 5000;
const USUAL_SONG_MS = 4 * 60_000;

/** Where the draft's new files were put. */
interface StoredFiles {
  releaseId: string;
  trackIds: ReadonlyMap<DraftAudio, string>;
  videoUri: string | null;
  mixUris: string[];
}

/** The notes' title, or else the file's. */
export const titleOf = ({ title, audio, slot, code }: DraftTrack): string =>
  [title, audio?.title ?? '', slot].find((text) => !isPlaceholderTitle(text)) ?? `Track ${code}`.trim();

/** What the user should check about a track's file. */
export function warningAbout({ audio, durationMs, lines, doubt }: DraftTrack): string | null {
  if (lines[0]?.untimed) return doubt ?? 'No times are given, so the lines are spread over the song';
  if (!audio || audio.cutFrom) return doubt;
  const late = lines.filter((line) => line.printedMs > audio.durationMs).length;
  if (late > 0) return `${counted(late, 'line')} timed after the end of this file`;
  const disagree = lines.length > 0 && Math.abs((durationMs ?? NaN) - audio.durationMs) > LENGTHS_DISAGREE_MS;
  return disagree ? `The notes give its length as ${lengthText(durationMs ?? 0)}` : doubt;
}

/** The new files that preparation will cut tracks from. */
export const filesToSplit = ({ mixes, tracks }: ReleaseDraft): SampledFile[] => [
  ...new Set(
    [...mixes, ...tracks.map(({ audio }) => audio?.mixPart && audio)].flatMap((audio) => audio?.file ?? []),
  ),
];

/** Lines with no times share out the song: by their counts if all have some, and otherwise evenly. */
function timedLines({ lines, audio, durationMs }: DraftTrack): PrintedLine[] {
  if (!lines[0]?.untimed) return lines;
  const counts = lines.map((line) => countsIn(line.counts) ?? 0);
  const shares = counts.includes(0) ? counts.fill(1) : counts;
  const shareMs =
    (Math.floor((audio?.durationMs ?? durationMs ?? USUAL_SONG_MS) / 1000) * 1000) / sumOf(shares, Number);
  let before = 0;
  return lines.map((line, index) => {
    const printedMs = Math.round(before * shareMs);
    before += shares[index];
    return { ...line, printedMs, startMs: printedMs };
  });
}

/** All that preparation works from. */
const inputsOf = ({ videoUri, mixUris, lacksMix = false, tracks }: Release) =>
  JSON.stringify([
    videoUri,
    mixUris,
    lacksMix,
    tracks.map(({ id, trackId, mixPart, printedLengthMs, extra, lines }) => [
      id,
      trackId,
      mixPart?.fromMs,
      printedLengthMs,
      extra,
      lines.map((line) => [line.id, line.counts]),
    ]),
  ]);

/** The release to store, and for each of its tracks that was there before, the track as it was. */
export function finishDraft(
  draft: ReleaseDraft,
  files: StoredFiles,
  before: Release | undefined,
  importedAt: string,
) {
  const id = files.releaseId;
  const videoUri = files.videoUri ?? before?.videoUri ?? null;
  const sameVideo = before?.videoUri === videoUri;
  const musicOf = ({ audio }: DraftTrack) => audio && (files.trackIds.get(audio) ?? audio.trackId);
  // The same music under another name is no new track.
  const isCopy = (track: DraftTrack) =>
    track.lines.length === 0 &&
    !before?.tracks.some((stored) => stored.id === track.id) &&
    before?.tracks.some((stored) => stored.trackId !== null && stored.trackId === musicOf(track));

  const idOf = trackIdMaker(id, before?.tracks);
  const newIds = new Map<string, string>();
  const earlier = new Map<string, ReleaseTrack>();
  const tracks = draft.tracks
    .filter((track) => !isCopy(track))
    .map((track): ReleaseTrack => {
      const { audio, weight, focus, extra } = track;
      const [title, trackId, code] = [titleOf(track), musicOf(track), track.code || (audio?.code ?? '')];
      const was = before?.tracks.find((stored) => stored.id === track.id);
      const ownId = idOf({ code, title }, was);
      newIds.set(track.id, ownId);
      if (was) earlier.set(ownId, was);
      const onTheBeat = new Map(was?.lines.map(({ id, startMs, resyncMs }) => [id, { startMs, resyncMs }]));
      return {
        ...(was && sameVideo && was.trackId === trackId ? was : NOT_PLACED),
        id: ownId,
        trackId,
        code,
        slot: compactKey(track.slot) === compactKey(title) ? '' : track.slot,
        title,
        artist: audio?.artist || track.artist,
        durationMs: audio?.durationMs ?? track.durationMs,
        printedLengthMs: track.durationMs,
        weight,
        focus,
        extra,
        cutFrom: audio?.cutFrom ?? null,
        hasCoachVoice: audio?.hasCoachVoice ?? false,
        missedMs: audio?.missedMs ?? 0,
        mixPart: audio?.mixPart ?? was?.mixPart,
        lines: newLines(ownId, timedLines(track)).map((line) => ({ ...line, ...onTheBeat.get(line.id) })),
      };
    });

  const release: Release = {
    id,
    program: draft.program.trim(),
    number: draft.number.trim(),
    videoUri,
    videoAtUpgrade: before?.videoAtUpgrade,
    mixUris: [...new Set([...(before?.mixUris ?? []), ...files.mixUris])],
    musicOnlyStream: before && sameVideo ? before.musicOnlyStream : null,
    prepared: false,
    tracks,
    formats: draft.formats
      .map((format) => ({ ...format, tracks: format.tracks.flatMap((track) => newIds.get(track) ?? []) }))
      .filter((format) => format.tracks.length > 0),
    missingItems: [],
    importedAt: before?.importedAt ?? importedAt,
  };
  const addsNothing = before !== undefined && inputsOf(before) === inputsOf(release);
  if (addsNothing) {
    const { prepared, problem, failedTries } = before;
    Object.assign(release, { prepared, problem, failedTries });
  }
  return { release, earlier, addsNothing };
}

/** What the release would lack if the draft were saved as it is. */
export function missingFromDraft(draft: ReleaseDraft, before: Release | undefined): string[] {
  return missingItemsOf({
    videoUri: draft.video?.file.name ?? before?.videoUri ?? null,
    mixUris: [...draft.mixes.map((mix) => mix.fileName), ...(before?.mixUris ?? [])],
    prepared: false,
    tracks: draft.tracks.map((track) => ({
      ...track,
      title: titleOf(track),
      trackId: track.audio?.fileName ?? null,
      cutFrom: track.audio?.cutFrom ?? null,
    })),
  });
}
