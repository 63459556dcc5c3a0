import type { Release, ReleaseTrack } from '../../../types/release';
import { counted } from '../../../utils/text';
import { lengthText } from '../../../utils/time';
import { idMaker, newLines, NOT_PLACED } from '../create';
import { isPlaceholderTitle } from '../fileNames';
import { compactKey, releaseIdOf } from '../identity';
import { missingItemsOf } from '../missing';
import type { DraftAudio, DraftTrack, ReleaseDraft } from './types';

const LENGTHS_DISAGREE_MS = 5000;

/** Where the draft's new files were put. */
interface StoredFiles {
  trackIds: ReadonlyMap<DraftAudio, string>;
  videoUri: string | null;
  mixUris: string[];
}

/** The notes' title, or else the file's. */
export const titleOf = ({ title, audio, slot, code }: DraftTrack): string =>
  [title, audio?.title ?? '', slot].find((text) => !isPlaceholderTitle(text)) ?? `Track ${code}`.trim();

/** What the user should check about a track's file. */
export function warningAbout({ audio, durationMs, lines, doubt }: DraftTrack): string | null {
  if (!audio || audio.cutFrom) return doubt;
  const late = lines.filter((line) => line.printedMs > audio.durationMs).length;
  if (late > 0) return `${counted(late, 'line')} timed after the end of this file`;
  const disagree = lines.length > 0 && Math.abs((durationMs ?? NaN) - audio.durationMs) > LENGTHS_DISAGREE_MS;
  return disagree ? `The notes give its length as ${lengthText(durationMs ?? 0)}` : doubt;
}

/** All that preparation works from. */
const inputsOf = ({ videoUri, mixUris, tracks }: Release) =>
  JSON.stringify([
    videoUri,
    mixUris,
    tracks.map(({ id, trackId, printedLengthMs, extra, lines }) => [
      id,
      trackId,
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
  const id = releaseIdOf(draft);
  const videoUri = files.videoUri ?? before?.videoUri ?? null;
  const sameVideo = before?.videoUri === videoUri;
  const musicOf = ({ audio }: DraftTrack) => audio && (files.trackIds.get(audio) ?? audio.trackId);
  // The same music under another name is no new track.
  const isCopy = (track: DraftTrack) =>
    track.lines.length === 0 &&
    !before?.tracks.some((stored) => stored.id === track.id) &&
    before?.tracks.some((stored) => stored.trackId !== null && stored.trackId === musicOf(track));

  const idOf = idMaker(id);
  const newIds = new Map<string, string>();
  const earlier = new Map<string, ReleaseTrack>();
  const tracks = draft.tracks
    .filter((track) => !isCopy(track))
    .map((track): ReleaseTrack => {
      const { audio, weight, focus, extra } = track;
      const [title, trackId, code] = [titleOf(track), musicOf(track), track.code || (audio?.code ?? '')];
      const ownId = idOf(code, compactKey(title));
      const was = before?.tracks.find((stored) => stored.id === track.id);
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
        lines: newLines(ownId, track.lines).map((line) => ({ ...line, ...onTheBeat.get(line.id) })),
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
