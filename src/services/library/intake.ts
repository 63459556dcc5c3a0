import type { IncomingFile } from '../../types/files';
import type { Admission, Inspection, Refusal, TrackTags } from '../../types/library';
import type { Track, TrackSource } from '../../types/track';
import { UserError } from '../../utils/errors';
import type { CommonNeeds } from '../needs';
import { examine, type Examined } from './examine';
import { fingerprint } from './fingerprint';
import { TRACKS, type TrackFiles, type Stored } from './trackFiles';

export interface AddOptions {
  source: TrackSource;
  signal?: AbortSignal;
  /** Given for a release's music. A new track takes these in place of the file's own. */
  releaseTags?: Partial<TrackTags>;
  onProgress?: (fraction: number) => void;
}

type Audio = Stored & Pick<Track, 'durationMs' | 'fileName'>;
type Admit = (tracks: ReadonlyMap<string, Track>, audio: Audio, id: string, tags: TrackTags) => Admission;

const withAudio = (track: Track, audio: Audio): Admission => ({
  kind: 'restored',
  track: {
    ...track,
    ...audio,
    coverUri: audio.coverUri ?? track.coverUri,
    bpm: audio.fileUri === track.fileUri ? track.bpm : null,
    missing: false,
  },
});

/** One file's way into the library: examine, fingerprint, store, record. */
export function createIntake(
  needs: Pick<CommonNeeds, 'db' | 'files' | 'sha256' | 'canPlay'>,
  trackFiles: TrackFiles,
) {
  async function bringIn(examined: Examined, { signal, onProgress }: Partial<AddOptions>, admit: Admit) {
    const { source, format, durationMs, file, tags } = examined;
    const half = (from: number) => ({
      signal,
      onProgress: (bytes: number) => onProgress?.(from + Math.min(1, bytes / source.size) / 2),
    });
    const id = await fingerprint(source, needs.sha256, half(0));
    return trackFiles.keep(examined, `${TRACKS}/${id}.${format.container}`, half(0.5), (stored) =>
      needs.db.write((batch, { tracks }) => {
        const admission = admit(tracks, { ...stored, durationMs, fileName: file.name }, id, tags);
        if (admission.track !== tracks.get(admission.track.id)) batch.keep('tracks', admission.track);
        return admission;
      }),
    );
  }

  const take = (file: IncomingFile, options: Partial<AddOptions>, admit: Admit) =>
    examine(needs, file, options.signal, (examined) => bringIn(examined, options, admit));

  return {
    /** Tags and true length. Stores nothing. */
    inspect: (file: IncomingFile): Promise<Inspection | Refusal> =>
      examine(needs, file, undefined, ({ tags, durationMs }): Inspection => ({
        kind: 'audio',
        ...tags,
        durationMs,
      })),

    /** Shows nothing to the user, and rejects only when cancelled. */
    addFile: (file: IncomingFile, options: AddOptions): Promise<Admission | Refusal> =>
      take(file, options, (tracks, audio, id, tags) => {
        // A relinked track holds audio that its id was not derived from.
        const track = tracks.get(id) ?? [...tracks.values()].find(({ fileUri }) => fileUri === audio.fileUri);
        const { source, releaseTags } = options;
        if (!track) {
          const added = { id, ...tags, ...releaseTags, ...audio, source, bpm: null, missing: false };
          return { kind: 'added', track: { ...added, cameWithRelease: !!releaseTags } };
        }
        const kept =
          releaseTags || track.cameWithRelease === false ? track : { ...track, cameWithRelease: false };
        return track.missing || track.fileUri !== audio.fileUri
          ? withAudio(kept, audio)
          : { kind: 'known', track: kept };
      }),

    /** Gives a track this file's audio. It keeps its id and names, so playlists on every device still find it. */
    relink: (trackId: string, file: IncomingFile): Promise<Admission | Refusal> =>
      take(file, {}, (tracks, audio) => {
        const track = tracks.get(trackId);
        if (!track) throw new UserError('The track has been deleted.');
        return withAudio(track, audio);
      }),
  };
}

export type Intake = ReturnType<typeof createIntake>;
